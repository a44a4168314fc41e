"""Fits an entry into a contact's fields. Whatever has no field goes into the notes."""

import re
from collections.abc import Callable
from contextlib import suppress
from functools import partial

from minuta.contact_files.types import (
    ContactEntry,
    ImportedContact,
    LabeledValue,
    RowError,
    RowErrorCode,
)
from minuta.models.base import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH
from minuta.parsing.addresses import parse_email
from minuta.parsing.errors import ParseError
from minuta.parsing.phones import parse_phone

# Parsing is the slow part of an import. Further addresses and phones go into the notes unparsed.
MAX_PARSED_VALUE_COUNT = 5
MOBILE_LABEL = re.compile(r"mobile|cel|m[oó]vil|telem[oó]vel|whatsapp|iphone", re.IGNORECASE)
NON_VOICE_LABEL = re.compile(r"fax|pager", re.IGNORECASE)
# E.164 has no room for anything else, such as an extension or a remark.
PLAIN_PHONE = re.compile(r"[^A-Za-z#,;]*")
PHONE_EXTENSION = re.compile(r"(?:[,;#x]|ext[a-z]{0,6}[.=:]?) ?\d{1,6}$", re.IGNORECASE)


def validate_entry(entry: ContactEntry, region: str | None) -> ImportedContact | RowError:
    contact = _build_contact(entry, region)
    if code := _find_error_code(entry, contact):
        return RowError(entry.row_number, contact.full_name[:MAX_NAME_LENGTH], code)
    return contact


def _build_contact(entry: ContactEntry, region: str | None) -> ImportedContact:
    email_candidates = sorted(entry.emails, key=lambda item: not item.is_preferred)
    emails = _parse_values(email_candidates, _parse_email_link)
    email = next(iter(emails.values()), None)
    phone_candidates = _rank_phones(entry.phones)
    phones = _parse_values(phone_candidates, partial(parse_phone, region=region))
    phone_text = next(iter(phones), "")
    phone = phones.get(phone_text)

    stored_texts = {text for text in emails if emails[text] == email}
    stored_texts |= {
        text for text in phones if phones[text] == phone and PLAIN_PHONE.fullmatch(text)
    }
    other_values = [item for item in entry.emails + entry.phones if item.value not in stored_texts]
    first_value = next((item.value for item in entry.emails + entry.phones), "")
    return ImportedContact(
        row_number=entry.row_number,
        full_name=entry.name or email or entry.company_name or phone or first_value,
        emails=list(emails.values()),
        phone=phone,
        company_name=entry.company_name or None,
        notes=_build_notes(entry.notes, other_values + entry.details),
        has_unusable_phone=bool(phone_candidates) and phone is None,
        has_phone_extension=bool(PHONE_EXTENSION.search(phone_text)),
        is_from_account_export=entry.is_from_account_export,
    )


def _rank_phones(phones: list[LabeledValue]) -> list[LabeledValue]:
    """Return the voice numbers: the preferred one, then mobile ones, which nobody shares."""
    return sorted(
        (item for item in phones if not NON_VOICE_LABEL.search(item.label)),
        key=lambda item: (not item.is_preferred, not MOBILE_LABEL.search(item.label)),
    )


def _parse_values(candidates: list[LabeledValue], parse: Callable[[str], str]) -> dict[str, str]:
    """Return the normal form of each valid candidate by its text, in the order of candidates."""
    normal_forms: dict[str, str] = {}
    for candidate in candidates[:MAX_PARSED_VALUE_COUNT]:
        with suppress(ParseError):
            normal_forms[candidate.value] = parse(candidate.value)
    return normal_forms


def _parse_email_link(text: str) -> str:
    if len(text) > MAX_EMAIL_LENGTH:
        raise ParseError("too_long", f"the limit is {MAX_EMAIL_LENGTH} characters")
    return parse_email(text.lower().removeprefix("mailto:"))


def _build_notes(notes: list[str], values: list[LabeledValue]) -> str:
    lines = [f"{item.label}: {item.value}" if item.label else item.value for item in values]
    return "\n".join(dict.fromkeys(notes + lines))


def _find_error_code(entry: ContactEntry, contact: ImportedContact) -> RowErrorCode | None:
    if entry.is_damaged:
        return RowErrorCode.DAMAGED_CARD
    if entry.emails and not contact.emails:
        return RowErrorCode.INVALID_EMAIL
    if not contact.full_name:
        return RowErrorCode.MISSING_NAME
    if len(contact.full_name) > MAX_NAME_LENGTH:
        return RowErrorCode.NAME_TOO_LONG
    if len(entry.company_name) > MAX_NAME_LENGTH:
        return RowErrorCode.COMPANY_TOO_LONG
    if len(contact.notes) > MAX_NOTES_LENGTH:
        return RowErrorCode.NOTES_TOO_LONG
    return None
