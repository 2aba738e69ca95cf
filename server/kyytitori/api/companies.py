from uuid import UUID

from fastapi import Response, UploadFile

from kyytitori.api.attachments import build_download_response, describe_download
from kyytitori.api.dependencies import CurrentUser, Paging, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import (
    CompanyDetail,
    CompanyTrip,
    CreateCompanyBody,
    UpdateCompanyBody,
)
from kyytitori.services import companies, licenses

router = create_router("companies")


@router.post("/companies")
async def register_company(body: CreateCompanyBody, user: CurrentUser, uow: Uow) -> CompanyDetail:
    return await companies.register_company(uow, user.user_id, body)


@router.get("/companies/{company_id}")
async def get_company(company_id: UUID, user: CurrentUser, uow: Uow) -> CompanyDetail:
    return await companies.get_company(uow, user, company_id)


@router.patch("/companies/{company_id}")
async def update_company(
    company_id: UUID, body: UpdateCompanyBody, user: CurrentUser, uow: Uow
) -> CompanyDetail:
    return await companies.update_company(uow, user, company_id, body)


@router.post("/companies/{company_id}/license")
async def upload_license(
    company_id: UUID, file: UploadFile, user: CurrentUser, uow: Uow
) -> CompanyDetail:
    content = await file.read(licenses.MAX_LICENSE_BYTES + 1)
    return await licenses.upload_license(uow, user, company_id, content)


@router.get("/companies/{company_id}/license", **describe_download(licenses.LICENSE_CONTENT_TYPES))
async def download_license(company_id: UUID, user: CurrentUser, uow: Uow) -> Response:
    return build_download_response(await licenses.download_license(uow, user, company_id))


@router.get("/companies/{company_id}/trips")
async def list_company_trips(
    company_id: UUID, paging: Paging, user: CurrentUser, uow: Uow
) -> Page[CompanyTrip]:
    return await companies.list_company_trips(uow, user, company_id, paging)
