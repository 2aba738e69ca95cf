"""Europe/Helsinki days, and months written as YYYY-MM."""

from datetime import date, datetime, time, timedelta

from kyytitori.core.clock import HELSINKI


def get_helsinki_date(instant: datetime) -> date:
    return instant.astimezone(HELSINKI).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, HELSINKI)


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_next_month(month: str) -> str:
    return f"{get_first_day(month) + timedelta(days=31):%Y-%m}"


def get_last_day(month: str) -> date:
    return get_first_day(get_next_month(month)) - timedelta(days=1)
