from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base


class CallAccessCode(Base):
    """The code that one party dials to reach the other. The trip's end deletes the row."""

    __tablename__ = "call_access_codes"
    __table_args__ = (UniqueConstraint("trip_id", "callee_id"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"))
    callee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
