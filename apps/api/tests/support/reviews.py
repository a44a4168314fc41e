"""Creates processed meetings without running the speech pipeline."""

from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from minuta.languages import Language
from minuta.services.audio_files import resolve_audio_path
from minuta.services.meeting_audio import attach_audio
from minuta.services.review_results import build_review_result, save_review_result
from minuta.services.transactions import begin_write
from minuta.speech.types import SpokenSegment

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"
# Synthesized speech: "I will send the revised proposal on Friday".
PROPOSAL_AAC = (FIXTURE_DIRECTORY / "proposal.aac").read_bytes()
LINE_DURATION_MS = 5000


def create_ready_meeting(app, client, lines, **meeting_fields):
    """Return a ready meeting, recorded at its startsAt, with lines of (speaker number, text)."""
    meeting = client.create_meeting(**meeting_fields)
    recorded_at = datetime.fromisoformat(meeting["startsAt"])
    segments = [
        SpokenSegment(number, index * LINE_DURATION_MS, (index + 1) * LINE_DURATION_MS, text)
        for index, (number, text) in enumerate(lines)
    ]
    result = build_review_result(segments, Language(meeting["language"] or "en"), recorded_at, None)
    with app.app_context(), begin_write(client.user_id) as transaction:
        audio_path = _store_audio(client.user_id)
        stored_meeting = attach_audio(transaction, UUID(meeting["id"]), audio_path, recorded_at)
        stored_meeting.audio_duration_ms = len(lines) * LINE_DURATION_MS
        save_review_result(transaction, stored_meeting, result)
    return get_meeting(client, meeting)


def get_meeting(client, meeting):
    return client.get(f"/meetings/{meeting['id']}").json


def get_review(client, meeting):
    return client.get(f"/meetings/{meeting['id']}/review").json


def list_segments(client, meeting):
    return get_review(client, meeting)["transcript"]["segments"]


def list_steps(client, meeting):
    return get_review(client, meeting)["nextSteps"]


def _store_audio(owner_id):
    audio_path = f"{owner_id}/{uuid4()}.aac"
    file = resolve_audio_path(audio_path)
    file.parent.mkdir(parents=True, exist_ok=True)
    file.write_bytes(PROPOSAL_AAC)
    return audio_path
