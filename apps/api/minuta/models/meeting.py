from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.languages import Language
from minuta.models.base import (
    MAX_NOTES_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
    EditableRecord,
    RecordType,
    declare_reference,
    require_text,
)

MIN_DURATION_MIN = 5
MAX_DURATION_MIN = 480
DEFAULT_DURATION_MIN = 30
MAX_LOCATION_LENGTH = 500


class MeetingStatus(StrEnum):
    SCHEDULED = auto()
    RECORDING = auto()
    BOT_REQUESTED = auto()
    BOT_JOINED = auto()
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class FailureReason(StrEnum):
    NO_SPEECH = auto()
    INVALID_AUDIO = auto()
    AUDIO_TOO_LONG = auto()
    UNSUPPORTED_LANGUAGE = auto()
    PROCESSING_ERROR = auto()
    BOT_DENIED = auto()
    BOT_BLOCKED = auto()
    BOT_SIGN_IN_REQUIRED = auto()
    BOT_NEVER_ADMITTED = auto()
    BOT_EMPTY_ROOM = auto()
    BOT_NO_SOUND = auto()
    BOT_UNSUPPORTED_PLATFORM = auto()
    BOT_INVALID_LINK = auto()
    BOT_LIMIT_REACHED = auto()
    BOT_ERROR = auto()


class Meeting(EditableRecord):
    __tablename__ = "meetings"
    __table_args__ = (
        require_text("title"),
        CheckConstraint(
            f"duration_min BETWEEN {MIN_DURATION_MIN} AND {MAX_DURATION_MIN}", name="duration"
        ),
    )
    record_type = RecordType.MEETING

    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    starts_at: Mapped[datetime]
    duration_min: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MIN)
    call_url: Mapped[str | None] = mapped_column(String(MAX_URL_LENGTH))
    location: Mapped[str | None] = mapped_column(String(MAX_LOCATION_LENGTH))
    project_id: Mapped[UUID | None] = declare_reference("projects")
    deal_id: Mapped[UUID | None] = declare_reference("deals")
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")
    # The spoken language. None lets the pipeline detect it.
    language: Mapped[Language | None]
    # Identifies the occurrence in the phone's calendar that this meeting was made from.
    calendar_event_key: Mapped[str | None]

    status: Mapped[MeetingStatus] = mapped_column(default=MeetingStatus.SCHEDULED, index=True)
    failure_reason: Mapped[FailureReason | None]
    is_bot_in_lobby: Mapped[bool] = mapped_column(default=False)
    processing_percent: Mapped[int | None]
    # Relative to AUDIO_DIRECTORY.
    audio_path: Mapped[str | None]
    audio_duration_ms: Mapped[int | None]
    # The feed carries no transcripts, so clients reload a cached one when this number changes.
    transcript_revision: Mapped[int] = mapped_column(default=0)

    @property
    def activity_title(self) -> str:
        return self.title
