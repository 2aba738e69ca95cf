"""The first page of a statement: parties, totals and payment details."""

from collections.abc import Sequence

from babel.numbers import format_decimal
from reportlab.graphics.barcode.code128 import Code128
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer, Table

from kyytitori.core.formatting import format_money
from kyytitori.core.periods import get_first_day, get_last_day
from kyytitori.schemas.statements import PaymentDetails, StatementDocument, StatementParty
from kyytitori.services.statement_files.labels import get_labels
from kyytitori.services.statement_files.typesetting import (
    BODY,
    BOLD_FONT,
    BORDER,
    CAPTION,
    HEADING,
    INSET,
    PRIMARY,
    REGULAR_FONT,
    STRONG,
    TITLE,
    build_paragraph,
)

CONTENT_WIDTH = 170 * mm
SECTION_GAP = 9 * mm
DATE_FORMAT = "%d.%m.%Y"
# 54 digits are 332 modules, so the bars are 100 mm wide; banks accept at most 105 mm.
BARCODE_MODULE_WIDTH = 0.3 * mm
BARCODE_HEIGHT = 11 * mm


def build_columns(columns: Sequence[Sequence[Flowable]]) -> Table:
    return Table(
        [list(columns)],
        colWidths=CONTENT_WIDTH / len(columns),
        style=[("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
    )


def build_fields(fields: Sequence[tuple[str, str]]) -> Table:
    return build_columns(
        [
            [build_paragraph(label, CAPTION), build_paragraph(value, STRONG)]
            for label, value in fields
        ]
    )


def build_party(title: str, party: StatementParty, labels: dict[str, str]) -> list[Flowable]:
    lines = [party.address] if party.address else []
    if party.business_id:
        lines.append(f"{labels['business_id']} {party.business_id}")
        lines.append(f"{labels['vat_number']} FI{party.business_id.replace('-', '')}")
    return [
        build_paragraph(title, CAPTION),
        build_paragraph(party.name, STRONG),
        *map(build_paragraph, lines),
    ]


def build_totals(document: StatementDocument, labels: dict[str, str]) -> Table:
    totals, language = document.totals, document.language
    vat_percent = format_decimal(totals.vat_percent, locale=language)
    rows = [
        (labels["trip_count"], format_decimal(totals.trip_count, locale=language)),
        (labels["fare_total"], format_money(totals.fare_total_cents, language)),
        (labels["net"], format_money(totals.fee_total_cents, language)),
        (f"{labels['vat']} {vat_percent} %", format_money(totals.vat_cents, language)),
        (labels["total"], format_money(totals.total_cents, language)),
    ]
    return Table(
        rows,
        colWidths=CONTENT_WIDTH / 2,
        rowHeights=[9 * mm] * (len(rows) - 1) + [13 * mm],
        cornerRadii=[8] * 4,
        style=[
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT.fontName, BODY.fontSize),
            ("ALIGN", (1, 0), (1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("LEFTPADDING", (0, 0), (-1, -1), 14),
            ("RIGHTPADDING", (0, 0), (-1, -1), 14),
            ("BACKGROUND", (0, 0), (-1, -2), INSET),
            ("LINEBELOW", (0, 1), (-1, 1), 1, BORDER),
            ("BACKGROUND", (0, -1), (-1, -1), PRIMARY),
            ("TEXTCOLOR", (0, -1), (-1, -1), "white"),
            ("FONT", (0, -1), (-1, -1), BOLD_FONT.fontName, 13),
        ],
    )


def build_payment(payment: PaymentDetails | None, labels: dict[str, str]) -> list[Flowable]:
    if payment is None:
        return [build_paragraph(labels["no_payment"])]
    account = f"{payment.iban}, BIC {payment.bic}" if payment.bic else payment.iban
    flowables: list[Flowable] = [
        build_fields([(labels["payee"], payment.payee_name), ("IBAN", account)]),
        build_fields(
            [
                (labels["reference"], payment.reference),
                (labels["rf_reference"], payment.rf_reference),
            ]
        ),
    ]
    if payment.virtual_barcode:
        flowables += [
            build_fields([(labels["virtual_barcode"], payment.virtual_barcode)]),
            Spacer(0, 5 * mm),
            Code128(
                payment.virtual_barcode,
                barWidth=BARCODE_MODULE_WIDTH,
                barHeight=BARCODE_HEIGHT,
                quiet=False,
            ),
        ]
    return flowables


def build_summary(document: StatementDocument) -> list[Flowable]:
    labels, month = get_labels(document.language), document.totals.month
    return [
        build_paragraph(labels["title"], TITLE),
        build_columns(
            [
                build_party(labels["issuer"], document.issuer, labels),
                build_party(labels["customer"], document.customer, labels),
            ]
        ),
        Spacer(0, SECTION_GAP),
        build_fields(
            [
                (labels["number"], str(document.number)),
                (
                    labels["period"],
                    f"{get_first_day(month):%d}.–{get_last_day(month):{DATE_FORMAT}}",
                ),
                (labels["issue_date"], f"{document.issue_date:{DATE_FORMAT}}"),
                (labels["due_date"], f"{document.due_date:{DATE_FORMAT}}"),
            ]
        ),
        Spacer(0, SECTION_GAP),
        build_totals(document, labels),
        Spacer(0, SECTION_GAP),
        build_paragraph(labels["payment"], HEADING),
        *build_payment(document.payment, labels),
    ]
