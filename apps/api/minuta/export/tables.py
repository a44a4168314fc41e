"""Writes rows to a JSON or CSV file, one row at a time."""

import csv
import json
from collections.abc import Iterable, Mapping, Sequence
from typing import IO, Any

from minuta.parsing.spreadsheet_cells import escape_cell

Row = Mapping[str, Any]


def write_json(file: IO[str], rows: Iterable[Row]) -> None:
    file.write("[")
    for index, row in enumerate(rows):
        file.write(",\n" if index else "\n")
        file.write(json.dumps(row, ensure_ascii=False))
    file.write("\n]\n")


def write_csv(file: IO[str], column_names: Sequence[str], rows: Iterable[Row]) -> None:
    # Every cell is quoted, so that a ";" in a text cannot start a new cell in a spreadsheet.
    writer = csv.writer(file, quoting=csv.QUOTE_ALL)
    writer.writerow(column_names)
    writer.writerows([_format_cell(row[name]) for name in column_names] for row in rows)


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    return escape_cell(value) if isinstance(value, str) else json.dumps(value, ensure_ascii=False)
