"""Schedules bots from the database, so that a lost or repeated queue message does no harm."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from minuta.bot.errors import BotFailure
from minuta.clock import get_current_time
from minuta.errors import NotFoundError
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from minuta.models.meeting import Meeting, MeetingStatus
from minuta.services.bot_requests import enqueue_bot
from minuta.services.bot_results import end_request
from minuta.services.transactions import begin_write

# How long a due request waits for a free worker.
QUEUE_TIMEOUT = timedelta(minutes=10)


def dispatch_bots() -> None:
    """End the requests that no worker will complete, and queue those that are due."""
    now = get_current_time()
    is_unclaimed = BotRequest.lease_expires_at.is_(None)
    # The meeting was deleted, or a phone's recording arrived first.
    is_obsolete = Meeting.status.is_distinct_from(MeetingStatus.BOT_REQUESTED)
    # Sending a bot sets updated_at, so a bot that is sent late gets the full timeout.
    is_timed_out = func.greatest(Meeting.starts_at, Meeting.updated_at) < now - QUEUE_TIMEOUT

    _end_requests(BotRequest.lease_expires_at < now, BotFailure.ERROR)
    _end_requests(is_unclaimed & is_obsolete, None)
    _end_requests(is_unclaimed & is_timed_out, BotFailure.LIMIT_REACHED)
    for owner_id, request_id in _list_request_keys(is_unclaimed & (Meeting.starts_at <= now)):
        enqueue_bot(owner_id, request_id)


def _end_requests(condition: ColumnElement[bool], failure: BotFailure | None) -> None:
    for owner_id, request_id in _list_request_keys(condition):
        with suppress(NotFoundError), begin_write(owner_id) as transaction:
            # A worker or the user may have changed the request before the lock was taken.
            if _list_request_keys(condition & (BotRequest.id == request_id)):
                end_request(transaction, db.session.get_one(BotRequest, request_id), failure)


def _list_request_keys(condition: ColumnElement[bool]) -> Sequence[tuple[UUID, UUID]]:
    """Return the owner_id and id of each request that, with its meeting, satisfies condition."""
    query = (
        select(BotRequest.owner_id, BotRequest.id)
        .outerjoin(Meeting, Meeting.id == BotRequest.meeting_id)
        .where(condition)
    )
    return db.session.execute(query).all()
