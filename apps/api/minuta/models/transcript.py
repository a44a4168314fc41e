from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minuta.clock import get_current_time
from minuta.languages import Language
from minuta.models.base import Base, declare_parent
from minuta.models.speaker import Speaker

MAX_SEGMENT_LENGTH = 2000


class Transcript(Base):
    """Processing a meeting again replaces this row, and so its id."""

    __tablename__ = "transcripts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), unique=True
    )
    language: Mapped[Language]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class TranscriptSegment(Base):
    __tablename__ = "transcript_segments"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    segment_index: Mapped[int] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = declare_parent("users")
    speaker_id: Mapped[UUID] = declare_parent(Speaker.__tablename__)
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    text: Mapped[str]
    # When the user last edited text, or None while it is the recognizer's.
    corrected_at: Mapped[datetime | None]
