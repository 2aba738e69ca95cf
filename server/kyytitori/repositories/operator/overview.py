from datetime import date

from sqlalchemy import RowMapping, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.deletions import DeletionRequest, DeletionStatus
from kyytitori.models.reports import Report
from kyytitori.repositories.operator.statements import match_overdue


async def count_waiting_work(session: AsyncSession, *, today: date) -> RowMapping:
    conditions = {
        "pending_company_count": (Company.status == CompanyStatus.PENDING)
        & Company.status_reason.is_(None),
        "open_report_count": Report.resolved_at.is_(None),
        "pending_deletion_count": DeletionRequest.status == DeletionStatus.PENDING,
        "overdue_statement_count": match_overdue(today),
    }
    counts = (
        select(func.count()).where(condition).label(name) for name, condition in conditions.items()
    )
    result = await session.execute(select(*counts))
    return result.mappings().one()
