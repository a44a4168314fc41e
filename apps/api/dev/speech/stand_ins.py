"""Stand-ins for speech models that could not be downloaded."""

import re
from collections.abc import Sequence
from threading import Lock

import numpy as np
from pocketsphinx import Decoder

from minuta.languages import Language
from minuta.speech.errors import SpeechError
from minuta.speech.types import SAMPLE_RATE, Embeddings, Samples, Span, Word

FRAME_MS = 10
# PocketSphinx writes silence as <sil>, noise as [NOISE] and a second pronunciation as word(2).
NON_WORD_PREFIXES = ("<", "[")
PRONUNCIATION_SUFFIX = re.compile(r"\(\d+\)$")


class PocketSphinxRecognizer:
    """Recognizes English only, and gets about half of the words of human speech wrong."""

    def __init__(self) -> None:
        self._decoder = Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")
        self._lock = Lock()

    def detect_language(self, speech: Samples) -> Language:
        return Language.EN

    def recognize_words(
        self, speech: Samples, language: Language, vocabulary: Sequence[str]
    ) -> list[Word]:
        if language is not Language.EN:
            raise SpeechError("unsupported_language", f"language={language} needs Whisper")
        with self._lock:
            self._decoder.start_utt()
            self._decoder.process_raw(speech.tobytes(), full_utt=True)
            self._decoder.end_utt()
            return [
                Word(
                    Span(segment.start_frame * FRAME_MS, segment.end_frame * FRAME_MS),
                    f" {PRONUNCIATION_SUFFIX.sub('', segment.word)}",
                )
                for segment in self._decoder.seg() or []
                if not segment.word.startswith(NON_WORD_PREFIXES)
            ]


class SingleSpeakerDiarizer:
    def embed_speech(
        self, samples: Samples, spans: Sequence[Span]
    ) -> tuple[list[Span], Embeddings]:
        return list(spans), np.zeros((len(spans), 1), np.float32)

    def label_speakers(self, embeddings: Embeddings) -> list[int]:
        return [0] * len(embeddings)
