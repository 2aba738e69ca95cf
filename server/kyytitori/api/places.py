from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Latitude, Longitude, Page
from kyytitori.schemas.places import DataCredit, PlaceResult

router = create_router("places")


@router.get("/places")
async def search_places(
    q: str, user: CurrentUser, uow: Uow, lat: Latitude | None = None, lng: Longitude | None = None
) -> Page[PlaceResult]:
    raise NotImplementedError


@router.get("/places/reverse")
async def reverse_lookup(lat: Latitude, lng: Longitude, user: CurrentUser, uow: Uow) -> PlaceResult:
    raise NotImplementedError


@router.get("/places/credits")
async def list_data_credits(uow: Uow) -> Page[DataCredit]:
    raise NotImplementedError
