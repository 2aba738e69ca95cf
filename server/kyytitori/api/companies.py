from uuid import UUID

from fastapi import Response, UploadFile

from kyytitori.api.dependencies import CurrentUser, Paging, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import (
    CompanyDetail,
    CompanyTrip,
    CreateCompanyBody,
    UpdateCompanyBody,
)

router = create_router("companies")


@router.post("/companies")
async def register_company(body: CreateCompanyBody, user: CurrentUser, uow: Uow) -> CompanyDetail:
    raise NotImplementedError


@router.get("/companies/{company_id}")
async def get_company(company_id: UUID, user: CurrentUser, uow: Uow) -> CompanyDetail:
    raise NotImplementedError


@router.patch("/companies/{company_id}")
async def update_company(
    company_id: UUID, body: UpdateCompanyBody, user: CurrentUser, uow: Uow
) -> CompanyDetail:
    raise NotImplementedError


@router.post("/companies/{company_id}/license")
async def upload_license(
    company_id: UUID, file: UploadFile, user: CurrentUser, uow: Uow
) -> CompanyDetail:
    raise NotImplementedError


@router.get("/companies/{company_id}/license")
async def download_license(company_id: UUID, user: CurrentUser, uow: Uow) -> Response:
    raise NotImplementedError


@router.get("/companies/{company_id}/trips")
async def list_company_trips(
    company_id: UUID, paging: Paging, user: CurrentUser, uow: Uow
) -> Page[CompanyTrip]:
    raise NotImplementedError
