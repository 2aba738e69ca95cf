import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from kyytitori.models.trips import Trip
from kyytitori.services.requests import cancel_open_request, expire_due_requests
from tests.market.helpers import fetch_offer_status, fetch_request, patch_driver
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    post_acceptance,
    post_cancellation,
    post_offer,
    post_request,
    post_withdrawal,
)
from tests.support.stand_ins import ManualClock

SUCCESS = (200, None)
UNAVAILABLE = (409, "offer_unavailable")


@pytest.fixture(params=[(0, 0), (0, 0.01), (0.01, 0)], ids=["together", "first", "second"])
def run_race(request):
    """Run two calls concurrently. The delays vary the interleaving; no assertion needs one."""

    async def run_after(delay_seconds, call):
        await asyncio.sleep(delay_seconds)
        return await call

    return lambda *calls: asyncio.gather(*map(run_after, request.param, calls))


def get_outcomes(responses):
    return tuple(map(get_error, responses))


async def list_trip_statuses(runtime):
    async with runtime.begin(read_only=True) as uow:
        return list(await uow.session.scalars(select(Trip.status)))


async def test_one_offer_accepted_on_two_devices(runtime, rider, offer, run_race):
    responses = await run_race(post_acceptance(rider, offer), post_acceptance(rider, offer))

    assert set(get_outcomes(responses)) == {SUCCESS, UNAVAILABLE}
    assert await list_trip_statuses(runtime) == ["assigned"]


async def test_two_offers_accepted_on_one_request(
    rider, driver, other_driver, open_request, offer, run_race
):
    other_offer = await create_offer(other_driver, open_request)

    responses = await run_race(post_acceptance(rider, offer), post_acceptance(rider, other_offer))

    statuses = [
        await fetch_offer_status(driver, offer),
        await fetch_offer_status(other_driver, other_offer),
    ]
    outcomes = set(zip(get_outcomes(responses), statuses, strict=True))
    assert outcomes == {(SUCCESS, "accepted"), (UNAVAILABLE, "rejected")}


async def test_acceptance_against_withdrawal(rider, driver, offer, run_race):
    responses = await run_race(post_acceptance(rider, offer), post_withdrawal(driver, offer))

    assert (*get_outcomes(responses), await fetch_offer_status(driver, offer)) in {
        (SUCCESS, UNAVAILABLE, "accepted"),
        (UNAVAILABLE, SUCCESS, "withdrawn"),
    }


async def test_acceptance_against_going_unavailable(rider, driver, offer, run_race):
    responses = await run_race(post_acceptance(rider, offer), patch_driver(driver, available=False))

    assert (*get_outcomes(responses), await fetch_offer_status(driver, offer)) in {
        (SUCCESS, SUCCESS, "accepted"),
        (UNAVAILABLE, SUCCESS, "withdrawn"),
    }


async def test_acceptance_against_cancellation(runtime, rider, open_request, offer, run_race):
    responses = await run_race(
        post_acceptance(rider, offer), post_cancellation(rider, open_request)
    )

    assert (*get_outcomes(responses), await list_trip_statuses(runtime)) in [
        (SUCCESS, (409, "request_closed"), ["assigned"]),
        (UNAVAILABLE, SUCCESS, []),
    ]


async def test_acceptance_against_platform_cancellation(
    runtime, rider, open_request, offer, run_race
):
    async def cancel_as_platform():
        async with runtime.begin() as uow:
            await cancel_open_request(uow, rider.id)

    response, _ = await run_race(post_acceptance(rider, offer), cancel_as_platform())

    status = (await fetch_request(rider, open_request))["status"]
    assert (get_error(response), status) in {(SUCCESS, "accepted"), (UNAVAILABLE, "cancelled")}


async def test_acceptance_against_expiry(runtime, rider, open_request, offer, run_race):
    job_clock = ManualClock()
    job_clock.advance(minutes=10)
    job_runtime = replace(runtime, gateways=replace(runtime.gateways, clock=job_clock))

    response, _ = await run_race(post_acceptance(rider, offer), expire_due_requests(job_runtime))

    status = (await fetch_request(rider, open_request))["status"]
    assert (get_error(response), status) in {(SUCCESS, "accepted"), (UNAVAILABLE, "expired")}


async def test_acceptance_against_new_offer(rider, other_driver, open_request, offer, run_race):
    responses = await run_race(
        post_acceptance(rider, offer), post_offer(other_driver, open_request)
    )

    statuses = [item["status"] for item in await list_items(other_driver, "/me/driver/offers")]
    assert (*get_outcomes(responses), statuses) in [
        (SUCCESS, SUCCESS, ["rejected"]),
        (SUCCESS, (409, "request_closed"), []),
    ]


async def test_acceptance_against_overlapping_offer(rider, other_rider, colleague, offer, run_race):
    other_request = await create_request(other_rider)

    responses = await run_race(post_acceptance(rider, offer), post_offer(colleague, other_request))

    statuses = [item["status"] for item in await list_items(colleague, "/me/driver/offers")]
    assert (*get_outcomes(responses), statuses) in [
        (SUCCESS, SUCCESS, ["withdrawn"]),
        (SUCCESS, (409, "schedule_conflict"), []),
    ]


async def test_acceptance_against_suspension(runtime, rider, driver, operator, offer, run_race):
    responses = await run_race(
        post_acceptance(rider, offer),
        operator.post(f"/operator/companies/{driver.company_id}/suspend"),
    )

    assert (*get_outcomes(responses), await list_trip_statuses(runtime)) in [
        (SUCCESS, SUCCESS, ["cancelledByDriver"]),
        (UNAVAILABLE, SUCCESS, []),
    ]


async def test_two_riders_for_one_driver(factory, rider, other_rider, driver, offer, run_race):
    vehicle = await factory.create_vehicle(driver.company_id)
    other_request = await create_request(other_rider)
    other_offer = await create_offer(driver, other_request, vehicleId=str(vehicle.id))

    responses = await run_race(
        post_acceptance(rider, offer), post_acceptance(other_rider, other_offer)
    )

    assert set(get_outcomes(responses)) == {SUCCESS, UNAVAILABLE}


async def test_two_riders_for_one_vehicle(rider, other_rider, colleague, offer, run_race):
    other_offer = await create_offer(colleague, await create_request(other_rider))

    responses = await run_race(
        post_acceptance(rider, offer), post_acceptance(other_rider, other_offer)
    )

    assert set(get_outcomes(responses)) == {SUCCESS, UNAVAILABLE}


async def test_crossed_acceptances_both_succeed(
    rider, other_rider, driver, other_driver, open_request, offer, run_race
):
    other_request = await create_request(other_rider)
    await create_offer(driver, other_request)
    await create_offer(other_driver, open_request)
    other_offer = await create_offer(other_driver, other_request)

    responses = await run_race(
        post_acceptance(rider, offer), post_acceptance(other_rider, other_offer)
    )

    assert get_outcomes(responses) == (SUCCESS, SUCCESS)


async def test_one_driver_offers_twice(driver, open_request, run_race):
    responses = await run_race(post_offer(driver, open_request), post_offer(driver, open_request))

    assert set(get_outcomes(responses)) == {SUCCESS, (409, "offer_exists")}


async def test_two_open_requests(rider, run_race):
    responses = await run_race(post_request(rider), post_request(rider))

    assert set(get_outcomes(responses)) == {SUCCESS, (409, "open_request_exists")}


async def test_two_requests_replace_overdue_one(rider, open_request, clock, run_race):
    clock.advance(minutes=10)

    responses = await run_race(post_request(rider), post_request(rider))

    assert set(get_outcomes(responses)) == {SUCCESS, (409, "open_request_exists")}


async def test_one_idempotency_key_creates_one_request(rider, driver, events, run_race):
    headers = {"Idempotency-Key": "tap-1"}

    first, second = await run_race(
        post_request(rider, headers=headers), post_request(rider, headers=headers)
    )

    assert get_json(first) == get_json(second)
    assert len(events.get_payloads("request:new", driver.id)) == 1


async def test_one_idempotency_key_creates_one_trip(rider, offer, run_race):
    rider.headers["Idempotency-Key"] = "tap-1"

    first, second = await run_race(post_acceptance(rider, offer), post_acceptance(rider, offer))

    assert get_json(first) == get_json(second)
