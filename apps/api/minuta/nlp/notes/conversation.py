"""The context that step extraction works in."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

from minuta.languages import Language
from minuta.nlp.dates.parser import find_dates
from minuta.nlp.dates.types import DateMatch
from minuta.nlp.notes.sentences import Sentence, split_sentences
from minuta.nlp.notes.types import Segment
from minuta.nlp.notes.vocabulary import VOCABULARIES
from minuta.nlp.notes.vocabulary.base import Vocabulary

# The number of sentences for which a marker such as "next steps" stays in effect.
PLANNING_MARKER_RANGE = 8


@dataclass(frozen=True)
class Conversation:
    sentences: list[Sentence]
    language: Language
    recorded_at: datetime
    region: str | None

    @property
    def vocabulary(self) -> Vocabulary:
        return VOCABULARIES[self.language]

    @cached_property
    def planning_marker_flags(self) -> list[bool]:
        markers = self.vocabulary.planning_markers
        return [bool(markers.search(sentence.text)) for sentence in self.sentences]

    def follows_planning_marker(self, sentence_index: int) -> bool:
        first_index = max(0, sentence_index - PLANNING_MARKER_RANGE)
        return any(self.planning_marker_flags[first_index : sentence_index + 1])

    def count_following(self, sentence_index: int) -> int:
        return len(self.sentences) - sentence_index - 1

    def is_later_date(self, due_date: date | None) -> bool:
        return due_date is not None and due_date > self.recorded_at.date()

    def find_deadlines(self, text: str) -> list[DateMatch]:
        """Find the dates in text that are not past, recurring or attributes ("Monday's notes")."""
        return [
            match
            for match in find_dates(text, self.language, self.recorded_at, self.region)
            if not match.is_recurring
            and (match.date is None or match.date >= self.recorded_at.date())
            and not self.is_date_attribute(text, match)
        ]

    def is_date_attribute(self, text: str, match: DateMatch) -> bool:
        # The span of a date includes some prepositions and follows others.
        prefix = text[: match.start] + text[match.start :].split()[0]
        return match.date is not None and bool(self.vocabulary.date_attributes.search(prefix))


def build_conversation(
    segments: Sequence[Segment], language: Language, recorded_at: datetime, region: str | None
) -> Conversation:
    sentences = split_sentences(segments, VOCABULARIES[language])
    return Conversation(sentences, language, recorded_at, region)


def get_due_date(deadlines: list[DateMatch]) -> date | None:
    """Return the last date, which is the valid one after a correction: "Monday, no, Tuesday"."""
    return next((match.date for match in reversed(deadlines) if match.date), None)
