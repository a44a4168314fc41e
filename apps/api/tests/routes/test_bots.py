from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_client import get_error, get_field_errors
from tests.support.bot import create_call, format_time_from_now, intercept_queued_bots


@pytest.fixture(autouse=True)
def queued_request_ids(monkeypatch):
    return intercept_queued_bots(monkeypatch)


def send_bot(client, meeting):
    return client.post(f"/meetings/{meeting['id']}/bot")


def test_send_bot_returns_the_meeting_as_bot_requested(client):
    meeting = create_call(client, startsAt=format_time_from_now(hours=-23))

    assert send_bot(client, meeting).json["status"] == "bot_requested"


@pytest.mark.parametrize(
    ("call_url", "expected_code"),
    [
        (None, "required"),
        ("http://calls.example/room", "https_required"),
        ("calls.example/room", "https_required"),
        ("https://", "https_required"),
        ("https://[", "https_required"),
    ],
)
def test_link_that_is_not_https_is_refused(client, call_url, expected_code):
    response = send_bot(client, create_call(client, callUrl=call_url))

    assert get_field_errors(response) == {"callUrl": [expected_code]}


def test_meeting_older_than_24_hours_is_refused(client):
    meeting = create_call(client, startsAt=format_time_from_now(hours=-24, minutes=-1))

    assert get_field_errors(send_bot(client, meeting)) == {"startsAt": ["too_old"]}


@pytest.mark.parametrize(
    ("call_url", "expected_reason"),
    [
        ("https://calls.example/room", "bot_unsupported_platform"),
        ("https://call-room.localhost/", "bot_invalid_link"),
    ],
)
def test_https_link_that_no_bot_can_join_fails_at_once(client, call_url, expected_reason):
    meeting = send_bot(client, create_call(client, callUrl=call_url)).json

    assert (meeting["status"], meeting["failureReason"]) == ("failed", expected_reason)


def test_meeting_that_is_being_recorded_is_refused(client):
    meeting = create_call(client, status="recording")

    assert get_error(send_bot(client, meeting)) == (409, "bot_not_allowed")


def test_concurrent_requests_send_one_bot(client, queued_request_ids):
    meeting = create_call(client)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(send_bot, [client] * 2, [meeting] * 2))

    assert [response.status_code for response in responses] == [200, 200]
    assert len(queued_request_ids) == 1


def test_bot_for_a_future_meeting_is_not_queued(client, queued_request_ids):
    send_bot(client, create_call(client, startsAt=format_time_from_now(hours=1)))

    assert queued_request_ids == []


def test_cancel_returns_the_meeting_to_scheduled(client):
    meeting = send_bot(client, create_call(client)).json

    assert client.delete(f"/meetings/{meeting['id']}/bot").json["status"] == "scheduled"


def test_cancel_without_a_bot_changes_nothing(client):
    meeting = create_call(client, status="recording")

    assert client.delete(f"/meetings/{meeting['id']}/bot").json == meeting
