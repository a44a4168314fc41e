"""Case and accent folding that preserves character offsets."""

import unicodedata
from functools import lru_cache

ASCII_PUNCTUATION = {"’": "'", "‘": "'", "–": "-", "—": "-", "‑": "-"}


def fold_text(text: str) -> str:
    """Return text in lower case without accents. The length is unchanged, so spans carry over."""
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


@lru_cache(maxsize=1024)
def fold_character(character: str) -> str:
    base, *marks = list(unicodedata.normalize("NFKD", character))
    # "½" and "ﬁ" decompose into several base characters, and no single one is equivalent.
    if not all(map(unicodedata.combining, marks)):
        return character
    return ASCII_PUNCTUATION.get(character, base.lower())
