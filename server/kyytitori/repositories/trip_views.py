"""One row holds everything that either view of a trip needs. The statements are built once."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kyytitori.models.auth import AuthSession
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer
from kyytitori.models.ratings import Rating
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import RATING_PERIOD, Trip
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.positions import IS_POSITION_SHARED, POSITION_COLUMNS
from kyytitori.repositories.trips import is_party

# Column name to value. Row attribute access is several times slower than a dict lookup.
TripRecord = dict[str, Any]

RiderUser = aliased(User, name="rider_users")
DriverUser = aliased(User, name="driver_users")

SELECT_TRIPS = (
    select(
        *POSITION_COLUMNS,
        IS_POSITION_SHARED.label("is_position_shared"),
        Trip.version,
        Trip.request_id,
        Trip.offer_id,
        Trip.driver_id,
        Trip.vehicle_id,
        Trip.price_cents,
        Trip.final_price_cents,
        Trip.promised_pickup_at,
        Trip.active_from,
        Trip.confirmed_at,
        Trip.arrived_at,
        Trip.onboard_at,
        Trip.completed_at,
        Trip.ended_at,
        Trip.cancellation_reason,
        Trip.created_at,
        TripRequest.pickup_label,
        TripRequest.pickup_area,
        TripRequest.drop_label,
        TripRequest.drop_area,
        TripRequest.pickup_time,
        TripRequest.passengers,
        TripRequest.notes,
        TripRequest.required_features,
        TripRequest.distance_km,
        TripRequest.duration_min,
        Offer.empty_km_saved,
        Vehicle.plate,
        Vehicle.model,
        Vehicle.seats,
        Vehicle.features,
        Driver.rating_avg,
        Driver.rating_count,
        Driver.on_time_percent,
        Driver.cancelled_percent,
        Company.name.label("company_name"),
        RiderUser.name.label("rider_name"),
        DriverUser.name.label("driver_name"),
        Rating.stars.label("rating_stars"),
        FeeEntry.amount_cents.label("fee_cents"),
    )
    .join_from(Trip, TripRequest, TripRequest.id == Trip.request_id)
    .join(Offer, Offer.id == Trip.offer_id)
    .join(Vehicle, Vehicle.id == Trip.vehicle_id)
    .join(Driver, Driver.user_id == Trip.driver_id)
    .join(Company, Company.id == Trip.company_id)
    .join(RiderUser, RiderUser.id == Trip.rider_id)
    .join(DriverUser, DriverUser.id == Trip.driver_id)
    .outerjoin(Rating, Rating.trip_id == Trip.id)
    .outerjoin(FeeEntry, FeeEntry.trip_id == Trip.id)
)

SELECT_TRIP = SELECT_TRIPS.where(Trip.id == bindparam("trip_id"))

SELECT_TRIP_FOR_SESSION = (
    SELECT_TRIP.add_columns(AuthSession.user_id.label("viewer_id"))
    .join(AuthSession, AuthSession.id == bindparam("auth_session_id"))
    .where(is_party(AuthSession.user_id))
)

SELECT_CURRENT_TRIPS = SELECT_TRIPS.where(
    or_(
        and_(Trip.driver_id == bindparam("user_id"), Trip.ended_at.is_(None)),
        and_(Trip.rider_id == bindparam("user_id"), Trip.ended_at.is_(None)),
        and_(
            Trip.rider_id == bindparam("user_id"),
            Trip.ended_at >= bindparam("rateable_since"),
            Trip.completed_at.is_not(None),
        ),
    ),
    Rating.id.is_(None),
).order_by(Trip.ended_at.desc().nulls_first(), Trip.promised_pickup_at)


async def fetch_records(
    session: AsyncSession, statement: Select[Any], **parameters: object
) -> list[TripRecord]:
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def get_trip_record(session: AsyncSession, trip_id: UUID, *, now: datetime) -> TripRecord:
    (record,) = await fetch_records(session, SELECT_TRIP, trip_id=trip_id, now=now)
    return record


async def find_trip_record_for_session(
    session: AsyncSession, trip_id: UUID, *, auth_session_id: UUID, now: datetime
) -> TripRecord | None:
    """Authenticate, authorize and read in one round trip. `viewer_id` is the session's user."""
    records = await fetch_records(
        session, SELECT_TRIP_FOR_SESSION, trip_id=trip_id, auth_session_id=auth_session_id, now=now
    )
    return records[0] if records else None


async def list_current_trip_records(
    session: AsyncSession, user_id: UUID, *, now: datetime
) -> list[TripRecord]:
    """Return unfinished trips, earliest pickup first, and then the trips left to rate."""
    return await fetch_records(
        session, SELECT_CURRENT_TRIPS, user_id=user_id, now=now, rateable_since=now - RATING_PERIOD
    )
