from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.drivers import Driver
from kyytitori.models.users import Role, User
from kyytitori.schemas.companies import CompanyDriver


def drives_for(company_id: UUID) -> ColumnElement[bool]:
    return and_(Driver.company_id == company_id, Driver.removed_at.is_(None))


async def is_active_driver(session: AsyncSession, user: User) -> bool:
    if user.company_id is None:
        return False
    is_driver = exists().where(Driver.user_id == user.id, drives_for(user.company_id))
    return bool(await session.scalar(select(is_driver)))


async def lock_company_drivers(
    session: AsyncSession, company_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Driver]:
    result = await session.scalars(
        select(Driver)
        .where(drives_for(company_id), *conditions)
        .order_by(Driver.user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def lock_driver_users(session: AsyncSession, company_id: UUID) -> Sequence[User]:
    result = await session.scalars(
        select(User)
        .join(Driver, Driver.user_id == User.id)
        .where(User.company_id == company_id, drives_for(company_id))
        .order_by(User.id)
        .with_for_update(of=User, key_share=True)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def fetch_company_drivers(session: AsyncSession, company_id: UUID) -> list[CompanyDriver]:
    rows = await session.execute(
        select(
            User.id,
            User.name,
            (User.role == Role.COMPANY_ADMIN).label("is_admin"),
            Driver.available,
            Driver.rating_avg,
            Driver.rating_count,
        )
        .join(Driver, Driver.user_id == User.id)
        .where(drives_for(company_id))
        .order_by(User.name, User.id)
    )
    return [CompanyDriver.model_validate(row) for row in rows]
