from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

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
    if credentials is None:
        raise UnauthenticatedError
    user = await authenticate_user(request.state.uow, credentials.credentials)
    await claim_idempotency_key(request, owner_id=user.user_id)
    return user


async def get_current_operator(
    request: Request, credentials: Annotated[Credentials, Depends(operator_bearer)]
) -> OperatorPrincipal:
    if credentials is None:
        raise UnauthenticatedError
    operator = await authenticate_operator(request.state.uow, credentials.credentials)
    await claim_idempotency_key(request, owner_id=operator.operator_id)
    return operator


Uow = Annotated[UnitOfWork, Depends(get_unit_of_work)]
CurrentUser = Annotated[Principal, Depends(get_current_user)]
CurrentOperator = Annotated[OperatorPrincipal, Depends(get_current_operator)]
Paging = Annotated[PageQuery, Query()]
