import pytest

from kyytitori.core.geometry import Point
from tests.market.helpers import (
    build_return_fields,
    list_request_offers,
    list_visible_requests,
    move_north,
)
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, create_trip

# Points on one meridian. 0.4 degrees is 44.5 km, or 55.6 km by road.
NORTH = Point(61.2, 25.0)
MIDDLE = Point(60.8, 25.0)
SOUTH = Point(60.4, 25.0)


@pytest.fixture
async def returning_driver(factory):
    return await factory.create_driver(position=NORTH, **build_return_fields(SOUTH))


@pytest.mark.parametrize(
    ("pickup", "drop", "expected"),
    [
        pytest.param(NORTH, SOUTH, {"detourKm": 0, "emptyKmSaved": 111}, id="whole_way"),
        pytest.param(MIDDLE, SOUTH, {"detourKm": 0, "emptyKmSaved": 56}, id="second_half"),
        pytest.param(
            NORTH, Point(60.3, 25.0), {"detourKm": 28, "emptyKmSaved": 97}, id="past_return_point"
        ),
        pytest.param(MIDDLE, NORTH, None, id="opposite_direction"),
    ],
)
async def test_list_shows_detour_and_saving(rider, returning_driver, pickup, drop, expected):
    await create_request(rider, pickup=pickup, drop=drop)

    (item,) = await list_visible_requests(returning_driver)

    assert item["returnRide"] == expected


async def test_driver_without_return_point_gets_no_return_ride(driver, open_request):
    (item,) = await list_visible_requests(driver)

    assert item["returnRide"] is None


async def test_largest_saving_ranks_first(factory, returning_driver):
    routes = [(NORTH, move_north(NORTH, 30)), (MIDDLE, SOUTH), (move_north(NORTH, -15), SOUTH)]
    away, short, long = [
        await create_request(await factory.create_rider(), pickup=pickup, drop=drop)
        for pickup, drop in routes
    ]

    items = await list_visible_requests(returning_driver)

    assert [item["id"] for item in items] == [long["id"], short["id"], away["id"]]


async def test_saving_does_not_widen_visibility(rider, returning_driver):
    await create_request(rider, pickup=Point(MIDDLE.lat, 25.3), drop=SOUTH)

    assert await list_visible_requests(returning_driver) == []


async def test_only_return_offer_is_tagged(factory, rider, returning_driver):
    request = await create_request(rider, pickup=MIDDLE, drop=SOUTH)
    await create_offer(returning_driver, request)
    await create_offer(await factory.create_driver(position=MIDDLE), request)

    offers = await list_request_offers(rider, request)

    assert [offer["isReturnRide"] for offer in offers] == [True, False]


async def test_accepted_return_offer_tags_trip(rider, returning_driver):
    trip = await create_trip(rider, returning_driver, pickup=MIDDLE, drop=SOUTH)

    assert get_json(await rider.get(f"/trips/{trip['id']}"))["isReturnRide"] is True
