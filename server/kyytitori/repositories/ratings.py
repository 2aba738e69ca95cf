from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.ratings import Rating
from kyytitori.models.requests import TripRequest
from kyytitori.models.users import User


async def get_visible_driver(
    session: AsyncSession, driver_id: UUID, viewer_id: UUID
) -> tuple[Driver, str, str]:
    """Return the driver, their name and their company's name.

    A driver is visible to themself and to each rider who has had an offer from them.
    """
    has_offered = exists().where(
        Offer.driver_id == driver_id,
        Offer.request_id == TripRequest.id,
        TripRequest.rider_id == viewer_id,
    )
    result = await session.execute(
        select(Driver, User.name, Company.name)
        .join(User, User.id == Driver.user_id)
        .join(Company, Company.id == Driver.company_id)
        .where(Driver.user_id == driver_id, or_(Driver.user_id == viewer_id, has_offered))
    )
    row = result.tuples().first()
    if row is None:
        raise NotFoundError
    return row


async def count_ratings_by_stars(session: AsyncSession, driver_id: UUID) -> dict[int, int]:
    """Return a count for each of 1 to 5 stars, in that order."""
    result = await session.execute(
        select(Rating.stars, func.count()).filter_by(driver_id=driver_id).group_by(Rating.stars)
    )
    return dict.fromkeys(range(1, 6), 0) | dict(result.tuples().all())


async def list_latest_ratings(
    session: AsyncSession, driver_id: UUID, *, limit: int
) -> Sequence[Rating]:
    ratings = await session.scalars(
        select(Rating)
        .filter_by(driver_id=driver_id)
        .order_by(Rating.created_at.desc(), Rating.id)
        .limit(limit)
    )
    return ratings.all()


async def has_rating(session: AsyncSession, trip_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(Rating.trip_id == trip_id))))
