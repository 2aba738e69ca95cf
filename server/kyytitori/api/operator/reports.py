from typing import Annotated
from uuid import UUID

from fastapi import Query

from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.repositories.operator import reports as repository
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.reports import (
    CloseTripBody,
    OperatorReport,
    OperatorReportDetail,
    ReportQuery,
    ResolveReportBody,
)
from kyytitori.services.operator import reports

router = create_router("operator reports", prefix="/operator/reports")


@router.get("")
async def list_reports(
    query: Annotated[ReportQuery, Query()], operator: CurrentOperator, uow: Uow
) -> Page[OperatorReport]:
    return await repository.list_reports(uow.session, query)


@router.get("/{report_id}")
async def get_report(report_id: UUID, operator: CurrentOperator, uow: Uow) -> OperatorReportDetail:
    return await reports.get_report(uow, report_id)


@router.post("/{report_id}/hide-review", status_code=204)
async def hide_review(report_id: UUID, operator: CurrentOperator, uow: Uow) -> None:
    await reports.hide_review(uow, operator, report_id)


@router.post("/{report_id}/close-trip", status_code=204)
async def close_reported_trip(
    report_id: UUID, body: CloseTripBody, operator: CurrentOperator, uow: Uow
) -> None:
    await reports.close_reported_trip(
        uow, operator, report_id, final_price_cents=body.final_price_cents
    )


@router.post("/{report_id}/resolve", status_code=204)
async def resolve_report(
    report_id: UUID, body: ResolveReportBody, operator: CurrentOperator, uow: Uow
) -> None:
    await reports.resolve_report(uow, operator, report_id, note=body.note)
