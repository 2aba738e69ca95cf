from uuid import UUID

from kyytitori.models.operators import AuditAction, AuditEntry
from kyytitori.repositories.principals import OperatorPrincipal
from kyytitori.services.unit_of_work import UnitOfWork


def record_audit_entry(
    uow: UnitOfWork,
    operator: OperatorPrincipal,
    action: AuditAction,
    target_id: UUID,
    *,
    reason: str | None = None,
) -> None:
    uow.session.add(
        AuditEntry(
            operator_id=operator.operator_id,
            action=action,
            target_id=target_id,
            reason=reason,
            created_at=uow.now,
        )
    )
