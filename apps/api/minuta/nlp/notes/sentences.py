"""Regroups transcript segments into sentences without disfluencies."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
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
            words=remove_repetitions(remove_fillers(words, vocabulary), vocabulary) or words,
            quote=join_words(words),
        )
        for words in group_words(segments, vocabulary)
        if any(character.isalnum() for word in words for character in word.text)
    ]


def join_words(words: list[Word]) -> str:
    return " ".join(word.text for word in words)


def group_words(segments: Sequence[Segment], vocabulary: Vocabulary) -> list[list[Word]]:
    """Return the words of each sentence. A recognizer can end a segment in mid-sentence."""
    groups: list[list[Word]] = []
    last_group_by_speaker: dict[str, list[Word]] = {}
    for segment_index, segment in enumerate(segments):
        for text in segment.text.split():
            word = Word(text, segment_index)
            group = last_group_by_speaker.get(segment.speaker)
            if group is None or not is_continuation(group, word, vocabulary):
                group = last_group_by_speaker[segment.speaker] = []
                groups.append(group)
            group.append(word)
    return groups


def is_continuation(words: list[Word], next_word: Word, vocabulary: Vocabulary) -> bool:
    last_word = words[-1]
    segment_gap = next_word.segment_index - last_word.segment_index
    if SENTENCE_END.search(last_word.text) and not ABBREVIATION.fullmatch(last_word.text):
        return last_word.text.endswith(".m.") and next_word.text.islower() and segment_gap == 0
    if segment_gap == 0:
        return len(words) < MAX_SENTENCE_WORDS
    is_name_after_connective = (
        last_word.text in vocabulary.connectives
        and next_word.text.lower().rstrip(",.") not in vocabulary.stop_words
    )
    # In a transcript without capitals, the segments are the only sentence boundaries.
    return (
        segment_gap <= MAX_SEGMENT_GAP
        and len(words) < MAX_CONTINUED_WORDS
        and (not next_word.text[0].isupper() or is_name_after_connective)
        and not join_words(words).islower()
    )


def remove_fillers(words: list[Word], vocabulary: Vocabulary) -> list[Word]:
    # A filler is replaced by its own spaces, so that the remaining words keep their indices.
    text = vocabulary.fillers.sub(lambda match: " " * match[0].count(" "), join_words(words))
    text = text.replace("’", "'").replace("--", "—")
    kept_words: list[Word] = []
    for word, remainder in zip(words, text.split(" "), strict=True):
        if remainder.strip(",.?!…"):
            kept_words.append(replace(word, text=remainder))
        elif kept_words and remainder:
            # The commas around a filler go with it, and the sentence's final mark stays.
            final_mark = remainder if remainder in {".", "?", "!"} else ""
            previous = kept_words.pop()
            kept_words.append(replace(previous, text=previous.text.rstrip(",") + final_mark))
    return kept_words


def remove_repetitions(words: list[Word], vocabulary: Vocabulary) -> list[Word]:
    kept_words: list[Word] = []
    for word in words:
        kept_words.append(word)
        for length in range(1, MAX_REPEATED_WORDS + 1):
            first, second = kept_words[-2 * length : -length], kept_words[-length:]
            if is_restart(join_words(first).lower(), join_words(second).lower(), vocabulary):
                del kept_words[-2 * length : -length]
                break
    return kept_words


def is_restart(first: str, second: str, vocabulary: Vocabulary) -> bool:
    """Accept "the, the" and "we can we can", but not "twenty twenty" or "send it, it is done"."""
    if first == second:
        return not vocabulary.stop_words.isdisjoint(first.split())
    return first == f"{second}," and second.split()[0] in vocabulary.connectives
