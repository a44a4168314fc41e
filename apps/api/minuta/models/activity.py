from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import RecordType, SyncedRecord


class ActivityVerb(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    DELETED = auto()
    COMPLETED = auto()


class Activity(SyncedRecord):
    __tablename__ = "activities"
    record_type = RecordType.ACTIVITY

    entity_type: Mapped[RecordType]
    entity_id: Mapped[UUID]
    verb: Mapped[ActivityVerb]
    # A copy of the record's title, so that a deletion stays readable.
    title: Mapped[str]
    # Greater than 1 for an import, where entity_id and title are those of the first record.
    record_count: Mapped[int] = mapped_column(default=1)
    at: Mapped[datetime] = mapped_column(index=True)
