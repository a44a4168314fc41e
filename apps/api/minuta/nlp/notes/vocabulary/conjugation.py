"""Builds the reverse index from a conjugated word to its infinitive."""

from collections.abc import Callable, Iterable

from minuta.nlp.notes.vocabulary.base import VerbForm

Conjugation = dict[VerbForm, list[str]]


def replace_ending(word: str, replacements: dict[str, str]) -> str:
    """Replace the first ending in replacements that word has. Compounds share an ending."""
    for ending, replacement in replacements.items():
        if word.endswith(ending):
            return word.removesuffix(ending) + replacement
    return word


def parse_replacements(text: str) -> dict[str, str]:
    """Parse whitespace-separated "ending:replacement" pairs, keeping their order."""
    return dict(pair.split(":") for pair in text.split())


def inflect_participle(masculine: str) -> list[str]:
    """Return both genders and numbers of a Portuguese or Spanish participle."""
    feminine = replace_ending(masculine, {"o": "a"})
    return [masculine, feminine, f"{masculine}s", f"{feminine}s"]


def index_conjugations(
    infinitives: Iterable[str], conjugate_verb: Callable[[str], Conjugation]
) -> dict[tuple[str, VerbForm], str]:
    return {
        (word, form): infinitive
        for infinitive in sorted(infinitives)
        for form, words in conjugate_verb(infinitive).items()
        for word in words
    }
