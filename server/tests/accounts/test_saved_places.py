from tests.support.accounts import post_place
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import create_request


async def get_labels(user, path="/me/places"):
    return [place["label"] for place in await list_items(user, path)]


async def request_trips_to(rider, clock, labels):
    for label in labels:
        request = await create_request(rider, dropLabel=label)
        await rider.post(f"/requests/{request['id']}/cancel")
        clock.advance(minutes=1)


async def fill_places(user):
    await post_place(user, kind="home")
    for index in range(19):
        await post_place(user, label=f"Place {index}")


async def test_home_and_work_are_listed_first(rider):
    for kind in ("other", "work", "home"):
        await post_place(rider, kind=kind, label=kind)

    assert await get_labels(rider) == ["home", "work", "other"]


async def test_new_home_replaces_earlier_one(rider):
    await post_place(rider, kind="home", label="Old home")
    await post_place(rider, kind="home", label="New home")

    assert await get_labels(rider) == ["New home"]


async def test_saving_same_place_twice_keeps_one(rider):
    await post_place(rider, label="Gym")
    await post_place(rider, label="Gym")

    assert await get_labels(rider) == ["Gym"]


async def test_twenty_first_place_is_refused(rider):
    await fill_places(rider)

    assert get_error(await post_place(rider)) == (409, "saved_place_limit")


async def test_home_can_be_replaced_at_the_limit(rider):
    await fill_places(rider)

    assert (await post_place(rider, kind="home")).status_code == 200


async def test_deleted_place_is_not_listed(rider):
    place = get_json(await post_place(rider))

    await rider.delete(f"/me/places/{place['id']}")

    assert await get_labels(rider) == []


async def test_foreign_place_is_not_listed(rider, factory):
    await post_place(await factory.create_rider())

    assert await get_labels(rider) == []


async def test_foreign_place_cannot_be_deleted(rider, factory):
    place = get_json(await post_place(await factory.create_rider()))

    assert (await rider.delete(f"/me/places/{place['id']}")).status_code == 404


async def test_recent_destinations_are_distinct_and_newest_first(rider, clock):
    await request_trips_to(rider, clock, "ABAC")

    assert await get_labels(rider, "/me/recent-destinations") == list("CAB")


async def test_recent_destinations_are_limited_to_five(rider, clock):
    await request_trips_to(rider, clock, "ABCDEF")

    assert await get_labels(rider, "/me/recent-destinations") == list("FEDCB")


async def test_recent_destinations_exclude_other_riders(rider, factory):
    await create_request(await factory.create_rider())

    assert await get_labels(rider, "/me/recent-destinations") == []
