from pydantic import Field

from kyytitori.models.companies import CompanyStatus
from kyytitori.schemas.common import ApiModel, PageQuery
from kyytitori.schemas.companies import CompanyDetail
from kyytitori.schemas.operator.common import Note, SearchText


class CompanyQuery(PageQuery):
    q: SearchText = Field(default="", description="A part of the name or the business ID.")
    status: CompanyStatus | None = None


class CompanyDecisionBody(ApiModel):
    reason: Note | None = None


class RequestChangesBody(ApiModel):
    reason: Note


class Contact(ApiModel):
    """A user's data deletion leaves name and phone empty and email null."""

    name: str
    email: str | None
    phone: str


class OperatorCompanyDetail(CompanyDetail):
    license_content_type: str | None
    admins: list[Contact]
    driver_count: int
    vehicle_count: int
    is_business_id_taken: bool
