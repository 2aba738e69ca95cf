import pytest
from sqlalchemy import update

from kyytitori.models.ratings import Rating
from tests.support.factory import PASILA
from tests.support.responses import get_error, get_json
from tests.support.rides import create_offer, create_request, create_trip, patch_position
from tests.trips.steps import post_rating, read_trip


async def read_profile(actor, driver):
    return get_json(await actor.get(f"/drivers/{driver.id}"))


async def rate_new_trip(rider, driver, stars, **fields):
    trip = await create_trip(rider, driver, status="completed")
    get_json(await post_rating(rider, trip, stars, **fields))


async def test_unrated_driver_has_no_average(driver):
    profile = await read_profile(driver, driver)

    assert (profile["ratingAvg"], profile["ratingCount"], profile["reviews"]) == (None, 0, [])


async def test_rating_closes_the_prompt_with_a_new_version(rider, completed_trip):
    rated_trip = get_json(await post_rating(rider, completed_trip))

    assert (rated_trip["ratingStars"], rated_trip["canRateUntil"]) == (4, None)
    assert rated_trip["version"] > completed_trip["version"]


async def test_average_is_the_mean_of_all_stars(rider, driver):
    for stars in (5, 4, 4):
        await rate_new_trip(rider, driver, stars)

    profile = await read_profile(rider, driver)

    assert (profile["ratingAvg"], profile["ratingCount"]) == (4.33, 3)
    assert profile["starCounts"] == [0, 0, 0, 2, 1]


@pytest.mark.parametrize("comment", ["Åsa Öhman 🚕", "<b>x</b>", "=1+1", "O'Brien"])
async def test_review_is_anonymous_text_as_typed(rider, driver, comment):
    await rate_new_trip(rider, driver, 4, comment=comment)

    (review,) = (await read_profile(driver, driver))["reviews"]

    assert review == {"id": review["id"], "stars": 4, "comment": comment, "createdOn": "2027-01-15"}


async def test_rating_with_a_blank_comment_is_listed(rider, driver):
    await rate_new_trip(rider, driver, 3, comment="  ")

    (review,) = (await read_profile(rider, driver))["reviews"]

    assert (review["stars"], review["comment"]) == (3, None)


async def test_hidden_comment_keeps_its_stars(rider, driver, runtime):
    await rate_new_trip(rider, driver, 1, comment="Rude words")
    async with runtime.begin() as uow:
        await uow.session.execute(update(Rating).values(comment_hidden=True))

    profile = await read_profile(rider, driver)

    assert (profile["ratingAvg"], profile["reviews"][0]["comment"]) == (1, None)


async def test_profile_lists_the_latest_twenty_reviews(rider, driver, clock):
    for index in range(21):
        clock.advance(minutes=1)
        await patch_position(driver, PASILA)
        await rate_new_trip(rider, driver, 5, comment=str(index))

    reviews = (await read_profile(rider, driver))["reviews"]

    assert [int(review["comment"]) for review in reviews] == list(range(20, 0, -1))


async def test_rating_sends_the_driver_no_event(rider, driver, completed_trip, events):
    events.events.clear()

    await post_rating(rider, completed_trip)

    assert [event.user_ids for event in events.events] == [{rider.id}]


async def test_trip_is_rated_once(rider, completed_trip):
    await post_rating(rider, completed_trip)

    assert get_error(await post_rating(rider, completed_trip)) == (409, "already_rated")


async def test_unfinished_trip_cannot_be_rated(rider, onboard_trip):
    assert get_error(await post_rating(rider, onboard_trip)) == (409, "trip_not_completed")


async def test_trip_can_be_rated_until_the_seventh_day_ends(rider, completed_trip, clock):
    clock.advance(days=7)

    assert (await post_rating(rider, completed_trip)).status_code == 200


async def test_trip_cannot_be_rated_after_seven_days(rider, completed_trip, clock):
    clock.advance(days=7, seconds=1)

    assert get_error(await post_rating(rider, completed_trip)) == (409, "rating_period_over")


async def test_driver_cannot_rate_their_own_trip(driver, completed_trip):
    assert get_error(await post_rating(driver, completed_trip)) == (403, "wrong_role")


async def test_outsider_cannot_rate(factory, completed_trip):
    response = await post_rating(await factory.create_rider(), completed_trip)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"comment": "x" * 501}])
async def test_rating_outside_the_limits_is_refused(rider, completed_trip, fields):
    response = await post_rating(rider, completed_trip, **fields)

    assert get_error(response) == (422, "validation_failed")


async def test_rider_reads_the_profile_of_a_driver_who_has_offered(rider, driver):
    await create_offer(driver, await create_request(rider))

    assert (await read_profile(rider, driver))["firstName"] == "Mikko"


async def test_profile_is_hidden_from_everyone_else(factory, driver, trip):
    for outsider in (await factory.create_rider(), await factory.create_driver()):
        assert get_error(await outsider.get(f"/drivers/{driver.id}")) == (404, "not_found")


async def test_rating_does_not_change_the_drivers_view(rider, driver, completed_trip):
    get_json(await post_rating(rider, completed_trip))

    assert await read_trip(driver, completed_trip) == completed_trip
