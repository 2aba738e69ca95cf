from uuid import UUID

from kyytitori.core.errors.trips import (
    FinalPriceRequiredError,
    NoShowTooEarlyError,
    ReasonRequiredError,
    StaleStatusError,
    TransitionNotAllowedError,
    TripNotActiveError,
)
from kyytitori.models.drivers import Driver
from kyytitori.models.notifications import NotificationType
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import is_party, lock_driver_and_trip
from kyytitori.schemas.trips import ChangeTripStatusBody, DriverTrip, RiderTrip
from kyytitori.services.punctuality import is_arrival_on_time
from kyytitori.services.trip_endings import cancel_trip, complete_trip
from kyytitori.services.trip_events import publish_trip
from kyytitori.services.trip_views import get_no_show_time
from kyytitori.services.unit_of_work import UnitOfWork

RIDER_TRANSITIONS = {
    (TripStatus.ASSIGNED, TripStatus.CANCELLED_BY_RIDER),
    (TripStatus.ARRIVED, TripStatus.CANCELLED_BY_RIDER),
}
DRIVER_TRANSITIONS = {
    (TripStatus.ASSIGNED, TripStatus.ARRIVED),
    (TripStatus.ASSIGNED, TripStatus.CANCELLED_BY_DRIVER),
    (TripStatus.ARRIVED, TripStatus.ONBOARD),
    (TripStatus.ARRIVED, TripStatus.CANCELLED_BY_DRIVER),
    (TripStatus.ARRIVED, TripStatus.NO_SHOW),
    (TripStatus.ONBOARD, TripStatus.COMPLETED),
}


async def mark_arrived(uow: UnitOfWork, trip: Trip, driver: Driver) -> None:
    if uow.now < trip.active_from:
        raise TripNotActiveError
    request = await uow.session.get_one(TripRequest, trip.request_id)
    trip.status = TripStatus.ARRIVED
    trip.arrived_at = uow.now
    trip.arrived_on_time = is_arrival_on_time(trip, request, driver, uow.now)
    if request.pickup_time is not None:
        trip.confirmed_at = trip.confirmed_at or uow.now
    await uow.send_push(trip.rider_id, NotificationType.DRIVER_ARRIVED, trip_id=trip.id)


async def mark_no_show(uow: UnitOfWork, trip: Trip, driver: Driver) -> None:
    request = await uow.session.get_one(TripRequest, trip.request_id)
    if trip.arrived_at is None or uow.now < get_no_show_time(trip.arrived_at, request.pickup_time):
        raise NoShowTooEarlyError
    await cancel_trip(uow, trip, driver, TripStatus.NO_SHOW)


async def apply_transition(
    uow: UnitOfWork, trip: Trip, driver: Driver, body: ChangeTripStatusBody
) -> None:
    match body.status:
        case TripStatus.ARRIVED:
            await mark_arrived(uow, trip, driver)
        case TripStatus.ONBOARD:
            trip.status = TripStatus.ONBOARD
            trip.onboard_at = uow.now
        case TripStatus.COMPLETED:
            if body.final_price_cents is None:
                raise FinalPriceRequiredError
            await complete_trip(uow, trip, driver, final_price_cents=body.final_price_cents)
        case TripStatus.NO_SHOW:
            await mark_no_show(uow, trip, driver)
        case TripStatus.CANCELLED_BY_RIDER | TripStatus.CANCELLED_BY_DRIVER:
            if not body.reason:
                raise ReasonRequiredError
            trip.cancellation_reason = body.reason
            await cancel_trip(uow, trip, driver, body.status)


async def change_trip_status(
    uow: UnitOfWork, user: Principal, trip_id: UUID, body: ChangeTripStatusBody
) -> RiderTrip | DriverTrip:
    driver, trip = await lock_driver_and_trip(
        uow.session, Trip.id == trip_id, is_party(user.user_id)
    )
    is_rider = user.user_id == trip.rider_id
    if trip.status is not body.expected_status:
        raise StaleStatusError
    if (trip.status, body.status) not in (RIDER_TRANSITIONS if is_rider else DRIVER_TRANSITIONS):
        raise TransitionNotAllowedError
    await apply_transition(uow, trip, driver, body)
    rider_trip, driver_trip = await publish_trip(uow, trip.id)
    return rider_trip if is_rider else driver_trip
