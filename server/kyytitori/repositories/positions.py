from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    DateTime,
    Double,
    Row,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kyytitori.core.geometry import Point
from kyytitori.models.drivers import Driver
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import STUCK_TRIP_AGE, Trip, TripStatus


@dataclass(frozen=True, slots=True)
class DriverPosition:
    driver_id: UUID
    point: Point
    recorded_at: datetime


NOW = bindparam("now", type_=DateTime(timezone=True))
DRIVER_IDS = bindparam("driver_ids", type_=ARRAY(Uuid))

IS_TRIP_ACTIVE = and_(
    Trip.ended_at.is_(None),
    Trip.active_from <= NOW,
    Trip.promised_pickup_at + STUCK_TRIP_AGE > NOW,
)

OtherTrip = aliased(Trip, name="other_trips")

# The position of a taxi that waits for another rider would reveal that rider's address.
IS_SERVING_ANOTHER_RIDER = exists().where(
    OtherTrip.driver_id == Trip.driver_id,
    OtherTrip.id != Trip.id,
    OtherTrip.ended_at.is_(None),
    OtherTrip.status != TripStatus.ASSIGNED,
)

# Needs Trip, its TripRequest and its Driver in the FROM clause.
IS_POSITION_SHARED = and_(
    IS_TRIP_ACTIVE,
    Driver.last_lat.is_not(None),
    # A position recorded while the trip was still a booking is private.
    or_(TripRequest.pickup_time.is_(None), Driver.last_seen_at >= Trip.active_from),
    or_(Trip.status == TripStatus.ONBOARD, ~IS_SERVING_ANOTHER_RIDER),
)

# The inputs of services.trip_views.build_taxi_position.
POSITION_COLUMNS = (
    Trip.id,
    Trip.rider_id,
    Trip.status,
    TripRequest.pickup_lat,
    TripRequest.pickup_lng,
    TripRequest.drop_lat,
    TripRequest.drop_lng,
    Driver.last_lat,
    Driver.last_lng,
    Driver.last_seen_at,
)

SELECT_SHARED_POSITIONS = (
    select(*POSITION_COLUMNS)
    .join_from(Trip, TripRequest, TripRequest.id == Trip.request_id)
    .join(Driver, Driver.user_id == Trip.driver_id)
    .where(Trip.driver_id == any_(DRIVER_IDS), IS_POSITION_SHARED)
)

REPORTS = (
    func.unnest(
        DRIVER_IDS,
        bindparam("lats", type_=ARRAY(Double)),
        bindparam("lngs", type_=ARRAY(Double)),
        bindparam("times", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("driver_id", "lat", "lng", "recorded_at")
    .render_derived(name="reports")
)

# SKIP LOCKED: a batch that never waits for a row lock cannot be part of a deadlock.
TRACKED_REPORTS = (
    select(REPORTS)
    .join(Driver, Driver.user_id == REPORTS.c.driver_id)
    .where(
        or_(Driver.available, exists().where(Trip.driver_id == Driver.user_id, IS_TRIP_ACTIVE)),
        or_(Driver.last_seen_at.is_(None), Driver.last_seen_at <= REPORTS.c.recorded_at),
    )
    .with_for_update(of=Driver, key_share=True, skip_locked=True)
    .cte("tracked_reports")
)

UPDATE_POSITIONS = (
    update(Driver)
    .where(Driver.user_id == TRACKED_REPORTS.c.driver_id)
    .values(
        last_lat=TRACKED_REPORTS.c.lat,
        last_lng=TRACKED_REPORTS.c.lng,
        last_seen_at=TRACKED_REPORTS.c.recorded_at,
    )
    .returning(Driver.user_id, Driver.return_to_lat, Driver.return_to_lng)
)


async def store_positions(
    session: AsyncSession, positions: Collection[DriverPosition], *, now: datetime
) -> dict[UUID, Point | None]:
    """Store the positions of tracked, unlocked drivers; return those drivers' return-to points."""
    connection = await session.connection()
    result = await connection.execute(
        UPDATE_POSITIONS,
        {
            "now": now,
            "driver_ids": [position.driver_id for position in positions],
            "lats": [position.point.lat for position in positions],
            "lngs": [position.point.lng for position in positions],
            "times": [position.recorded_at for position in positions],
        },
    )
    return {driver_id: None if lat is None else Point(lat, lng) for driver_id, lat, lng in result}


async def clear_return_points(session: AsyncSession, driver_ids: Collection[UUID]) -> None:
    await session.execute(
        update(Driver)
        .where(Driver.user_id.in_(driver_ids))
        .values(return_to_lat=None, return_to_lng=None, return_to_label=None)
    )


async def list_shared_positions(
    session: AsyncSession, driver_ids: Collection[UUID], *, now: datetime
) -> Sequence[Row[Any]]:
    """Return POSITION_COLUMNS for each trip whose rider may follow one of `driver_ids`."""
    connection = await session.connection()
    parameters = {"driver_ids": list(driver_ids), "now": now}
    return (await connection.execute(SELECT_SHARED_POSITIONS, parameters)).all()
