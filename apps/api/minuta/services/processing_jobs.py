"""The queue of processing jobs and their leases.

The queue is the processing_jobs table. A Celery message only tells a worker to claim the next
job, so a lost or repeated message loses and repeats no work.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from threading import Event, Thread
from uuid import UUID

from sqlalchemy import Engine, Update, delete, func, select, update
from sqlalchemy.exc import OperationalError

from minuta.clock import get_current_time
from minuta.errors import NotFoundError
from minuta.extensions import db
from minuta.models.meeting import FailureReason, Meeting, MeetingStatus
from minuta.models.processing import ProcessingJob, ProcessingStage, ProcessingState
from minuta.services.audio_files import delete_paths_after_commit, list_parts_directories
from minuta.services.generated_steps import mark_steps_unedited
from minuta.services.job_queue import enqueue_job
from minuta.services.meeting_status import change_status
from minuta.services.transactions import WriteTransaction, begin_write

RUN_JOB_TASK = "meetings.run_next_job"
LEASE_DURATION = timedelta(seconds=60)
LEASE_RENEWAL_INTERVAL = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 3
# Bounds the messages that accumulate while no worker is running.
MAX_REQUEUED_MESSAGES = 16

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Attempt:
    job_id: UUID
    number: int
    stage: ProcessingStage
    owner_id: UUID
    meeting_id: UUID


class StaleAttemptError(Exception):
    """The attempt's job was given to another worker, or was deleted."""


def start_processing(transaction: WriteTransaction, meeting: Meeting) -> None:
    """Queue the first job. The result replaces the step edits made so far, but no later ones."""
    mark_steps_unedited(meeting)
    change_status(transaction, meeting, MeetingStatus.PROCESSING)
    add_job(transaction, meeting, ProcessingStage.SPLIT)


def end_processing(
    transaction: WriteTransaction, meeting: Meeting, failure_reason: FailureReason | None = None
) -> None:
    """Make meeting ready, or failed with failure_reason, and delete its jobs and their files."""
    db.session.execute(delete(ProcessingJob).filter_by(meeting_id=meeting.id))
    delete_paths_after_commit(transaction, list_parts_directories(meeting))
    status = MeetingStatus.FAILED if failure_reason else MeetingStatus.READY
    change_status(transaction, meeting, status, failure_reason)


def add_job(
    transaction: WriteTransaction, meeting: Meeting, stage: ProcessingStage, start_ms: int = 0
) -> ProcessingJob:
    """Queue a job for the audio that begins at start_ms.

    The job is due start_ms from now. A short meeting therefore precedes the later parts of a
    long one, and no part is postponed indefinitely.
    """
    job = ProcessingJob(
        owner_id=meeting.owner_id,
        meeting_id=meeting.id,
        stage=stage,
        due_at=transaction.now + timedelta(milliseconds=start_ms),
    )
    db.session.add(job)
    db.session.flush()
    transaction.run_after_commit(partial(enqueue_job, RUN_JOB_TASK))
    return job


def claim_next_job() -> Attempt | None:
    job = db.session.scalar(
        select(ProcessingJob)
        .filter_by(state=ProcessingState.PENDING)
        .order_by(ProcessingJob.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if job is None:
        return None
    job.state = ProcessingState.RUNNING
    job.attempt_count += 1
    job.lease_expires_at = get_current_time() + LEASE_DURATION
    db.session.commit()
    return _get_current_attempt(job)


@contextmanager
def hold_lease(attempt: Attempt) -> Iterator[None]:
    """Renew the lease from a thread, because one call to a model can outlast LEASE_DURATION."""
    stop_event = Event()
    thread = Thread(target=_renew_lease, args=(db.engine, attempt, stop_event), daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


@contextmanager
def finish_attempt(attempt: Attempt) -> Iterator[tuple[WriteTransaction, Meeting]]:
    """Begin the transaction that saves the result of attempt, or raise StaleAttemptError."""
    try:
        with begin_write(attempt.owner_id) as transaction:
            statement = _build_job_update(attempt).values(state=ProcessingState.DONE)
            if db.session.scalar(statement.returning(ProcessingJob.id)) is None:
                raise StaleAttemptError
            yield transaction, db.session.get_one(Meeting, attempt.meeting_id)
    except NotFoundError as error:
        raise StaleAttemptError from error


def fail_attempt(attempt: Attempt, failure_reason: FailureReason) -> None:
    """Fail the meeting, unless attempt is stale."""
    with suppress(StaleAttemptError), finish_attempt(attempt) as (transaction, meeting):
        end_processing(transaction, meeting, failure_reason)


def requeue_jobs() -> None:
    """Recover the jobs of killed workers, and repeat the messages for pending jobs."""
    expired_jobs = db.session.scalars(
        select(ProcessingJob)
        .filter_by(state=ProcessingState.RUNNING)
        .where(ProcessingJob.lease_expires_at < get_current_time())
    )
    for attempt in [_get_current_attempt(job) for job in expired_jobs]:
        _expire_attempt(attempt)

    is_pending = ProcessingJob.state == ProcessingState.PENDING
    pending_count = db.session.execute(select(func.count()).where(is_pending)).scalar_one()
    db.session.close()
    for _ in range(min(pending_count, MAX_REQUEUED_MESSAGES)):
        enqueue_job(RUN_JOB_TASK)


def _expire_attempt(attempt: Attempt) -> None:
    logger.warning("The lease expired for job_id=%s attempt=%d", attempt.job_id, attempt.number)
    if attempt.number >= MAX_ATTEMPT_COUNT:
        fail_attempt(attempt, FailureReason.PROCESSING_ERROR)
    else:
        db.session.execute(_build_job_update(attempt).values(state=ProcessingState.PENDING))
        db.session.commit()


def _renew_lease(engine: Engine, attempt: Attempt, stop_event: Event) -> None:
    while not stop_event.wait(LEASE_RENEWAL_INTERVAL.total_seconds()):
        expires_at = get_current_time() + LEASE_DURATION
        try:
            with engine.begin() as connection:
                connection.execute(_build_job_update(attempt).values(lease_expires_at=expires_at))
        except OperationalError:
            logger.warning("The lease was not renewed for job_id=%s", attempt.job_id)


def _get_current_attempt(job: ProcessingJob) -> Attempt:
    return Attempt(job.id, job.attempt_count, job.stage, job.owner_id, job.meeting_id)


def _build_job_update(attempt: Attempt) -> Update:
    """Return an UPDATE of the attempt's job that matches no row when attempt is stale."""
    return update(ProcessingJob).filter_by(
        id=attempt.job_id, attempt_count=attempt.number, state=ProcessingState.RUNNING
    )
