from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from kyytitori.core.border import is_inside_finland
from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.companies import CompanyPendingError, CompanySuspendedError
from kyytitori.core.errors.marketplace import (
    OutsideFinlandError,
    PositionRequiredError,
    ReturnPointTooCloseError,
    VehicleRequiredError,
)
from kyytitori.core.geometry import Point, build_optional_point, calculate_haversine_km
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.drivers import get_own_driver, list_active_vehicles, lock_own_driver
from kyytitori.repositories.matching import MAX_POSITION_AGE
from kyytitori.repositories.offers import IS_ON_IMMEDIATE_REQUEST
from kyytitori.repositories.principals import Principal
from kyytitori.schemas.drivers import DriverSettings, UpdateDriverBody
from kyytitori.services.driver_views import build_driver_settings
from kyytitori.services.offer_withdrawal import withdraw_sent_offers
from kyytitori.services.unit_of_work import UnitOfWork

RETURN_ARRIVAL_DISTANCE_KM = 2


def should_clear_return_to(position: Point, return_to: Point) -> bool:
    return calculate_haversine_km(position, return_to) <= RETURN_ARRIVAL_DISTANCE_KM


def require_approved_company(company: Company) -> None:
    if company.status is CompanyStatus.PENDING:
        raise CompanyPendingError
    if company.status is CompanyStatus.SUSPENDED:
        raise CompanySuspendedError


def get_recent_position(driver: Driver, now: datetime) -> Point | None:
    if driver.last_seen_at is None or driver.last_seen_at < now - MAX_POSITION_AGE:
        return None
    return build_optional_point(driver.last_lat, driver.last_lng)


def require_recent_position(driver: Driver, now: datetime) -> None:
    if get_recent_position(driver, now) is None:
        raise PositionRequiredError


async def get_driver_settings(uow: UnitOfWork, user: Principal) -> DriverSettings:
    driver = await get_own_driver(uow.session, user)
    company = await uow.session.get_one(Company, driver.company_id)
    return build_driver_settings(
        driver, company, await list_active_vehicles(uow.session, company.id)
    )


async def update_driver_settings(
    uow: UnitOfWork, user: Principal, body: UpdateDriverBody
) -> DriverSettings:
    company, driver = await lock_own_driver(uow.session, user)
    vehicles = await list_active_vehicles(uow.session, company.id)

    if body.radius_km is not None:
        driver.radius_km = body.radius_km
    if body.vehicle_id is not None:
        vehicle = find_vehicle(vehicles, body.vehicle_id)
        if vehicle is None:
            raise NotFoundError
        select_vehicle(driver, vehicle)
    if position := build_optional_point(body.last_lat, body.last_lng):
        update_position(driver, position, uow.now)
    if "return_to_lat" in body.model_fields_set:
        update_return_point(driver, body, uow.now)

    if body.available:
        start_availability(driver, company, vehicles, uow.now)
    elif body.available is False:
        driver.available = False
        await withdraw_sent_offers(
            uow, (Offer.driver_id == driver.user_id) & IS_ON_IMMEDIATE_REQUEST
        )
    return build_driver_settings(driver, company, vehicles)


def start_availability(
    driver: Driver, company: Company, vehicles: Sequence[Vehicle], now: datetime
) -> None:
    require_approved_company(company)
    if not vehicles:
        raise VehicleRequiredError
    require_recent_position(driver, now)
    select_vehicle(driver, find_vehicle(vehicles, driver.vehicle_id) or vehicles[0])
    driver.available = True


def find_vehicle(vehicles: Sequence[Vehicle], vehicle_id: UUID | None) -> Vehicle | None:
    return next((vehicle for vehicle in vehicles if vehicle.id == vehicle_id), None)


def select_vehicle(driver: Driver, vehicle: Vehicle) -> None:
    # The copy cannot go stale: seats never change, and removing the vehicle ends availability.
    driver.vehicle_id, driver.vehicle_seats = vehicle.id, vehicle.seats


def update_position(driver: Driver, position: Point, now: datetime) -> None:
    driver.last_lat, driver.last_lng = position
    driver.last_seen_at = now
    return_to = build_optional_point(driver.return_to_lat, driver.return_to_lng)
    if return_to is not None and should_clear_return_to(position, return_to):
        clear_return_point(driver)


def update_return_point(driver: Driver, body: UpdateDriverBody, now: datetime) -> None:
    return_to = build_optional_point(body.return_to_lat, body.return_to_lng)
    if return_to is None:
        clear_return_point(driver)
        return
    if not is_inside_finland(return_to):
        raise OutsideFinlandError
    position = get_recent_position(driver, now)
    if position is not None and should_clear_return_to(position, return_to):
        raise ReturnPointTooCloseError
    driver.return_to_lat, driver.return_to_lng = return_to
    driver.return_to_label = body.return_to_label


def clear_return_point(driver: Driver) -> None:
    driver.return_to_lat = driver.return_to_lng = driver.return_to_label = None
