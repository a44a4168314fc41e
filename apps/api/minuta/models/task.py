from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_NOTES_LENGTH,
    MAX_TITLE_LENGTH,
    EditableRecord,
    RecordType,
    declare_reference,
    require_text,
)


class TaskStatus(StrEnum):
    OPEN = auto()
    DONE = auto()


class TaskPriority(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()


class Task(EditableRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        require_text("title"),
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="completed_at"),
        CheckConstraint("due_date IS NULL OR due_at IS NOT NULL", name="due_date_has_due_at"),
    )
    record_type = RecordType.TASK

    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    # Set for a deadline without a time of day. due_at is then 23:59 of that date.
    due_date: Mapped[date | None]
    due_at: Mapped[datetime | None]
    project_id: Mapped[UUID | None] = declare_reference("projects")
    deal_id: Mapped[UUID | None] = declare_reference("deals")
    # Who the task is about.
    contact_id: Mapped[UUID | None] = declare_reference("contacts")
    # Who is responsible. None is the owner.
    assignee_contact_id: Mapped[UUID | None] = declare_reference("contacts")
    source_step_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("next_steps.id", ondelete="SET NULL"), unique=True
    )
    completed_at: Mapped[datetime | None]
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")

    @property
    def activity_title(self) -> str:
        return self.title
