from tests.support.factory import HELSINKI
from tests.support.rides import create_offer, create_request, create_trip
from tests.support.servers import wait_until
from tests.trips.steps import create_booking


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

    await client.wait_until_disconnected()
    assert other_server.events.list_local_sids(None) == []


async def test_presence_follows_a_socket_on_another_worker(server, other_server, rider):
    async def is_disconnected():
        return not await server.events.is_connected(rider.id)

    client = await other_server.connect(rider)
    assert await wait_until(lambda: server.events.is_connected(rider.id))

    await client.disconnect()

    assert await wait_until(is_disconnected)


async def test_writes_succeed_while_redis_is_frozen(redis, rider, driver, clock):
    redis.freeze()

    assert (await create_booking(rider, driver, clock))["status"] == "assigned"


async def test_local_events_arrive_while_redis_is_down(redis, server, rider, driver):
    client = await server.connect(driver)
    await redis.stop()

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_redis_restart_makes_clients_reconnect(redis, other_server, rider):
    client = await other_server.connect(rider)

    await redis.stop()
    await redis.start()

    await client.wait_until_disconnected()
    assert other_server.events.list_local_sids(None) == []


async def test_events_cross_workers_after_a_redis_restart(redis, other_server, rider, driver):
    old_client = await other_server.connect(driver)
    await redis.stop()
    await redis.start()
    await old_client.wait_until_disconnected()
    client = await other_server.connect(driver)

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]
