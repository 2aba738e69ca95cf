import asyncio

import pytest

from kyytitori.gateways.redis_events import RedisEventPublisher
from kyytitori.models.fees import FeeEntry
from kyytitori.models.mail import QueuedMail
from kyytitori.models.statements import Statement
from kyytitori.services.rate_limits import record_rate_limit_event
from kyytitori.services.sign_in_codes import MAX_HOURLY_CODES_PER_IP_ADDRESS
from tests.cluster.clients import RemoteFactory
from tests.cluster.processes import ApiProcess
from tests.support.accounts import post_code
from tests.support.factory import HELSINKI
from tests.support.rides import create_offer, create_request, create_trip
from tests.support.rows import count_rows, list_rows, update_rows
from tests.support.servers import wait_until

LIMITED_ADDRESS = "198.51.100.7"


@pytest.fixture
def other_anonymous(app, other_server):
    return RemoteFactory(app, other_server.url).create_client()


@pytest.fixture
async def limited_address(runtime):
    """A client address that has used up its sign-in codes."""
    async with runtime.begin() as uow:
        for _ in range(MAX_HOURLY_CODES_PER_IP_ADDRESS):
            record_rate_limit_event(uow, f"code-ip:{LIMITED_ADDRESS}")
    return LIMITED_ADDRESS


async def test_request_reaches_a_driver_on_another_worker(other_server, rider, driver):
    client = await other_server.connect(driver)

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_offer_reaches_a_rider_on_another_worker(other_server, rider, driver):
    client = await other_server.connect(rider)

    offer = await create_offer(driver, await create_request(rider))

    assert (await client.wait_for_event("offer:new"))["id"] == offer["id"]


async def test_position_reaches_a_rider_on_another_worker(server, other_server, rider, driver):
    await create_trip(rider, driver)
    rider_client, driver_client = await server.connect(rider), await other_server.connect(driver)

    await driver_client.emit("driver:position", HELSINKI._asdict())

    assert (await rider_client.wait_for_event("driver:position"))["lat"] == HELSINKI.lat


async def test_sign_out_closes_a_socket_on_another_worker(other_server, rider):
    client = await other_server.connect(rider)

    await rider.post("/auth/logout")

    assert await wait_until(lambda: not client.connected)


async def test_signed_out_token_is_refused_by_another_worker(other_server, rider):
    await rider.get(f"{other_server.url}/me")

    await rider.post("/auth/logout")

    assert (await rider.get(f"{other_server.url}/me")).status_code == 401


async def test_presence_follows_a_socket_on_another_worker(redis, other_server, rider):
    async def is_disconnected():
        return not await events.is_connected(rider.id)

    events = RedisEventPublisher(redis.url)
    async with events.run():
        client = await other_server.connect(rider)
        assert await wait_until(lambda: events.is_connected(rider.id))

        await client.disconnect()

        assert await wait_until(is_disconnected)


async def test_rate_limit_is_shared_by_the_workers(anonymous, other_anonymous):
    responses = await asyncio.gather(*map(post_code, [anonymous, other_anonymous] * 3))

    assert sorted(response.status_code for response in responses) == [204] + [429] * 5


async def test_address_from_a_trusted_proxy_is_used(anonymous, limited_address):
    anonymous.headers["X-Forwarded-For"] = limited_address

    assert (await post_code(anonymous)).status_code == 429


async def test_address_from_an_untrusted_peer_is_ignored(other_anonymous, limited_address):
    other_anonymous.headers["X-Forwarded-For"] = limited_address

    assert (await post_code(other_anonymous)).status_code == 204


async def test_two_workers_issue_and_mail_each_statement_once(
    factory, runtime, rider, smtp, environment, tmp_path
):
    async def has_delivered_all_mail():
        return len(smtp.mails) >= 3 and await count_rows(runtime, QueuedMail) == 0

    for _ in range(3):
        await create_trip(rider, await factory.create_driver(), status="completed")
    await update_rows(runtime, FeeEntry, month="2026-01")

    # Each worker runs every job when it starts.
    async with ApiProcess(environment, tmp_path, worker_count=2):
        await wait_until(has_delivered_all_mail)

    statements = await list_rows(runtime, Statement)
    assert sorted(statement.number for statement in statements) == [1001, 1002, 1003]
    assert len(smtp.mails) == 3
