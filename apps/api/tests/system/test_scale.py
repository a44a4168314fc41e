"""Two API processes and two workers on one database, one Redis and one audio directory."""

import pytest

from dev.processes import wait_until
from minuta.services.processing_jobs import RUN_JOB_TASK
from tests.support.audio import Upload, create_uploaded_meeting, download_audio
from tests.support.remote_client import create_remote_client
from tests.support.sockets import connect_socket, receive_event

pytestmark = [pytest.mark.system, pytest.mark.usefixtures("empty_job_queue")]

MEETING_COUNT = 6


@pytest.fixture(scope="module")
def second_api_url(sandbox):
    with sandbox.run_api() as api:
        yield api.url


@pytest.fixture
def first_client(client, api_url):
    return create_remote_client(client, api_url)


@pytest.fixture
def second_client(client, second_api_url):
    return create_remote_client(client, second_api_url)


def wait_for_job_counts(app):
    """Wait until two workers answer, and return the number of jobs that each has received."""

    def find_job_counts():
        statistics = app.extensions["celery"].control.inspect(limit=2).stats() or {}
        job_counts = [worker["total"].get(RUN_JOB_TASK, 0) for worker in statistics.values()]
        return job_counts if len(job_counts) == 2 else None

    return wait_until(find_job_counts)


def list_statuses(client):
    return [meeting["status"] for meeting in client.list_synced_records("meeting")]


def test_event_written_through_one_process_reaches_a_socket_on_the_other(
    first_client, second_api_url
):
    with connect_socket(second_api_url, first_client.access_token) as socket:
        task = first_client.create_task()

        name, event = receive_event(socket)

    assert (name, event["id"]) == ("record.changed", task["id"])


def test_upload_continues_on_the_other_process(first_client, second_client):
    meeting = first_client.create_meeting()
    upload = Upload(first_client, meeting)
    upload.send_chunk(end=4096)

    upload.client = second_client
    upload.send_chunk(start=4096)

    assert download_audio(first_client, meeting["id"]).data == upload.content


def test_two_workers_share_the_recordings_of_two_processes(sandbox, first_client, second_client):
    with (
        sandbox.run_worker("meetings", concurrency=1),
        sandbox.run_worker("meetings", concurrency=1),
    ):
        wait_for_job_counts(sandbox.app)

        for client in [first_client, second_client] * (MEETING_COUNT // 2):
            create_uploaded_meeting(client)
        wait_until(lambda: "processing" not in list_statuses(first_client))

        assert list_statuses(first_client) == ["ready"] * MEETING_COUNT
        assert min(wait_for_job_counts(sandbox.app)) > 0
