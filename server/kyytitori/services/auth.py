from uuid import UUID, uuid4

from sqlalchemy import select

from kyytitori.core.errors.accounts import CodeInvalidError
from kyytitori.gateways.interfaces import Mail
from kyytitori.models.auth import AuthSession
from kyytitori.models.operators import Operator
from kyytitori.models.users import User
from kyytitori.repositories.users import lock_current_session, lock_current_user, lock_user_by_email
from kyytitori.schemas.auth import (
    OperatorSignInResult,
    RequestCodeBody,
    SignInResult,
    VerifyCodeBody,
)
from kyytitori.services.sessions import (
    authenticate_user,
    extend_session,
    revoke_sessions,
    start_session,
)
from kyytitori.services.sign_in_codes import (
    CodePurpose,
    consume_code,
    count_code_request,
    generate_code,
    issue_code,
    store_code,
)
from kyytitori.services.unit_of_work import UnitOfWork
from kyytitori.services.users import build_me


async def send_user_code(uow: UnitOfWork, body: RequestCodeBody, *, ip_address: str) -> None:
    await issue_code(uow, body, CodePurpose.SIGN_IN, ip_address=ip_address)


async def sign_in_user(uow: UnitOfWork, body: VerifyCodeBody) -> SignInResult:
    """The first sign-in creates the account."""
    # Data deletion also locks the user before the code.
    user = await lock_user_by_email(uow.session, body.email)
    await consume_code(uow, body.email, CodePurpose.SIGN_IN, body.code)
    if user is None:
        user = User(
            auth_subject=str(uuid4()), email=body.email, language=body.language, created_at=uow.now
        )
        uow.session.add(user)
        await uow.session.flush()
    return SignInResult(token=start_session(uow, user_id=user.id), user=await build_me(uow, user))


async def renew_token(uow: UnitOfWork, token: str) -> SignInResult:
    principal = await authenticate_user(uow, token)
    user = await lock_current_user(uow.session, principal.user_id)
    auth_session = await lock_current_session(uow.session, principal.auth_session_id)
    return SignInResult(token=extend_session(uow, auth_session), user=await build_me(uow, user))


async def sign_out(uow: UnitOfWork, auth_session_id: UUID) -> None:
    await revoke_sessions(uow, AuthSession.id == auth_session_id)


async def find_operator_id(uow: UnitOfWork, email: str) -> UUID | None:
    # remove_operator waits for this lock, so it also deletes a session that is being created.
    return await uow.session.scalar(
        select(Operator.id)
        .where(Operator.email == email, Operator.removed_at.is_(None))
        .with_for_update(read=True)
    )


async def create_operator_code(
    uow: UnitOfWork, body: RequestCodeBody, *, ip_address: str
) -> Mail | None:
    """Return the mail to send. An unknown email gets none, but the same work and a stored code."""
    await count_code_request(uow, body.email, ip_address=ip_address)
    code, mail = generate_code(body, CodePurpose.OPERATOR_SIGN_IN)
    await store_code(uow, body.email, CodePurpose.OPERATOR_SIGN_IN, code)
    return mail if await find_operator_id(uow, body.email) else None


async def sign_in_operator(uow: UnitOfWork, body: VerifyCodeBody) -> OperatorSignInResult:
    await consume_code(uow, body.email, CodePurpose.OPERATOR_SIGN_IN, body.code)
    operator_id = await find_operator_id(uow, body.email)
    if operator_id is None:
        raise CodeInvalidError
    return OperatorSignInResult(token=start_session(uow, operator_id=operator_id), email=body.email)
