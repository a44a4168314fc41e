from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest
import time_machine
from sqlalchemy import select

from dev.processes import wait_until
from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.processing import ProcessingJob
from minuta.services import processing_jobs
from tests.support.audio import (
    create_uploaded_meeting,
    encode_samples,
    generate_noise,
    patch_engine_method,
    run_next_job,
    run_pending_jobs,
)
from tests.support.reviews import get_meeting

THREE_PART_AUDIO = encode_samples(generate_noise(245))


pytestmark = pytest.mark.usefixtures("empty_job_queue")


def claim_job(app):
    """Claim a job without running it, as a worker that is then killed does."""
    with app.app_context():
        return processing_jobs.claim_next_job()


def requeue_jobs(app, delay=processing_jobs.LEASE_DURATION * 2):
    with app.app_context(), time_machine.travel(get_current_time() + delay):
        processing_jobs.requeue_jobs()


def test_short_meeting_does_not_wait_for_a_long_one(app, client):
    long_meeting = create_uploaded_meeting(client, THREE_PART_AUDIO)
    run_next_job(app)
    short_meeting = create_uploaded_meeting(client)

    while get_meeting(client, short_meeting)["status"] == "processing":
        assert run_next_job(app)

    assert get_meeting(client, long_meeting)["processingPercent"] < 50


def test_killed_worker_repeats_only_its_own_part(app, client):
    meeting = create_uploaded_meeting(client, THREE_PART_AUDIO)
    run_next_job(app)
    claim_job(app)
    run_pending_jobs(app)

    requeue_jobs(app)
    with patch_engine_method(app, "transcribe_part") as transcribe_part:
        run_pending_jobs(app)

    assert (transcribe_part.call_count, get_meeting(client, meeting)["status"]) == (1, "ready")


def test_job_with_a_valid_lease_is_not_claimed_again(app, client):
    create_uploaded_meeting(client)
    claim_job(app)

    requeue_jobs(app, delay=timedelta(0))

    assert claim_job(app) is None


@pytest.mark.parametrize(("expired_count", "expected_status"), [(2, "processing"), (3, "failed")])
def test_meeting_fails_after_three_expired_attempts(app, client, expired_count, expected_status):
    meeting = create_uploaded_meeting(client)

    for _ in range(expired_count):
        claim_job(app)
        requeue_jobs(app)

    assert get_meeting(client, meeting)["status"] == expected_status


def test_stale_attempt_does_not_commit(app, client):
    meeting = create_uploaded_meeting(client)

    def reassign_job(*_arguments):
        requeue_jobs(app)
        claim_job(app)
        return DEFAULT

    with patch_engine_method(app, "build_segments", side_effect=reassign_job):
        run_pending_jobs(app)

    assert get_meeting(client, meeting)["transcriptRevision"] == 0


def test_lost_message_is_sent_again(app, client):
    create_uploaded_meeting(client)

    with patch.object(processing_jobs, "enqueue_job") as enqueue_job:
        requeue_jobs(app)

    enqueue_job.assert_called_once_with("meetings.run_next_job")


def test_lease_is_renewed_while_it_is_held(app, client, monkeypatch):
    monkeypatch.setattr(processing_jobs, "LEASE_RENEWAL_INTERVAL", timedelta(milliseconds=10))
    create_uploaded_meeting(client)
    attempt = claim_job(app)
    expiry_query = select(ProcessingJob.lease_expires_at).filter_by(id=attempt.job_id)

    with app.app_context(), processing_jobs.hold_lease(attempt):
        initial_expiry = db.session.scalar(expiry_query)

        assert wait_until(lambda: db.session.scalar(expiry_query) > initial_expiry)
