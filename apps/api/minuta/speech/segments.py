"""Groups words into the segments of a transcript."""

from collections.abc import Sequence
from itertools import groupby
from operator import itemgetter

import numpy as np

from minuta.speech.types import Span, SpokenSegment, Word

MAX_PAUSE_MS = 1500
# A segment ends with the first sentence that ends after TARGET_SEGMENT_MS.
TARGET_SEGMENT_MS = 8000
MAX_SEGMENT_MS = 30_000
# Speaker windows are coarser than words, so a speaker change moves to a phrase boundary this near.
MAX_BOUNDARY_SHIFT_MS = 800
MIN_PHRASE_PAUSE_MS = 300
SENTENCE_ENDINGS = (".", "?", "!", "…")


def group_words(
    words: Sequence[Word], windows: Sequence[Span], window_labels: Sequence[int]
) -> list[SpokenSegment]:
    """Return the segments of words, with speakers numbered from 1 in order of appearance."""
    labels = _align_speaker_changes(words, _label_words(words, windows, window_labels))
    number_by_label = {label: number for number, label in enumerate(dict.fromkeys(labels), 1)}
    return [
        SpokenSegment(
            speaker_number=number_by_label[label],
            start_ms=segment_words[0].span.start_ms,
            end_ms=segment_words[-1].span.end_ms,
            text=join_words(segment_words),
        )
        for label, turn in groupby(zip(labels, words, strict=True), itemgetter(0))
        for segment_words in _split_turn([word for _, word in turn])
    ]


def join_words(words: Sequence[Word]) -> str:
    return "".join(word.text for word in words).strip()


def _label_words(
    words: Sequence[Word], windows: Sequence[Span], window_labels: Sequence[int]
) -> list[int]:
    """Return, for each word, the label of the last window that starts before its midpoint."""
    midpoints_ms = [sum(word.span) // 2 for word in words]
    later_starts_ms = [window.start_ms for window in windows[1:]]
    indexes = np.searchsorted(later_starts_ms, midpoints_ms, side="right")
    return [window_labels[index] for index in indexes]


def _align_speaker_changes(words: Sequence[Word], labels: Sequence[int]) -> list[int]:
    """Give a short run of words at either end of a phrase to the phrase's main speaker."""
    aligned_labels = list(labels)
    for phrase in _list_phrases(words):
        runs = [list(run) for _, run in groupby(phrase, labels.__getitem__)]
        main_run = max(runs, key=lambda run: _measure_run_ms(words, run))
        for run in (runs[0], runs[-1]):
            if _measure_run_ms(words, run) <= MAX_BOUNDARY_SHIFT_MS:
                for index in run:
                    aligned_labels[index] = labels[main_run[0]]
    return aligned_labels


def _measure_run_ms(words: Sequence[Word], indexes: Sequence[int]) -> int:
    return words[indexes[-1]].span.end_ms - words[indexes[0]].span.start_ms


def _list_phrases(words: Sequence[Word]) -> list[list[int]]:
    """Group the indexes of words, starting a group after each sentence and each pause."""
    phrases: list[list[int]] = []
    for index, word in enumerate(words):
        if index == 0 or _is_phrase_boundary(words[index - 1], word):
            phrases.append([])
        phrases[-1].append(index)
    return phrases


def _is_phrase_boundary(previous_word: Word, word: Word) -> bool:
    pause_ms = word.span.start_ms - previous_word.span.end_ms
    return pause_ms >= MIN_PHRASE_PAUSE_MS or previous_word.text.endswith(SENTENCE_ENDINGS)


def _split_turn(words: Sequence[Word]) -> list[list[Word]]:
    segments: list[list[Word]] = []
    for word in words:
        if not segments or _is_segment_complete(segments[-1], word):
            segments.append([])
        segments[-1].append(word)
    return segments


def _is_segment_complete(words: Sequence[Word], next_word: Word) -> bool:
    duration_ms = words[-1].span.end_ms - words[0].span.start_ms
    pause_ms = next_word.span.start_ms - words[-1].span.end_ms
    is_sentence_end = words[-1].text.endswith(SENTENCE_ENDINGS)
    max_duration_ms = TARGET_SEGMENT_MS if is_sentence_end else MAX_SEGMENT_MS
    return pause_ms > MAX_PAUSE_MS or duration_ms >= max_duration_ms
