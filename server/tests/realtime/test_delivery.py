from kyytitori.schemas.positions import PositionReport
from tests.support.factory import HELSINKI
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, create_trip
from tests.support.servers import run_server

MARKER = PositionReport(lat=0, lng=0)


async def list_event_names(server, actor, client):
    """Events arrive in order, so every earlier one precedes the marker."""
    await server.events.publish("request:closed", MARKER, user_ids=[actor.id])
    await client.wait_for_event("request:closed")
    return {name for name, payloads in client.payloads.items() if payloads} - {"request:closed"}


async def test_request_reaches_a_matching_driver(server, rider, driver):
    client = await server.connect(driver)

    request = await create_request(rider)

    assert (await client.wait_for_event("request:new"))["id"] == request["id"]


async def test_offer_reaches_a_rider_who_connected_before_the_request(server, rider, driver):
    client = await server.connect(rider)

    offer = await create_offer(driver, await create_request(rider))

    assert (await client.wait_for_event("offer:new"))["id"] == offer["id"]


async def test_offer_reaches_a_rider_who_connected_after_the_request(server, rider, driver):
    request = await create_request(rider)
    client = await server.connect(rider)

    offer = await create_offer(driver, request)

    assert (await client.wait_for_event("offer:new"))["id"] == offer["id"]


async def test_competing_driver_receives_no_offer(server, factory, rider, driver):
    competitor = await factory.create_driver()
    client = await server.connect(competitor)

    await create_offer(driver, await create_request(rider))

    assert await list_event_names(server, competitor, client) == {"request:new"}


async def test_outsider_receives_nothing_of_a_ride(server, factory, rider, driver):
    outsider = await factory.create_rider()
    client = await server.connect(outsider)

    await create_trip(rider, driver, status="completed")

    assert await list_event_names(server, outsider, client) == set()


async def test_event_without_recipients_is_not_broadcast(server, rider):
    client = await server.connect(rider)

    await server.events.publish("trip:status", MARKER, user_ids=[])

    assert await list_event_names(server, rider, client) == set()


async def test_position_reaches_the_rider(server, rider, driver):
    trip = await create_trip(rider, driver)
    rider_client, driver_client = await server.connect(rider), await server.connect(driver)

    await driver_client.emit("driver:position", HELSINKI._asdict())

    position = await rider_client.wait_for_event("driver:position")
    assert (position["tripId"], position["lat"]) == (trip["id"], HELSINKI.lat)


async def test_shutdown_writes_the_buffered_positions(settings, driver, clock, mail):
    async with run_server(settings, clock=clock, mail=mail) as server:
        client = await server.connect(driver)
        await client.call("driver:position", HELSINKI._asdict())

    assert get_json(await driver.get("/me/driver"))["lastLat"] == HELSINKI.lat
