from uuid import UUID

from fastapi import Response

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Month, Page
from kyytitori.schemas.statements import CompanyStatement

router = create_router("statements")


@router.get("/companies/{company_id}/statements")
async def list_statements(company_id: UUID, user: CurrentUser, uow: Uow) -> Page[CompanyStatement]:
    raise NotImplementedError


@router.get("/companies/{company_id}/statements/{month}")
async def get_statement(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> CompanyStatement:
    raise NotImplementedError


@router.get("/companies/{company_id}/statements/{month}/pdf")
async def download_statement_pdf(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> Response:
    raise NotImplementedError


@router.get("/companies/{company_id}/statements/{month}/csv")
async def download_statement_csv(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> Response:
    raise NotImplementedError
