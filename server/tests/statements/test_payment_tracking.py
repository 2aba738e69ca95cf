from datetime import UTC, datetime

import pytest

from tests.support.office import complete_trip, issue_statements
from tests.support.responses import get_json, list_items

PATH = "/operator/statements"


@pytest.fixture
async def statement_path(factory, runtime, driver, operator):
    await complete_trip(factory, driver)
    await issue_statements(runtime)
    [statement] = await list_items(operator, PATH)
    return f"{PATH}/{statement['id']}"


async def test_company_sees_that_its_statement_is_paid(
    operator, admin, statement_path, statements_path
):
    await operator.post(f"{statement_path}/mark-paid")

    assert get_json(await admin.get(f"{statements_path}/2027-01"))["status"] == "paid"


async def test_payment_can_be_unmarked(operator, statement_path):
    await operator.post(f"{statement_path}/mark-paid")

    response = await operator.post(f"{statement_path}/mark-unpaid")

    assert response.json()["status"] == "unpaid"


async def test_marking_twice_is_audited_once(operator, statement_path):
    await operator.post(f"{statement_path}/mark-paid")
    await operator.post(f"{statement_path}/mark-paid")

    [entry] = await list_items(operator, "/operator/audit-entries")
    assert (entry["action"], entry["statementNumber"]) == ("statementMarkedPaid", 1001)


@pytest.mark.parametrize(("utc_hour", "expected_count"), [(21, 0), (22, 1)])
async def test_statement_is_overdue_when_its_due_date_ends(
    factory, clock, statement_path, utc_hour, expected_count
):
    clock.time = datetime(2027, 2, 15, utc_hour, tzinfo=UTC)
    operator = await factory.create_operator()

    assert len(await list_items(operator, PATH, status="overdue")) == expected_count


@pytest.mark.parametrize("text", ["kallion", "1001", "10016", "00000 10016", "RF08 1001 6"])
async def test_search_finds_a_statement_from_a_bank_transfer(operator, statement_path, text):
    assert len(await list_items(operator, PATH, q=text)) == 1


@pytest.mark.parametrize("params", [{"q": "10029"}, {"month": "2026-12"}, {"status": "paid"}])
async def test_filter_excludes_other_statements(operator, statement_path, params):
    assert await list_items(operator, PATH, **params) == []


async def test_operator_downloads_the_pdf(operator, statement_path):
    response = await operator.get(f"{statement_path}/files/pdf")

    assert response.headers["Content-Type"] == "application/pdf"


async def test_statement_is_unchanged_after_its_admins_deletion(operator, admin, statement_path):
    async def read_statement():
        pdf = await operator.get(f"{statement_path}/files/pdf")
        return await list_items(operator, PATH), pdf.content

    issued_statement = await read_statement()
    await admin.post("/me/deletion")
    [request] = await list_items(operator, "/operator/deletion-requests")

    get_json(await operator.post(f"/operator/deletion-requests/{request['id']}/process"))

    assert await read_statement() == issued_statement
