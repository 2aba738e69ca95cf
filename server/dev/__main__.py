"""The development server: `python -m dev prepare`, then `python -m dev serve`."""

import asyncio
import secrets
from dataclasses import replace
from pathlib import Path
from typing import Annotated, Any

import asyncpg
import typer
from fastapi import Body

from dev.databases import build_database_url, create_missing_database, prepare_database
from dev.demo.accounts import LOGINS
from dev.demo.load import load_demo_data
from dev.local_server import build_local_settings, create_local_server
from dev.mail_sink import MailSink
from dev.simulation import Simulation
from dev.stand_ins import LoggingPushGateway
from kyytitori.core.clock import SystemClock
from kyytitori.core.database import Database
from kyytitori.main import build_gateways, create_app

DATABASE_NAME = "kyytitori_dev"
PORT = 8000
# Outside the repository, because Metro serves every project file.
STATE_DIRECTORY = Path(typer.get_app_dir("kyytitori-dev"))

app = typer.Typer(add_completion=False)


async def prepare_dev_database() -> None:
    await create_missing_database(DATABASE_NAME)
    database = Database(build_database_url(DATABASE_NAME))
    await prepare_database(database)
    await load_demo_data(database, now=SystemClock().now())
    await database.dispose()


def load_jwt_secret() -> str:
    path = STATE_DIRECTORY / "jwt_secret"
    if not path.exists():
        STATE_DIRECTORY.mkdir(mode=0o700, parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


async def run_dev_server(host: str) -> None:
    mail_sink = MailSink()
    mail_sink.controller.start()
    settings = build_local_settings(
        database_url=build_database_url(DATABASE_NAME),
        port=PORT,
        mail_sink=mail_sink,
        jwt_secret=load_jwt_secret(),
        storage_directory=STATE_DIRECTORY / "storage",
    )
    gateways = build_gateways(settings)
    api = create_app(settings, replace(gateways, push=LoggingPushGateway(gateways.events)))
    simulation = Simulation(api.state.runtime, mail_sink)

    @api.get("/dev/status")
    async def get_status() -> dict[str, Any]:
        mails = list(mail_sink.mails)
        return {"logins": LOGINS, "isSimulating": simulation.is_enabled, "mails": mails}

    @api.put("/dev/simulation")
    async def switch_simulation(
        is_enabled: Annotated[bool, Body(embed=True, alias="isEnabled")],
    ) -> None:
        simulation.is_enabled = is_enabled

    server = create_local_server(api, settings, host=host, port=PORT)

    async def simulate_after_startup() -> None:
        while not server.started:  # noqa: ASYNC110 - uvicorn has no start-up event
            await asyncio.sleep(0.1)
        await simulation.run()

    simulation_task = asyncio.create_task(simulate_after_startup())
    try:
        await server.serve()
    finally:
        simulation_task.cancel()
        mail_sink.controller.stop()


@app.command()
def prepare() -> None:
    """Create and migrate the development database, and load places and demo data."""
    try:
        asyncio.run(prepare_dev_database())
    except (OSError, asyncpg.PostgresError) as error:
        typer.echo(
            f"Cannot use PostgreSQL ({error}): start it, or set"
            " DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432 (a role with CREATEDB).",
            err=True,
        )
        raise typer.Exit(1) from error
    typer.echo("Test logins (their codes appear here and in the preview):")
    for role, email in LOGINS.items():
        typer.echo(f"  {role:<14} {email}")


@app.command()
def serve(host: str = "127.0.0.1") -> None:
    asyncio.run(run_dev_server(host))


app()
