"""Sends e-mail from the user's own mailbox."""

from uuid import UUID

from minuta.extensions import db
from minuta.mail.errors import MailError, MailErrorCode
from minuta.mail.smtp import build_message, send_message
from minuta.models.inbox_item import InboxItem
from minuta.models.user import User
from minuta.services.lookup import find_record
from minuta.services.mailboxes import build_connection_policy, build_smtp_login, find_mailbox

SEND_TIMEOUT_SECONDS = 30


def send_email(
    owner_id: UUID, to: list[str], subject: str, body: str, reply_to_item_id: UUID | None = None
) -> None:
    """Send a plain-text message, in the thread of the inbox item reply_to_item_id if given.

    Commits the session, so call it outside begin_write. Raises MailError; nothing was sent
    unless its code is DELIVERY_UNKNOWN.
    """
    mailbox = find_mailbox(owner_id)
    if mailbox is None:
        raise MailError(MailErrorCode.MAILBOX_NOT_CONNECTED)
    sender_name = db.session.get_one(User, owner_id).display_name
    item = find_record(owner_id, InboxItem, reply_to_item_id) if reply_to_item_id else None
    thread_message_ids = item.thread_message_ids if item else []
    message = build_message(sender_name, mailbox.email, to, subject, body, thread_message_ids)
    login = build_smtp_login(mailbox)
    # Returns the database connection to the pool while the mail server answers.
    db.session.commit()
    send_message(login, build_connection_policy(SEND_TIMEOUT_SECONDS), message)
