from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.accounts import DeletionPendingError
from kyytitori.models.deletions import DeletionRequest

# Every offer runs this statement, so it is built once.
SELECT_DELETION_REQUEST = select(DeletionRequest).where(
    DeletionRequest.user_id == bindparam("user_id")
)


async def find_deletion_request(session: AsyncSession, user_id: UUID) -> DeletionRequest | None:
    return await session.scalar(SELECT_DELETION_REQUEST, {"user_id": user_id})


async def require_no_pending_deletion(session: AsyncSession, user_id: UUID) -> None:
    # A processed request also refuses: it may have committed after the caller was authenticated.
    if await find_deletion_request(session, user_id) is not None:
        raise DeletionPendingError
