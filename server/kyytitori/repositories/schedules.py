"""Overlaps between trips and offers that share a driver or a vehicle."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, and_, bindparam, exists, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.schedule import TripSchedule
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip, TripStatus

ONE_MINUTE = literal(timedelta(minutes=1))

# Its parameters come from build_conflict_parameters.
HAS_SCHEDULE_CONFLICT = exists().where(
    or_(Trip.driver_id == bindparam("driver_id"), Trip.vehicle_id == bindparam("vehicle_id")),
    Trip.ended_at.is_(None),
    or_(
        and_(
            Trip.departure_at < bindparam("estimated_drop_at"),
            Trip.estimated_drop_at > bindparam("departure_at"),
        ),
        # A trip in progress occupies the present, whatever its estimate says.
        and_(bindparam("is_immediate", type_=Boolean), Trip.status != TripStatus.ASSIGNED),
    ),
)
SELECT_HAS_SCHEDULE_CONFLICT = select(HAS_SCHEDULE_CONFLICT)


def build_conflict_parameters(
    schedule: TripSchedule, *, driver_id: UUID, vehicle_id: UUID
) -> dict[str, object]:
    return {
        "driver_id": driver_id,
        "vehicle_id": vehicle_id,
        "departure_at": schedule.departure_at,
        "estimated_drop_at": schedule.estimated_drop_at,
        "is_immediate": schedule.is_immediate,
    }


async def has_schedule_conflict(
    session: AsyncSession, schedule: TripSchedule, *, driver_id: UUID, vehicle_id: UUID
) -> bool:
    parameters = build_conflict_parameters(schedule, driver_id=driver_id, vehicle_id=vehicle_id)
    return bool(await session.scalar(SELECT_HAS_SCHEDULE_CONFLICT, parameters))


def build_overlapping_offer_condition(
    schedule: TripSchedule, *, driver_id: UUID, vehicle_id: UUID, now: datetime
) -> ColumnElement[bool]:
    """Return whether Offer, if accepted at `now`, would overlap `schedule`."""
    approach_time = ONE_MINUTE.op("*")(Offer.eta_min)
    departure_at = func.coalesce(TripRequest.pickup_time - approach_time, now)
    drop_at = departure_at + approach_time + ONE_MINUTE.op("*")(TripRequest.duration_min)
    return and_(
        or_(Offer.driver_id == driver_id, Offer.vehicle_id == vehicle_id),
        exists().where(
            TripRequest.id == Offer.request_id,
            TripRequest.expires_at > now,
            departure_at < schedule.estimated_drop_at,
            drop_at > schedule.departure_at,
        ),
    )
