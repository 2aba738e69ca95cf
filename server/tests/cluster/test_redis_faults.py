from tests.cluster.ride_load import assert_stored_once, complete_rides_during_fault
from tests.support.rides import create_request, create_trip
from tests.support.servers import wait_until


async def test_no_write_fails_when_redis_stops(redis, retrying_factory, runtime):
    trips = await complete_rides_during_fault(retrying_factory, redis.stop)

    assert retrying_factory.transport.failures == []
    await assert_stored_once(runtime, trips)


async def test_writes_succeed_while_redis_is_frozen(redis, rider, driver):
    redis.freeze()
    try:
        trip = await create_trip(rider, driver, status="completed")
    finally:
        await redis.stop()

    assert trip["status"] == "completed"


async def test_local_events_arrive_while_redis_is_down(redis, other_server, rider, driver):
    client = await other_server.connect(driver)
    rider.base_url = other_server.url
    await redis.stop()

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_redis_restart_makes_clients_reconnect(redis, other_server, rider):
    client = await other_server.connect(rider)

    await redis.stop()
    await redis.start()

    assert await wait_until(lambda: not client.connected)


async def test_events_cross_workers_after_a_redis_restart(redis, other_server, rider, driver):
    old_client = await other_server.connect(driver)
    await redis.stop()
    await redis.start()
    await old_client.wait_until_disconnected()
    client = await other_server.connect(driver)

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]
