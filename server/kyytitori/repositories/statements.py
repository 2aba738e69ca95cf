from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.periods import get_next_month
from kyytitori.models.fees import FeeEntry
from kyytitori.models.statements import Statement
from kyytitori.models.trips import Trip
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle
from kyytitori.schemas.statements import StatementFormat, StatementLine

# A Finnish reference needs a base of at least three digits.
FIRST_STATEMENT_NUMBER = 1001


async def lock_statement_numbering(session: AsyncSession) -> None:
    """Serialize issuing until the commit. A sequence would leave gaps after a rollback."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("statement_numbering"))))


async def get_next_statement_number(session: AsyncSession) -> int:
    latest_number = await session.scalar(select(func.max(Statement.number)))
    return FIRST_STATEMENT_NUMBER if latest_number is None else latest_number + 1


async def list_companies_with_fees(session: AsyncSession, *, before_month: str) -> list[UUID]:
    return list(
        await session.scalars(
            select(FeeEntry.company_id)
            .where(~FeeEntry.invoiced, FeeEntry.month < before_month)
            .distinct()
        )
    )


async def list_open_months(session: AsyncSession, company_id: UUID) -> Sequence[Row[Any]]:
    """Total the uninvoiced fees by the month of the statement that will hold them, oldest first.

    A fee that was committed after its own month's statement goes to the next statement.
    """
    latest_month = await session.scalar(
        select(func.max(Statement.month)).where(Statement.company_id == company_id)
    )
    first_open_month = latest_month and get_next_month(latest_month)
    month = func.greatest(FeeEntry.month, first_open_month).label("statement_month")
    result = await session.execute(
        select(
            month,
            func.count().label("trip_count"),
            func.sum(Trip.final_price_cents).label("fare_total_cents"),
            func.sum(FeeEntry.amount_cents).label("fee_total_cents"),
        )
        .join(Trip, Trip.id == FeeEntry.trip_id)
        .where(FeeEntry.company_id == company_id, ~FeeEntry.invoiced)
        .group_by(month)
        .order_by(month)
    )
    return result.all()


async def claim_statement_lines(
    session: AsyncSession, company_id: UUID, *, month: str
) -> list[StatementLine]:
    """Mark the fees up to `month` as invoiced and return exactly those, in one statement."""
    claimed_fees = (
        update(FeeEntry)
        .where(FeeEntry.company_id == company_id, FeeEntry.month <= month, ~FeeEntry.invoiced)
        .values(invoiced=True)
        .returning(FeeEntry.trip_id, FeeEntry.amount_cents)
        .cte()
    )
    result = await session.execute(
        select(
            Trip.id,
            Trip.completed_at,
            Vehicle.plate,
            User.name,
            Trip.final_price_cents,
            claimed_fees.c.amount_cents,
        )
        .join(claimed_fees, claimed_fees.c.trip_id == Trip.id)
        .join(Vehicle, Vehicle.id == Trip.vehicle_id)
        .join(User, User.id == Trip.driver_id)
        .order_by(Vehicle.plate, Trip.completed_at)
    )
    return [StatementLine(*row) for row in result]


async def list_issued_statements(session: AsyncSession, company_id: UUID) -> list[Statement]:
    return list(await session.scalars(select(Statement).filter_by(company_id=company_id)))


async def get_statement_content(
    session: AsyncSession, condition: ColumnElement[bool], file_format: StatementFormat
) -> tuple[int, bytes]:
    """Return the number and the stored document of the statement that matches `condition`."""
    content_column = {"pdf": Statement.pdf, "csv": Statement.csv}[file_format]
    result = await session.execute(select(Statement.number, content_column).where(condition))
    row = result.tuples().first()
    if row is None:
        raise NotFoundError
    return row
