from unittest.mock import AsyncMock

import pytest

from tests.market.helpers import fetch_offer_status, format_time_ahead
from tests.support.factory import PASILA
from tests.support.responses import get_error
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    patch_position,
    post_acceptance,
    post_offer,
)

# The default offer's 8 minutes of approach and the 153 minutes from Helsinki to Tampere.
OCCUPIED_MINUTES = 161
# The two trips touch when their pickups are OCCUPIED_MINUTES apart.
OVERLAP_BY_PICKUP_OFFSET = [
    (-OCCUPIED_MINUTES, False),
    (-OCCUPIED_MINUTES + 1, True),
    (OCCUPIED_MINUTES - 1, True),
    (OCCUPIED_MINUTES, False),
]


async def create_scheduled_request(rider, clock, *, offset_min=0):
    pickup_time = format_time_ahead(clock, days=1, minutes=offset_min)
    return await create_request(rider, pickupTime=pickup_time)


async def test_acceptance_withdraws_overlapping_offer_of_driver(
    factory, rider, other_rider, driver, offer
):
    vehicle = await factory.create_vehicle(driver.company_id)
    other_request = await create_request(other_rider)
    other_offer = await create_offer(driver, other_request, vehicleId=str(vehicle.id))

    await post_acceptance(rider, offer)

    assert await fetch_offer_status(driver, other_offer) == "withdrawn"


async def test_acceptance_withdraws_overlapping_offer_of_vehicle(
    rider, other_rider, colleague, offer
):
    other_offer = await create_offer(colleague, await create_request(other_rider))

    await post_acceptance(rider, offer)

    assert await fetch_offer_status(colleague, other_offer) == "withdrawn"


async def test_acceptance_keeps_unrelated_offers(rider, other_rider, other_driver, offer):
    other_offer = await create_offer(other_driver, await create_request(other_rider))

    await post_acceptance(rider, offer)

    assert await fetch_offer_status(other_driver, other_offer) == "sent"


async def test_automatic_withdrawal_reaches_other_rider(rider, other_rider, driver, offer, events):
    await create_offer(driver, await create_request(other_rider))

    await post_acceptance(rider, offer)

    (update,) = events.get_payloads("offer:update", other_rider.id)
    assert update["status"] == "withdrawn"


@pytest.mark.parametrize(("offset_min", "is_overlapping"), OVERLAP_BY_PICKUP_OFFSET)
async def test_booking_withdraws_only_overlapping_offers(
    rider, other_rider, driver, clock, offset_min, is_overlapping
):
    other_request = await create_scheduled_request(other_rider, clock, offset_min=offset_min)
    other_offer = await create_offer(driver, other_request)

    await create_trip(rider, driver, pickupTime=format_time_ahead(clock, days=1))

    expected_status = "withdrawn" if is_overlapping else "sent"
    assert await fetch_offer_status(driver, other_offer) == expected_status


@pytest.mark.parametrize(("offset_min", "is_overlapping"), OVERLAP_BY_PICKUP_OFFSET)
async def test_booking_blocks_only_overlapping_offers(
    rider, other_rider, driver, clock, offset_min, is_overlapping
):
    await create_trip(rider, driver, pickupTime=format_time_ahead(clock, days=1))
    other_request = await create_scheduled_request(other_rider, clock, offset_min=offset_min)

    response = await post_offer(driver, other_request)

    assert get_error(response) == ((409, "schedule_conflict") if is_overlapping else (200, None))


async def test_busy_driver_cannot_offer_another_vehicle(factory, rider, other_rider, driver):
    await create_trip(rider, driver)
    vehicle = await factory.create_vehicle(driver.company_id)

    response = await post_offer(
        driver, await create_request(other_rider), vehicleId=str(vehicle.id)
    )

    assert get_error(response) == (409, "schedule_conflict")


async def test_busy_vehicle_cannot_be_offered(rider, other_rider, driver, colleague):
    await create_trip(rider, driver)

    response = await post_offer(colleague, await create_request(other_rider))

    assert get_error(response) == (409, "schedule_conflict")


async def test_future_booking_leaves_today_free(rider, other_rider, driver, clock):
    await create_trip(rider, driver, pickupTime=format_time_ahead(clock, days=4))

    assert (await create_trip(other_rider, driver))["status"] == "assigned"


async def test_trip_that_ends_early_frees_driver(rider, other_rider, driver):
    await create_trip(rider, driver, status="completed")

    assert (await create_trip(other_rider, driver))["status"] == "assigned"


@pytest.mark.parametrize("status", ["arrived", "onboard"])
async def test_overrunning_trip_blocks_immediate_offer(rider, other_rider, driver, clock, status):
    await create_trip(rider, driver, status=status)
    clock.advance(minutes=OCCUPIED_MINUTES + 30)
    await patch_position(driver, PASILA)

    response = await post_offer(driver, await create_request(other_rider))

    assert get_error(response) == (409, "schedule_conflict")


async def test_trip_in_progress_allows_later_booking(rider, other_rider, driver, clock):
    await create_trip(rider, driver, status="onboard")

    response = await post_offer(driver, await create_scheduled_request(other_rider, clock))

    assert response.is_success


@pytest.fixture
async def outdated_offer(rider, other_rider, driver, clock):
    """An immediate offer that ended before the driver's booking when sent, and now overlaps it."""
    pickup_time = format_time_ahead(clock, minutes=OCCUPIED_MINUTES + 10)
    await create_trip(other_rider, driver, pickupTime=pickup_time)
    offer = await create_offer(driver, await create_request(rider))
    clock.advance(minutes=5)
    return offer


async def test_offer_that_now_overlaps_is_refused_and_withdrawn(rider, driver, outdated_offer):
    response = await post_acceptance(rider, outdated_offer)

    assert get_error(response) == (409, "offer_unavailable")
    assert await fetch_offer_status(driver, outdated_offer) == "withdrawn"


async def test_database_constraint_backs_overlap_check(rider, outdated_offer, monkeypatch):
    monkeypatch.setattr(
        "kyytitori.services.acceptance.has_schedule_conflict", AsyncMock(return_value=False)
    )

    assert get_error(await post_acceptance(rider, outdated_offer)) == (409, "offer_unavailable")
