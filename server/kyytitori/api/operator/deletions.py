from typing import Annotated
from uuid import UUID

from fastapi import Query

from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.deletions import DeletionQuery, OperatorDeletionRequest
from kyytitori.services.operator import deletions

router = create_router("operator deletions", prefix="/operator/deletion-requests")


@router.get("")
async def list_deletion_requests(
    query: Annotated[DeletionQuery, Query()], operator: CurrentOperator, uow: Uow
) -> Page[OperatorDeletionRequest]:
    return await deletions.list_deletion_requests(uow, query)


@router.post("/{deletion_request_id}/process")
async def process_deletion_request(
    deletion_request_id: UUID, operator: CurrentOperator, uow: Uow
) -> OperatorDeletionRequest:
    return await deletions.process_deletion_request(uow, operator, deletion_request_id)
