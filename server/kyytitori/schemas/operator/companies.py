from datetime import datetime
from uuid import UUID

from pydantic import Field

from kyytitori.models.companies import CompanyStatus
from kyytitori.schemas.common import ApiModel, PageQuery
from kyytitori.schemas.operator.common import Note, SearchText


class CompanyQuery(PageQuery):
    q: SearchText = Field(default="", description="A part of the name or the business ID.")
    status: CompanyStatus | None = None


class CompanyDecisionBody(ApiModel):
    reason: Note | None = None


class RequestChangesBody(ApiModel):
    reason: Note


class OperatorCompany(ApiModel):
    id: UUID
    name: str
    business_id: str
    status: CompanyStatus
    status_reason: str | None
    billing_email: str | None
    address: str
    license_number: str
    license_content_type: str | None = Field(description="null without a licence document.")
    created_at: datetime


class Contact(ApiModel):
    """A user's data deletion leaves name and phone empty and email null."""

    name: str
    email: str | None
    phone: str


class OperatorCompanyDetail(OperatorCompany):
    admins: list[Contact]
    driver_count: int
    vehicle_count: int
    is_business_id_taken: bool
