"""Turns the rows of a CSV file into contact entries."""

import re
from collections.abc import Iterator, Mapping

from minuta.contact_files.csv_columns import ColumnKind
from minuta.contact_files.csv_tables import Cell, read_rows
from minuta.contact_files.types import ContactEntry, LabeledValue
from minuta.parsing.phones import restore_numeric_phone

# What people type, and what Outlook and Google write, in a cell that has no value.
PLACEHOLDER = re.compile(
    r"[-–—?.]+|#?n/[ad]|null|none|0/0/0+|unspecified|não especificado|sin especificar"
    r"|não tem|no tiene|\* my ?contacts",
    re.IGNORECASE,
)
# Google joins the values of one cell with ":::".
EMAIL_SEPARATOR = re.compile(r":::|[;,|\n]|\s/\s")
PHONE_SEPARATOR = re.compile(r":::|[;|\n]|,\s|\s/\s")
# For a colleague, Outlook exports an X.500 path as the address, and "Ana (ana@alder.example)" as
# its display name.
EXCHANGE_PATH = re.compile(r"/o=.*/cn=", re.IGNORECASE)
DISPLAYED_ADDRESS = re.compile(r"\(([^()@\s]+@[^()@\s]+)\)")
ACCOUNT_EXPORT_HEADERS = {"id", "ownerid", "version", "fullname"}


def read_csv_entries(text: str, region: str | None) -> Iterator[ContactEntry]:
    for row_number, cells in read_rows(text, region):
        entry = ContactEntry(row_number, name=_build_name(cells))
        text_by_header = {cell.header.lower(): cell.text for cell in cells}
        for cell in cells:
            _add_cell(entry, cell, _build_label(cell.header, text_by_header), region)
        entry.emails = entry.emails or _list_displayed_addresses(cells)
        entry.is_from_account_export = ACCOUNT_EXPORT_HEADERS.issubset(text_by_header)
        yield entry


def _add_cell(entry: ContactEntry, cell: Cell, label: str, region: str | None) -> None:
    text = cell.text.strip()
    match cell.kind:
        case ColumnKind.NOTES:
            entry.notes.append(cell.text)
        case _ if PLACEHOLDER.fullmatch(text) or EXCHANGE_PATH.match(text):
            pass
        case ColumnKind.EMAIL:
            entry.emails += _split_values(label, text, EMAIL_SEPARATOR)
        case ColumnKind.PHONE:
            entry.phones += _split_values(
                label, restore_numeric_phone(text, region), PHONE_SEPARATOR
            )
        case ColumnKind.COMPANY if entry.company_name in {"", text}:
            entry.company_name = text
        case ColumnKind.COMPANY | ColumnKind.DETAIL:
            entry.details.append(LabeledValue(label, text))
        case ColumnKind.NAME if text not in entry.name:
            entry.details.append(LabeledValue(label, text))


def _list_displayed_addresses(cells: list[Cell]) -> list[LabeledValue]:
    return [
        LabeledValue(cell.header, address)
        for cell in cells
        if cell.kind is ColumnKind.EMAIL_DISPLAY_NAME
        for address in DISPLAYED_ADDRESS.findall(cell.text)
    ]


def _build_name(cells: list[Cell]) -> str:
    name = next((cell.text.strip() for cell in cells if cell.kind is ColumnKind.NAME), "")
    first_names = _list_name_parts(cells, ColumnKind.FIRST_NAME)
    last_names = _list_name_parts(cells, ColumnKind.LAST_NAME)
    known_words = _split_words(" ".join(first_names + last_names))
    is_full_name = bool(known_words) and known_words < _split_words(name)
    if is_full_name:
        return name
    parts = [
        *(first_names or [name]),
        *_list_name_parts(cells, ColumnKind.MIDDLE_NAME),
        *last_names,
        *_list_name_parts(cells, ColumnKind.NAME_SUFFIX),
    ]
    return " ".join(parts).strip()


def _list_name_parts(cells: list[Cell], kind: ColumnKind) -> list[str]:
    texts = (cell.text.strip() for cell in cells if cell.kind is kind)
    return [text for text in texts if not PLACEHOLDER.fullmatch(text)]


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.lower()))


def _build_label(header: str, text_by_header: Mapping[str, str]) -> str:
    """Return header, or "Phone 1 (Mobile)" for Google's pair of a value and a label column."""
    prefix, _, suffix = header.rpartition(" - ")
    if suffix.lower() != "value":
        return header
    key = prefix.lower()
    label = text_by_header.get(f"{key} - label") or text_by_header.get(f"{key} - type")
    return f"{prefix} ({label.strip('* ')})" if label else prefix


def _split_values(label: str, text: str, separator: re.Pattern[str]) -> list[LabeledValue]:
    return [LabeledValue(label, part.strip()) for part in separator.split(text) if part.strip()]
