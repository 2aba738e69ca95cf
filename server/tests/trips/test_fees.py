from datetime import UTC, datetime

import pytest

from kyytitori.models.fees import FeeEntry
from tests.support.responses import get_error
from tests.support.rides import create_trip, post_status
from tests.support.rows import list_rows
from tests.trips.steps import list_fee_amounts, read_trip


@pytest.mark.parametrize(
    ("final_price_cents", "expected_fee_cents"),
    [(4000, 200), (3800, 190), (1050, 53), (1010, 51), (900, 50), (1, 50)],
)
async def test_completion_writes_one_fee(
    rider, driver, runtime, final_price_cents, expected_fee_cents
):
    trip = await create_trip(rider, driver, status="completed", final_price_cents=final_price_cents)

    assert trip["feeCents"] == expected_fee_cents
    assert await list_fee_amounts(runtime) == [expected_fee_cents]


async def test_final_price_above_the_offer_changes_nothing(driver, onboard_trip):
    response = await post_status(driver, onboard_trip, "completed", finalPriceCents=4001)

    assert get_error(response) == (422, "final_price_exceeds_offer")
    assert await read_trip(driver, onboard_trip) == onboard_trip


async def test_completion_needs_a_final_price(driver, onboard_trip):
    response = await post_status(driver, onboard_trip, "completed")

    assert get_error(response) == (422, "final_price_required")


async def test_final_price_of_zero_is_refused(driver, onboard_trip):
    response = await post_status(driver, onboard_trip, "completed", finalPriceCents=0)

    assert get_error(response) == (422, "validation_failed")


async def test_fee_belongs_to_the_helsinki_month(driver, onboard_trip, clock, runtime):
    clock.time = datetime(2027, 1, 31, 22, 30, tzinfo=UTC)

    await post_status(driver, onboard_trip, "completed", finalPriceCents=3800)

    (fee,) = await list_rows(runtime, FeeEntry)
    assert (fee.month, fee.company_id) == ("2027-02", driver.company_id)
