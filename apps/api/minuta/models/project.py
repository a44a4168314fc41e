from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    EditableRecord,
    RecordType,
    declare_reference,
    require_text,
)


class ProjectStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    DONE = auto()


class Project(EditableRecord):
    __tablename__ = "projects"
    __table_args__ = (require_text("name"),)
    record_type = RecordType.PROJECT

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    company_id: Mapped[UUID | None] = declare_reference("companies")
    due_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")

    @property
    def activity_title(self) -> str:
        return self.name


IS_OPEN_PROJECT = Project.status != ProjectStatus.DONE
