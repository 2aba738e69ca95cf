"""The life cycle of a deletion request. services/erasure.py clears the data."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.operations import DeletionBlockedError
from kyytitori.core.metrics import JOB_FAILURES
from kyytitori.models.companies import Company
from kyytitori.models.deletions import DeletionRequest, DeletionStatus
from kyytitori.models.drivers import Driver
from kyytitori.models.trips import Trip
from kyytitori.models.users import Role, User
from kyytitori.repositories.deletions import find_deletion_request
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.memberships import is_active_driver, lock_driver_users
from kyytitori.repositories.trips import has_unfinished_trip, is_party
from kyytitori.repositories.users import lock_current_user, lock_user_by_email
from kyytitori.schemas.auth import RequestCodeBody, VerifyCodeBody
from kyytitori.schemas.users import Deletion
from kyytitori.services.company_closure import remove_admin
from kyytitori.services.erasure import erase_personal_data
from kyytitori.services.requests import cancel_open_request
from kyytitori.services.sign_in_codes import CodePurpose, consume_code, issue_code
from kyytitori.services.trip_closure import close_stuck_trip, stop_drivers
from kyytitori.services.unit_of_work import Runtime, UnitOfWork

logger = logging.getLogger(__name__)

# Two days short of the promised 30, which leaves time to recover from a failed run.
PROCESSING_DELAY = timedelta(days=28)


def get_deletion_deadline(created_at: datetime) -> datetime:
    """Return the time at which the job processes a request that no operator has processed."""
    return created_at + PROCESSING_DELAY


def build_deletion(request: DeletionRequest) -> Deletion:
    return Deletion(
        id=request.id,
        status=request.status,
        created_at=request.created_at,
        deadline=get_deletion_deadline(request.created_at),
    )


async def request_deletion(uow: UnitOfWork, user_id: UUID) -> Deletion:
    """A repeated request returns the first one, so the deadline does not move."""
    await lock_current_user(uow.session, user_id)
    request = await find_deletion_request(uow.session, user_id)
    if request is None:
        request = DeletionRequest(user_id=user_id, created_at=uow.now)
        uow.session.add(request)
        await uow.session.flush()
    return build_deletion(request)


async def send_deletion_code(uow: UnitOfWork, body: RequestCodeBody, *, ip_address: str) -> None:
    await issue_code(uow, body, CodePurpose.DELETION, ip_address=ip_address)


async def request_deletion_by_code(uow: UnitOfWork, body: VerifyCodeBody) -> Deletion | None:
    """Return None when the verified email has no account."""
    user = await lock_user_by_email(uow.session, body.email)
    await consume_code(uow, body.email, CodePurpose.DELETION, body.code)
    return None if user is None else await request_deletion(uow, user.id)


async def withdraw_deletion(uow: UnitOfWork, user_id: UUID) -> None:
    await lock_current_user(uow.session, user_id)
    await uow.session.execute(delete(DeletionRequest).where(DeletionRequest.user_id == user_id))


async def process_deletion(uow: UnitOfWork, deletion_request_id: UUID) -> None:
    """Raise DeletionBlockedError during an unfinished trip. A second call changes nothing."""
    request = await uow.session.get(DeletionRequest, deletion_request_id)
    if request is None:
        raise NotFoundError
    user = await lock_row(uow.session, User, request.user_id)
    # The user may have withdrawn the request while this transaction waited for the lock.
    request = await lock_row(uow.session, DeletionRequest, deletion_request_id)
    if request.status is DeletionStatus.DONE:
        return

    if user.role is Role.COMPANY_ADMIN and user.company_id is not None:
        # Closing the company updates these users, whose locks precede the company's.
        await lock_driver_users(uow.session, user.company_id)
    # With these locks held and the open request cancelled, no new trip can start.
    company = await lock_row(uow.session, Company, user.company_id) if user.company_id else None
    is_driver = await is_active_driver(uow.session, user)
    if is_driver:
        await lock_row(uow.session, Driver, user.id)
    await cancel_open_request(uow, user.id)
    if await has_unfinished_trip(uow.session, is_party(user.id)):
        raise DeletionBlockedError

    if is_driver:
        await stop_drivers(uow, driver_ids=[user.id])
    if company is not None and user.role is Role.COMPANY_ADMIN:
        await remove_admin(uow, company, user)
    await erase_personal_data(uow, user)
    request.status = DeletionStatus.DONE
    request.processed_at = uow.now


async def process_due_deletions(runtime: Runtime) -> None:
    async with runtime.begin(read_only=True) as uow:
        result = await uow.session.scalars(
            select(DeletionRequest).where(
                DeletionRequest.status == DeletionStatus.PENDING,
                DeletionRequest.created_at <= uow.now - PROCESSING_DELAY,
            )
        )
        requests = result.all()
    for request in requests:
        try:
            await cancel_abandoned_trips(runtime, request.user_id)
            async with runtime.begin() as uow:
                await process_deletion(uow, request.id)
        except Exception:
            # One failure must not make the other requests miss their deadline.
            logger.exception("processing of deletion request %s failed", request.id)
            JOB_FAILURES.labels(process_due_deletions.__name__).inc()


async def cancel_abandoned_trips(runtime: Runtime, user_id: UUID) -> None:
    """A pending deletion blocks new rides, so a trip unfinished at the deadline is weeks old."""
    async with runtime.begin() as uow:
        trip_ids = await uow.session.scalars(
            select(Trip.id).where(
                is_party(user_id),
                Trip.ended_at.is_(None),
                Trip.promised_pickup_at < uow.now,
            )
        )
        for trip_id in trip_ids.all():
            await close_stuck_trip(uow, trip_id, final_price_cents=None)
