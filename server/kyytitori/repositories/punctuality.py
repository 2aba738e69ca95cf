from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.trips import PUNCTUALITY_TOLERANCE, Trip, TripStatus


class TripCounts(NamedTuple):
    total: int
    on_time: int
    cancelled: int


async def count_latest_trips(session: AsyncSession, driver_id: UUID, *, limit: int) -> TripCounts:
    """Count over the driver's latest `limit` ended trips whose outcome the driver controlled."""
    latest_trips = (
        select(Trip.status, Trip.arrived_on_time)
        .where(
            Trip.driver_id == driver_id,
            Trip.ended_at.is_not(None),
            ~Trip.cancelled_by_platform,
            # A rider's cancellation counts only once the driver has arrived or is late.
            or_(
                Trip.status != TripStatus.CANCELLED_BY_RIDER,
                Trip.arrived_at.is_not(None),
                Trip.ended_at > Trip.promised_pickup_at + PUNCTUALITY_TOLERANCE,
            ),
        )
        .order_by(Trip.ended_at.desc())
        .limit(limit)
        .subquery()
    )
    result = await session.execute(
        select(
            func.count(),
            func.count().filter(latest_trips.c.arrived_on_time),
            func.count().filter(latest_trips.c.status == TripStatus.CANCELLED_BY_DRIVER),
        )
    )
    return TripCounts(*result.one())
