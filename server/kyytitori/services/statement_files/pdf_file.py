from functools import partial
from io import BytesIO
from itertools import groupby

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, LongTable, PageBreak, PageTemplate

from kyytitori.core.clock import HELSINKI
from kyytitori.core.formatting import format_money
from kyytitori.models.users import Language
from kyytitori.schemas.statements import StatementDocument, StatementLine
from kyytitori.services.billing import PLATFORM_NAME
from kyytitori.services.statement_files.labels import get_labels
from kyytitori.services.statement_files.pdf_summary import CONTENT_WIDTH, DATE_FORMAT, build_summary
from kyytitori.services.statement_files.typesetting import (
    BOLD_FONT,
    BORDER,
    CAPTION,
    CELL,
    HEADING,
    INSET,
    REGULAR_FONT,
    SECONDARY,
    build_paragraph,
)

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = (PAGE_WIDTH - CONTENT_WIDTH) / 2
COLUMN_WIDTHS = [width * mm for width in (32, 24, 56, 26, 32)]
SHORT_ID_LENGTH = 8


def build_vehicle_table(plate: str, lines: list[StatementLine], language: Language) -> LongTable:
    labels = get_labels(language)
    header = [plate, *(labels[key] for key in ("trip_id", "driver", "fare", "fee"))]
    rows = [
        [
            f"{line.completed_at.astimezone(HELSINKI):{DATE_FORMAT}  %H:%M}",
            line.trip_id.hex[:SHORT_ID_LENGTH],
            build_paragraph(line.driver_name or "–", CELL),
            format_money(line.fare_cents, language),
            format_money(line.fee_cents, language),
        ]
        for line in lines
    ]
    subtotal = [
        f"{labels['subtotal']} ({len(lines)})",
        "",
        "",
        format_money(sum(line.fare_cents for line in lines), language),
        format_money(sum(line.fee_cents for line in lines), language),
    ]
    return LongTable(
        [header, *rows, subtotal],
        colWidths=COLUMN_WIDTHS,
        repeatRows=1,
        spaceAfter=6 * mm,
        style=[
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT.fontName, CELL.fontSize, CELL.leading),
            ("FONT", (0, -1), (-1, -1), BOLD_FONT.fontName),
            ("FONT", (0, 0), (0, 0), BOLD_FONT.fontName),
            ("TEXTCOLOR", (1, 0), (-1, 0), SECONDARY),
            ("BACKGROUND", (0, 0), (-1, 0), INSET),
            ("LINEBELOW", (0, 1), (-1, -2), 0.5, BORDER),
            ("ALIGN", (-2, 0), (-1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            # A page break must not separate the subtotal from the last trip.
            ("NOSPLIT", (0, -2), (-1, -1)),
        ],
    )


def draw_footer(document: StatementDocument, canvas: Canvas, template: BaseDocTemplate) -> None:
    labels = get_labels(document.language)
    canvas.saveState()
    canvas.setFont(REGULAR_FONT.fontName, CAPTION.fontSize)
    canvas.setFillColor(SECONDARY)
    canvas.drawString(MARGIN, MARGIN / 2, f"{PLATFORM_NAME} · {labels['number']} {document.number}")
    canvas.drawRightString(PAGE_WIDTH - MARGIN, MARGIN / 2, f"{labels['page']} {template.page}")
    canvas.restoreState()


def render_statement_pdf(document: StatementDocument) -> bytes:
    labels = get_labels(document.language)
    frame = Frame(
        MARGIN, MARGIN, CONTENT_WIDTH, PAGE_HEIGHT - 2 * MARGIN, leftPadding=0, rightPadding=0
    )
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(draw_footer, document))],
        title=f"{labels['title']} {document.number}",
        author=document.issuer.name,
        lang=document.language.value,
        initialFontName=REGULAR_FONT.fontName,
    )
    template.build(
        [
            *build_summary(document),
            PageBreak(),
            build_paragraph(labels["trips"], HEADING),
            *(
                build_vehicle_table(plate, list(lines), document.language)
                for plate, lines in groupby(document.lines, lambda line: line.plate)
            ),
        ]
    )
    return output.getvalue()
