from uuid import UUID

from kyytitori.core.periods import get_helsinki_date
from kyytitori.gateways.interfaces import Attachment
from kyytitori.models.operators import AuditAction
from kyytitori.models.statements import Statement
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.operator import statements as repository
from kyytitori.repositories.principals import OperatorPrincipal
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.statements import OperatorStatement, StatementQuery
from kyytitori.schemas.statements import StatementFormat
from kyytitori.services.operator.audit import record_audit_entry
from kyytitori.services.statement_views import load_statement_file
from kyytitori.services.unit_of_work import UnitOfWork


async def list_statements(uow: UnitOfWork, query: StatementQuery) -> Page[OperatorStatement]:
    return await repository.list_statements(uow.session, query, today=get_helsinki_date(uow.now))


async def set_statement_paid(
    uow: UnitOfWork, operator: OperatorPrincipal, statement_id: UUID, *, is_paid: bool
) -> OperatorStatement:
    """Change the payment status. Repeating the current status changes nothing."""
    statement = await lock_row(uow.session, Statement, statement_id)
    if is_paid != (statement.paid_at is not None):
        statement.paid_at = uow.now if is_paid else None
        action = (
            AuditAction.STATEMENT_MARKED_PAID if is_paid else AuditAction.STATEMENT_MARKED_UNPAID
        )
        record_audit_entry(uow, operator, action, statement_id)
    today = get_helsinki_date(uow.now)
    return await repository.get_statement(uow.session, statement_id, today=today)


async def get_statement_file(
    uow: UnitOfWork, statement_id: UUID, file_format: StatementFormat
) -> Attachment:
    return await load_statement_file(uow, Statement.id == statement_id, file_format)
