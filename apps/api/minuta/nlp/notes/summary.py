"""Selects the sentences that summarize a meeting.

A stem weighs more the more sentences use it. The selection repeatedly takes the sentence that
covers the most weight for its length and then discounts its stems, so that lines do not overlap.
"""

import math
from collections import Counter
from dataclasses import dataclass

from minuta.nlp.notes.sentences import Sentence
from minuta.nlp.notes.summary_lines import build_line, is_informative, rate_readability
from minuta.nlp.notes.types import SummaryLine, SummaryLineKind
from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.wording import extract_stems

# The word budget is this factor times the square root of the meeting's word count.
WORD_BUDGET_FACTOR = 3.2
MAX_WORD_BUDGET = 400
# A short meeting gets this budget, or half of its word count if that is less.
SHORT_MEETING_WORD_BUDGET = 60
COVERED_STEM_FACTOR = 0.3
# The steps are shown beside the summary, so their sentences add little to it.
STEP_QUOTE_FACTOR = 0.5
KIND_FACTORS = {
    SummaryLineKind.KEY_POINT: 1.0,
    SummaryLineKind.DECISION: 2.5,
    SummaryLineKind.OPEN_QUESTION: 2.5,
}
# Added to the word count of each line, which favors one full sentence over several short ones.
LINE_COST_WORDS = 12


@dataclass(frozen=True)
class Candidate:
    sentence_index: int
    line: SummaryLine
    stems: frozenset[str]
    # Multiplies the weight of the stems.
    factor: float


def summarize_sentences(
    sentences: list[Sentence], step_quotes: set[str], vocabulary: Vocabulary
) -> list[SummaryLine]:
    """Return the summary in spoken order. It is empty only if sentences is."""
    candidates = []
    for index, sentence in enumerate(sentences):
        reply_text = sentences[index + 1].text if index + 1 < len(sentences) else ""
        if vocabulary.retractions.search(reply_text):
            continue
        line = build_line(sentence, reply_text, vocabulary)
        factor = KIND_FACTORS[line.kind] * rate_readability(line, sentence, vocabulary)
        factor /= len(line.text.split()) + LINE_COST_WORDS
        if sentence.quote in step_quotes:
            factor *= STEP_QUOTE_FACTOR
        candidates.append(Candidate(index, line, extract_stems(line.text, vocabulary), factor))

    if informative := [item for item in candidates if is_informative(item.line, vocabulary)]:
        selected = select_candidates(informative, compute_word_budget(sentences))
    else:
        selected = select_candidates(candidates, word_budget=1)
    return [item.line for item in sorted(selected, key=lambda item: item.sentence_index)]


def compute_word_budget(sentences: list[Sentence]) -> float:
    word_count = sum(len(sentence.words) for sentence in sentences)
    minimum = min(SHORT_MEETING_WORD_BUDGET, word_count / 2)
    return min(max(WORD_BUDGET_FACTOR * math.sqrt(word_count), minimum), MAX_WORD_BUDGET)


def select_candidates(candidates: list[Candidate], word_budget: float) -> list[Candidate]:
    frequencies = Counter(stem for candidate in candidates for stem in candidate.stems)
    weights = {stem: math.sqrt(frequency) for stem, frequency in frequencies.items()}

    def score_candidate(candidate: Candidate) -> float:
        # fsum gives the same result for any iteration order of the set.
        return candidate.factor * math.fsum(weights[stem] for stem in candidate.stems)

    selected: list[Candidate] = []
    while candidates and word_budget > 0:
        best = max(candidates, key=score_candidate)
        selected.append(best)
        word_budget -= len(best.line.text.split())
        for stem in best.stems:
            weights[stem] *= COVERED_STEM_FACTOR
        candidates = [candidate for candidate in candidates if not candidate.stems <= best.stems]
    return selected
