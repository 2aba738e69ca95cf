from typing import Annotated

from fastapi import Depends, Request

from kyytitori.api.dependencies import (
    CurrentUser,
    Uow,
    UserCredentials,
    get_token,
)
from kyytitori.api.routing import create_router
from kyytitori.schemas.auth import RequestCodeBody, SignInResult, VerifyCodeBody
from kyytitori.services import auth

router = create_router("auth")


async def get_ip_address(request: Request) -> str:
    """Return the client's address, which uvicorn takes from a trusted proxy's header."""
    return request.client.host if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


@router.post("/auth/code", status_code=204)
async def request_sign_in_code(body: RequestCodeBody, ip_address: IpAddress, uow: Uow) -> None:
    await auth.send_user_code(uow, body, ip_address=ip_address)


@router.post("/auth/verify")
async def verify_sign_in_code(body: VerifyCodeBody, uow: Uow) -> SignInResult:
    return await auth.sign_in_user(uow, body)


@router.post("/auth/renew")
async def renew_token(credentials: UserCredentials, uow: Uow) -> SignInResult:
    # CurrentUser would honor an Idempotency-Key and store the new token in the database.
    return await auth.renew_token(uow, get_token(credentials))


@router.post("/auth/logout", status_code=204)
async def sign_out(user: CurrentUser, uow: Uow) -> None:
    await auth.sign_out(uow, user.auth_session_id)
