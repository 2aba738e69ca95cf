import asyncio
import re

import pytest
from sqlalchemy import text

from tests.cluster.processes import ApiProcess
from tests.support.rides import post_request
from tests.support.servers import wait_until

REQUEST_COUNT = 20
# No other test calls this route.
CREDITS_COUNTER = re.compile(r'_count\{method="GET",route="/places/credits",status="200"\} (.+)')
COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_locks WHERE relation = 'trip_requests'::regclass AND NOT granted "
    "AND mode = 'RowExclusiveLock'"
)


@pytest.fixture
async def own_server(database, environment, tmp_path):
    async with ApiProcess(environment, tmp_path, worker_count=2) as process:
        yield process
        await process.close_sockets()


async def test_metrics_total_all_workers(factory, anonymous, environment):
    await asyncio.gather(*(anonymous.get("/places/credits") for _ in range(REQUEST_COUNT)))
    scraper = factory.create_client(environment["METRICS_TOKEN"])

    # A worker records a request after sending its response.
    async def has_counted_every_request():
        metrics = (await scraper.get("/metrics")).text
        return CREDITS_COUNTER.findall(metrics) == [f"{REQUEST_COUNT}.0"]

    assert await wait_until(has_counted_every_request)


async def test_sigterm_lets_each_worker_finish_its_requests(own_server, runtime, rider):
    rider.base_url = own_server.url
    client = await own_server.connect(rider)

    async with runtime.begin() as uow:
        await uow.session.execute(text("LOCK TABLE trip_requests IN SHARE MODE"))
        blocked_request = asyncio.create_task(post_request(rider))
        await wait_until(lambda: uow.session.scalar(COUNT_BLOCKED_STATEMENTS))
        shutdown = asyncio.create_task(own_server.stop())
        await client.wait_until_disconnected()
    await shutdown

    assert (await blocked_request).is_success
    assert own_server.read_log().count("worker stopped") == 2
