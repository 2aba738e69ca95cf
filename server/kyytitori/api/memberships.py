from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import CompanyDriver, JoinCompanyBody
from kyytitori.schemas.users import Me
from kyytitori.services import memberships

router = create_router("memberships")


@router.post("/me/driver")
async def join_company(body: JoinCompanyBody, user: CurrentUser, uow: Uow) -> Me:
    return await memberships.join_company(uow, user.user_id, body)


@router.get("/companies/{company_id}/drivers")
async def list_company_drivers(
    company_id: UUID, user: CurrentUser, uow: Uow
) -> Page[CompanyDriver]:
    return await memberships.list_company_drivers(uow, user, company_id)


@router.delete("/companies/{company_id}/drivers/{driver_id}", status_code=204)
async def remove_driver(company_id: UUID, driver_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await memberships.remove_driver(uow, user, company_id, driver_id)
