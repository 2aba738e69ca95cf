from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class CompanyStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    SUSPENDED = "suspended"


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (
        # A pending claim must not block the owner of the business ID.
        Index(
            "uq_companies_business_id",
            "business_id",
            unique=True,
            postgresql_where=text("status <> 'pending' AND business_id <> ''"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # Empty when data deletion has closed a company that was never approved.
    business_id: Mapped[str]
    status: Mapped[CompanyStatus] = mapped_column(default=CompanyStatus.PENDING)
    status_reason: Mapped[str | None]
    billing_email: Mapped[str | None]
    address: Mapped[str]
    license_number: Mapped[str]
    license_file_key: Mapped[str | None]
    license_content_type: Mapped[str | None]
    tariff_base_cents: Mapped[int | None]
    tariff_per_km_cents: Mapped[int | None]
    tariff_per_minute_cents: Mapped[int | None]
    tariff_minimum_cents: Mapped[int | None]
    created_at: Mapped[datetime]


class InviteCode(Base):
    __tablename__ = "invite_codes"

    code: Mapped[str] = mapped_column(String(8), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
