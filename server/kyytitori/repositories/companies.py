from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.fees import FeeEntry
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from kyytitori.models.users import Role, User
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.pagination import fetch_page
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trip_views import select_value
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.common import Page, PageQuery
from kyytitori.schemas.companies import CompanyTrip


def require_company_admin(user: Principal, company_id: UUID) -> None:
    if user.role is not Role.COMPANY_ADMIN or user.company_id != company_id:
        raise NotFoundError


async def get_company_for_admin(
    session: AsyncSession, user: Principal, company_id: UUID
) -> Company:
    require_company_admin(user, company_id)
    return await session.get_one(Company, company_id)


async def lock_company_for_admin(
    session: AsyncSession, user: Principal, company_id: UUID
) -> Company:
    require_company_admin(user, company_id)
    await lock_current_user(session, user.user_id)
    return await lock_row(session, Company, company_id)


async def is_business_id_taken(session: AsyncSession, business_id: str) -> bool:
    is_taken = exists().where(
        Company.business_id == business_id, Company.status != CompanyStatus.PENDING
    )
    return bool(await session.scalar(select(is_taken)))


async def fetch_company_trips(
    session: AsyncSession, company_id: UUID, paging: PageQuery
) -> Page[CompanyTrip]:
    statement = (
        select(
            Trip.id.label("trip_id"),
            Trip.completed_at,
            Trip.final_price_cents,
            select_value(User.name, User.id == Trip.driver_id).label("driver_name"),
            select_value(Vehicle.plate, Vehicle.id == Trip.vehicle_id).label("plate"),
            TripRequest.pickup_area,
            TripRequest.drop_area,
            FeeEntry.amount_cents.label("fee_cents"),
        )
        .join_from(Trip, TripRequest, TripRequest.id == Trip.request_id)
        .join(FeeEntry, FeeEntry.trip_id == Trip.id)
        .where(Trip.company_id == company_id, Trip.completed_at.is_not(None))
    )
    return await fetch_page(
        session,
        statement,
        paging,
        time_column=Trip.completed_at,
        id_column=Trip.id,
        build_item=CompanyTrip.model_validate,
    )


async def list_admins(session: AsyncSession, company_id: UUID) -> list[User]:
    """Return the earliest admin first."""
    return list(
        await session.scalars(
            select(User)
            .where(User.company_id == company_id, User.role == Role.COMPANY_ADMIN)
            .order_by(User.created_at)
        )
    )
