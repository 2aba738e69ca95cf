"""Joining a company as a driver, and being removed from it."""

from uuid import UUID

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.companies import InviteCodeInvalidError
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.users import Role, User
from kyytitori.repositories.companies import list_admins, require_company_admin
from kyytitori.repositories.drivers import list_active_vehicles
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.memberships import fetch_company_drivers, is_active_driver
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import CompanyDriver, JoinCompanyBody
from kyytitori.schemas.users import Me
from kyytitori.services.company_events import publish_company_change
from kyytitori.services.driver_removal import remove_drivers
from kyytitori.services.invite_codes import redeem_invite_code
from kyytitori.services.unit_of_work import UnitOfWork
from kyytitori.services.users import build_me, require_role_change_allowed


async def join_company(uow: UnitOfWork, user_id: UUID, body: JoinCompanyBody) -> Me:
    """Join the company of the invite code. An admin drives for their own company without one."""
    user = await lock_current_user(uow.session, user_id)
    if body.invite_code is not None:
        await require_role_change_allowed(uow, user)
        user.company_id = await redeem_invite_code(uow, user_id, body.invite_code)
        user.role = Role.DRIVER
        admins = await list_admins(uow.session, user.company_id)
        publish_company_change(uow, user.company_id, user_ids=[admin.id for admin in admins])
    elif user.role is Role.COMPANY_ADMIN and user.company_id is not None:
        await lock_row(uow.session, Company, user.company_id, shared=True)
    else:
        raise InviteCodeInvalidError
    if not await is_active_driver(uow.session, user):
        await activate_driver(uow, user_id, user.company_id)
    return await build_me(uow, user)


async def activate_driver(uow: UnitOfWork, user_id: UUID, company_id: UUID) -> None:
    """A driver who was removed earlier keeps their row, and with it their rating."""
    vehicles = await list_active_vehicles(uow.session, company_id)
    driver = await uow.session.get(Driver, user_id) or Driver(user_id=user_id)
    driver.company_id = company_id
    driver.vehicle_id = vehicles[0].id if len(vehicles) == 1 else None
    driver.removed_at = None
    uow.session.add(driver)


async def list_company_drivers(
    uow: UnitOfWork, user: Principal, company_id: UUID
) -> Page[CompanyDriver]:
    require_company_admin(user, company_id)
    return Page(items=await fetch_company_drivers(uow.session, company_id), next_cursor=None)


async def remove_driver(
    uow: UnitOfWork, admin: Principal, company_id: UUID, driver_id: UUID
) -> None:
    require_company_admin(admin, company_id)
    user = await lock_row(uow.session, User, driver_id)
    if user.company_id != company_id or not await is_active_driver(uow.session, user):
        raise NotFoundError
    await lock_row(uow.session, Company, company_id)
    await remove_drivers(uow, company_id, [user])
