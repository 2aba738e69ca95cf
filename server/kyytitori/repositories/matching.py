"""Which drivers see which requests. One set of expressions serves both directions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, and_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.match_expressions import (
    build_match_columns,
    build_match_condition,
    build_suitable_vehicle_condition,
)
from kyytitori.repositories.requests import IS_OPEN

MAX_POSITION_AGE = timedelta(minutes=10)
MAX_LISTED_REQUESTS = 500

STORED_REQUEST = TripRequest.__table__
IS_OWN_OFFER = and_(Offer.request_id == TripRequest.id, Offer.driver_id == Driver.user_id)
MATCHED_COLUMN_NAMES = (
    "rider_id",
    "pickup_lat",
    "pickup_lng",
    "drop_lat",
    "drop_lng",
    "passengers",
    "required_features",
    "repeats_trip_id",
    "excluded_driver_ids",
)


class Match(NamedTuple):
    """The values of a request's list row that differ between drivers."""

    distance_to_pickup_km: int
    empty_km_saved: int | None
    previous_price_cents: int | None


@dataclass(frozen=True, slots=True)
class RequestForDriver:
    request: TripRequest
    match: Match
    is_visible: bool
    has_offered: bool


def build_match(row: Row[Any]) -> Match:
    return Match(row.distance_to_pickup_km, row.empty_km_saved, row.previous_price_cents)


def build_driver_groups_statement() -> Select[Any]:
    # The request is passed as parameters, so that it can be matched before it is inserted.
    request = select(
        *(
            bindparam(name, type_=STORED_REQUEST.c[name].type).label(name)
            for name in MATCHED_COLUMN_NAMES
        )
    ).subquery("request")
    match_columns = build_match_columns(request)
    return (
        select(*match_columns, func.array_agg(Driver.user_id).label("driver_ids"))
        .join_from(request, Driver, build_match_condition(request))
        .group_by(*match_columns)
    )


def build_visible_requests_statement() -> Select[Any]:
    distance_km, saved_km, previous_price = build_match_columns(STORED_REQUEST)
    return (
        select(TripRequest, distance_km, saved_km, previous_price)
        .join(Driver, Driver.user_id == bindparam("driver_id"))
        .where(IS_OPEN, TripRequest.expires_at > bindparam("now"))
        .where(build_match_condition(STORED_REQUEST))
        .order_by(
            previous_price.is_(None),
            saved_km.desc().nulls_last(),
            TripRequest.pickup_time.nulls_first(),
            distance_km,
            TripRequest.created_at,
        )
        .limit(MAX_LISTED_REQUESTS)
    )


SELECT_DRIVER_GROUPS = build_driver_groups_statement()
SELECT_VISIBLE_REQUESTS = build_visible_requests_statement()
SELECT_REQUEST_FOR_DRIVER = (
    select(
        TripRequest,
        *build_match_columns(STORED_REQUEST),
        build_match_condition(STORED_REQUEST).is_(True).label("is_visible"),
        exists().where(IS_OWN_OFFER).label("has_offered"),
    )
    .join(Driver, Driver.user_id == bindparam("driver_id"))
    .where(TripRequest.id == bindparam("request_id"))
)
SELECT_SUITABLE_VEHICLE_IDS = (
    select(Vehicle.id)
    .join(TripRequest, TripRequest.id == bindparam("request_id"))
    .where(Vehicle.company_id == bindparam("company_id"))
    .where(build_suitable_vehicle_condition(STORED_REQUEST))
    .order_by(Vehicle.created_at, Vehicle.plate)
)


async def match_drivers(
    session: AsyncSession, request: TripRequest, *, now: datetime
) -> dict[Match, list[UUID]]:
    """Return the IDs of the drivers who may see `request`, grouped by what they see."""
    parameters = {name: getattr(request, name) for name in MATCHED_COLUMN_NAMES}
    connection = await session.connection()
    result = await connection.execute(
        SELECT_DRIVER_GROUPS, parameters | {"seen_since": now - MAX_POSITION_AGE}
    )
    return {Match(*values): driver_ids for *values, driver_ids in result.all()}


async def match_requests(
    session: AsyncSession, driver_id: UUID, *, now: datetime
) -> list[tuple[TripRequest, Match]]:
    """Return the open requests that the driver may see, the most relevant first."""
    result = await session.execute(
        SELECT_VISIBLE_REQUESTS,
        {"driver_id": driver_id, "now": now, "seen_since": now - MAX_POSITION_AGE},
    )
    return [(row.TripRequest, build_match(row)) for row in result]


async def find_request_for_driver(
    session: AsyncSession, request_id: UUID, driver_id: UUID, *, now: datetime
) -> RequestForDriver | None:
    result = await session.execute(
        SELECT_REQUEST_FOR_DRIVER,
        {"request_id": request_id, "driver_id": driver_id, "seen_since": now - MAX_POSITION_AGE},
    )
    row = result.first()
    if row is None:
        return None
    return RequestForDriver(row.TripRequest, build_match(row), row.is_visible, row.has_offered)


async def list_suitable_vehicle_ids(
    session: AsyncSession, *, request_id: UUID, company_id: UUID
) -> list[UUID]:
    parameters = {"request_id": request_id, "company_id": company_id}
    return list(await session.scalars(SELECT_SUITABLE_VEHICLE_IDS, parameters))
