import socket
from unittest.mock import patch
from uuid import UUID

import pytest

from minuta.extensions import limiter
from minuta.services.voice_clips import TRANSCRIBE_CLIP_TASK
from minuta.services.voice_recognition import reply_to_clip
from tests.support.operations import create_records


@pytest.fixture(autouse=True)
def mock_resolver():
    """A generated mail host is never looked up, and therefore never contacted."""
    with patch("minuta.mail.connections._resolve_host", side_effect=socket.gaierror):
        yield


@pytest.fixture(autouse=True)
def mock_job_queue(app):
    """Transcribe voice clips in this process, and drop every other job."""

    def send_task(task_name, arguments, **_options):
        if task_name == TRANSCRIBE_CLIP_TASK:
            owner_id, clip_id = arguments
            reply_to_clip(UUID(owner_id), clip_id)

    with patch.object(app.extensions["celery"], "send_task", send_task):
        yield


@pytest.fixture(autouse=True)
def disable_rate_limits(app):
    with patch.object(limiter, "enabled", False):
        yield


@pytest.fixture
def record_ids(app, client):
    return create_records(app, client, "Lisbon")
