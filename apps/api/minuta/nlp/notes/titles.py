"""Words a clause as the title of a task."""

import re

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.wording import (
    capitalize_sentence,
    list_content_words,
    lowercase_initial,
    strip_trailing_markers,
)

MAX_COMPLEMENT_WORDS = 14
# Below the length of the title column, whatever capitalization adds.
MAX_TITLE_CHARACTERS = 160
# A comma ends the title, unless it separates the short items of a list.
TITLE_END = re.compile(
    r"[;:?!…] | [-–] |—|\.\.\.|, (?!(?:\S+ ){0,2}(?:\S+, |(?:and|or|e|ou|y|o) ))"
)


def build_title(
    infinitive: str, complement: str, condition: str, context: str, vocabulary: Vocabulary
) -> str:
    """Join the parts of a title. context is the preceding text, for resolving pronouns."""
    complement = " ".join(complement.replace(" ,", ",").lstrip(", ").split())
    complement = cut_afterthought(complement)
    complement = strip_trailing_markers(shorten_complement(complement, vocabulary), vocabulary)
    title = f"{infinitive} {complement}".strip()
    for pattern, replacement in vocabulary.title_rewrites:
        title = pattern.sub(replacement, title)
    title = f"{resolve_object(title, context, vocabulary)} {lowercase_initial(condition)}"
    return capitalize_sentence(title[:MAX_TITLE_CHARACTERS].strip())


def cut_afterthought(text: str) -> str:
    return TITLE_END.split(text, maxsplit=1)[0]


def shorten_complement(complement: str, vocabulary: Vocabulary) -> str:
    """Cut a long complement before a connective, so that it does not end inside a phrase."""
    words = complement.split()
    if len(words) <= MAX_COMPLEMENT_WORDS:
        return complement
    indices = range(MAX_COMPLEMENT_WORDS, MAX_COMPLEMENT_WORDS // 2, -1)
    cut_indices = (index for index in indices if words[index] in vocabulary.connectives)
    return " ".join(words[: next(cut_indices, MAX_COMPLEMENT_WORDS)])


def resolve_object(title: str, context: str, vocabulary: Vocabulary) -> str:
    """Turn "send it to Rui" into "send the quote to Rui" when context mentions a quote."""
    missing_object = vocabulary.match_missing_object(title)
    deliverables = vocabulary.deliverables.findall(context)
    if not missing_object or not deliverables or vocabulary.deliverables.search(title):
        return title
    determiner, noun = deliverables[-1].split(maxsplit=1)
    return f"{title.split()[0]} {determiner.lower()} {noun}{title[missing_object.end() :]}"


def has_specific_object(title: str, vocabulary: Vocabulary) -> bool:
    """Reject "call them", and "put it on top", whose verb means little without its object."""
    if vocabulary.missing_objects.match(title) and not vocabulary.is_task_phrase(title):
        return False
    return bool(list_content_words(title.partition(" ")[2], vocabulary))
