"""Creates and updates records. The service of each record type adds its own rules to these."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from minuta.errors import ConflictError, RecordDeletedError
from minuta.extensions import db
from minuta.models.activity import ActivityVerb
from minuta.models.base import EditableRecord
from minuta.services.lookup import RecordT, has_tombstone
from minuta.services.references import resolve_references
from minuta.services.transactions import WriteTransaction

# Column values as a schema loads them. "updated_at" is the time of the edit on the client.
Fields = Mapping[str, Any]

EditableT = TypeVar("EditableT", bound=EditableRecord)

# A client repeats only its oldest unanswered edit, so the latest few are enough.
MAX_CLAMPED_EDIT_TIMES = 20


def get_edit_time(transaction: WriteTransaction, fields: Fields) -> datetime:
    """Return the client's edit time, clamped so that a fast clock cannot outrank later edits."""
    client_time: datetime = fields.get("updated_at", transaction.now)
    return min(client_time, transaction.now)


def find_created_record(
    transaction: WriteTransaction, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier request created with record_id, or None if it is unused."""
    record = db.session.get(model, record_id)
    if record is None and has_tombstone(transaction.owner.id, model, record_id):
        raise RecordDeletedError(model.record_type, record_id)
    if record and record.owner_id != transaction.owner.id:
        raise ConflictError("id_unavailable", f"id={record_id} cannot be used for a new record")
    return record


def create_record(
    transaction: WriteTransaction, model: type[EditableT], fields: Fields
) -> EditableT:
    edited_at = get_edit_time(transaction, fields)
    values = _resolve_values(transaction, model, fields)
    record = model(**values, created_at=edited_at, field_edit_times={}, clamped_edit_times=[])
    transaction.record_change(record, ActivityVerb.CREATED, edited_at)
    return record


def update_record(
    transaction: WriteTransaction,
    record: EditableT,
    fields: Fields,
    verb: ActivityVerb = ActivityVerb.UPDATED,
) -> EditableT:
    """Write each of fields unless a later edit already set it. The incoming edit wins a tie."""
    edited_at = assign_edit_time(transaction, record, fields)
    values = _resolve_values(transaction, type(record), fields)
    is_changed = False
    for name, value in values.items():
        if edited_at < _get_field_edit_time(record, name):
            continue
        is_changed = is_changed or getattr(record, name) != value
        setattr(record, name, value)
        record.field_edit_times = {**record.field_edit_times, name: edited_at.isoformat()}
    if is_changed:
        transaction.record_change(record, verb, edited_at)
    elif values and edited_at > record.updated_at:
        # Clients date their next edit from updated_at, so it must cover every field's edit time.
        transaction.record_change(record, edited_at=edited_at)
    return record


def assign_edit_time(
    transaction: WriteTransaction, record: EditableRecord, fields: Fields
) -> datetime:
    """Like get_edit_time, but a replay gets the same time as the first request.

    If it were clamped again, it would overwrite the edits that were made since that request.
    """
    client_time: datetime = fields.get("updated_at", transaction.now)
    for stored_client_time, clamped_time in record.clamped_edit_times:
        if stored_client_time == client_time.isoformat():
            return datetime.fromisoformat(clamped_time)

    edited_at = get_edit_time(transaction, fields)
    if edited_at < client_time:
        entries = [*record.clamped_edit_times, [client_time.isoformat(), edited_at.isoformat()]]
        record.clamped_edit_times = entries[-MAX_CLAMPED_EDIT_TIMES:]
    return edited_at


def _resolve_values(
    transaction: WriteTransaction, model: type[EditableRecord], fields: Fields
) -> dict[str, Any]:
    values = {name: value for name, value in fields.items() if name != "updated_at"}
    return resolve_references(transaction.owner.id, model, values)


def _get_field_edit_time(record: EditableRecord, field_name: str) -> datetime:
    edit_time = record.field_edit_times.get(field_name)
    return datetime.fromisoformat(edit_time) if edit_time else record.created_at
