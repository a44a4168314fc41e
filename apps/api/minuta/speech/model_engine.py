"""The SpeechEngine that combines voice activity detection, a recognizer and a diarizer."""

from collections.abc import Callable, Iterable, Sequence
from functools import cache
from typing import Protocol

import numpy as np

from minuta.languages import Language
from minuta.speech.errors import SpeechError
from minuta.speech.segments import group_words, join_words
from minuta.speech.types import (
    SAMPLES_PER_MS,
    AudioPart,
    Embeddings,
    PartTranscript,
    Samples,
    Span,
    SpokenSegment,
    Word,
    slice_samples,
)
from minuta.speech.windows import MAX_WINDOW_MS, join_spans, pack_windows, restore_span


class SpeechDetector(Protocol):
    def find_speech(self, samples: Samples) -> list[Span]:
        """Return the spans that hold speech, in order, none longer than MAX_WINDOW_MS."""


class Recognizer(Protocol):
    def detect_language(self, speech: Samples) -> Language: ...

    def recognize_words(
        self, speech: Samples, language: Language, vocabulary: Sequence[str]
    ) -> list[Word]: ...


class Diarizer(Protocol):
    def embed_speech(
        self, samples: Samples, spans: Sequence[Span]
    ) -> tuple[list[Span], Embeddings]:
        """Divide spans into windows, and return those with a speaker embedding for each."""

    def label_speakers(self, embeddings: Embeddings) -> list[int]:
        """Return one label per row of embeddings. Rows of the same speaker share a label."""


class ModelSpeechEngine:
    """Calls each of its load functions once, when that model is first needed."""

    def __init__(
        self,
        *,
        load_detector: Callable[[], SpeechDetector],
        load_meeting_recognizer: Callable[[], Recognizer],
        load_voice_recognizer: Callable[[], Recognizer],
        load_diarizer: Callable[[], Diarizer],
    ) -> None:
        self._get_detector = cache(load_detector)
        self._get_meeting_recognizer = cache(load_meeting_recognizer)
        self._get_voice_recognizer = cache(load_voice_recognizer)
        self._get_diarizer = cache(load_diarizer)

    def detect_language(self, parts: Iterable[Samples]) -> Language:
        speech: list[Samples] = []
        for samples in parts:
            spans = self._get_detector().find_speech(samples)
            speech += [slice_samples(samples, span).copy() for span in spans]
            if sum(map(len, speech)) >= MAX_WINDOW_MS * SAMPLES_PER_MS:
                break
        if not speech:
            raise SpeechError("no_speech", "no part has speech to detect the language from")
        return self._get_meeting_recognizer().detect_language(np.concatenate(speech))

    def transcribe_part(
        self, part: AudioPart, language: Language, vocabulary: Sequence[str]
    ) -> PartTranscript:
        spans = self._get_detector().find_speech(part.samples)
        recognizer = self._get_meeting_recognizer()
        words = _recognize_spans(recognizer, part.samples, spans, language, vocabulary)
        windows, embeddings = self._get_diarizer().embed_speech(part.samples, spans)
        return PartTranscript(
            words=[Word(word.span.add_offset(part.start_ms), word.text) for word in words],
            windows=[window.add_offset(part.start_ms) for window in windows],
            embeddings=embeddings,
        )

    def build_segments(self, parts: Sequence[PartTranscript]) -> list[SpokenSegment]:
        spoken_parts = [part for part in parts if part.words]
        if not spoken_parts:
            return []
        words = [word for part in spoken_parts for word in part.words]
        windows = [window for part in spoken_parts for window in part.windows]
        embeddings = np.concatenate([part.embeddings for part in spoken_parts])
        return group_words(words, windows, self._get_diarizer().label_speakers(embeddings))

    def load_voice_model(self) -> None:
        self._get_detector()
        self._get_voice_recognizer()

    def transcribe_clip(self, samples: Samples, vocabulary: Sequence[str]) -> str:
        spans = self._get_detector().find_speech(samples)
        if not spans:
            return ""
        recognizer = self._get_voice_recognizer()
        language = recognizer.detect_language(join_spans(samples, spans))
        return join_words(_recognize_spans(recognizer, samples, spans, language, vocabulary))


def _recognize_spans(
    recognizer: Recognizer,
    samples: Samples,
    spans: Sequence[Span],
    language: Language,
    vocabulary: Sequence[str],
) -> list[Word]:
    return [
        Word(restore_span(word.span, window), word.text)
        for window in pack_windows(spans)
        for word in recognizer.recognize_words(join_spans(samples, window), language, vocabulary)
        if word.text.strip()
    ]
