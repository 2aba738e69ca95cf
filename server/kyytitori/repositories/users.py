from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import UnauthenticatedError
from kyytitori.models.auth import AuthSession
from kyytitori.models.users import User
from kyytitori.repositories.locks import lock_row


async def lock_current_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the caller's row, so that no write lands after a concurrent data deletion."""
    user = await lock_row(session, User, user_id)
    if user.deleted_at is not None:
        raise UnauthenticatedError
    return user


async def lock_current_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    """Lock the caller's session against a concurrent sign-out. Lock the user first."""
    auth_session = await session.get(
        AuthSession, auth_session_id, with_for_update={"key_share": True}
    )
    if auth_session is None:
        raise UnauthenticatedError
    return auth_session


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
