from kyytitori.gateways.paced_manager import SOCKETS_PER_BATCH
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


async def test_request_reaches_more_drivers_than_one_batch_holds(server, factory, rider):
    drivers = [await factory.create_driver() for _ in range(SOCKETS_PER_BATCH + 1)]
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
    backlog = [*["request:new"] * 20 * SOCKETS_PER_BATCH, "request:closed"]

    names = await list_arrival_order(server, driver, [*backlog, "trip:status"])

    assert names.index("trip:status") < names.index("request:closed")


async def test_bulk_event_does_not_overtake_an_earlier_event(server, rider):
    names = await list_arrival_order(server, rider, ["trip:status", "request:closed"])

    assert names == ["trip:status", "request:closed"]
