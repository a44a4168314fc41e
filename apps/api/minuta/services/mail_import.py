"""Turns parsed messages into linked inbox items."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from minuta.mail.invitations import Invitation
from minuta.mail.messages import ParsedMessage
from minuta.mail.text import normalize_line, truncate_text
from minuta.models.base import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH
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
from minuta.services.mail_filter import MailFilter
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
    mail_filter = MailFilter(mailbox, (mail.message for mail in batch))
    mail_by_item_id = {
        derive_item_id(owner_id, mail.message.fingerprint): mail
        for mail in batch
        if mail_filter.is_important(mail.message)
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
