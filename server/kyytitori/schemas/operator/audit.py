from datetime import datetime
from uuid import UUID

from kyytitori.models.operators import AuditAction
from kyytitori.schemas.common import ApiModel, PageQuery


class AuditQuery(PageQuery):
    action: AuditAction | None = None
    target_id: UUID | None = None


class AuditRecord(ApiModel):
    id: UUID
    operator_email: str
    action: AuditAction
    target_id: UUID
    company_name: str | None
    statement_number: int | None
    reason: str | None
    created_at: datetime
