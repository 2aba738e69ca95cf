from typing import Annotated

from fastapi import Query

from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.repositories.operator import audit
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.audit import AuditQuery, AuditRecord

router = create_router("operator audit", prefix="/operator")


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], operator: CurrentOperator, uow: Uow
) -> Page[AuditRecord]:
    return await audit.list_audit_entries(uow.session, query)
