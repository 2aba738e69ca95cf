import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import post_vehicle
from tests.support.responses import get_error, get_field_errors, get_json, list_items
from tests.support.rides import create_offer, create_request, create_trip, post_acceptance


@pytest.fixture
def vehicle_path(company_path, driver):
    return f"{company_path}/vehicles/{driver.vehicle_id}"


async def get_offer_statuses(driver):
    return [offer["status"] for offer in await list_items(driver, "/me/driver/offers")]


@pytest.mark.parametrize(
    ("typed", "expected"), [("abc123", "ABC-123"), ("ABC 123", "ABC-123"), ("åla 123", "ÅLA 123")]
)
async def test_typed_plate_is_normalized(admin, typed, expected):
    assert get_json(await post_vehicle(admin, plate=typed))["plate"] == expected


async def test_invalid_plate_names_the_cause(admin):
    assert get_field_errors(await post_vehicle(admin, plate="123")) == {"plate": "plate_invalid"}


@pytest.mark.parametrize("seats", [0, 9])
async def test_seat_count_outside_range_is_refused(admin, seats):
    assert list(get_field_errors(await post_vehicle(admin, seats=seats))) == ["seats"]


async def test_added_vehicle_is_listed(admin, company_path):
    vehicle = get_json(await post_vehicle(admin, features=["wheelchair"]))

    assert vehicle in await list_items(admin, f"{company_path}/vehicles")


async def test_repeated_feature_is_stored_once(admin):
    assert get_json(await post_vehicle(admin, features=["pet", "pet"]))["features"] == ["pet"]


async def test_same_plate_is_refused(admin):
    await post_vehicle(admin, plate="ABC-123")

    assert get_error(await post_vehicle(admin, plate="abc123")) == (409, "plate_taken")


async def test_parallel_additions_of_one_plate_succeed_once(admin):
    responses = await asyncio.gather(post_vehicle(admin), post_vehicle(admin))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_plate_of_removed_vehicle_can_be_added_again(admin, company_path):
    vehicle = get_json(await post_vehicle(admin))
    await admin.delete(f"{company_path}/vehicles/{vehicle['id']}")

    assert (await post_vehicle(admin)).status_code == 200


@pytest.mark.parametrize(
    ("features", "expected_status"), [(["childSeat"], "withdrawn"), (["pet"], "sent")]
)
async def test_losing_required_feature_withdraws_offer(
    admin, rider, driver, vehicle_path, features, expected_status
):
    await admin.patch(vehicle_path, json={"features": ["pet", "childSeat"]})
    await create_offer(driver, await create_request(rider, requiredFeatures=["pet"]))

    await admin.patch(vehicle_path, json={"features": features})

    assert await get_offer_statuses(driver) == [expected_status]


async def test_removed_vehicle_is_not_listed(admin, company_path, vehicle_path):
    await admin.delete(vehicle_path)

    assert await list_items(admin, f"{company_path}/vehicles") == []


async def test_past_trip_keeps_removed_vehicle(admin, rider, driver, vehicle_path):
    trip = await create_trip(rider, driver, status="completed")

    assert (await admin.delete(vehicle_path)).status_code == 204
    assert get_json(await rider.get(f"/trips/{trip['id']}"))["vehicle"] == trip["vehicle"]


async def test_removal_is_refused_during_unfinished_trip(admin, rider, driver, vehicle_path):
    await create_trip(rider, driver)

    assert get_error(await admin.delete(vehicle_path)) == (409, "vehicle_in_use")


async def test_removal_withdraws_vehicles_offer(admin, rider, driver, vehicle_path, clock):
    pickup_time = (clock.now() + timedelta(days=1)).isoformat()
    await create_offer(driver, await create_request(rider, pickupTime=pickup_time))

    await admin.delete(vehicle_path)

    assert await get_offer_statuses(driver) == ["withdrawn"]


async def test_removal_withdraws_drivers_immediate_offer_with_other_vehicle(
    admin, rider, driver, vehicle_path
):
    other_vehicle = get_json(await post_vehicle(admin))
    await create_offer(driver, await create_request(rider), vehicleId=other_vehicle["id"])

    await admin.delete(vehicle_path)

    assert await get_offer_statuses(driver) == ["withdrawn"]


async def test_removal_ends_availability_of_its_driver(admin, driver, vehicle_path):
    await admin.delete(vehicle_path)

    settings = get_json(await driver.get("/me/driver"))

    assert (settings["vehicleId"], settings["available"]) == (None, False)


async def test_removal_keeps_other_drivers_available(admin, factory, vehicle_path):
    colleague = await factory.create_driver(company_id=admin.company_id)

    await admin.delete(vehicle_path)

    assert get_json(await colleague.get("/me/driver"))["available"] is True


async def test_vehicle_of_another_company_is_404(admin, factory, company_path):
    outsider = await factory.create_driver()

    response = await admin.delete(f"{company_path}/vehicles/{outsider.vehicle_id}")

    assert response.status_code == 404


async def test_removal_against_acceptance_has_one_outcome(admin, rider, driver, vehicle_path):
    offer = await create_offer(driver, await create_request(rider))

    removal, acceptance = await asyncio.gather(
        admin.delete(vehicle_path), post_acceptance(rider, offer)
    )

    assert (removal.status_code, acceptance.status_code) in {(204, 409), (409, 200)}
