import gc
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory, TemporaryFile
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from kyytitori.cli.common import exit_with_error, load_settings, run_with_database
from kyytitori.core.database import Database
from kyytitori.core.logging import configure_logging
from kyytitori.core.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from kyytitori.core.migrations import has_pending_migrations, upgrade_schema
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


def require_writable_storage(directory: Path) -> None:
    try:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        exit_with_error(f"cannot write to STORAGE_DIRECTORY: {error.strerror}")


async def require_current_schema(database: Database) -> None:
    async with database.engine.connect() as connection:
        if await connection.run_sync(has_pending_migrations):
            exit_with_error("DATABASE_URL has pending migrations; run `kyytitori migrate` first")


@contextmanager
def share_worker_metrics() -> Iterator[None]:
    with TemporaryDirectory(prefix="kyytitori-metrics-") as directory:
        os.environ[MULTIPROCESS_DIRECTORY_VARIABLE] = directory
        yield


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
    require_writable_storage(settings.storage_directory)
    run_with_database(require_current_schema)
    configure_logging(settings.log_level)
    logger.info("starting on %s:%d with workers=%d", host, port, workers)
    with share_worker_metrics() if workers > 1 else nullcontext():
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
