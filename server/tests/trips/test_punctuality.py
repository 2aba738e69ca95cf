import pytest

from kyytitori.core.geometry import Point
from kyytitori.services import punctuality
from kyytitori.services.trip_closure import close_stuck_trip
from tests.support.factory import HELSINKI
from tests.support.responses import get_json
from tests.support.rides import create_trip, patch_position, post_status
from tests.trips.steps import post_trip_cancellation


async def read_shares(driver):
    profile = get_json(await driver.get(f"/drivers/{driver.id}"))
    return profile["onTimePercent"], profile["cancelledPercent"]


async def finish_trip(driver, trip):
    for status in ("arrived", "onboard", "completed"):
        get_json(await post_status(driver, trip, status, finalPriceCents=3800))


@pytest.fixture
async def tenth_trip(rider, driver, clock):
    """An assigned trip, promised in 8 minutes, of a driver with nine punctual trips."""
    await patch_position(driver, HELSINKI)
    for _ in range(9):
        await create_trip(rider, driver, status="completed")
    clock.advance(seconds=1)
    return await create_trip(rider, driver)


async def test_shares_are_hidden_below_ten_trips(driver, tenth_trip):
    assert await read_shares(driver) == (None, None)


@pytest.mark.parametrize(("seconds_late", "expected_percent"), [(180, 100), (181, 90)])
async def test_arrival_is_on_time_within_three_minutes(
    driver, tenth_trip, clock, seconds_late, expected_percent
):
    clock.advance(minutes=8, seconds=seconds_late)

    await finish_trip(driver, tenth_trip)

    assert await read_shares(driver) == (expected_percent, 0)


@pytest.mark.parametrize(("metres_away", "expected_percent"), [(290, 100), (310, 90)])
async def test_arrival_is_on_time_within_300_metres(
    driver, tenth_trip, metres_away, expected_percent
):
    await patch_position(driver, Point(HELSINKI.lat + metres_away / 111_195, HELSINKI.lng))

    await finish_trip(driver, tenth_trip)

    assert await read_shares(driver) == (expected_percent, 0)


async def test_driver_cancellation_counts(driver, tenth_trip):
    await post_trip_cancellation(driver, tenth_trip, "cancelledByDriver")

    assert await read_shares(driver) == (90, 10)


async def test_platform_cancellation_does_not_count(driver, tenth_trip, runtime):
    async with runtime.begin() as uow:
        await close_stuck_trip(uow, tenth_trip["id"], final_price_cents=None)

    assert await read_shares(driver) == (None, None)


async def test_rider_cancellation_before_the_promise_does_not_count(rider, driver, tenth_trip):
    get_json(await post_trip_cancellation(rider, tenth_trip, "cancelledByRider"))

    assert await read_shares(driver) == (None, None)


async def test_rider_cancellation_of_a_late_taxi_counts_as_late(rider, driver, tenth_trip, clock):
    clock.advance(minutes=12)

    await post_trip_cancellation(rider, tenth_trip, "cancelledByRider")

    assert await read_shares(driver) == (90, 0)


async def test_rider_cancellation_after_a_punctual_arrival_counts(rider, driver, tenth_trip):
    arrived_trip = get_json(await post_status(driver, tenth_trip, "arrived"))

    await post_trip_cancellation(rider, arrived_trip, "cancelledByRider")

    assert await read_shares(driver) == (100, 0)


async def test_only_the_latest_trips_count(rider, driver, tenth_trip, clock, monkeypatch):
    monkeypatch.setattr(punctuality, "MAX_TRIP_COUNT", 10)
    await post_trip_cancellation(driver, tenth_trip, "cancelledByDriver")

    await post_trip_cancellation(driver, await create_trip(rider, driver), "cancelledByDriver")

    assert await read_shares(driver) == (80, 20)
