from uuid import uuid4

import pytest

from tests.support.api_client import get_error
from tests.support.audio import patch_engine_method, run_pending_jobs
from tests.support.reviews import create_ready_meeting, get_review, list_segments, list_steps

ORIGINAL_TEXT = "I will send the revised proposal on Friday."


@pytest.fixture
def meeting(app, client):
    return create_ready_meeting(app, client, [(1, ORIGINAL_TEXT)])


def correct_segment(client, meeting, index=0, **fields):
    path = f"/meetings/{meeting['id']}/segments/{index}"
    return client.patch(path, json={"text": "Corrected.", **fields})


def name_speaker(client, meeting):
    speaker_id = list_segments(client, meeting)[0]["speakerId"]
    return client.patch(f"/speakers/{speaker_id}", json={"isOwner": True})


def rename_step(client, meeting):
    [step] = list_steps(client, meeting)
    return client.patch(f"/next-steps/{step['id']}", json={"title": "Send the offer"})


def request_retry(client, meeting, **fields):
    return client.post(f"/meetings/{meeting['id']}/retry", json=fields)


def get_first_text(client, meeting):
    return list_segments(client, meeting)[0]["text"]


def test_correction_changes_the_segment(client, meeting):
    correct_segment(client, meeting)

    assert get_first_text(client, meeting) == "Corrected."


def test_replayed_correction_raises_the_revision_once(client, meeting):
    correct_segment(client, meeting, updatedAt=meeting["updatedAt"])

    response = correct_segment(client, meeting, updatedAt=meeting["updatedAt"])

    assert response.json["transcriptRevision"] == meeting["transcriptRevision"] + 1


def test_earlier_correction_loses_to_a_later_one(client, meeting):
    correct_segment(client, meeting, text="Later.")

    correct_segment(client, meeting, text="Earlier.", updatedAt=meeting["updatedAt"])

    assert get_first_text(client, meeting) == "Later."


def test_replay_of_a_future_correction_does_not_overwrite_a_later_one(client, meeting):
    future_correction = {"text": "Earlier.", "updatedAt": "2999-01-01T00:00:00Z"}
    correct_segment(client, meeting, **future_correction)
    correct_segment(client, meeting, text="Later.")

    correct_segment(client, meeting, **future_correction)

    assert get_first_text(client, meeting) == "Later."


def test_correction_for_a_replaced_transcript_is_refused(client, meeting):
    response = correct_segment(client, meeting, transcriptId=str(uuid4()))

    assert get_error(response) == (409, "transcript_replaced")


@pytest.mark.parametrize("index", [1, 2**40])
def test_correction_of_an_unknown_segment_is_404(client, meeting, index):
    assert get_error(correct_segment(client, meeting, index)) == (404, "not_found")


@pytest.mark.parametrize("make_correction", [correct_segment, name_speaker])
def test_correction_during_processing_is_refused(client, meeting, make_correction):
    request_retry(client, meeting)

    assert get_error(make_correction(client, meeting)) == (409, "meeting_processing")


@pytest.mark.parametrize("make_correction", [correct_segment, name_speaker, rename_step])
def test_retry_asks_before_discarding_a_correction(client, meeting, make_correction):
    make_correction(client, meeting)

    assert get_error(request_retry(client, meeting)) == (409, "has_corrections")


def test_retry_discards_corrections_when_told_to(app, client, meeting):
    correct_segment(client, meeting)

    request_retry(client, meeting, discardCorrections=True)
    run_pending_jobs(app)

    assert get_first_text(client, meeting).startswith("The pilot")


def test_retry_can_change_the_language(app, client, meeting):
    request_retry(client, meeting, language="es")
    run_pending_jobs(app)

    assert get_review(client, meeting)["transcript"]["language"] == "es"


def test_failed_retry_keeps_the_previous_review(app, client, meeting):
    expected_review = get_review(client, meeting)

    request_retry(client, meeting)
    with patch_engine_method(app, "transcribe_part", side_effect=RuntimeError):
        run_pending_jobs(app)

    assert get_review(client, meeting) == expected_review


def test_repeated_retry_changes_nothing(client, meeting):
    expected_meeting = request_retry(client, meeting, language="pt").json

    assert request_retry(client, meeting, language="pt").json == expected_meeting


def test_retry_in_another_language_during_processing_is_refused(client, meeting):
    request_retry(client, meeting, language="pt")

    assert get_error(request_retry(client, meeting, language="es")) == (409, "meeting_processing")


def test_retry_without_audio_is_refused(client):
    assert get_error(request_retry(client, client.create_meeting())) == (409, "no_audio")
