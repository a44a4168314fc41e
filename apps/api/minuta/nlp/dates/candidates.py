"""Finds where the rules match in normalized text, and selects among overlapping matches."""

import re
from bisect import bisect_right
from dataclasses import dataclass

from minuta.nlp.dates.grammar import Grammar, RulePattern
from minuta.nlp.dates.resolution import DATE_RESOLVERS
from minuta.nlp.dates.vocabulary import Rule
from minuta.nlp.numbers import mask_match

# Bounds the search for the words before an expression, which keeps the parser linear.
MAX_PREFIX_LENGTH = 40
ADJACENT_GAPS = ["", " ", ", ", " - "]


@dataclass(frozen=True)
class Candidate:
    # The span includes the shift and the prepositions.
    start: int
    end: int
    rule: Rule
    is_weak: bool
    groups: dict[str, str]
    # "two days before" in "two days before Friday".
    shift: re.Match[str] | None


def find_candidates(text: str, grammar: Grammar) -> list[Candidate]:
    """Return the expressions in text, in order and without overlaps."""
    text = grammar.non_date.sub(mask_match, text)
    # The "T" of an ISO 8601 timestamp would hide the boundary between its date and its time.
    text = re.sub(r"(?<=-[0-9]{2})t(?=[0-9]{2}:)", " ", text)
    candidates = [
        build_candidate(rule_pattern, match, grammar)
        for rule_pattern in grammar.rule_patterns
        for match in find_overlapping_matches(rule_pattern.pattern, text)
    ]
    return select_longest_cover(remove_unconfirmed(candidates, text, grammar))


def find_overlapping_matches(pattern: re.Pattern[str], text: str) -> list[re.Match[str]]:
    """Unlike finditer, also return "3 pm" in "May 5 3 pm", where "5 3 pm" matches first."""
    matches = []
    position = 0
    while match := pattern.search(text, position):
        matches.append(match)
        position = match.start() + 1
    return matches


def build_candidate(rule_pattern: RulePattern, match: re.Match[str], grammar: Grammar) -> Candidate:
    text, start = match.string, match.start()
    is_date = rule_pattern.rule in DATE_RESOLVERS
    shift = match_prefix(grammar.shift, text, start) if is_date else None
    if shift:
        start = shift.start()
    if prepositions := match_prefix(grammar.prepositions, text, start):
        start = prepositions.start()
    groups = {name: value for name, value in match.groupdict().items() if value is not None}
    return Candidate(start, match.end(), rule_pattern.rule, rule_pattern.is_weak, groups, shift)


def match_prefix(pattern: re.Pattern[str], text: str, end: int) -> re.Match[str] | None:
    return pattern.search(text, max(0, end - MAX_PREFIX_LENGTH), end)


def remove_unconfirmed(candidates: list[Candidate], text: str, grammar: Grammar) -> list[Candidate]:
    """Keep a weak candidate only beside a strong one, or before a clause boundary or time zone."""
    adjacent_starts: set[int] = set()
    adjacent_ends: set[int] = set()
    for strong in (candidate for candidate in candidates if not candidate.is_weak):
        for gap in ADJACENT_GAPS:
            if text.startswith(gap, strong.end):
                adjacent_starts.add(strong.end + len(gap))
            if text.endswith(gap, 0, strong.start):
                adjacent_ends.add(strong.start - len(gap))

    def is_confirmed(candidate: Candidate) -> bool:
        if candidate.start in adjacent_starts or candidate.end in adjacent_ends:
            return True
        followers = [grammar.clause_boundary, grammar.time_zone]
        return any(pattern.match(text, candidate.end) for pattern in followers)

    return [each for each in candidates if not each.is_weak or is_confirmed(each)]


def select_longest_cover(candidates: list[Candidate]) -> list[Candidate]:
    """Return the disjoint candidates that cover the most text (weighted interval scheduling).

    "Friday" with "3 pm" thus wins over "Friday 3", the longest single candidate.
    """
    candidates = sorted(candidates, key=lambda candidate: candidate.end)
    ends = [candidate.end for candidate in candidates]
    # best_lengths[count] is the most text that the first count candidates can cover.
    best_lengths = [0]
    for candidate in candidates:
        preceding_length = best_lengths[bisect_right(ends, candidate.start)]
        length = preceding_length + candidate.end - candidate.start
        best_lengths.append(max(length, best_lengths[-1]))

    selected = []
    count = len(candidates)
    while count:
        if best_lengths[count] == best_lengths[count - 1]:
            count -= 1
        else:
            selected.append(candidates[count - 1])
            count = bisect_right(ends, selected[-1].start)
    return selected[::-1]
