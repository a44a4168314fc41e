"""Finds amounts of money in running text."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from minuta.languages import Language
from minuta.nlp.currencies import CURRENCY_NAMES, resolve_currency
from minuta.nlp.dates.parser import mask_dates
from minuta.nlp.numbers import normalize_text
from minuta.nlp.text import fold_text
from minuta.parsing.amounts import parse_amount
from minuta.parsing.errors import ParseError

HALF = Decimal("0.5")
MIN_REMAINDER = 100
SCALES = {
    **dict.fromkeys(["k", "mil", "thousand", "grand"], 10**3),
    **dict.fromkeys(["m", "mm", "mi", "mn", "million", "millions"], 10**6),
    **dict.fromkeys(["milhao", "milhoes", "millon", "millones"], 10**6),
    **dict.fromkeys(["bi", "bn", "billion", "billions", "bilhao", "bilhoes"], 10**9),
    **dict.fromkeys(["mil milhoes", "mil millones"], 10**9),
}


def build_alternation(words: Iterable[str]) -> str:
    return "|".join(map(re.escape, sorted(words, key=len, reverse=True)))


SCALE = build_alternation(SCALES)
CURRENCY = build_alternation(CURRENCY_NAMES)
MONEY_PATTERN = re.compile(
    rf"""
    (?<![\w\#+]) (?<![0-9][.,:/'-])
    (?: (?P<leading_currency>{CURRENCY}) [ ]? )?
    (?: (?P<number> -?[0-9]{{1,15}} (?: [.,'][0-9]{{1,15}} | [ ][0-9]{{3}}(?![0-9]) ){{0,5}} )
      | (?: half[ ]a | meio | medio ) (?=[ ][mb]il)
    )
    (?: (?P<inner_half>[ ]and[ ]a[ ]half)? [ ]? (?P<scale>{SCALE}) )?
    (?P<trailing_half> [ ] (?: e[ ]meio | y[ ]medio | and[ ]a[ ]half ) )?
    (?(leading_currency) | (?: (?:[ ]de[ ]|[ ])? (?P<trailing_currency>{CURRENCY}) )? )
    (?! \w | [.,:/'-][0-9] | [ ]?% | [ ](?:percent|por[ ]ci?ento)\b )
    """,
    re.VERBOSE,
)
TERM_SEPARATORS = [" ", " e ", " y ", " and "]


@dataclass(frozen=True)
class AmountMatch:
    start: int
    end: int
    # None when the separators allow no single reading, such as "50.000" in English.
    value: Decimal | None
    # An ISO 4217 code, or None when the text names no currency.
    currency: str | None
    # False for a bare number, which may not be money at all.
    has_unit: bool


def find_amounts(text: str, language: Language, region: str | None) -> list[AmountMatch]:
    """Return the amounts in text, in order. region decides what "$" and "pesos" mean."""
    normalized = normalize_text(text, language)
    amounts = []
    for terms in group_terms(mask_dates(normalized.text, language), language):
        first, last = terms[0], terms[-1]
        start, end = normalized.get_source_span(first.start(), last.end())
        values = [compute_value(term, language) for term in terms]
        currency_name = first["leading_currency"] or last["trailing_currency"]
        # Normalization turns "fifty thousand" into digits, so only the source shows its scale.
        has_scale = first["scale"] or SCALES.keys() & fold_text(text[start:end]).split()
        amounts.append(
            AmountMatch(
                start,
                end,
                value=None if None in values else sum(filter(None, values), Decimal(0)),
                currency=resolve_currency(currency_name, region) if currency_name else None,
                has_unit=bool(currency_name or has_scale),
            )
        )
    return amounts


def group_terms(normalized_text: str, language: Language) -> list[list[re.Match[str]]]:
    """Return the terms of each amount: "2 milhões e 500 mil" is one amount of two terms."""
    groups: list[list[re.Match[str]]] = []
    for term in MONEY_PATTERN.finditer(normalized_text):
        if groups and is_remainder(groups[-1][-1], term, language):
            groups[-1].append(term)
        else:
            groups.append([term])
    return groups


def is_remainder(previous: re.Match[str], term: re.Match[str], language: Language) -> bool:
    if not previous["scale"] or previous["trailing_currency"] or term["leading_currency"]:
        return False
    if term.string[previous.end() : term.start()] not in TERM_SEPARATORS:
        return False
    value = compute_value(term, language)
    # A small number starts another phrase: "50k and 3 licences".
    return value is not None and MIN_REMAINDER <= value < SCALES[previous["scale"]]


def compute_value(term: re.Match[str], language: Language) -> Decimal | None:
    # In English "2 mil" is slang for two million, and a Portuguese or Spanish speaker's thousand.
    if term["scale"] == "mil" and language == Language.EN:
        return None
    try:
        number = parse_amount(term["number"], language) if term["number"] else HALF
    except ParseError:
        return None
    value = number * SCALES.get(term["scale"], 1)
    if term["inner_half"] or term["trailing_half"]:
        value += HALF * max((scale for scale in SCALES.values() if scale <= value), default=1)
    return value
