from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.auth import RequestCodeBody, SignInResult, VerifyCodeBody

router = create_router("auth")


@router.post("/auth/code", status_code=204)
async def request_sign_in_code(body: RequestCodeBody, uow: Uow) -> None:
    raise NotImplementedError


@router.post("/auth/verify")
async def verify_sign_in_code(body: VerifyCodeBody, uow: Uow) -> SignInResult:
    raise NotImplementedError


@router.post("/auth/renew")
async def renew_token(user: CurrentUser, uow: Uow) -> SignInResult:
    raise NotImplementedError


@router.post("/auth/logout", status_code=204)
async def sign_out(user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError
