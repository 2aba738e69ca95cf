from uuid import UUID

from kyytitori.core.errors.companies import BusinessIdTakenError
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.users import Role
from kyytitori.repositories.companies import (
    fetch_company_trips,
    get_company_for_admin,
    is_business_id_taken,
    lock_company_for_admin,
    require_company_admin,
)
from kyytitori.repositories.deletions import require_no_pending_deletion
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.common import Page, PageQuery
from kyytitori.schemas.companies import (
    CompanyDetail,
    CompanyTrip,
    CreateCompanyBody,
    Tariff,
    UpdateCompanyBody,
)
from kyytitori.services.unit_of_work import UnitOfWork
from kyytitori.services.users import require_role_change_allowed


def build_tariff(company: Company) -> Tariff | None:
    if company.tariff_base_cents is None:
        return None
    return Tariff.model_validate(
        {
            "base_cents": company.tariff_base_cents,
            "per_km_cents": company.tariff_per_km_cents,
            "per_minute_cents": company.tariff_per_minute_cents,
            "minimum_cents": company.tariff_minimum_cents,
        }
    )


def set_tariff(company: Company, tariff: Tariff | None) -> None:
    company.tariff_base_cents = tariff.base_cents if tariff else None
    company.tariff_per_km_cents = tariff.per_km_cents if tariff else None
    company.tariff_per_minute_cents = tariff.per_minute_cents if tariff else None
    company.tariff_minimum_cents = tariff.minimum_cents if tariff else None


def build_company_detail(company: Company) -> CompanyDetail:
    return CompanyDetail(
        id=company.id,
        name=company.name,
        business_id=company.business_id,
        status=company.status,
        status_reason=company.status_reason,
        billing_email=company.billing_email,
        address=company.address,
        license_number=company.license_number,
        has_license_file=company.license_file_key is not None,
        tariff=build_tariff(company),
        created_at=company.created_at,
    )


def resubmit_for_review(company: Company) -> None:
    """A pending company's reason lists requested changes. Clearing it requeues the company."""
    if company.status is CompanyStatus.PENDING:
        company.status_reason = None


async def register_company(
    uow: UnitOfWork, user_id: UUID, body: CreateCompanyBody
) -> CompanyDetail:
    user = await lock_current_user(uow.session, user_id)
    await require_role_change_allowed(uow, user)
    await require_no_pending_deletion(uow.session, user_id)
    if await is_business_id_taken(uow.session, body.business_id):
        raise BusinessIdTakenError
    company = Company(**body.model_dump(by_alias=False), created_at=uow.now)
    uow.session.add(company)
    await uow.session.flush()
    user.role = Role.COMPANY_ADMIN
    user.company_id = company.id
    return build_company_detail(company)


async def get_company(uow: UnitOfWork, user: Principal, company_id: UUID) -> CompanyDetail:
    return build_company_detail(await get_company_for_admin(uow.session, user, company_id))


async def update_company(
    uow: UnitOfWork, user: Principal, company_id: UUID, body: UpdateCompanyBody
) -> CompanyDetail:
    """The business ID never changes, because the approval and the statements refer to it."""
    company = await lock_company_for_admin(uow.session, user, company_id)
    details = body.model_dump(by_alias=False, exclude_none=True, exclude={"tariff"})
    for field_name, value in details.items():
        setattr(company, field_name, value)
    if details:
        resubmit_for_review(company)
    if "tariff" in body.model_fields_set:
        set_tariff(company, body.tariff)
    return build_company_detail(company)


async def list_company_trips(
    uow: UnitOfWork, user: Principal, company_id: UUID, paging: PageQuery
) -> Page[CompanyTrip]:
    require_company_admin(user, company_id)
    return await fetch_company_trips(uow.session, company_id, paging)
