import asyncio
import gc
import logging
import os
from collections.abc import Awaitable, Callable
from tempfile import TemporaryDirectory
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from kyytitori.core.database import DATABASE_ERRORS, Database
from kyytitori.core.logging import configure_logging
from kyytitori.core.metrics import MULTIPROCESS_DIRECTORY_VARIABLE
from kyytitori.core.migrations import upgrade_schema
from kyytitori.core.settings import DatabaseSettings, Settings, describe_settings_error
from kyytitori.main import build_gateways, build_uvicorn_options, create_app
from kyytitori.services.operators import add_operator
from kyytitori.services.place_import import load_bundled_places

logger = logging.getLogger(__name__)

# Open sockets are long-lived objects, so frequent full collections would pause for nothing.
GC_THRESHOLDS = (20_000, 20, 100)

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")

app = typer.Typer(
    help="The Kyytitori API server. Settings are environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
operators_app = typer.Typer(help="Manage platform operators.", no_args_is_help=True)
places_app = typer.Typer(help="Manage the address data.", no_args_is_help=True)
app.add_typer(operators_app, name="operators")
app.add_typer(places_app, name="places")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(describe_settings_error(error))


def run_with_database(command: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    database = Database(str(load_settings(DatabaseSettings).database_url))

    async def run_command() -> ResultT:
        try:
            await require_connection(database)
            return await command(database)
        finally:
            await database.dispose()

    return asyncio.run(run_command())


async def require_connection(database: Database) -> None:
    try:
        await (await database.engine.connect()).close()
    except DATABASE_ERRORS as error:
        exit_with_error(f"cannot connect to DATABASE_URL: {error or type(error).__name__}")


def create_worker_app() -> FastAPI:
    """Called by uvicorn in each worker process."""
    settings = Settings()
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


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the schema, and load the bundled places into an empty database."""

    async def migrate(database: Database) -> None:
        await upgrade_schema(database.engine)
        await load_bundled_places(database)

    run_with_database(migrate)
    typer.echo("The database is up to date.")


@operators_app.command("add")
def create_operator(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    try:
        is_new = run_with_database(lambda database: add_operator(database, email))
    except ValueError:
        exit_with_error(f"{email!r} is not a valid email address")
    typer.echo("Added the operator." if is_new else "The operator already exists.")
