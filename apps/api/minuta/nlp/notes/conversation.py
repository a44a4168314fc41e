"""The context that step extraction works in."""

from dataclasses import dataclass
from datetime import date, datetime

from minuta.languages import Language
from minuta.nlp.dates.parser import find_dates
from minuta.nlp.dates.types import DateMatch
from minuta.nlp.notes.sentences import Sentence
from minuta.nlp.notes.vocabulary import VOCABULARIES
from minuta.nlp.notes.vocabulary.base import Vocabulary


@dataclass(frozen=True)
class Conversation:
    sentences: list[Sentence]
    language: Language
    recorded_at: datetime
    region: str | None

    @property
    def vocabulary(self) -> Vocabulary:
        return VOCABULARIES[self.language]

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


def get_due_date(deadlines: list[DateMatch]) -> date | None:
    """Return the last date, which is the valid one after a correction: "Monday, no, Tuesday"."""
    return next((match.date for match in reversed(deadlines) if match.date), None)
