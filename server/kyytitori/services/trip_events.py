from uuid import UUID

from kyytitori.repositories.trip_views import get_trip_record
from kyytitori.schemas.trips import DriverTrip, RiderTrip
from kyytitori.services.trip_views import build_driver_trip, build_rider_trip
from kyytitori.services.unit_of_work import UnitOfWork


async def publish_trip(uow: UnitOfWork, trip_id: UUID) -> tuple[RiderTrip, DriverTrip]:
    """Flush, send each party its view of the trip after the commit, and return both views."""
    await uow.session.flush()
    record = await get_trip_record(uow.session, trip_id, now=uow.now)
    rider_trip, driver_trip = build_rider_trip(record), build_driver_trip(record)
    uow.publish("trip:status", rider_trip, user_ids=[record["rider_id"]])
    uow.publish("trip:status", driver_trip, user_ids=[record["driver_id"]])
    return rider_trip, driver_trip
