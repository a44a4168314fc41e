from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import Base, EditableRecord, RecordType, declare_parent, declare_reference


class Speaker(EditableRecord):
    """One voice in a meeting's transcript."""

    __tablename__ = "speakers"
    __table_args__ = (CheckConstraint("NOT is_owner OR contact_id IS NULL", name="one_identity"),)
    record_type = RecordType.SPEAKER

    meeting_id: Mapped[UUID] = declare_parent("meetings")
    # From 1, in order of first appearance.
    number: Mapped[int]
    contact_id: Mapped[UUID | None] = declare_reference("contacts")
    is_owner: Mapped[bool] = mapped_column(default=False)
    # Segments keep their original speaker_id, so a merge can be undone.
    merged_into_id: Mapped[UUID | None] = declare_reference("speakers")


class StepAssignment(Base):
    """The speaker who committed to a next step."""

    __tablename__ = "step_assignments"

    step_id: Mapped[UUID] = mapped_column(
        ForeignKey("next_steps.id", ondelete="CASCADE"), primary_key=True
    )
    speaker_id: Mapped[UUID] = declare_parent("speakers")
