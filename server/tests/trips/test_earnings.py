from datetime import UTC, datetime

import pytest

from kyytitori.services.earnings import get_bucket_starts
from tests.support.factory import PASILA, TAMPERE
from tests.support.responses import get_error, get_json
from tests.support.rides import create_trip, patch_position
from tests.trips.steps import post_trip_cancellation


async def read_summary(driver, period):
    return get_json(await driver.get("/me/driver/earnings/summary", params={"period": period}))


async def list_entries(driver, **params):
    return get_json(await driver.get("/me/driver/earnings", params=params))["items"]


@pytest.fixture
async def trips_on_two_days(rider, driver, completed_trip, clock):
    """3800 cents on Friday at noon, and 1000 cents on Saturday at 00:30 Helsinki time."""
    clock.time = datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
    await patch_position(driver, PASILA)
    await create_trip(rider, driver, status="completed", final_price_cents=1000)


async def test_entries_show_each_fee_newest_first(driver, trips_on_two_days):
    amounts = [(item["finalPriceCents"], item["feeCents"]) for item in await list_entries(driver)]

    assert amounts == [(1000, 50), (3800, 190)]


async def test_day_starts_at_helsinki_midnight(driver, trips_on_two_days):
    assert [item["finalPriceCents"] for item in await list_entries(driver, period="day")] == [1000]


async def test_day_summary_has_buckets_of_four_hours(driver, completed_trip):
    buckets = (await read_summary(driver, "day"))["buckets"]

    assert [bucket["fareTotalCents"] for bucket in buckets] == [0, 0, 0, 3800, 0, 0]


async def test_week_summary_runs_from_monday(driver, trips_on_two_days):
    summary = await read_summary(driver, "week")

    assert (summary["firstDate"], summary["lastDate"]) == ("2027-01-11", "2027-01-17")
    assert [item["fareTotalCents"] for item in summary["buckets"]] == [0, 0, 0, 0, 3800, 1000, 0]


async def test_month_summary_totals_fares_and_fees(driver, trips_on_two_days):
    summary = await read_summary(driver, "month")

    totals = (summary["tripCount"], summary["fareTotalCents"], summary["feeTotalCents"])
    assert totals == (2, 4800, 240)


def test_buckets_follow_summer_time():
    starts = get_bucket_starts("month", datetime(2027, 3, 10, tzinfo=UTC))

    assert [start.astimezone(UTC).hour for start in starts[-4:]] == [22, 21, 21, 21]


async def test_cancelled_trip_earns_nothing(rider, driver, trip):
    await post_trip_cancellation(rider, trip, "cancelledByRider")

    assert await list_entries(driver) == []


async def test_colleague_does_not_see_the_earnings(factory, driver, completed_trip):
    assert await list_entries(await factory.create_driver(company_id=driver.company_id)) == []


async def test_rider_has_no_earnings(rider):
    assert get_error(await rider.get("/me/driver/earnings")) == (403, "wrong_role")


async def test_summary_totals_the_empty_kilometres_of_return_rides(factory, rider):
    driver = await factory.create_driver(return_to_lat=TAMPERE.lat, return_to_lng=TAMPERE.lng)
    await create_trip(rider, driver, status="completed")

    assert 150 < (await read_summary(driver, "day"))["emptyKmSaved"] < 210
