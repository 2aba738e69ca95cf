"""The public web page on which a user requests deletion without the app."""

from datetime import timedelta
from importlib.resources import files
from typing import Annotated, Literal

from fastapi import Form, Response
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from kyytitori.api.auth import IpAddress
from kyytitori.api.dependencies import Uow
from kyytitori.api.routing import create_router
from kyytitori.core.errors.accounts import CodeExpiredError, CodeInvalidError, MailboxRejectedError
from kyytitori.core.errors.base import ApiError
from kyytitori.core.errors.common import (
    RateLimitedError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from kyytitori.core.templates import render_template
from kyytitori.models.users import Language
from kyytitori.schemas.auth import RequestCodeBody, VerifyCodeBody
from kyytitori.services import deletions

router = create_router("deletion page", prefix="/deletion")
router.include_in_schema = False

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; form-action 'self'; "
    "frame-ancestors 'none'"
)
ASSET_HEADERS = {"Cache-Control": f"max-age={timedelta(days=1).total_seconds():.0f}"}

Step = Literal["email", "code", "pending", "no_account"]
FormText = Annotated[str, Form()]


def render_page(
    step: Step, language: Language, *, error: ApiError | None = None, **context: object
) -> HTMLResponse:
    content = render_template(
        f"deletion/{step}.html.jinja",
        language=language,
        error=error.code if error else None,
        **context,
    )
    headers = {"Content-Security-Policy": CONTENT_SECURITY_POLICY, "Cache-Control": "no-store"}
    if error is None:
        return HTMLResponse(content, headers=headers)
    return HTMLResponse(content, error.status_code, headers | error.headers)


@router.get("")
async def show_deletion_page(language: Language = Language.FI) -> HTMLResponse:
    return render_page("email", language, email="")


@router.post("/code")
async def request_deletion_code(
    ip_address: IpAddress, uow: Uow, language: Language = Language.FI, email: FormText = ""
) -> HTMLResponse:
    try:
        body = RequestCodeBody(email=email, language=language)
        await deletions.send_deletion_code(uow, body, ip_address=ip_address)
    except ValidationError:
        return render_page("email", language, email=email, error=ValidationFailedError())
    except RateLimitedError as error:
        # The code from an earlier request may still be valid.
        return render_page("code", language, email=email, error=error)
    except (MailboxRejectedError, ServiceUnavailableError) as error:
        return render_page("email", language, email=email, error=error)
    return render_page("code", language, email=body.email)


@router.post("/confirm")
async def confirm_deletion(
    uow: Uow, language: Language = Language.FI, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        body = VerifyCodeBody(email=email, code=code)
        deletion = await deletions.request_deletion_by_code(uow, body)
    except ValidationError:
        return render_page("code", language, email=email, error=CodeInvalidError())
    except (CodeInvalidError, CodeExpiredError) as error:
        return render_page("code", language, email=email, error=error)
    if deletion is None:
        return render_page("no_account", language, email=body.email)
    return render_page("pending", language, deadline=deletion.deadline)


@router.get("/style.css")
async def get_deletion_stylesheet() -> Response:
    content = files("kyytitori").joinpath("templates/deletion/style.css").read_bytes()
    return Response(content, media_type="text/css", headers=ASSET_HEADERS)


@router.get("/fonts/{weight}.ttf")
async def get_deletion_font(weight: Literal["Medium", "Bold"]) -> Response:
    content = files("kyytitori").joinpath(f"fonts/PlusJakartaSans-{weight}.ttf").read_bytes()
    return Response(content, media_type="font/ttf", headers=ASSET_HEADERS)
