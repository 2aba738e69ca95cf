from tests.cluster.clients import RemoteFactory, ResponseDroppingTransport
from tests.cluster.ride_load import assert_stored_once, complete_rides_during_fault
from tests.support.rides import create_trip


async def test_killed_worker_loses_and_doubles_no_write(server, retrying_factory, runtime):
    trips = await complete_rides_during_fault(retrying_factory, server.kill_busy_worker)

    await assert_stored_once(runtime, trips)


async def test_retry_after_a_dropped_response_doubles_no_write(app, server, runtime):
    factory = RemoteFactory(app, server.url, ResponseDroppingTransport())
    rider, driver = await factory.create_rider(), await factory.create_driver()

    trip = await create_trip(rider, driver, status="completed")

    assert factory.transport.failures == ["response_dropped"] * 6
    await assert_stored_once(runtime, [trip])
