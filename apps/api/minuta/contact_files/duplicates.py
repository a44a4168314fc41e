"""Finds the contacts of a file that the account, or an earlier row, already has."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from minuta.contact_files.types import ImportedContact
from minuta.nlp.text import fold_text


class MatchedField(StrEnum):
    EMAIL = auto()
    PHONE = auto()
    NAME = auto()


@dataclass(frozen=True)
class KnownContact:
    full_name: str
    email: str | None
    phone: str | None
    # None for a contact of the account.
    row_number: int | None = None


@dataclass(frozen=True)
class Duplicate:
    row_number: int
    name: str
    matched_field: MatchedField
    matched_name: str
    matched_row_number: int | None


class ContactIndex:
    """Known contacts by their stored fields, so that a repeated import finds the same matches."""

    def __init__(self, contacts: Iterable[KnownContact]) -> None:
        self._contact_by_key: dict[tuple[MatchedField, str | None], KnownContact] = {}
        for contact in contacts:
            self.add_contact(contact)

    def add_contact(self, contact: KnownContact) -> None:
        for key in [
            (MatchedField.EMAIL, contact.email),
            (MatchedField.PHONE, contact.phone),
            (MatchedField.NAME, build_name_key(contact.full_name)),
        ]:
            self._contact_by_key.setdefault(key, contact)

    def find_duplicate(self, contact: ImportedContact) -> Duplicate | None:
        keys = [(MatchedField.EMAIL, email) for email in contact.emails]
        # Without its extension, the stored number is a switchboard that colleagues share.
        if contact.phone and not contact.has_phone_extension:
            keys.append((MatchedField.PHONE, contact.phone))
        for field, value in keys or [(MatchedField.NAME, build_name_key(contact.full_name))]:
            if match := self._contact_by_key.get((field, value)):
                return Duplicate(
                    contact.row_number, contact.full_name, field, match.full_name, match.row_number
                )
        return None


def separate_duplicates(
    contacts: Iterable[ImportedContact], account_contacts: Iterable[KnownContact]
) -> tuple[list[ImportedContact], list[Duplicate]]:
    """Return the new contacts and the duplicates among contacts."""
    index = ContactIndex(account_contacts)
    new_contacts: list[ImportedContact] = []
    duplicates: list[Duplicate] = []
    for contact in contacts:
        if duplicate := index.find_duplicate(contact):
            duplicates.append(duplicate)
            continue
        new_contacts.append(contact)
        # The rows of an account export are distinct records, even when they share a field.
        if not contact.is_from_account_export:
            index.add_contact(
                KnownContact(contact.full_name, contact.email, contact.phone, contact.row_number)
            )
    return new_contacts, duplicates


def build_name_key(name: str) -> str:
    """Return name without differences in letter case, accents, spacing, periods and commas."""
    return " ".join(fold_text(name).replace(".", "").replace(",", " ").split())
