from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.services import trip_summaries

router = create_router("trip summaries")


@router.post("/trips/{trip_id}/summary-email", status_code=204)
async def send_trip_summary(trip_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await trip_summaries.send_trip_summary(uow, user, trip_id)
