from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    EditableRecord,
    RecordType,
    require_text,
)


class Company(EditableRecord):
    __tablename__ = "companies"
    __table_args__ = (require_text("name"),)
    record_type = RecordType.COMPANY

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    domain: Mapped[str | None]
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")

    @property
    def activity_title(self) -> str:
        return self.name
