from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class ReportKind(StrEnum):
    TRIP = "trip"
    REVIEW = "review"
    STUCK_TRIP = "stuckTrip"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "created_at", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "kind", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ReportKind]
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), index=True)
    # NULL for a stuck trip, which a job reports.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    description: Mapped[str] = mapped_column(default="")
    resolution_note: Mapped[str | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
