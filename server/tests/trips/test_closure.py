import asyncio
from uuid import UUID

import pytest

from kyytitori.core.errors.trips import FinalPriceExceedsOfferError, StaleStatusError
from kyytitori.models.reports import Report
from kyytitori.services.trip_closure import close_stuck_trip, report_stuck_trips, stop_drivers
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, post_status
from tests.support.rows import list_rows
from tests.trips.steps import list_fee_amounts, list_pushes, read_trip


async def stop_driver(runtime, driver):
    async with runtime.begin() as uow:
        await stop_drivers(uow, driver_ids=[driver.id])


async def close_trip(runtime, trip, final_price_cents):
    async with runtime.begin() as uow:
        await close_stuck_trip(uow, UUID(trip["id"]), final_price_cents=final_price_cents)


async def test_stopped_driver_is_unavailable(driver, runtime):
    await stop_driver(runtime, driver)

    assert get_json(await driver.get("/me/driver"))["available"] is False


async def test_stopping_withdraws_sent_offers(rider, driver, runtime, events):
    await create_offer(driver, await create_request(rider))

    await stop_driver(runtime, driver)

    assert events.get_payloads("offer:update", rider.id)[-1]["status"] == "withdrawn"


async def test_stopping_cancels_an_assigned_trip(rider, driver, booking, runtime, events):
    await stop_driver(runtime, driver)

    assert events.get_payloads("trip:status", rider.id)[-1]["status"] == "cancelledByDriver"


async def test_platform_cancellation_is_pushed_to_both(rider, driver, trip, runtime, events):
    await stop_driver(runtime, driver)

    for actor in (rider, driver):
        assert len(list_pushes(events, actor, "tripCancelled")) == 1


async def test_stopped_driver_can_finish_an_arrived_trip(driver, arrived_trip, runtime):
    await stop_driver(runtime, driver)

    assert (await post_status(driver, arrived_trip, "onboard")).status_code == 200


async def test_stopping_against_arrival_has_one_outcome(driver, trip, runtime):
    _, response = await asyncio.gather(
        stop_driver(runtime, driver), post_status(driver, trip, "arrived")
    )

    outcome = (response.status_code, (await read_trip(driver, trip))["status"])
    assert outcome in [(200, "arrived"), (409, "cancelledByDriver")]


async def test_trip_is_not_stuck_within_24_hours_of_pickup(onboard_trip, clock, runtime):
    clock.advance(hours=24, minutes=7)

    await report_stuck_trips(runtime)

    assert await list_rows(runtime, Report) == []


async def test_stuck_trip_is_reported_once(onboard_trip, clock, runtime):
    clock.advance(hours=24, minutes=8)

    await report_stuck_trips(runtime)
    await report_stuck_trips(runtime)

    (report,) = await list_rows(runtime, Report)
    assert (report.kind, str(report.trip_id)) == ("stuckTrip", onboard_trip["id"])


async def test_completed_trip_is_never_stuck(completed_trip, clock, runtime):
    clock.advance(days=2)

    await report_stuck_trips(runtime)

    assert await list_rows(runtime, Report) == []


async def test_completing_a_stuck_trip_writes_its_fee(trip, runtime):
    await close_trip(runtime, trip, 3800)

    assert await list_fee_amounts(runtime) == [190]


async def test_cancelling_a_stuck_trip_writes_no_fee(rider, onboard_trip, runtime):
    await close_trip(runtime, onboard_trip, None)

    assert (await read_trip(rider, onboard_trip))["status"] == "cancelledByDriver"
    assert await list_fee_amounts(runtime) == []


async def test_stuck_trip_cannot_cost_more_than_its_offer(trip, runtime):
    with pytest.raises(FinalPriceExceedsOfferError):
        await close_trip(runtime, trip, 4001)


async def test_ended_trip_cannot_be_closed_again(completed_trip, runtime):
    with pytest.raises(StaleStatusError):
        await close_trip(runtime, completed_trip, None)
