import pytest

from kyytitori.models.companies import CompanyStatus
from tests.support.accounts import post_license
from tests.support.responses import get_json, list_items
from tests.support.rides import create_trip

TARIFF = {"baseCents": 590, "perKmCents": 120, "perMinuteCents": 80, "minimumCents": 1000}
ADMIN_PATHS = ["", "/trips", "/vehicles", "/drivers", "/invite-codes", "/license"]


async def patch_company(admin, **fields):
    return await admin.patch(f"/companies/{admin.company_id}", json=fields)


async def create_admin_with_reason(factory, status):
    company = await factory.create_company(status=status, status_reason="Licence is missing")
    return await factory.create_admin(company.id)


async def test_update_changes_only_given_fields(admin, company_path):
    before = get_json(await admin.get(company_path))

    await patch_company(admin, name="Uusi Taksi Oy", address=None)

    assert get_json(await admin.get(company_path)) == before | {"name": "Uusi Taksi Oy"}


async def test_business_id_cannot_be_changed(admin, company_path):
    before = get_json(await admin.get(company_path))

    after = get_json(await patch_company(admin, name="Uusi Taksi Oy", businessId="2077474-0"))

    assert after["businessId"] == before["businessId"]


async def test_tariff_survives_other_changes(admin):
    await patch_company(admin, tariff=TARIFF)

    assert get_json(await patch_company(admin, name="Uusi Taksi Oy"))["tariff"] == TARIFF


async def test_null_removes_tariff(admin):
    await patch_company(admin, tariff=TARIFF)

    assert get_json(await patch_company(admin, tariff=None))["tariff"] is None


async def test_negative_tariff_is_refused(admin):
    assert (await patch_company(admin, tariff=TARIFF | {"baseCents": -1})).status_code == 422


async def test_edit_clears_requested_changes_of_pending_company(factory):
    admin = await create_admin_with_reason(factory, CompanyStatus.PENDING)

    assert get_json(await patch_company(admin, licenseNumber="TL-2"))["statusReason"] is None


async def test_upload_clears_requested_changes_of_pending_company(factory):
    admin = await create_admin_with_reason(factory, CompanyStatus.PENDING)

    assert get_json(await post_license(admin))["statusReason"] is None


async def test_tariff_change_keeps_requested_changes(factory):
    admin = await create_admin_with_reason(factory, CompanyStatus.PENDING)

    company = get_json(await patch_company(admin, tariff=TARIFF))

    assert company["statusReason"] == "Licence is missing"


async def test_edit_keeps_suspension_reason(factory):
    admin = await create_admin_with_reason(factory, CompanyStatus.SUSPENDED)

    company = get_json(await patch_company(admin, licenseNumber="TL-2"))

    assert company["statusReason"] == "Licence is missing"


@pytest.mark.parametrize("path", ADMIN_PATHS)
async def test_admin_of_another_company_gets_404(factory, admin, company_path, path):
    await post_license(admin)
    outsider = await factory.create_admin()

    assert (await outsider.get(company_path + path)).status_code == 404


@pytest.mark.parametrize("path", ADMIN_PATHS)
async def test_own_driver_gets_404(driver, admin, company_path, path):
    await post_license(admin)

    assert (await driver.get(company_path + path)).status_code == 404


async def test_company_trip_shows_price_and_fee(rider, driver, admin, company_path):
    await create_trip(rider, driver, status="completed")

    (trip,) = await list_items(admin, f"{company_path}/trips")

    assert (trip["driverName"], trip["finalPriceCents"], trip["feeCents"]) == (
        "Mikko Laine",
        3800,
        190,
    )


async def test_company_trip_shows_no_rider_data(rider, driver, admin, company_path):
    await create_trip(rider, driver, status="completed")

    response = await admin.get(f"{company_path}/trips")

    assert [value for value in ("Aino", "Mannerheimintie") if value in response.text] == []


async def test_unfinished_trip_is_not_listed(rider, driver, admin, company_path):
    await create_trip(rider, driver, status="onboard")

    assert await list_items(admin, f"{company_path}/trips") == []


async def test_trip_of_another_company_is_not_listed(rider, factory, admin, company_path):
    await create_trip(rider, await factory.create_driver(), status="completed")

    assert await list_items(admin, f"{company_path}/trips") == []


async def test_company_trips_are_paged_newest_first(rider, driver, admin, company_path, clock):
    older = await create_trip(rider, driver, status="completed")
    clock.advance(minutes=1)
    newer = await create_trip(rider, driver, status="completed")

    path = f"{company_path}/trips"
    first = get_json(await admin.get(path, params={"limit": 1}))
    second = get_json(await admin.get(path, params={"cursor": first["nextCursor"]}))

    trip_ids = [item["tripId"] for item in first["items"] + second["items"]]
    assert trip_ids == [newer["id"], older["id"]]
