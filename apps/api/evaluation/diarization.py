"""Measures speaker labels on DATA_DIRECTORY/speech, with the models in MODEL_DIRECTORY.

ami/ holds meetings as NAME.flac with NAME.rttm. librispeech/ holds clips as SPEAKER-*.flac.
"""

import argparse
from collections.abc import Sequence
from itertools import groupby
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import linear_sum_assignment

from dev.environment import load_dev_settings
from evaluation.__main__ import resolve_user_path
from minuta.speech.decoding import decode_audio
from minuta.speech.model_files import ModelFiles
from minuta.speech.production import load_silero_detector, load_vbx_diarizer
from minuta.speech.splitting import MAX_RECORDING_SECONDS, split_into_parts
from minuta.speech.types import Samples, Span

FRAME_MS = 10
COLLAR_MS = 250
SPLICED_SPEAKER_COUNTS = [1, 2, 5]

SpansBySpeaker = dict[str, list[Span]]


class SpeakerLabeller:
    """The pipeline's steps that find speakers, without the recognizer."""

    def __init__(self) -> None:
        self._detector = load_silero_detector()
        self._diarizer = load_vbx_diarizer(ModelFiles(load_dev_settings().model_directory))

    def label_files(self, audio_files: Sequence[Path]) -> SpansBySpeaker:
        """Label the concatenation of audio_files."""
        windows: list[Span] = []
        embeddings = []
        for part in split_into_parts(map(read_samples, audio_files)):
            spans = self._detector.find_speech(part.samples)
            part_windows, part_embeddings = self._diarizer.embed_speech(part.samples, spans)
            windows += [window.add_offset(part.start_ms) for window in part_windows]
            embeddings.append(part_embeddings)

        spans_by_speaker: SpansBySpeaker = {}
        labels = self._diarizer.label_speakers(np.concatenate(embeddings))
        for label, window in zip(labels, windows, strict=True):
            spans_by_speaker.setdefault(str(label), []).append(window)
        return spans_by_speaker


def read_samples(audio_file: Path) -> Samples:
    with audio_file.open("rb") as source:
        return np.concatenate(list(decode_audio(source, MAX_RECORDING_SECONDS)))


def read_rttm(rttm_file: Path) -> SpansBySpeaker:
    spans_by_speaker: SpansBySpeaker = {}
    for line in rttm_file.read_text().splitlines():
        _, _, _, start_seconds, duration_seconds, _, _, speaker, *_ = line.split()
        start_ms = round(float(start_seconds) * 1000)
        span = Span(start_ms, start_ms + round(float(duration_seconds) * 1000))
        spans_by_speaker.setdefault(speaker, []).append(span)
    return spans_by_speaker


def compute_error_rate(reference: SpansBySpeaker, prediction: SpansBySpeaker) -> float:
    """Return missed, false and confused speech as a share of the speech in reference.

    Overlapped speech, and COLLAR_MS on each side of a boundary in reference, are not scored.
    """
    all_spans = [span for spans in (*reference.values(), *prediction.values()) for span in spans]
    frame_count = max(span.end_ms for span in all_spans) // FRAME_MS
    expected = np.array([_mark_frames(spans, frame_count) for spans in reference.values()])
    predicted = np.array([_mark_frames(spans, frame_count) for spans in prediction.values()])
    boundaries_ms = [time_ms for spans in reference.values() for span in spans for time_ms in span]
    collars = [Span(max(0, time_ms - COLLAR_MS), time_ms + COLLAR_MS) for time_ms in boundaries_ms]
    is_scored = (expected.sum(axis=0) <= 1) & ~_mark_frames(collars, frame_count)
    expected, predicted = expected[:, is_scored], predicted[:, is_scored]

    shared_frame_counts = expected.astype(int) @ predicted.T
    speaker_pairs = linear_sum_assignment(shared_frame_counts, maximize=True)
    speech_frame_count = (expected.any(axis=0) | predicted.any(axis=0)).sum()
    return float((speech_frame_count - shared_frame_counts[speaker_pairs].sum()) / expected.sum())


def list_spliced_conversations(clip_directory: Path, speaker_count: int) -> list[list[Path]]:
    """Return, for each run of speaker_count speakers, their clips with the speakers alternating."""
    clip_files = sorted(clip_directory.glob("*.flac"))
    clips_by_speaker = [
        list(files) for _, files in groupby(clip_files, lambda file: file.name.split("-")[0])
    ]
    conversations = []
    for first_index in range(len(clips_by_speaker) - speaker_count + 1):
        rounds = zip(*clips_by_speaker[first_index : first_index + speaker_count], strict=False)
        conversations.append([file for files in rounds for file in files])
    return conversations


def run_evaluation() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.diarization", description=__doc__)
    parser.add_argument("--data-directory", type=resolve_user_path, required=True)
    speech_directory = parser.parse_args().data_directory / "speech"
    labeller = SpeakerLabeller()

    for rttm_file in sorted(speech_directory.glob("ami/*.rttm")):
        reference = read_rttm(rttm_file)
        prediction = labeller.label_files([rttm_file.with_suffix(".flac")])
        print(
            f"{rttm_file.stem} diarization error: {compute_error_rate(reference, prediction):.3f}"
        )
        print(f"{rttm_file.stem} speakers: found {len(prediction)} of {len(reference)}")
    for speaker_count in SPLICED_SPEAKER_COUNTS:
        conversations = list_spliced_conversations(speech_directory / "librispeech", speaker_count)
        found_counts = [len(labeller.label_files(files)) for files in conversations]
        print(f"spliced conversations of {speaker_count} speakers: found {found_counts}")


def _mark_frames(spans: Sequence[Span], frame_count: int) -> NDArray[np.bool_]:
    frames = np.zeros(frame_count, bool)
    for span in spans:
        frames[span.start_ms // FRAME_MS : span.end_ms // FRAME_MS] = True
    return frames


if __name__ == "__main__":
    run_evaluation()
