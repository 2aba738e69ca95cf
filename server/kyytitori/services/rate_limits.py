"""Sliding-window rate limits, shared by all workers through the database."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select

from kyytitori.core.errors.common import RateLimitedError
from kyytitori.core.hashing import calculate_hmac
from kyytitori.models.auth import RateLimitEvent
from kyytitori.services.unit_of_work import UnitOfWork

# The clean-up job deletes older events, so no window may be longer.
MAX_WINDOW = timedelta(days=1)


@dataclass(frozen=True, slots=True)
class RateLimit:
    limit: int
    window: timedelta


def hash_key(uow: UnitOfWork, key: str) -> str:
    """Keys hold email and IP addresses, so only their digests are stored."""
    return calculate_hmac(f"rate-limit:{key}", secret=uow.settings.jwt_secret)


async def check_rate_limits(uow: UnitOfWork, key: str, *rate_limits: RateLimit) -> None:
    """Raise RateLimitedError if a limit is reached. `key` stays locked until the commit."""
    key_hash = hash_key(uow, key)
    await uow.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(key_hash, 0)))
    )
    result = await uow.session.scalars(
        select(RateLimitEvent.created_at)
        .where(RateLimitEvent.key == key_hash)
        .order_by(RateLimitEvent.created_at.desc())
        .limit(max(rate_limit.limit for rate_limit in rate_limits))
    )
    event_times = result.all()
    allowed_at = max(
        (
            event_times[rate_limit.limit - 1] + rate_limit.window
            for rate_limit in rate_limits
            if len(event_times) >= rate_limit.limit
        ),
        default=uow.now,
    )
    if allowed_at > uow.now:
        raise RateLimitedError(allowed_at - uow.now)


def record_rate_limit_event(uow: UnitOfWork, key: str) -> UUID:
    event = RateLimitEvent(id=uuid4(), key=hash_key(uow, key), created_at=uow.now)
    uow.session.add(event)
    return event.id


async def enforce_rate_limit(uow: UnitOfWork, key: str, *, limit: int, window: timedelta) -> None:
    """Count this call, or raise RateLimitedError if `key` has had `limit` calls in `window`."""
    await check_rate_limits(uow, key, RateLimit(limit, window))
    record_rate_limit_event(uow, key)


async def delete_rate_limit_event(uow: UnitOfWork, event_id: UUID) -> None:
    await uow.session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == event_id))


async def reset_rate_limit(uow: UnitOfWork, key: str) -> None:
    await uow.session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.key == hash_key(uow, key))
    )
