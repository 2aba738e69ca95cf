from datetime import UTC, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

HELSINKI = ZoneInfo("Europe/Helsinki")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def format_month(instant: datetime) -> str:
    """Return the Europe/Helsinki month of `instant` as YYYY-MM."""
    return instant.astimezone(HELSINKI).strftime("%Y-%m")
