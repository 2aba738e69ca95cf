"""The trips of a statement, for a spreadsheet with Finnish regional settings."""

import csv
from io import StringIO

from kyytitori.core.clock import HELSINKI
from kyytitori.schemas.statements import StatementDocument
from kyytitori.services.statement_files.labels import get_labels

FORMULA_PREFIXES = ("=", "+", "-", "@")
COLUMN_KEYS = ("number", "completed_at", "plate", "driver", "fare", "fee", "trip_id")


def escape_formula(text: str) -> str:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_decimal_comma(cents: int) -> str:
    return f"{cents // 100},{cents % 100:02d}"


def render_statement_csv(document: StatementDocument) -> bytes:
    labels = get_labels(document.language)
    output = StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(labels[key] for key in COLUMN_KEYS)
    writer.writerows(
        (
            document.number,
            f"{line.completed_at.astimezone(HELSINKI):%d.%m.%Y %H:%M}",
            line.plate,
            escape_formula(line.driver_name),
            format_decimal_comma(line.fare_cents),
            format_decimal_comma(line.fee_cents),
            line.trip_id,
        )
        for line in document.lines
    )
    # Without the byte order mark Excel reads the file as Windows-1252.
    return output.getvalue().encode("utf-8-sig")
