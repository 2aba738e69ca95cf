from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kyytitori.api.error_handlers import add_error_handlers
from kyytitori.api.routers import ROUTERS
from kyytitori.core.database import Database
from kyytitori.core.settings import Settings
from kyytitori.gateways.interfaces import Gateways
from kyytitori.services.unit_of_work import Runtime


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    yield
    await runtime.database.dispose()


def create_api() -> FastAPI:
    """Create the routes without their dependencies, which is enough for the OpenAPI document."""
    app = FastAPI(title="Kyytitori", version="1.0.0", lifespan=run_lifespan, openapi_url=None)
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, gateways, Database(str(settings.database_url)))
    return app
