from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer, OfferStatus
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle

# A prepared statement can use a partial index only when the status is not a parameter.
IS_SENT = Offer.status == literal_column("'sent'")
IS_ON_IMMEDIATE_REQUEST = (
    exists()
    .where(TripRequest.id == Offer.request_id, TripRequest.pickup_time.is_(None))
    .correlate(Offer)
)

# The rows from which the driver's view of an offer is built.
SELECT_DRIVER_OFFERS = (
    select(Offer, TripRequest, Trip.id.label("trip_id"))
    .join_from(Offer, TripRequest, TripRequest.id == Offer.request_id)
    .outerjoin(Trip, Trip.offer_id == Offer.id)
)
# The rows from which either view is built.
SELECT_OFFER_DETAILS = (
    SELECT_DRIVER_OFFERS.add_columns(
        Driver, Vehicle, User.name.label("driver_name"), Company.name.label("company_name")
    )
    .join(Driver, Driver.user_id == Offer.driver_id)
    .join(Vehicle, Vehicle.id == Offer.vehicle_id)
    .join(User, User.id == Offer.driver_id)
    .join(Company, Company.id == Offer.company_id)
    .order_by(Offer.sequence_number)
)
# The subselect hides the array's length, so PostgreSQL reuses one plan instead of replanning.
OFFER_IDS = select(bindparam("offer_ids", type_=ARRAY(Uuid))).scalar_subquery().cast(ARRAY(Uuid))
SELECT_DETAILS_BY_IDS = SELECT_OFFER_DETAILS.where(Offer.id == any_(OFFER_IDS))


class OfferDetails(NamedTuple):
    """A row of SELECT_OFFER_DETAILS."""

    offer: Offer
    request: TripRequest
    trip_id: UUID | None
    driver: Driver
    vehicle: Vehicle
    driver_name: str
    company_name: str


async def list_offer_details(session: AsyncSession, offer_ids: list[UUID]) -> list[OfferDetails]:
    result = await session.execute(SELECT_DETAILS_BY_IDS, {"offer_ids": offer_ids})
    return [OfferDetails(*row) for row in result]


async def list_request_offer_details(session: AsyncSession, request_id: UUID) -> list[OfferDetails]:
    """Return the request's sent offers, or its accepted one."""
    result = await session.execute(
        SELECT_OFFER_DETAILS.where(
            Offer.request_id == request_id,
            Offer.status.in_([OfferStatus.SENT, OfferStatus.ACCEPTED]),
        )
    )
    return [OfferDetails(*row) for row in result]


async def get_offer(session: AsyncSession, offer_id: UUID, owner: ColumnElement[bool]) -> Offer:
    """Return the offer if it or its request satisfies `owner`."""
    offer = await session.scalar(
        select(Offer)
        .join(TripRequest, TripRequest.id == Offer.request_id)
        .where(Offer.id == offer_id, owner)
    )
    if offer is None:
        raise NotFoundError
    return offer


async def find_sent_offer(
    session: AsyncSession, *, request_id: UUID, driver_id: UUID
) -> Offer | None:
    result = await session.scalars(
        select(Offer).where(Offer.request_id == request_id, Offer.driver_id == driver_id, IS_SENT)
    )
    return result.first()


async def has_offers(session: AsyncSession, request_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(Offer.request_id == request_id))))


def build_unexpired_condition(now: datetime) -> ColumnElement[bool]:
    """Exclude offers on an overdue request, which count as rejected before the job marks them."""
    return and_(TripRequest.id == Offer.request_id, TripRequest.expires_at > now)


async def lock_sent_offers(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[Offer]:
    """Lock in ID order. A second call in one transaction breaks that order and can deadlock."""
    result = await session.scalars(
        select(Offer)
        .where(IS_SENT, condition)
        .order_by(Offer.id)
        .with_for_update(key_share=True, of=Offer)
        .execution_options(populate_existing=True)
    )
    return result.all()
