import pytest
import socketio

from dev.processes import wait_until
from tests.support.api_client import build_bearer_header
from tests.support.sockets import connect_socket, receive_event


def test_write_in_another_process_emits_record_changed(api_url, client):
    with connect_socket(api_url, client.access_token) as socket:
        task = client.create_task()

        name, event = receive_event(socket)

    assert (name, event["type"], event["id"]) == ("record.changed", "task", task["id"])


def test_status_change_emits_meeting_status(api_url, client):
    with connect_socket(api_url, client.access_token) as socket:
        meeting = client.create_meeting(status="recording")

        events = [receive_event(socket), receive_event(socket)]

    assert ["meeting.status", {"id": meeting["id"], "status": "recording"}] in events


def test_socket_receives_no_event_of_another_user(api_url, client, other_client):
    with connect_socket(api_url, client.access_token) as socket:
        other_client.create_task()
        own_task = client.create_task()

        _, first_event = receive_event(socket)

    assert first_event["id"] == own_task["id"]


def test_socket_accepts_the_token_as_a_bearer_header(api_url, client):
    with connect_socket(api_url, None, build_bearer_header(client.access_token)) as socket:
        assert socket.connected


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_socket_refuses_an_invalid_token(api_url, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(api_url, token)


def test_socket_refuses_a_refresh_token(api_url, client):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(api_url, client.refresh_token)


def test_logout_disconnects_the_socket(api_url, client):
    with connect_socket(api_url, client.access_token) as socket:
        client.post("/auth/logout", headers=build_bearer_header(client.refresh_token))

        assert wait_until(lambda: not socket.client.connected)
