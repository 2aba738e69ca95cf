from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.auth import AuthSession
from kyytitori.models.users import Language, Role, User


@dataclass(frozen=True, slots=True)
class Principal:
    """The authenticated user, read without a lock."""

    auth_session_id: UUID
    user_id: UUID
    role: Role | None
    company_id: UUID | None
    language: Language
    name: str


@dataclass(frozen=True, slots=True)
class OperatorPrincipal:
    auth_session_id: UUID
    operator_id: UUID


# Every authenticated call runs this statement, so it is built once.
SELECT_PRINCIPAL = (
    select(AuthSession.id, User.id, User.role, User.company_id, User.language, User.name)
    .join(User, User.id == AuthSession.user_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


async def find_principal(session: AsyncSession, auth_session_id: UUID) -> Principal | None:
    connection = await session.connection()
    result = await connection.execute(SELECT_PRINCIPAL, {"auth_session_id": auth_session_id})
    row = result.first()
    return None if row is None else Principal(*row)


async def find_operator_principal(
    session: AsyncSession, auth_session_id: UUID
) -> OperatorPrincipal | None:
    operator_id = await session.scalar(
        select(AuthSession.operator_id).where(AuthSession.id == auth_session_id)
    )
    return None if operator_id is None else OperatorPrincipal(auth_session_id, operator_id)
