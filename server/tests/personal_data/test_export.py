import pytest

from kyytitori.models.ratings import Rating
from tests.support.accounts import post_place
from tests.support.office import post_report
from tests.support.responses import get_json
from tests.support.rides import create_trip, post_status
from tests.support.rows import update_rows


@pytest.fixture
async def trip(rider, driver):
    cancelled_trip = await create_trip(rider, driver)
    await post_status(rider, cancelled_trip, "cancelledByRider", reason="Plans changed")
    trip = await create_trip(rider, driver, status="completed", notes="Door code 4711")
    await rider.post(f"/trips/{trip['id']}/rating", json={"stars": 4, "comment": "Smooth ride"})
    await post_report(rider, f"/trips/{trip['id']}", "Left my bag")
    await post_report(driver, f"/trips/{trip['id']}", "Muddy boots")
    await post_place(rider, label="Kotikatu 3")
    await rider.put(f"/me/blocks/{driver.id}")
    await rider.post("/me/device-tokens", json={"token": "rider device", "platform": "ios"})
    return trip


def list_rider_values(rider):
    return [
        *("Aino", rider.email, "+358401234567", "Mannerheimintie 1", "60.16862", "Door code 4711"),
        *("Plans changed", "Left my bag", "Kotikatu 3", "rider device"),
    ]


def list_driver_values(driver):
    return ["Laine", driver.email, "+358507654321", "60.19562", "Muddy boots"]


async def find_exported_values(user, values):
    response = await user.get("/me/export")
    assert response.status_code == 200
    return [value for value in values if value in response.text]


async def test_rider_export_holds_own_data(rider, driver, trip):
    values = [*list_rider_values(rider), "Smooth ride", trip["id"], str(driver.id)]

    assert await find_exported_values(rider, values) == values


async def test_rider_export_holds_no_driver_data(rider, driver, trip):
    assert await find_exported_values(rider, list_driver_values(driver)) == []


async def test_driver_export_holds_own_data(driver, trip):
    values = [*list_driver_values(driver), trip["id"], trip["offerId"]]

    assert await find_exported_values(driver, values) == values


async def test_driver_export_holds_no_rider_data(rider, driver, trip):
    assert await find_exported_values(driver, [*list_rider_values(rider), str(rider.id)]) == []


async def test_received_ratings_stay_anonymous(driver, trip):
    export = get_json(await driver.get("/me/export"))

    assert export["ratingsReceived"] == [{"stars": 4, "comment": "Smooth ride"}]


async def test_admin_export_holds_company(admin):
    (company,) = get_json(await admin.get("/me/export"))["companies"]

    assert company["billingEmail"] == "billing@example.com"


async def test_driver_export_holds_no_company_details(driver):
    assert get_json(await driver.get("/me/export"))["companies"] == []


async def test_new_user_exports_only_profile_and_session(factory, trip):
    export = get_json(await (await factory.create_user()).get("/me/export"))

    assert {name for name in export if export[name]} == {"exportedAt", "profile", "sessions"}


async def test_hidden_review_is_exported_without_its_text(driver, trip, runtime):
    await update_rows(runtime, Rating, comment_hidden=True)

    export = get_json(await driver.get("/me/export"))

    assert export["ratingsReceived"] == [{"stars": 4, "comment": None}]
