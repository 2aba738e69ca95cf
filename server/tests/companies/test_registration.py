import asyncio

import pytest

from kyytitori.models.companies import Company, CompanyStatus
from tests.support.accounts import COMPANY_FIELDS, post_company
from tests.support.responses import get_error, get_field_errors, get_json
from tests.support.rides import create_request, create_trip
from tests.support.rows import count_rows


async def test_new_company_is_pending(new_user):
    company = get_json(await post_company(new_user))

    assert company.items() >= (COMPANY_FIELDS | {"status": "pending"}).items()


async def test_registering_user_becomes_admin(new_user):
    company = get_json(await post_company(new_user))

    me = get_json(await new_user.get("/me"))

    assert (me["role"], me["companyId"], me["isDriver"]) == ("companyAdmin", company["id"], False)


@pytest.mark.parametrize("typed", ["2077474-0", "20774740", "FI20774740", " fi 2077474-0 "])
async def test_typed_business_id_is_normalized(new_user, typed):
    assert get_json(await post_company(new_user, businessId=typed))["businessId"] == "2077474-0"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("2077474-1", "business_id_check_digit"),
        ("1111111-0", "business_id_check_digit"),
        ("123", "business_id_invalid"),
    ],
)
async def test_invalid_business_id_names_the_cause(new_user, typed, expected):
    response = await post_company(new_user, businessId=typed)

    assert get_field_errors(response) == {"businessId": expected}


@pytest.mark.parametrize("status", [CompanyStatus.APPROVED, CompanyStatus.SUSPENDED])
async def test_business_id_of_verified_company_is_refused(new_user, factory, status):
    await factory.create_company(business_id="2077474-0", status=status)

    assert get_error(await post_company(new_user)) == (409, "business_id_taken")


async def test_pending_claim_does_not_block_owner(new_user, factory):
    await factory.create_company(business_id="2077474-0", status=CompanyStatus.PENDING)

    assert (await post_company(new_user)).status_code == 200


async def test_registration_needs_complete_profile(factory):
    user = await factory.create_user(phone="")

    assert get_error(await post_company(user)) == (409, "profile_incomplete")


async def test_rider_with_nothing_unfinished_can_register(rider, driver):
    await create_trip(rider, driver, status="completed")

    assert (await post_company(rider)).status_code == 200


async def test_rider_with_open_request_cannot_register(rider):
    await create_request(rider)

    assert get_error(await post_company(rider)) == (409, "role_change_refused")


async def test_overdue_request_does_not_block_registration(rider, clock):
    await create_request(rider)
    clock.advance(minutes=10)

    assert (await post_company(rider)).status_code == 200


async def test_rider_with_unfinished_trip_cannot_register(rider, driver):
    await create_trip(rider, driver)

    assert get_error(await post_company(rider)) == (409, "role_change_refused")


async def test_driver_cannot_register(driver):
    assert get_error(await post_company(driver)) == (409, "role_change_refused")


async def test_user_with_pending_deletion_cannot_register(rider):
    await rider.post("/me/deletion")

    assert get_error(await post_company(rider)) == (409, "deletion_pending")


async def test_parallel_registrations_create_one_company(new_user, runtime):
    await asyncio.gather(*(post_company(new_user) for _ in range(3)))

    assert await count_rows(runtime, Company) == 1
