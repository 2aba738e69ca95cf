from uuid import UUID

from fastapi import Response

from kyytitori.api.attachments import build_download_response, describe_download
from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Month, Page
from kyytitori.schemas.statements import CompanyStatement
from kyytitori.services import statement_views
from kyytitori.services.statement_views import CONTENT_TYPES

router = create_router("statements", prefix="/companies/{company_id}/statements")


@router.get("")
async def list_statements(company_id: UUID, user: CurrentUser, uow: Uow) -> Page[CompanyStatement]:
    """List the current month first, then every earlier month with fees."""
    return await statement_views.list_statements(uow, user, company_id)


@router.get("/{month}")
async def get_statement(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> CompanyStatement:
    return await statement_views.get_statement(uow, user, company_id, month)


@router.get("/{month}/pdf", **describe_download([CONTENT_TYPES["pdf"]]))
async def download_statement_pdf(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> Response:
    return build_download_response(
        await statement_views.get_company_statement_file(uow, user, company_id, month, "pdf")
    )


@router.get("/{month}/csv", **describe_download([CONTENT_TYPES["csv"]]))
async def download_statement_csv(
    company_id: UUID, month: Month, user: CurrentUser, uow: Uow
) -> Response:
    return build_download_response(
        await statement_views.get_company_statement_file(uow, user, company_id, month, "csv")
    )
