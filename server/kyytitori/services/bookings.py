"""The driver's confirmation of a scheduled pickup."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import InstrumentedAttribute

from kyytitori.core.errors.trips import ConfirmationTooEarlyError, TransitionNotAllowedError
from kyytitori.models.notifications import NotificationType
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import CONFIRMATION_WARNING_LEAD_TIME, REMINDER_LEAD_TIME, Trip
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import is_party, lock_trip
from kyytitori.schemas.trips import DriverTrip
from kyytitori.services.trip_events import publish_trip
from kyytitori.services.unit_of_work import Runtime, UnitOfWork


async def confirm_booking(uow: UnitOfWork, user: Principal, trip_id: UUID) -> DriverTrip:
    trip = await lock_trip(uow.session, Trip.id == trip_id, is_party(user.user_id))
    request = await uow.session.get_one(TripRequest, trip.request_id)
    if user.user_id != trip.driver_id or request.pickup_time is None or trip.ended_at is not None:
        raise TransitionNotAllowedError
    if uow.now < trip.active_from - REMINDER_LEAD_TIME:
        raise ConfirmationTooEarlyError
    trip.confirmed_at = trip.confirmed_at or uow.now
    _, driver_trip = await publish_trip(uow, trip.id)
    return driver_trip


async def claim_unconfirmed_bookings(
    uow: UnitOfWork, sent_at: InstrumentedAttribute[datetime | None], is_due: ColumnElement[bool]
) -> Sequence[Trip]:
    """Set the column `sent_at` on the due bookings that lack it, and return those bookings."""
    due_trip_ids = (
        select(Trip.id)
        .join(TripRequest, TripRequest.id == Trip.request_id)
        .where(
            TripRequest.pickup_time.is_not(None),
            Trip.ended_at.is_(None),
            Trip.confirmed_at.is_(None),
            sent_at.is_(None),
            is_due,
        )
        .with_for_update(of=Trip, key_share=True, skip_locked=True)
    )
    trips = await uow.session.scalars(
        update(Trip).where(Trip.id.in_(due_trip_ids)).values({sent_at: uow.now}).returning(Trip)
    )
    return trips.all()


async def send_booking_reminders(runtime: Runtime) -> None:
    """Remind the driver once, and warn the rider once if the confirmation is still missing."""
    async with runtime.begin() as uow:
        needs_reminder = Trip.active_from <= uow.now + REMINDER_LEAD_TIME
        for trip in await claim_unconfirmed_bookings(uow, Trip.reminder_sent_at, needs_reminder):
            await uow.send_push(
                trip.driver_id, NotificationType.CONFIRMATION_REMINDER, trip_id=trip.id
            )
        needs_warning = Trip.promised_pickup_at <= uow.now + CONFIRMATION_WARNING_LEAD_TIME
        for trip in await claim_unconfirmed_bookings(
            uow, Trip.confirmation_warning_sent_at, needs_warning
        ):
            await uow.send_push(
                trip.rider_id, NotificationType.CONFIRMATION_MISSING, trip_id=trip.id
            )
