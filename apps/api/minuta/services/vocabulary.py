"""The names that the recognizer should spell as the user does."""

from uuid import UUID

from sqlalchemy import select, union_all

from minuta.extensions import db
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.meeting import Meeting
from minuta.services.links import list_linked_records

# Whisper's prompt has room for about this many names.
MAX_NAME_COUNT = 40


def list_recent_names(owner_id: UUID) -> list[str]:
    """Return the names of the most recently changed contacts and companies."""
    query = union_all(
        select(Contact.full_name, Contact.version).filter_by(owner_id=owner_id),
        select(Company.name, Company.version).filter_by(owner_id=owner_id),
    )
    newest_first = query.selected_columns.version.desc()
    return list(db.session.scalars(query.order_by(newest_first).limit(MAX_NAME_COUNT)))


def list_meeting_names(meeting: Meeting) -> list[str]:
    """Return the names of the contacts and companies linked to meeting, and then recent ones."""
    linked_names = [
        record.activity_title
        for record in list_linked_records(meeting)
        if isinstance(record, Contact | Company)
    ]
    names = dict.fromkeys([*linked_names, *list_recent_names(meeting.owner_id)])
    return list(names)[:MAX_NAME_COUNT]
