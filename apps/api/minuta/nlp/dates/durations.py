"""Finds how long a meeting lasts."""

from minuta.languages import Language
from minuta.nlp.dates.grammar import get_grammar
from minuta.nlp.dates.lengths import parse_length
from minuta.nlp.dates.parser import mask_dates
from minuta.nlp.dates.types import DurationMatch
from minuta.nlp.numbers import normalize_text


def find_duration(text: str, language: Language) -> DurationMatch | None:
    """Return the first length in hours or minutes, with its preposition.

    An offset ("in 2 hours") or a clock time ("às 2 horas") is not a duration.
    """
    grammar = get_grammar(language)
    normalized = normalize_text(text, language)
    for match in grammar.duration.finditer(mask_dates(normalized.text, language)):
        length = parse_length(match["length"], grammar)
        start, end = normalized.get_source_span(*match.span())
        is_millions = text[end - 1] == "M" and not text.isupper()
        if length.elapsed_time and not length.calendar_delta and not is_millions:
            return DurationMatch(start, end, length.elapsed_time)
    return None
