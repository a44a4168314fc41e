"""The API's behaviour during and after an outage of Redis or PostgreSQL."""

import pytest
import socketio
from sqlalchemy import text

from dev.processes import wait_until
from minuta.extensions import db
from minuta.services.events import MAX_EVENTS_PER_TRANSACTION
from tests.support.api_client import (
    PASSWORD,
    build_bearer_header,
    create_signed_in_client,
    get_error,
)
from tests.support.audio import create_uploaded_meeting, transcribe_clip
from tests.support.fault_deployment import Component, run_deployment
from tests.support.remote_client import create_remote_client
from tests.support.reviews import get_meeting
from tests.support.sockets import TIMEOUT_SECONDS, connect_socket, receive_event

pytestmark = pytest.mark.system

for_each_outage = pytest.mark.parametrize(
    "start_outage", [Component.kill_process, Component.suspend_process]
)


@pytest.fixture(scope="module")
def deployment():
    with run_deployment() as running_deployment:
        yield running_deployment


@pytest.fixture
def local_client(deployment):
    """Writes in the test's process, so its events reach a socket only through Redis."""
    return create_signed_in_client(deployment.app)


@pytest.fixture
def client(deployment, local_client):
    return create_remote_client(local_client, deployment.api_url)


@pytest.fixture
def socket(deployment, client):
    with connect_socket(deployment.api_url, client.access_token) as connected_socket:
        yield connected_socket


@for_each_outage
def test_write_succeeds_without_redis(deployment, client, start_outage):
    project = client.create_project()
    for _ in range(MAX_EVENTS_PER_TRANSACTION):
        client.create_task(projectId=project["id"])

    with start_outage(deployment.redis):
        response = client.delete(f"/projects/{project['id']}")

    assert response.status_code == 204


@for_each_outage
def test_sign_in_succeeds_without_redis(deployment, client, start_outage):
    with start_outage(deployment.redis):
        response = client.post("/auth/login", json={"email": client.email, "password": PASSWORD})

    assert response.status_code == 200


@for_each_outage
def test_recording_uploaded_without_redis_is_processed_later(deployment, client, start_outage):
    with start_outage(deployment.redis):
        meeting = create_uploaded_meeting(client)

    deployment.wait_for_all_jobs()

    assert get_meeting(client, meeting)["status"] == "ready"


def test_worker_survives_a_redis_restart_during_its_job(deployment, client):
    with deployment.app.app_context():
        # The first job inserts parts, so it cannot end while this transaction is open.
        db.session.execute(text("LOCK TABLE recording_parts"))
        meeting = create_uploaded_meeting(client)
        wait_until(deployment.list_running_job_ids)

        deployment.redis.restart_process()

    deployment.wait_for_all_jobs()
    assert get_meeting(client, meeting)["status"] == "ready"


def test_voice_clip_returns_503_without_redis(deployment, client):
    with deployment.redis.kill_process():
        response = transcribe_clip(client)

    assert get_error(response) == (503, "transcription_unavailable")


def test_socket_is_told_to_pull_after_redis_returns(deployment, socket):
    deployment.redis.restart_process()

    assert receive_event(socket) == ["events.resumed"]


def test_socket_receives_events_after_redis_returns(deployment, local_client, socket):
    def is_write_delivered():
        local_client.create_task()
        return any(name == "record.changed" for name, *_ in socket.input_buffer)

    deployment.redis.restart_process()

    assert wait_until(is_write_delivered)


def test_sign_out_without_redis_disconnects_the_socket_later(deployment, local_client, socket):
    with deployment.redis.kill_process():
        local_client.post("/auth/logout", headers=build_bearer_header(local_client.refresh_token))

    assert wait_until(lambda: not socket.client.connected)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("GET", "/sync", None),
        ("POST", "/tasks", {"title": "Call Rui"}),
        ("POST", "/auth/login", {"email": "marta@minuta.example", "password": PASSWORD}),
    ],
)
def test_request_returns_503_without_postgresql(deployment, client, method, path, body):
    with deployment.postgresql.kill_process():
        response = client.open(path, method=method, json=body)

    assert get_error(response) == (503, "service_unavailable")


def test_first_request_succeeds_after_postgresql_returns(deployment, client):
    task = client.create_task()

    deployment.postgresql.restart_process()

    assert client.list_synced_records("task") == [task]


def test_socket_is_refused_without_postgresql(deployment, client):
    refusals = []
    socket = socketio.Client(reconnection=False)
    socket.on("connect_error", refusals.append)

    with deployment.postgresql.kill_process(), pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(
            deployment.api_url,
            auth={"token": client.access_token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    assert refusals == [{"message": "service_unavailable"}]
