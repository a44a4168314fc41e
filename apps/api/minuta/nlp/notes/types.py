"""The input and output of generate_notes."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto


@dataclass(frozen=True)
class Segment:
    speaker: str
    text: str


class SummaryLineKind(StrEnum):
    KEY_POINT = auto()
    DECISION = auto()
    OPEN_QUESTION = auto()


@dataclass(frozen=True)
class SummaryLine:
    kind: SummaryLineKind
    text: str
    segment_index: int


@dataclass(frozen=True)
class ExtractedStep:
    title: str
    due_date: date | None
    segment_index: int
    quote: str
    # The Segment.speaker who committed to the step or accepted it.
    assignee_speaker: str | None
    # The name that the step was addressed or assigned to, as the transcript spells it.
    assignee_name: str | None


@dataclass(frozen=True)
class MeetingNotes:
    summary_lines: list[SummaryLine]
    # Dated steps first, then in descending order of confidence.
    steps: list[ExtractedStep]

    @property
    def summary_text(self) -> str:
        return "\n".join(line.text for line in self.summary_lines)
