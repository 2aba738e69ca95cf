import re
from http import HTTPMethod
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kyytitori.core.errors.common import PayloadTooLargeError
from kyytitori.core.metrics import HTTP_REQUEST_SECONDS
from kyytitori.services.licenses import MAX_LICENSE_BYTES

access_logger = structlog.get_logger()

MAX_BODY_BYTES = 32 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_LICENSE_BYTES + 64 * 1024
UPLOAD_PATH = re.compile(r"/companies/[^/]+/license")

# A route's own value for one of these headers takes precedence.
SECURITY_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": b"default-src 'none'; frame-ancestors 'none'",
    b"referrer-policy": b"no-referrer",
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
    b"x-frame-options": b"DENY",
}


def record_request(scope: Scope, status: int | None, duration_seconds: float) -> None:
    """Use the route's template, because paths and query strings can hold personal data."""
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "OTHER"
    HTTP_REQUEST_SECONDS.labels(method, route, status).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    access_logger.info(
        "request", method=method, route=route, status=status, duration_ms=duration_ms
    )


class RequestContextMiddleware:
    """Gives each request an ID, the security headers, a log line and a duration sample."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = message.get("headers", [])
                names = {name for name, _ in headers}
                message["headers"] = [
                    *headers,
                    *(header for header in SECURITY_HEADERS.items() if header[0] not in names),
                    (b"x-request-id", request_id.encode()),
                ]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            # Starlette's own 500 is sent outside this middleware, so it would lack the request ID.
            if status is None:
                response = PlainTextResponse("Internal Server Error", 500)
                await response(scope, receive, send_with_headers)
            raise
        finally:
            record_request(scope, status, perf_counter() - started_at)


class BodyLimitMiddleware:
    """Unlike Starlette's own, this limit differs by path and answers with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            is_upload = UPLOAD_PATH.fullmatch(scope["path"])
            max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            if declared_bytes <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            # FastAPI turns every other exception from a body read into 400.
            raise HTTPException(PayloadTooLargeError.status_code, PayloadTooLargeError.detail)

        await self.app(scope, receive_within_limit, send)
