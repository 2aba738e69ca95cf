from uuid import UUID

from sqlalchemy import delete, func, select

from kyytitori.core.errors.accounts import SavedPlaceLimitError
from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.requests import TripRequest
from kyytitori.models.saved_places import SavedPlace, SavedPlaceKind
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.common import Location, Page
from kyytitori.schemas.saved_places import CreateSavedPlaceBody, SavedLocation
from kyytitori.services.unit_of_work import UnitOfWork

MAX_SAVED_PLACES = 20
MAX_RECENT_DESTINATIONS = 5
SCANNED_REQUEST_COUNT = 50


async def list_saved_places(uow: UnitOfWork, user_id: UUID) -> Page[SavedLocation]:
    """Return home, then work, then the other places in the order of saving."""
    places = await uow.session.scalars(
        select(SavedPlace)
        .where(SavedPlace.user_id == user_id)
        .order_by(
            SavedPlace.kind != SavedPlaceKind.HOME,
            SavedPlace.kind != SavedPlaceKind.WORK,
            SavedPlace.created_at,
        )
    )
    return Page(items=[SavedLocation.model_validate(place) for place in places], next_cursor=None)


async def create_saved_place(
    uow: UnitOfWork, user_id: UUID, body: CreateSavedPlaceBody
) -> SavedLocation:
    """Replace the earlier home or work place, or the other place that has the same label."""
    await lock_current_user(uow.session, user_id)
    replaced = delete(SavedPlace).where(SavedPlace.user_id == user_id, SavedPlace.kind == body.kind)
    if body.kind is SavedPlaceKind.OTHER:
        replaced = replaced.where(SavedPlace.label == body.label)
    await uow.session.execute(replaced)
    result = await uow.session.execute(select(func.count()).where(SavedPlace.user_id == user_id))
    if result.scalar_one() >= MAX_SAVED_PLACES:
        raise SavedPlaceLimitError
    place = SavedPlace(**body.model_dump(), user_id=user_id, created_at=uow.now)
    uow.session.add(place)
    await uow.session.flush()
    return SavedLocation.model_validate(place)


async def delete_saved_place(uow: UnitOfWork, user_id: UUID, place_id: UUID) -> None:
    deleted_id = await uow.session.scalar(
        delete(SavedPlace)
        .where(SavedPlace.id == place_id, SavedPlace.user_id == user_id)
        .returning(SavedPlace.id)
    )
    if deleted_id is None:
        raise NotFoundError


async def list_recent_destinations(uow: UnitOfWork, user_id: UUID) -> Page[Location]:
    """Return the distinct destinations of the latest requests, newest first."""
    rows = await uow.session.execute(
        select(TripRequest.drop_label, TripRequest.drop_lat, TripRequest.drop_lng)
        .where(TripRequest.rider_id == user_id, TripRequest.drop_lat.is_not(None))
        .order_by(TripRequest.created_at.desc())
        .limit(SCANNED_REQUEST_COUNT)
    )
    destinations: dict[str, Location] = {}
    for label, lat, lng in rows:
        destinations.setdefault(label, Location(label=label, lat=lat, lng=lng))
    return Page(items=list(destinations.values())[:MAX_RECENT_DESTINATIONS], next_cursor=None)
