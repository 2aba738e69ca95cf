from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, false, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class TripStatus(StrEnum):
    ASSIGNED = "assigned"
    ARRIVED = "arrived"
    ONBOARD = "onboard"
    COMPLETED = "completed"
    CANCELLED_BY_RIDER = "cancelledByRider"
    CANCELLED_BY_DRIVER = "cancelledByDriver"
    NO_SHOW = "noShow"


# Measured from promised_pickup_at.
STUCK_TRIP_AGE = timedelta(hours=24)
CONFIRMATION_WARNING_LEAD_TIME = timedelta(minutes=30)
PUNCTUALITY_TOLERANCE = timedelta(minutes=3)
# Measured from active_from, so that a long approach moves the reminder earlier.
REMINDER_LEAD_TIME = timedelta(minutes=90)
# Measured from completed_at.
RATING_PERIOD = timedelta(days=7)


def build_overlap_constraint(column_name: str) -> ExcludeConstraint:
    return ExcludeConstraint(
        (column(column_name), "="),
        (func.tstzrange(column("departure_at"), column("estimated_drop_at")), "&&"),
        name=f"ex_trips_{column_name}_overlap",
        where=text("ended_at IS NULL"),
    )


def build_cancelled_trip_index(column_name: str) -> Index:
    return Index(
        f"ix_trips_{column_name}_cancelled",
        column_name,
        "promised_pickup_at",
        "id",
        postgresql_where=text("ended_at IS NOT NULL AND completed_at IS NULL"),
    )


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        build_overlap_constraint("driver_id"),
        build_overlap_constraint("vehicle_id"),
        CheckConstraint(
            "(status IN ('assigned', 'arrived', 'onboard')) = (ended_at IS NULL)",
            name="ended_when_finished",
        ),
        CheckConstraint(
            "(status = 'completed') = (final_price_cents IS NOT NULL)", name="priced_when_completed"
        ),
        CheckConstraint("final_price_cents BETWEEN 1 AND price_cents", name="final_price_range"),
        Index(None, "rider_id", "promised_pickup_at"),
        Index(None, "driver_id", "promised_pickup_at"),
        build_cancelled_trip_index("rider_id"),
        build_cancelled_trip_index("driver_id"),
        Index(None, "rider_id", "ended_at"),
        Index(None, "driver_id", "ended_at"),
        Index(None, "driver_id", "completed_at"),
        Index(None, "company_id", "completed_at"),
        Index(None, "completed_at"),
        Index(None, "promised_pickup_at", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("trip_requests.id"), unique=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), unique=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.user_id"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.ASSIGNED)
    version: Mapped[int] = mapped_column()
    price_cents: Mapped[int]
    final_price_cents: Mapped[int | None]
    high_price_agreed_at: Mapped[datetime | None]
    # The trip occupies its driver and vehicle from departure_at to estimated_drop_at.
    departure_at: Mapped[datetime]
    promised_pickup_at: Mapped[datetime]
    estimated_drop_at: Mapped[datetime]
    # Before this time the trip is a booking.
    active_from: Mapped[datetime]
    reminder_sent_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    confirmation_warning_sent_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    arrived_on_time: Mapped[bool | None]
    onboard_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]
    # A suspension, a removal or an operator ended the trip with status cancelledByDriver.
    cancelled_by_platform: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

    __mapper_args__ = {"version_id_col": version}  # noqa: RUF012
