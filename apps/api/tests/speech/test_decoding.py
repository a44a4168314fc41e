import wave
from contextlib import suppress
from io import BytesIO

import av
import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from minuta.speech.errors import SpeechError
from minuta.speech.types import SAMPLE_RATE
from tests.support.audio import decode_bytes, encode_samples, generate_noise, write_samples
from tests.support.reviews import PROPOSAL_AAC


def measure_seconds(content):
    return len(decode_bytes(content)) / SAMPLE_RATE


def encode_video(has_audio):
    buffer = BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        video_stream = container.add_stream("mpeg4", 1, width=16, height=16)
        if has_audio:
            write_samples(container.add_stream("aac", 48_000), generate_noise(2))
        frame = av.VideoFrame.from_ndarray(np.zeros((16, 16, 3), np.uint8))
        container.mux([*video_stream.encode(frame), *video_stream.encode(None)])
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("adts", "aac"), ("mp4", "aac"), ("webm", "libopus"), ("mp3", "mp3"), ("flac", "flac")],
)
def test_common_formats_decode_to_their_duration(container_format, codec):
    content = encode_samples(generate_noise(2), container_format, codec, 48_000)

    assert measure_seconds(content) == pytest.approx(2, abs=0.1)


def test_video_decodes_to_its_audio():
    assert measure_seconds(encode_video(has_audio=True)) == pytest.approx(2, abs=0.1)


def test_video_without_audio_is_invalid():
    with pytest.raises(SpeechError, match="no audio frame"):
        decode_bytes(encode_video(has_audio=False))


def test_sample_rate_can_change_within_a_stream():
    streams = [encode_samples(generate_noise(2), "adts", "aac", rate) for rate in (44_100, 16_000)]

    assert measure_seconds(b"".join(streams)) == pytest.approx(4, abs=0.3)


def test_truncated_adts_decodes_up_to_the_cut():
    content = encode_samples(generate_noise(10), "adts", "aac")

    assert measure_seconds(content[: len(content) * 60 // 100]) == pytest.approx(6, abs=0.3)


def test_audio_after_damaged_bytes_is_decoded():
    content = bytearray(encode_samples(generate_noise(10), "adts", "aac"))
    content[20_000:21_000] = bytes(1000)

    assert measure_seconds(content) == pytest.approx(10, abs=0.5)


def test_audio_that_cannot_be_resampled_is_invalid():
    buffer = BytesIO()
    with wave.open(buffer, "wb") as output:
        output.setnchannels(100)
        output.setsampwidth(2)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(generate_noise(2).tobytes())

    with pytest.raises(SpeechError, match="no audio frame"):
        decode_bytes(buffer.getvalue())


def test_metadata_that_is_not_utf8_is_ignored():
    content = encode_samples(generate_noise(2)).replace(b"Lavf", "João".encode("cp1252"))

    assert measure_seconds(content) == 2


@given(prefix_length=st.integers(0, 2000), suffix=st.binary(max_size=200))
def test_any_bytes_decode_or_raise_speech_error(prefix_length, suffix):
    with suppress(SpeechError):
        assert measure_seconds(PROPOSAL_AAC[:prefix_length] + suffix) > 0
