from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.idempotency import IdempotencyRecord

IDEMPOTENCY_LIFETIME = timedelta(hours=24)


class IdempotencyScope(NamedTuple):
    owner_id: UUID
    route: str
    key: str


# Every write from the app runs both statements, so they are built once. The first is text,
# because SQLAlchemy recompiles an ON CONFLICT construct on every call.
CLAIM_KEY = text("""
    INSERT INTO idempotency_records (owner_id, route, key, created_at)
    VALUES (:owner_id, :route, :key, :now)
    ON CONFLICT ON CONSTRAINT pk_idempotency_records DO UPDATE SET created_at = :now
    WHERE idempotency_records.created_at <= :expired_before
    RETURNING key
""")
STORE_RESULT = update(IdempotencyRecord).where(
    IdempotencyRecord.owner_id == bindparam("scope_owner_id"),
    IdempotencyRecord.route == bindparam("scope_route"),
    IdempotencyRecord.key == bindparam("scope_key"),
)


async def claim_key(
    session: AsyncSession, scope: IdempotencyScope, *, now: datetime
) -> IdempotencyRecord | None:
    """Return the stored result, or claim the key and return None.

    The insert waits for a concurrent transaction that holds the same key.
    """
    times = {"now": now, "expired_before": now - IDEMPOTENCY_LIFETIME}
    connection = await session.connection()
    if await connection.scalar(CLAIM_KEY, scope._asdict() | times) is not None:
        return None
    return await session.get_one(IdempotencyRecord, scope._asdict())


async def store_result(
    session: AsyncSession, scope: IdempotencyScope, *, status_code: int, body: bytes
) -> None:
    parameters = {f"scope_{name}": value for name, value in scope._asdict().items()}
    connection = await session.connection()
    await connection.execute(STORE_RESULT, parameters | {"status_code": status_code, "body": body})
