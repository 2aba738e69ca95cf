from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from kyytitori.models.users import Language
from kyytitori.schemas.common import ApiModel

StatementFormat = Literal["pdf", "csv"]


class PaymentDetails(ApiModel):
    payee_name: str
    iban: str
    bic: str | None
    reference: str
    rf_reference: str
    virtual_barcode: str | None


class StatementTotals(ApiModel):
    month: str
    trip_count: int
    fare_total_cents: int
    fee_total_cents: int
    vat_percent: float
    vat_cents: int
    total_cents: int


class CompanyStatement(StatementTotals):
    """An issued statement, or with status `open` the fees of a month so far."""

    status: Literal["open", "issued", "paid"]
    number: int | None
    due_date: date | None
    payment: PaymentDetails | None


@dataclass(frozen=True)
class StatementParty:
    name: str
    address: str | None
    business_id: str | None


@dataclass(frozen=True, slots=True)
class StatementLine:
    trip_id: UUID
    completed_at: datetime
    plate: str
    driver_name: str
    fare_cents: int
    fee_cents: int


@dataclass(frozen=True)
class StatementDocument:
    """Everything that a statement's PDF and CSV show."""

    language: Language
    number: int
    issue_date: date
    due_date: date
    issuer: StatementParty
    customer: StatementParty
    totals: StatementTotals
    payment: PaymentDetails | None
    lines: list[StatementLine]
