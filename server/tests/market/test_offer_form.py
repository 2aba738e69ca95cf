import pytest

from kyytitori.models.companies import Company
from tests.market.helpers import (
    fetch_offer_form,
    format_time_ahead,
    list_visible_requests,
    patch_driver,
)
from tests.support.factory import HYVINKAA
from tests.support.responses import get_error, get_json
from tests.support.rides import create_offer, create_request, post_cancellation
from tests.support.rows import update_rows


async def test_form_holds_list_row(driver, open_request):
    form = get_json(await fetch_offer_form(driver, open_request))

    assert [form["request"]] == await list_visible_requests(driver)


async def test_form_suggests_eta_from_position(driver, open_request):
    # 2.85 km to the rounded pickup, times the road factor, at 30 km/h.
    assert get_json(await fetch_offer_form(driver, open_request))["suggestedEtaMin"] == 8


async def test_form_suggests_no_price_without_tariff(driver, open_request):
    assert get_json(await fetch_offer_form(driver, open_request))["suggestedPriceCents"] is None


@pytest.mark.parametrize(
    ("base", "per_km", "per_minute", "minimum", "expected_cents"),
    [
        pytest.param(500, 100, 50, 1200, 500 + 201 * 100 + 153 * 50, id="metered"),
        pytest.param(500, 1, 0, 1200, 1200, id="tariff_minimum"),
        pytest.param(0, 1, 0, 0, 500, id="lowest_offer"),
        pytest.param(0, 900, 0, 0, 100_000, id="highest_offer"),
    ],
)
async def test_form_suggests_tariff_price(
    runtime, driver, open_request, base, per_km, per_minute, minimum, expected_cents
):
    await update_rows(
        runtime,
        Company,
        tariff_base_cents=base,
        tariff_per_km_cents=per_km,
        tariff_per_minute_cents=per_minute,
        tariff_minimum_cents=minimum,
    )

    form = get_json(await fetch_offer_form(driver, open_request))

    assert form["suggestedPriceCents"] == expected_cents


async def test_form_lists_only_suitable_vehicles(factory, rider, driver):
    van = await factory.create_vehicle(driver.company_id, features=["wheelchair"])
    request = await create_request(rider, requiredFeatures=["wheelchair"])

    assert get_json(await fetch_offer_form(driver, request))["suitableVehicleIds"] == [str(van.id)]


async def test_form_holds_own_sent_offer(driver, open_request, offer):
    assert get_json(await fetch_offer_form(driver, open_request))["sentOffer"] == offer


async def test_form_holds_no_foreign_offer(other_driver, open_request, offer):
    assert get_json(await fetch_offer_form(other_driver, open_request))["sentOffer"] is None


async def test_form_is_hidden_from_distant_driver(factory, open_request):
    driver = await factory.create_driver(position=HYVINKAA)

    assert get_error(await fetch_offer_form(driver, open_request)) == (404, "not_found")


async def test_unavailable_driver_keeps_form_of_sent_offer(rider, driver, clock):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, days=1))
    offer = await create_offer(driver, request)

    await patch_driver(driver, available=False)

    assert get_json(await fetch_offer_form(driver, request))["sentOffer"] == offer


async def test_unavailable_driver_loses_form_of_withdrawn_offer(driver, open_request, offer):
    await patch_driver(driver, available=False)

    assert get_error(await fetch_offer_form(driver, open_request)) == (404, "not_found")


async def test_form_of_closed_request_is_refused(rider, driver, open_request):
    await post_cancellation(rider, open_request)

    assert get_error(await fetch_offer_form(driver, open_request)) == (409, "request_closed")


@pytest.mark.parametrize(
    ("price_cents", "expected_fee_cents"), [(3800, 190), (1050, 53), (1010, 51), (900, 50)]
)
async def test_fee_estimate_shows_what_remains(driver, price_cents, expected_fee_cents):
    estimate = get_json(await driver.get("/fee-estimate", params={"priceCents": price_cents}))

    assert estimate == {
        "feeCents": expected_fee_cents,
        "netCents": price_cents - expected_fee_cents,
    }
