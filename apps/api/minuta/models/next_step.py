from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_TITLE_LENGTH,
    EditableRecord,
    RecordType,
    declare_parent,
    declare_reference,
    require_text,
)


class NextStepState(StrEnum):
    PENDING = auto()
    CONVERTED = auto()
    DISMISSED = auto()


class NextStep(EditableRecord):
    __tablename__ = "next_steps"
    __table_args__ = (require_text("title"),)
    record_type = RecordType.NEXT_STEP

    meeting_id: Mapped[UUID] = declare_parent("meetings")
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    suggested_due: Mapped[date | None]
    assignee_contact_id: Mapped[UUID | None] = declare_reference("contacts")
    state: Mapped[NextStepState] = mapped_column(default=NextStepState.PENDING)
    # The transcript segment that the step came from. All three are None for a manual step.
    segment_index: Mapped[int | None]
    start_ms: Mapped[int | None]
    quote: Mapped[str | None]
