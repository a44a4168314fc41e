"""Reads records on behalf of their owner. Another user's record is never found."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Uuid, any_, cast, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import defer

from minuta.errors import NotFoundError, RecordDeletedError
from minuta.extensions import db
from minuta.models.base import Base, EditableRecord, RecordType, SyncedRecord
from minuta.models.change import Change

RecordT = TypeVar("RecordT", bound=SyncedRecord)


@dataclass(frozen=True)
class Page(Generic[RecordT]):
    items: Sequence[RecordT]
    next_cursor: UUID | None


@cache
def get_synced_models() -> dict[RecordType, type[SyncedRecord]]:
    models = [mapper.class_ for mapper in Base.registry.mappers]
    return {model.record_type: model for model in models if issubclass(model, SyncedRecord)}


def find_record(owner_id: UUID, model: type[RecordT], record_id: UUID) -> RecordT | None:
    record = db.session.get(model, record_id)
    return record if record and record.owner_id == owner_id else None


def get_record(owner_id: UUID, model: type[RecordT], record_id: UUID) -> RecordT:
    record = find_record(owner_id, model, record_id)
    if record is None:
        raise NotFoundError(model.record_type, record_id)
    return record


def get_record_for_write(owner_id: UUID, model: type[RecordT], record_id: UUID) -> RecordT:
    """Like get_record, but raise RecordDeletedError for a record that the owner deleted."""
    record = find_record(owner_id, model, record_id)
    if record:
        return record
    if has_tombstone(owner_id, model, record_id):
        raise RecordDeletedError(model.record_type, record_id)
    raise NotFoundError(model.record_type, record_id)


def has_tombstone(owner_id: UUID, model: type[SyncedRecord], record_id: UUID) -> bool:
    change = db.session.get(Change, (owner_id, model.record_type, record_id))
    return change is not None and change.is_deleted


def load_records(model: type[RecordT], record_ids: Sequence[UUID]) -> Sequence[RecordT]:
    """Return the records that still exist, in id order. record_ids come from the change feed."""
    # One array parameter is much faster to send and plan than a thousand in an IN list.
    is_requested = model.id == any_(cast(record_ids, ARRAY(Uuid)))
    query = select(model).where(is_requested).order_by(model.id)
    if issubclass(model, EditableRecord):
        # Only writes read these columns, and parsing their JSON is a quarter of the load time.
        query = query.options(defer(model.field_edit_times), defer(model.clamped_edit_times))
    return db.session.scalars(query).all()


def list_records(
    owner_id: UUID, model: type[RecordT], cursor: UUID | None, limit: int
) -> Page[RecordT]:
    """Return at most limit records whose id is greater than cursor, in id order."""
    # The primary key of changes lists each owner's ids by type, so no table needs another index.
    query = (
        select(Change.record_id)
        .filter_by(owner_id=owner_id, record_type=model.record_type, is_deleted=False)
        .order_by(Change.record_id)
    )
    if cursor:
        query = query.where(Change.record_id > cursor)
    record_ids = db.session.scalars(query.limit(limit + 1)).all()
    next_cursor = record_ids[limit - 1] if len(record_ids) > limit else None
    return Page(load_records(model, record_ids[:limit]), next_cursor)
