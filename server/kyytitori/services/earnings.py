from bisect import bisect_right
from calendar import monthrange
from datetime import UTC, datetime, timedelta

from kyytitori.core.errors.common import WrongRoleError
from kyytitori.core.periods import get_day_start, get_helsinki_date
from kyytitori.models.drivers import Driver
from kyytitori.models.trips import Trip
from kyytitori.repositories.earnings import select_earnings
from kyytitori.repositories.pagination import fetch_page
from kyytitori.repositories.principals import Principal
from kyytitori.schemas.common import Page
from kyytitori.schemas.earnings import (
    EarningsBucket,
    EarningsEntry,
    EarningsPeriod,
    EarningsQuery,
    EarningsSummary,
)
from kyytitori.services.unit_of_work import UnitOfWork

HOURS_PER_DAY_BUCKET = 4


def get_bucket_starts(period: EarningsPeriod, now: datetime) -> list[datetime]:
    """Return Europe/Helsinki times. Their arithmetic is wall-clock, so it follows summer time."""
    midnight = get_day_start(get_helsinki_date(now))
    match period:
        case "day":
            return [midnight.replace(hour=hour) for hour in range(0, 24, HOURS_PER_DAY_BUCKET)]
        case "week":
            return [midnight + timedelta(days=day - midnight.weekday()) for day in range(7)]
        case "month":
            _, day_count = monthrange(midnight.year, midnight.month)
            return [midnight.replace(day=day) for day in range(1, day_count + 1)]


async def require_driver(uow: UnitOfWork, user: Principal) -> None:
    if await uow.session.get(Driver, user.user_id) is None:
        raise WrongRoleError


async def list_earnings(
    uow: UnitOfWork, user: Principal, query: EarningsQuery
) -> Page[EarningsEntry]:
    await require_driver(uow, user)
    since = get_bucket_starts(query.period, uow.now)[0] if query.period else None
    return await fetch_page(
        uow.session,
        select_earnings(user.user_id, since=since),
        query,
        time_column=Trip.completed_at,
        id_column=Trip.id,
        build_item=EarningsEntry.model_validate,
    )


async def get_earnings_summary(
    uow: UnitOfWork, user: Principal, period: EarningsPeriod
) -> EarningsSummary:
    await require_driver(uow, user)
    starts = get_bucket_starts(period, uow.now)
    rows = (await uow.session.execute(select_earnings(user.user_id, since=starts[0]))).all()
    buckets = [
        EarningsBucket(starts_at=start.astimezone(UTC), fare_total_cents=0) for start in starts
    ]
    for row in rows:
        bucket = buckets[bisect_right(starts, row.completed_at) - 1]
        bucket.fare_total_cents += row.final_price_cents
    return EarningsSummary(
        first_date=starts[0].date(),
        last_date=starts[-1].date(),
        trip_count=len(rows),
        fare_total_cents=sum(row.final_price_cents for row in rows),
        fee_total_cents=sum(row.fee_cents for row in rows),
        empty_km_saved=sum(row.empty_km_saved or 0 for row in rows),
        buckets=buckets,
    )
