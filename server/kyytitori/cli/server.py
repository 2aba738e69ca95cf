import gc
import logging
import os
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from kyytitori.cli.common import exit_with_error, load_settings, run_with_database
from kyytitori.core.database import Database
from kyytitori.core.logging import configure_logging
from kyytitori.core.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from kyytitori.core.migrations import upgrade_schema
from kyytitori.core.settings import Settings
from kyytitori.main import build_gateways, build_uvicorn_options, create_app
from kyytitori.services.place_import import load_bundled_places

logger = logging.getLogger(__name__)

# Open sockets are long-lived objects, so frequent full collections would pause for nothing.
GC_THRESHOLDS = (20_000, 20, 100)

app = typer.Typer()


def create_worker_app() -> FastAPI:
    """Called by uvicorn in each worker process."""
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    worker_app = create_app(settings, build_gateways(settings))
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    return worker_app


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the HTTP API, Socket.IO and the scheduled jobs."""
    settings = load_settings(Settings)
    if workers > 1 and settings.redis_url is None:
        exit_with_error("--workers above 1 needs REDIS_URL, which carries events between workers")
    configure_logging(settings.log_level)
    logger.info("starting on %s:%d with workers=%d", host, port, workers)
    with TemporaryDirectory(prefix="kyytitori-metrics-") as metrics_directory:
        if workers > 1:
            os.environ[MULTIPROCESS_DIRECTORY_VARIABLE] = metrics_directory
        uvicorn.run(
            f"{__name__}:{create_worker_app.__name__}",
            factory=True,
            host=host,
            port=port,
            workers=workers,
            **build_uvicorn_options(settings),
        )


async def upgrade_database(database: Database) -> None:
    await upgrade_schema(database.engine)
    await load_bundled_places(database)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the schema, and load the bundled places into an empty database."""
    run_with_database(upgrade_database)
    typer.echo("The database is up to date.")
