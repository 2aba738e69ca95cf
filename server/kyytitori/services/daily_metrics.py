from datetime import date, datetime, timedelta

from kyytitori.core.periods import get_helsinki_date
from kyytitori.repositories.daily_metrics import list_daily_metrics, store_daily_metrics
from kyytitori.services.unit_of_work import Runtime

MAX_CHART_DAYS = 90
# A scheduled request can receive its first offer up to a week after its creation.
SETTLING_PERIOD = timedelta(days=7)


def is_stale(day: date, refreshed_at: datetime | None, *, today: date) -> bool:
    """Today is always stale, and an earlier day once a day until its requests have closed."""
    if refreshed_at is None or day == today:
        return True
    refreshed_on = get_helsinki_date(refreshed_at)
    return refreshed_on < today and refreshed_on <= day + SETTLING_PERIOD


async def refresh_daily_metrics(runtime: Runtime) -> None:
    today = get_helsinki_date(runtime.gateways.clock.now())
    days = [today - timedelta(days=offset) for offset in range(MAX_CHART_DAYS)]
    async with runtime.begin(read_only=True) as uow:
        stored_metrics = await list_daily_metrics(uow.session, first_day=days[-1])
    refresh_times = {metrics.day: metrics.refreshed_at for metrics in stored_metrics}
    for day in days:
        if is_stale(day, refresh_times.get(day), today=today):
            async with runtime.begin() as uow:
                await store_daily_metrics(uow.session, day, now=uow.now)
