from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Location, Page
from kyytitori.schemas.saved_places import CreateSavedPlaceBody, SavedLocation

router = create_router("saved places")


@router.get("/me/places")
async def list_saved_places(user: CurrentUser, uow: Uow) -> Page[SavedLocation]:
    raise NotImplementedError


@router.post("/me/places")
async def create_saved_place(
    body: CreateSavedPlaceBody, user: CurrentUser, uow: Uow
) -> SavedLocation:
    raise NotImplementedError


@router.delete("/me/places/{place_id}", status_code=204)
async def delete_saved_place(place_id: UUID, user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError


@router.get("/me/recent-destinations")
async def list_recent_destinations(user: CurrentUser, uow: Uow) -> Page[Location]:
    raise NotImplementedError
