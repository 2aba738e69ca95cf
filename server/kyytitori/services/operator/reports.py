from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from kyytitori.core.errors.operations import (
    ReportKindConflictError,
    ReportResolvedError,
    StuckTripUnfinishedError,
)
from kyytitori.models.operators import AuditAction
from kyytitori.models.ratings import Rating
from kyytitori.models.reports import Report, ReportKind
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.operator.reports import get_report_row
from kyytitori.repositories.principals import OperatorPrincipal
from kyytitori.repositories.trips import has_unfinished_trip
from kyytitori.schemas.operator.companies import Contact
from kyytitori.schemas.operator.reports import (
    OperatorReport,
    OperatorReportDetail,
    ReportedReview,
    ReportedTrip,
    TripEvent,
)
from kyytitori.services.operator.audit import record_audit_entry
from kyytitori.services.trip_closure import close_stuck_trip
from kyytitori.services.unit_of_work import UnitOfWork


def build_trip_history(
    trip: Trip, *, requested_at: datetime, offered_at: datetime
) -> list[TripEvent]:
    event_times = [
        ("requested", requested_at),
        ("offered", offered_at),
        (TripStatus.ASSIGNED, trip.created_at),
        ("confirmed", trip.confirmed_at),
        (TripStatus.ARRIVED, trip.arrived_at),
        (TripStatus.ONBOARD, trip.onboard_at),
        (trip.status, trip.ended_at),
    ]
    return [TripEvent(type=name, occurred_at=time) for name, time in event_times if time]


async def get_report(uow: UnitOfWork, report_id: UUID) -> OperatorReportDetail:
    row = await get_report_row(uow.session, report_id)
    trip, request = row.Trip, row.TripRequest
    return OperatorReportDetail(
        **dict(OperatorReport.model_validate(row)),
        review=row.Rating and ReportedReview.model_validate(row.Rating),
        trip=ReportedTrip(
            id=trip.id,
            status=trip.status,
            rider=Contact.model_validate(row.rider),
            driver=Contact.model_validate(row.driver),
            plate=row.plate,
            pickup_label=request.pickup_label,
            drop_label=request.drop_label,
            promised_pickup_at=trip.promised_pickup_at,
            price_cents=trip.price_cents,
            final_price_cents=trip.final_price_cents,
            cancellation_reason=trip.cancellation_reason,
            history=build_trip_history(
                trip, requested_at=request.created_at, offered_at=row.offered_at
            ),
        ),
    )


async def hide_review(uow: UnitOfWork, operator: OperatorPrincipal, report_id: UUID) -> None:
    """Hide the text of the reported trip's review. Its stars still count."""
    report = await get_report_row(uow.session, report_id)
    if report.Rating is None:
        raise ReportKindConflictError
    await uow.session.execute(
        update(Rating).where(Rating.trip_id == report.trip_id).values(comment_hidden=True)
    )
    record_audit_entry(uow, operator, AuditAction.REVIEW_HIDDEN, report_id)


async def close_reported_trip(
    uow: UnitOfWork, operator: OperatorPrincipal, report_id: UUID, *, final_price_cents: int | None
) -> None:
    report = await get_report_row(uow.session, report_id)
    if report.kind is not ReportKind.STUCK_TRIP:
        raise ReportKindConflictError
    await close_stuck_trip(uow, report.trip_id, final_price_cents=final_price_cents)
    is_cancelled = final_price_cents is None
    action = AuditAction.TRIP_CANCELLED if is_cancelled else AuditAction.TRIP_COMPLETED
    record_audit_entry(uow, operator, action, report_id)


async def resolve_report(
    uow: UnitOfWork, operator: OperatorPrincipal, report_id: UUID, *, note: str
) -> None:
    report = await lock_row(uow.session, Report, report_id)
    if report.resolved_at is not None:
        raise ReportResolvedError
    if report.kind is ReportKind.STUCK_TRIP and await has_unfinished_trip(
        uow.session, Trip.id == report.trip_id
    ):
        raise StuckTripUnfinishedError
    report.resolution_note, report.resolved_at = note, uow.now
    record_audit_entry(uow, operator, AuditAction.REPORT_RESOLVED, report_id)
