"""Regroups transcript segments into sentences without disfluencies."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from minuta.nlp.notes.types import Segment
from minuta.nlp.notes.vocabulary.base import Vocabulary

SENTENCE_END = re.compile(r"(?<!\.)[.?!][\"”»)]?$")
ABBREVIATION = re.compile(r"(?:mrs?|ms|dra?|sra?|eng|prof|vs|e\.g|i\.e)\.", re.IGNORECASE)
# Bounds the work per sentence in text without punctuation.
MAX_SENTENCE_WORDS = 150
# A sentence continues in its speaker's next segment only within these limits.
MAX_CONTINUED_WORDS = 30
MAX_SEGMENT_GAP = 3
MAX_REPEATED_WORDS = 3


@dataclass(frozen=True)
class Word:
    text: str
    segment_index: int


@dataclass(frozen=True)
class Sentence:
    speaker: str
    words: list[Word]
    # The sentence as transcribed, with its disfluencies.
    quote: str

    @cached_property
    def text(self) -> str:
        return join_words(self.words)

    @property
    def is_question(self) -> bool:
        return self.text.endswith("?")

    def get_segment_index(self, text_offset: int) -> int:
        return self.words[self.text.count(" ", 0, text_offset)].segment_index


def split_sentences(segments: Sequence[Segment], vocabulary: Vocabulary) -> list[Sentence]:
    return [
        Sentence(
            speaker=segments[words[0].segment_index].speaker,
            words=remove_repetitions(list(remove_fillers(words, vocabulary))) or words,
            quote=join_words(words),
        )
        for words in group_words(segments)
        if any(character.isalnum() for word in words for character in word.text)
    ]


def join_words(words: list[Word]) -> str:
    return " ".join(word.text for word in words)


def group_words(segments: Sequence[Segment]) -> list[list[Word]]:
    """Return the words of each sentence. A recognizer can end a segment in mid-sentence."""
    groups: list[list[Word]] = []
    last_group_by_speaker: dict[str, list[Word]] = {}
    for segment_index, segment in enumerate(segments):
        for text in segment.text.split():
            word = Word(text, segment_index)
            group = last_group_by_speaker.get(segment.speaker)
            if group is None or not is_continuation(group, word):
                group = last_group_by_speaker[segment.speaker] = []
                groups.append(group)
            group.append(word)
    return groups


def is_continuation(words: list[Word], next_word: Word) -> bool:
    last_word = words[-1]
    segment_gap = next_word.segment_index - last_word.segment_index
    if SENTENCE_END.search(last_word.text) and not ABBREVIATION.fullmatch(last_word.text):
        return last_word.text.endswith(".m.") and next_word.text.islower() and segment_gap == 0
    if segment_gap == 0:
        return len(words) < MAX_SENTENCE_WORDS
    # In a transcript without capitals, the segments are the only sentence boundaries.
    return (
        segment_gap <= MAX_SEGMENT_GAP
        and len(words) < MAX_CONTINUED_WORDS
        and not next_word.text[0].isupper()
        and not join_words(words).islower()
    )


def remove_fillers(words: list[Word], vocabulary: Vocabulary) -> Iterator[Word]:
    # A filler is replaced by its own spaces, so that the remaining words keep their indices.
    text = vocabulary.fillers.sub(lambda match: " " * match[0].count(" "), join_words(words))
    texts = text.replace("’", "'").split(" ")
    pending: Word | None = None
    for word, remainder in zip(words, texts, strict=True):
        if remainder.strip(",.?!…"):
            if pending:
                yield pending
            pending = Word(remainder, word.segment_index)
        elif pending and remainder:
            # The commas around a filler go with it, and the sentence's final mark stays.
            final_mark = remainder if remainder in {".", "?", "!"} else ""
            pending = Word(pending.text.rstrip(",") + final_mark, pending.segment_index)
    if pending:
        yield pending


def remove_repetitions(words: list[Word]) -> list[Word]:
    """Reduce "the the" and "we should we should" to one occurrence. Digits are kept."""
    kept_words: list[Word] = []
    keys: list[str] = []
    for word in words:
        kept_words.append(word)
        keys.append(word.text.lower().rstrip(",.…"))
        for length in range(1, MAX_REPEATED_WORDS + 1):
            if keys[-length:] == keys[-2 * length : -length] and not word.text[0].isdigit():
                del kept_words[-2 * length : -length], keys[-2 * length : -length]
                break
    return kept_words
