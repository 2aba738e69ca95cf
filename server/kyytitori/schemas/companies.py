from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kyytitori.models.companies import CompanyStatus
from kyytitori.schemas.common import SINGLE_LINE, ApiModel, Label
from kyytitori.schemas.typed_input import BusinessId, Code, Email

CompanyName = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
LicenseNumber = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
TariffCents = Annotated[int, Field(ge=0, le=100_000)]


class Tariff(ApiModel):
    base_cents: TariffCents
    per_km_cents: TariffCents
    per_minute_cents: TariffCents
    minimum_cents: TariffCents


class CompanyDetail(ApiModel):
    id: UUID
    name: str
    business_id: str
    status: CompanyStatus
    status_reason: str | None
    billing_email: str | None
    address: str
    license_number: str
    has_license_file: bool
    tariff: Tariff | None
    created_at: datetime


class CreateCompanyBody(ApiModel):
    name: CompanyName
    business_id: BusinessId
    billing_email: Email
    address: Label
    license_number: LicenseNumber


class UpdateCompanyBody(ApiModel):
    name: CompanyName | None = None
    billing_email: Email | None = None
    address: Label | None = None
    license_number: LicenseNumber | None = None
    tariff: Tariff | None = Field(default=None, description="null removes the tariff.")


class Invite(ApiModel):
    code: str
    expires_at: datetime


class JoinCompanyBody(ApiModel):
    invite_code: Code | None = Field(default=None, description="A company admin omits it.")


class CompanyDriver(ApiModel):
    id: UUID
    name: str
    available: bool
    is_admin: bool
    rating_avg: float | None
    rating_count: int


class CompanyTrip(ApiModel):
    trip_id: UUID
    completed_at: datetime
    driver_name: str
    plate: str
    pickup_area: str
    drop_area: str
    final_price_cents: int
    fee_cents: int


class CompanyChanged(ApiModel):
    """Someone else changed the user's company, membership or vehicle. The app refetches."""

    company_id: UUID
