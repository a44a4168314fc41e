"""Finds a vocabulary's phrases in text, ignoring case and accents."""

import re
from collections.abc import Iterator
from functools import lru_cache

from minuta.nlp.text import fold_text

SEPARATORS = " \t\r\n,;:.!?¿¡-–—"
# Unlike \b, these also keep a phrase from matching part of an address, a URL or a contraction.
PHRASE_START = r"(?<![\w@/])(?<!\w[.'])"
PHRASE_END = r"(?![\w@]|[.']\w)"
# Excludes the hyphen, which also separates words. An overlap would make matching exponential.
ANY_WORD = r"[^\s-]+"
# For a phrase that counts only after punctuation or a blanked span.
AFTER_PUNCTUATION = r"(?<=[,.!\n]\s)"

# Many phrases are tried on the same text in turn.
_fold_text = lru_cache(maxsize=8)(fold_text)


class Phrases:
    """Lower-case regular expressions that match whole words. The first alternative wins.

    A space in a pattern also matches a hyphen or a line break, and an apostrophe is optional.
    """

    def __init__(self, *patterns: str) -> None:
        alternatives = fold_text("|".join(patterns)).replace(" ", r"(?:[\s-]++)").replace("'", "'?")
        self._regex = re.compile(f"{PHRASE_START}(?:{alternatives}){PHRASE_END}")

    def find(self, text: str, start: int = 0) -> re.Match[str] | None:
        return self._regex.search(_fold_text(text), start)

    def find_all(self, text: str) -> Iterator[re.Match[str]]:
        return self._regex.finditer(_fold_text(text))

    def match(self, text: str, start: int = 0) -> re.Match[str] | None:
        """Return the phrase that follows the index start, after any separators."""
        return self._regex.match(_fold_text(text), skip_separators(text, start))

    def match_end(self, text: str) -> re.Match[str] | None:
        """Return the phrase that ends text, before any separators."""
        end = len(text.rstrip(SEPARATORS))
        return next((match for match in self.find_all(text) if match.end() == end), None)

    def skip_phrases(self, text: str, start: int = 0) -> int:
        """Return the index after the consecutive phrases that follow the index start."""
        while match := self.match(text, start):
            start = match.end()
        return start

    def strip_start(self, text: str) -> str:
        return text[self.skip_phrases(text) :]

    def strip_end(self, text: str) -> str:
        for match in reversed(list(self.find_all(text))):
            if text[match.end() :].strip(SEPARATORS):
                break
            text = text[: match.start()]
        return text

    def blank_phrases(self, text: str) -> str:
        for match in self.find_all(text):
            text = blank_span(text, *match.span())
        return text


def build_word_set(words: str) -> frozenset[str]:
    return frozenset(fold_text(words).split())


def skip_separators(text: str, start: int) -> int:
    return len(text) - len(text[start:].lstrip(SEPARATORS))


def blank_matches(text: str, *patterns: re.Pattern[str]) -> str:
    for pattern in patterns:
        text = pattern.sub(lambda match: "\n" * len(match[0]), text)
    return text


def blank_span(text: str, start: int, end: int) -> str:
    """Replace a span with line breaks, which keep the offsets and end any name before them."""
    return text[:start] + "\n" * (end - start) + text[end:]
