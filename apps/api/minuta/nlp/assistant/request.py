"""One request of a message, with the views of its text that the parsers share."""

import re
from dataclasses import dataclass
from functools import cached_property

from minuta.nlp.assistant.phrases import blank_matches, blank_span
from minuta.nlp.assistant.types import MessageContext
from minuta.nlp.assistant.vocabulary import VOCABULARIES
from minuta.nlp.assistant.vocabulary.types import Vocabulary
from minuta.nlp.dates.parser import find_dates
from minuta.nlp.dates.types import DateMatch

ADDRESS = re.compile(r"<?([\w.%+'-]{1,64}@[\w-]+(?:\.[\w-]+)*)>?")
QUOTATION = re.compile(r""""[^"]+"|“[^“”]+”|«[^«»]+»|(?<!\w)['‘].+?['’](?!\w)""")
URL = re.compile(
    r"(?:https?://|(?<![\w.@-])[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}/)\S*[\w/=]", re.IGNORECASE
)


@dataclass(frozen=True)
class Request:
    text: str
    context: MessageContext

    @property
    def vocabulary(self) -> Vocabulary:
        return VOCABULARIES[self.context.language]

    @cached_property
    def unquoted_text(self) -> str:
        """text with its quotations and URLs blanked, because they are copied and never parsed."""
        return blank_matches(self.text, QUOTATION, URL)

    @cached_property
    def dates(self) -> list[DateMatch]:
        context = self.context
        return find_dates(
            self.unquoted_text, context.language, context.reference_time, context.region
        )

    @cached_property
    def undated_text(self) -> str:
        """unquoted_text with its dates blanked."""
        return blank_dates(self.unquoted_text, self.dates)

    @cached_property
    def command(self) -> str:
        """undated_text from its first word that is not a preamble such as "please"."""
        return self.vocabulary.preambles.strip_start(self.undated_text)

    def extract_span(self, start: int, end: int) -> "Request":
        return Request(self.text[start:end].strip(), self.context)


def blank_dates(text: str, dates: list[DateMatch]) -> str:
    for match in dates:
        text = blank_span(text, match.start, match.end)
    return text
