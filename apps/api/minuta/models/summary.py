from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import RecordType, SyncedRecord


class Summary(SyncedRecord):
    __tablename__ = "summaries"
    record_type = RecordType.SUMMARY

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), unique=True
    )
    text: Mapped[str]
    generated_at: Mapped[datetime]
