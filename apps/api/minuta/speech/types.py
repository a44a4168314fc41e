"""The values that pass between the stages of the speech pipeline."""

from dataclasses import dataclass
from io import BytesIO
from itertools import pairwise
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000

# Mono audio at SAMPLE_RATE.
Samples = NDArray[np.int16]
# One row per window of speech.
Embeddings = NDArray[np.float32]


class Span(NamedTuple):
    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms

    def add_offset(self, offset_ms: int) -> "Span":
        return Span(self.start_ms + offset_ms, self.end_ms + offset_ms)

    def split_evenly(self, count: int) -> list["Span"]:
        boundaries_ms = np.linspace(self.start_ms, self.end_ms, count + 1, dtype=int).tolist()
        return [Span(*pair) for pair in pairwise(boundaries_ms)]


class Word(NamedTuple):
    span: Span
    # Includes the leading space, if any: Whisper returns "follow-up" as " follow" and "-up".
    text: str


@dataclass(frozen=True)
class AudioPart:
    start_ms: int
    samples: Samples

    @property
    def end_ms(self) -> int:
        return self.start_ms + len(self.samples) // SAMPLES_PER_MS


@dataclass(frozen=True)
class PartTranscript:
    """The words and speaker embeddings of an AudioPart, timed from the start of the recording."""

    words: list[Word]
    windows: list[Span]
    embeddings: Embeddings

    def to_bytes(self) -> bytes:
        buffer = BytesIO()
        np.savez_compressed(
            buffer,
            word_spans=[word.span for word in self.words],
            word_texts=[word.text for word in self.words],
            windows=self.windows,
            embeddings=self.embeddings,
        )
        return buffer.getvalue()

    @classmethod
    def from_bytes(cls, content: bytes) -> Self:
        arrays = np.load(BytesIO(content))
        words = zip(arrays["word_spans"].tolist(), arrays["word_texts"].tolist(), strict=True)
        return cls(
            words=[Word(Span(*span), text) for span, text in words],
            windows=[Span(*span) for span in arrays["windows"].tolist()],
            embeddings=arrays["embeddings"],
        )


@dataclass(frozen=True)
class SpokenSegment:
    speaker_number: int
    start_ms: int
    end_ms: int
    text: str


def slice_samples(samples: Samples, span: Span) -> Samples:
    return samples[span.start_ms * SAMPLES_PER_MS : span.end_ms * SAMPLES_PER_MS]


def convert_to_float(samples: Samples) -> NDArray[np.float32]:
    """Scale samples to the range from -1 to 1."""
    return samples.astype(np.float32) / np.float32(2**15)
