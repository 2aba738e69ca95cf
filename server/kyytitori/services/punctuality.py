from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.models.drivers import Driver
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import PUNCTUALITY_TOLERANCE, Trip
from kyytitori.repositories.punctuality import count_latest_trips

MAX_ARRIVAL_DISTANCE_KM = 0.3
MIN_TRIP_COUNT = 10
MAX_TRIP_COUNT = 100


def is_arrival_on_time(trip: Trip, request: TripRequest, driver: Driver, now: datetime) -> bool:
    if driver.last_lat is None or driver.last_lng is None:
        return False
    if request.pickup_lat is None or request.pickup_lng is None:
        return False
    distance_km = calculate_haversine_km(
        Point(driver.last_lat, driver.last_lng), Point(request.pickup_lat, request.pickup_lng)
    )
    return (
        distance_km <= MAX_ARRIVAL_DISTANCE_KM
        and now <= trip.promised_pickup_at + PUNCTUALITY_TOLERANCE
    )


async def update_punctuality(session: AsyncSession, driver: Driver) -> None:
    """Recalculate the shares stored on `driver`, whose lock the caller holds."""
    counts = await count_latest_trips(session, driver.user_id, limit=MAX_TRIP_COUNT)
    if counts.total >= MIN_TRIP_COUNT:
        driver.on_time_percent = round(100 * counts.on_time / counts.total)
        driver.cancelled_percent = round(100 * counts.cancelled / counts.total)
