from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base


class Driver(Base):
    """A removed driver keeps the row, because trips and ratings refer to it.

    The position columns have no index, so that their frequent updates stay heap-only.
    """

    __tablename__ = "drivers"
    __table_args__ = (CheckConstraint("radius_km BETWEEN 5 AND 100", name="radius_range"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    # A copy of that vehicle's seats, taken while available. NULL only makes matching slower.
    vehicle_seats: Mapped[int | None]
    available: Mapped[bool] = mapped_column(default=False)
    radius_km: Mapped[int] = mapped_column(default=20)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    last_seen_at: Mapped[datetime | None]
    return_to_lat: Mapped[float | None]
    return_to_lng: Mapped[float | None]
    return_to_label: Mapped[str | None]
    rating_avg: Mapped[float | None]
    rating_count: Mapped[int] = mapped_column(default=0)
    # Shares of the latest 100 trips; NULL below 10 trips.
    on_time_percent: Mapped[int | None]
    cancelled_percent: Mapped[int | None]
    removed_at: Mapped[datetime | None]
