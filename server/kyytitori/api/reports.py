from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.reports import CreateReportBody

router = create_router("reports")


@router.post("/trips/{trip_id}/report", status_code=204)
async def report_trip(trip_id: UUID, body: CreateReportBody, user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError


@router.post("/reviews/{review_id}/report", status_code=204)
async def report_review(
    review_id: UUID, body: CreateReportBody, user: CurrentUser, uow: Uow
) -> None:
    raise NotImplementedError
