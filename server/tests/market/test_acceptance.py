from datetime import timedelta
from uuid import UUID

import pytest

from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.trips import Trip
from kyytitori.models.vehicles import Vehicle
from tests.market.helpers import (
    fetch_driver_offer,
    fetch_offer_status,
    fetch_request,
    format_time_ahead,
    list_request_offers,
)
from tests.support.responses import get_error, get_json
from tests.support.rides import (
    create_offer,
    create_request,
    post_acceptance,
    post_cancellation,
    post_withdrawal,
)
from tests.support.rows import update_rows


async def accept_and_load_trip(runtime, rider, offer, **fields):
    trip = get_json(await post_acceptance(rider, offer, **fields))
    async with runtime.begin(read_only=True) as uow:
        return await uow.session.get_one(Trip, UUID(trip["id"]))


async def test_acceptance_returns_assigned_trip(rider, offer):
    trip = get_json(await post_acceptance(rider, offer))

    assert (trip["status"], trip["offerId"], trip["priceCents"]) == ("assigned", offer["id"], 4000)


async def test_acceptance_needs_no_body(rider, offer):
    assert (await rider.post(f"/offers/{offer['id']}/accept")).is_success


async def test_accepted_request_names_its_trip(rider, open_request, offer):
    trip = get_json(await post_acceptance(rider, offer))

    request = await fetch_request(rider, open_request)
    assert (request["status"], request["tripId"]) == ("accepted", trip["id"])


async def test_accepted_offer_names_its_trip(rider, driver, offer):
    trip = get_json(await post_acceptance(rider, offer))

    accepted = await fetch_driver_offer(driver, offer)
    assert (accepted["status"], accepted["tripId"]) == ("accepted", trip["id"])


async def test_acceptance_rejects_other_offers(rider, other_driver, open_request, offer):
    other_offer = await create_offer(other_driver, open_request)

    await post_acceptance(rider, offer)

    assert await fetch_offer_status(other_driver, other_offer) == "rejected"


async def test_rider_list_keeps_only_accepted_offer(rider, other_driver, open_request, offer):
    await create_offer(other_driver, open_request)

    await post_acceptance(rider, offer)

    assert [item["id"] for item in await list_request_offers(rider, open_request)] == [offer["id"]]


async def test_second_acceptance_is_refused(rider, offer):
    await post_acceptance(rider, offer)

    response = await post_acceptance(rider, offer)

    assert response.status_code == 409
    assert response.json() == {"code": "offer_unavailable", "detail": "Offer no longer available"}


async def test_withdrawn_offer_cannot_be_accepted(rider, driver, offer):
    await post_withdrawal(driver, offer)

    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")


async def test_offer_on_cancelled_request_cannot_be_accepted(rider, open_request, offer):
    await post_cancellation(rider, open_request)

    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")


async def test_offer_of_suspended_company_cannot_be_accepted(runtime, rider, offer):
    await update_rows(runtime, Company, status=CompanyStatus.SUSPENDED)

    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")


async def test_offer_of_removed_vehicle_cannot_be_accepted(runtime, rider, offer, clock):
    await update_rows(runtime, Vehicle, removed_at=clock.now())

    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")


async def test_only_rider_of_request_can_accept(other_rider, driver, offer):
    assert get_error(await post_acceptance(other_rider, offer)) == (404, "not_found")
    assert get_error(await post_acceptance(driver, offer)) == (404, "not_found")


async def test_price_of_100_euros_needs_no_agreement(runtime, rider, driver, open_request):
    offer = await create_offer(driver, open_request, priceCents=10_000)

    trip = await accept_and_load_trip(runtime, rider, offer)

    assert trip.high_price_agreed_at is None


async def test_price_above_100_euros_is_flagged(rider, driver, open_request):
    await create_offer(driver, open_request, priceCents=10_001)

    (item,) = await list_request_offers(rider, open_request)

    assert item["requiresPriceAgreement"] is True


async def test_price_above_100_euros_needs_agreement(rider, driver, open_request):
    offer = await create_offer(driver, open_request, priceCents=10_001)

    assert get_error(await post_acceptance(rider, offer)) == (422, "price_agreement_required")


async def test_price_agreement_is_stored(runtime, rider, driver, open_request, clock):
    offer = await create_offer(driver, open_request, priceCents=10_001)

    trip = await accept_and_load_trip(runtime, rider, offer, highPriceAgreed=True)

    assert trip.high_price_agreed_at == clock.now()


async def test_immediate_trip_starts_at_acceptance(runtime, rider, open_request, offer, clock):
    clock.advance(minutes=2)

    trip = await accept_and_load_trip(runtime, rider, offer)

    assert trip.active_from == trip.departure_at == clock.now()
    assert trip.promised_pickup_at == clock.now() + timedelta(minutes=offer["etaMin"])
    ride_duration = timedelta(minutes=open_request["durationMin"])
    assert trip.estimated_drop_at == trip.promised_pickup_at + ride_duration


@pytest.mark.parametrize(("eta_min", "expected_lead_min"), [(8, 30), (45, 45)])
async def test_scheduled_trip_starts_before_pickup_time(
    runtime, rider, driver, clock, eta_min, expected_lead_min
):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, days=1))
    offer = await create_offer(driver, request, etaMin=eta_min)

    trip = await accept_and_load_trip(runtime, rider, offer)

    assert trip.promised_pickup_at == clock.now() + timedelta(days=1)
    assert trip.promised_pickup_at - trip.departure_at == timedelta(minutes=eta_min)
    assert trip.promised_pickup_at - trip.active_from == timedelta(minutes=expected_lead_min)


async def test_offer_whose_departure_time_has_passed_is_withdrawn(rider, driver, clock):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, minutes=90))
    offer = await create_offer(driver, request, etaMin=60)
    clock.advance(minutes=31)

    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")
    assert await fetch_offer_status(driver, offer) == "withdrawn"
