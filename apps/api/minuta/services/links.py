"""Links between any two of the user's projects, tasks, deals, companies, contacts and meetings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from minuta.errors import FieldError
from minuta.extensions import db
from minuta.models.base import RecordType, SyncedRecord
from minuta.models.link import Link, LinkableType
from minuta.services.lookup import get_record, get_synced_models
from minuta.services.records import Fields, get_edit_time
from minuta.services.references import get_referenced_record
from minuta.services.transactions import WriteTransaction


def create_link(transaction: WriteTransaction, fields: Fields) -> Link:
    """Link two records, or return the link that they already have in either direction."""
    owner_id = transaction.owner.id
    from_id, to_id = fields["from_id"], fields["to_id"]
    if from_id == to_id:
        raise FieldError("toId", "same_record", f"record id={to_id} cannot be linked to itself")
    get_referenced_record(owner_id, _get_model(fields["from_type"]), from_id, "from_id")
    get_referenced_record(owner_id, _get_model(fields["to_type"]), to_id, "to_id")

    link = _find_link(owner_id, from_id, to_id)
    if link is None:
        created_at = get_edit_time(transaction, fields)
        link = Link(**{**fields, "created_at": created_at, "updated_at": created_at})
        transaction.record_change(link, edited_at=created_at)
    return link


def link_records(transaction: WriteTransaction, source: SyncedRecord, target: SyncedRecord) -> Link:
    fields = {
        "from_type": LinkableType(source.record_type),
        "from_id": source.id,
        "to_type": LinkableType(target.record_type),
        "to_id": target.id,
    }
    return create_link(transaction, fields)


def copy_links(transaction: WriteTransaction, source: SyncedRecord, target: SyncedRecord) -> None:
    """Link target to every record that source is linked to."""
    for linked_record in list_linked_records(source):
        link_records(transaction, target, linked_record)


def list_record_links(record: SyncedRecord) -> Sequence[Link]:
    is_endpoint = or_(Link.from_id == record.id, Link.to_id == record.id)
    query = select(Link).where(Link.owner_id == record.owner_id, is_endpoint)
    return db.session.scalars(query).all()


def list_linked_records(record: SyncedRecord) -> list[SyncedRecord]:
    endpoints = [
        (link.to_type, link.to_id) if link.from_id == record.id else (link.from_type, link.from_id)
        for link in list_record_links(record)
    ]
    return [
        get_record(record.owner_id, _get_model(linkable_type), record_id)
        for linkable_type, record_id in endpoints
    ]


def _get_model(linkable_type: LinkableType) -> type[SyncedRecord]:
    return get_synced_models()[RecordType(linkable_type)]


def _find_link(owner_id: UUID, first_id: UUID, second_id: UUID) -> Link | None:
    is_same_pair = or_(
        and_(Link.from_id == first_id, Link.to_id == second_id),
        and_(Link.from_id == second_id, Link.to_id == first_id),
    )
    return db.session.scalar(select(Link).where(Link.owner_id == owner_id, is_same_pair))
