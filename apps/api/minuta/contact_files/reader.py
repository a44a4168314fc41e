"""Chooses the parser for a contact file and enforces the limits on its size."""

import re
from itertools import islice

from minuta.contact_files.csv_entries import read_csv_entries
from minuta.contact_files.decoding import decode_text
from minuta.contact_files.types import ContactFile, ImportedContact, RowError
from minuta.contact_files.validation import validate_entry
from minuta.contact_files.vcard_entries import read_vcard_entries
from minuta.languages import Language
from minuta.parsing.errors import ParseError

MAX_CONTACT_COUNT = 20_000
# Bounds the parsing time of a file that has few contacts but very many short lines.
MAX_LINE_COUNT = 500_000
# A title may precede the first card. After a quote, the card is the text of a CSV cell.
VCARD_START = re.compile(r'(?:[^"]{0,1000}[\r\n])?[ \t]*BEGIN:VCARD', re.IGNORECASE)


def read_contact_file(content: bytes, language: Language, region: str | None) -> ContactFile:
    """Return the contacts and faulty rows of a file. Raise ParseError when it is unusable."""
    text = decode_text(content)
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise ParseError("too_many_contacts", f"the limit is {MAX_LINE_COUNT} lines per file")
    if VCARD_START.match(text):
        entry_iterator = read_vcard_entries(text, language)
    else:
        entry_iterator = read_csv_entries(text, region)
    entries = list(islice(entry_iterator, MAX_CONTACT_COUNT + 1))
    if len(entries) > MAX_CONTACT_COUNT:
        raise ParseError("too_many_contacts", f"the limit is {MAX_CONTACT_COUNT} contacts per file")

    results = [validate_entry(entry, region) for entry in entries]
    return ContactFile(
        contacts=[result for result in results if isinstance(result, ImportedContact)],
        row_errors=[result for result in results if isinstance(result, RowError)],
    )
