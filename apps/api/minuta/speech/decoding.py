"""Decodes audio and video files in a stream, so that memory does not grow with their length."""

from collections.abc import Iterator
from contextlib import suppress
from itertools import chain, groupby
from typing import BinaryIO, cast

import av
from av.container import InputContainer

from minuta.speech.errors import SpeechError
from minuta.speech.types import SAMPLE_RATE, Samples

# FFmpeg also reads playlists, which would let an upload name other files and URLs.
CONTAINER_FORMATS = "aac,aiff,amr,asf,avi,caf,flac,matroska,mov,mp3,mpeg,mpegts,ogg,wav"


def decode_audio(
    source: BinaryIO, max_seconds: int, tolerance_seconds: int = 0
) -> Iterator[Samples]:
    """Yield the first audio stream of source in short blocks.

    Raises SpeechError when nothing can be decoded, and as soon as max_seconds is exceeded by more
    than tolerance_seconds.
    """
    sample_count = 0
    with _open_container(source) as container:
        for block in _resample_frames(_decode_frames(container)):
            sample_count += len(block)
            if sample_count > (max_seconds + tolerance_seconds) * SAMPLE_RATE:
                raise SpeechError("audio_too_long", f"exceeds the limit of {max_seconds} s")
            yield block
    if sample_count == 0:
        raise SpeechError("invalid_audio", "has no audio frame that can be decoded")


def _open_container(source: BinaryIO) -> InputContainer:
    options = {"format_whitelist": CONTAINER_FORMATS}
    try:
        return av.open(source, "r", container_options=options)
    except av.FFmpegError as error:
        raise SpeechError("invalid_audio", "is not a supported audio or video file") from error


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Skip damaged packets and stop at a damaged end, which a crash of the recorder leaves."""
    if not container.streams.audio:
        return
    with suppress(av.FFmpegError):
        for packet in container.demux(container.streams.audio[0]):
            with suppress(av.FFmpegError):
                yield from packet.decode()


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[Samples]:
    # A resampler accepts one input format, and an ADTS stream can change its format midway.
    for _, uniform_frames in groupby(frames, _get_frame_format):
        resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
        # A damaged header can declare a format that no resampler accepts.
        with suppress(av.FFmpegError):
            # None flushes the resampler.
            for frame in chain(uniform_frames, [None]):
                for resampled_frame in resampler.resample(frame):
                    yield cast(Samples, resampled_frame.to_ndarray()[0])


def _get_frame_format(frame: av.AudioFrame) -> tuple[str, str, int]:
    return frame.format.name, frame.layout.name, frame.sample_rate
