from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class Statement(Base):
    """A snapshot with its rendered documents. Only paid_at changes after the insert."""

    __tablename__ = "statements"
    __table_args__ = (
        UniqueConstraint("company_id", "month"),
        CheckConstraint("total_cents = fee_total_cents + vat_cents", name="total_is_sum"),
        Index("ix_statements_unpaid", "due_date", postgresql_where=text("paid_at IS NULL")),
        Index("ix_statements_unpaid_order", "issued_at", postgresql_where=text("paid_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(unique=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    month: Mapped[str] = mapped_column(index=True)
    trip_count: Mapped[int]
    fare_total_cents: Mapped[int] = mapped_column(BigInteger)
    fee_total_cents: Mapped[int]
    vat_percent: Mapped[Decimal]
    vat_cents: Mapped[int]
    total_cents: Mapped[int]
    due_date: Mapped[date]
    # The fields of PaymentDetails; NULL when the BILLING_* settings were unset.
    payment: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    pdf: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    csv: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    issued_at: Mapped[datetime] = mapped_column(index=True)
    paid_at: Mapped[datetime | None]
