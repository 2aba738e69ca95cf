import asyncio

import pytest

from kyytitori.gateways.paced_manager import SOCKETS_PER_LOOP_ITERATION
from kyytitori.schemas.positions import PositionReport
from tests.support.rides import create_request
from tests.support.servers import wait_until

PAYLOAD = PositionReport(lat=0, lng=0)


async def list_arrival_order(server, user, event_names):
    client = await server.connect(user)
    for name in event_names:
        await server.events.publish(name, PAYLOAD, user_ids=[user.id])
    await wait_until(lambda: len(client.payloads) == len(set(event_names)))
    return list(client.payloads)


async def test_request_reaches_more_drivers_than_one_loop_iteration_sends_to(
    server, factory, rider
):
    drivers = [await factory.create_driver() for _ in range(SOCKETS_PER_LOOP_ITERATION + 1)]
    clients = [await server.connect(driver) for driver in drivers]

    request = await create_request(rider)

    for client in clients:
        assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_new_request_overtakes_a_queued_closure(server, driver):
    names = await list_arrival_order(server, driver, ["request:closed", "request:new"])

    assert names == ["request:new", "request:closed"]


async def test_closure_does_not_overtake_a_queued_request(server, driver):
    names = await list_arrival_order(server, driver, ["request:new", "request:closed"])

    assert names == ["request:new", "request:closed"]


async def test_other_event_does_not_wait_for_a_bulk_backlog(server, driver):
    backlog = [*["request:new"] * 20 * SOCKETS_PER_LOOP_ITERATION, "request:closed"]

    names = await list_arrival_order(server, driver, [*backlog, "trip:status"])

    assert names.index("trip:status") < names.index("request:closed")


async def test_bulk_event_does_not_overtake_an_earlier_event(server, rider):
    names = await list_arrival_order(server, rider, ["trip:status", "request:closed"])

    assert names == ["trip:status", "request:closed"]


async def block_forever(message):
    await asyncio.Event().wait()


async def raise_disconnection(message):
    raise ConnectionResetError


async def raise_unexpected_error(message):
    raise ValueError


@pytest.mark.parametrize("send", [block_forever, raise_disconnection, raise_unexpected_error])
async def test_faulty_socket_does_not_stop_later_events(server, factory, driver, send):
    await server.connect(driver)
    (faulty_sid,) = server.events.list_local_sids(None)
    server.events.server.get_environ(faulty_sid)["asgi.send"] = send
    other_driver = await factory.create_driver()
    await server.events.publish("request:new", PAYLOAD, user_ids=[driver.id])

    assert await list_arrival_order(server, other_driver, ["request:new"]) == ["request:new"]
