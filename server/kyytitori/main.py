import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import socketio
from fastapi import FastAPI
from starlette.routing import WebSocketRoute
from starlette.types import Lifespan

from kyytitori.api.error_handlers import add_error_handlers
from kyytitori.api.middleware import BodyLimitMiddleware, RequestContextMiddleware
from kyytitori.api.routers import collect_routers
from kyytitori.api.socket_handlers import SocketHandlers
from kyytitori.api.socket_limits import SocketLimitMiddleware
from kyytitori.core.clock import SystemClock
from kyytitori.core.database import Database
from kyytitori.core.garbage_collection import collect_all_objects, collect_young_objects
from kyytitori.core.settings import Settings
from kyytitori.gateways.call_relay import ExchangeCallRelay
from kyytitori.gateways.events import MAX_MESSAGE_BYTES, SocketEventPublisher
from kyytitori.gateways.file_storage import DirectoryFileStorage
from kyytitori.gateways.interfaces import Gateways
from kyytitori.gateways.mail import SmtpMailGateway
from kyytitori.gateways.push import SocketPushGateway
from kyytitori.gateways.redis_events import RedisEventPublisher
from kyytitori.jobs import WorkerTask, run_scheduler
from kyytitori.services.positions import PositionBatcher
from kyytitori.services.unit_of_work import Runtime

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 15
WORKER_TIMEOUT_SECONDS = 60
# Longer than the usual 60 s of a proxy, which must not reuse a connection that is being closed.
KEEP_ALIVE_SECONDS = 75
# Without it, connections to a vanished database host would block their pools and jobs for good.
STATEMENT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerGateways(Gateways):
    """Gateways whose event publisher can also accept sockets."""

    events: SocketEventPublisher


def build_gateways(settings: Settings) -> ServerGateways:
    redis_url = settings.redis_url
    events = RedisEventPublisher(str(redis_url)) if redis_url else SocketEventPublisher()
    return ServerGateways(
        clock=SystemClock(),
        events=events,
        mail=SmtpMailGateway(settings),
        push=SocketPushGateway(events),
        files=DirectoryFileStorage(settings.storage_directory),
        calls=ExchangeCallRelay(settings.relay_phone_number),
    )


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the HTTP routes. They serve requests once `app.state.runtime` is set."""
    app = FastAPI(title="Kyytitori", version="1.1.0", lifespan=lifespan, openapi_url=None)
    for router in collect_routers():
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware)
    return app


def create_app(settings: Settings, gateways: ServerGateways) -> FastAPI:
    """Create the whole server: HTTP routes, Socket.IO, the position batcher and the jobs."""
    database = Database(
        str(settings.database_url), statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS
    )
    runtime = Runtime(settings, gateways, database)
    positions = PositionBatcher(runtime)
    sockets = SocketHandlers(runtime, gateways.events, positions)
    worker_tasks: dict[WorkerTask, timedelta] = {
        positions.flush: timedelta(seconds=0.5),
        sockets.disconnect_expired_sockets: timedelta(seconds=1),
        sockets.disconnect_revoked_sockets: timedelta(seconds=30),
        collect_young_objects: timedelta(seconds=0.1),
        collect_all_objects: timedelta(minutes=10),
    }

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        try:
            async with gateways.events.run():
                async with run_scheduler(runtime, worker_tasks):
                    logger.info("worker started")
                    yield
                await positions.flush()
        finally:
            await database.dispose()
        logger.info("worker stopped")

    app = create_api(run_lifespan)
    app.state.runtime = runtime
    socket_app = SocketLimitMiddleware(socketio.ASGIApp(gateways.events.server))
    app.router.routes.append(WebSocketRoute("/socket.io/", socket_app))
    return app


def build_uvicorn_options(settings: Settings) -> dict[str, Any]:
    """Return keyword arguments for uvicorn.run or uvicorn.Config."""
    return {
        # These two keep an idle socket at a third of the default memory.
        "ws": "websockets-sansio",
        "ws_per_message_deflate": False,
        "ws_max_size": MAX_MESSAGE_BYTES,
        # Engine.IO has its own heartbeat.
        "ws_ping_interval": None,
        "forwarded_allow_ips": settings.trusted_proxies,
        "server_header": False,
        # uvicorn's access log holds client addresses and query strings.
        "access_log": False,
        "log_config": None,
        # With the default of 5 s, a busy machine kills each new worker during its imports.
        "timeout_worker_healthcheck": WORKER_TIMEOUT_SECONDS,
        "timeout_keep_alive": KEEP_ALIVE_SECONDS,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_SECONDS,
    }
