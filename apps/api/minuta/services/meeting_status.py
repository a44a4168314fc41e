"""The state machine of Meeting.status. It, and never an edit's time, decides the status."""

from functools import partial

from minuta.models.activity import ActivityVerb
from minuta.models.meeting import FailureReason, Meeting, MeetingStatus
from minuta.services.alerts import create_meeting_failed_alert, create_notes_ready_alert
from minuta.services.events import emit_meeting_status
from minuta.services.transactions import WriteTransaction

TRANSITIONS_WITHOUT_AUDIO = {
    MeetingStatus.SCHEDULED: {MeetingStatus.RECORDING, MeetingStatus.BOT_REQUESTED},
    MeetingStatus.FAILED: {MeetingStatus.RECORDING, MeetingStatus.BOT_REQUESTED},
    MeetingStatus.RECORDING: {MeetingStatus.SCHEDULED},
    MeetingStatus.BOT_REQUESTED: {
        MeetingStatus.SCHEDULED,
        MeetingStatus.BOT_JOINED,
        MeetingStatus.FAILED,
    },
    MeetingStatus.BOT_JOINED: {MeetingStatus.FAILED},
}


def is_transition_allowed(meeting: Meeting, status: MeetingStatus) -> bool:
    if meeting.audio_path is None:
        return status in TRANSITIONS_WITHOUT_AUDIO.get(meeting.status, set())
    if meeting.status is MeetingStatus.PROCESSING:
        return status in {MeetingStatus.READY, MeetingStatus.FAILED}
    return status is MeetingStatus.PROCESSING


def change_status(
    transaction: WriteTransaction,
    meeting: Meeting,
    status: MeetingStatus,
    failure_reason: FailureReason | None = None,
) -> bool:
    """Move meeting to status and return True, or return False if that is not allowed."""
    if not is_transition_allowed(meeting, status):
        return False
    meeting.status = status
    meeting.failure_reason = failure_reason
    meeting.is_bot_in_lobby = False
    meeting.processing_percent = 0 if status is MeetingStatus.PROCESSING else None
    verb = ActivityVerb.COMPLETED if status is MeetingStatus.READY else None
    transaction.record_change(meeting, verb)
    transaction.run_after_commit(partial(emit_meeting_status, meeting))
    if status is MeetingStatus.READY:
        create_notes_ready_alert(transaction, meeting)
    elif status is MeetingStatus.FAILED:
        create_meeting_failed_alert(transaction, meeting)
    return True
