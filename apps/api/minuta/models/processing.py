"""The state of the pipeline that turns a meeting's audio into its review."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minuta.languages import Language
from minuta.models.base import Base, declare_parent


class Recording(Base):
    """When a meeting's audio was recorded. Dates in its next steps resolve against that time."""

    __tablename__ = "recordings"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    # ISO 8601 text, because a PostgreSQL timestamp does not keep its offset.
    recorded_at: Mapped[str]


class ProcessingStage(StrEnum):
    SPLIT = auto()
    TRANSCRIBE = auto()
    SUMMARIZE = auto()


class ProcessingState(StrEnum):
    PENDING = auto()
    RUNNING = auto()
    DONE = auto()


class ProcessingJob(Base):
    """A unit of work that any worker can claim. It exists while its meeting is processing."""

    __tablename__ = "processing_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = declare_parent("users")
    meeting_id: Mapped[UUID] = declare_parent("meetings")
    stage: Mapped[ProcessingStage]
    state: Mapped[ProcessingState] = mapped_column(default=ProcessingState.PENDING)
    # Workers claim the pending job with the earliest due_at, also before that time.
    due_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]


class RecordingPart(Base):
    """The input and the result of one job of the transcribe stage."""

    __tablename__ = "recording_parts"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("processing_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    start_ms: Mapped[int]
    # Relative to AUDIO_DIRECTORY.
    samples_path: Mapped[str]
    language: Mapped[Language]
    # A serialized PartTranscript.
    result: Mapped[bytes | None]
