from datetime import date, datetime
from typing import Literal
from uuid import UUID

from kyytitori.schemas.common import ApiModel, PageQuery

EarningsPeriod = Literal["day", "week", "month"]


class EarningsQuery(PageQuery):
    period: EarningsPeriod | None = None


class EarningsEntry(ApiModel):
    trip_id: UUID
    completed_at: datetime
    pickup_area: str
    drop_area: str
    final_price_cents: int
    fee_cents: int


class EarningsBucket(ApiModel):
    starts_at: datetime
    fare_total_cents: int


class EarningsSummary(ApiModel):
    """The current Europe/Helsinki period, in buckets of four hours (day) or one day."""

    first_date: date
    last_date: date
    trip_count: int
    fare_total_cents: int
    fee_total_cents: int
    empty_km_saved: int
    buckets: list[EarningsBucket]
