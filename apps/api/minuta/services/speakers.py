"""Names and merges the speakers of a meeting."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from minuta.errors import FieldError
from minuta.extensions import db
from minuta.models.contact import Contact
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.models.speaker import Speaker, StepAssignment
from minuta.services.corrections import increment_transcript_revision, refuse_while_processing
from minuta.services.links import link_records
from minuta.services.records import Fields, get_edit_time, update_record
from minuta.services.references import get_referenced_record
from minuta.services.reviews import list_merge_chain, list_speakers, resolve_speaker
from minuta.services.transactions import WriteTransaction


class Identity(NamedTuple):
    contact_id: UUID | None
    is_owner: bool


UNNAMED = Identity(contact_id=None, is_owner=False)


def update_speaker(transaction: WriteTransaction, speaker: Speaker, fields: Fields) -> Speaker:
    """Name or merge speaker. Only a change has side effects, so a replay has none."""
    meeting = db.session.get_one(Meeting, speaker.meeting_id)
    refuse_while_processing(meeting)
    previous_identities = {other: _resolve_identity(other) for other in list_speakers(meeting.id)}
    previous_version = speaker.version

    update_record(transaction, speaker, _complete_identity(_check_merge(speaker, fields)))
    if speaker.version == previous_version:
        return speaker

    if fields.get("merged_into_id"):
        _copy_name_to_target(transaction, speaker, get_edit_time(transaction, fields))
    for other, previous_identity in previous_identities.items():
        if _resolve_identity(other) != previous_identity:
            _apply_identity(transaction, meeting, other)
    increment_transcript_revision(transaction, meeting)
    return speaker


def _resolve_identity(speaker: Speaker) -> Identity:
    target = resolve_speaker(speaker)
    return Identity(target.contact_id, target.is_owner)


def _complete_identity(fields: Fields) -> Fields:
    """Write contact_id and is_owner together, so that two edits cannot combine into both."""
    has_identity = any(name in fields for name in Identity._fields)
    return {**UNNAMED._asdict(), **fields} if has_identity else fields


def _check_merge(speaker: Speaker, fields: Fields) -> Fields:
    target_id = fields.get("merged_into_id")
    if target_id is None:
        return fields
    target = get_referenced_record(speaker.owner_id, Speaker, target_id, "merged_into_id")
    if target is speaker or target.meeting_id != speaker.meeting_id:
        raise FieldError("mergedIntoId", "invalid", "must be another speaker of the same meeting")
    if speaker in list_merge_chain(target):
        # Another device merged the two in the opposite direction, so they are already one.
        return {name: value for name, value in fields.items() if name != "merged_into_id"}
    return fields


def _copy_name_to_target(
    transaction: WriteTransaction, speaker: Speaker, edited_at: datetime
) -> None:
    """Keep the name of speaker when it was merged into an unnamed speaker."""
    identity = Identity(speaker.contact_id, speaker.is_owner)
    if identity != UNNAMED and _resolve_identity(speaker) == UNNAMED:
        fields = {**identity._asdict(), "updated_at": edited_at}
        update_record(transaction, resolve_speaker(speaker), fields)


def _apply_identity(transaction: WriteTransaction, meeting: Meeting, speaker: Speaker) -> None:
    """Link the speaker's contact to meeting, and suggest it for the speaker's pending steps."""
    contact_id = _resolve_identity(speaker).contact_id
    if contact_id:
        link_records(transaction, meeting, db.session.get_one(Contact, contact_id))
    pending_steps = db.session.scalars(
        select(NextStep)
        .join(StepAssignment)
        .where(StepAssignment.speaker_id == speaker.id, NextStep.state == NextStepState.PENDING)
    )
    for step in pending_steps.all():
        # A suggestion records no edit time, so the user's choice wins whenever it arrives.
        is_chosen_by_user = "assignee_contact_id" in step.field_edit_times
        if not is_chosen_by_user and step.assignee_contact_id != contact_id:
            step.assignee_contact_id = contact_id
            transaction.record_change(step)
