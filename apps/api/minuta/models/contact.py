from uuid import UUID

from sqlalchemy import CheckConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    EditableRecord,
    RecordType,
    declare_reference,
    require_text,
)


class Contact(EditableRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        require_text("full_name"),
        CheckConstraint("email LIKE '_%@_%'", name="email_format"),
        CheckConstraint("phone ~ '^[+][1-9][0-9]{1,14}$'", name="phone_e164"),
    )
    record_type = RecordType.CONTACT

    full_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH))
    phone: Mapped[str | None]
    company_id: Mapped[UUID | None] = declare_reference("companies")
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")

    @property
    def activity_title(self) -> str:
        return self.full_name
