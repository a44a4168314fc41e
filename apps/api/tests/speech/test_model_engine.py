"""Runs the engine with Silero VAD and the stand-ins for the models that need a download."""

from dataclasses import replace

import numpy as np
import pytest

from dev.speech.engine import create_dev_speech_engine
from tests.support.audio import (
    create_processed_meeting,
    decode_bytes,
    encode_samples,
    generate_noise,
    generate_silence,
    replace_engine,
    run_pending_jobs,
)
from tests.support.reviews import PROPOSAL_AAC, list_segments, list_steps

MONDAY = "2026-01-12T10:00:00Z"


@pytest.fixture(scope="module", autouse=True)
def engine(app, tmp_path_factory):
    run_pending_jobs(app)
    settings = replace(app.config["SETTINGS"], model_directory=tmp_path_factory.mktemp("models"))
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.delenv("DEV_SPEECH", raising=False)
        created_engine = create_dev_speech_engine(settings)
    with replace_engine(app, created_engine):
        yield created_engine


def test_spoken_commitment_becomes_a_step_due_that_friday(client):
    [step] = list_steps(client, create_processed_meeting(client, startsAt=MONDAY))

    assert (step["title"], step["suggestedDue"]) == ("Send the revised proposal", "2026-01-16")


def test_speech_in_a_later_part_is_timed_from_the_start_of_the_recording(client):
    samples = np.concatenate([generate_silence(130), decode_bytes(PROPOSAL_AAC)])

    [segment] = list_segments(client, create_processed_meeting(client, encode_samples(samples)))

    assert 130_000 < segment["startMs"] < 131_000


@pytest.mark.parametrize("language", [None, "en"])
@pytest.mark.parametrize("generate_samples", [generate_silence, generate_noise])
def test_a_minute_of_zeros_or_hiss_has_no_speech(client, generate_samples, language):
    content = encode_samples(generate_samples(60))

    meeting = create_processed_meeting(client, content, language=language)

    assert meeting["failureReason"] == "no_speech"


def test_pocketsphinx_refuses_other_languages(client):
    meeting = create_processed_meeting(client, language="pt")

    assert meeting["failureReason"] == "unsupported_language"


def test_clip_is_transcribed(engine):
    text = engine.transcribe_clip(decode_bytes(PROPOSAL_AAC), vocabulary=[])

    assert text == "i will send the revised proposal on friday"


def test_clip_of_hiss_has_no_text(engine):
    assert engine.transcribe_clip(generate_noise(5), vocabulary=[]) == ""
