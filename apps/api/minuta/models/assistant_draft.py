from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from minuta.mail.errors import MailErrorCode
from minuta.models.base import RecordType, SyncedRecord
from minuta.nlp.assistant.types import ActionType

MAX_INPUT_LENGTH = 2000
DRAFT_LIFETIME = timedelta(hours=24)


class DraftState(StrEnum):
    DRAFT = auto()
    SENDING = auto()
    CONFIRMED = auto()
    DISCARDED = auto()
    FAILED = auto()


class AssistantDraft(SyncedRecord):
    """An action that waits for the user's confirmation. The JSON columns use the API's keys."""

    __tablename__ = "assistant_drafts"
    __table_args__ = (
        UniqueConstraint("owner_id", "request_id", "request_index"),
        CheckConstraint("(state = 'failed') = (failure_code IS NOT NULL)", name="failure_code"),
    )
    record_type = RecordType.ASSISTANT_DRAFT

    # Empty for an e-mail that was not requested through a message.
    input_text: Mapped[str] = mapped_column(String(MAX_INPUT_LENGTH))
    # The drafts of one message share request_id, and request_index is their order.
    request_id: Mapped[UUID]
    request_index: Mapped[int]
    created_at: Mapped[datetime]

    action_type: Mapped[ActionType]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    field_errors: Mapped[dict[str, list[str]]] = mapped_column(JSONB)
    candidates: Mapped[dict[str, list[dict[str, Any]]]] = mapped_column(JSONB)
    # The values of the deal that the payload replaces.
    previous_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_recurrence_ignored: Mapped[bool]
    requested_date: Mapped[date | None]

    state: Mapped[DraftState] = mapped_column(index=True)
    failure_code: Mapped[MailErrorCode | None]
    # The task, meeting or deal that the confirmation wrote.
    result_id: Mapped[UUID | None]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + DRAFT_LIFETIME
