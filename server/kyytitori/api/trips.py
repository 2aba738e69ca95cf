from typing import Annotated
from uuid import UUID

from fastapi import Query, Request

from kyytitori.api.dependencies import CurrentUser, Uow, UserCredentials, get_token
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.trips import AnyTrip, ChangeTripStatusBody, DriverTrip, TripsQuery
from kyytitori.services import bookings, trip_statuses, trips

router = create_router("trips")


@router.get("/trips")
async def list_trips(
    query: Annotated[TripsQuery, Query()], user: CurrentUser, uow: Uow
) -> Page[AnyTrip]:
    return await trips.list_trips(uow, user, query)


@router.get("/me/current-trips")
async def list_current_trips(user: CurrentUser, uow: Uow) -> Page[AnyTrip]:
    return await trips.list_current_trips(uow, user)


@router.get("/trips/{trip_id}")
async def get_trip(trip_id: UUID, credentials: UserCredentials, request: Request) -> AnyTrip:
    return await trips.get_trip(request.state.uow, get_token(credentials), trip_id)


@router.post("/trips/{trip_id}/status")
async def change_trip_status(
    trip_id: UUID, body: ChangeTripStatusBody, user: CurrentUser, uow: Uow
) -> AnyTrip:
    return await trip_statuses.change_trip_status(uow, user, trip_id, body)


@router.post("/trips/{trip_id}/confirm")
async def confirm_booking(trip_id: UUID, user: CurrentUser, uow: Uow) -> DriverTrip:
    return await bookings.confirm_booking(uow, user, trip_id)
