from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import build_optional_point, calculate_haversine_km
from kyytitori.models.drivers import Driver
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import PUNCTUALITY_TOLERANCE, Trip
from kyytitori.repositories.punctuality import count_latest_trips

MAX_ARRIVAL_DISTANCE_KM = 0.3
MIN_TRIP_COUNT = 10
MAX_TRIP_COUNT = 100


def is_arrival_on_time(trip: Trip, request: TripRequest, driver: Driver, now: datetime) -> bool:
    position = build_optional_point(driver.last_lat, driver.last_lng)
    pickup = build_optional_point(request.pickup_lat, request.pickup_lng)
    if position is None or pickup is None:
        return False
    return (
        calculate_haversine_km(position, pickup) <= MAX_ARRIVAL_DISTANCE_KM
        and now <= trip.promised_pickup_at + PUNCTUALITY_TOLERANCE
    )


async def update_punctuality(session: AsyncSession, driver: Driver) -> None:
    """Recalculate the shares stored on `driver`, whose lock the caller holds."""
    counts = await count_latest_trips(session, driver.user_id, limit=MAX_TRIP_COUNT)
    if counts.total >= MIN_TRIP_COUNT:
        driver.on_time_percent = round(100 * counts.on_time / counts.total)
        driver.cancelled_percent = round(100 * counts.cancelled / counts.total)
