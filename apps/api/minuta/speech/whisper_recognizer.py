"""Speech recognition with OpenAI's Whisper."""

from collections.abc import Sequence
from pathlib import Path
from threading import Lock

import torch
import whisper
from whisper.timing import dtw

from minuta.languages import Language
from minuta.speech.types import Samples, Span, Word, convert_to_float


class WhisperRecognizer:
    def __init__(self, model_name: str, download_root: Path) -> None:
        # Loading by name also sets the alignment heads that word timestamps are tuned for.
        self._model = whisper.load_model(model_name, download_root=str(download_root))
        # Decoding installs hooks on the model, so two threads cannot share it.
        self._lock = Lock()
        # Numba compiles the word alignment on its first call, which would delay the first clip.
        dtw(torch.zeros(2, 2))

    def detect_language(self, speech: Samples) -> Language:
        window = whisper.pad_or_trim(convert_to_float(speech))
        spectrogram = whisper.log_mel_spectrogram(window, self._model.dims.n_mels)
        with self._lock:
            _, probabilities = self._model.detect_language(spectrogram.to(self._model.device))
        return max(Language, key=lambda language: probabilities[language.value])

    def recognize_words(
        self, speech: Samples, language: Language, vocabulary: Sequence[str]
    ) -> list[Word]:
        with self._lock:
            result = self._model.transcribe(
                convert_to_float(speech),
                language=language.value,
                initial_prompt=_build_prompt(vocabulary),
                word_timestamps=True,
                condition_on_previous_text=False,
                fp16=self._model.device.type == "cuda",
            )
        return [
            Word(Span(round(word["start"] * 1000), round(word["end"] * 1000)), word["word"])
            for segment in result["segments"]
            for word in segment["words"]
        ]


def _build_prompt(vocabulary: Sequence[str]) -> str | None:
    # Whisper keeps the end of a prompt that is too long, so the most likely names go last.
    return f"{', '.join(reversed(vocabulary))}." if vocabulary else None
