"""Writes to inbox items."""

from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select

from minuta.errors import FieldError, RecordDeletedError
from minuta.extensions import db
from minuta.mail.linking import MIN_AUTOMATIC_CONFIDENCE, LinkReason
from minuta.models.base import RecordType
from minuta.models.change import Change
from minuta.models.inbox_item import InboxItem, LinkedType
from minuta.services.lookup import get_synced_models
from minuta.services.records import Fields, create_record, get_edit_time, update_record
from minuta.services.references import get_referenced_record
from minuta.services.transactions import WriteTransaction

LINK_FIELD_NAMES = {"linked_type", "linked_id", "link_confidence", "is_link_confirmed"}


def create_item(transaction: WriteTransaction, fields: Fields) -> InboxItem:
    values = _convert_link_fields(transaction.owner.id, InboxItem(), fields)
    received_at = get_edit_time(transaction, fields)
    return create_record(transaction, InboxItem, {"received_at": received_at, **values})


def update_item(transaction: WriteTransaction, item: InboxItem, fields: Fields) -> InboxItem:
    values = _convert_link_fields(transaction.owner.id, item, fields)
    return update_record(transaction, item, values)


def derive_item_id(owner_id: UUID, source_key: str) -> UUID:
    """Return the same id whenever the message or alert source_key is seen again."""
    return uuid5(owner_id, source_key)


def list_used_item_ids(owner_id: UUID, item_ids: Collection[UUID]) -> set[UUID]:
    """Return those of item_ids that belong to an item, or to one that the owner deleted."""
    deleted_ids = select(Change.record_id).where(
        Change.owner_id == owner_id,
        Change.record_type == RecordType.INBOX_ITEM,
        Change.record_id.in_(item_ids),
        Change.is_deleted,
    )
    existing_ids = select(InboxItem.id).where(InboxItem.id.in_(item_ids))
    return set(db.session.scalars(deleted_ids.union(existing_ids)))


def add_derived_item(transaction: WriteTransaction, item: InboxItem) -> None:
    """Save an item that the server built, whose references were read in this transaction."""
    item.created_at = transaction.now
    transaction.record_change(item)


def _convert_link_fields(owner_id: UUID, item: InboxItem, fields: Fields) -> Fields:
    """Replace the API's link fields with all of the link's columns.

    The columns are always written together, so the per-field merge cannot mix two edits' links.
    A link without "link_confidence" is the user's own choice.
    """
    if LINK_FIELD_NAMES.isdisjoint(fields):
        return fields
    is_confirmed = fields.get("is_link_confirmed", fields.get("link_confidence", 1) == 1)
    confidence = 1.0 if is_confirmed else fields.get("link_confidence", item.link_confidence or 0.0)
    linked_type = fields.get("linked_type", item.linked_type)
    linked_id = fields.get("linked_id", item.linked_id if linked_type else None)

    # The foreign keys come first, because clearing one resets the other link columns.
    values: dict[str, Any] = {"project_id": None, "deal_id": None, "link_reason": None}
    if linked_id is None:
        confidence = 0.0
    elif _is_target_deleted(owner_id, linked_type, linked_id):
        confidence, is_confirmed = 0.0, False
    elif confidence >= MIN_AUTOMATIC_CONFIDENCE:
        is_same_link = linked_id == item.linked_id
        values[f"{linked_type}_id"] = linked_id
        values["link_reason"] = item.link_reason if is_same_link else LinkReason.USER_CHOICE
    values |= {"link_confidence": confidence, "is_link_confirmed": is_confirmed}
    return values | {name: fields[name] for name in fields.keys() - LINK_FIELD_NAMES}


def _is_target_deleted(owner_id: UUID, linked_type: LinkedType | None, linked_id: UUID) -> bool:
    """Raise a FieldError unless the record linked_id is, or once was, the owner's."""
    if linked_type is None:
        raise FieldError("linkedType", "required", "linkedId needs linkedType")
    model = get_synced_models()[RecordType(linked_type)]
    try:
        get_referenced_record(owner_id, model, linked_id, "linked_id")
    except RecordDeletedError:
        return True
    return False
