from datetime import date, datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base


class DailyMetrics(Base):
    """The totals of one Europe/Helsinki day, so that charts never scan requests or trips."""

    __tablename__ = "daily_metrics"

    day: Mapped[date] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    answered_count: Mapped[int]
    # Immediate requests only: a scheduled request may wait days for its first offer.
    immediate_answered_count: Mapped[int]
    first_offer_seconds_total: Mapped[int] = mapped_column(BigInteger)
    completed_trip_count: Mapped[int]
    fee_cents: Mapped[int]
    refreshed_at: Mapped[datetime]
