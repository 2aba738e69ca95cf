"""Trips that the platform ends, rather than the rider or the driver."""

from uuid import UUID

from sqlalchemy import exists, select

from kyytitori.core.errors.trips import StaleStatusError
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.reports import Report, ReportKind
from kyytitori.models.trips import STUCK_TRIP_AGE, Trip, TripStatus
from kyytitori.repositories.trips import lock_driver_and_trip, lock_drivers, lock_trips
from kyytitori.services.offer_withdrawal import withdraw_sent_offers
from kyytitori.services.trip_endings import cancel_trip, complete_trip
from kyytitori.services.trip_events import publish_trip
from kyytitori.services.unit_of_work import Runtime, UnitOfWork


async def cancel_by_platform(uow: UnitOfWork, trip: Trip, driver: Driver) -> None:
    # This status lets the rider repeat the request; the flag keeps it out of the driver's record.
    trip.cancelled_by_platform = True
    await cancel_trip(uow, trip, driver, TripStatus.CANCELLED_BY_DRIVER)


async def stop_drivers(uow: UnitOfWork, *, driver_ids: list[UUID]) -> None:
    """End availability, withdraw sent offers and cancel assigned trips.

    The caller holds the lock of the drivers' company.
    """
    drivers = await lock_drivers(uow.session, driver_ids)
    for driver in drivers.values():
        driver.available = False
    await withdraw_sent_offers(uow, Offer.driver_id.in_(driver_ids))
    assigned_trips = await lock_trips(
        uow.session,
        Trip.driver_id.in_(driver_ids),
        Trip.ended_at.is_(None),
        Trip.status == TripStatus.ASSIGNED,
    )
    for trip in assigned_trips:
        await cancel_by_platform(uow, trip, drivers[trip.driver_id])
        await publish_trip(uow, trip.id)


async def close_stuck_trip(
    uow: UnitOfWork, trip_id: UUID, *, final_price_cents: int | None
) -> None:
    """Complete an unfinished trip, or cancel it when `final_price_cents` is None."""
    driver, trip = await lock_driver_and_trip(uow.session, Trip.id == trip_id)
    if trip.ended_at is not None:
        raise StaleStatusError
    if final_price_cents is None:
        await cancel_by_platform(uow, trip, driver)
    else:
        await complete_trip(uow, trip, driver, final_price_cents=final_price_cents)
    await publish_trip(uow, trip.id)


async def report_stuck_trips(runtime: Runtime) -> None:
    """Create one report for each trip that is unfinished STUCK_TRIP_AGE after its pickup."""
    async with runtime.begin() as uow:
        trip_ids = await uow.session.scalars(
            select(Trip.id).where(
                Trip.ended_at.is_(None),
                Trip.promised_pickup_at <= uow.now - STUCK_TRIP_AGE,
                ~exists().where(Report.trip_id == Trip.id, Report.kind == ReportKind.STUCK_TRIP),
            )
        )
        uow.session.add_all(
            Report(kind=ReportKind.STUCK_TRIP, trip_id=trip_id, created_at=uow.now)
            for trip_id in trip_ids
        )
