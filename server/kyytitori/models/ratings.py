from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "driver_id", "created_at", postgresql_include=["stars"]),
    )

    id: Mapped[UuidPrimaryKey]
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), unique=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.user_id"))
    stars: Mapped[int]
    comment: Mapped[str | None]
    comment_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
