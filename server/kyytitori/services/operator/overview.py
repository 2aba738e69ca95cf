from collections.abc import Sequence
from datetime import timedelta

from kyytitori.core.periods import get_helsinki_date
from kyytitori.models.daily_metrics import DailyMetrics
from kyytitori.repositories.daily_metrics import list_daily_metrics
from kyytitori.repositories.operator.overview import count_waiting_work
from kyytitori.schemas.operator.overview import DayMetrics, Metrics, Overview, Workload
from kyytitori.services.billing import list_missing_billing_settings
from kyytitori.services.unit_of_work import UnitOfWork


async def get_workload(uow: UnitOfWork) -> Workload:
    counts = await count_waiting_work(uow.session, today=get_helsinki_date(uow.now))
    return Workload(**counts, missing_billing_settings=list_missing_billing_settings(uow.settings))


def calculate_ratio(numerator: int, denominator: int) -> float | None:
    return round(numerator / denominator, 1) if denominator else None


def summarize_days(days: Sequence[DailyMetrics]) -> Metrics:
    request_count = sum(day.request_count for day in days)
    return Metrics(
        request_count=request_count,
        answered_percent=calculate_ratio(
            100 * sum(day.answered_count for day in days), request_count
        ),
        first_offer_seconds=calculate_ratio(
            sum(day.first_offer_seconds_total for day in days),
            sum(day.immediate_answered_count for day in days),
        ),
        completed_trip_count=sum(day.completed_trip_count for day in days),
        fee_cents=sum(day.fee_cents for day in days),
    )


async def get_overview(uow: UnitOfWork, *, day_count: int) -> Overview:
    first_day = get_helsinki_date(uow.now) - timedelta(days=day_count - 1)
    days = await list_daily_metrics(uow.session, first_day=first_day)
    return Overview(
        total=summarize_days(days),
        days=[DayMetrics(day=day.day, **dict(summarize_days([day]))) for day in days],
        refreshed_at=days[-1].refreshed_at if days else None,
    )
