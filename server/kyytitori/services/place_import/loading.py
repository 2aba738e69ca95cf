"""Copies the valid rows of one file into the staging tables, in batches."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from functools import partial
from itertools import islice
from pathlib import Path
from typing import Protocol

from kyytitori.core.border import are_inside_finland
from kyytitori.core.errors.places import PlaceImportError
from kyytitori.repositories.place_import import ADDRESS_ROWS, PLACE_ROWS, AddressRow, PlaceRow
from kyytitori.repositories.place_staging import Staging
from kyytitori.services.place_import import parsing
from kyytitori.services.place_import.csv_files import CsvFile, open_csv_file

ADDRESS_DATASET = "addresses"
BATCH_SIZE = 10_000

Row = AddressRow | PlaceRow


class ProgressCallback(Protocol):
    def __call__(self, step: str, *, completed: int, total: int) -> None: ...


def ignore_progress(step: str, *, completed: int, total: int) -> None:
    """The ProgressCallback of an import that nobody watches."""


@dataclass
class FileReport:
    path: Path
    dataset: str
    imported_count: int = 0
    skipped_counts: Counter[str] = field(default_factory=Counter)
    first_skipped_lines: dict[str, int] = field(default_factory=dict)

    def count_skipped_row(self, cause: str, line_number: int) -> None:
        self.skipped_counts[cause] += 1
        self.first_skipped_lines.setdefault(cause, line_number)

    def describe_skipped_rows(self) -> list[str]:
        return [
            f"{count:,} skipped: {cause} (first on line {self.first_skipped_lines[cause]})"
            for cause, count in self.skipped_counts.most_common()
        ]


def is_address_file(file: CsvFile) -> bool:
    """Choose the format that the header resembles more, so a refusal names the right columns."""
    columns = set(file.columns)
    return len(columns & {*parsing.ADDRESS_COLUMNS}) > len(columns & {*parsing.PLACE_COLUMNS})


def parse_rows(file: CsvFile, report: FileReport) -> Iterator[tuple[int, Row]]:
    """Yield each valid row with its line number."""
    parse_row: Callable[[tuple[str, ...]], Row]
    if report.dataset == ADDRESS_DATASET:
        parse_row = parsing.parse_address_row
        rows = file.read_rows(parsing.ADDRESS_COLUMNS, parsing.OPTIONAL_ADDRESS_COLUMNS)
    else:
        parse_row = partial(parsing.parse_place_row, dataset=report.dataset)
        rows = file.read_rows(parsing.PLACE_COLUMNS, parsing.OPTIONAL_PLACE_COLUMNS)
    for fields in rows:
        try:
            yield file.line_number, parse_row(fields)
        except parsing.InvalidRowError as error:
            report.count_skipped_row(str(error), file.line_number)


def drop_rows_outside_finland(batch: list[tuple[int, Row]], report: FileReport) -> list[Row]:
    flags = are_inside_finland([row.lat for _, row in batch], [row.lng for _, row in batch])
    rows = []
    for (line_number, row), is_inside in zip(batch, flags, strict=True):
        if is_inside:
            rows.append(row)
        else:
            report.count_skipped_row("coordinates outside Finland", line_number)
    return rows


def require_mostly_valid_rows(report: FileReport) -> None:
    """A mostly invalid file is a wrong file, and must not replace a good dataset."""
    if report.imported_count == 0 or report.imported_count < report.skipped_counts.total():
        causes = "; ".join(report.describe_skipped_rows())
        problem = f"most rows are invalid. {causes}" if causes else "no rows below the header"
        raise PlaceImportError(f"{report.path.name}: {problem}")


async def load_file(
    staging: Staging,
    path: Path,
    *,
    place_dataset: str,
    on_progress: ProgressCallback = ignore_progress,
) -> FileReport:
    """Stage an address file as ADDRESS_DATASET, or a place list as `place_dataset`."""
    with open_csv_file(path, parsing.REQUIRED_COLUMNS) as file:
        has_addresses = is_address_file(file)
        report = FileReport(path, ADDRESS_DATASET if has_addresses else place_dataset)
        numbered_rows = parse_rows(file, report)
        while batch := list(islice(numbered_rows, BATCH_SIZE)):
            rows = drop_rows_outside_finland(batch, report)
            await staging.copy_rows(ADDRESS_ROWS if has_addresses else PLACE_ROWS, rows)
            report.imported_count += len(rows)
            on_progress(path.name, completed=file.read_byte_count, total=file.byte_count)
    parsing.parse_street.cache_clear()
    require_mostly_valid_rows(report)
    return report
