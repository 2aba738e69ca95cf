"""One row holds everything that either view of a trip needs. The statements are built once."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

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


def select_value(
    column: InstrumentedAttribute[Any], condition: ColumnElement[bool]
) -> ScalarSelect[Any]:
    """Look up one value for each trip. As joins, these would multiply the planning time."""
    return select(column).where(condition).correlate(Trip).scalar_subquery()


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
        Vehicle.plate,
        Vehicle.model,
        Vehicle.seats,
        Vehicle.features,
        Driver.rating_avg,
        Driver.rating_count,
        Driver.on_time_percent,
        Driver.cancelled_percent,
        select_value(Offer.empty_km_saved, Offer.id == Trip.offer_id).label("empty_km_saved"),
        select_value(Company.name, Company.id == Trip.company_id).label("company_name"),
        select_value(User.name, User.id == Trip.rider_id).label("rider_name"),
        select_value(User.name, User.id == Trip.driver_id).label("driver_name"),
        select_value(Rating.stars, Rating.trip_id == Trip.id).label("rating_stars"),
        select_value(FeeEntry.amount_cents, FeeEntry.trip_id == Trip.id).label("fee_cents"),
    )
    .join_from(Trip, TripRequest, TripRequest.id == Trip.request_id)
    .join(Vehicle, Vehicle.id == Trip.vehicle_id)
    .join(Driver, Driver.user_id == Trip.driver_id)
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
    ~exists().where(Rating.trip_id == Trip.id),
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
