from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kyytitori.models.reports import ReportKind
from kyytitori.models.trips import TripStatus
from kyytitori.schemas.common import ApiModel, PageQuery
from kyytitori.schemas.offers import MAX_PRICE_CENTS
from kyytitori.schemas.operator.common import Note
from kyytitori.schemas.operator.companies import Contact


class ReportQuery(PageQuery):
    status: Literal["open", "resolved"] | None = None
    kind: ReportKind | None = None


class ResolveReportBody(ApiModel):
    note: Note


class CloseTripBody(ApiModel):
    final_price_cents: Annotated[int, Field(ge=1, le=MAX_PRICE_CENTS)] | None = Field(
        description="A price completes the trip; null cancels it."
    )


class OperatorReport(ApiModel):
    id: UUID
    kind: ReportKind
    description: str
    company_id: UUID
    company_name: str
    reporter_name: str | None = Field(description="null for a stuck trip.")
    resolution_note: str | None
    resolved_at: datetime | None
    created_at: datetime


class TripEvent(ApiModel):
    type: Literal["requested", "offered", "confirmed"] | TripStatus
    occurred_at: datetime


class ReportedTrip(ApiModel):
    id: UUID
    status: TripStatus
    rider: Contact
    driver: Contact
    plate: str
    pickup_label: str
    drop_label: str
    promised_pickup_at: datetime
    price_cents: int
    final_price_cents: int | None
    cancellation_reason: str | None
    history: list[TripEvent]


class ReportedReview(ApiModel):
    stars: int
    comment: str | None
    comment_hidden: bool


class OperatorReportDetail(OperatorReport):
    trip: ReportedTrip
    review: ReportedReview | None
