from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Paging, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.trips import AnyTrip, ChangeTripStatusBody, DriverTrip

router = create_router("trips")


@router.get("/trips")
async def list_trips(paging: Paging, user: CurrentUser, uow: Uow) -> Page[AnyTrip]:
    raise NotImplementedError


@router.get("/me/current-trips")
async def list_current_trips(user: CurrentUser, uow: Uow) -> Page[AnyTrip]:
    raise NotImplementedError


@router.get("/trips/{trip_id}")
async def get_trip(trip_id: UUID, user: CurrentUser, uow: Uow) -> AnyTrip:
    raise NotImplementedError


@router.post("/trips/{trip_id}/status")
async def change_trip_status(
    trip_id: UUID, body: ChangeTripStatusBody, user: CurrentUser, uow: Uow
) -> AnyTrip:
    raise NotImplementedError


@router.post("/trips/{trip_id}/confirm")
async def confirm_booking(trip_id: UUID, user: CurrentUser, uow: Uow) -> DriverTrip:
    raise NotImplementedError
