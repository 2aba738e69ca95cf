from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.drivers import Driver
from kyytitori.models.trips import Trip


def is_party(user_id: UUID | SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    return or_(Trip.rider_id == user_id, Trip.driver_id == user_id)


async def get_trip_for_party(session: AsyncSession, trip_id: UUID, user_id: UUID) -> Trip:
    """Return the trip whose rider or driver is `user_id`, without a lock."""
    trip = await session.scalar(select(Trip).where(Trip.id == trip_id, is_party(user_id)))
    if trip is None:
        raise NotFoundError
    return trip


async def has_unfinished_trip(session: AsyncSession, condition: ColumnElement[bool]) -> bool:
    """`condition` is an expression on the columns of Trip."""
    return bool(await session.scalar(select(exists().where(Trip.ended_at.is_(None), condition))))


async def lock_drivers(session: AsyncSession, driver_ids: list[UUID]) -> dict[UUID, Driver]:
    drivers = await session.scalars(
        select(Driver)
        .where(Driver.user_id.in_(driver_ids))
        .order_by(Driver.user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {driver.user_id: driver for driver in drivers}


async def lock_trips(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Trip]:
    trips = await session.scalars(
        select(Trip)
        .where(*conditions)
        .order_by(Trip.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(trips)


async def lock_trip(session: AsyncSession, *conditions: ColumnElement[bool]) -> Trip:
    trips = await lock_trips(session, *conditions)
    if not trips:
        raise NotFoundError
    return trips[0]


async def lock_driver_and_trip(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> tuple[Driver, Trip]:
    """Lock the trip that meets `conditions`, after its driver, who holds the trip statistics."""
    driver = await session.scalar(
        select(Driver)
        .join(Trip, Trip.driver_id == Driver.user_id)
        .where(*conditions)
        .with_for_update(of=Driver, key_share=True)
        .execution_options(populate_existing=True)
    )
    if driver is None:
        raise NotFoundError
    return driver, await lock_trip(session, *conditions)
