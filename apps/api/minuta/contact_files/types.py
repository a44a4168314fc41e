from dataclasses import dataclass, field
from enum import StrEnum, auto


@dataclass(frozen=True)
class LabeledValue:
    label: str
    value: str
    is_preferred: bool = False


@dataclass
class ContactEntry:
    """One CSV row or vCard with everything that it holds, before validation."""

    # The row as a spreadsheet numbers it, or the position of the card. Both start at 1.
    row_number: int
    name: str = ""
    company_name: str = ""
    emails: list[LabeledValue] = field(default_factory=list)
    phones: list[LabeledValue] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    # Values for which a contact has no field, such as a job title or a postal address.
    details: list[LabeledValue] = field(default_factory=list)
    is_damaged: bool = False
    is_from_account_export: bool = False


@dataclass(frozen=True)
class ImportedContact:
    row_number: int
    full_name: str
    # Every valid address. All but the first are also in notes.
    emails: list[str]
    phone: str | None
    company_name: str | None
    notes: str
    has_unusable_phone: bool
    has_phone_extension: bool
    is_from_account_export: bool

    @property
    def email(self) -> str | None:
        return self.emails[0] if self.emails else None


class RowErrorCode(StrEnum):
    INVALID_EMAIL = auto()
    MISSING_NAME = auto()
    NAME_TOO_LONG = auto()
    COMPANY_TOO_LONG = auto()
    NOTES_TOO_LONG = auto()
    DAMAGED_CARD = auto()


@dataclass(frozen=True)
class RowError:
    row_number: int
    name: str
    code: RowErrorCode


@dataclass(frozen=True)
class ContactFile:
    contacts: list[ImportedContact]
    row_errors: list[RowError]
