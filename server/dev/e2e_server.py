"""The server of one Playwright worker: a temporary database and routes that control it.

It prints its address, and stops when its standard input closes.
"""

import asyncio
import secrets
import sys
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import FastAPI

from dev.databases import create_temporary_database, delete_user_data, prepare_database
from dev.demo.load import load_demo_data
from dev.local_server import build_local_settings, create_local_server
from dev.mail_sink import MailSink, ReceivedMail, find_free_port
from dev.stand_ins import AdjustableClock
from kyytitori.jobs import run_all_jobs
from kyytitori.main import build_gateways, create_app
from kyytitori.services.operators import add_operator
from kyytitori.services.unit_of_work import Runtime


def add_control_routes(app: FastAPI, clock: AdjustableClock, mail_sink: MailSink) -> None:
    runtime: Runtime = app.state.runtime

    @app.post("/dev/reset")
    async def reset_state() -> None:
        clock.offset = timedelta()
        clock.frozen_time = None
        mail_sink.mails.clear()
        await delete_user_data(runtime.database)

    @app.post("/dev/demo-data")
    async def add_demo_data() -> None:
        await load_demo_data(runtime.database, now=clock.now())
        await run_all_jobs(runtime)

    @app.post("/dev/operators")
    async def create_operator(email: str) -> None:
        await add_operator(runtime.database, email)

    @app.post("/dev/clock")
    async def advance_clock(minutes: float) -> str:
        clock.offset += timedelta(minutes=minutes)
        await run_all_jobs(runtime)
        return clock.now().isoformat()

    @app.post("/dev/clock/freeze")
    async def freeze_clock() -> None:
        clock.frozen_time = clock.now() - clock.offset

    @app.get("/dev/mails")
    async def list_mails() -> list[ReceivedMail]:
        return list(mail_sink.mails)


async def run_e2e_server(storage_directory: Path) -> None:
    mail_sink = MailSink(is_quiet=True)
    mail_sink.controller.start()
    clock = AdjustableClock()
    port = find_free_port()
    async with create_temporary_database() as database_url:
        settings = build_local_settings(
            database_url=database_url,
            port=port,
            mail_sink=mail_sink,
            jwt_secret=secrets.token_hex(32),
            storage_directory=storage_directory,
        )
        app = create_app(settings, replace(build_gateways(settings), clock=clock))
        add_control_routes(app, clock, mail_sink)
        await prepare_database(app.state.runtime.database)
        server = create_local_server(app, settings, host="127.0.0.1", port=port)
        serving = asyncio.create_task(server.serve())
        print(settings.public_url, flush=True)
        await asyncio.to_thread(sys.stdin.read)
        server.should_exit = True
        await serving


if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        asyncio.run(run_e2e_server(Path(directory)))
