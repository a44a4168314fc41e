"""Voice activity detection with Silero VAD, whose model is part of its package."""

import torch

from minuta.speech.types import SAMPLES_PER_MS, Samples, Span, convert_to_float
from minuta.speech.windows import MAX_WINDOW_MS

# Silero's defaults miss much of the distant speech in a meeting room.
SPEECH_THRESHOLD = 0.2
MIN_SILENCE_MS = 800
PADDING_MS = 192


class SileroDetector:
    def __init__(self) -> None:
        # Importing silero_vad limits PyTorch, and so Whisper, to one thread.
        thread_count = torch.get_num_threads()
        import silero_vad

        torch.set_num_threads(thread_count)
        self._model = silero_vad.load_silero_vad(sequence=True)
        self._get_timestamps = silero_vad.get_speech_timestamps_sequence

    def find_speech(self, samples: Samples) -> list[Span]:
        timestamps = self._get_timestamps(
            convert_to_float(samples),
            self._model,
            threshold=SPEECH_THRESHOLD,
            min_silence_duration_ms=MIN_SILENCE_MS,
            speech_pad_ms=PADDING_MS,
            max_speech_duration_s=MAX_WINDOW_MS / 1000,
        )
        return [
            Span(timestamp["start"] // SAMPLES_PER_MS, timestamp["end"] // SAMPLES_PER_MS)
            for timestamp in timestamps
        ]
