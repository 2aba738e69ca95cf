from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.blocks import DriverBlock
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.users import User, get_first_name
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.blocks import BlockedDriver
from kyytitori.schemas.common import Page
from kyytitori.services.offer_withdrawal import withdraw_sent_offers
from kyytitori.services.unit_of_work import UnitOfWork


async def list_blocked_drivers(uow: UnitOfWork, rider_id: UUID) -> Page[BlockedDriver]:
    rows = await uow.session.execute(
        select(User.id, User.name, Company.name)
        .join(DriverBlock, DriverBlock.driver_id == User.id)
        .join(Driver, Driver.user_id == User.id)
        .join(Company, Company.id == Driver.company_id)
        .where(DriverBlock.rider_id == rider_id)
        .order_by(DriverBlock.created_at.desc())
    )
    items = [
        BlockedDriver(driver_id=driver_id, first_name=get_first_name(name), company_name=company)
        for driver_id, name, company in rows
    ]
    return Page(items=items, next_cursor=None)


async def block_driver(uow: UnitOfWork, rider_id: UUID, driver_id: UUID) -> None:
    """Block a driver from whom the rider has had an offer, and withdraw the one that is open."""
    await lock_current_user(uow.session, rider_id)
    is_offer_to_rider = and_(
        Offer.driver_id == driver_id,
        Offer.request_id.in_(select(TripRequest.id).where(TripRequest.rider_id == rider_id)),
    )
    if await uow.session.scalar(select(Offer.id).where(is_offer_to_rider).limit(1)) is None:
        raise NotFoundError
    # Sending an offer takes the same lock, so it is either withdrawn below or sees the block.
    await lock_row(uow.session, Driver, driver_id)
    await uow.session.execute(
        insert(DriverBlock)
        .values(rider_id=rider_id, driver_id=driver_id, created_at=uow.now)
        .on_conflict_do_nothing()
    )
    await withdraw_sent_offers(uow, is_offer_to_rider)


async def unblock_driver(uow: UnitOfWork, rider_id: UUID, driver_id: UUID) -> None:
    await uow.session.execute(
        delete(DriverBlock).where(
            DriverBlock.rider_id == rider_id, DriverBlock.driver_id == driver_id
        )
    )
