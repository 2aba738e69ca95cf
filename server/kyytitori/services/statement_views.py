"""A company's statements, issued and open, and their files."""

from uuid import UUID

from sqlalchemy import ColumnElement

from kyytitori.core.clock import format_month
from kyytitori.core.periods import get_last_day
from kyytitori.core.vat import FEE_VAT_RATES, calculate_added_vat_cents, get_vat_percent
from kyytitori.gateways.interfaces import Attachment
from kyytitori.models.statements import Statement
from kyytitori.repositories.companies import require_company_admin
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.statements import (
    get_statement_content,
    list_issued_statements,
    list_open_months,
)
from kyytitori.schemas.common import Page
from kyytitori.schemas.statements import CompanyStatement, StatementFormat, StatementTotals
from kyytitori.services.unit_of_work import UnitOfWork

CONTENT_TYPES = {"pdf": "application/pdf", "csv": "text/csv"}


def calculate_totals(
    month: str, trip_count: int = 0, fare_total_cents: int = 0, fee_total_cents: int = 0
) -> StatementTotals:
    vat_percent = get_vat_percent(FEE_VAT_RATES, get_last_day(month))
    vat_cents = calculate_added_vat_cents(fee_total_cents, vat_percent)
    return StatementTotals(
        month=month,
        trip_count=trip_count,
        fare_total_cents=fare_total_cents,
        fee_total_cents=fee_total_cents,
        vat_percent=float(vat_percent),
        vat_cents=vat_cents,
        total_cents=fee_total_cents + vat_cents,
    )


def build_open_statement(totals: StatementTotals) -> CompanyStatement:
    return CompanyStatement(**dict(totals), status="open", number=None, due_date=None, payment=None)


def build_issued_statement(statement: Statement) -> CompanyStatement:
    return CompanyStatement(
        **dict(StatementTotals.model_validate(statement)),
        status="paid" if statement.paid_at else "issued",
        number=statement.number,
        due_date=statement.due_date,
        payment=statement.payment,
    )


async def load_statements_by_month(
    uow: UnitOfWork, user: Principal, company_id: UUID, *, including_month: str
) -> dict[str, CompanyStatement]:
    """Return every month with fees, and `including_month` even without any."""
    require_company_admin(user, company_id)
    # Issued statements are read last, so a month that is issued between the reads is not lost.
    open_months = await list_open_months(uow.session, company_id)
    issued_statements = await list_issued_statements(uow.session, company_id)
    statements = [
        build_open_statement(calculate_totals(including_month)),
        *(build_open_statement(calculate_totals(*row)) for row in open_months),
        *map(build_issued_statement, issued_statements),
    ]
    return {statement.month: statement for statement in statements}


async def list_statements(
    uow: UnitOfWork, user: Principal, company_id: UUID
) -> Page[CompanyStatement]:
    statements = await load_statements_by_month(
        uow, user, company_id, including_month=format_month(uow.now)
    )
    months = sorted(statements, reverse=True)
    return Page(items=[statements[month] for month in months], next_cursor=None)


async def get_statement(
    uow: UnitOfWork, user: Principal, company_id: UUID, month: str
) -> CompanyStatement:
    return (await load_statements_by_month(uow, user, company_id, including_month=month))[month]


def build_statement_file(number: int, file_format: StatementFormat, content: bytes) -> Attachment:
    return Attachment(f"kyytitori-{number}.{file_format}", CONTENT_TYPES[file_format], content)


async def load_statement_file(
    uow: UnitOfWork, condition: ColumnElement[bool], file_format: StatementFormat
) -> Attachment:
    number, content = await get_statement_content(uow.session, condition, file_format)
    return build_statement_file(number, file_format, content)


async def get_company_statement_file(
    uow: UnitOfWork, user: Principal, company_id: UUID, month: str, file_format: StatementFormat
) -> Attachment:
    require_company_admin(user, company_id)
    condition = (Statement.company_id == company_id) & (Statement.month == month)
    return await load_statement_file(uow, condition, file_format)
