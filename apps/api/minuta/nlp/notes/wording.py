"""Word-level operations that titles and summary lines share."""

import re
from functools import lru_cache

import snowballstemmer

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.vocabulary.patterns import WORD

WORD_PATTERN = re.compile(WORD)
PUNCTUATION = " ,;:.…!?¿¡–—"


def list_content_words(text: str, vocabulary: Vocabulary) -> list[str]:
    words = WORD_PATTERN.findall(text.lower())
    return [word for word in words if word not in vocabulary.stop_words]


def extract_stems(text: str, vocabulary: Vocabulary) -> frozenset[str]:
    words = list_content_words(text, vocabulary)
    return frozenset(stem_word(word, vocabulary.stemmer_name) for word in words)


@lru_cache(maxsize=20_000)
def stem_word(word: str, stemmer_name: str) -> str:
    # A stemmer is stateful, so threads cannot share one.
    return str(snowballstemmer.stemmer(stemmer_name).stemWord(word))


def strip_leading_markers(text: str, vocabulary: Vocabulary) -> str:
    while marker := vocabulary.discourse_markers.match(text):
        text = text[marker.end() :].lstrip(" ,;:.…")
    return text


def strip_trailing_markers(text: str, vocabulary: Vocabulary) -> str:
    """Remove the punctuation, discourse markers and dangling connectives at the end of text."""
    while text := text.rstrip(PUNCTUATION):
        markers = list(vocabulary.discourse_markers.finditer(text))
        head, _, last_word = text.rpartition(" ")
        if markers and markers[-1].end() == len(text):
            text = text[: markers[-1].start()]
        elif last_word in vocabulary.connectives:
            text = head
        else:
            break
    return text


def capitalize_sentence(text: str) -> str:
    return re.sub(r"\w", lambda match: match[0].upper(), text, count=1)


def lowercase_initial(text: str) -> str:
    return text[:1].lower() + text[1:]
