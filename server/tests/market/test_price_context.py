from itertools import cycle

import pytest

from tests.market.helpers import move_north
from tests.support.factory import HELSINKI, HYVINKAA, TAMPERE
from tests.support.responses import get_error, get_json
from tests.support.rides import create_request, create_trip

TEN_PRICES = [1000, 2100, 2250, 2300, 2400, 2500, 2600, 2750, 2800, 4000]


@pytest.fixture
def complete_trips(factory, other_rider):
    async def complete(prices, *, company_count):
        drivers = [await factory.create_driver() for _ in range(company_count)]
        for price_cents, driver in zip(prices, cycle(drivers)):
            await create_trip(
                other_rider, driver, status="completed", final_price_cents=price_cents
            )

    return complete


async def fetch_usual_range(rider, **fields):
    request = await create_request(rider, **fields)
    return get_json(await rider.get(f"/requests/{request['id']}/price-context"))["usualRange"]


async def test_range_is_middle_half_in_whole_euros(rider, complete_trips):
    await complete_trips(TEN_PRICES, company_count=3)

    assert await fetch_usual_range(rider) == {"lowCents": 2200, "highCents": 2800, "tripCount": 10}


async def test_no_trips_give_no_range(rider):
    assert await fetch_usual_range(rider) is None


async def test_range_needs_10_completed_trips(rider, other_rider, driver, complete_trips):
    await complete_trips(TEN_PRICES[:9], company_count=3)
    await create_trip(other_rider, driver, status="onboard")

    assert await fetch_usual_range(rider) is None


async def test_range_needs_3_companies(rider, complete_trips):
    await complete_trips(TEN_PRICES, company_count=2)

    assert await fetch_usual_range(rider) is None


@pytest.mark.parametrize(
    ("pickup", "drop"),
    [
        pytest.param(TAMPERE, HELSINKI, id="other_region"),
        pytest.param(HELSINKI, HYVINKAA, id="other_distance"),
        # 233 km against 201 km: within 15%, but not within 25 km.
        pytest.param(HELSINKI, move_north(TAMPERE, 28), id="over_25_km_longer"),
    ],
)
async def test_range_needs_comparable_trips(rider, complete_trips, pickup, drop):
    await complete_trips(TEN_PRICES, company_count=3)

    assert await fetch_usual_range(rider, pickup=pickup, drop=drop) is None


async def test_trips_older_than_a_year_are_ignored(factory, clock, complete_trips):
    await complete_trips(TEN_PRICES, company_count=3)
    clock.advance(days=366)

    assert await fetch_usual_range(await factory.create_rider()) is None


async def test_driver_cannot_read_price_context(driver, open_request):
    response = await driver.get(f"/requests/{open_request['id']}/price-context")

    assert get_error(response) == (404, "not_found")
