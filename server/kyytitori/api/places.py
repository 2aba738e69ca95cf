from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.core.geometry import Point
from kyytitori.schemas.common import Latitude, Longitude, Page
from kyytitori.schemas.places import DataCredit, PlaceResult, SearchText
from kyytitori.services import places

router = create_router("places")


@router.get("/places")
async def search_places(
    q: SearchText,
    user: CurrentUser,
    uow: Uow,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> Page[PlaceResult]:
    """Results are ranked by distance too when both `lat` and `lng` are given."""
    origin = None if lat is None or lng is None else Point(lat, lng)
    items = await places.search_places(uow.session, q, origin=origin, language=user.language)
    return Page(items=items, next_cursor=None)


@router.get("/places/reverse")
async def reverse_lookup(lat: Latitude, lng: Longitude, user: CurrentUser, uow: Uow) -> PlaceResult:
    """The result has the given coordinates, and the name of what is at or near them."""
    return await places.describe_point(uow.session, Point(lat, lng), user.language)


@router.get("/places/credits")
async def list_data_credits(uow: Uow) -> Page[DataCredit]:
    return Page(items=await places.list_data_credits(uow.session), next_cursor=None)
