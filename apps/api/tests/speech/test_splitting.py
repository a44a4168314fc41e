from itertools import repeat

import numpy as np
import pytest

from minuta.speech.errors import SpeechError
from minuta.speech.splitting import split_into_parts, split_recording
from minuta.speech.types import SAMPLES_PER_MS
from tests.support.audio import PLAYLISTS, decode_bytes, generate_noise, generate_silence
from tests.support.reviews import FIXTURE_DIRECTORY, PROPOSAL_AAC


@pytest.fixture
def split(tmp_path):
    return split_recording(FIXTURE_DIRECTORY / "proposal.aac", tmp_path)


def test_parts_hold_every_sample_once():
    samples = generate_noise(300)

    parts = split_into_parts(np.array_split(samples, 777))

    assert np.array_equal(np.concatenate([part.samples for part in parts]), samples)


def test_part_ends_in_a_pause():
    blocks = [generate_noise(110), generate_silence(1), generate_noise(20)]

    _, second_part = split_into_parts(blocks)

    assert 110_000 < second_part.start_ms < 111_000


def test_part_is_yielded_before_the_input_ends():
    first_part = next(split_into_parts(repeat(generate_silence(1))))

    assert first_part.end_ms <= 120_000


def test_playback_copy_has_the_duration_of_the_recording(split):
    samples = decode_bytes(split.playback_file.read_bytes())

    assert len(samples) / SAMPLES_PER_MS == pytest.approx(split.duration_ms, abs=70)


def test_playback_copy_has_its_index_before_its_audio(split):
    content = split.playback_file.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("extension", PLAYLISTS)
def test_playlist_is_refused_although_the_file_that_it_names_is_audio(tmp_path, extension):
    (tmp_path / "other.aac").write_bytes(PROPOSAL_AAC)
    playlist_file = tmp_path / f"recording.{extension}"
    playlist_file.write_bytes(PLAYLISTS[extension])

    with pytest.raises(SpeechError, match="not a supported"):
        split_recording(playlist_file, tmp_path)
