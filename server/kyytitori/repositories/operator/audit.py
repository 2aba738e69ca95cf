from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.companies import Company
from kyytitori.models.operators import AuditEntry, Operator
from kyytitori.models.statements import Statement
from kyytitori.repositories.pagination import fetch_page
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.audit import AuditQuery, AuditRecord


async def list_audit_entries(session: AsyncSession, query: AuditQuery) -> Page[AuditRecord]:
    statement = (
        select(
            *AuditEntry.__table__.columns,
            Operator.email.label("operator_email"),
            Company.name.label("company_name"),
            Statement.number.label("statement_number"),
        )
        .join(Operator, Operator.id == AuditEntry.operator_id)
        .outerjoin(Statement, Statement.id == AuditEntry.target_id)
        .outerjoin(Company, Company.id == func.coalesce(Statement.company_id, AuditEntry.target_id))
    )
    if query.action:
        statement = statement.where(AuditEntry.action == query.action)
    if query.target_id:
        statement = statement.where(AuditEntry.target_id == query.target_id)
    return await fetch_page(
        session,
        statement,
        query,
        time_column=AuditEntry.created_at,
        id_column=AuditEntry.id,
        build_item=AuditRecord.model_validate,
    )
