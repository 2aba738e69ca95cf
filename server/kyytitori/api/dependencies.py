from hmac import compare_digest
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr

from kyytitori.api.routing import claim_idempotency_key
from kyytitori.core.errors.common import UnauthenticatedError
from kyytitori.repositories.principals import OperatorPrincipal, Principal
from kyytitori.schemas.common import PageQuery
from kyytitori.services.sessions import authenticate_operator, authenticate_user
from kyytitori.services.unit_of_work import UnitOfWork

Credentials = HTTPAuthorizationCredentials | None
user_bearer = HTTPBearer(scheme_name="UserToken", auto_error=False)
operator_bearer = HTTPBearer(scheme_name="OperatorToken", auto_error=False)


async def get_unit_of_work(request: Request) -> UnitOfWork:
    uow: UnitOfWork = request.state.uow
    return uow


async def get_current_user(
    request: Request, credentials: Annotated[Credentials, Depends(user_bearer)]
) -> Principal:
    user = await authenticate_user(request.state.uow, get_token(credentials))
    await claim_idempotency_key(request, owner_id=user.user_id)
    return user


async def get_current_operator(
    request: Request, credentials: Annotated[Credentials, Depends(operator_bearer)]
) -> OperatorPrincipal:
    operator = await authenticate_operator(request.state.uow, get_token(credentials))
    await claim_idempotency_key(request, owner_id=operator.operator_id)
    return operator


def get_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthenticatedError
    return credentials.credentials


def matches_secret(credentials: Credentials, secret: SecretStr | None) -> bool:
    """Compare in constant time. An unset `secret` matches nothing."""
    if credentials is None or secret is None:
        return False
    return compare_digest(credentials.credentials.encode(), secret.get_secret_value().encode())


UserCredentials = Annotated[Credentials, Depends(user_bearer)]
Uow = Annotated[UnitOfWork, Depends(get_unit_of_work)]
CurrentUser = Annotated[Principal, Depends(get_current_user)]
CurrentOperator = Annotated[OperatorPrincipal, Depends(get_current_operator)]
Paging = Annotated[PageQuery, Query()]
