"""Imports the new messages of connected mailboxes."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from minuta.clock import get_current_time
from minuta.errors import NotFoundError
from minuta.extensions import db
from minuta.mail.errors import MailError, MailErrorCode
from minuta.mail.imap import FetchedMessage, InboxReader, open_inbox
from minuta.mail.messages import parse_message
from minuta.models.mailbox import Mailbox
from minuta.services import mailboxes
from minuta.services.alerts import create_mailbox_alert
from minuta.services.mail_import import ReceivedMail, import_mail
from minuta.services.transactions import WriteTransaction, begin_write

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
READ_TIMEOUT_SECONDS = 60
# Renewed after each batch. It only expires when a worker crashes.
LEASE_DURATION = timedelta(minutes=5)
TRANSIENT_ERROR_CODES = {MailErrorCode.HOST_UNREACHABLE, MailErrorCode.SERVER_ERROR}
TRANSIENT_ERROR_ALERT_DELAY = timedelta(hours=1)
# Providers lock an account that keeps failing to log in.
PERMANENT_ERROR_RETRY_DELAY = timedelta(hours=1)


def schedule_syncs() -> None:
    is_due = or_(Mailbox.retry_at.is_(None), Mailbox.retry_at <= get_current_time())
    owner_ids = db.session.scalars(select(Mailbox.owner_id).where(is_due)).all()
    db.session.commit()
    for owner_id in owner_ids:
        mailboxes.enqueue_sync(owner_id)


def sync_mailbox(owner_id: UUID) -> None:
    """Import the new mail of the user owner_id, unless another worker is already doing that."""
    # The user can disconnect the mailbox or delete the account at any point.
    with suppress(NotFoundError):
        with begin_write(owner_id) as transaction:
            mailbox = mailboxes.find_mailbox(owner_id)
            if mailbox is None or mailbox.is_leased:
                return
            mailbox.is_sync_requested = False
            mailbox.lease_expires_at = transaction.now + LEASE_DURATION
        _MailboxSync(owner_id, mailbox.id, ZoneInfo(transaction.owner.time_zone)).run_sync(mailbox)


@dataclass(frozen=True)
class _MailboxSync:
    """One sync of a leased mailbox. No transaction is open while the IMAP server answers."""

    owner_id: UUID
    mailbox_id: UUID
    time_zone: ZoneInfo

    def run_sync(self, mailbox: Mailbox) -> None:
        # An unexpected exception also releases the lease and shows as a failed sync.
        error_code: MailErrorCode | None = MailErrorCode.SERVER_ERROR
        try:
            self._import_new_mail(mailbox)
            error_code = None
        except MailError as error:
            logger.warning("The sync of mailbox_id=%s failed: %s", self.mailbox_id, error.code)
            error_code = error.code
        finally:
            self._release_lease(error_code)

    def _import_new_mail(self, mailbox: Mailbox) -> None:
        policy = mailboxes.build_connection_policy(READ_TIMEOUT_SECONDS)
        with open_inbox(mailboxes.build_imap_login(mailbox), policy) as reader:
            last_uid = mailbox.last_uid if reader.uid_validity == mailbox.uid_validity else 0
            uids = reader.list_uids(last_uid, mailbox.sync_start_date)
            for index in range(0, len(uids), BATCH_SIZE):
                self._import_batch(reader, uids[index : index + BATCH_SIZE])

    def _import_batch(self, reader: InboxReader, uids: Sequence[int]) -> None:
        messages = reader.fetch_messages(uids)
        batch = [mail for message in messages if (mail := self._parse_message(message))]
        with self._lock_mailbox() as (transaction, mailbox):
            import_mail(transaction, mailbox, batch)
            mailbox.lease_expires_at = transaction.now + LEASE_DURATION
            # A message that the server failed to return is tried again until a later one arrives.
            if messages:
                mailbox.uid_validity, mailbox.last_uid = reader.uid_validity, messages[-1].uid

    def _parse_message(self, message: FetchedMessage) -> ReceivedMail | None:
        try:
            parsed_message = parse_message(message.content, self.time_zone, get_current_time())
        except Exception as error:
            # Anyone can send anything, and no message may block the ones after it.
            logger.warning("Skipped uid=%d after %s", message.uid, type(error).__name__)
            return None
        return ReceivedMail(parsed_message, message.received_at, message.is_read)

    def _release_lease(self, error_code: MailErrorCode | None) -> None:
        with self._lock_mailbox() as (transaction, mailbox):
            mailbox.lease_expires_at = None
            mailbox.error_code = error_code
            if error_code:
                _record_failure(transaction, mailbox)
            else:
                mailbox.last_synced_at = transaction.now
                mailbox.failing_since = mailbox.retry_at = None
        # A request that arrived during this sync found the mailbox leased.
        if mailbox.is_sync_requested:
            mailboxes.enqueue_sync(self.owner_id)

    @contextmanager
    def _lock_mailbox(self) -> Iterator[tuple[WriteTransaction, Mailbox]]:
        with begin_write(self.owner_id) as transaction:
            mailbox = db.session.get(Mailbox, self.mailbox_id)
            if mailbox is None:
                raise NotFoundError("mailbox", self.mailbox_id)
            yield transaction, mailbox


def _record_failure(transaction: WriteTransaction, mailbox: Mailbox) -> None:
    mailbox.failing_since = mailbox.failing_since or transaction.now
    is_transient = mailbox.error_code in TRANSIENT_ERROR_CODES
    mailbox.retry_at = None if is_transient else transaction.now + PERMANENT_ERROR_RETRY_DELAY
    if not is_transient or transaction.now - mailbox.failing_since >= TRANSIENT_ERROR_ALERT_DELAY:
        create_mailbox_alert(transaction, mailbox)
