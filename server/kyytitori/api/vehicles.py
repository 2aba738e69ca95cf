from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.vehicles import CompanyVehicle, CreateVehicleBody, UpdateVehicleBody

router = create_router("vehicles")


@router.get("/companies/{company_id}/vehicles")
async def list_vehicles(company_id: UUID, user: CurrentUser, uow: Uow) -> Page[CompanyVehicle]:
    raise NotImplementedError


@router.post("/companies/{company_id}/vehicles")
async def add_vehicle(
    company_id: UUID, body: CreateVehicleBody, user: CurrentUser, uow: Uow
) -> CompanyVehicle:
    raise NotImplementedError


@router.patch("/companies/{company_id}/vehicles/{vehicle_id}")
async def update_vehicle(
    company_id: UUID, vehicle_id: UUID, body: UpdateVehicleBody, user: CurrentUser, uow: Uow
) -> CompanyVehicle:
    raise NotImplementedError


@router.delete("/companies/{company_id}/vehicles/{vehicle_id}", status_code=204)
async def remove_vehicle(company_id: UUID, vehicle_id: UUID, user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError
