from typing import Any
from uuid import UUID

from sqlalchemy import Row

from kyytitori.models.operators import AuditAction
from kyytitori.repositories.operator import deletions as repository
from kyytitori.repositories.principals import OperatorPrincipal
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.deletions import DeletionQuery, OperatorDeletionRequest
from kyytitori.services.deletions import get_deletion_deadline, process_deletion
from kyytitori.services.operator.audit import record_audit_entry
from kyytitori.services.unit_of_work import UnitOfWork


def build_deletion_request(row: Row[Any]) -> OperatorDeletionRequest:
    return OperatorDeletionRequest(
        **row._asdict(), deadline_at=get_deletion_deadline(row.created_at)
    )


async def list_deletion_requests(
    uow: UnitOfWork, query: DeletionQuery
) -> Page[OperatorDeletionRequest]:
    return await repository.list_deletion_requests(uow.session, query, build_deletion_request)


async def process_deletion_request(
    uow: UnitOfWork, operator: OperatorPrincipal, deletion_request_id: UUID
) -> OperatorDeletionRequest:
    await process_deletion(uow, deletion_request_id)
    record_audit_entry(uow, operator, AuditAction.DELETION_PROCESSED, deletion_request_id)
    return build_deletion_request(
        await repository.get_deletion_row(uow.session, deletion_request_id)
    )
