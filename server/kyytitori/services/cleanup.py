from datetime import timedelta

from sqlalchemy import delete

from kyytitori.models.auth import AuthSession, RateLimitEvent, SignInCode
from kyytitori.models.companies import InviteCode
from kyytitori.models.idempotency import IdempotencyRecord
from kyytitori.models.mail import QueuedMail
from kyytitori.models.notifications import Notification
from kyytitori.repositories.idempotency import IDEMPOTENCY_LIFETIME
from kyytitori.services.rate_limits import MAX_WINDOW
from kyytitori.services.unit_of_work import Runtime

NOTIFICATION_LIFETIME = timedelta(days=7)
UNDELIVERED_MAIL_LIFETIME = timedelta(days=14)


async def delete_expired_records(runtime: Runtime) -> None:
    now = runtime.gateways.clock.now()
    statements = [
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(InviteCode).where(InviteCode.expires_at <= now),
        delete(RateLimitEvent).where(RateLimitEvent.created_at <= now - MAX_WINDOW),
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - IDEMPOTENCY_LIFETIME),
        delete(Notification).where(Notification.created_at <= now - NOTIFICATION_LIFETIME),
        delete(QueuedMail).where(QueuedMail.created_at <= now - UNDELIVERED_MAIL_LIFETIME),
    ]
    # One transaction per table keeps row locks short.
    for statement in statements:
        async with runtime.begin() as uow:
            await uow.session.execute(statement.execution_options(synchronize_session=False))
