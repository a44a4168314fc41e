import pytest

from tests.support.api_client import get_field_errors
from tests.support.reviews import create_ready_meeting, get_meeting, list_segments, list_steps

LINES = [(1, "I will send the proposal on Friday."), (2, "I will call the supplier tomorrow.")]


@pytest.fixture
def meeting(app, client):
    return create_ready_meeting(app, client, LINES)


@pytest.fixture
def speaker_ids(client, meeting):
    return [segment["speakerId"] for segment in list_segments(client, meeting)]


@pytest.fixture
def contact_id(client):
    return client.create_contact(fullName="Rui Costa")["id"]


def update_speaker(client, speaker_id, **fields):
    return client.patch(f"/speakers/{speaker_id}", json=fields)


def list_speaker_names(client, meeting):
    return [segment["speaker"] for segment in list_segments(client, meeting)]


def list_assignee_ids(client, meeting):
    return [step["assigneeContactId"] for step in list_steps(client, meeting)]


def test_transcript_shows_the_names_of_speakers(client, meeting, speaker_ids, contact_id):
    update_speaker(client, speaker_ids[0], isOwner=True)
    update_speaker(client, speaker_ids[1], contactId=contact_id)

    assert list_speaker_names(client, meeting) == ["Marta Silva", "Rui Costa"]


def test_naming_raises_the_transcript_revision(client, meeting, speaker_ids):
    update_speaker(client, speaker_ids[0], isOwner=True)

    assert get_meeting(client, meeting)["transcriptRevision"] > meeting["transcriptRevision"]


def test_naming_suggests_the_assignee_of_the_speakers_steps(
    client, meeting, speaker_ids, contact_id
):
    update_speaker(client, speaker_ids[1], contactId=contact_id)

    assert list_assignee_ids(client, meeting) == [None, contact_id]


@pytest.mark.parametrize("step_edit", [{"assigneeContactId": None}, {"state": "dismissed"}])
def test_naming_keeps_the_users_choice_for_a_step(
    client, meeting, speaker_ids, contact_id, step_edit
):
    client.patch(f"/next-steps/{list_steps(client, meeting)[0]['id']}", json=step_edit)

    update_speaker(client, speaker_ids[0], contactId=contact_id)

    assert list_assignee_ids(client, meeting) == [None, None]


def test_naming_as_the_owner_withdraws_the_contact(client, meeting, speaker_ids, contact_id):
    update_speaker(client, speaker_ids[0], contactId=contact_id)

    speaker = update_speaker(client, speaker_ids[0], isOwner=True).json

    assert (speaker["contactId"], list_assignee_ids(client, meeting)) == (None, [None, None])


def test_naming_links_the_contact_to_the_meeting(client, meeting, speaker_ids, contact_id):
    update_speaker(client, speaker_ids[0], contactId=contact_id)

    [link] = client.get("/links").json["items"]
    assert (link["fromId"], link["toId"]) == (meeting["id"], contact_id)


def test_replayed_naming_changes_nothing(client, meeting, speaker_ids, contact_id):
    fields = {"contactId": contact_id, "updatedAt": meeting["updatedAt"]}
    update_speaker(client, speaker_ids[0], **fields)
    cursor = client.get_cursor()

    update_speaker(client, speaker_ids[0], **fields)

    assert client.list_changes(cursor) == []


def test_earlier_naming_loses_to_a_later_one(client, meeting, speaker_ids, contact_id):
    update_speaker(client, speaker_ids[0], isOwner=True)

    update_speaker(client, speaker_ids[0], contactId=contact_id, updatedAt=meeting["updatedAt"])

    assert list_speaker_names(client, meeting)[0] == "Marta Silva"


def test_merged_speakers_segments_belong_to_the_target(client, meeting, speaker_ids):
    update_speaker(client, speaker_ids[1], mergedIntoId=speaker_ids[0])

    assert {segment["speakerId"] for segment in list_segments(client, meeting)} == {speaker_ids[0]}


@pytest.mark.parametrize("named_index", [0, 1])
def test_merge_gives_both_speakers_steps_to_the_named_one(
    client, meeting, speaker_ids, contact_id, named_index
):
    update_speaker(client, speaker_ids[named_index], contactId=contact_id)

    update_speaker(client, speaker_ids[1], mergedIntoId=speaker_ids[0])

    assert list_assignee_ids(client, meeting) == [contact_id, contact_id]


def test_merge_can_be_undone(client, meeting, speaker_ids):
    update_speaker(client, speaker_ids[1], mergedIntoId=speaker_ids[0])

    update_speaker(client, speaker_ids[1], mergedIntoId=None)

    assert list_speaker_names(client, meeting) == ["Speaker 1", "Speaker 2"]


def test_merge_in_the_opposite_direction_is_ignored(client, speaker_ids):
    update_speaker(client, speaker_ids[1], mergedIntoId=speaker_ids[0])

    response = update_speaker(client, speaker_ids[0], mergedIntoId=speaker_ids[1])

    assert (response.status_code, response.json["mergedIntoId"]) == (200, None)


def test_merge_into_a_speaker_of_another_meeting_is_refused(app, client, speaker_ids):
    other_segment = list_segments(client, create_ready_meeting(app, client, LINES))[0]

    response = update_speaker(client, speaker_ids[0], mergedIntoId=other_segment["speakerId"])

    assert get_field_errors(response) == {"mergedIntoId": ["invalid"]}


def test_speaker_cannot_be_the_owner_and_a_contact(client, speaker_ids, contact_id):
    response = update_speaker(client, speaker_ids[0], isOwner=True, contactId=contact_id)

    assert get_field_errors(response) == {"contactId": ["invalid"]}


@pytest.mark.parametrize(("source_index", "target_index"), [(0, 1), (1, 0)])
def test_deleting_a_meeting_deletes_its_merged_speakers(
    client, meeting, speaker_ids, source_index, target_index
):
    update_speaker(client, speaker_ids[source_index], mergedIntoId=speaker_ids[target_index])

    client.delete(f"/meetings/{meeting['id']}")

    assert client.list_synced_records("speaker") == []
