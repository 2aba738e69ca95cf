import asyncio
import os
import sys
from pathlib import Path

import pytest
from httpx import AsyncClient

from kyytitori.main import WORKER_TIMEOUT_SECONDS
from tests.support.servers import find_free_port

METRICS_TOKEN = "metrics-token-of-at-least-32-characters"
REQUEST_COUNT = 20


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
async def process(database, environment, redis, port):
    """The console script with two workers."""
    variables = environment | {"REDIS_URL": redis.url, "METRICS_TOKEN": METRICS_TOKEN}
    process = await asyncio.create_subprocess_exec(
        Path(sys.executable).with_name("kyytitori"),
        *f"serve --workers 2 --port {port}".split(),
        env=os.environ | variables,
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
            for _ in range(2):
                await process.stdout.readuntil(b"worker started")
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.communicate()


async def send_request(port, path):
    """Each request opens a connection, so either worker can accept it."""
    async with AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
        return await client.get(path, headers={"Authorization": f"Bearer {METRICS_TOKEN}"})


async def test_metrics_total_all_workers(process, port):
    await asyncio.gather(*(send_request(port, "/health") for _ in range(REQUEST_COUNT)))

    metrics = (await send_request(port, "/metrics")).text

    assert f'_count{{method="GET",route="/health",status="200"}} {REQUEST_COUNT}.0' in metrics


async def test_sigterm_stops_each_worker_gracefully(process):
    process.terminate()

    output, _ = await process.communicate()

    assert output.count(b"worker stopped") == 2
