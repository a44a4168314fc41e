from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minuta.clock import get_current_time
from minuta.models.base import Base

MAX_CHUNK_BYTES = 8 * 2**20
MAX_RECORDING_BYTES = 2**30


class AudioUpload(Base):
    """A chunked upload. A complete one outlives its meeting, so that a replay creates nothing."""

    __tablename__ = "audio_uploads"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The meeting that the client named or, once is_complete, the one that received the audio.
    meeting_id: Mapped[UUID]
    # Relative to AUDIO_DIRECTORY.
    audio_path: Mapped[str]
    # ISO 8601 text with the local offset, as in Recording.
    recorded_at: Mapped[str]
    total_bytes: Mapped[int]
    received_bytes: Mapped[int] = mapped_column(default=0)
    is_complete: Mapped[bool] = mapped_column(default=False, index=True)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
