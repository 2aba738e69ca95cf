from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.statements import Statement
from tests.support.accounts import (
    PDF,
    create_invite_code,
    find_stored_values,
    post_company,
    post_join,
    post_license,
)
from tests.support.office import issue_statements
from tests.support.responses import get_json
from tests.support.rides import create_trip
from tests.support.rows import get_row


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


async def test_company_without_admin_is_suspended(delete_user, admin, driver):
    await delete_user(admin)

    settings = get_json(await driver.get("/me/driver"))

    assert (settings["companyStatus"], settings["available"]) == ("suspended", False)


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
