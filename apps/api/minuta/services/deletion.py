"""Deletes a record and detaches it from the others."""

from sqlalchemy import select

from minuta.extensions import db
from minuta.models.activity import ActivityVerb
from minuta.models.base import SyncedRecord
from minuta.services.links import list_record_links
from minuta.services.references import Reference, list_references
from minuta.services.transactions import WriteTransaction


def delete_record(transaction: WriteTransaction, record: SyncedRecord) -> None:
    """Delete record with its links and child records, and clear optional references to it.

    The foreign keys' ON DELETE rules would do most of this, but clients learn only of the
    changes that pass through the transaction.
    """
    for link in list_record_links(record):
        transaction.record_change(link, ActivityVerb.DELETED)
    for reference in list_references():
        if reference.target is type(record):
            _detach_sources(transaction, reference, record)
    db.session.flush()
    transaction.record_change(record, ActivityVerb.DELETED)


def _detach_sources(
    transaction: WriteTransaction, reference: Reference, target: SyncedRecord
) -> None:
    query = select(reference.source).filter_by(**{reference.field_name: target.id})
    for source in db.session.scalars(query).all():
        if reference.is_optional:
            setattr(source, reference.field_name, None)
            transaction.record_change(source)
        else:
            delete_record(transaction, source)
