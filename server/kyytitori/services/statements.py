"""The job that issues each company's monthly statement."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from kyytitori.core.clock import format_month
from kyytitori.core.metrics import JOB_FAILURES
from kyytitori.core.periods import get_helsinki_date
from kyytitori.models.companies import Company
from kyytitori.models.statements import Statement
from kyytitori.models.users import Language
from kyytitori.repositories.companies import list_admins
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.statements import (
    claim_statement_lines,
    get_next_statement_number,
    list_companies_with_fees,
    list_open_months,
    lock_statement_numbering,
)
from kyytitori.schemas.statements import StatementDocument, StatementParty
from kyytitori.services.billing import build_issuer, build_payment_details
from kyytitori.services.mail import queue_mail
from kyytitori.services.statement_files.csv_file import render_statement_csv
from kyytitori.services.statement_files.labels import get_labels
from kyytitori.services.statement_files.pdf_file import render_statement_pdf
from kyytitori.services.statement_views import build_statement_file, calculate_totals
from kyytitori.services.unit_of_work import Runtime, UnitOfWork

logger = logging.getLogger(__name__)

PAYMENT_TERM = timedelta(days=14)
# Lets a completion that was received just before midnight commit into its own month's statement.
CLOSING_DELAY = timedelta(minutes=10)


async def issue_due_statements(runtime: Runtime) -> None:
    """Issue every ended month that has uninvoiced fees, one transaction per statement."""
    async with runtime.begin(read_only=True) as uow:
        open_month = format_month(uow.now - CLOSING_DELAY)
        company_ids = await list_companies_with_fees(uow.session, before_month=open_month)
    for company_id in company_ids:
        try:
            while await issue_oldest_statement(runtime, company_id, before_month=open_month):
                pass
        except Exception:
            # One company's failure must not hold back the others; the next run retries it.
            logger.exception("issuing a statement failed for company_id=%s", company_id)
            JOB_FAILURES.labels(issue_due_statements.__name__).inc()


async def issue_oldest_statement(runtime: Runtime, company_id: UUID, *, before_month: str) -> bool:
    """Return False when the company has nothing left to issue before `before_month`."""
    async with runtime.begin() as uow:
        await lock_statement_numbering(uow.session)
        company = await lock_row(uow.session, Company, company_id, shared=True)
        open_months = await list_open_months(uow.session, company_id)
        if not open_months or open_months[0].statement_month >= before_month:
            return False
        document = await build_document(uow, company, open_months[0].statement_month)
        statement = await asyncio.to_thread(render_statement, document)
        statement.company_id, statement.issued_at = company_id, uow.now
        uow.session.add(statement)
        if company.billing_email:
            await email_statement(uow, company.billing_email, document, statement)
        return True


async def build_document(uow: UnitOfWork, company: Company, month: str) -> StatementDocument:
    lines = await claim_statement_lines(uow.session, company.id, month=month)
    totals = calculate_totals(
        month,
        trip_count=len(lines),
        fare_total_cents=sum(line.fare_cents for line in lines),
        fee_total_cents=sum(line.fee_cents for line in lines),
    )
    number = await get_next_statement_number(uow.session)
    admins = await list_admins(uow.session, company.id)
    issue_date = get_helsinki_date(uow.now)
    due_date = issue_date + PAYMENT_TERM
    return StatementDocument(
        language=admins[0].language if admins else Language.FI,
        number=number,
        issue_date=issue_date,
        due_date=due_date,
        issuer=build_issuer(uow.settings),
        customer=StatementParty(company.name, company.address, company.business_id),
        totals=totals,
        payment=build_payment_details(
            uow.settings, number=number, total_cents=totals.total_cents, due_date=due_date
        ),
        lines=lines,
    )


def render_statement(document: StatementDocument) -> Statement:
    return Statement(
        **dict(document.totals),
        number=document.number,
        due_date=document.due_date,
        payment=document.payment.model_dump() if document.payment else None,
        pdf=render_statement_pdf(document),
        csv=render_statement_csv(document),
    )


async def email_statement(
    uow: UnitOfWork, recipient: str, document: StatementDocument, statement: Statement
) -> None:
    await queue_mail(
        uow,
        recipient=recipient,
        language=document.language,
        template="statement",
        context={"document": document, "labels": get_labels(document.language)},
        attachments=(
            build_statement_file(statement.number, "pdf", statement.pdf),
            build_statement_file(statement.number, "csv", statement.csv),
        ),
    )
