from datetime import date, datetime

from pydantic import Field

from kyytitori.schemas.common import ApiModel


class Workload(ApiModel):
    pending_company_count: int = Field(description="Excludes those asked for changes.")
    open_report_count: int
    pending_deletion_count: int
    overdue_statement_count: int
    missing_billing_settings: list[str]


class Metrics(ApiModel):
    request_count: int
    answered_percent: float | None = Field(description="The share of requests with an offer.")
    first_offer_seconds: float | None = Field(description="The mean of immediate requests.")
    completed_trip_count: int
    fee_cents: int


class DayMetrics(Metrics):
    day: date


class Overview(ApiModel):
    total: Metrics
    days: list[DayMetrics]
    refreshed_at: datetime | None
