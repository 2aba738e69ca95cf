"""The PostgreSQL, Redis and SMTP servers of the test run."""

import os
import shutil
import signal
from contextlib import asynccontextmanager
from pathlib import Path
from subprocess import check_output
from tempfile import TemporaryDirectory
from uuid import uuid4

from aiosmtpd.controller import Controller
from redis.asyncio import Redis

from dev.mail_sink import MailSink, find_free_port
from kyytitori.gateways.redis_manager import CHANNEL
from tests.cluster.processes import ServerProcess, run_command
from tests.support.servers import WAIT_TIMEOUT_SECONDS, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    """Debian keeps the server's programs outside PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().with_name(name)
    return Path(check_output(["pg_config", "--bindir"], text=True).strip(), name)


class PostgresProcess(ServerProcess):
    ready_message = "database system is ready to accept connections"
    # An immediate shutdown writes no checkpoint, so each restart is a crash recovery.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory):
        self._port = find_free_port()
        command = [find_postgres_program("postgres"), "-D", "data", "-h", "127.0.0.1"]
        # fsync protects against a crash of the machine, not of the process.
        settings = [f"--port={self._port}", "--unix-socket-directories=", "--fsync=off"]
        super().__init__(command + settings, directory, user=POSTGRES_USER)

    async def execute_as_superuser(self, statement):
        url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        await run_command(find_postgres_program("psql"), "--no-psqlrc", "-c", statement, url)

    async def create_database(self):
        """Return the address of an empty database whose owner has no other privilege."""
        name = f"kyytitori_{uuid4().hex}"
        await self.execute_as_superuser(f"CREATE ROLE {name} LOGIN")
        await self.execute_as_superuser(f"CREATE DATABASE {name} OWNER {name}")
        return f"postgresql://{name}@127.0.0.1:{self._port}/{name}"


@asynccontextmanager
async def run_postgres():
    # POSTGRES_USER cannot enter pytest's temporary directories.
    with TemporaryDirectory(prefix="kyytitori-postgres-") as directory:
        if POSTGRES_USER:
            shutil.chown(directory, POSTGRES_USER)
        await run_command(
            find_postgres_program("initdb"),
            *("--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C"),
            *("--no-sync", "data"),
            cwd=directory,
            user=POSTGRES_USER,
        )
        async with PostgresProcess(Path(directory)) as postgres:
            yield postgres


class RedisProcess(ServerProcess):
    ready_message = "Ready to accept connections"
    stop_signal = signal.SIGKILL

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, directory)

    async def wait_for_subscribers(self, expected_count):
        async with Redis.from_url(self.url) as client:

            async def has_subscribers():
                [(_, subscriber_count)] = await client.pubsub_numsub(CHANNEL)
                return subscriber_count >= expected_count

            await wait_until(has_subscribers)


class SmtpServer:
    """A MailSink that can be restarted on its port."""

    def __init__(self):
        self.port = find_free_port()
        self.is_running = False
        self._sink = MailSink(is_quiet=True)
        self.mails = self._sink.mails

    def start(self):
        self._controller = Controller(
            self._sink, "127.0.0.1", self.port, ready_timeout=WAIT_TIMEOUT_SECONDS
        )
        self._controller.start()
        self.is_running = True

    def stop(self):
        self._controller.stop()
        self.is_running = False
