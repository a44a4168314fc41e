import pytest

from tests.support.reviews import create_ready_meeting, get_review, list_segments, list_steps

LINES = [
    (1, "Good morning."),
    (2, "We decided to keep the annual price for the new contract."),
    (1, "I will send the revised proposal on Friday."),
]


@pytest.fixture
def meeting(app, client):
    return create_ready_meeting(app, client, LINES)


def test_segment_refers_to_a_synced_speaker(client, meeting):
    speakers = {speaker["number"]: speaker for speaker in client.list_synced_records("speaker")}

    assert list_segments(client, meeting)[1] == {
        "index": 1,
        "speaker": "Speaker 2",
        "speakerId": speakers[2]["id"],
        "startMs": 5000,
        "endMs": 10000,
        "text": "We decided to keep the annual price for the new contract.",
    }


def test_summary_line_keeps_its_segment(client, meeting):
    lines = get_review(client, meeting)["summary"]["lines"]

    [decision] = [line for line in lines if line["kind"] == "decision"]
    assert (decision["segmentIndex"], decision["startMs"]) == (1, 5000)


def test_step_keeps_its_segment(client, meeting):
    [step] = list_steps(client, meeting)

    assert (step["segmentIndex"], step["startMs"], step["quote"]) == (2, 10000, LINES[2][1])
