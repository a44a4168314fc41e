"""Selects the sentences that summarize a meeting.

A stem weighs more the more sentences use it. The selection repeatedly takes the sentence that
covers the most weight for its length and then discounts its stems, so that lines do not overlap.
"""

import math
import re
from collections import Counter
from dataclasses import dataclass
from textwrap import shorten

from minuta.nlp.notes.sentences import Sentence
from minuta.nlp.notes.types import SummaryLine, SummaryLineKind
from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.wording import (
    PUNCTUATION,
    capitalize_sentence,
    extract_stems,
    strip_leading_markers,
    strip_trailing_markers,
)

# The word budget is this factor times the square root of the meeting's word count.
WORD_BUDGET_FACTOR = 2.8
MIN_WORD_BUDGET = 30
MAX_WORD_BUDGET = 400
MAX_LINE_CHARACTERS = 240
MIN_LINE_STEMS = 2
COVERED_STEM_FACTOR = 0.3
KIND_FACTORS = {
    SummaryLineKind.KEY_POINT: 1.0,
    SummaryLineKind.DECISION: 2.0,
    SummaryLineKind.OPEN_QUESTION: 1.5,
}
LENGTH_EXPONENT = 0.7
FREQUENCY_EXPONENT = 0.5
PERSONAL_FACTOR = 0.8
FRAGMENT_FACTOR = 0.7


@dataclass(frozen=True)
class Candidate:
    sentence_index: int
    line: SummaryLine
    stems: frozenset[str]
    # Multiplies the weight of the stems.
    quality: float


def summarize_sentences(sentences: list[Sentence], vocabulary: Vocabulary) -> list[SummaryLine]:
    """Return the summary in spoken order. It is empty only if sentences is."""
    candidates = [build_candidate(sentences, index, vocabulary) for index in range(len(sentences))]
    informative = [candidate for candidate in candidates if is_informative(candidate, vocabulary)]
    word_count = sum(len(sentence.words) for sentence in sentences)
    word_budget = WORD_BUDGET_FACTOR * math.sqrt(word_count)
    if informative:
        selected = select_candidates(
            informative, min(max(word_budget, MIN_WORD_BUDGET), MAX_WORD_BUDGET)
        )
    else:
        selected = select_candidates(candidates, word_budget=1)
    return [item.line for item in sorted(selected, key=lambda item: item.sentence_index)]


def build_candidate(sentences: list[Sentence], index: int, vocabulary: Vocabulary) -> Candidate:
    sentence = sentences[index]
    kind = classify_sentence(sentence, sentences[index + 1 : index + 2], vocabulary)
    text = format_line(sentence, vocabulary)
    quality = KIND_FACTORS[kind] / (len(text.split()) + 5) ** LENGTH_EXPONENT
    quality *= PERSONAL_FACTOR ** len(vocabulary.conversational_words.findall(text))
    last_word = sentence.words[-1].text
    if (
        last_word[-1] not in ".?!"
        or last_word.rstrip(PUNCTUATION) in vocabulary.connectives
        or sentence.quote[0].islower()
        or text.endswith("…")
    ):
        quality *= FRAGMENT_FACTOR
    line = SummaryLine(
        kind,
        text,
        sentence.get_segment_index(
            len(sentence.text) - len(strip_leading_markers(sentence.text, vocabulary))
        ),
    )
    return Candidate(index, line, extract_stems(text, vocabulary), quality)


def classify_sentence(
    sentence: Sentence, replies: list[Sentence], vocabulary: Vocabulary
) -> SummaryLineKind:
    if vocabulary.open_questions.search(sentence.text):
        return SummaryLineKind.OPEN_QUESTION
    if sentence.is_question:
        is_open = any(vocabulary.non_answers.search(reply.text) for reply in replies)
        return SummaryLineKind.OPEN_QUESTION if is_open else SummaryLineKind.KEY_POINT
    decision = vocabulary.decisions.search(sentence.text)
    if decision and not vocabulary.cue_blockers.search(sentence.text[: decision.start()].strip()):
        return SummaryLineKind.DECISION
    return SummaryLineKind.KEY_POINT


def format_line(sentence: Sentence, vocabulary: Vocabulary) -> str:
    text = strip_trailing_markers(strip_leading_markers(sentence.text, vocabulary), vocabulary)
    text = (text or sentence.text.rstrip(PUNCTUATION)) + ("?" if sentence.is_question else ".")
    return capitalize_sentence(shorten(text, MAX_LINE_CHARACTERS, placeholder="…"))


def is_informative(candidate: Candidate, vocabulary: Vocabulary) -> bool:
    line = candidate.line
    if len(candidate.stems) < MIN_LINE_STEMS:
        return False
    return line.kind is not SummaryLineKind.KEY_POINT or not (
        line.text.endswith("?") or vocabulary.small_talk.search(line.text)
    )


def select_candidates(candidates: list[Candidate], word_budget: float) -> list[Candidate]:
    frequencies = Counter(stem for candidate in candidates for stem in candidate.stems)
    weights = {stem: frequency**FREQUENCY_EXPONENT for stem, frequency in frequencies.items()}

    def score_candidate(candidate: Candidate) -> float:
        # fsum gives the same result for any iteration order of the set.
        return candidate.quality * math.fsum(weights[stem] for stem in candidate.stems)

    selected: list[Candidate] = []
    while candidates and word_budget > 0:
        best = max(candidates, key=score_candidate)
        selected.append(best)
        word_budget -= len(best.line.text.split())
        for stem in best.stems:
            weights[stem] *= COVERED_STEM_FACTOR
        candidates = [candidate for candidate in candidates if not candidate.stems <= best.stems]
    return selected
