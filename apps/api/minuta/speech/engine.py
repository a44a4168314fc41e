"""The interface between the workers and the speech models."""

from collections.abc import Iterable, Sequence
from typing import Protocol

from minuta.languages import Language
from minuta.speech.types import AudioPart, PartTranscript, Samples, SpokenSegment


class SpeechEngine(Protocol):
    """The API process constructs an engine too, so a model may load only when it is first used."""

    def detect_language(self, parts: Iterable[Samples]) -> Language:
        """Return the language of the first speech in parts, or raise SpeechError without any."""

    def transcribe_part(
        self, part: AudioPart, language: Language, vocabulary: Sequence[str]
    ) -> PartTranscript:
        """Transcribe part. vocabulary lists names that may be spoken, the most likely first."""

    def build_segments(self, parts: Sequence[PartTranscript]) -> list[SpokenSegment]:
        """Join all parts of a recording, with speaker numbers that hold across them."""

    def load_voice_model(self) -> None:
        """Load what transcribe_clip needs, so that its first call is as fast as the others."""

    def transcribe_clip(self, samples: Samples, vocabulary: Sequence[str]) -> str:
        """Return the text of a short clip in any Language, or "" when it has no speech."""
