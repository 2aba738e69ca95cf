from datetime import date, datetime, timedelta

from sqlalchemy import BigInteger, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.periods import get_day_start
from kyytitori.models.daily_metrics import DailyMetrics
from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip


async def list_daily_metrics(session: AsyncSession, *, first_day: date) -> list[DailyMetrics]:
    return list(
        await session.scalars(
            select(DailyMetrics).where(DailyMetrics.day >= first_day).order_by(DailyMetrics.day)
        )
    )


async def total_requests(session: AsyncSession, start: datetime, end: datetime) -> dict[str, int]:
    first_offer = (
        select(func.min(Offer.created_at).label("created_at"))
        .where(Offer.request_id == TripRequest.id)
        .lateral()
    )
    is_immediate = TripRequest.pickup_time.is_(None)
    wait_seconds = func.extract("epoch", first_offer.c.created_at - TripRequest.created_at)
    result = await session.execute(
        select(
            func.count().label("request_count"),
            func.count(first_offer.c.created_at).label("answered_count"),
            func.count(first_offer.c.created_at)
            .filter(is_immediate)
            .label("immediate_answered_count"),
            func.coalesce(func.sum(wait_seconds).filter(is_immediate), 0)
            .cast(BigInteger)
            .label("first_offer_seconds_total"),
        )
        .join_from(TripRequest, first_offer, true())
        .where(TripRequest.created_at >= start, TripRequest.created_at < end)
    )
    return result.one()._asdict()


async def total_trips(session: AsyncSession, start: datetime, end: datetime) -> dict[str, int]:
    result = await session.execute(
        select(
            func.count().label("completed_trip_count"),
            func.coalesce(func.sum(FeeEntry.amount_cents), 0).label("fee_cents"),
        )
        .join_from(Trip, FeeEntry, FeeEntry.trip_id == Trip.id)
        .where(Trip.completed_at >= start, Trip.completed_at < end)
    )
    return result.one()._asdict()


async def store_daily_metrics(session: AsyncSession, day: date, *, now: datetime) -> None:
    start, end = get_day_start(day), get_day_start(day + timedelta(days=1))
    values = {
        **await total_requests(session, start, end),
        **await total_trips(session, start, end),
        "refreshed_at": now,
    }
    await session.execute(
        insert(DailyMetrics)
        .values(day=day, **values)
        .on_conflict_do_update(index_elements=[DailyMetrics.day], set_=values)
    )
