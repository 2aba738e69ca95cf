import asyncio

from tests.support.responses import get_json
from tests.support.rides import create_trip, post_status
from tests.trips.steps import list_fee_amounts, post_rating, post_trip_cancellation, read_trip


def get_outcomes(responses):
    return sorted(response.json().get("code", "ok") for response in responses)


async def test_double_completion_writes_one_fee(driver, onboard_trip, runtime):
    responses = await asyncio.gather(
        *(post_status(driver, onboard_trip, "completed", finalPriceCents=3800) for _ in range(2))
    )

    assert get_outcomes(responses) == ["ok", "stale_status"]
    assert await list_fee_amounts(runtime) == [190]


async def test_double_rating_counts_once(rider, completed_trip):
    responses = await asyncio.gather(*(post_rating(rider, completed_trip) for _ in range(2)))

    assert get_outcomes(responses) == ["already_rated", "ok"]
    assert (await read_trip(rider, completed_trip))["driver"]["ratingCount"] == 1


async def test_parallel_ratings_of_one_driver_all_count(rider, driver):
    trips = [await create_trip(rider, driver, status="completed") for _ in range(3)]

    await asyncio.gather(*(post_rating(rider, trip, index + 1) for index, trip in enumerate(trips)))

    profile = get_json(await rider.get(f"/drivers/{driver.id}"))
    assert (profile["ratingAvg"], profile["ratingCount"]) == (2, 3)


async def test_cancellation_against_boarding_has_one_outcome(rider, driver, arrived_trip):
    responses = await asyncio.gather(
        post_trip_cancellation(rider, arrived_trip, "cancelledByRider"),
        post_status(driver, arrived_trip, "onboard"),
    )

    (winner,) = (response.json() for response in responses if response.is_success)
    assert get_outcomes(responses) == ["ok", "stale_status"]
    assert (await read_trip(rider, arrived_trip))["status"] == winner["status"]


async def test_both_parties_cancelling_has_one_outcome(rider, driver, trip):
    responses = await asyncio.gather(
        post_trip_cancellation(rider, trip, "cancelledByRider"),
        post_trip_cancellation(driver, trip, "cancelledByDriver"),
    )

    assert get_outcomes(responses) == ["ok", "stale_status"]
