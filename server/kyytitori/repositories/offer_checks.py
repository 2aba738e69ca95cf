"""What decides whether a driver may send an offer, read in one statement."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.schedule import TripSchedule
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.match_expressions import (
    build_match_columns,
    build_match_condition,
    build_suitable_vehicle_condition,
)
from kyytitori.repositories.matching import IS_OWN_OFFER, MAX_POSITION_AGE, STORED_REQUEST
from kyytitori.repositories.offers import IS_SENT
from kyytitori.repositories.schedules import HAS_SCHEDULE_CONFLICT, build_conflict_parameters


class OfferChecks(NamedTuple):
    """A row of SELECT_OFFER_CHECKS."""

    is_request_visible: bool
    has_sent_offer: bool
    offer_count: int
    is_vehicle_suitable: bool
    has_schedule_conflict: bool
    empty_km_saved: int | None


_, EMPTY_KM_SAVED, _ = build_match_columns(STORED_REQUEST)

SELECT_OFFER_CHECKS = (
    select(
        build_match_condition(STORED_REQUEST).is_(True),
        exists().where(IS_OWN_OFFER, IS_SENT),
        select(func.count(Offer.id)).where(IS_OWN_OFFER).scalar_subquery(),
        exists().where(
            Vehicle.id == bindparam("vehicle_id"), build_suitable_vehicle_condition(STORED_REQUEST)
        ),
        HAS_SCHEDULE_CONFLICT,
        EMPTY_KM_SAVED,
    )
    .join_from(TripRequest, Driver, Driver.user_id == bindparam("driver_id"))
    .where(TripRequest.id == bindparam("request_id"))
)


async def read_offer_checks(
    session: AsyncSession,
    schedule: TripSchedule,
    *,
    request_id: UUID,
    driver_id: UUID,
    vehicle_id: UUID,
    now: datetime,
) -> OfferChecks:
    """The caller holds the locks of the driver, the vehicle and the request."""
    parameters = build_conflict_parameters(schedule, driver_id=driver_id, vehicle_id=vehicle_id)
    parameters |= {"request_id": request_id, "seen_since": now - MAX_POSITION_AGE}
    connection = await session.connection()
    return OfferChecks(*(await connection.execute(SELECT_OFFER_CHECKS, parameters)).one())
