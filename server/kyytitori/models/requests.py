from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.core.schedule import TripSchedule, calculate_schedule
from kyytitori.models.base import Base, UuidPrimaryKey


class RequestStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class TripRequest(Base):
    """Data deletion sets the coordinates to NULL and the labels, areas and notes to ''."""

    __tablename__ = "trip_requests"
    __table_args__ = (
        CheckConstraint("passengers BETWEEN 1 AND 8", name="passengers_range"),
        Index(
            "uq_trip_requests_open_per_rider",
            "rider_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'open'")),
        Index(None, "rider_id", "created_at"),
        Index(
            None,
            "region",
            "distance_km",
            "created_at",
            postgresql_include=["id"],
            postgresql_where=text("status = 'accepted'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    pickup_lat: Mapped[float | None]
    pickup_lng: Mapped[float | None]
    pickup_label: Mapped[str]
    pickup_area: Mapped[str]
    drop_lat: Mapped[float | None]
    drop_lng: Mapped[float | None]
    drop_label: Mapped[str]
    drop_area: Mapped[str]
    # The coarse pickup region within which prices are compared.
    region: Mapped[str]
    # NULL for an immediate request.
    pickup_time: Mapped[datetime | None]
    passengers: Mapped[int]
    notes: Mapped[str] = mapped_column(default="")
    required_features: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Estimated from the rounded points, so that they reveal no address.
    distance_km: Mapped[int]
    duration_min: Mapped[int]
    reached_driver_count: Mapped[int] = mapped_column(default=0)
    # The driver-cancelled trip that this request repeats.
    repeats_trip_id: Mapped[UUID | None]
    # The drivers who cancelled that trip or one that it repeated.
    excluded_driver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.OPEN)
    version: Mapped[int] = mapped_column()
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(index=True)

    __mapper_args__ = {"version_id_col": version}  # noqa: RUF012

    def get_status_at(self, now: datetime) -> RequestStatus:
        """Return the status with expiry applied, whether or not the expiry job has run."""
        is_overdue = self.status is RequestStatus.OPEN and self.expires_at <= now
        return RequestStatus.EXPIRED if is_overdue else self.status

    def calculate_trip_schedule(self, eta_min: int, now: datetime) -> TripSchedule:
        return calculate_schedule(
            pickup_time=self.pickup_time, eta_min=eta_min, duration_min=self.duration_min, now=now
        )
