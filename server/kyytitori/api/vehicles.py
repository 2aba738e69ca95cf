from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.vehicles import CompanyVehicle, CreateVehicleBody, UpdateVehicleBody
from kyytitori.services import vehicles

router = create_router("vehicles")


@router.get("/companies/{company_id}/vehicles")
async def list_vehicles(company_id: UUID, user: CurrentUser, uow: Uow) -> Page[CompanyVehicle]:
    return await vehicles.list_vehicles(uow, user, company_id)


@router.post("/companies/{company_id}/vehicles")
async def add_vehicle(
    company_id: UUID, body: CreateVehicleBody, user: CurrentUser, uow: Uow
) -> CompanyVehicle:
    return await vehicles.add_vehicle(uow, user, company_id, body)


@router.patch("/companies/{company_id}/vehicles/{vehicle_id}")
async def update_vehicle(
    company_id: UUID, vehicle_id: UUID, body: UpdateVehicleBody, user: CurrentUser, uow: Uow
) -> CompanyVehicle:
    return await vehicles.update_vehicle(uow, user, company_id, vehicle_id, body)


@router.delete("/companies/{company_id}/vehicles/{vehicle_id}", status_code=204)
async def remove_vehicle(company_id: UUID, vehicle_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await vehicles.remove_vehicle(uow, user, company_id, vehicle_id)
