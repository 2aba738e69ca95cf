import codecs
import csv
from dataclasses import replace
from datetime import UTC, date, datetime
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from kyytitori.models.users import Language
from kyytitori.schemas.statements import StatementDocument, StatementLine, StatementParty
from kyytitori.services.billing import build_issuer, build_payment_details
from kyytitori.services.statement_files.csv_file import render_statement_csv
from kyytitori.services.statement_files.pdf_file import render_statement_pdf
from kyytitori.services.statement_views import calculate_totals

DUE_DATE = date(2027, 2, 15)
CUSTOMER = StatementParty("Kallion Taksi Oy", "Fleminginkatu 5, 00530 Helsinki", "0112038-9")


def build_line(*, plate="ABC-123", driver_name="Mikko Laine"):
    completed_at = datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
    return StatementLine(uuid4(), completed_at, plate, driver_name, 3800, 190)


@pytest.fixture
def document(settings):
    return StatementDocument(
        language=Language.EN,
        number=1001,
        issue_date=date(2027, 2, 1),
        due_date=DUE_DATE,
        issuer=build_issuer(settings),
        customer=CUSTOMER,
        totals=calculate_totals("2027-01", 1, 3800, 190),
        payment=build_payment_details(settings, number=1001, total_cents=238, due_date=DUE_DATE),
        lines=[build_line()],
    )


def read_pdf(document):
    return PdfReader(BytesIO(render_statement_pdf(document)))


def read_pdf_text(document):
    return "\n".join(page.extract_text() for page in read_pdf(document).pages)


def read_csv_rows(document):
    lines = render_statement_csv(document).decode("utf-8-sig").splitlines()
    return list(csv.DictReader(lines, delimiter=";"))


def test_pdf_names_both_parties(document):
    text = read_pdf_text(document)

    for party in (document.issuer, document.customer):
        assert f"{party.name}\n{party.address}\nBusiness ID {party.business_id}" in text


def test_pdf_shows_net_vat_and_total(document):
    expected_text = "Fees without VAT €1.90\nVAT 25.5 % €0.48\nTotal to pay €2.38"

    assert expected_text in read_pdf_text(document)


def test_pdf_shows_how_to_pay(document):
    lines = read_pdf_text(document).splitlines()

    payment = document.payment
    assert {payment.iban, payment.reference, payment.virtual_barcode, "15.02.2027"} <= set(lines)


def test_pdf_without_payment_details_says_so(document):
    text = read_pdf_text(replace(document, payment=None))

    assert "Payment details will be sent separately." in text


@pytest.mark.parametrize(
    ("language", "title"),
    [(Language.FI, "Välitysmaksulasku"), (Language.SV, "Faktura för förmedlingsavgifter")],
)
def test_pdf_is_in_the_documents_language(document, language, title):
    assert title in read_pdf_text(replace(document, language=language))


@pytest.mark.parametrize(
    "name",
    ["Åsa Öhman", "Łukasz Šimić", "Nguyễn Ağca", "Иван", "<b>x</b> &amp;", "=1+1", "O'Brien"],
)
def test_pdf_shows_a_name_as_typed(document, name):
    assert name in read_pdf_text(replace(document, lines=[build_line(driver_name=name)]))


def test_pdf_draws_an_emoji_with_the_emoji_font(document):
    pdf = render_statement_pdf(replace(document, customer=replace(CUSTOMER, name="Taksi 🚕")))

    assert b"NotoEmoji" in pdf


def test_pdf_marks_a_character_that_no_font_has(document):
    text = read_pdf_text(replace(document, lines=[build_line(driver_name="Li 李")]))

    assert "Li ◻" in text


def test_pdf_lists_every_trip_of_forty_cars(document):
    lines = [build_line(plate=f"KTX-{car}") for car in range(40) for _ in range(5)]

    text = read_pdf_text(replace(document, lines=lines))

    assert [line for line in lines if line.trip_id.hex[:8] not in text] == []


def test_pdf_keeps_a_subtotal_with_its_last_trip(document):
    # 42 trips fill a page, leaving no room for the subtotal.
    lines = [build_line() for _ in range(42)]

    last_page = read_pdf(replace(document, lines=lines)).pages[-1]

    assert lines[-1].trip_id.hex[:8] in last_page.extract_text()


def test_csv_starts_with_a_byte_order_mark(document):
    assert render_statement_csv(document).startswith(codecs.BOM_UTF8)


def test_csv_shows_helsinki_time(document):
    assert read_csv_rows(document)[0]["Completed"] == "16.01.2027 00:30"


@pytest.mark.parametrize("name", ["Åsa Öhman", "🚕", "<b>x</b>", "O'Brien", 'A; "B"'])
def test_csv_shows_a_name_as_typed(document, name):
    [row] = read_csv_rows(replace(document, lines=[build_line(driver_name=name)]))

    assert row["Driver"] == name


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_keeps_a_formula_as_text(document, name):
    [row] = read_csv_rows(replace(document, lines=[build_line(driver_name=name)]))

    assert row["Driver"] == f"'{name}"
