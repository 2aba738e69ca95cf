from kyytitori.services.operators import add_operator, remove_operator
from tests.support.accounts import EMAIL, post_verify, request_code, sign_in
from tests.support.responses import get_error, list_items

PREFIX = "/operator"


async def test_removal_ends_the_session(database, operator):
    await remove_operator(database, operator.email)

    assert (await operator.get("/operator/workload")).status_code == 401


async def test_removal_keeps_the_sessions_of_others(database, operator, rider):
    await add_operator(database, EMAIL)

    await remove_operator(database, EMAIL)

    assert (await operator.get("/operator/workload")).status_code == 200
    assert (await rider.get("/me")).status_code == 200


async def test_code_sent_before_the_removal_is_refused(database, anonymous, mail):
    await add_operator(database, EMAIL)
    code = await request_code(anonymous, mail, prefix=PREFIX)

    await remove_operator(database, EMAIL)

    assert get_error(await post_verify(anonymous, code, prefix=PREFIX)) == (400, "code_invalid")


async def test_removed_operator_can_be_added_again(database, anonymous, mail):
    await add_operator(database, EMAIL)
    await remove_operator(database, EMAIL)

    await add_operator(database, EMAIL)

    assert (await sign_in(anonymous, mail, prefix=PREFIX))["email"] == EMAIL


async def test_audit_log_still_names_a_removed_operator(database, factory, operator, admin):
    colleague = await factory.create_operator()
    await colleague.post(f"/operator/companies/{admin.company_id}/suspend", json={})

    await remove_operator(database, colleague.email)

    (entry,) = await list_items(operator, "/operator/audit-entries")
    assert entry["operatorEmail"] == colleague.email
