"""Finds the delimiter and the header row of a CSV file, and reads the rows below the header."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from minuta.contact_files.csv_columns import ColumnKind, classify_columns
from minuta.parsing.errors import ParseError
from minuta.parsing.spreadsheet_cells import unescape_cell

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
HEADER_SEARCH_LENGTH = 64 * 1024
# Excel reads such a first line as a setting and does not number it as a row.
DELIMITER_DIRECTIVE = re.compile(r'\A"?sep=."?\r?\n', re.IGNORECASE)


@dataclass(frozen=True)
class Cell:
    header: str
    kind: ColumnKind
    text: str


@dataclass(frozen=True)
class HeaderRow:
    delimiter: str
    row_number: int
    headers: list[str]
    kinds: list[ColumnKind]

    @property
    def recognized_kind_count(self) -> int:
        return len(set(self.kinds) - {ColumnKind.DETAIL, ColumnKind.IGNORED, ColumnKind.NOTES})


def read_rows(text: str, region: str | None) -> Iterator[tuple[int, list[Cell]]]:
    """Yield the number and the non-blank cells of each row that holds data."""
    text = DELIMITER_DIRECTIVE.sub("", text)
    header_row = _find_header_row(text[:HEADER_SEARCH_LENGTH], region)
    row_number = 0
    try:
        # Without strict, an unclosed quote would put all later rows into one cell.
        rows = _split_rows(text, header_row.delimiter, strict=True)
        for row_number, row in enumerate(rows, start=1):
            if row_number > header_row.row_number and _holds_data(row, header_row):
                yield row_number, _build_cells(row, header_row)
    except csv.Error as error:
        raise ParseError("malformed_csv", f"row {row_number + 1}: {error}") from error


def _find_header_row(sample: str, region: str | None) -> HeaderRow:
    """Return the first row with the most kinds of known header, trying each delimiter."""
    candidates: list[HeaderRow] = []
    for delimiter in DELIMITERS:
        rows = islice(_split_rows(sample, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT)
        for row_number, row in enumerate(rows, start=1):
            candidates.append(HeaderRow(delimiter, row_number, row, classify_columns(row, region)))
    header_row = max(candidates, key=lambda row: row.recognized_kind_count, default=None)
    if header_row is None or header_row.recognized_kind_count == 0:
        raise ParseError(
            "unsupported_file", "expected a vCard, or a CSV with a name, e-mail or phone header"
        )
    return header_row


def _split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)


def _holds_data(row: list[str], header_row: HeaderRow) -> bool:
    """Return False for a blank row, a rule such as "-----", and a repetition of the header."""
    return any(map(str.isalnum, "".join(row))) and row != header_row.headers


def _build_cells(row: list[str], header_row: HeaderRow) -> list[Cell]:
    columns = zip(header_row.headers, header_row.kinds, row, strict=False)
    cells = [
        Cell(header.strip(), kind, unescape_cell(text))
        for header, kind, text in columns
        if text.strip()
    ]
    if surplus_text := ", ".join(filter(str.strip, row[len(header_row.headers) :])):
        cells.append(Cell("", ColumnKind.DETAIL, surplus_text))
    return cells
