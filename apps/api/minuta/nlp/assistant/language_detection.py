"""Detects the language of a message from the assistant's vocabularies."""

import re
from dataclasses import replace

from minuta.languages import Language
from minuta.nlp.assistant.names import split_words
from minuta.nlp.assistant.request import Request
from minuta.nlp.assistant.types import MessageContext
from minuta.nlp.assistant.vocabulary import VOCABULARIES

MAX_SAMPLE_LENGTH = 300


def detect_language(text: str, context: MessageContext) -> Language:
    """Return the language that explains most of the instruction.

    The whole text breaks a tie, and then context.language does.
    """
    languages = list(Language)
    for sample in dict.fromkeys([_remove_dictated_text(text), text]):
        if len(languages) > 1:
            languages = _select_best_languages(sample[:MAX_SAMPLE_LENGTH], languages, context)
    return context.language if context.language in languages else languages[0]


def _select_best_languages(
    text: str, languages: list[Language], context: MessageContext
) -> list[Language]:
    scores = {
        language: _compute_score(Request(text, replace(context, language=language)))
        for language in languages
    }
    return [language for language in languages if scores[language] == max(scores.values())]


def _remove_dictated_text(text: str) -> str:
    """An e-mail's body, or a title after a colon, can be in another language."""
    markers = [vocabulary.email.body_markers.find(text) for vocabulary in VOCABULARIES.values()]
    ends = [marker.end() for marker in [*markers, re.search(r"\w \w+: ", text)] if marker]
    return text[: min(ends, default=len(text))]


def _compute_score(request: Request) -> tuple[bool, int]:
    """Rank by a task's cue, which outweighs a title in another language, then by known words."""
    vocabulary, text = request.vocabulary, request.unquoted_text
    task, meeting, email, deal = (
        vocabulary.task,
        vocabulary.meeting,
        vocabulary.email,
        vocabulary.deal,
    )
    phrase_groups = [
        *(vocabulary.preambles, vocabulary.questions, vocabulary.cancellations),
        *(vocabulary.creation_verbs, task.cues, task.indirect_cues, task.verbs, meeting.nouns),
        *(email.verbs, email.subject_markers, email.topic_markers, email.body_markers),
        *(deal.verbs, deal.close_markers, *deal.outcomes.values()),
    ]
    spans = [match.span() for phrases in phrase_groups for match in phrases.find_all(text)]
    spans += [(match.start, match.end) for match in request.dates]
    phrase_words = {word for start, end in spans for word in split_words(text[start:end])}
    known_words = phrase_words | vocabulary.function_words | vocabulary.generic_words
    # The languages share many function words, so the other words of a phrase count twice.
    word_count = sum(word in known_words for word in split_words(text))
    word_count += len(phrase_words - vocabulary.function_words)
    return bool(task.cues.match(request.command)), word_count
