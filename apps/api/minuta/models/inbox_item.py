from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, composite, mapped_column, validates

from minuta.mail.invitations import Invitation
from minuta.mail.linking import LinkReason
from minuta.models.base import MAX_NOTES_LENGTH, EditableRecord, RecordType, declare_reference

MAX_SENDER_LENGTH = 254
MAX_SUBJECT_LENGTH = 500
MAX_SNIPPET_LENGTH = 300


class InboxItemKind(StrEnum):
    EMAIL = auto()
    ALERT = auto()


class LinkedType(StrEnum):
    PROJECT = auto()
    DEAL = auto()


class AlertType(StrEnum):
    NOTES_READY = auto()
    MEETING_FAILED = auto()
    DEAL_OVERDUE = auto()
    MAILBOX_ATTENTION = auto()


class InboxItem(EditableRecord):
    __tablename__ = "inbox_items"
    __table_args__ = (
        CheckConstraint("project_id IS NULL OR deal_id IS NULL", name="one_link"),
        CheckConstraint("link_confidence BETWEEN 0 AND 1", name="link_confidence"),
        Index(None, "thread_message_ids", postgresql_using="gin"),
        Index(None, "owner_id", "sender_address", postgresql_where=text("is_link_confirmed")),
    )
    record_type = RecordType.INBOX_ITEM

    kind: Mapped[InboxItemKind] = mapped_column(default=InboxItemKind.EMAIL)
    # What a list shows: the sender's name, or the address when there is no name.
    sender: Mapped[str] = mapped_column(String(MAX_SENDER_LENGTH))
    sender_name: Mapped[str | None] = mapped_column(String(MAX_SENDER_LENGTH))
    sender_address: Mapped[str | None] = mapped_column(String(MAX_SENDER_LENGTH))
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH), default="")
    snippet: Mapped[str] = mapped_column(String(MAX_SNIPPET_LENGTH), default="")
    body: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="", deferred=True)
    received_at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    # The Message-IDs that this message refers to, followed by its own.
    thread_message_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)

    project_id: Mapped[UUID | None] = declare_reference("projects")
    deal_id: Mapped[UUID | None] = declare_reference("deals")
    link_confidence: Mapped[float] = mapped_column(default=0.0)
    link_reason: Mapped[LinkReason | None]
    # The user accepted, chose or removed the link. An alert's link is certain, so it starts true.
    is_link_confirmed: Mapped[bool] = mapped_column(default=False)
    # The most likely projects and deals, best first. They may have been deleted since.
    link_candidate_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    alert_type: Mapped[AlertType | None]
    meeting_id: Mapped[UUID | None] = declare_reference("meetings")
    invitation: Mapped[Invitation | None] = composite(
        mapped_column("invitation_title", nullable=True),
        mapped_column("invitation_starts_at", nullable=True),
        mapped_column("invitation_duration_min", nullable=True),
        mapped_column("invitation_is_all_day", nullable=True),
        mapped_column("invitation_call_url", nullable=True),
        mapped_column("invitation_location", nullable=True),
    )

    @property
    def linked_id(self) -> UUID | None:
        return self.project_id or self.deal_id

    @property
    def linked_type(self) -> LinkedType | None:
        if self.project_id:
            return LinkedType.PROJECT
        return LinkedType.DEAL if self.deal_id else None

    @validates("project_id", "deal_id")
    def _reset_link_details(self, field_name: str, record_id: UUID | None) -> UUID | None:
        """Keep the link's details in step when a deletion clears only the foreign key."""
        if record_id is None and getattr(self, field_name) is not None:
            self.link_confidence = 0.0
            self.link_reason = None
            self.is_link_confirmed = False
        return record_id
