"""Finds dates and times in running text."""

import datetime as dt
import re
from dataclasses import replace

from minuta.languages import Language
from minuta.nlp.dates.candidates import ADJACENT_GAPS, Candidate, find_candidates
from minuta.nlp.dates.expression import Context, Expression
from minuta.nlp.dates.grammar import get_grammar
from minuta.nlp.dates.lengths import parse_length, shift_date
from minuta.nlp.dates.locales import is_day_first
from minuta.nlp.dates.resolution import resolve_expression
from minuta.nlp.dates.schedule import combine_matches
from minuta.nlp.dates.time_zones import resolve_time_zone
from minuta.nlp.dates.times import END_OF_DAY, inherit_half_day
from minuta.nlp.dates.types import DateMatch
from minuta.nlp.dates.vocabulary import Rule
from minuta.nlp.numbers import MASK_CHARACTER, mask_match, normalize_text
from minuta.nlp.text import fold_text

# In capitals after a lower-case word: "pagar o DAS", "rever o plano A".
ACRONYM = re.compile(r"(?<=[a-z] )[A-Z]{1,3} (?![0-9])")


def find_dates(
    text: str, language: Language, reference_time: dt.datetime, region: str | None
) -> list[DateMatch]:
    """Return the expressions in text, in order. A date and an adjacent time are one match.

    reference_time is in the user's time zone, and so is a result without a time_zone.
    region (ISO 3166) decides the order of day and month.
    """
    context = Context(get_grammar(language), reference_time, is_day_first(language, region))
    normalized = normalize_text(text, language)
    # A zone can follow the time ("3pm EST on Friday") or the whole ("3pm on Friday EST").
    parts = attach_time_zones(find_parts(normalized.text, context), normalized.text, language)
    parts = attach_time_zones(combine_adjacent(parts, normalized.text), normalized.text, language)
    matches = []
    for match in apply_corrections(parts, normalized.text, language):
        start, end = normalized.get_source_span(match.start, match.end)
        start = skip_acronym(text, start, end, language)
        is_end_of_today = match.date is None and match.time == END_OF_DAY
        date = reference_time.date() if is_end_of_today else match.date
        matches.append(replace(match, start=start, end=end, date=date))
    return matches


def find_period_end(text: str, language: Language, reference_time: dt.datetime) -> dt.date | None:
    """Return the last day of the month or quarter in "to March" or "in Q2".

    find_dates skips these, because most describe something: "the March invoice".
    """
    grammar = get_grammar(language)
    masked_text = grammar.non_date.sub(mask_match, normalize_text(text, language).text)
    matches = list(grammar.month_or_quarter.finditer(masked_text))
    if not matches:
        return None
    groups = {name: value for name, value in matches[-1].groupdict().items() if value}
    context = Context(grammar, reference_time, is_day_first(language, None))
    rule = Rule.END_OF_QUARTER if "quarter" in groups else Rule.END_OF_UNIT
    return resolve_expression(rule, Expression(matches[-1].span(), groups, context)).date


def is_correction(text: str, language: Language) -> bool:
    """Return whether text, which separates two values, retracts the first: ", no wait, "."""
    return get_grammar(language).correction.fullmatch(fold_text(text)) is not None


def mask_dates(normalized_text: str, language: Language) -> str:
    """Mask dates and times, so that their numbers are not read as amounts or durations."""
    characters = list(normalized_text)
    for candidate in find_candidates(normalized_text, get_grammar(language)):
        # "At 1500" is also an amount.
        if "compact_clock" not in candidate.groups:
            length = candidate.end - candidate.start
            characters[candidate.start : candidate.end] = MASK_CHARACTER * length
    return "".join(characters)


def find_parts(text: str, context: Context) -> list[DateMatch]:
    candidates = find_candidates(text, context.grammar)
    parts = [resolve_candidate(candidate, text, context) for candidate in candidates]
    # Without its date, the time of "February 30 at 3pm" would be taken for today's.
    has_invalid_date = None in parts
    return [part for part in parts if part and (part.date or not has_invalid_date)]


def resolve_candidate(candidate: Candidate, text: str, context: Context) -> DateMatch | None:
    """Return the value of candidate, or None for a day that does not exist ("February 30")."""
    span = candidate.start, candidate.end
    try:
        match = resolve_expression(candidate.rule, Expression(span, candidate.groups, context))
    except ValueError:
        return None
    if match.date and (shift := candidate.shift):
        length = parse_length(shift["length"], context.grammar, is_negative=bool(shift["past"]))
        match = replace(match, date=shift_date(match.date, length))
    return replace(match, is_deadline=bool(context.grammar.deadline.search(text, *span)))


def attach_time_zones(parts: list[DateMatch], text: str, language: Language) -> list[DateMatch]:
    """Extend each clock time in parts over the time zone that follows it in text."""
    pattern = get_grammar(language).time_zone
    return [
        replace(part, end=match.end(), time_zone=resolve_time_zone(match, language))
        if part.has_clock_time and (match := pattern.match(text, part.end))
        else part
        for part in parts
    ]


def skip_acronym(text: str, start: int, end: int, language: Language) -> int:
    """Return start, moved past an acronym that normalization made look like a preposition."""
    acronym = ACRONYM.search(text, start, end)
    prepositions = get_grammar(language).prepositions
    if acronym and prepositions.match(fold_text(text[start : acronym.end()])):
        return acronym.end()
    return start


def combine_adjacent(parts: list[DateMatch], text: str) -> list[DateMatch]:
    matches: list[DateMatch] = []
    for part in parts:
        if matches and is_continuation(matches[-1], part, text):
            matches[-1] = combine_matches(matches[-1], part)
        else:
            matches.append(part)
    return matches


def apply_corrections(parts: list[DateMatch], text: str, language: Language) -> list[DateMatch]:
    """Read "Monday at 3, no wait, at 4" as one match, in which the later values win."""
    matches: list[DateMatch] = []
    for part in parts:
        if matches and is_correction(text[matches[-1].end : part.start], language):
            matches[-1] = combine_matches(inherit_half_day(part, matches[-1]), matches[-1])
        else:
            matches.append(part)
    return matches


def is_continuation(previous: DateMatch, part: DateMatch, text: str) -> bool:
    has_conflicting_dates = previous.date and part.date and previous.date != part.date
    has_two_times = previous.has_clock_time and part.has_clock_time
    is_adjacent = text[previous.end : part.start] in ADJACENT_GAPS
    return is_adjacent and not has_conflicting_dates and not has_two_times
