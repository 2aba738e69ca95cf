from datetime import date
from typing import Literal

from kyytitori.schemas.common import ApiModel


class PaymentDetails(ApiModel):
    payee_name: str
    iban: str
    reference: str
    virtual_barcode: str | None


class CompanyStatement(ApiModel):
    """An issued statement, or with status `open` the fees of a month so far."""

    month: str
    status: Literal["open", "issued", "paid"]
    number: int | None
    trip_count: int
    fare_total_cents: int
    fee_total_cents: int
    vat_percent: float
    vat_cents: int
    total_cents: int
    due_date: date | None
    payment: PaymentDetails | None
