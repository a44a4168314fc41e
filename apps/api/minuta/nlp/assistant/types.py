"""The input and output of message understanding."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from minuta.languages import Language


class ActionType(StrEnum):
    CREATE_TASK = auto()
    CREATE_MEETING = auto()
    SEND_EMAIL = auto()
    UPDATE_DEAL = auto()


@dataclass(frozen=True)
class NamedRecord:
    id: UUID
    name: str
    company_name: str | None = None
    email: str | None = None
    # A won or lost deal, or a finished project.
    is_closed: bool = False


@dataclass(frozen=True)
class KnownRecords:
    """The user's records that a message could refer to."""

    projects: Sequence[NamedRecord] = ()
    deals: Sequence[NamedRecord] = ()
    companies: Sequence[NamedRecord] = ()
    contacts: Sequence[NamedRecord] = ()


@dataclass(frozen=True)
class MessageContext:
    language: Language
    # In the user's time zone.
    reference_time: datetime
    region: str | None = None
    records: KnownRecords = field(default_factory=KnownRecords)


@dataclass(frozen=True)
class Candidate:
    """One of the records that an ambiguous name could mean."""

    # The name as the user wrote it.
    mention: str
    # What the field takes when the user chooses this record: its id, or an e-mail address.
    value: str
    label: str
    detail: str | None


@dataclass
class Action:
    action_type: ActionType
    # Values by the target record's field names. A field that was not stated is absent or None.
    fields: dict[str, Any] = field(default_factory=dict)
    candidates: dict[str, list[Candidate]] = field(default_factory=dict)
    is_recurrence_ignored: bool = False
    # The day of a meeting whose time of day was not stated.
    requested_date: date | None = None
