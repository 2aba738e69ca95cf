import pytest

from tests.market.helpers import fetch_offer_form, format_time_ahead, list_visible_requests
from tests.support.factory import PASILA
from tests.support.responses import get_error, get_json
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    post_acceptance,
    post_offer,
    post_status,
    post_withdrawal,
)


async def accept_and_cancel(rider, driver, request):
    trip = get_json(await post_acceptance(rider, await create_offer(driver, request)))
    return get_json(await post_status(driver, trip, "cancelledByDriver", reason="Flat tyre"))


async def post_repeat(rider, trip):
    return await rider.post(f"/trips/{trip['id']}/repeat")


@pytest.fixture
async def repeated_request(rider, driver, other_driver, open_request):
    """The repeat of a trip that `driver` cancelled, on which `other_driver` bid 5200 cents."""
    await post_withdrawal(other_driver, await create_offer(other_driver, open_request))
    await create_offer(other_driver, open_request, priceCents=5200)
    return get_json(await post_repeat(rider, await accept_and_cancel(rider, driver, open_request)))


async def test_repeat_copies_itinerary(factory, rider, driver, clock):
    vehicle = await factory.create_vehicle(driver.company_id, features=["pet"])
    driver.vehicle_id = vehicle.id
    original = await create_request(
        rider,
        passengers=3,
        notes="Two dogs",
        requiredFeatures=["pet"],
        pickupTime=format_time_ahead(clock, days=1),
    )

    repeated = get_json(await post_repeat(rider, await accept_and_cancel(rider, driver, original)))

    assert repeated == original | {"id": repeated["id"], "reachedDriverCount": 0}


async def test_pickup_time_now_too_near_becomes_immediate(rider, driver, clock):
    original = await create_request(rider, pickupTime=format_time_ahead(clock, minutes=45))
    trip = await accept_and_cancel(rider, driver, original)
    clock.advance(minutes=6)

    assert get_json(await post_repeat(rider, trip))["pickupTime"] is None


async def test_earlier_bidder_sees_repeat_first(other_rider, other_driver, repeated_request):
    await create_request(other_rider, pickup=PASILA)

    items = await list_visible_requests(other_driver)

    assert [item["previousPriceCents"] for item in items] == [5200, None]


async def test_event_holds_previous_price(other_driver, repeated_request, events):
    assert events.get_payloads("request:new", other_driver.id)[-1]["previousPriceCents"] == 5200


async def test_form_is_prefilled_with_previous_price(other_driver, repeated_request):
    form = get_json(await fetch_offer_form(other_driver, repeated_request))

    assert form["suggestedPriceCents"] == 5200


async def test_new_driver_sees_no_previous_price(factory, repeated_request):
    (item,) = await list_visible_requests(await factory.create_driver())

    assert item["previousPriceCents"] is None


async def test_cancelling_driver_does_not_see_repeat(driver, repeated_request, events):
    received_ids = [payload["id"] for payload in events.get_payloads("request:new", driver.id)]

    assert repeated_request["id"] not in received_ids
    assert await list_visible_requests(driver) == []


async def test_cancelling_driver_cannot_offer_on_repeat(driver, repeated_request):
    assert get_error(await post_offer(driver, repeated_request)) == (404, "not_found")


async def test_second_repeat_excludes_both_drivers(rider, other_driver, repeated_request):
    trip = await accept_and_cancel(rider, other_driver, repeated_request)

    assert get_json(await post_repeat(rider, trip))["reachedDriverCount"] == 0


@pytest.mark.parametrize("status", ["assigned", "completed"])
async def test_trip_not_cancelled_by_driver_cannot_be_repeated(rider, driver, status):
    trip = await create_trip(rider, driver, status=status)

    assert get_error(await post_repeat(rider, trip)) == (409, "trip_not_repeatable")


async def test_only_rider_can_repeat(rider, other_rider, driver, open_request):
    trip = await accept_and_cancel(rider, driver, open_request)

    assert get_error(await post_repeat(other_rider, trip)) == (404, "not_found")
    assert get_error(await post_repeat(driver, trip)) == (404, "not_found")


async def test_repeat_is_refused_while_request_is_open(rider, driver, open_request):
    trip = await accept_and_cancel(rider, driver, open_request)
    await post_repeat(rider, trip)

    assert get_error(await post_repeat(rider, trip)) == (409, "open_request_exists")
