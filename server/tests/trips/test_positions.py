import asyncio

import pytest

from kyytitori.core.geometry import Point
from kyytitori.models.drivers import Driver
from kyytitori.repositories.locks import lock_row
from kyytitori.services.positions import PositionBatcher
from tests.support.factory import HELSINKI, HYVINKAA, PASILA, TAMPERE
from tests.support.responses import get_json
from tests.support.rides import create_trip, patch_position


@pytest.fixture
def batcher(runtime):
    return PositionBatcher(runtime)


async def report_position(batcher, driver, point):
    batcher.add(driver.id, point)
    await batcher.flush()


async def read_position(driver):
    settings = get_json(await driver.get("/me/driver"))
    return Point(settings["lastLat"], settings["lastLng"])


async def end_availability(driver):
    get_json(await driver.patch("/me/driver", json={"available": False}))


async def test_batch_stores_each_drivers_latest_position(factory, driver, batcher):
    other_driver = await factory.create_driver()
    batcher.add(driver.id, HELSINKI)
    batcher.add(other_driver.id, TAMPERE)

    await report_position(batcher, driver, HYVINKAA)

    assert [await read_position(driver), await read_position(other_driver)] == [HYVINKAA, TAMPERE]


async def test_position_renews_last_seen_at(driver, batcher, clock):
    clock.advance(minutes=15)

    await report_position(batcher, driver, PASILA)

    assert get_json(await driver.get("/me/driver"))["lastSeenAt"] == "2027-01-15T10:15:00Z"


async def test_buffered_position_does_not_replace_a_newer_one(driver, batcher, clock):
    batcher.add(driver.id, HELSINKI)
    clock.advance(seconds=1)
    await patch_position(driver, TAMPERE)

    await batcher.flush()

    assert await read_position(driver) == TAMPERE


async def test_riders_position_does_not_affect_the_batch(rider, driver, batcher):
    batcher.add(rider.id, TAMPERE)

    await report_position(batcher, driver, HELSINKI)

    assert await read_position(driver) == HELSINKI


async def test_unavailable_driver_with_a_booking_is_not_tracked(driver, booking, batcher):
    await end_availability(driver)

    await report_position(batcher, driver, HELSINKI)

    assert await read_position(driver) == PASILA


async def test_unavailable_driver_is_tracked_during_an_active_trip(driver, trip, batcher):
    await end_availability(driver)

    await report_position(batcher, driver, HELSINKI)

    assert await read_position(driver) == HELSINKI


async def test_locked_driver_is_written_by_the_next_batch(driver, batcher, runtime):
    async with runtime.begin() as uow:
        await lock_row(uow.session, Driver, driver.id)
        await report_position(batcher, driver, HELSINKI)

    await batcher.flush()

    assert await read_position(driver) == HELSINKI


async def test_cancelled_batch_is_written_by_the_next_one(driver, batcher):
    batcher.add(driver.id, HELSINKI)
    cancelled_flush = asyncio.create_task(batcher.flush())
    await asyncio.sleep(0)
    cancelled_flush.cancel()

    await batcher.flush()

    assert await read_position(driver) == HELSINKI


@pytest.mark.parametrize(("km_away", "expected_lat"), [(1.9, None), (2.1, TAMPERE.lat)])
async def test_return_to_clears_within_two_km(factory, batcher, km_away, expected_lat):
    driver = await factory.create_driver(return_to_lat=TAMPERE.lat, return_to_lng=TAMPERE.lng)

    await report_position(batcher, driver, Point(TAMPERE.lat - km_away / 111.195, TAMPERE.lng))

    assert get_json(await driver.get("/me/driver"))["returnToLat"] == expected_lat


async def test_position_is_forwarded_to_the_rider_with_an_eta(rider, driver, trip, batcher, events):
    await report_position(batcher, driver, HYVINKAA)

    (position,) = events.get_payloads("driver:position", rider.id)
    assert (position["tripId"], position["lat"], position["etaMin"]) == (trip["id"], 60.70822, 64)


async def test_position_is_not_forwarded_for_a_booking(rider, driver, booking, batcher, events):
    await report_position(batcher, driver, HELSINKI)

    assert events.get_payloads("driver:position", rider.id) == []


async def test_only_the_rider_on_board_gets_the_position(
    factory, driver, booking, batcher, clock, events
):
    passenger = await factory.create_rider()
    await create_trip(passenger, driver, status="onboard")
    clock.advance(hours=4, minutes=30)
    events.events.clear()

    await report_position(batcher, driver, HELSINKI)

    assert [event.user_ids for event in events.events] == [{passenger.id}]


async def test_stuck_trip_stops_forwarding(rider, driver, onboard_trip, batcher, clock, events):
    clock.advance(hours=24, minutes=8)

    await report_position(batcher, driver, HELSINKI)

    assert events.get_payloads("driver:position", rider.id) == []
