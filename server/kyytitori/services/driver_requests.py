"""Open requests as a driver sees them, and the suggestions for an offer."""

from uuid import UUID

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.marketplace import PositionRequiredError
from kyytitori.core.estimates import estimate_duration_min, estimate_road_km
from kyytitori.core.geometry import build_optional_point, round_point
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.requests import TripRequest
from kyytitori.repositories.drivers import get_own_driver
from kyytitori.repositories.matching import (
    find_request_for_driver,
    list_suitable_vehicle_ids,
    match_requests,
)
from kyytitori.repositories.offers import find_sent_offer
from kyytitori.repositories.principals import Principal
from kyytitori.schemas.common import Page
from kyytitori.schemas.offers import MAX_ETA_MIN, MAX_PRICE_CENTS, MIN_PRICE_CENTS, OfferForm
from kyytitori.schemas.requests import DriverRequest
from kyytitori.services.companies import build_tariff
from kyytitori.services.offer_views import build_driver_offer
from kyytitori.services.request_views import build_driver_request, get_end_points
from kyytitori.services.requests import require_open_request
from kyytitori.services.unit_of_work import UnitOfWork


async def list_driver_requests(uow: UnitOfWork, user: Principal) -> Page[DriverRequest]:
    driver = await get_own_driver(uow.session, user)
    matches = await match_requests(uow.session, driver.user_id, now=uow.now)
    items = [build_driver_request(request, match) for request, match in matches]
    return Page(items=items, next_cursor=None)


async def get_offer_form(uow: UnitOfWork, user: Principal, request_id: UUID) -> OfferForm:
    driver = await get_own_driver(uow.session, user)
    found = await find_request_for_driver(uow.session, request_id, driver.user_id, now=uow.now)
    if found is None or not (found.is_visible or found.has_offered):
        raise NotFoundError
    request = found.request
    require_open_request(uow, request)
    offer = await find_sent_offer(uow.session, request_id=request_id, driver_id=driver.user_id)
    # A driver who no longer matches keeps access only to withdraw a sent offer.
    if not found.is_visible and offer is None:
        raise NotFoundError

    company = await uow.session.get_one(Company, driver.company_id)
    return OfferForm(
        request=build_driver_request(request, found.match),
        suggested_price_cents=found.match.previous_price_cents
        or calculate_tariff_price_cents(company, request),
        suggested_eta_min=estimate_eta_min(driver, request),
        suitable_vehicle_ids=await list_suitable_vehicle_ids(
            uow.session, request_id=request_id, company_id=company.id
        ),
        sent_offer=None if offer is None else build_driver_offer(offer, request, now=uow.now),
    )


def calculate_tariff_price_cents(company: Company, request: TripRequest) -> int | None:
    """Return the tariff's price within the limits of an offer, or None without a tariff."""
    tariff = build_tariff(company)
    if tariff is None:
        return None
    metered_cents = (
        tariff.base_cents
        + tariff.per_km_cents * request.distance_km
        + tariff.per_minute_cents * request.duration_min
    )
    price_cents = max(metered_cents, tariff.minimum_cents, MIN_PRICE_CENTS)
    return min(price_cents, MAX_PRICE_CENTS)


def estimate_eta_min(driver: Driver, request: TripRequest) -> int:
    position = build_optional_point(driver.last_lat, driver.last_lng)
    if position is None:
        raise PositionRequiredError
    pickup, _ = get_end_points(request)
    return min(estimate_duration_min(estimate_road_km(position, round_point(pickup))), MAX_ETA_MIN)
