from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from kyytitori.api.attachments import build_download_response, describe_download
from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.repositories.operator import companies as repository
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import CompanyDetail
from kyytitori.schemas.operator.companies import (
    CompanyDecisionBody,
    CompanyQuery,
    OperatorCompanyDetail,
    RequestChangesBody,
)
from kyytitori.services.companies import build_company_detail
from kyytitori.services.licenses import LICENSE_CONTENT_TYPES, read_license
from kyytitori.services.operator import companies

router = create_router("operator companies", prefix="/operator/companies")


@router.get("")
async def search_companies(
    query: Annotated[CompanyQuery, Query()], operator: CurrentOperator, uow: Uow
) -> Page[CompanyDetail]:
    return await repository.list_companies(uow.session, query, build_company_detail)


@router.get("/{company_id}")
async def get_company_as_operator(
    company_id: UUID, operator: CurrentOperator, uow: Uow
) -> OperatorCompanyDetail:
    return await companies.get_company_detail(uow, company_id)


@router.get("/{company_id}/license", **describe_download(LICENSE_CONTENT_TYPES))
async def download_license_as_operator(
    company_id: UUID, operator: CurrentOperator, uow: Uow
) -> Response:
    company = await repository.get_company(uow.session, company_id)
    return build_download_response(await read_license(uow, company))


@router.post("/{company_id}/approve")
async def approve_company(
    company_id: UUID, operator: CurrentOperator, uow: Uow, body: CompanyDecisionBody | None = None
) -> CompanyDetail:
    """Approve a pending company, or reinstate a suspended one."""
    reason = body.reason if body else None
    return await companies.approve_company(uow, operator, company_id, reason=reason)


@router.post("/{company_id}/request-changes")
async def request_company_changes(
    company_id: UUID, body: RequestChangesBody, operator: CurrentOperator, uow: Uow
) -> CompanyDetail:
    return await companies.request_company_changes(uow, operator, company_id, reason=body.reason)


@router.post("/{company_id}/suspend")
async def suspend_company(
    company_id: UUID, operator: CurrentOperator, uow: Uow, body: CompanyDecisionBody | None = None
) -> CompanyDetail:
    reason = body.reason if body else None
    return await companies.suspend_company(uow, operator, company_id, reason=reason)
