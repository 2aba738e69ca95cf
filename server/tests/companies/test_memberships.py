import asyncio

import pytest

from tests.support.accounts import create_invite_code, post_join, post_vehicle, remove_driver
from tests.support.factory import TAMPERE
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    post_acceptance,
    post_status,
)


async def get_selected_vehicle_id(driver):
    return get_json(await driver.get("/me/driver"))["vehicleId"]


async def test_admin_drives_without_invite_code(admin):
    me = get_json(await post_join(admin, None))

    assert (me["role"], me["isDriver"]) == ("companyAdmin", True)


async def test_other_users_need_invite_code(new_user):
    assert get_error(await post_join(new_user, None)) == (400, "invite_code_invalid")


async def test_member_cannot_join_another_company(driver, factory):
    code = await create_invite_code(await factory.create_admin())

    assert get_error(await post_join(driver, code)) == (409, "role_change_refused")


async def test_only_vehicle_is_preselected(admin, driver, new_user):
    await post_join(new_user, await create_invite_code(admin))

    assert await get_selected_vehicle_id(new_user) == str(driver.vehicle_id)


async def test_one_of_several_vehicles_is_not_preselected(admin, new_user):
    await post_vehicle(admin)
    await post_join(new_user, await create_invite_code(admin))

    assert await get_selected_vehicle_id(new_user) is None


async def test_first_vehicle_is_selected_for_earlier_drivers(factory):
    admin = await factory.create_admin()
    await post_join(admin, None)

    vehicle = get_json(await post_vehicle(admin))

    assert await get_selected_vehicle_id(admin) == vehicle["id"]


async def test_second_vehicle_keeps_selection(admin, driver):
    await post_vehicle(admin)

    assert await get_selected_vehicle_id(driver) == str(driver.vehicle_id)


async def test_driver_list_marks_admin(admin, company_path):
    await post_join(admin, None)

    items = await list_items(admin, f"{company_path}/drivers")

    assert [(item["name"], item["isAdmin"]) for item in items] == [
        ("Leena Koskinen", True),
        ("Mikko Laine", False),
    ]


async def test_removed_driver_returns_to_role_choice(admin, driver):
    await remove_driver(admin, driver)

    me = get_json(await driver.get("/me"))

    assert (me["role"], me["companyId"], me["isDriver"]) == (None, None, False)


async def test_removed_driver_is_not_listed(admin, driver, company_path):
    await remove_driver(admin, driver)

    assert await list_items(admin, f"{company_path}/drivers") == []


async def test_removed_driver_is_not_reached_by_requests(admin, driver, rider):
    await remove_driver(admin, driver)

    assert (await create_request(rider))["reachedDriverCount"] == 0


async def test_removal_withdraws_offers(admin, driver, rider):
    request = await create_request(rider)
    await create_offer(driver, request)

    await remove_driver(admin, driver)

    assert await list_items(rider, f"/requests/{request['id']}/offers") == []


async def test_removal_cancels_assigned_trip(admin, driver, rider):
    trip = await create_trip(rider, driver)

    await remove_driver(admin, driver)

    assert get_json(await rider.get(f"/trips/{trip['id']}"))["status"] == "cancelledByDriver"


async def test_removal_notifies_rider_of_cancelled_trip(admin, driver, rider):
    await create_trip(rider, driver)

    await remove_driver(admin, driver)

    assert "tripCancelled" in [
        item["type"] for item in await list_items(rider, "/me/notifications")
    ]


@pytest.mark.parametrize(
    ("status", "next_status", "fields"),
    [("arrived", "onboard", {}), ("onboard", "completed", {"finalPriceCents": 3800})],
)
async def test_removed_driver_continues_started_trip(
    admin, driver, rider, status, next_status, fields
):
    trip = await create_trip(rider, driver, status=status)
    await remove_driver(admin, driver)

    assert get_json(await post_status(driver, trip, next_status, **fields))["status"] == next_status


async def test_removed_driver_chooses_no_role_during_trip(admin, driver, rider):
    await create_trip(rider, driver, status="onboard")
    await remove_driver(admin, driver)

    response = await driver.patch("/me", json={"role": "rider"})

    assert get_error(response) == (409, "role_change_refused")


async def test_admin_who_stops_driving_stays_admin(admin):
    await post_join(admin, None)
    await remove_driver(admin, admin)

    me = get_json(await admin.get("/me"))

    assert (me["role"], me["isDriver"]) == ("companyAdmin", False)


async def test_removed_driver_joins_another_company_with_rating(factory):
    driver = await factory.create_driver(rating_avg=4.5, rating_count=2)
    await remove_driver(await factory.create_admin(driver.company_id), driver)
    new_admin = await factory.create_admin()

    await post_join(driver, await create_invite_code(new_admin))

    (item,) = await list_items(new_admin, f"/companies/{new_admin.company_id}/drivers")
    assert (item["id"], item["ratingCount"], item["available"]) == (str(driver.id), 2, False)


async def test_removal_clears_return_point(factory):
    driver = await factory.create_driver(return_to_lat=TAMPERE.lat, return_to_lng=TAMPERE.lng)

    await remove_driver(await factory.create_admin(driver.company_id), driver)

    (settings,) = get_json(await driver.get("/me/export"))["driverSettings"]
    assert settings["returnToLat"] is None


async def test_driver_of_another_company_cannot_be_removed(admin, factory):
    assert (await remove_driver(admin, await factory.create_driver())).status_code == 404


async def test_removal_against_acceptance_leaves_no_assigned_trip(admin, driver, rider):
    offer = await create_offer(driver, await create_request(rider))

    removal, _ = await asyncio.gather(remove_driver(admin, driver), post_acceptance(rider, offer))

    assert removal.status_code == 204
    assert "assigned" not in [trip["status"] for trip in await list_items(rider, "/trips")]
