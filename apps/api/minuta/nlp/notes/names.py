"""Finds the name of the person that an action is addressed or assigned to."""

import re

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.vocabulary.patterns import CLAUSE_START, NAME

# "Rui, can you", "and Rui, when you have time, can you", "rui can you"
LEADING_VOCATIVE = re.compile(rf"{CLAUSE_START}(?:\w+ )??{NAME}(?=[,:]| -| $)")
# "can you check it, Rui?"
TRAILING_VOCATIVE = re.compile(rf", {NAME}(?=[,.?!]|$)")
ADVERB = re.compile(r"\w{4,}(?:ally|tely|ntly|vely|ully|usly|stly|ndly|mente)")


def find_addressee(text: str, cue_start: int, vocabulary: Vocabulary) -> str | None:
    """Return the name that is called nearest before cue_start, or else after it."""
    leading_matches = [
        match
        for match in LEADING_VOCATIVE.finditer(text, 0, cue_start)
        if is_vocative(match[0], vocabulary)
    ]
    matches = [*reversed(leading_matches), *TRAILING_VOCATIVE.finditer(text, cue_start)]
    names = (clean_name(match["name"], vocabulary) for match in matches)
    return next(filter(None, names), None)


def is_vocative(phrase: str, vocabulary: Vocabulary) -> bool:
    """Accept "Rui", "Rui Costa" and "and Rui", but not "for Acme"."""
    first_word, _, name = phrase.partition(" ")
    if not name or vocabulary.discourse_markers.match(first_word):
        return True
    return first_word.istitle() and first_word.lower() not in vocabulary.stop_words


def clean_name(text: str, vocabulary: Vocabulary) -> str | None:
    """Drop the words of text that are capitalized only because they start a sentence."""
    words = [
        word
        for word in text.split()
        if len(word) > 1
        and word.isalpha()
        and word.lower() not in vocabulary.stop_words
        and not ADVERB.fullmatch(word)
    ]
    return " ".join(words) or None
