from uuid import uuid4

import pytest

from tests.support.office import create_review, post_report
from tests.support.responses import list_items
from tests.support.rides import create_trip


@pytest.fixture
async def trip_path(rider, driver):
    return f"/trips/{(await create_trip(rider, driver))['id']}"


@pytest.fixture
async def review_path(rider, driver):
    return f"/reviews/{(await create_review(rider, driver))['id']}"


async def list_reporters(operator):
    reports = await list_items(operator, "/operator/reports")
    return [(report["kind"], report["reporterName"]) for report in reports]


async def test_rider_reports_their_trip(rider, operator, trip_path):
    await post_report(rider, trip_path)

    assert await list_reporters(operator) == [("trip", "Aino Virtanen")]


async def test_driver_reports_their_trip(driver, operator, trip_path):
    await post_report(driver, trip_path)

    assert await list_reporters(operator) == [("trip", "Mikko Laine")]


async def test_another_rider_cannot_report_the_trip(factory, trip_path):
    assert (await post_report(await factory.create_rider(), trip_path)).status_code == 404


async def test_any_rider_reports_a_review(factory, operator, review_path):
    await post_report(await factory.create_rider(name="Åsa Öhman"), review_path)

    assert await list_reporters(operator) == [("review", "Åsa Öhman")]


async def test_reviewed_driver_reports_the_review(driver, operator, review_path):
    await post_report(driver, review_path)

    assert await list_reporters(operator) == [("review", "Mikko Laine")]


async def test_another_driver_cannot_report_the_review(factory, review_path):
    assert (await post_report(await factory.create_driver(), review_path)).status_code == 404


async def test_unknown_review_is_not_found(rider):
    assert (await post_report(rider, f"/reviews/{uuid4()}")).status_code == 404


async def test_blank_description_is_refused(rider, trip_path):
    assert (await post_report(rider, trip_path, "  ")).status_code == 422


async def test_eleventh_report_in_an_hour_is_rate_limited(rider, trip_path):
    status_codes = [(await post_report(rider, trip_path)).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]
