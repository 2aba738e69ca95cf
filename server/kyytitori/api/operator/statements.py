from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from kyytitori.api.attachments import build_download_response, describe_download
from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.statements import OperatorStatement, StatementQuery
from kyytitori.schemas.statements import StatementFormat
from kyytitori.services.operator import statements
from kyytitori.services.statement_views import CONTENT_TYPES

router = create_router("operator statements", prefix="/operator/statements")


@router.get("")
async def search_statements(
    query: Annotated[StatementQuery, Query()], operator: CurrentOperator, uow: Uow
) -> Page[OperatorStatement]:
    return await statements.list_statements(uow, query)


@router.get("/{statement_id}/files/{file_format}", **describe_download(CONTENT_TYPES.values()))
async def download_statement_as_operator(
    statement_id: UUID, file_format: StatementFormat, operator: CurrentOperator, uow: Uow
) -> Response:
    return build_download_response(
        await statements.get_statement_file(uow, statement_id, file_format)
    )


@router.post("/{statement_id}/mark-paid")
async def mark_statement_paid(
    statement_id: UUID, operator: CurrentOperator, uow: Uow
) -> OperatorStatement:
    return await statements.set_statement_paid(uow, operator, statement_id, is_paid=True)


@router.post("/{statement_id}/mark-unpaid")
async def mark_statement_unpaid(
    statement_id: UUID, operator: CurrentOperator, uow: Uow
) -> OperatorStatement:
    return await statements.set_statement_paid(uow, operator, statement_id, is_paid=False)
