import asyncio
import signal

import pytest
from pydantic import RedisDsn

from tests.support.servers import find_free_port, run_server


class RedisProcess:
    """A Redis server of the test's own, on a free loopback port."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        self._arguments = ["--bind", "127.0.0.1", "--port", str(port), "--dir", str(directory)]

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            "redis-server", *self._arguments, "--save", "", stdout=asyncio.subprocess.PIPE
        )
        await self._process.stdout.readuntil(b"Ready to accept connections")

    def freeze(self):
        self._process.send_signal(signal.SIGSTOP)

    async def stop(self):
        if self._process.returncode is None:
            self._process.kill()
            await self._process.wait()


@pytest.fixture
async def redis(tmp_path):
    process = RedisProcess(tmp_path)
    await process.start()
    yield process
    await process.stop()


@pytest.fixture
def settings(settings, redis):
    return settings.model_copy(update={"redis_url": RedisDsn(redis.url)})


@pytest.fixture
async def server(settings, database, clock, mail):
    """The worker that receives the HTTP requests."""
    async with run_server(settings, clock=clock, mail=mail) as server:
        yield server


@pytest.fixture
async def other_server(settings, server, clock, mail):
    async with run_server(settings, clock=clock, mail=mail) as other_server:
        yield other_server


@pytest.fixture
def factory(server):
    return server.factory
