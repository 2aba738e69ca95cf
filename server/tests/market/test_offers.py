from uuid import uuid4

import pytest

from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.deletions import DeletionRequest
from kyytitori.models.vehicles import Vehicle
from tests.market.helpers import fetch_offer_status, format_time_ahead, list_request_offers
from tests.support.factory import HYVINKAA
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    post_acceptance,
    post_offer,
    post_withdrawal,
)
from tests.support.rows import update_rows


async def test_rider_sees_offer_with_driver_and_vehicle(rider, open_request, offer):
    (item,) = await list_request_offers(rider, open_request)

    assert (item["priceCents"], item["etaMin"]) == (4000, 8)
    assert (item["driver"]["firstName"], item["driver"]["ratingAvg"]) == ("Mikko", None)
    assert item["vehicle"] == {"model": "Škoda Superb", "seats": 4, "features": []}


async def test_offer_hides_surname_and_plate(rider, open_request, offer):
    response = await rider.get(f"/requests/{open_request['id']}/offers")

    assert "Laine" not in response.text
    assert "KTX-" not in response.text


async def test_offers_are_listed_in_creation_order(factory, rider, open_request):
    prices = [5000, 4000, 6000, 4500, 5500]
    for price_cents in prices:
        await create_offer(await factory.create_driver(), open_request, priceCents=price_cents)

    assert [item["priceCents"] for item in await list_request_offers(rider, open_request)] == prices


async def test_driver_cannot_list_offers_of_request(driver, open_request, offer):
    response = await driver.get(f"/requests/{open_request['id']}/offers")

    assert get_error(response) == (404, "not_found")


async def test_driver_lists_only_own_offers(other_driver, offer):
    assert await list_items(other_driver, "/me/driver/offers") == []


async def test_driver_offers_are_paged_newest_first(driver, other_rider, offer, clock):
    clock.advance(seconds=1)
    newer_offer = await create_offer(driver, await create_request(other_rider))

    first_page = get_json(await driver.get("/me/driver/offers", params={"limit": 1}))
    second_page = get_json(
        await driver.get("/me/driver/offers", params={"cursor": first_page["nextCursor"]})
    )

    assert (first_page["items"], second_page["items"]) == ([newer_offer], [offer])


@pytest.mark.parametrize(
    "fields", [{"priceCents": 499}, {"priceCents": 100_001}, {"etaMin": 0}, {"etaMin": 181}]
)
async def test_value_out_of_range_is_refused(driver, open_request, fields):
    assert get_error(await post_offer(driver, open_request, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize(("price_cents", "eta_min"), [(500, 1), (100_000, 180)])
async def test_boundary_values_are_allowed(driver, open_request, price_cents, eta_min):
    response = await post_offer(driver, open_request, priceCents=price_cents, etaMin=eta_min)

    assert response.is_success


async def test_rider_cannot_offer(driver, other_rider, open_request):
    response = await post_offer(other_rider, open_request, vehicleId=str(driver.vehicle_id))

    assert get_error(response) == (403, "wrong_role")


async def test_driver_who_cannot_see_request_cannot_offer(factory, open_request):
    driver = await factory.create_driver(position=HYVINKAA)

    assert get_error(await post_offer(driver, open_request)) == (404, "not_found")


async def test_offer_on_missing_request_is_refused(driver):
    assert get_error(await post_offer(driver, {"id": uuid4()})) == (404, "not_found")


async def test_unavailable_driver_cannot_offer(factory, open_request):
    driver = await factory.create_driver(available=False)

    assert get_error(await post_offer(driver, open_request)) == (409, "driver_unavailable")


async def test_driver_with_stale_position_cannot_offer(rider, driver, clock):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, days=1))
    clock.advance(minutes=11)

    assert get_error(await post_offer(driver, request)) == (409, "position_required")


async def test_suspended_company_cannot_offer(runtime, driver, open_request):
    await update_rows(runtime, Company, status=CompanyStatus.SUSPENDED)

    assert get_error(await post_offer(driver, open_request)) == (409, "company_suspended")


async def test_pending_deletion_blocks_offer(factory, driver, open_request):
    await factory.insert(DeletionRequest, user_id=driver.id)

    assert get_error(await post_offer(driver, open_request)) == (409, "deletion_pending")


async def test_foreign_vehicle_cannot_be_offered(driver, other_driver, open_request):
    response = await post_offer(driver, open_request, vehicleId=str(other_driver.vehicle_id))

    assert get_error(response) == (404, "not_found")


async def test_removed_vehicle_cannot_be_offered(runtime, factory, driver, open_request, clock):
    await update_rows(runtime, Vehicle, removed_at=clock.now())
    await factory.create_vehicle(driver.company_id)

    assert get_error(await post_offer(driver, open_request)) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"passengers": 5}, {"requiredFeatures": ["wheelchair"]}])
async def test_unsuitable_vehicle_cannot_be_offered(factory, rider, driver, fields):
    await factory.create_vehicle(driver.company_id, seats=8, features=["wheelchair"])
    request = await create_request(rider, **fields)

    assert get_error(await post_offer(driver, request)) == (422, "vehicle_unsuitable")


async def test_second_sent_offer_is_refused(driver, open_request, offer):
    assert get_error(await post_offer(driver, open_request)) == (409, "offer_exists")


async def test_withdrawn_offer_can_be_replaced(rider, driver, open_request, offer):
    await post_withdrawal(driver, offer)

    await create_offer(driver, open_request, priceCents=3500)

    assert [item["priceCents"] for item in await list_request_offers(rider, open_request)] == [3500]


async def test_sixth_offer_on_one_request_is_refused(driver, open_request):
    for _ in range(5):
        await post_withdrawal(driver, await create_offer(driver, open_request))

    response = await post_offer(driver, open_request)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


async def test_withdrawal_returns_withdrawn_offer(driver, offer):
    withdrawn = get_json(await post_withdrawal(driver, offer))

    assert withdrawn == offer | {"status": "withdrawn", "version": 2}


async def test_withdrawal_leaves_other_offers(driver, other_rider, offer):
    other_offer = await create_offer(driver, await create_request(other_rider))

    await post_withdrawal(driver, offer)

    assert await fetch_offer_status(driver, other_offer) == "sent"


async def test_foreign_offer_cannot_be_withdrawn(other_driver, offer):
    assert get_error(await post_withdrawal(other_driver, offer)) == (404, "not_found")


async def test_accepted_offer_cannot_be_withdrawn(rider, driver, offer):
    await post_acceptance(rider, offer)

    assert get_error(await post_withdrawal(driver, offer)) == (409, "offer_unavailable")


@pytest.mark.parametrize(("eta_min", "expected"), [(45, (200, None)), (46, (422, "eta_too_long"))])
async def test_eta_must_fit_before_scheduled_pickup(rider, driver, clock, eta_min, expected):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, minutes=45))

    assert get_error(await post_offer(driver, request, etaMin=eta_min)) == expected
