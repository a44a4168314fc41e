"""One account's records. They are instances of the real models that belong to no session."""

from collections import Counter
from datetime import datetime
from typing import Any
from uuid import UUID

from flask_socketio import SocketIO
from sqlalchemy import ColumnDefault

from minuta.errors import NotFoundError, RecordDeletedError
from minuta.models.base import SyncedRecord
from minuta.models.link import Link
from minuta.models.user import User
from minuta.services.change_feed import FeedEntry
from minuta.services.events import get_user_room
from minuta.services.lookup import RecordT
from minuta.services.records import Fields, get_edit_time
from minuta.services.reviews import ReviewTranscript
from minuta.services.transactions import WriteTransaction

socketio = SocketIO()


class Account:
    def __init__(self, user: User) -> None:
        self.user = user
        # The latest change of each record. A deletion stays as an entry without a record.
        self.changes: dict[UUID, FeedEntry] = {}
        self.transcripts_by_meeting_id: dict[UUID, ReviewTranscript] = {}
        self.received_bytes_by_upload_id: Counter[UUID] = Counter()
        self._edit_times: dict[tuple[SyncedRecord, str], datetime] = {}

    def build_transaction(self) -> WriteTransaction:
        """Return the owner and the current time in the form that the real services' rules take."""
        return WriteTransaction(self.user)

    def list_records(self, model: type[RecordT], **filters: object) -> list[RecordT]:
        return [
            change.record
            for change in self.changes.values()
            if isinstance(change.record, model)
            and all(getattr(change.record, name) == value for name, value in filters.items())
        ]

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        change = self.changes.get(record_id)
        if change is None or not isinstance(change.record, model):
            raise NotFoundError(model.record_type, record_id)
        return change.record

    def get_record_for_write(self, model: type[RecordT], record_id: UUID) -> RecordT:
        if self.has_tombstone(record_id):
            raise RecordDeletedError(model.record_type, record_id)
        return self.get_record(model, record_id)

    def has_tombstone(self, record_id: UUID) -> bool:
        return record_id in self.changes and self.changes[record_id].record is None

    def create_record(self, model: type[RecordT], fields: Fields) -> RecordT:
        values = {**_get_column_defaults(model), "owner_id": self.user.id}
        edited_at = get_edit_time(self.build_transaction(), fields)
        for name in ("created_at", "updated_at", "received_at", "generated_at"):
            if hasattr(model, name):
                values[name] = edited_at
        return self.update_record(model(**values), fields)

    def update_record(self, record: RecordT, fields: Fields) -> RecordT:
        """Write each of fields unless a later edit already set it."""
        edited_at = get_edit_time(self.build_transaction(), fields)
        for name, value in {**fields, "updated_at": edited_at}.items():
            if edited_at >= self._edit_times.get((record, name), edited_at):
                self._edit_times[record, name] = edited_at
                setattr(record, name, value)
        self._record_change(record, is_deleted=False)
        return record

    def delete_record(self, record: SyncedRecord) -> None:
        self._record_change(record, is_deleted=True)
        for other_record in self.list_records(SyncedRecord):
            if not self.has_tombstone(other_record.id):
                self._remove_references(other_record, record.id)

    def emit_event(self, name: str, event: Fields) -> None:
        socketio.emit(name, event, to=get_user_room(self.user.id))

    def _remove_references(self, record: SyncedRecord, deleted_id: UUID) -> None:
        """Apply the ON DELETE rules of record's foreign keys."""
        if isinstance(record, Link) and deleted_id in (record.from_id, record.to_id):
            self.delete_record(record)
        for foreign_key in record.__table__.foreign_keys:
            if getattr(record, foreign_key.parent.name) != deleted_id:
                continue
            if foreign_key.ondelete == "CASCADE":
                self.delete_record(record)
            else:
                self.update_record(record, {foreign_key.parent.name: None})

    def _record_change(self, record: SyncedRecord, *, is_deleted: bool) -> None:
        self.user.sync_version += 1
        record.version = self.user.sync_version
        self.changes[record.id] = FeedEntry(
            record.record_type, record.id, record.version, None if is_deleted else record
        )
        updated_at = record.updated_at.isoformat()
        event = {"type": record.record_type, "id": str(record.id), "updatedAt": updated_at}
        self.emit_event("record.changed", event)


def _get_column_defaults(model: type[SyncedRecord]) -> dict[str, Any]:
    """Return the values that SQLAlchemy would set on INSERT."""
    return {
        column.name: default.arg(None) if default.is_callable else default.arg
        for column in model.__table__.columns
        if isinstance(default := column.default, ColumnDefault)
    }
