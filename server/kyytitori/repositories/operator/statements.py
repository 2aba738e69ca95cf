import re
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.companies import Company
from kyytitori.models.statements import Statement
from kyytitori.repositories.operator.companies import match_company
from kyytitori.repositories.pagination import fetch_page
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.statements import OperatorStatement, StatementQuery

IS_UNPAID = Statement.paid_at.is_(None)
REFERENCE = Statement.payment["reference"].as_string()


def match_overdue(today: date) -> ColumnElement[bool]:
    return and_(IS_UNPAID, Statement.due_date < today)


def match_statement(search_text: str) -> ColumnElement[bool]:
    # A bank prints a reference in groups, with leading zeros or with the RF prefix.
    digits = re.sub(r"^RF\d\d", "", search_text.upper().replace(" ", "")).lstrip("0")
    # Each alternative can use an index, so the search does not read every statement.
    company_ids = select(Company.id).where(match_company(search_text)).correlate(None)
    conditions = [Statement.company_id == any_(func.array(company_ids.scalar_subquery()))]
    if re.fullmatch(r"[0-9]{1,9}", digits):
        # A reference is the statement's number followed by a check digit.
        is_reference = and_(Statement.number == int(digits) // 10, digits == REFERENCE)
        conditions += [Statement.number == int(digits), is_reference]
    return or_(*conditions)


def select_statements(today: date) -> Select[Any]:
    return select(
        Statement.id,
        Statement.number,
        Statement.month,
        Statement.company_id,
        Statement.trip_count,
        Statement.total_cents,
        Statement.due_date,
        Statement.paid_at,
        Company.name.label("company_name"),
        REFERENCE.label("reference"),
        case((match_overdue(today), "overdue"), (IS_UNPAID, "unpaid"), else_="paid").label(
            "status"
        ),
    ).join(Company, Company.id == Statement.company_id)


async def list_statements(
    session: AsyncSession, query: StatementQuery, *, today: date
) -> Page[OperatorStatement]:
    statement = select_statements(today)
    if query.status:
        conditions = {"unpaid": IS_UNPAID, "overdue": match_overdue(today), "paid": ~IS_UNPAID}
        statement = statement.where(conditions[query.status])
    if query.month:
        statement = statement.where(Statement.month == query.month)
    if query.q:
        statement = statement.where(match_statement(query.q))
    return await fetch_page(
        session,
        statement,
        query,
        time_column=Statement.issued_at,
        id_column=Statement.id,
        build_item=OperatorStatement.model_validate,
    )


async def get_statement(
    session: AsyncSession, statement_id: UUID, *, today: date
) -> OperatorStatement:
    result = await session.execute(select_statements(today).where(Statement.id == statement_id))
    return OperatorStatement.model_validate(result.one())
