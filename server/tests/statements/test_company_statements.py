import pytest

from tests.support.office import complete_trip, issue_statements
from tests.support.responses import get_json, list_items


async def test_list_starts_with_the_open_month(factory, runtime, driver, admin, statements_path):
    await complete_trip(factory, driver)
    await issue_statements(runtime)

    statements = await list_items(admin, statements_path)

    assert [(row["month"], row["status"]) for row in statements] == [
        ("2027-02", "open"),
        ("2027-01", "issued"),
    ]


async def test_open_month_shows_the_fees_so_far(factory, driver, admin, statements_path):
    await complete_trip(factory, driver, 3800)

    statement = get_json(await admin.get(f"{statements_path}/2027-01"))

    assert (statement["fareTotalCents"], statement["feeTotalCents"]) == (3800, 190)


async def test_month_without_fees_totals_zero(admin, statements_path):
    statement = get_json(await admin.get(f"{statements_path}/2026-06"))

    assert statement["totalCents"] == 0


async def test_issued_statement_has_payment_details(
    factory, runtime, driver, admin, statements_path
):
    await complete_trip(factory, driver)
    await issue_statements(runtime)

    statement = get_json(await admin.get(f"{statements_path}/2027-01"))

    assert statement["payment"] == {
        "payeeName": "Kyytitori Oy",
        "iban": "FI79 4405 2020 0360 82",
        "bic": None,
        "reference": "10016",
        "rfReference": "RF0810016",
        "virtualBarcode": "479440520200360820000023800000000000000000010016270215",
    }


async def test_statement_has_no_payment_details_while_a_billing_setting_is_unset(
    factory, runtime, settings, driver, admin, statements_path
):
    settings.billing_iban = None
    await complete_trip(factory, driver)
    await issue_statements(runtime)

    statement = get_json(await admin.get(f"{statements_path}/2027-01"))

    assert (statement["status"], statement["payment"]) == ("issued", None)


async def test_issued_pdf_ignores_later_changes(factory, runtime, driver, admin, statements_path):
    await complete_trip(factory, driver)
    await issue_statements(runtime)
    issued_pdf = (await admin.get(f"{statements_path}/2027-01/pdf")).content

    get_json(await admin.patch(f"/companies/{admin.company_id}", json={"address": "Uusi tie 1"}))

    assert issued_pdf.startswith(b"%PDF")
    assert (await admin.get(f"{statements_path}/2027-01/pdf")).content == issued_pdf


async def test_csv_lists_the_trips_without_rider_data(
    factory, runtime, driver, admin, statements_path
):
    trip = await complete_trip(factory, driver)
    await issue_statements(runtime)

    response = await admin.get(f"{statements_path}/2027-01/csv")

    assert response.text.splitlines()[1:] == [
        f"1001;15.01.2027 12:00;KTX-1;Mikko Laine;38,00;1,90;{trip['id']}"
    ]


async def test_open_month_has_no_pdf(admin, statements_path):
    assert (await admin.get(f"{statements_path}/2027-01/pdf")).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/2027-01", "/2027-01/pdf", "/2027-01/csv"])
async def test_only_the_companys_admin_reads_statements(
    factory, runtime, driver, statements_path, suffix
):
    await complete_trip(factory, driver)
    await issue_statements(runtime)

    for client in (driver, await factory.create_admin()):
        assert (await client.get(statements_path + suffix)).status_code == 404
