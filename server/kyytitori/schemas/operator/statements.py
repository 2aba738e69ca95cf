from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kyytitori.schemas.common import ApiModel, Month, PageQuery
from kyytitori.schemas.operator.common import SearchText

PaymentStatus = Literal["unpaid", "overdue", "paid"]


class StatementQuery(PageQuery):
    q: SearchText = Field(
        default="", description="A company's name or business ID, a number or a reference."
    )
    status: PaymentStatus | None = Field(default=None, description="unpaid includes overdue.")
    month: Month | None = None


class OperatorStatement(ApiModel):
    id: UUID
    number: int
    month: str
    company_id: UUID
    company_name: str
    status: PaymentStatus
    reference: str | None
    trip_count: int
    total_cents: int
    due_date: date
    paid_at: datetime | None
