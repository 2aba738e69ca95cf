import pytest

from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.drivers import Driver
from kyytitori.models.vehicles import Vehicle
from tests.market.helpers import (
    build_return_fields,
    fetch_offer_status,
    format_time_ahead,
    move_north,
    parse_time,
    patch_driver,
)
from tests.support.factory import HELSINKI, TAMPERE
from tests.support.responses import get_error, get_json
from tests.support.rides import create_offer, create_request, patch_position
from tests.support.rows import update_rows


@pytest.fixture
async def unavailable_driver(factory):
    return await factory.create_driver(available=False)


@pytest.fixture
async def returning_driver(factory):
    return await factory.create_driver(**build_return_fields(TAMPERE), return_to_label="Tampere")


async def test_settings_list_only_active_vehicles(factory, driver, clock):
    await factory.create_vehicle(driver.company_id, removed_at=clock.now())

    settings = get_json(await driver.get("/me/driver"))

    assert [vehicle["id"] for vehicle in settings["vehicles"]] == [str(driver.vehicle_id)]


async def test_rider_has_no_driver_settings(rider):
    assert get_error(await rider.get("/me/driver")) == (403, "wrong_role")


async def test_admin_who_does_not_drive_has_no_driver_settings(admin):
    assert get_error(await admin.get("/me/driver")) == (404, "not_found")


async def test_removed_driver_cannot_go_available(factory, clock):
    driver = await factory.create_driver(available=False, removed_at=clock.now())

    assert get_error(await patch_driver(driver, available=True)) == (404, "not_found")


async def test_driver_goes_available(unavailable_driver):
    await patch_driver(unavailable_driver, available=True)

    assert get_json(await unavailable_driver.get("/me/driver"))["available"] is True


async def test_omitted_fields_keep_their_values(returning_driver):
    before = get_json(await returning_driver.get("/me/driver"))

    after = get_json(await patch_driver(returning_driver, radiusKm=55))

    assert after == before | {"radiusKm": 55}


@pytest.mark.parametrize(
    "fields", [{"radiusKm": 4}, {"radiusKm": 101}, {"lastLat": 60.2}, {"returnToLng": 24.9}]
)
async def test_invalid_settings_are_refused(driver, fields):
    assert get_error(await patch_driver(driver, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(CompanyStatus.PENDING, "company_pending"), (CompanyStatus.SUSPENDED, "company_suspended")],
)
async def test_going_available_needs_approved_company(
    runtime, unavailable_driver, status, expected_code
):
    await update_rows(runtime, Company, status=status)

    assert get_error(await patch_driver(unavailable_driver, available=True)) == (409, expected_code)


async def test_going_available_needs_active_vehicle(runtime, unavailable_driver, clock):
    await update_rows(runtime, Vehicle, removed_at=clock.now())

    response = await patch_driver(unavailable_driver, available=True)

    assert get_error(response) == (409, "vehicle_required")


async def test_going_available_selects_first_vehicle_by_default(runtime, unavailable_driver):
    await update_rows(runtime, Driver, vehicle_id=None)

    settings = get_json(await patch_driver(unavailable_driver, available=True))

    assert settings["vehicleId"] == str(unavailable_driver.vehicle_id)


async def test_going_available_needs_recent_position(unavailable_driver, clock):
    clock.advance(minutes=11)

    response = await patch_driver(unavailable_driver, available=True)

    assert get_error(response) == (409, "position_required")


async def test_position_in_same_update_allows_going_available(unavailable_driver, clock):
    clock.advance(hours=8)

    response = await patch_driver(unavailable_driver, available=True, lastLat=60.2, lastLng=24.9)

    assert get_json(response)["available"] is True


async def test_position_sets_last_seen_at(driver, clock):
    clock.advance(minutes=3)

    settings = await patch_position(driver, HELSINKI)

    assert parse_time(settings, "lastSeenAt") == clock.now()


async def test_driver_selects_another_company_vehicle(factory, driver):
    vehicle = await factory.create_vehicle(driver.company_id)

    settings = get_json(await patch_driver(driver, vehicleId=str(vehicle.id)))

    assert settings["vehicleId"] == str(vehicle.id)


async def test_foreign_vehicle_cannot_be_selected(driver, other_driver):
    response = await patch_driver(driver, vehicleId=str(other_driver.vehicle_id))

    assert get_error(response) == (404, "not_found")


async def test_return_point_is_stored_with_its_label(driver):
    fields = {"returnToLat": TAMPERE.lat, "returnToLng": TAMPERE.lng, "returnToLabel": "Tampere"}

    await patch_driver(driver, **fields)

    assert get_json(await driver.get("/me/driver")).items() >= fields.items()


async def test_null_coordinates_clear_return_point(returning_driver):
    settings = get_json(await patch_driver(returning_driver, returnToLat=None, returnToLng=None))

    assert (settings["returnToLat"], settings["returnToLabel"]) == (None, None)


async def test_return_point_outside_finland_is_refused(driver):
    response = await patch_driver(driver, returnToLat=59.33, returnToLng=18.07)

    assert get_error(response) == (422, "outside_finland")


async def test_return_point_at_current_position_is_refused(factory):
    driver = await factory.create_driver(position=HELSINKI)

    response = await patch_driver(driver, returnToLat=HELSINKI.lat, returnToLng=HELSINKI.lng)

    assert get_error(response) == (422, "return_point_too_close")


async def test_return_point_at_stale_position_is_accepted(factory, clock):
    driver = await factory.create_driver(position=HELSINKI, available=False)
    clock.advance(hours=8)

    response = await patch_driver(driver, returnToLat=HELSINKI.lat, returnToLng=HELSINKI.lng)

    assert get_json(response)["returnToLat"] == HELSINKI.lat


@pytest.mark.parametrize(("distance_km", "expected_label"), [(1.9, None), (2.1, "Tampere")])
async def test_return_point_clears_within_2_km(returning_driver, distance_km, expected_label):
    settings = await patch_position(returning_driver, move_north(TAMPERE, distance_km))

    assert settings["returnToLabel"] == expected_label


async def test_going_unavailable_withdraws_immediate_offers(driver, offer):
    await patch_driver(driver, available=False)

    assert await fetch_offer_status(driver, offer) == "withdrawn"


async def test_going_unavailable_keeps_scheduled_offers(rider, driver, clock):
    request = await create_request(rider, pickupTime=format_time_ahead(clock, days=1))
    offer = await create_offer(driver, request)

    await patch_driver(driver, available=False)

    assert await fetch_offer_status(driver, offer) == "sent"
