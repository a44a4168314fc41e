"""Rewrites text so that one pattern matches typed digits and transcribed number words alike."""

import re
from dataclasses import dataclass

from text_to_num import Token, find_numbers  # type: ignore[import-untyped]

from minuta.languages import Language
from minuta.nlp.text import fold_text

# Replaces characters that no pattern may match. It is a word character, so it is no boundary.
MASK_CHARACTER = "_"
TOKEN_PATTERN = re.compile(r"[a-z]+|[^a-z\s]+")
ADDRESS_PATTERN = re.compile(r"://|[a-z0-9]@[a-z0-9]|[a-z]{2}\.[a-z]{2,6}/|\bwww\.")

# text2num recognizes these number words only with their accents.
ACCENTED_WORDS = {
    fold_text(word): word
    for word in [
        *["milhão", "milhões", "bilhão", "bilhões", "millón", "vírgula"],
        *["veintiún", "veintidós", "veintitrés"],
        *["sétimo", "séptimo", "décimo", "vigésimo", "trigésimo"],
    ]
}

# Each alternative ends with a number word that has another meaning there and stays a word.
LITERAL_WORD_PATTERN = re.compile(
    r"""
    (?: \b(?:segunda|quarta|quinta|sexta)s?                 # Portuguese weekdays
      | \b(?:quarto|cuarto)                                 # a quarter of an hour
      | \bpor[ ]ci?ento                                     # percent
      | [0-9]o?(?:[ ]de[ ]|[ /-])dez                        # December
      | (?:[0-9]|\b(?:point|virgula|coma)[ ][a-z]+|\b(?:meio|medio|half(?:[ ]a)?))[ ]?
        (?:thousand|mil|[mb]il(?:lions?|hao|hoes|lon|lones))   # a scale
      | (?<=[0-9][ ]mil[ ])mil(?:hoes|lones)                # the second word of a scale
    )\b
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class NormalizedText:
    """Folded text with single spaces, digits for number words, and URLs and addresses masked."""

    text: str
    # For each character of text, the span of the source text that it came from.
    source_spans: list[tuple[int, int]]

    def get_source_span(self, start: int, end: int) -> tuple[int, int]:
        return self.source_spans[start][0], self.source_spans[end - 1][1]


class SourceToken(Token):  # type: ignore[misc]  # text2num ships no type information.
    """A word, or a run of digits and punctuation. The method names are text2num's."""

    def __init__(self, match: re.Match[str], is_literal: bool) -> None:
        self.start, self.end = match.span()
        self.word = get_recognized_spelling(match)
        self.is_literal = is_literal

    def text(self) -> str:
        return self.word

    def not_a_number_part(self) -> bool:
        return self.is_literal


def normalize_text(text: str, language: Language) -> NormalizedText:
    folded_text = mask_addresses(fold_text(text))
    replacements = find_number_words(folded_text, language)
    replacements += [(*space.span(), " ") for space in re.finditer(r"\s{2,}|[^\S ]", folded_text)]

    parts: list[str] = []
    source_spans: list[tuple[int, int]] = []
    position = 0
    for start, end, replacement in [*sorted(replacements), (len(text), len(text), "")]:
        parts += [folded_text[position:start], replacement]
        source_spans += [(index, index + 1) for index in range(position, start)]
        source_spans += [(start, end)] * len(replacement)
        position = end
    return NormalizedText("".join(parts), source_spans)


def get_recognized_spelling(token: re.Match[str]) -> str:
    # text2num panics on text that has no UTF-8 encoding, such as an unpaired surrogate.
    if not token[0].isascii():
        return ";"
    # It reads a Spanish "segundo" as the unit of time, except after "décimo" or "vigésimo".
    if token[0] == "segundo" and not token.string.endswith("imo ", 0, token.start()):
        return "segunda"
    return ACCENTED_WORDS.get(token[0], token[0])


def mask_match(match: re.Match[str]) -> str:
    return MASK_CHARACTER * len(match[0])


def mask_addresses(folded_text: str) -> str:
    return re.sub(
        r"\S+",
        lambda word: mask_match(word) if ADDRESS_PATTERN.search(word[0]) else word[0],
        folded_text,
    )


def find_number_words(folded_text: str, language: Language) -> list[tuple[int, int, str]]:
    """Return (start, end, digits) for each spelled number. Ordinals end in "th" in any language."""
    literal_ends = {match.end() for match in LITERAL_WORD_PATTERN.finditer(folded_text)}
    tokens = [
        SourceToken(match, match.end() in literal_ends)
        for match in TOKEN_PATTERN.finditer(folded_text)
        if match[0] != "-"
    ]
    return [
        (
            tokens[number.start].start,
            tokens[number.end - 1].end,
            f"{number.value:.0f}th" if number.is_ordinal else number.text,
        )
        for number in find_numbers(tokens, language.value, 0)
    ]
