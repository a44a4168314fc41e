"""The request handling that all record routes share, including harmless replays."""

from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from minuta.routes.authentication import get_current_user_id
from minuta.services import lookup
from minuta.services.deletion import delete_record
from minuta.services.lookup import Page, RecordT
from minuta.services.records import Fields, find_created_record
from minuta.services.transactions import WriteTransaction, begin_write


def handle_list(model: type[RecordT], query: Fields) -> Page[RecordT]:
    return lookup.list_records(get_current_user_id(), model, query["cursor"], query["limit"])


def handle_get(model: type[RecordT], record_id: UUID) -> RecordT:
    return lookup.get_record(get_current_user_id(), model, record_id)


def handle_create(
    model: type[RecordT], fields: Fields, create: Callable[[WriteTransaction, Fields], RecordT]
) -> tuple[RecordT, HTTPStatus]:
    """Create a record (201), or return the one that an earlier request created (200)."""
    with begin_write(get_current_user_id()) as transaction:
        previous_version = transaction.owner.sync_version
        record = find_created_record(transaction, model, fields["id"]) if "id" in fields else None
        record = record or create(transaction, fields)
    return record, HTTPStatus.CREATED if record.version > previous_version else HTTPStatus.OK


def handle_update(
    model: type[RecordT],
    record_id: UUID,
    fields: Fields,
    update: Callable[[WriteTransaction, RecordT, Fields], RecordT],
) -> RecordT:
    with begin_write(get_current_user_id()) as transaction:
        record = lookup.get_record_for_write(transaction.owner.id, model, record_id)
        return update(transaction, record, fields)


def handle_delete(
    model: type[RecordT],
    record_id: UUID,
    delete: Callable[[WriteTransaction, RecordT], None] = delete_record,
) -> None:
    with begin_write(get_current_user_id()) as transaction:
        owner_id = transaction.owner.id
        if not lookup.has_tombstone(owner_id, model, record_id):
            delete(transaction, lookup.get_record(owner_id, model, record_id))
