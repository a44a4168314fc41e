"""Saves the next steps that were extracted from a transcript."""

from bisect import bisect_right
from collections.abc import Mapping, Sequence
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select

from minuta.extensions import db
from minuta.models.base import MAX_TITLE_LENGTH
from minuta.models.contact import Contact
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.models.speaker import Speaker, StepAssignment
from minuta.nlp.notes.types import ExtractedStep
from minuta.nlp.text import fold_text
from minuta.services.deletion import delete_record
from minuta.services.links import list_linked_records
from minuta.services.next_steps import create_next_step
from minuta.services.reviews import list_next_steps
from minuta.services.transactions import WriteTransaction
from minuta.speech.types import SpokenSegment

# Two runs of the recognizer can time the start of the same sentence this far apart.
START_TOLERANCE_MS = 500


def is_replaceable(step: NextStep) -> bool:
    """Return whether processing again can delete step. Converted and manual steps are kept."""
    return step.segment_index is not None and step.state is not NextStepState.CONVERTED


def mark_steps_unedited(meeting: Meeting) -> None:
    """Clear the replaceable steps' edit times, so that only a further edit keeps a step."""
    for step in filter(is_replaceable, list_next_steps(meeting.id)):
        step.field_edit_times = {}


def replace_generated_steps(
    transaction: WriteTransaction,
    meeting: Meeting,
    extracted_steps: Sequence[ExtractedStep],
    segments: Sequence[SpokenSegment],
    speaker_by_label: Mapping[str, Speaker],
) -> None:
    kept_steps = _prune_steps(transaction, meeting, segments)
    new_steps = _remove_duplicates(extracted_steps, kept_steps)
    names = {step.assignee_name for step in new_steps if step.assignee_name}
    contact_id_by_name = _match_contacts(meeting, names) if names else {}
    for new_step in new_steps:
        fields = {
            "meeting_id": meeting.id,
            "title": new_step.title[:MAX_TITLE_LENGTH],
            "suggested_due": new_step.due_date,
            "assignee_contact_id": contact_id_by_name.get(new_step.assignee_name or ""),
            "segment_index": new_step.segment_index,
            "start_ms": segments[new_step.segment_index].start_ms,
            "quote": new_step.quote,
        }
        step = create_next_step(transaction, fields)
        if new_step.assignee_speaker:
            speaker = speaker_by_label[new_step.assignee_speaker]
            db.session.flush()
            db.session.add(StepAssignment(step_id=step.id, speaker_id=speaker.id))


def _prune_steps(
    transaction: WriteTransaction, meeting: Meeting, segments: Sequence[SpokenSegment]
) -> list[NextStep]:
    """Delete the unedited replaceable steps, and return the others with indexes into segments."""
    kept_steps = []
    for step in list_next_steps(meeting.id):
        if is_replaceable(step) and not step.field_edit_times:
            delete_record(transaction, step)
            continue
        kept_steps.append(step)
        if step.start_ms is not None:
            step.segment_index = _find_segment_index(segments, step.start_ms)
            transaction.record_change(step)
    return kept_steps


def _find_segment_index(segments: Sequence[SpokenSegment], start_ms: int) -> int:
    next_index = bisect_right(segments, start_ms + START_TOLERANCE_MS, key=attrgetter("start_ms"))
    return max(next_index - 1, 0)


def _remove_duplicates(
    extracted_steps: Sequence[ExtractedStep], kept_steps: Sequence[NextStep]
) -> list[ExtractedStep]:
    """Remove the extracted step that each kept step stands for.

    That is the one with the same title. A step that was renamed, or is in another language,
    stands for one step of its segment, preferably with the same quote.
    """
    extracted_titles = {fold_text(step.title) for step in extracted_steps}
    kept_titles = {fold_text(step.title) for step in kept_steps}
    new_steps = [step for step in extracted_steps if fold_text(step.title) not in kept_titles]
    for kept_step in kept_steps:
        candidates = [step for step in new_steps if step.segment_index == kept_step.segment_index]
        if candidates and fold_text(kept_step.title) not in extracted_titles:
            same_quote_steps = [step for step in candidates if step.quote == kept_step.quote]
            new_steps.remove((same_quote_steps or candidates)[0])
    return new_steps


def _match_contacts(meeting: Meeting, names: set[str]) -> dict[str, UUID]:
    """Map each name that starts exactly one contact's name to that contact.

    Contacts that are linked to meeting take precedence over the others.
    """
    query = select(Contact.id, Contact.full_name).filter_by(owner_id=meeting.owner_id)
    full_names = {row.id: f"{fold_text(row.full_name)} " for row in db.session.execute(query)}
    linked_ids = {record.id for record in list_linked_records(meeting)}
    contact_id_by_name = {}
    for name in names:
        prefix = f"{fold_text(name)} "
        matching_ids = {key for key, value in full_names.items() if value.startswith(prefix)}
        candidate_ids = (matching_ids & linked_ids) or matching_ids
        if len(candidate_ids) == 1:
            contact_id_by_name[name] = candidate_ids.pop()
    return contact_id_by_name
