"""Reads the change feed."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from minuta.extensions import db
from minuta.models.base import RecordType, SyncedRecord
from minuta.models.change import Change
from minuta.services.lookup import get_synced_models, load_records


@dataclass(frozen=True)
class FeedEntry:
    type: RecordType
    id: UUID
    version: int
    # None for a deletion.
    record: SyncedRecord | None


@dataclass(frozen=True)
class FeedPage:
    changes: list[FeedEntry]
    cursor: int
    has_more: bool


def list_changes(owner_id: UUID, cursor: int, limit: int) -> FeedPage:
    """Return the changes whose version is greater than cursor, at most limit rows."""
    query = (
        select(Change.record_type, Change.record_id, Change.version, Change.is_deleted)
        .where(Change.owner_id == owner_id, Change.version > cursor)
        .order_by(Change.version)
    )
    rows = db.session.execute(query.limit(limit + 1)).all()
    page_rows = rows[:limit]

    entries: list[FeedEntry] = []
    ids_by_type: dict[RecordType, list[UUID]] = defaultdict(list)
    for record_type, record_id, version, is_deleted in page_rows:
        if is_deleted:
            entries.append(FeedEntry(record_type, record_id, version, None))
        else:
            ids_by_type[record_type].append(record_id)

    next_cursor = page_rows[-1].version if page_rows else cursor
    for record_type, record_ids in ids_by_type.items():
        # A record that was changed or deleted since the first query has a version beyond
        # next_cursor, so a later pull delivers it.
        entries += [
            FeedEntry(record_type, record.id, record.version, record)
            for record in load_records(get_synced_models()[record_type], record_ids)
            if record.version <= next_cursor
        ]
    entries.sort(key=lambda entry: entry.version)
    return FeedPage(entries, next_cursor, has_more=len(rows) > len(entries))
