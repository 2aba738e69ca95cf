from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class FeeEntry(Base):
    __tablename__ = "fee_entries"
    __table_args__ = (
        CheckConstraint("amount_cents >= 50", name="minimum_amount"),
        Index(None, "company_id", "month"),
        Index(
            "ix_fee_entries_uninvoiced",
            "company_id",
            "month",
            postgresql_where=text("NOT invoiced"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), unique=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    amount_cents: Mapped[int]
    month: Mapped[str]
    invoiced: Mapped[bool] = mapped_column(default=False)
