from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Location, Page
from kyytitori.schemas.saved_places import CreateSavedPlaceBody, SavedLocation
from kyytitori.services import saved_places

router = create_router("saved places")


@router.get("/me/places")
async def list_saved_places(user: CurrentUser, uow: Uow) -> Page[SavedLocation]:
    return await saved_places.list_saved_places(uow, user.user_id)


@router.post("/me/places")
async def create_saved_place(
    body: CreateSavedPlaceBody, user: CurrentUser, uow: Uow
) -> SavedLocation:
    return await saved_places.create_saved_place(uow, user.user_id, body)


@router.delete("/me/places/{place_id}", status_code=204)
async def delete_saved_place(place_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await saved_places.delete_saved_place(uow, user.user_id, place_id)


@router.get("/me/recent-destinations")
async def list_recent_destinations(user: CurrentUser, uow: Uow) -> Page[Location]:
    return await saved_places.list_recent_destinations(uow, user.user_id)
