import asyncio
from uuid import UUID

from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.statements import Statement
from kyytitori.services.deletions import process_deletion
from tests.support.accounts import (
    PDF,
    create_invite_code,
    find_stored_values,
    post_company,
    post_join,
    post_license,
    post_vehicle,
)
from tests.support.office import issue_statements
from tests.support.responses import get_json
from tests.support.rides import create_request, create_trip, post_status
from tests.support.rows import get_row, has_blocked_query
from tests.support.servers import wait_until


async def read_statements(runtime):
    async with runtime.begin(read_only=True) as uow:
        return (await uow.session.execute(Statement.__table__.select())).all()


async def test_no_value_of_deleted_sole_admin_remains(runtime, delete_user, rider, driver, admin):
    admin.headers["Idempotency-Key"] = "key-1"
    await post_license(admin)
    await post_join(admin, None)
    await create_trip(rider, driver, status="completed")
    await issue_statements(runtime)
    values = [
        "Leena",
        "Koskinen",
        "+358451112233",
        admin.email,
        "billing@example.com",
        PDF.decode(),
    ]
    assert {value for _, value in await find_stored_values(runtime, values)} == set(values)

    await delete_user(admin)

    locations = {location for location, _ in await find_stored_values(runtime, values)}
    assert locations <= {"statements"}


async def test_issued_statement_is_unchanged(runtime, delete_user, rider, driver, admin):
    await create_trip(rider, driver, status="completed")
    await issue_statements(runtime)
    (statement,) = await read_statements(runtime)

    for user in (rider, driver, admin):
        assert (await delete_user(user)).is_success

    assert await read_statements(runtime) == [statement]


async def test_company_without_admin_still_gets_statement(
    runtime, delete_user, rider, driver, admin
):
    await create_trip(rider, driver, status="completed")
    await delete_user(admin)

    await issue_statements(runtime)

    assert len(await read_statements(runtime)) == 1


async def test_company_without_admin_is_suspended(runtime, delete_user, admin):
    await delete_user(admin)

    assert (await get_row(runtime, Company, admin.company_id)).status is CompanyStatus.SUSPENDED


async def test_driver_of_closed_company_is_not_reached(delete_user, admin, driver, rider):
    await delete_user(admin)

    assert (await create_request(rider))["reachedDriverCount"] == 0


async def test_driver_of_closed_company_can_join_another(delete_user, factory, admin, driver):
    code = await create_invite_code(await factory.create_admin())

    await delete_user(admin)

    assert (await post_join(driver, code)).status_code == 200


async def test_driver_of_closed_company_finishes_started_trip(delete_user, admin, driver, rider):
    trip = await create_trip(rider, driver, status="onboard")

    await delete_user(admin)

    assert (await post_status(driver, trip, "completed", finalPriceCents=3800)).is_success


async def test_assigned_trip_of_closed_company_is_cancelled(delete_user, admin, driver, rider):
    trip = await create_trip(rider, driver)

    await delete_user(admin)

    assert get_json(await rider.get(f"/trips/{trip['id']}"))["status"] == "cancelledByDriver"


async def test_invite_code_of_closed_company_is_refused(delete_user, admin, rider):
    code = await create_invite_code(admin)

    await delete_user(admin)

    assert (await post_join(rider, code)).status_code == 400


async def test_closed_pending_claims_do_not_block_owner(delete_user, factory, rider):
    for _ in range(2):
        claimant = await factory.create_user()
        await post_company(claimant)
        assert (await delete_user(claimant)).is_success

    assert (await post_company(rider)).status_code == 200


async def test_company_with_another_admin_stays_approved(runtime, delete_user, factory, admin):
    await factory.create_admin(admin.company_id)

    await delete_user(admin)

    assert (await get_row(runtime, Company, admin.company_id)).status is CompanyStatus.APPROVED


async def test_billing_email_of_deleted_admin_moves_to_other_admin(runtime, delete_user, factory):
    admin = await factory.create_admin(email="billing@example.com")
    successor = await factory.create_admin(admin.company_id)

    await delete_user(admin)

    assert (await get_row(runtime, Company, admin.company_id)).billing_email == successor.email


async def test_no_detail_of_closed_pending_company_remains(runtime, delete_user, factory):
    details = {"name": "Tmi Eero Salmi", "address": "Kotikatu 3", "license_number": "TL-4711"}
    company = await factory.create_company(status=CompanyStatus.PENDING, **details)
    admin = await factory.create_admin(company.id)
    await post_join(admin, None)
    get_json(await post_vehicle(admin, plate="EES-1"))
    driver = await factory.create_driver(company_id=company.id, available=False)
    get_json(await driver.patch("/me/driver", json={}, headers={"Idempotency-Key": "key-1"}))

    get_json(await delete_user(admin))

    assert await find_stored_values(runtime, [*details.values(), "EES-1"]) == set()


async def test_license_uploaded_during_processing_is_not_kept(runtime, admin):
    deletion = get_json(await admin.post("/me/deletion"))

    async with runtime.begin() as uow:
        await process_deletion(uow, UUID(deletion["id"]))
        upload = asyncio.create_task(post_license(admin))
        await wait_until(lambda: has_blocked_query(runtime))
    await upload

    assert await find_stored_values(runtime, [PDF.decode()]) == set()


async def test_admin_and_driver_are_deleted_in_parallel(delete_user, admin, driver):
    responses = await asyncio.gather(delete_user(admin), delete_user(driver))

    assert [response.status_code for response in responses] == [200, 200]


async def test_operators_reason_about_deleted_admin_is_cleared(
    runtime, delete_user, operator, admin
):
    path = f"/operator/companies/{admin.company_id}/suspend"
    get_json(await operator.post(path, json={"reason": "Leena has not paid"}))

    await delete_user(admin)

    assert await find_stored_values(runtime, ["Leena"]) == set()
