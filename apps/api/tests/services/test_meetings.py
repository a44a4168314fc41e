import pytest

from tests.support.api_client import get_field_errors


@pytest.mark.parametrize(
    ("initial_status", "sent_status", "expected_status"),
    [
        ("scheduled", "recording", "recording"),
        ("recording", "scheduled", "scheduled"),
        ("scheduled", "ready", "scheduled"),
        ("scheduled", "bot_requested", "scheduled"),
        ("recording", "processing", "recording"),
    ],
)
def test_client_can_only_start_or_discard_a_recording(
    client, initial_status, sent_status, expected_status
):
    meeting = client.create_meeting(status=initial_status)

    response = client.patch(f"/meetings/{meeting['id']}", json={"status": sent_status})

    assert (response.status_code, response.json["status"]) == (200, expected_status)


@pytest.mark.parametrize("duration_min", [4, 481])
def test_duration_outside_its_range_is_refused(client, duration_min):
    meeting = client.create_meeting()

    response = client.patch(f"/meetings/{meeting['id']}", json={"durationMin": duration_min})

    assert get_field_errors(response) == {"durationMin": ["out_of_range"]}
