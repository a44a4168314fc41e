"""A SpeechEngine that returns fixed text for any audio that is not silent. It loads no model."""

from collections.abc import Iterable, Sequence

import numpy as np

from minuta.languages import Language
from minuta.speech.types import AudioPart, PartTranscript, Samples, Span, SpokenSegment, Word

VOICE_TEXT = "create a task to review the contract tomorrow"
MAX_SILENT_AMPLITUDE = 30

# Two speakers alternate. Each script has a decision and exactly three next steps.
SCRIPTS = {
    Language.EN: [
        "The pilot went well, and the client wants to extend it to all three depots.",
        "We decided to keep the annual price for the new contract.",
        "I will send the revised proposal on Friday.",
        "I will call the supplier tomorrow.",
        "I will update the project budget.",
    ],
    Language.PT: [
        "O piloto correu bem, e o cliente gostou dos resultados nos três depósitos.",
        "Decidimos manter o preço anual no novo contrato.",
        "Eu vou enviar a proposta revisada na sexta-feira.",
        "Eu vou ligar para o fornecedor amanhã.",
        "Eu vou atualizar o orçamento do projeto.",
    ],
    Language.ES: [
        "El piloto salió bien, y al cliente le gustaron los resultados en los tres almacenes.",
        "Decidimos mantener el precio anual en el nuevo contrato.",
        "Yo voy a enviar la propuesta revisada el viernes.",
        "Yo voy a llamar al proveedor mañana.",
        "Yo voy a actualizar el presupuesto del proyecto.",
    ],
}


class FixedSpeechEngine:
    def detect_language(self, parts: Iterable[Samples]) -> Language:
        return Language.EN

    def transcribe_part(
        self, part: AudioPart, language: Language, vocabulary: Sequence[str]
    ) -> PartTranscript:
        """Spread the script over part, with each of its lines as one Word."""
        lines = SCRIPTS[language]
        spans = Span(part.start_ms, part.end_ms).split_evenly(len(lines))
        words = list(map(Word, spans, lines)) if _has_sound(part.samples) else []
        return PartTranscript(words, windows=[], embeddings=np.empty((0, 0), np.float32))

    def build_segments(self, parts: Sequence[PartTranscript]) -> list[SpokenSegment]:
        lines = next((part.words for part in parts if part.words), [])
        return [
            SpokenSegment(index % 2 + 1, line.span.start_ms, line.span.end_ms, line.text)
            for index, line in enumerate(lines)
        ]

    def load_voice_model(self) -> None:
        pass

    def transcribe_clip(self, samples: Samples, vocabulary: Sequence[str]) -> str:
        return VOICE_TEXT if _has_sound(samples) else ""


def _has_sound(samples: Samples) -> bool:
    return bool(np.any(samples > MAX_SILENT_AMPLITUDE))
