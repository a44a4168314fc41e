from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import RecordType, SyncedRecord


class StoredSummaryLine(TypedDict):
    kind: str
    text: str
    # The transcript segment that the line came from.
    segment_index: int
    start_ms: int


class Summary(SyncedRecord):
    __tablename__ = "summaries"
    record_type = RecordType.SUMMARY

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), unique=True
    )
    text: Mapped[str]
    lines: Mapped[list[StoredSummaryLine]] = mapped_column(JSONB, default=list)
    generated_at: Mapped[datetime]
