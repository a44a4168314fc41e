"""Ends a bot request with a recording or a failure."""

from zoneinfo import ZoneInfo

from minuta.bot.errors import BotFailure
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from minuta.models.meeting import Meeting
from minuta.services.audio_files import delete_paths_after_commit, resolve_audio_path
from minuta.services.bot_requests import fail_meeting
from minuta.services.lookup import find_record
from minuta.services.meeting_audio import attach_audio
from minuta.services.transactions import WriteTransaction

# A meeting with audio cannot be recorded again, so a silent recording is not attached.
SILENT_FAILURES = {BotFailure.NO_SOUND, BotFailure.EMPTY_ROOM}


def end_request(
    transaction: WriteTransaction, request: BotRequest, failure: BotFailure | None
) -> None:
    """Delete request and process what it recorded, even after an error, or fail its meeting."""
    db.session.delete(request)
    audio_file = resolve_audio_path(request.audio_path)
    has_audio = audio_file.exists() and audio_file.stat().st_size > 0
    if request.joined_at and has_audio and failure not in SILENT_FAILURES:
        # Dates in next steps resolve against recorded_at, in its own offset.
        recorded_at = request.joined_at.astimezone(ZoneInfo(transaction.owner.time_zone))
        attach_audio(transaction, request.meeting_id, request.audio_path, recorded_at)
        return

    delete_paths_after_commit(transaction, [audio_file])
    if meeting := find_record(request.owner_id, Meeting, request.meeting_id):
        fail_meeting(transaction, meeting, failure or BotFailure.NO_SOUND)
