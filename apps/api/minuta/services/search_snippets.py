"""The excerpt that a search hit shows."""

import re
import unicodedata
from collections.abc import Sequence

from minuta.nlp.text import fold_text

MAX_SNIPPET_LENGTH = 140
# Short enough that the match is on the first line of a phone's list row.
LEADING_CONTEXT_LENGTH = 30
ELLIPSIS = "…"


def build_snippet(source: str, terms: Sequence[str]) -> str:
    """Return one line of source around the first of terms in it, or its start if it has none."""
    text = _normalize_text(source)
    if len(text) <= MAX_SNIPPET_LENGTH:
        return text

    match_start, match_end = _find_first_match(text, terms)
    start = max(match_start - LEADING_CONTEXT_LENGTH, 0)
    if start > 0:
        start = max(start, text.find(" ", start - 1, match_start) + 1)
    end = start + MAX_SNIPPET_LENGTH
    if end < len(text) and " " in text[match_end : end + 1]:
        end = text.rindex(" ", match_end, end + 1)

    prefix = ELLIPSIS if start > 0 else ""
    suffix = ELLIPSIS if end < len(text) else ""
    return f"{prefix}{text[start:end]}{suffix}"


def _normalize_text(text: str) -> str:
    # fold_text removes an accent only when it is composed with its letter.
    return " ".join(unicodedata.normalize("NFC", text).split())


def _find_first_match(text: str, terms: Sequence[str]) -> tuple[int, int]:
    pattern = "|".join(re.escape(fold_text(_normalize_text(term))) for term in terms)
    match = re.search(pattern, fold_text(text))
    return match.span() if match else (0, 0)
