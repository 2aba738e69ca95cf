from datetime import timedelta
from uuid import UUID

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.ratings import Rating
from kyytitori.models.reports import Report, ReportKind
from kyytitori.models.users import Role
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import get_trip_for_party
from kyytitori.repositories.users import lock_current_user
from kyytitori.services.rate_limits import enforce_rate_limit
from kyytitori.services.unit_of_work import UnitOfWork

MAX_REPORTS_PER_HOUR = 10


async def create_report(
    uow: UnitOfWork, user: Principal, kind: ReportKind, trip_id: UUID, description: str
) -> None:
    await lock_current_user(uow.session, user.user_id)
    await enforce_rate_limit(
        uow, f"report:{user.user_id}", limit=MAX_REPORTS_PER_HOUR, window=timedelta(hours=1)
    )
    uow.session.add(
        Report(
            kind=kind,
            trip_id=trip_id,
            reporter_id=user.user_id,
            description=description,
            created_at=uow.now,
        )
    )


async def report_trip(uow: UnitOfWork, user: Principal, trip_id: UUID, description: str) -> None:
    trip = await get_trip_for_party(uow.session, trip_id, user.user_id)
    await create_report(uow, user, ReportKind.TRIP, trip.id, description)


async def report_review(
    uow: UnitOfWork, user: Principal, review_id: UUID, description: str
) -> None:
    """Any rider can report a review, and a driver only a review of their own trip."""
    rating = await uow.session.get(Rating, review_id)
    if rating is None or (user.role is not Role.RIDER and user.user_id != rating.driver_id):
        raise NotFoundError
    await create_report(uow, user, ReportKind.REVIEW, rating.trip_id, description)
