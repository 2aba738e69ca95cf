from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError, WrongRoleError
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.locks import build_lock_statement, lock_row
from kyytitori.repositories.principals import Principal

LOCK_COMPANY_VEHICLE = build_lock_statement(Vehicle, shared=False).where(
    Vehicle.company_id == bindparam("company_id"), Vehicle.removed_at.is_(None)
)


def get_company_id(user: Principal) -> UUID:
    if user.company_id is None:
        raise WrongRoleError
    return user.company_id


def require_membership(driver: Driver | None, company_id: UUID) -> Driver:
    """An admin who does not drive has no driver record, or a removed one."""
    if driver is None or driver.removed_at is not None or driver.company_id != company_id:
        raise NotFoundError
    return driver


async def get_own_driver(session: AsyncSession, user: Principal) -> Driver:
    company_id = get_company_id(user)
    return require_membership(await session.get(Driver, user.user_id), company_id)


async def lock_own_driver(session: AsyncSession, user: Principal) -> tuple[Company, Driver]:
    company = await lock_row(session, Company, get_company_id(user), shared=True)
    return company, require_membership(await lock_row(session, Driver, user.user_id), company.id)


async def lock_company_vehicle(
    session: AsyncSession, vehicle_id: UUID, company_id: UUID
) -> Vehicle:
    vehicle: Vehicle | None = await session.scalar(
        LOCK_COMPANY_VEHICLE, {"row_id": vehicle_id, "company_id": company_id}
    )
    if vehicle is None:
        raise NotFoundError
    return vehicle


async def list_active_vehicles(session: AsyncSession, company_id: UUID) -> Sequence[Vehicle]:
    result = await session.scalars(
        select(Vehicle)
        .where(Vehicle.company_id == company_id, Vehicle.removed_at.is_(None))
        .order_by(Vehicle.created_at, Vehicle.plate)
    )
    return result.all()
