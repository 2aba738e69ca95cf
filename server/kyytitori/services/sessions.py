from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete

from kyytitori.core.errors.common import UnauthenticatedError
from kyytitori.core.tokens import TOKEN_LIFETIME, Audience, TokenClaims, decode_token, encode_token
from kyytitori.models.auth import AuthSession
from kyytitori.repositories.principals import (
    OperatorPrincipal,
    Principal,
    find_operator_principal,
    find_principal,
)
from kyytitori.services.unit_of_work import UnitOfWork


def start_session(
    uow: UnitOfWork, *, user_id: UUID | None = None, operator_id: UUID | None = None
) -> str:
    """Create the session of a user or an operator and return its token."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user_id, operator_id=operator_id, created_at=uow.now
    )
    uow.session.add(auth_session)
    return extend_session(uow, auth_session)


def extend_session(uow: UnitOfWork, auth_session: AuthSession) -> str:
    """Restart the lifetime of `auth_session` and return a new token."""
    auth_session.expires_at = uow.now + TOKEN_LIFETIME
    return encode_token(
        TokenClaims(auth_session.id, auth_session.expires_at),
        audience="app" if auth_session.user_id else "operator",
        secret=uow.settings.jwt_secret,
    )


async def revoke_sessions(uow: UnitOfWork, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their device tokens, and close their sockets."""
    result = await uow.session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    uow.call_after_commit(partial(uow.gateways.events.disconnect_sessions, result.all()))


def read_claims(uow: UnitOfWork, token: str, audience: Audience) -> TokenClaims:
    return decode_token(token, audience=audience, secret=uow.settings.jwt_secret, now=uow.now)


async def authenticate_user(uow: UnitOfWork, token: str) -> Principal:
    principal = await find_principal(uow.session, read_claims(uow, token, "app").session_id)
    if principal is None:
        raise UnauthenticatedError
    return principal


async def authenticate_operator(uow: UnitOfWork, token: str) -> OperatorPrincipal:
    claims = read_claims(uow, token, "operator")
    principal = await find_operator_principal(uow.session, claims.session_id)
    if principal is None:
        raise UnauthenticatedError
    return principal
