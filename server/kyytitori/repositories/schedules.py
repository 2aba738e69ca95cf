"""Overlaps between trips and offers that share a driver or a vehicle."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.schedule import TripSchedule
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip, TripStatus

ONE_MINUTE = literal(timedelta(minutes=1))


async def has_schedule_conflict(
    session: AsyncSession, schedule: TripSchedule, *, driver_id: UUID, vehicle_id: UUID
) -> bool:
    is_conflict = and_(
        Trip.departure_at < schedule.estimated_drop_at,
        Trip.estimated_drop_at > schedule.departure_at,
    )
    if schedule.is_immediate:
        # A trip in progress occupies the present, whatever its estimate says.
        is_conflict |= Trip.status.in_([TripStatus.ARRIVED, TripStatus.ONBOARD])
    has_conflict = exists().where(
        or_(Trip.driver_id == driver_id, Trip.vehicle_id == vehicle_id),
        Trip.ended_at.is_(None),
        is_conflict,
    )
    return bool(await session.scalar(select(has_conflict)))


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
