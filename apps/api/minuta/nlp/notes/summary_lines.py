"""Formats, classifies and rates one sentence as a line of the summary."""

from minuta.nlp.notes.sentences import SENTENCE_END, Sentence
from minuta.nlp.notes.types import SummaryLine, SummaryLineKind
from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.wording import (
    PUNCTUATION,
    capitalize_sentence,
    list_content_words,
    strip_leading_markers,
    strip_trailing_markers,
)

MAX_LINE_WORDS = 45
MIN_LINE_CONTENT_WORDS = 2
MIN_KEY_POINT_CONTENT_WORDS = 3
CONVERSATIONAL_WORD_FACTOR = 0.8
FRAGMENT_FACTOR = 0.7


def build_line(sentence: Sentence, reply_text: str, vocabulary: Vocabulary) -> SummaryLine:
    text = strip_leading_markers(sentence.text, vocabulary) or sentence.text
    segment_index = sentence.get_segment_index(len(sentence.text) - len(text))
    words = text.split()
    if len(words) > MAX_LINE_WORDS:
        text = " ".join(words[:MAX_LINE_WORDS]).rstrip(PUNCTUATION) + "…"
    elif not SENTENCE_END.search(text):
        text = (strip_trailing_markers(text, vocabulary) or text.rstrip(PUNCTUATION)) + "."
    kind = classify_sentence(sentence, reply_text, vocabulary)
    return SummaryLine(kind, capitalize_sentence(text), segment_index)


def classify_sentence(
    sentence: Sentence, reply_text: str, vocabulary: Vocabulary
) -> SummaryLineKind:
    if vocabulary.open_questions.search(sentence.text):
        return SummaryLineKind.OPEN_QUESTION
    if sentence.is_question:
        is_open = vocabulary.non_answers.search(reply_text)
        return SummaryLineKind.OPEN_QUESTION if is_open else SummaryLineKind.KEY_POINT
    decision = vocabulary.decisions.search(sentence.text)
    if decision and vocabulary.is_asserted(sentence.text[: decision.start()]):
        return SummaryLineKind.DECISION
    return SummaryLineKind.KEY_POINT


def is_informative(line: SummaryLine, vocabulary: Vocabulary) -> bool:
    content_word_count = len(list_content_words(line.text, vocabulary))
    if line.kind is not SummaryLineKind.KEY_POINT:
        return content_word_count >= MIN_LINE_CONTENT_WORDS
    return (
        content_word_count >= MIN_KEY_POINT_CONTENT_WORDS
        and not line.text.endswith("?")
        and not vocabulary.small_talk.search(line.text)
    )


def rate_readability(line: SummaryLine, sentence: Sentence, vocabulary: Vocabulary) -> float:
    """Return a factor of at most 1 for how well line reads without its context."""
    factor = CONVERSATIONAL_WORD_FACTOR ** len(vocabulary.conversational_words.findall(line.text))
    is_complete = (
        SENTENCE_END.search(sentence.text)
        and not sentence.quote[0].islower()
        and len(sentence.words) <= MAX_LINE_WORDS
    )
    return factor if is_complete else factor * FRAGMENT_FACTOR
