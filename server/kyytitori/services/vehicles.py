"""Each write locks the company exclusively, which waits for its offers and acceptances."""

from uuid import UUID

from sqlalchemy import and_, exists, or_

from kyytitori.core.errors.companies import PlateTakenError, VehicleInUseError
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.companies import lock_company_for_admin, require_company_admin
from kyytitori.repositories.drivers import list_active_vehicles, lock_company_vehicle
from kyytitori.repositories.memberships import lock_company_drivers
from kyytitori.repositories.offers import IS_ON_IMMEDIATE_REQUEST
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import has_unfinished_trip
from kyytitori.schemas.common import Page
from kyytitori.schemas.vehicles import CompanyVehicle, CreateVehicleBody, UpdateVehicleBody
from kyytitori.services.company_events import publish_company_change
from kyytitori.services.offer_withdrawal import withdraw_sent_offers
from kyytitori.services.unit_of_work import UnitOfWork


async def list_vehicles(uow: UnitOfWork, user: Principal, company_id: UUID) -> Page[CompanyVehicle]:
    require_company_admin(user, company_id)
    vehicles = await list_active_vehicles(uow.session, company_id)
    items = [CompanyVehicle.model_validate(vehicle) for vehicle in vehicles]
    return Page(items=items, next_cursor=None)


async def add_vehicle(
    uow: UnitOfWork, user: Principal, company_id: UUID, body: CreateVehicleBody
) -> CompanyVehicle:
    """The company's only vehicle is selected for its drivers."""
    await lock_company_for_admin(uow.session, user, company_id)
    other_vehicles = await list_active_vehicles(uow.session, company_id)
    if any(other.plate == body.plate for other in other_vehicles):
        raise PlateTakenError
    vehicle = Vehicle(**body.model_dump(by_alias=False), company_id=company_id, created_at=uow.now)
    uow.session.add(vehicle)
    await uow.session.flush()
    if not other_vehicles:
        for driver in await lock_company_drivers(uow.session, company_id):
            driver.vehicle_id = vehicle.id
    return CompanyVehicle.model_validate(vehicle)


async def update_vehicle(
    uow: UnitOfWork, user: Principal, company_id: UUID, vehicle_id: UUID, body: UpdateVehicleBody
) -> CompanyVehicle:
    """Withdraw the vehicle's offers on requests that need a feature which it no longer has."""
    await lock_company_for_admin(uow.session, user, company_id)
    vehicle = await lock_company_vehicle(uow.session, vehicle_id, company_id)
    vehicle.features = list(body.features)
    lacks_feature = (
        exists()
        .where(
            TripRequest.id == Offer.request_id,
            ~TripRequest.required_features.contained_by(vehicle.features),
        )
        .correlate(Offer)
    )
    await withdraw_sent_offers(uow, and_(Offer.vehicle_id == vehicle_id, lacks_feature))
    return CompanyVehicle.model_validate(vehicle)


async def remove_vehicle(
    uow: UnitOfWork, user: Principal, company_id: UUID, vehicle_id: UUID
) -> None:
    """Withdraw the vehicle's offers and make the drivers who had selected it unavailable."""
    await lock_company_for_admin(uow.session, user, company_id)
    drivers = await lock_company_drivers(uow.session, company_id, Driver.vehicle_id == vehicle_id)
    vehicle = await lock_company_vehicle(uow.session, vehicle_id, company_id)
    if await has_unfinished_trip(uow.session, Trip.vehicle_id == vehicle_id):
        raise VehicleInUseError
    vehicle.removed_at = uow.now
    for driver in drivers:
        driver.vehicle_id = None
        driver.available = False
    driver_ids = [driver.user_id for driver in drivers]
    publish_company_change(uow, company_id, user_ids=driver_ids)
    is_from_stopped_driver = Offer.driver_id.in_(driver_ids)
    await withdraw_sent_offers(
        uow,
        or_(Offer.vehicle_id == vehicle_id, and_(is_from_stopped_driver, IS_ON_IMMEDIATE_REQUEST)),
    )
