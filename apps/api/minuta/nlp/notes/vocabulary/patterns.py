"""Regular expression fragments and builders that all languages share."""

import re

# Cues are matched on text in which each character of a date is replaced by DATE_MASK, so that a
# cue can follow or contain a date without knowing the date grammar.
DATE_MASK = "§"
CLAUSE_START = rf"(?:^|(?<=[,;:–—{DATE_MASK}-] )|(?<=[¿¡—]))"
CAPITALIZED_WORD = r"(?-i:[A-ZÀ-Ý]\w+)"
# In a transcript without capitals, only the first word of a sentence can be a name.
NAME = rf"(?P<name>{CAPITALIZED_WORD}(?: {CAPITALIZED_WORD})?|^\w+)"
WORD = r"\w+(?:['-]\w+)*"
IN_QUESTION = r"(?=[^?]{0,200}\?)"
# The verb has no object of its own: "a report to finish", but not "a plan to reduce costs".
BEFORE_FINAL_VERB = rf"(?={WORD}(?: {DATE_MASK}|[,.;]|$))"
# The rest of a clause that has no room for a verb after its article: " travel budget by Friday."
SHORT_PHRASE = rf"(?: {WORD}){{1,3}}(?: {DATE_MASK}+)?(?:[,.;]|$)"


def split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


def join_alternatives(lines: str) -> str:
    """Return an expression that matches any of lines, each of which is a regular expression."""
    return "(?:" + "|".join(line.strip() for line in lines.strip().splitlines()) + ")"


def compile_phrases(lines: str) -> re.Pattern[str]:
    """Compile join_alternatives(lines) to match whole words in either case."""
    return re.compile(rf"(?<![\w'-]){join_alternatives(lines)}(?![\w'-])", re.IGNORECASE)
