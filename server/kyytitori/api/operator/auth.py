from fastapi import BackgroundTasks

from kyytitori.api.auth import IpAddress
from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.auth import OperatorSignInResult, RequestCodeBody, VerifyCodeBody
from kyytitori.services import auth
from kyytitori.services.mail import try_send_mail

router = create_router("operator auth", prefix="/operator/auth")


@router.post("/code", status_code=204)
async def request_operator_code(
    body: RequestCodeBody, ip_address: IpAddress, uow: Uow, background_tasks: BackgroundTasks
) -> None:
    if mail := await auth.create_operator_code(uow, body, ip_address=ip_address):
        # Sent after the response, whose duration or status would otherwise identify an operator.
        background_tasks.add_task(try_send_mail, uow.gateways.mail, mail)


@router.post("/verify")
async def verify_operator_code(body: VerifyCodeBody, uow: Uow) -> OperatorSignInResult:
    return await auth.sign_in_operator(uow, body)


@router.post("/logout", status_code=204)
async def sign_out_operator(operator: CurrentOperator, uow: Uow) -> None:
    await auth.sign_out(uow, operator.auth_session_id)
