from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.ratings import CreateRatingBody, DriverProfile
from kyytitori.schemas.trips import RiderTrip
from kyytitori.services import ratings

router = create_router("ratings")


@router.post("/trips/{trip_id}/rating")
async def rate_trip(
    trip_id: UUID, body: CreateRatingBody, user: CurrentUser, uow: Uow
) -> RiderTrip:
    return await ratings.rate_trip(uow, user, trip_id, body)


@router.get("/drivers/{driver_id}")
async def get_driver_profile(driver_id: UUID, user: CurrentUser, uow: Uow) -> DriverProfile:
    return await ratings.get_driver_profile(uow, user, driver_id)
