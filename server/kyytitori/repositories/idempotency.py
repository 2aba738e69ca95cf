from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.idempotency import IdempotencyRecord

IDEMPOTENCY_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True, slots=True)
class IdempotencyScope:
    owner_id: UUID
    route: str
    key: str


async def claim_key(
    session: AsyncSession, scope: IdempotencyScope, *, now: datetime
) -> IdempotencyRecord | None:
    """Return the stored result, or claim the key and return None.

    The insert waits for a concurrent transaction that holds the same key.
    """
    claimed_key = await session.scalar(
        insert(IdempotencyRecord)
        .values(**asdict(scope), created_at=now)
        .on_conflict_do_update(
            constraint="pk_idempotency_records",
            set_={"created_at": now},
            where=IdempotencyRecord.created_at <= now - IDEMPOTENCY_LIFETIME,
        )
        .returning(IdempotencyRecord.key)
    )
    if claimed_key is not None:
        return None
    return await session.get_one(IdempotencyRecord, asdict(scope))


async def store_result(
    session: AsyncSession, scope: IdempotencyScope, *, status_code: int, body: bytes
) -> None:
    await session.execute(
        update(IdempotencyRecord)
        .filter_by(**asdict(scope))
        .values(status_code=status_code, body=body)
    )
