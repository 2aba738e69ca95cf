from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from kyytitori.core.geometry import Point
from kyytitori.models.deletions import DeletionRequest
from kyytitori.services.requests import cancel_open_request
from tests.market.helpers import fetch_offer_status, fetch_request, format_time_ahead, parse_time
from tests.support.factory import HELSINKI
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import create_request, post_acceptance, post_cancellation, post_request

TALLINN = Point(59.437, 24.7536)


async def test_created_request_equals_fresh_read(rider):
    request = await create_request(rider, notes="<b>O'Brien</b> 🧳", requiredFeatures=["pet"])

    assert await fetch_request(rider, request) == request


async def test_request_has_distance_and_duration_estimates(open_request):
    assert (open_request["distanceKm"], open_request["durationMin"]) == (201, 153)


async def test_request_without_nearby_driver_stays_open(rider):
    request = await create_request(rider)

    assert (request["status"], request["reachedDriverCount"]) == ("open", 0)


async def test_rider_joins_request_room(rider, open_request, events):
    assert events.request_rooms == [(rider.id, UUID(open_request["id"]))]


async def test_repeated_feature_is_stored_once(rider):
    request = await create_request(rider, requiredFeatures=["pet", "pet"])

    assert request["requiredFeatures"] == ["pet"]


@pytest.mark.parametrize("stop_name", ["pickup", "drop"])
async def test_point_outside_finland_is_refused(rider, stop_name):
    response = await post_request(rider, **{stop_name: TALLINN})

    assert response.status_code == 422
    assert response.json() == {"code": "outside_finland", "detail": "Service only in Finland"}


async def test_destination_at_pickup_is_refused(rider):
    response = await post_request(rider, drop=HELSINKI)

    assert get_error(response) == (422, "same_pickup_and_destination")


@pytest.mark.parametrize(
    "fields",
    [
        {"passengers": 0},
        {"passengers": 9},
        {"notes": "x" * 201},
        {"pickupLabel": " "},
        {"pickupTime": "2027-01-16T10:00:00"},
        {"requiredFeatures": ["sauna"]},
    ],
)
async def test_invalid_field_is_refused(rider, fields):
    assert get_error(await post_request(rider, **fields)) == (422, "validation_failed")


async def test_immediate_request_expires_after_10_minutes(open_request, clock):
    assert parse_time(open_request, "expiresAt") == clock.now() + timedelta(minutes=10)


@pytest.mark.parametrize("minutes_ahead", [40, 168 * 60])
async def test_scheduled_request_expires_30_minutes_before_pickup(rider, clock, minutes_ahead):
    pickup_time = format_time_ahead(clock, minutes=minutes_ahead)

    request = await create_request(rider, pickupTime=pickup_time)

    assert parse_time(request, "expiresAt") == clock.now() + timedelta(minutes=minutes_ahead - 30)


@pytest.mark.parametrize(
    ("minutes_ahead", "expected_code"),
    [(-5, "pickup_too_soon"), (39, "pickup_too_soon"), (168 * 60 + 1, "pickup_too_late")],
)
async def test_pickup_time_out_of_range_is_refused(rider, clock, minutes_ahead, expected_code):
    response = await post_request(rider, pickupTime=format_time_ahead(clock, minutes=minutes_ahead))

    assert get_error(response) == (422, expected_code)


async def test_pickup_time_is_returned_in_utc(rider):
    request = await create_request(rider, pickupTime="2027-01-16T04:30:00+02:00")

    assert request["pickupTime"] == "2027-01-16T02:30:00Z"


async def test_second_open_request_is_refused(rider, open_request):
    assert get_error(await post_request(rider)) == (409, "open_request_exists")


async def test_driver_cannot_create_request(driver):
    assert get_error(await post_request(driver)) == (403, "wrong_role")


async def test_pending_deletion_blocks_request(factory, rider):
    await factory.insert(DeletionRequest, user_id=rider.id)

    assert get_error(await post_request(rider)) == (409, "deletion_pending")


@pytest.fixture
async def rate_limited_rider(rider, clock):
    """A rider who has made one request a minute for the last 30 minutes."""
    for _ in range(30):
        await post_cancellation(rider, await create_request(rider))
        clock.advance(minutes=1)
    return rider


async def test_31st_request_in_an_hour_is_refused(rate_limited_rider):
    response = await post_request(rate_limited_rider)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "1800"


async def test_rate_limit_ends_after_retry_after(rate_limited_rider, clock):
    clock.advance(seconds=1800)

    assert (await post_request(rate_limited_rider)).is_success


async def test_list_holds_own_open_request(rider, other_rider, open_request):
    await create_request(other_rider)

    assert await list_items(rider, "/requests") == [open_request]


async def test_list_omits_closed_request(rider, open_request):
    await post_cancellation(rider, open_request)

    assert await list_items(rider, "/requests") == []


async def test_foreign_and_missing_request_look_alike(driver, open_request):
    foreign = await driver.get(f"/requests/{open_request['id']}")
    missing = await driver.get(f"/requests/{uuid4()}")

    assert (foreign.status_code, foreign.json()) == (404, missing.json())


async def test_cancellation_closes_request(rider, open_request):
    cancelled = get_json(await post_cancellation(rider, open_request))

    assert cancelled == open_request | {"status": "cancelled", "version": 2}


async def test_cancellation_rejects_sent_offers(rider, driver, open_request, offer):
    await post_cancellation(rider, open_request)

    assert await fetch_offer_status(driver, offer) == "rejected"


async def test_cancellation_reaches_rider_and_drivers(rider, driver, open_request, events):
    await post_cancellation(rider, open_request)

    expected = [{"requestId": open_request["id"], "version": 2, "status": "cancelled"}]
    assert events.get_payloads("request:closed", rider.id) == expected
    assert events.get_payloads("request:closed", driver.id) == expected


async def test_foreign_request_cannot_be_cancelled(other_rider, open_request):
    assert get_error(await post_cancellation(other_rider, open_request)) == (404, "not_found")


async def test_accepted_request_cannot_be_cancelled(rider, open_request, offer):
    await post_acceptance(rider, offer)

    assert get_error(await post_cancellation(rider, open_request)) == (409, "request_closed")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, "cancelled"), (10, "expired")])
async def test_cancel_open_request_closes_request(
    runtime, rider, open_request, clock, age_minutes, expected_status
):
    clock.advance(minutes=age_minutes)

    async with runtime.begin() as uow:
        await cancel_open_request(uow, rider.id)

    assert (await fetch_request(rider, open_request))["status"] == expected_status
