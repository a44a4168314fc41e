"""Turns parsed messages into linked inbox items."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from minuta.extensions import db
from minuta.mail.categories import MailCategory
from minuta.mail.invitations import Invitation
from minuta.mail.messages import ParsedMessage
from minuta.mail.text import normalize_line, truncate_text
from minuta.models.base import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH
from minuta.models.contact import Contact
from minuta.models.inbox_item import (
    MAX_SENDER_LENGTH,
    MAX_SNIPPET_LENGTH,
    MAX_SUBJECT_LENGTH,
    InboxItem,
)
from minuta.models.mailbox import Mailbox
from minuta.models.meeting import (
    DEFAULT_DURATION_MIN,
    MAX_DURATION_MIN,
    MAX_LOCATION_LENGTH,
    MIN_DURATION_MIN,
)
from minuta.services.inbox import add_derived_item, derive_item_id, list_used_item_ids
from minuta.services.inbox_linking import MessageLinker
from minuta.services.transactions import WriteTransaction

UNKNOWN_SENDER = "?"


@dataclass(frozen=True)
class ReceivedMail:
    message: ParsedMessage
    received_at: datetime
    is_read: bool


def import_mail(
    transaction: WriteTransaction, mailbox: Mailbox, batch: Sequence[ReceivedMail]
) -> None:
    """Create an item for each important message in batch that never had one."""
    owner_id = mailbox.owner_id
    mail_by_item_id = {
        derive_item_id(owner_id, mail.message.fingerprint): mail
        for mail in _select_important_mail(owner_id, batch)
    }
    for item_id in list_used_item_ids(owner_id, mail_by_item_id.keys()):
        del mail_by_item_id[item_id]
    if not mail_by_item_id:
        return

    linker = MessageLinker(mailbox, [mail.message for mail in mail_by_item_id.values()])
    for item_id, mail in mail_by_item_id.items():
        item = _build_item(item_id, mail)
        linker.link_item(item, mail.message)
        add_derived_item(transaction, item)


def _select_important_mail(owner_id: UUID, batch: Sequence[ReceivedMail]) -> list[ReceivedMail]:
    """Keep personal mail, and uncertain mail from the owner's contacts."""
    uncertain_senders = {
        mail.message.sender_address
        for mail in batch
        if mail.message.category is MailCategory.UNCERTAIN
    }
    query = select(Contact.email).filter_by(owner_id=owner_id)
    known_senders = set(db.session.scalars(query.where(Contact.email.in_(uncertain_senders))))

    def is_important(message: ParsedMessage) -> bool:
        if message.category is MailCategory.UNCERTAIN:
            return message.sender_address in known_senders
        return message.category is MailCategory.PERSONAL

    return [mail for mail in batch if is_important(mail.message)]


def _build_item(item_id: UUID, mail: ReceivedMail) -> InboxItem:
    message = mail.message
    sender_name = message.sender_name and truncate_text(message.sender_name, MAX_SENDER_LENGTH)
    return InboxItem(
        id=item_id,
        sender=sender_name or message.sender_address or UNKNOWN_SENDER,
        sender_name=sender_name,
        sender_address=message.sender_address,
        subject=truncate_text(message.subject, MAX_SUBJECT_LENGTH),
        snippet=truncate_text(normalize_line(message.new_text), MAX_SNIPPET_LENGTH),
        body=truncate_text(message.body, MAX_NOTES_LENGTH),
        received_at=mail.received_at,
        read=mail.is_read,
        thread_message_ids=message.thread_message_ids,
        invitation=message.invitation and _fit_to_meeting(message.invitation, message.subject),
    )


def _fit_to_meeting(invitation: Invitation, subject: str) -> Invitation:
    """Return invitation within the limits of a meeting, so that the prefilled form is valid."""
    duration_min = invitation.duration_min or DEFAULT_DURATION_MIN
    call_url, location = invitation.call_url, invitation.location
    return replace(
        invitation,
        title=truncate_text(invitation.title or subject, MAX_TITLE_LENGTH),
        duration_min=min(max(duration_min, MIN_DURATION_MIN), MAX_DURATION_MIN),
        call_url=call_url if call_url and len(call_url) <= MAX_URL_LENGTH else None,
        location=location and truncate_text(location, MAX_LOCATION_LENGTH),
    )
