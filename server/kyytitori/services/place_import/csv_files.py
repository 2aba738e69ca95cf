"""Streams a CSV file, gzipped or not, as rows of named columns."""

import csv
import gzip
import io
import zlib
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from operator import itemgetter
from pathlib import Path
from typing import NamedTuple

from kyytitori.core.errors.places import PlaceImportError

DELIMITERS = ",;\t"
MAX_HEADER_LENGTH = 10_000
MAX_HEADER_LINE_NUMBER = 50
# A note above the header can contain one column name, as in "Name,Hotel register".
MIN_KNOWN_COLUMN_COUNT = 2


class Header(NamedTuple):
    line_number: int
    delimiter: str
    columns: list[str]


class CsvFile:
    def __init__(
        self, path: Path, binary_file: io.BufferedReader, known_columns: Collection[str]
    ) -> None:
        self.path = path
        self.byte_count = path.stat().st_size
        self._binary_file = binary_file
        stream = gzip.GzipFile(fileobj=binary_file) if path.suffix.lower() == ".gz" else binary_file
        self._text_file = io.TextIOWrapper(stream, encoding="utf-8-sig", newline="")
        self._header_line_number, self._delimiter, self.columns = self._read_header(known_columns)
        self._reader = csv.reader(self._text_file, delimiter=self._delimiter, strict=True)

    @property
    def line_number(self) -> int:
        return self._header_line_number + self._reader.line_num

    @property
    def read_byte_count(self) -> int:
        return self._binary_file.tell()

    def _read_header(self, known_columns: Collection[str]) -> Header:
        """Skip the title, the notes or Excel's `sep=;` above the header."""
        is_empty = True
        for line_number in range(1, MAX_HEADER_LINE_NUMBER + 1):
            line = self._text_file.readline(MAX_HEADER_LENGTH)
            is_empty = is_empty and not line.strip()
            delimiter = max(DELIMITERS, key=line.count)
            names = next(csv.reader([line], delimiter=delimiter))
            columns = ["_".join(name.lower().split()) for name in names]
            if sum(name in known_columns for name in columns) >= MIN_KNOWN_COLUMN_COUNT:
                return Header(line_number, delimiter, columns)
        cause = (
            f"no header in the first {MAX_HEADER_LINE_NUMBER} lines; docs/data.md lists the columns"
        )
        raise PlaceImportError(f"{self.path.name}: {'the file is empty' if is_empty else cause}")

    def _refuse_line(self, cause: str) -> PlaceImportError:
        return PlaceImportError(f"{self.path.name}, line {self.line_number}: {cause}")

    def _find_column_indexes(self, required: Sequence[str], optional: Sequence[str]) -> list[int]:
        if missing := [name for name in required if name not in self.columns]:
            raise self._refuse_line(f"the header lacks the columns {', '.join(missing)}")
        names = [*required, *optional]
        if repeated := [name for name in names if self.columns.count(name) > 1]:
            raise self._refuse_line(f"the header repeats the columns {', '.join(repeated)}")
        # Index -1 is the empty field that read_rows appends to every row.
        return [self.columns.index(name) if name in self.columns else -1 for name in names]

    def read_rows(
        self, required: Sequence[str], optional: Sequence[str]
    ) -> Iterator[tuple[str, ...]]:
        """Yield the `required` and then the `optional` fields of every row that is not blank."""
        select_fields = itemgetter(*self._find_column_indexes(required, optional))
        column_count = len(self.columns)
        try:
            for fields in self._reader:
                if not "".join(fields).strip():
                    continue
                if len(fields) != column_count:
                    raise self._refuse_line(
                        f"{len(fields)} fields, but the header has {column_count}. A value that "
                        f"contains {self._delimiter!r} must be quoted, and no field may be left out"
                    )
                fields.append("")
                yield select_fields(fields)
        except csv.Error as error:
            raise self._refuse_line(f"malformed CSV: {error}") from error


@contextmanager
def open_csv_file(path: Path, known_columns: Collection[str]) -> Iterator[CsvFile]:
    """Open `path`; a decoding or decompression failure while it is open is a PlaceImportError."""
    try:
        with path.open("rb") as binary_file:
            yield CsvFile(path, binary_file, known_columns)
    except UnicodeDecodeError as error:
        raise PlaceImportError(
            f'{path.name}: not UTF-8 text. Save it as "CSV UTF-8"; name a gzipped file *.gz'
        ) from error
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise PlaceImportError(f"{path.name}: damaged or incomplete gzip file: {error}") from error
    except (FileNotFoundError, IsADirectoryError, PermissionError) as error:
        raise PlaceImportError(f"{path}: {error.strerror}") from error
