"""Saves the result of processing as a meeting's review."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete

from minuta.extensions import db
from minuta.languages import Language
from minuta.models.meeting import Meeting
from minuta.models.speaker import Speaker
from minuta.models.summary import StoredSummaryLine, Summary
from minuta.models.transcript import Transcript, TranscriptSegment
from minuta.nlp.notes.generation import generate_notes
from minuta.nlp.notes.types import MeetingNotes, Segment
from minuta.services.deletion import delete_record
from minuta.services.generated_steps import replace_generated_steps
from minuta.services.processing_jobs import end_processing
from minuta.services.records import create_record
from minuta.services.reviews import find_summary, list_speakers
from minuta.services.transactions import WriteTransaction
from minuta.speech.types import SpokenSegment


@dataclass(frozen=True)
class ReviewResult:
    language: Language
    segments: Sequence[SpokenSegment]
    # Its speaker labels are the segments' speaker numbers as text.
    notes: MeetingNotes


def build_review_result(
    segments: Sequence[SpokenSegment], language: Language, recorded_at: datetime, region: str | None
) -> ReviewResult:
    """Generate the notes for segments. This is slow, so call it before begin_write."""
    note_segments = [Segment(str(segment.speaker_number), segment.text) for segment in segments]
    notes = generate_notes(note_segments, language, recorded_at, region)
    return ReviewResult(language, segments, notes)


def save_review_result(
    transaction: WriteTransaction, meeting: Meeting, result: ReviewResult
) -> None:
    """Replace the review of meeting, which must be processing, and make the meeting ready."""
    speaker_by_label = _replace_speakers(transaction, meeting, result.segments)
    _replace_transcript(transaction, meeting, result, speaker_by_label)
    _save_summary(transaction, meeting, result)
    replace_generated_steps(
        transaction, meeting, result.notes.steps, result.segments, speaker_by_label
    )
    meeting.transcript_revision += 1
    end_processing(transaction, meeting)


def _replace_speakers(
    transaction: WriteTransaction, meeting: Meeting, segments: Sequence[SpokenSegment]
) -> dict[str, Speaker]:
    # Deleting a speaker cascades to its segments.
    for speaker in list_speakers(meeting.id):
        delete_record(transaction, speaker)
    speakers = [
        create_record(transaction, Speaker, {"meeting_id": meeting.id, "number": number})
        for number in sorted({segment.speaker_number for segment in segments})
    ]
    db.session.flush()
    return {str(speaker.number): speaker for speaker in speakers}


def _replace_transcript(
    transaction: WriteTransaction,
    meeting: Meeting,
    result: ReviewResult,
    speaker_by_label: Mapping[str, Speaker],
) -> None:
    db.session.execute(delete(Transcript).filter_by(meeting_id=meeting.id))
    db.session.add(
        Transcript(meeting_id=meeting.id, language=result.language, created_at=transaction.now)
    )
    db.session.add_all(
        TranscriptSegment(
            meeting_id=meeting.id,
            segment_index=index,
            owner_id=meeting.owner_id,
            speaker_id=speaker_by_label[str(segment.speaker_number)].id,
            start_ms=segment.start_ms,
            end_ms=segment.end_ms,
            text=segment.text,
        )
        for index, segment in enumerate(result.segments)
    )


def _save_summary(transaction: WriteTransaction, meeting: Meeting, result: ReviewResult) -> None:
    summary = find_summary(meeting.id) or Summary(meeting_id=meeting.id)
    summary.text = result.notes.summary_text
    summary.lines = [
        StoredSummaryLine(
            kind=line.kind,
            text=line.text,
            segment_index=line.segment_index,
            start_ms=result.segments[line.segment_index].start_ms,
        )
        for line in result.notes.summary_lines
    ]
    summary.generated_at = transaction.now
    transaction.record_change(summary)
