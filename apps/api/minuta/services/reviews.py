"""Reads the review of a meeting: its transcript, summary and next steps."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from minuta.extensions import db
from minuta.languages import Language
from minuta.models.contact import Contact
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep
from minuta.models.speaker import Speaker
from minuta.models.summary import Summary
from minuta.models.transcript import Transcript, TranscriptSegment
from minuta.models.user import User
from minuta.services.lookup import get_record
from minuta.translations import load_translations


@dataclass(frozen=True)
class ReviewSegment:
    index: int
    speaker: str
    speaker_id: UUID
    start_ms: int
    end_ms: int
    text: str


@dataclass(frozen=True)
class ReviewTranscript:
    id: UUID
    revision: int
    language: Language
    segments: list[ReviewSegment]


@dataclass(frozen=True)
class Review:
    """transcript and summary are None until processing first succeeds."""

    transcript: ReviewTranscript | None
    summary: Summary | None
    next_steps: Sequence[NextStep]


def get_review(owner_id: UUID, meeting_id: UUID) -> Review:
    meeting = get_record(owner_id, Meeting, meeting_id)
    return Review(_load_transcript(meeting), find_summary(meeting_id), list_next_steps(meeting_id))


def find_transcript(meeting_id: UUID) -> Transcript | None:
    return db.session.scalar(select(Transcript).filter_by(meeting_id=meeting_id))


def find_summary(meeting_id: UUID) -> Summary | None:
    return db.session.scalar(select(Summary).filter_by(meeting_id=meeting_id))


def list_next_steps(meeting_id: UUID) -> Sequence[NextStep]:
    """Return the steps in the order in which they were said, and then the manual ones."""
    query = select(NextStep).filter_by(meeting_id=meeting_id)
    order = (NextStep.start_ms, NextStep.created_at, NextStep.id)
    return db.session.scalars(query.order_by(*order)).all()


def list_speakers(meeting_id: UUID) -> Sequence[Speaker]:
    return db.session.scalars(select(Speaker).filter_by(meeting_id=meeting_id)).all()


def resolve_speaker(speaker: Speaker) -> Speaker:
    """Return the speaker at the end of the merges that start at speaker."""
    return list_merge_chain(speaker)[-1]


def list_merge_chain(speaker: Speaker) -> list[Speaker]:
    chain = [speaker]
    while merged_into_id := chain[-1].merged_into_id:
        chain.append(db.session.get_one(Speaker, merged_into_id))
    return chain


def format_speaker_label(number: int, language: Language) -> str:
    return load_translations(language)["meetings"]["speaker_label"].format(number=number)


def _load_transcript(meeting: Meeting) -> ReviewTranscript | None:
    transcript = find_transcript(meeting.id)
    if transcript is None:
        return None
    return ReviewTranscript(
        transcript.id, meeting.transcript_revision, transcript.language, _list_segments(meeting.id)
    )


def _list_segments(meeting_id: UUID) -> list[ReviewSegment]:
    rows = db.session.execute(
        select(TranscriptSegment, Speaker)
        .join(Speaker, Speaker.id == TranscriptSegment.speaker_id)
        .where(TranscriptSegment.meeting_id == meeting_id)
        .order_by(TranscriptSegment.segment_index)
    ).all()
    speakers = {speaker for _, speaker in rows}
    names = {speaker: _get_speaker_name(resolve_speaker(speaker)) for speaker in speakers}
    return [
        ReviewSegment(
            index=segment.segment_index,
            speaker=names[speaker],
            speaker_id=resolve_speaker(speaker).id,
            start_ms=segment.start_ms,
            end_ms=segment.end_ms,
            text=segment.text,
        )
        for segment, speaker in rows
    ]


def _get_speaker_name(speaker: Speaker) -> str:
    if speaker.contact_id:
        return db.session.get_one(Contact, speaker.contact_id).full_name
    owner = db.session.get_one(User, speaker.owner_id)
    if speaker.is_owner:
        return owner.display_name
    return format_speaker_label(speaker.number, owner.locale)
