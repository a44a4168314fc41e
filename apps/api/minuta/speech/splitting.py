"""Splits a recording into parts for the workers, and writes a copy of it for playback."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np

from minuta.speech.decoding import decode_audio
from minuta.speech.types import SAMPLE_RATE, AudioPart, Samples

# Four hours, with a minute of tolerance.
MAX_RECORDING_SECONDS = 4 * 3600 + 60
MAX_PART_SAMPLES = 120 * SAMPLE_RATE
# A part ends in the quietest frame of its last seconds, so that no word is cut.
CUT_SEARCH_SAMPLES = 15 * SAMPLE_RATE
CUT_FRAME_SAMPLES = SAMPLE_RATE // 2
PLAYBACK_BIT_RATE = 40_000


@dataclass(frozen=True)
class SplitRecording:
    # Files for load_samples, by the start_ms of their part.
    part_files: dict[int, Path]
    playback_file: Path
    duration_ms: int


def split_recording(audio_file: Path, output_directory: Path) -> SplitRecording:
    """Decode audio_file once, and write its parts and its playback copy to output_directory.

    Phone players cannot seek exactly in ADTS or streamed WebM. The copy is an M4A with its index
    at the start, and has the same timeline as the transcript.
    """
    part_files = {}
    playback_file = output_directory / "playback.m4a"
    with (
        audio_file.open("rb") as source,
        av.open(playback_file, "w", options={"movflags": "faststart"}) as playback,
    ):
        stream = playback.add_stream(
            "aac", SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=PLAYBACK_BIT_RATE
        )
        for part in split_into_parts(decode_audio(source, MAX_RECORDING_SECONDS)):
            part_files[part.start_ms] = output_directory / f"{part.start_ms}.pcm"
            part.samples.tofile(part_files[part.start_ms])
            playback.mux(stream.encode(_create_frame(part.samples)))
        playback.mux(stream.encode(None))
    return SplitRecording(part_files, playback_file, duration_ms=part.end_ms)


def load_samples(part_file: Path) -> Samples:
    return np.fromfile(part_file, np.int16)


def split_into_parts(blocks: Iterable[Samples]) -> Iterator[AudioPart]:
    """Regroup blocks into consecutive parts of at most MAX_PART_SAMPLES."""
    start_ms = 0
    pending_blocks: list[Samples] = []
    pending_sample_count = 0
    for block in blocks:
        pending_blocks.append(block)
        pending_sample_count += len(block)
        while pending_sample_count > MAX_PART_SAMPLES:
            samples = np.concatenate(pending_blocks)
            cut_index = _find_cut_index(samples)
            part = AudioPart(start_ms, samples[:cut_index])
            yield part
            start_ms = part.end_ms
            pending_blocks = [samples[cut_index:]]
            pending_sample_count -= cut_index
    if pending_sample_count:
        yield AudioPart(start_ms, np.concatenate(pending_blocks))


def _find_cut_index(samples: Samples) -> int:
    search_start = MAX_PART_SAMPLES - CUT_SEARCH_SAMPLES
    frames = samples[search_start:MAX_PART_SAMPLES].reshape(-1, CUT_FRAME_SAMPLES)
    quietest_frame_index = int(frames.var(axis=1).argmin())
    return search_start + quietest_frame_index * CUT_FRAME_SAMPLES + CUT_FRAME_SAMPLES // 2


def _create_frame(samples: Samples) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    return frame
