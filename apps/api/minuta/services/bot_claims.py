"""A worker's exclusive claim on a bot request, held by a lease that each poll renews."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import OperationalError

from minuta.bot.errors import BotFailure, CallLinkError
from minuta.bot.platform import JoinTarget
from minuta.clock import get_current_time
from minuta.config import get_settings
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from minuta.models.meeting import Meeting, MeetingStatus
from minuta.services.audio_files import resolve_audio_path
from minuta.services.bot_requests import BOT_STATUSES, build_join_target
from minuta.services.bot_results import end_request
from minuta.services.lookup import find_record
from minuta.services.meeting_status import change_status
from minuta.services.transactions import WriteTransaction, begin_write

# Longer than starting Chromium and loading the page, during which nothing renews the lease.
LEASE_DURATION = timedelta(minutes=2)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class BotClaim:
    """The BotController of a running bot. It reads the user's changes from the database."""

    request_id: UUID
    owner_id: UUID
    meeting_id: UUID
    call_url: str | None
    target: JoinTarget
    audio_file: Path

    def should_continue(self) -> bool:
        """Renew the lease, and return whether the request and its meeting still need this bot."""
        try:
            db.session.expire_all()
            is_needed = self._renew_lease() and self._find_current_meeting() is not None
            db.session.commit()
        except OperationalError:
            # A call cannot be recorded again, so a database restart must not end it.
            logger.warning("The lease of request_id=%s was not renewed", self.request_id)
            db.session.rollback()
            return True
        return is_needed

    def report_lobby(self) -> None:
        with begin_write(self.owner_id) as transaction:
            meeting = self._find_current_meeting()
            if self._find_request() and meeting:
                meeting.is_bot_in_lobby = True
                transaction.record_change(meeting)

    def report_admission(self) -> bool:
        with begin_write(self.owner_id) as transaction:
            request, meeting = self._find_request(), self._find_current_meeting()
            if request is None or meeting is None:
                return False
            request.joined_at = transaction.now
            return change_status(transaction, meeting, MeetingStatus.BOT_JOINED)

    def save_result(self, failure: BotFailure | None) -> None:
        """End the request, or release it when the meeting changed before the bot joined."""
        with begin_write(self.owner_id) as transaction:
            request = self._find_request()
            if request is None:
                # The user cancelled it, or the dispatcher ended it after its lease expired.
                return
            if request.joined_at or (failure and self._find_current_meeting()):
                end_request(transaction, request, failure)
            else:
                self._release_request(transaction, request)

    def _renew_lease(self) -> bool:
        """Return False when the request was deleted or the user asked to remove the bot."""
        renewed_id = db.session.scalar(
            update(BotRequest)
            .filter_by(id=self.request_id, is_removal_requested=False)
            .values(lease_expires_at=get_current_time() + LEASE_DURATION)
            .returning(BotRequest.id)
        )
        return renewed_id is not None

    def _release_request(self, transaction: WriteTransaction, request: BotRequest) -> None:
        request.lease_expires_at = None
        if meeting := find_record(self.owner_id, Meeting, self.meeting_id):
            meeting.is_bot_in_lobby = False
            transaction.record_change(meeting)

    def _find_request(self) -> BotRequest | None:
        return db.session.get(BotRequest, self.request_id)

    def _find_current_meeting(self) -> Meeting | None:
        """Return the meeting, or None when it no longer needs a bot in the claimed call."""
        meeting = find_record(self.owner_id, Meeting, self.meeting_id)
        if meeting is None or meeting.status not in BOT_STATUSES:
            return None
        is_moved = meeting.call_url != self.call_url or meeting.starts_at > get_current_time()
        # An edit never interrupts a recording.
        return None if is_moved and meeting.status is MeetingStatus.BOT_REQUESTED else meeting


def claim_request(owner_id: UUID, request_id: UUID) -> BotClaim | None:
    """Take the lease, or return None when the request is claimed, not due or cannot be served."""
    with begin_write(owner_id) as transaction:
        request = db.session.get(BotRequest, request_id)
        if request is None or request.lease_expires_at:
            return None
        meeting = find_record(owner_id, Meeting, request.meeting_id)
        if meeting is None or meeting.status is not MeetingStatus.BOT_REQUESTED:
            return None
        if meeting.starts_at > transaction.now:
            return None
        return _claim_due_request(transaction, request, meeting)


def _claim_due_request(
    transaction: WriteTransaction, request: BotRequest, meeting: Meeting
) -> BotClaim | None:
    try:
        target = build_join_target(transaction.owner, meeting)
    except CallLinkError as error:
        end_request(transaction, request, error.failure)
        return None
    if _count_running_bots(request.owner_id) >= get_settings().max_bots_per_user:
        end_request(transaction, request, BotFailure.LIMIT_REACHED)
        return None
    request.lease_expires_at = transaction.now + LEASE_DURATION
    audio_file = resolve_audio_path(request.audio_path)
    return BotClaim(request.id, request.owner_id, meeting.id, meeting.call_url, target, audio_file)


def _count_running_bots(owner_id: UUID) -> int:
    query = select(func.count()).where(
        BotRequest.owner_id == owner_id, BotRequest.lease_expires_at > get_current_time()
    )
    return db.session.execute(query).scalar_one()
