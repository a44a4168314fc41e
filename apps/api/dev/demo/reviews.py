"""The demo account's recorded meetings. Their notes are generated, and their audio is silent."""

import wave
from uuid import UUID, uuid4

from dev.demo.agenda import create_customer_meeting
from dev.demo.clock import DemoClock
from dev.demo.customers import Customer, Customers
from dev.demo.transcripts import OWNER, PILOT_KICKOFF, PRICING_CALL, DemoTranscript
from minuta.models.meeting import Meeting
from minuta.models.user import User
from minuta.services.audio_files import resolve_audio_path
from minuta.services.meeting_audio import attach_audio
from minuta.services.records import Fields
from minuta.services.review_results import build_review_result, save_review_result
from minuta.services.reviews import list_speakers
from minuta.services.speakers import update_speaker
from minuta.services.transactions import WriteTransaction, begin_write
from minuta.speech.types import SpokenSegment

LINE_DURATION_MS = 8000
SAMPLE_RATE = 8000
SAMPLE_WIDTH_BYTES = 2


def create_ready_meetings(user: User, clock: DemoClock, customers: Customers) -> None:
    _create_ready_meeting(user, clock, customers.rio, PILOT_KICKOFF)
    _create_ready_meeting(user, clock, customers.alder, PRICING_CALL)


def _create_ready_meeting(
    user: User, clock: DemoClock, customer: Customer, transcript: DemoTranscript
) -> None:
    starts_at = clock.get_time(transcript.day_offset, 14)
    segments = [
        SpokenSegment(
            speaker_number, index * LINE_DURATION_MS, (index + 1) * LINE_DURATION_MS, text
        )
        for index, (speaker_number, text) in enumerate(transcript.lines)
    ]
    duration_ms = segments[-1].end_ms
    result = build_review_result(segments, transcript.language, starts_at, user.region)
    audio_path = _write_silent_audio(user.id, duration_ms)
    fields = {"title": transcript.title, "starts_at": starts_at, "language": transcript.language}
    with begin_write(user.id) as transaction:
        # This dates the meeting's activity and alert to its end.
        transaction.now = clock.get_time(transcript.day_offset, 14, 30)
        meeting = create_customer_meeting(transaction, clock, customer, fields)
        attach_audio(transaction, meeting.id, audio_path, starts_at)
        meeting.audio_duration_ms = duration_ms
        save_review_result(transaction, meeting, result)
        _name_speakers(transaction, meeting, customer)


def _name_speakers(transaction: WriteTransaction, meeting: Meeting, customer: Customer) -> None:
    for speaker in list_speakers(meeting.id):
        identity: Fields = (
            {"is_owner": True} if speaker.number == OWNER else {"contact_id": customer.contact.id}
        )
        update_speaker(transaction, speaker, identity)


def _write_silent_audio(owner_id: UUID, duration_ms: int) -> str:
    """Write a WAV file, and return its audio_path."""
    audio_path = f"{owner_id}/{uuid4()}.wav"
    file = resolve_audio_path(audio_path)
    file.parent.mkdir(parents=True, exist_ok=True)
    with wave.open(str(file), "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(SAMPLE_WIDTH_BYTES)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(bytes(duration_ms * SAMPLE_RATE // 1000 * SAMPLE_WIDTH_BYTES))
    return audio_path
