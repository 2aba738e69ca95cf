"""The transaction around every route."""

from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute

from kyytitori.core.errors.common import InvalidIdempotencyKeyError
from kyytitori.repositories.idempotency import IdempotencyScope, claim_key, store_result
from kyytitori.schemas.errors import ErrorBody
from kyytitori.services.unit_of_work import Runtime, UnitOfWork

MAX_IDEMPOTENCY_KEY_LENGTH = 100


class IdempotentReplay(Exception):  # noqa: N818 - it carries a result, not an error
    def __init__(self, response: Response) -> None:
        self.response = response


async def claim_idempotency_key(request: Request, *, owner_id: UUID) -> None:
    """Raise IdempotentReplay when the write's Idempotency-Key already has a result."""
    key = request.headers.get("Idempotency-Key")
    if key is None or request.method == "GET":
        return
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
        raise InvalidIdempotencyKeyError
    uow: UnitOfWork = request.state.uow
    route = f"{request.method} {request.scope['raw_path'].decode('latin-1')}"
    scope = IdempotencyScope(owner_id, route, key)
    record = await claim_key(uow.session, scope, now=uow.now)
    if record is not None and record.status_code is not None:
        raise IdempotentReplay(
            Response(record.body, record.status_code, media_type="application/json")
        )
    request.state.idempotency_scope = scope


class TransactionalRoute(APIRoute):
    """Commits the route's changes, with its idempotent result, before the response is sent."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            runtime: Runtime = request.app.state.runtime
            try:
                async with runtime.begin(read_only=request.method == "GET") as uow:
                    request.state.uow = uow
                    response = await call_endpoint(request)
                    if scope := getattr(request.state, "idempotency_scope", None):
                        await store_result(
                            uow.session,
                            scope,
                            status_code=response.status_code,
                            body=bytes(response.body),
                        )
            except IdempotentReplay as replay:
                response = replay.response
            # The app's countdowns follow this clock, not the phone's.
            response.headers["X-Server-Time"] = runtime.gateways.clock.now().isoformat()
            return response

        return handle_request


def create_router(tag: str, *, prefix: str = "") -> APIRouter:
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=TransactionalRoute,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
    )
