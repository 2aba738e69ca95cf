from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.reports import CreateReportBody
from kyytitori.services import reports

router = create_router("reports")


@router.post("/trips/{trip_id}/report", status_code=204)
async def report_trip(trip_id: UUID, body: CreateReportBody, user: CurrentUser, uow: Uow) -> None:
    await reports.report_trip(uow, user, trip_id, body.description)


@router.post("/reviews/{review_id}/report", status_code=204)
async def report_review(
    review_id: UUID, body: CreateReportBody, user: CurrentUser, uow: Uow
) -> None:
    await reports.report_review(uow, user, review_id, body.description)
