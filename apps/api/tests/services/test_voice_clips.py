from contextlib import suppress
from uuid import UUID

import pytest

from minuta.services import voice_clips
from minuta.services.voice_recognition import reply_to_clip
from tests.support.api_client import get_error, get_field_errors
from tests.support.audio import (
    PLAYLISTS,
    encode_samples,
    generate_noise,
    generate_silence,
    patch_engine_method,
    transcribe_clip,
)
from tests.support.reviews import PROPOSAL_AAC


@pytest.fixture
def inline_worker(monkeypatch):
    """Run the voice task as it is queued. As with a worker, its errors do not reach the API."""

    def run_task(_task_name, owner_id, clip_id):
        with suppress(RuntimeError):
            reply_to_clip(UUID(owner_id), clip_id)

    monkeypatch.setattr(voice_clips, "enqueue_job", run_task)


@pytest.fixture
def no_worker(monkeypatch):
    monkeypatch.setattr(voice_clips, "REPLY_TIMEOUT_SECONDS", 0)


@pytest.mark.parametrize("samples", [generate_silence(60), generate_noise(0.3)])
@pytest.mark.usefixtures("inline_worker")
def test_silent_or_very_short_clip_gives_empty_text(client, samples):
    assert transcribe_clip(client, encode_samples(samples)).json == {"text": ""}


@pytest.mark.usefixtures("inline_worker")
def test_clip_over_a_minute_is_refused(client):
    response = transcribe_clip(client, encode_samples(generate_noise(62)))

    assert get_field_errors(response) == {"audio": ["audio_too_long"]}


@pytest.mark.parametrize("content", [b"", b"not audio"])
@pytest.mark.usefixtures("inline_worker")
def test_clip_that_is_not_audio_is_refused(client, content):
    assert get_field_errors(transcribe_clip(client, content)) == {"audio": ["invalid_audio"]}


@pytest.mark.parametrize("content", PLAYLISTS.values(), ids=PLAYLISTS)
@pytest.mark.usefixtures("inline_worker")
def test_playlist_is_refused_although_the_file_that_it_names_is_audio(
    client, tmp_path, monkeypatch, content
):
    (tmp_path / "other.aac").write_bytes(PROPOSAL_AAC)
    monkeypatch.chdir(tmp_path)

    assert get_field_errors(transcribe_clip(client, content)) == {"audio": ["invalid_audio"]}


@pytest.mark.usefixtures("inline_worker")
def test_recognizer_error_is_503(app, client):
    with patch_engine_method(app, "transcribe_clip", side_effect=RuntimeError):
        response = transcribe_clip(client)

    assert get_error(response) == (503, "transcription_unavailable")


@pytest.mark.usefixtures("no_worker")
def test_request_without_a_worker_is_503(client):
    assert get_error(transcribe_clip(client)) == (503, "transcription_unavailable")


@pytest.mark.parametrize("worker_fixture", ["inline_worker", "no_worker"])
def test_clip_and_text_are_not_kept(app, client, request, worker_fixture):
    request.getfixturevalue(worker_fixture)

    transcribe_clip(client)

    key_prefix = app.config["SETTINGS"].redis_key_prefix
    assert app.extensions["redis"].keys(f"{key_prefix}:voice:*") == []
