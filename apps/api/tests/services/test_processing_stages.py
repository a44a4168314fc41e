from unittest.mock import DEFAULT

import pytest

from tests.support.audio import (
    Upload,
    create_processed_meeting,
    create_uploaded_meeting,
    download_audio,
    encode_samples,
    generate_noise,
    generate_silence,
    list_stored_files,
    patch_engine_method,
    run_next_job,
    run_pending_jobs,
)
from tests.support.reviews import PROPOSAL_AAC, get_meeting, get_review, list_segments, list_steps

TWO_PART_AUDIO = encode_samples(generate_noise(125))


pytestmark = pytest.mark.usefixtures("empty_job_queue")


def get_outcome(meeting):
    return meeting["status"], meeting["failureReason"]


@pytest.mark.parametrize("language", ["en", "pt", "es"])
def test_fixed_engine_yields_three_steps_from_two_speakers(client, language):
    meeting = create_processed_meeting(client, language=language)

    segments = list_segments(client, meeting)
    speakers = [segments[step["segmentIndex"]]["speaker"] for step in list_steps(client, meeting)]
    assert speakers == ["Speaker 1", "Speaker 2", "Speaker 1"]


def test_due_dates_resolve_in_the_offset_of_recorded_at(app, client):
    meeting = client.create_meeting()
    Upload(client, meeting).send_chunk(recordedAt="2026-01-12T22:30:00-03:00")

    run_pending_jobs(app)

    due_dates = [step["suggestedDue"] for step in list_steps(client, meeting)]
    assert due_dates == ["2026-01-16", "2026-01-13", None]


def test_duration_is_measured_from_the_audio(client):
    meeting = create_processed_meeting(client, encode_samples(generate_noise(2)))

    assert meeting["audioDurationMs"] == 2000


def test_progress_rises_with_each_job(app, client):
    meeting = create_uploaded_meeting(client, TWO_PART_AUDIO)

    percents = []
    while run_next_job(app):
        percents.append(get_meeting(client, meeting)["processingPercent"])

    assert percents == [5, 50, 95, None]


@pytest.mark.parametrize(("language", "expected_call_count"), [(None, 1), ("pt", 0)])
def test_language_is_detected_at_most_once(app, client, language, expected_call_count):
    with patch_engine_method(app, "detect_language") as detect_language:
        create_processed_meeting(client, TWO_PART_AUDIO, language=language)

    assert detect_language.call_count == expected_call_count


def test_vocabulary_has_the_users_own_names_with_linked_ones_first(app, client, other_client):
    contact = client.create_contact(fullName="Inês Araújo")
    client.create_company(name="Alder Foods")
    other_client.create_contact(fullName="Rui Costa")
    client.create_link("meeting", create_uploaded_meeting(client), "contact", contact)

    with patch_engine_method(app, "transcribe_part") as transcribe_part:
        run_pending_jobs(app)

    _, _, vocabulary = transcribe_part.call_args.args
    assert vocabulary == ["Inês Araújo", "Alder Foods"]


def test_first_60_percent_of_an_adts_file_is_transcribed(client):
    meeting = create_processed_meeting(client, PROPOSAL_AAC[: len(PROPOSAL_AAC) * 60 // 100])

    assert get_outcome(meeting) == ("ready", None)


def test_bytes_that_are_not_audio_fail_and_are_kept(client):
    meeting = create_processed_meeting(client, b"not audio")

    assert get_outcome(meeting) == ("failed", "invalid_audio")
    assert download_audio(client, meeting["id"]).data == b"not audio"


def test_audio_over_the_duration_limit_fails(client, monkeypatch):
    monkeypatch.setattr("minuta.speech.splitting.MAX_RECORDING_SECONDS", 1)

    assert get_outcome(create_processed_meeting(client)) == ("failed", "audio_too_long")


def test_silence_fails_without_a_review(client):
    meeting = create_processed_meeting(client, encode_samples(generate_silence(60)))

    assert get_outcome(meeting) == ("failed", "no_speech")
    assert get_review(client, meeting) == {"transcript": None, "summary": None, "nextSteps": []}


def test_recognizer_error_fails_the_meeting_and_keeps_its_audio(app, client):
    with patch_engine_method(app, "transcribe_part", side_effect=RuntimeError):
        meeting = create_processed_meeting(client)

    assert get_outcome(meeting) == ("failed", "processing_error")
    assert download_audio(client, meeting["id"]).data == PROPOSAL_AAC


def test_retry_after_a_recognizer_error_gives_one_transcript(app, client):
    with patch_engine_method(app, "transcribe_part", side_effect=RuntimeError):
        meeting = create_processed_meeting(client)

    client.post(f"/meetings/{meeting['id']}/retry")
    run_pending_jobs(app)

    assert [segment["index"] for segment in list_segments(client, meeting)] == [0, 1, 2, 3, 4]


def test_processing_leaves_only_the_original_and_the_playback_copy(client):
    create_processed_meeting(client)

    assert sorted(file.suffix for file in list_stored_files(client)) == [".aac", ".m4a"]


@pytest.mark.parametrize("finished_job_count", [0, 1, 3])
def test_deleting_a_meeting_leaves_no_file(app, client, finished_job_count):
    meeting = create_uploaded_meeting(client)
    for _ in range(finished_job_count):
        run_next_job(app)

    client.delete(f"/meetings/{meeting['id']}")

    assert list_stored_files(client) == []


@pytest.mark.parametrize("method_name", ["detect_language", "transcribe_part", "build_segments"])
def test_meeting_deleted_during_a_job_leaves_nothing(app, client, method_name):
    meeting = create_uploaded_meeting(client)

    def delete_meeting(*_arguments):
        with app.app_context():
            client.delete(f"/meetings/{meeting['id']}")
        return DEFAULT

    with patch_engine_method(app, method_name, side_effect=delete_meeting):
        run_pending_jobs(app)

    assert (list_stored_files(client), client.list_synced_records("summary")) == ([], [])
