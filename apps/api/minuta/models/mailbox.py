from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.clock import get_current_time
from minuta.mail.connections import TlsMode
from minuta.mail.errors import MailErrorCode
from minuta.models.base import MAX_EMAIL_LENGTH, Base

MAX_HOST_LENGTH = 253


class Mailbox(Base):
    """A user's mail account. Connecting again replaces the row, which ends a running sync."""

    __tablename__ = "mailboxes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    username: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    encrypted_password: Mapped[bytes]
    imap_host: Mapped[str] = mapped_column(String(MAX_HOST_LENGTH))
    imap_port: Mapped[int]
    imap_security: Mapped[TlsMode]
    smtp_host: Mapped[str] = mapped_column(String(MAX_HOST_LENGTH))
    smtp_port: Mapped[int]
    smtp_security: Mapped[TlsMode]

    # Messages received before this date are never imported.
    sync_start_date: Mapped[date]
    # last_uid is meaningful only while the server reports the same uid_validity.
    uid_validity: Mapped[int | None] = mapped_column(BigInteger)
    last_uid: Mapped[int] = mapped_column(BigInteger, default=0)
    is_sync_requested: Mapped[bool] = mapped_column(default=False)
    lease_expires_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]

    # All three are None unless the last sync failed.
    error_code: Mapped[MailErrorCode | None]
    failing_since: Mapped[datetime | None]
    retry_at: Mapped[datetime | None]

    @property
    def is_leased(self) -> bool:
        return self.lease_expires_at is not None and self.lease_expires_at > get_current_time()

    @property
    def is_syncing(self) -> bool:
        return self.is_sync_requested or self.is_leased
