from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.trips import RelayCall

router = create_router("calls")


@router.post("/trips/{trip_id}/call")
async def start_call(trip_id: UUID, user: CurrentUser, uow: Uow) -> RelayCall:
    raise NotImplementedError
