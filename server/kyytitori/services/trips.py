from uuid import UUID

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.trips import Trip
from kyytitori.models.users import Role
from kyytitori.repositories.pagination import fetch_page
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trip_views import (
    SELECT_TRIPS,
    find_trip_record_for_session,
    list_current_trip_records,
)
from kyytitori.schemas.common import Page
from kyytitori.schemas.trips import AnyTrip, TripsQuery
from kyytitori.services.sessions import authenticate_user, read_claims
from kyytitori.services.trip_views import build_trip_view
from kyytitori.services.unit_of_work import UnitOfWork

GROUP_CONDITIONS = {
    "unfinished": Trip.ended_at.is_(None),
    "completed": Trip.completed_at.is_not(None),
    "cancelled": Trip.ended_at.is_not(None) & Trip.completed_at.is_(None),
}


async def get_trip(uow: UnitOfWork, token: str, trip_id: UUID) -> AnyTrip:
    """The most frequent read, so one statement both checks the session and loads the trip."""
    claims = read_claims(uow, token, "app")
    record = await find_trip_record_for_session(
        uow.session, trip_id, auth_session_id=claims.session_id, now=uow.now
    )
    if record is None:
        # A revoked session must get 401, not 404.
        await authenticate_user(uow, token)
        raise NotFoundError
    return build_trip_view(record, record["viewer_id"])


async def list_trips(uow: UnitOfWork, user: Principal, query: TripsQuery) -> Page[AnyTrip]:
    """Return the trips of the user's current role, latest pickup first."""
    party_column = Trip.rider_id if user.role is Role.RIDER else Trip.driver_id
    statement = SELECT_TRIPS.where(party_column == user.user_id)
    if query.group is not None:
        statement = statement.where(GROUP_CONDITIONS[query.group])
    return await fetch_page(
        uow.session,
        statement.params(now=uow.now),
        query,
        time_column=Trip.promised_pickup_at,
        id_column=Trip.id,
        build_item=lambda row: build_trip_view(row._asdict(), user.user_id),
    )


async def list_current_trips(uow: UnitOfWork, user: Principal) -> Page[AnyTrip]:
    records = await list_current_trip_records(uow.session, user.user_id, now=uow.now)
    items = [build_trip_view(record, user.user_id) for record in records]
    return Page(items=items, next_cursor=None)
