"""Builds a meeting's review from the fixed script, with the real summary and next-step code."""

from dataclasses import asdict
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.memory.store import Account
from dev.speech.fixed import SCRIPTS
from minuta.clock import get_current_time
from minuta.languages import Language
from minuta.models.meeting import Meeting, MeetingStatus
from minuta.models.next_step import NextStep
from minuta.models.speaker import Speaker
from minuta.models.summary import Summary
from minuta.services.review_results import ReviewResult, build_review_result
from minuta.services.reviews import ReviewSegment, ReviewTranscript, format_speaker_label
from minuta.speech.types import SpokenSegment

LINE_DURATION_MS = 5000


def save_fixed_review(account: Account, meeting: Meeting) -> None:
    """Make meeting ready, unless it already is."""
    if meeting.status is MeetingStatus.READY:
        return
    language = meeting.language or Language.EN
    segments = [
        SpokenSegment(index % 2 + 1, index * LINE_DURATION_MS, (index + 1) * LINE_DURATION_MS, text)
        for index, text in enumerate(SCRIPTS[language])
    ]
    recorded_at = get_current_time().astimezone(ZoneInfo(account.user.time_zone))
    result = build_review_result(segments, language, recorded_at, account.user.region)
    _save_transcript(account, meeting, result)
    _save_notes(account, meeting, result)
    meeting_fields = {
        "status": MeetingStatus.READY,
        "transcript_revision": 1,
        # The file does not exist, but the app offers to record any meeting without audioPath.
        "audio_path": "fixed.aac",
        "audio_duration_ms": segments[-1].end_ms,
    }
    account.update_record(meeting, meeting_fields)
    account.emit_event("meeting.status", {"id": str(meeting.id), "status": meeting.status})


def _save_transcript(account: Account, meeting: Meeting, result: ReviewResult) -> None:
    speakers = {
        number: account.create_record(Speaker, {"meeting_id": meeting.id, "number": number})
        for number in {segment.speaker_number for segment in result.segments}
    }
    segments = [
        ReviewSegment(
            index=index,
            speaker=format_speaker_label(segment.speaker_number, account.user.locale),
            speaker_id=speakers[segment.speaker_number].id,
            start_ms=segment.start_ms,
            end_ms=segment.end_ms,
            text=segment.text,
        )
        for index, segment in enumerate(result.segments)
    ]
    account.transcripts_by_meeting_id[meeting.id] = ReviewTranscript(
        id=uuid4(), revision=1, language=result.language, segments=segments
    )


def _save_notes(account: Account, meeting: Meeting, result: ReviewResult) -> None:
    lines = [
        {**asdict(line), "start_ms": result.segments[line.segment_index].start_ms}
        for line in result.notes.summary_lines
    ]
    summary_fields = {"meeting_id": meeting.id, "text": result.notes.summary_text, "lines": lines}
    account.create_record(Summary, summary_fields)
    for step in result.notes.steps:
        step_fields = {
            "meeting_id": meeting.id,
            "title": step.title,
            "suggested_due": step.due_date,
            "segment_index": step.segment_index,
            "start_ms": result.segments[step.segment_index].start_ms,
            "quote": step.quote,
        }
        account.create_record(NextStep, step_fields)
