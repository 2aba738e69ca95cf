from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import CompanyDriver, JoinCompanyBody
from kyytitori.schemas.users import Me

router = create_router("memberships")


@router.post("/me/driver")
async def join_company(body: JoinCompanyBody, user: CurrentUser, uow: Uow) -> Me:
    raise NotImplementedError


@router.get("/companies/{company_id}/drivers")
async def list_company_drivers(
    company_id: UUID, user: CurrentUser, uow: Uow
) -> Page[CompanyDriver]:
    raise NotImplementedError


@router.delete("/companies/{company_id}/drivers/{driver_id}", status_code=204)
async def remove_driver(company_id: UUID, driver_id: UUID, user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError
