import pytest

from minuta.speech.types import SpokenSegment
from tests.support.audio import create_processed_meeting, patch_engine_method, run_pending_jobs
from tests.support.reviews import create_ready_meeting, list_steps

REQUEST_LINES = [(1, "Rui, can you check the invoice by Thursday?"), (2, "Sure, I'll do it.")]


def process_again(app, client, meeting, **fields):
    response = client.post(f"/meetings/{meeting['id']}/retry", json=fields)
    assert response.status_code == 200, response.json
    run_pending_jobs(app)


def edit_first_step(client, meeting, **fields):
    return client.patch(f"/next-steps/{list_steps(client, meeting)[0]['id']}", json=fields).json


@pytest.mark.parametrize("language", ["en", "pt"])
def test_processing_again_does_not_double_a_converted_step(app, client, language):
    meeting = create_processed_meeting(client)
    client.create_task(sourceStepId=list_steps(client, meeting)[0]["id"])

    process_again(app, client, meeting, language=language)

    states = [step["state"] for step in list_steps(client, meeting)]
    assert states == ["converted", "pending", "pending"]


def test_converted_step_does_not_hide_another_step_of_its_segment(app, client):
    text = "I will call the supplier tomorrow. I will update the project budget."
    meeting = create_ready_meeting(app, client, [(1, text)])
    client.create_task(sourceStepId=list_steps(client, meeting)[0]["id"])
    expected_states = {step["title"]: step["state"] for step in list_steps(client, meeting)}

    with patch_engine_method(app, "build_segments", return_value=[SpokenSegment(1, 0, 5000, text)]):
        process_again(app, client, meeting)

    assert {step["title"]: step["state"] for step in list_steps(client, meeting)} == expected_states


@pytest.mark.parametrize(
    ("title", "expected_count"), [("Book a room", 4), ("call the supplier", 3)]
)
def test_processing_again_keeps_a_manual_step_once(app, client, title, expected_count):
    meeting = create_processed_meeting(client)
    manual_step = client.create_next_step(meeting, title=title)

    process_again(app, client, meeting)

    steps = list_steps(client, meeting)
    assert (len(steps), steps[-1]) == (expected_count, manual_step)


@pytest.mark.parametrize("fields", [{"title": "Send the quote"}, {"state": "dismissed"}])
def test_step_edited_during_a_retry_is_kept_once(app, client, fields):
    meeting = create_processed_meeting(client)
    client.post(f"/meetings/{meeting['id']}/retry", json={})
    edited_step = edit_first_step(client, meeting, **fields)

    run_pending_jobs(app)

    [step] = [step for step in list_steps(client, meeting) if step["quote"] == edited_step["quote"]]
    assert step == {**step, **fields, "id": edited_step["id"]}


def test_step_edited_before_a_retry_is_replaced_with_discard_corrections(app, client):
    meeting = create_processed_meeting(client)
    expected_titles = [step["title"] for step in list_steps(client, meeting)]
    edit_first_step(client, meeting, title="Send the quote")

    process_again(app, client, meeting, discardCorrections=True)

    assert [step["title"] for step in list_steps(client, meeting)] == expected_titles


def test_spoken_name_suggests_the_matching_contact(app, client):
    contact = client.create_contact(fullName="Rui Costa")
    client.create_contact(fullName="Ruiz Ortega")

    [step] = list_steps(client, create_ready_meeting(app, client, REQUEST_LINES))

    assert step["assigneeContactId"] == contact["id"]


def test_ambiguous_spoken_name_suggests_no_contact(app, client):
    client.create_contact(fullName="Rui Costa")
    client.create_contact(fullName="Rui Mendes")

    [step] = list_steps(client, create_ready_meeting(app, client, REQUEST_LINES))

    assert step["assigneeContactId"] is None
