"""The ways in which a trip ends. The caller holds the locks of the driver and the trip."""

from sqlalchemy import delete

from kyytitori.core.clock import format_month
from kyytitori.core.errors.trips import FinalPriceExceedsOfferError
from kyytitori.core.money import calculate_fee_cents
from kyytitori.models.calls import CallAccessCode
from kyytitori.models.drivers import Driver
from kyytitori.models.fees import FeeEntry
from kyytitori.models.notifications import NotificationType
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.services.notifications import email_if_disconnected
from kyytitori.services.punctuality import update_punctuality
from kyytitori.services.unit_of_work import UnitOfWork


async def end_trip(uow: UnitOfWork, trip: Trip, driver: Driver, status: TripStatus) -> None:
    trip.status = status
    trip.ended_at = uow.now
    await uow.session.execute(delete(CallAccessCode).filter_by(trip_id=trip.id))
    await update_punctuality(uow.session, driver)


async def complete_trip(
    uow: UnitOfWork, trip: Trip, driver: Driver, *, final_price_cents: int
) -> None:
    if final_price_cents > trip.price_cents:
        raise FinalPriceExceedsOfferError
    trip.final_price_cents = final_price_cents
    trip.completed_at = uow.now
    await end_trip(uow, trip, driver, TripStatus.COMPLETED)
    uow.session.add(
        FeeEntry(
            trip_id=trip.id,
            company_id=trip.company_id,
            amount_cents=calculate_fee_cents(final_price_cents),
            month=format_month(uow.now),
        )
    )
    await uow.send_push(trip.rider_id, NotificationType.RATING_PROMPT, trip_id=trip.id)


async def cancel_trip(uow: UnitOfWork, trip: Trip, driver: Driver, status: TripStatus) -> None:
    """End the trip without a fee, and notify each party that did not end it."""
    await end_trip(uow, trip, driver, status)
    if trip.cancelled_by_platform:
        recipient_ids = [trip.rider_id, trip.driver_id]
    elif status is TripStatus.CANCELLED_BY_RIDER:
        recipient_ids = [trip.driver_id]
    else:
        recipient_ids = [trip.rider_id]
    request = await uow.session.get_one(TripRequest, trip.request_id)
    for user_id in recipient_ids:
        await uow.send_push(user_id, NotificationType.TRIP_CANCELLED, trip_id=trip.id)
        if request.pickup_time is not None and status is not TripStatus.NO_SHOW:
            context = {"pickup_time": request.pickup_time, "is_rider": user_id == trip.rider_id}
            await email_if_disconnected(
                uow, user_id, template="booking_cancelled", context=context, request_id=request.id
            )
