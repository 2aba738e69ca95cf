from datetime import UTC, datetime, timedelta

from kyytitori.models.companies import CompanyStatus
from kyytitori.services.daily_metrics import refresh_daily_metrics
from tests.support.office import complete_trip, post_report
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, create_trip


async def load_overview(runtime, operator, days=7):
    await refresh_daily_metrics(runtime)
    return get_json(await operator.get("/operator/overview", params={"days": days}))


async def test_workload_counts_the_waiting_work(factory, rider, driver, operator):
    await factory.create_company(status=CompanyStatus.PENDING)
    await post_report(rider, f"/trips/{(await create_trip(rider, driver))['id']}")
    await rider.post("/me/deletion")

    workload = get_json(await operator.get("/operator/workload"))

    keys = ("pendingCompanyCount", "openReportCount", "pendingDeletionCount")
    assert [workload[key] for key in keys] == [1, 1, 1]


async def test_company_asked_for_changes_is_not_waiting(factory, operator):
    await factory.create_company(status=CompanyStatus.PENDING, status_reason="Licence missing")

    assert get_json(await operator.get("/operator/workload"))["pendingCompanyCount"] == 0


async def test_period_has_a_point_for_each_day(runtime, operator):
    overview = await load_overview(runtime, operator, days=3)

    assert [point["day"] for point in overview["days"]] == [
        "2027-01-13",
        "2027-01-14",
        "2027-01-15",
    ]


async def test_period_without_requests_has_no_ratios(runtime, operator):
    total = (await load_overview(runtime, operator))["total"]

    assert (total["answeredPercent"], total["firstOfferSeconds"]) == (None, None)


async def test_share_counts_requests_with_an_offer(factory, runtime, rider, driver, operator):
    await create_offer(driver, await create_request(rider))
    await create_request(await factory.create_rider())

    total = (await load_overview(runtime, operator))["total"]

    assert (total["requestCount"], total["answeredPercent"]) == (2, 50)


async def test_wait_is_measured_to_the_first_offer(factory, runtime, clock, rider, operator):
    request = await create_request(rider)
    for _ in range(2):
        clock.advance(seconds=40)
        await create_offer(await factory.create_driver(), request)

    assert (await load_overview(runtime, operator))["total"]["firstOfferSeconds"] == 40


async def test_trip_and_fee_count_on_their_helsinki_day(factory, runtime, clock, driver, operator):
    clock.time = datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
    await complete_trip(factory, driver, 3800)

    today = (await load_overview(runtime, operator))["days"][-1]

    assert (today["day"], today["completedTripCount"], today["feeCents"]) == ("2027-01-16", 1, 190)


async def test_offer_on_a_later_day_counts_for_its_request(
    factory, runtime, clock, rider, operator
):
    request = await create_request(rider, pickupTime=(clock.now() + timedelta(days=5)).isoformat())
    clock.advance(days=2)
    await refresh_daily_metrics(runtime)
    await create_offer(await factory.create_driver(), request)
    clock.advance(days=1)

    assert (await load_overview(runtime, operator))["total"]["answeredPercent"] == 100
