"""Normalizes the text of messages."""

import re

# Control characters, unpaired surrogates (PostgreSQL stores neither those nor NUL), soft hyphens,
# zero-width spaces and direction overrides, which can disguise a sender's name.
INVISIBLE_CHARACTER = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u202a-\u202e\ud800-\udfff\ufeff\ufffc]"
)
BLANK_LINES = re.compile(r"\n{3,}")


def normalize_line(text: str) -> str:
    """Return text as one line with single spaces."""
    return " ".join(INVISIBLE_CHARACTER.sub("", text).split())


def normalize_paragraphs(text: str) -> str:
    """Return text with LF line ends, no trailing spaces and no consecutive blank lines."""
    lines = INVISIBLE_CHARACTER.sub("", text).replace("\xa0", " ").splitlines()
    return BLANK_LINES.sub("\n\n", "\n".join(line.rstrip() for line in lines)).strip()


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"
