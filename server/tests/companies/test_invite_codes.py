import asyncio
import re

import pytest

from kyytitori.services.rate_limits import record_rate_limit_event
from tests.support.accounts import create_invite_code, post_join
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import create_request

INVALID = (400, "invite_code_invalid")


@pytest.fixture
async def code(admin):
    return await create_invite_code(admin)


async def fail_joins(user, count):
    for _ in range(count):
        assert get_error(await post_join(user, "WRONG222")) == INVALID


async def test_codes_have_eight_unambiguous_characters(admin):
    codes = [await create_invite_code(admin) for _ in range(30)]

    assert all(re.fullmatch(r"[2-9A-HJ-NP-Z]{8}", code) for code in codes)


async def test_code_makes_user_driver_of_company(admin, new_user, code):
    me = get_json(await post_join(new_user, code))

    assert (me["role"], me["companyId"], me["isDriver"]) == ("driver", str(admin.company_id), True)


async def test_typed_code_is_accepted(new_user, code):
    assert (await post_join(new_user, f"  {code.lower()} ")).status_code == 200


async def test_code_works_once(new_user, rider, code):
    await post_join(new_user, code)

    assert get_error(await post_join(rider, code)) == INVALID


async def test_parallel_uses_of_one_code_succeed_once(factory, code):
    users = [await factory.create_user() for _ in range(4)]

    responses = await asyncio.gather(*(post_join(user, code) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (168, 400)])
async def test_code_expires_after_seven_days(new_user, code, clock, age_hours, expected_status):
    clock.advance(hours=age_hours)

    assert (await post_join(new_user, code)).status_code == expected_status


async def test_revoked_code_is_refused(admin, new_user, company_path, code):
    await admin.delete(f"{company_path}/invite-codes/{code}")

    assert get_error(await post_join(new_user, code)) == INVALID


async def test_used_code_cannot_be_revoked(admin, new_user, company_path, code):
    await post_join(new_user, code)

    assert (await admin.delete(f"{company_path}/invite-codes/{code}")).status_code == 404


async def test_code_of_another_company_cannot_be_revoked(factory, code):
    outsider = await factory.create_admin()

    response = await outsider.delete(f"/companies/{outsider.company_id}/invite-codes/{code}")

    assert response.status_code == 404


async def test_list_holds_only_usable_codes(admin, new_user, company_path, clock, code):
    clock.advance(days=7)
    await post_join(new_user, await create_invite_code(admin))
    usable_code = await create_invite_code(admin)

    items = await list_items(admin, f"{company_path}/invite-codes")

    assert [item["code"] for item in items] == [usable_code]


async def test_refused_role_change_does_not_use_code(rider, new_user, code):
    await create_request(rider)

    assert get_error(await post_join(rider, code)) == (409, "role_change_refused")
    assert (await post_join(new_user, code)).status_code == 200


async def test_ten_failures_block_even_a_valid_code(new_user, code):
    await fail_joins(new_user, 10)

    response = await post_join(new_user, code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


async def test_failures_are_forgotten_after_an_hour(new_user, clock, code):
    await fail_joins(new_user, 10)
    clock.advance(hours=1)

    assert (await post_join(new_user, code)).status_code == 200


async def test_failed_attempt_does_not_use_up_idempotency_key(new_user, code):
    new_user.headers["Idempotency-Key"] = "key-1"
    await fail_joins(new_user, 1)

    assert (await post_join(new_user, code)).status_code == 200


async def test_company_gets_200_codes_a_day(admin, runtime):
    async with runtime.begin() as uow:
        for _ in range(199):
            record_rate_limit_event(uow, f"invites:{admin.company_id}")
    await create_invite_code(admin)

    response = await admin.post(f"/companies/{admin.company_id}/invite-codes")

    assert get_error(response) == (429, "rate_limited")
