import re
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.memberships import drives_for
from kyytitori.repositories.pagination import fetch_page
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import CompanyDetail
from kyytitori.schemas.operator.companies import CompanyQuery


def match_company(search_text: str) -> ColumnElement[bool]:
    """Match a part of the name in any case, or of the business ID in any of its notations."""
    # ILIKE would not fold Ä and Ö in a database whose locale is C.
    name_pattern = "".join(
        f"(?:{re.escape(char.lower())}|{re.escape(char.upper())})" for char in search_text
    )
    conditions: list[ColumnElement[bool]] = [Company.name.regexp_match(name_pattern)]
    digits = re.sub(r"^FI|[\s-]", "", search_text.upper())
    if digits.isdigit():
        conditions.append(func.replace(Company.business_id, "-", "").contains(digits))
    return or_(*conditions)


async def list_companies(
    session: AsyncSession, query: CompanyQuery, build_item: Callable[[Company], CompanyDetail]
) -> Page[CompanyDetail]:
    statement = select(Company)
    if query.status:
        statement = statement.where(Company.status == query.status)
    if query.q:
        statement = statement.where(match_company(query.q))
    return await fetch_page(
        session,
        statement,
        query,
        time_column=Company.created_at,
        id_column=Company.id,
        build_item=lambda row: build_item(row.Company),
    )


async def get_company(session: AsyncSession, company_id: UUID) -> Company:
    company = await session.get(Company, company_id)
    if company is None:
        raise NotFoundError
    return company


async def list_driver_ids(session: AsyncSession, company_id: UUID) -> list[UUID]:
    return list(await session.scalars(select(Driver.user_id).where(drives_for(company_id))))


async def count_vehicles(session: AsyncSession, company_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Vehicle.company_id == company_id, Vehicle.removed_at.is_(None))
    )
    return result.scalar_one()
