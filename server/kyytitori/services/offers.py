from uuid import UUID

from kyytitori.core.errors.common import NotFoundError, RateLimitedError
from kyytitori.core.errors.marketplace import (
    DriverUnavailableError,
    EtaTooLongError,
    OfferExistsError,
    OfferUnavailableError,
    ScheduleConflictError,
    VehicleUnsuitableError,
)
from kyytitori.core.money import calculate_fee_cents
from kyytitori.core.schedule import TripSchedule
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.notifications import NotificationType
from kyytitori.models.offers import Offer
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.repositories.deletions import require_no_pending_deletion
from kyytitori.repositories.drivers import get_own_driver, lock_company_vehicle, lock_own_driver
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.offer_checks import OfferChecks, read_offer_checks
from kyytitori.repositories.offers import (
    SELECT_DRIVER_OFFERS,
    OfferDetails,
    get_offer,
    has_offers,
    list_request_offer_details,
)
from kyytitori.repositories.pagination import fetch_page
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.requests import get_request_for_rider
from kyytitori.schemas.common import Page, PageQuery
from kyytitori.schemas.offers import CreateOfferBody, DriverOffer, FeeEstimate, RiderOffer
from kyytitori.services.drivers import require_approved_company, require_recent_position
from kyytitori.services.notifications import email_if_disconnected
from kyytitori.services.offer_views import build_driver_offer, build_rider_offer, publish_offer
from kyytitori.services.offer_withdrawal import withdraw_sent_offers
from kyytitori.services.requests import require_open_request
from kyytitori.services.unit_of_work import UnitOfWork

MAX_OFFERS_PER_DRIVER_AND_REQUEST = 5


async def send_offer(
    uow: UnitOfWork, user: Principal, request_id: UUID, body: CreateOfferBody
) -> DriverOffer:
    # Acceptance takes the same locks in the same order, so it sees this offer or precedes it.
    company, driver = await lock_eligible_driver(uow, user)
    vehicle = await lock_company_vehicle(uow.session, body.vehicle_id, driver.company_id)
    request = await lock_row(uow.session, TripRequest, request_id)
    schedule = request.calculate_trip_schedule(body.eta_min, uow.now)
    checks = await read_offer_checks(
        uow.session,
        schedule,
        request_id=request_id,
        driver_id=driver.user_id,
        vehicle_id=vehicle.id,
        now=uow.now,
    )
    require_offer_allowed(uow, request, schedule, checks)

    if request.pickup_time is not None and not await has_offers(uow.session, request_id):
        context = {
            "pickup_time": request.pickup_time,
            "expires_at": request.expires_at,
            "price_cents": body.price_cents,
        }
        await email_if_disconnected(
            uow, request.rider_id, template="first_offer", context=context, request_id=request_id
        )
    offer = Offer(
        request_id=request_id,
        driver_id=driver.user_id,
        company_id=driver.company_id,
        vehicle_id=body.vehicle_id,
        price_cents=body.price_cents,
        eta_min=body.eta_min,
        empty_km_saved=checks.empty_km_saved,
        created_at=uow.now,
    )
    uow.session.add(offer)
    await uow.send_push(request.rider_id, NotificationType.NEW_OFFER, request_id=request_id)
    await uow.session.flush()
    details = OfferDetails(offer, request, None, driver, vehicle, user.name, company.name)
    return publish_offer(uow, details)


async def lock_eligible_driver(uow: UnitOfWork, user: Principal) -> tuple[Company, Driver]:
    company, driver = await lock_own_driver(uow.session, user)
    await require_no_pending_deletion(uow.session, user.user_id)
    require_approved_company(company)
    if not driver.available:
        raise DriverUnavailableError
    require_recent_position(driver, uow.now)
    return company, driver


def require_offer_allowed(
    uow: UnitOfWork, request: TripRequest, schedule: TripSchedule, checks: OfferChecks
) -> None:
    if not checks.is_request_visible:
        raise NotFoundError
    require_open_request(uow, request)
    if checks.has_sent_offer:
        raise OfferExistsError
    if checks.offer_count >= MAX_OFFERS_PER_DRIVER_AND_REQUEST:
        raise RateLimitedError(request.expires_at - uow.now)
    if not checks.is_vehicle_suitable:
        raise VehicleUnsuitableError
    if schedule.departure_at < uow.now:
        raise EtaTooLongError
    if checks.has_schedule_conflict:
        raise ScheduleConflictError


async def withdraw_offer(uow: UnitOfWork, user: Principal, offer_id: UUID) -> DriverOffer:
    await get_offer(uow.session, offer_id, Offer.driver_id == user.user_id)
    # Acceptance locks the same row, so only one of the two can read status=sent.
    withdrawn_offers = await withdraw_sent_offers(uow, Offer.id == offer_id)
    if not withdrawn_offers:
        raise OfferUnavailableError
    return withdrawn_offers[0]


async def list_request_offers(
    uow: UnitOfWork, user: Principal, request_id: UUID
) -> Page[RiderOffer]:
    request = await get_request_for_rider(uow.session, request_id, user.user_id)
    if request.get_status_at(uow.now) is RequestStatus.EXPIRED:
        return Page(items=[], next_cursor=None)
    rows = await list_request_offer_details(uow.session, request_id)
    return Page(items=[build_rider_offer(row, now=uow.now) for row in rows], next_cursor=None)


async def list_driver_offers(
    uow: UnitOfWork, user: Principal, paging: PageQuery
) -> Page[DriverOffer]:
    driver = await get_own_driver(uow.session, user)
    return await fetch_page(
        uow.session,
        SELECT_DRIVER_OFFERS.where(Offer.driver_id == driver.user_id),
        paging,
        time_column=Offer.created_at,
        id_column=Offer.id,
        build_item=lambda row: build_driver_offer(
            row.Offer, row.TripRequest, now=uow.now, trip_id=row.trip_id
        ),
    )


def estimate_fee(price_cents: int) -> FeeEstimate:
    fee_cents = calculate_fee_cents(price_cents)
    return FeeEstimate(fee_cents=fee_cents, net_cents=price_cents - fee_cents)
