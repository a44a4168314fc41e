"""Sends, cancels and removes a meeting's bot. bot_runs.py has the worker's side."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, update

from minuta.adapters import get_adapters
from minuta.bot.errors import BotFailure, CallLinkError
from minuta.bot.names import build_bot_name
from minuta.bot.platform import JoinTarget, parse_https_link, resolve_join_target
from minuta.errors import ConflictError, FieldError
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from minuta.models.meeting import FailureReason, Meeting, MeetingStatus
from minuta.models.user import User
from minuta.services.job_queue import enqueue_job
from minuta.services.meeting_status import change_status
from minuta.services.transactions import WriteTransaction

MAX_MEETING_AGE_HOURS = 24
BOT_STATUSES = {MeetingStatus.BOT_REQUESTED, MeetingStatus.BOT_JOINED}


def request_bot(transaction: WriteTransaction, meeting: Meeting) -> None:
    """Schedule a bot unless meeting has one. A link that no bot can join fails the meeting."""
    if meeting.status in BOT_STATUSES:
        return
    validate_bot_request(transaction, meeting)
    if not change_status(transaction, meeting, MeetingStatus.BOT_REQUESTED):
        raise ConflictError(
            "bot_not_allowed",
            f"meeting id={meeting.id} with status={meeting.status} is recording or has audio",
        )
    try:
        build_join_target(transaction.owner, meeting)
    except CallLinkError as error:
        fail_meeting(transaction, meeting, error.failure)
        return

    request = BotRequest(id=uuid4(), owner_id=meeting.owner_id, meeting_id=meeting.id)
    db.session.add(request)
    if meeting.starts_at <= transaction.now:
        transaction.run_after_commit(partial(enqueue_bot, request.owner_id, request.id))


def stop_bot(transaction: WriteTransaction, meeting: Meeting) -> None:
    """Cancel a bot that has not joined, or make one that has joined leave with its recording."""
    if meeting.status is MeetingStatus.BOT_REQUESTED:
        db.session.execute(delete(BotRequest).filter_by(meeting_id=meeting.id))
        change_status(transaction, meeting, MeetingStatus.SCHEDULED)
    elif meeting.status is MeetingStatus.BOT_JOINED:
        db.session.execute(
            update(BotRequest).filter_by(meeting_id=meeting.id).values(is_removal_requested=True)
        )


def enqueue_bot(owner_id: UUID, request_id: UUID) -> None:
    enqueue_job("bots.run_bot", str(owner_id), str(request_id))


def build_join_target(owner: User, meeting: Meeting) -> JoinTarget:
    """Return the URL and name with which owner's bot joins meeting, or raise CallLinkError."""
    bot_name = build_bot_name(owner.display_name, owner.locale)
    return resolve_join_target(get_adapters().call_platforms, meeting.call_url or "", bot_name)


def fail_meeting(transaction: WriteTransaction, meeting: Meeting, failure: BotFailure) -> None:
    # A phone's upload may have arrived meanwhile, and its processing must not be failed.
    if meeting.status in BOT_STATUSES:
        change_status(transaction, meeting, MeetingStatus.FAILED, FailureReason(failure))


def validate_bot_request(transaction: WriteTransaction, meeting: Meeting) -> None:
    if not meeting.call_url:
        raise FieldError("callUrl", "required", "a bot needs a call link")
    if parse_https_link(meeting.call_url) is None:
        raise FieldError("callUrl", "https_required", "must be an https URL")
    if transaction.now - meeting.starts_at > timedelta(hours=MAX_MEETING_AGE_HOURS):
        raise FieldError(
            "startsAt", "too_old", f"must be at most {MAX_MEETING_AGE_HOURS} hours in the past"
        )
