from unittest.mock import DEFAULT, AsyncMock

import pytest

from kyytitori.gateways import paced_manager
from kyytitori.gateways.paced_manager import PACKETS_PER_BATCH
from kyytitori.schemas.positions import PositionReport
from tests.support.rides import create_request
from tests.support.servers import wait_until

PAYLOAD = PositionReport(lat=0, lng=0)


@pytest.fixture
async def many_clients(server, driver):
    """More sockets of `driver` than one batch holds."""
    return [await server.connect(driver) for _ in range(PACKETS_PER_BATCH + 1)]


@pytest.fixture
def unlimited_closure_delay(monkeypatch):
    monkeypatch.setattr(paced_manager, "MAX_CLOSURE_DELAY_SECONDS", 3600)


async def publish_events(server, user, event_names):
    for name in event_names:
        await server.events.publish(name, PAYLOAD, user_ids=[user.id])


async def list_arrival_order(client, *, event_count):
    await wait_until(lambda: len(client.payloads) == event_count)
    return list(client.payloads)


async def test_request_reaches_more_sockets_than_one_batch_holds(many_clients, rider):
    request = await create_request(rider)

    for client in many_clients:
        assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_closure_for_many_sockets_arrives_without_a_later_request(
    server, driver, many_clients
):
    await publish_events(server, driver, ["request:closed"])

    for client in many_clients:
        assert await client.wait_for_event("request:closed") == PAYLOAD.model_dump()


async def test_delayed_closure_is_sent_with_the_next_request(
    server, driver, many_clients, unlimited_closure_delay
):
    await publish_events(server, driver, ["request:closed", "request:new"])

    names = await list_arrival_order(many_clients[0], event_count=2)
    assert names == ["request:closed", "request:new"]


async def test_closure_for_one_socket_is_not_delayed(server, rider, unlimited_closure_delay):
    client = await server.connect(rider)

    await publish_events(server, rider, ["request:closed"])

    assert await client.wait_for_event("request:closed") == PAYLOAD.model_dump()


async def test_closure_does_not_overtake_a_queued_request(server, driver):
    client = await server.connect(driver)

    await publish_events(server, driver, ["request:new", "request:closed"])

    assert await list_arrival_order(client, event_count=2) == ["request:new", "request:closed"]


async def test_events_that_share_an_outbox_arrive_once(server, driver):
    client = await server.connect(driver)
    await publish_events(server, driver, ["request:new", "request:closed"])
    await client.wait_for_event("request:closed")

    await publish_events(server, driver, ["request:expired"])

    await client.wait_for_event("request:expired")
    assert [len(payloads) for payloads in client.payloads.values()] == [1, 1, 1]


async def test_other_event_does_not_wait_for_queued_bulk_events(server, driver):
    client = await server.connect(driver)

    await publish_events(server, driver, ["request:new", "trip:status"])

    assert await list_arrival_order(client, event_count=2) == ["trip:status", "request:new"]


async def test_bulk_event_does_not_overtake_an_earlier_event(server, rider):
    client = await server.connect(rider)

    await publish_events(server, rider, ["trip:status", "request:closed"])

    assert await list_arrival_order(client, event_count=2) == ["trip:status", "request:closed"]


async def test_faulty_socket_does_not_stop_later_events(server, rider, driver, monkeypatch):
    await server.connect(driver)
    client = await server.connect(rider)
    engine_io = server.events.server.eio
    failing_once = AsyncMock(wraps=engine_io.send, side_effect=[OSError, DEFAULT])
    monkeypatch.setattr(engine_io, "send", failing_once)

    await publish_events(server, driver, ["request:new"])
    await publish_events(server, rider, ["request:closed"])

    assert await client.wait_for_event("request:closed") == PAYLOAD.model_dump()
