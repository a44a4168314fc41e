"""Runs the tasks of jobs/meetings.py and jobs/voice.py through Celery."""

from unittest.mock import Mock

import pytest

from dev.processes import wait_until
from minuta.jobs.voice import preload_voice_model
from tests.support.audio import create_uploaded_meeting, patch_engine_method, transcribe_clip
from tests.support.reviews import get_meeting


@pytest.mark.usefixtures("empty_job_queue")
def test_meetings_worker_makes_an_uploaded_meeting_ready(sandbox, client):
    meeting = create_uploaded_meeting(client)

    with sandbox.run_worker("meetings"):
        wait_until(lambda: get_meeting(client, meeting)["status"] != "processing")

    assert get_meeting(client, meeting)["status"] == "ready"


def test_voice_worker_replies_while_a_meeting_is_queued(sandbox, client, monkeypatch):
    # The wait includes the start of the worker.
    monkeypatch.setattr("minuta.services.voice_clips.REPLY_TIMEOUT_SECONDS", 120)
    monkeypatch.setattr("minuta.services.voice_clips.KEY_EXPIRY_SECONDS", 120)
    create_uploaded_meeting(client)

    with sandbox.run_worker("voice"):
        response = transcribe_clip(client)

    assert response.json == {"text": "create a task to review the contract tomorrow"}


@pytest.mark.parametrize(("queue_name", "expected_call_count"), [("voice", 1), ("mail", 0)])
def test_only_a_voice_worker_preloads_the_voice_model(app, queue_name, expected_call_count):
    worker = Mock()
    worker.app.amqp.queues.consume_from = [queue_name]

    with patch_engine_method(app, "load_voice_model") as load_voice_model:
        preload_voice_model(worker)

    assert load_voice_model.call_count == expected_call_count
