import pytest

from tests.support.api_client import get_error
from tests.support.audio import (
    Upload,
    create_processed_meeting,
    create_uploaded_meeting,
    download_audio,
)
from tests.support.reviews import PROPOSAL_AAC


def test_two_recordings_for_one_meeting_both_survive(client):
    meeting = create_uploaded_meeting(client, b"first")

    new_meeting_id = Upload(client, meeting, b"second").send_chunk().json["meetingId"]

    assert download_audio(client, meeting["id"]).data == b"first"
    assert download_audio(client, new_meeting_id).data == b"second"


def test_meeting_for_a_second_recording_has_the_same_relations(client):
    project, contact = client.create_project(), client.create_contact()
    meeting = create_uploaded_meeting(client, projectId=project["id"])
    client.create_link("meeting", meeting, "contact", contact)

    new_meeting_id = Upload(client, meeting).send_chunk().json["meetingId"]

    links = client.get("/links").json["items"]
    assert client.get(f"/meetings/{new_meeting_id}").json["projectId"] == project["id"]
    assert (new_meeting_id, contact["id"]) in [(link["fromId"], link["toId"]) for link in links]


def test_recording_for_a_deleted_meeting_gets_another_meeting(client):
    meeting = client.create_meeting()
    client.delete(f"/meetings/{meeting['id']}")

    new_meeting_id = Upload(client, meeting).send_chunk().json["meetingId"]

    new_meeting = client.get(f"/meetings/{new_meeting_id}").json
    assert (new_meeting["title"], new_meeting["status"]) == ("Recovered recording", "processing")


def test_audio_supports_range_requests(client):
    meeting = create_uploaded_meeting(client, b"0123456789")

    response = download_audio(client, meeting["id"], headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_processed_meeting_serves_the_uploaded_file(client):
    meeting = create_processed_meeting(client)

    response = download_audio(client, meeting["id"])

    assert (response.content_type, response.data) == ("audio/aac", PROPOSAL_AAC)


@pytest.mark.parametrize(
    ("create_meeting", "expected_content_type"),
    [(create_uploaded_meeting, "audio/aac"), (create_processed_meeting, "audio/mp4")],
)
def test_playback_uses_the_m4a_copy_once_it_exists(client, create_meeting, expected_content_type):
    meeting = create_meeting(client)

    response = download_audio(client, meeting["id"], query_string={"playback": "true"})

    assert response.content_type == expected_content_type


def test_meeting_without_audio_is_404(client):
    meeting = client.create_meeting()

    assert get_error(download_audio(client, meeting["id"])) == (404, "not_found")
