from collections.abc import Sequence

from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.users import get_first_name
from kyytitori.models.vehicles import Vehicle
from kyytitori.schemas.drivers import DriverSettings, DriverSummary
from kyytitori.schemas.vehicles import CompanyVehicle


def build_driver_summary(driver: Driver, *, driver_name: str, company_name: str) -> DriverSummary:
    return DriverSummary(
        id=driver.user_id,
        first_name=get_first_name(driver_name),
        company_name=company_name,
        rating_avg=driver.rating_avg,
        rating_count=driver.rating_count,
        on_time_percent=driver.on_time_percent,
        cancelled_percent=driver.cancelled_percent,
    )


def build_driver_settings(
    driver: Driver, company: Company, vehicles: Sequence[Vehicle]
) -> DriverSettings:
    is_vehicle_active = any(vehicle.id == driver.vehicle_id for vehicle in vehicles)
    return DriverSettings(
        company_id=company.id,
        company_name=company.name,
        company_status=company.status,
        available=driver.available,
        radius_km=driver.radius_km,
        vehicle_id=driver.vehicle_id if is_vehicle_active else None,
        vehicles=[CompanyVehicle.model_validate(vehicle) for vehicle in vehicles],
        last_lat=driver.last_lat,
        last_lng=driver.last_lng,
        last_seen_at=driver.last_seen_at,
        return_to_lat=driver.return_to_lat,
        return_to_lng=driver.return_to_lng,
        return_to_label=driver.return_to_label,
        rating_avg=driver.rating_avg,
        rating_count=driver.rating_count,
    )
