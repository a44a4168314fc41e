"""Finds the user's records in a request, by all or part of their names."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from minuta.nlp.assistant.types import NamedRecord
from minuta.nlp.assistant.vocabulary import FUNCTION_WORDS, GENERIC_WORDS
from minuta.nlp.assistant.vocabulary.types import Vocabulary
from minuta.nlp.text import fold_text

WORD = re.compile(r"[^\W_]+")
NAME_WORD_SEPARATORS = {" ", "-", "'", "’", " & ", ". "}


@dataclass(frozen=True)
class Mention:
    start: int
    end: int
    text: str
    # More than one when the name is ambiguous.
    records: list[NamedRecord]


def split_words(text: str | None) -> list[str]:
    return WORD.findall(fold_text(text or ""))


def list_distinctive_words(text: str | None) -> list[str]:
    """Return the folded words of text that can identify a record on their own."""
    return [
        word
        for word in split_words(text)
        if word not in FUNCTION_WORDS and word not in GENERIC_WORDS and not word.isdigit()
    ]


def find_contact_mentions(
    text: str, contacts: Sequence[NamedRecord], vocabulary: Vocabulary
) -> list[Mention]:
    return [
        _apply_affiliation(text, mention, vocabulary)
        for mention in _find_word_runs(text, contacts, lambda contact: split_words(contact.name))
        if _is_contact_reference(text, mention, vocabulary)
    ]


def find_record_mentions(text: str, records: Sequence[NamedRecord]) -> list[Mention]:
    """Return the mentions of projects, deals or companies, by their own or their company's name."""
    runs = _find_word_runs(
        text, records, lambda record: split_words(record.name) + split_words(record.company_name)
    )
    return [
        _select_best_covered(text, mention)
        for mention in runs
        if _is_record_reference(text, mention)
    ]


def is_capitalized(text: str, index: int) -> bool:
    """Return whether a capital at index marks a name, and not a sentence start or all-caps text."""
    preceding_text = text[:index].rstrip()
    is_sentence_start = not preceding_text or preceding_text[-1] in ":!?"
    return text[index : index + 1].isupper() and not is_sentence_start and not text.isupper()


def find_proper_name_end(text: str, start: int) -> int:
    """Return the index after the capitalized words that follow start, each after one space."""
    while text.startswith(" ", start) and (word := WORD.match(text, start + 1)):
        if not is_capitalized(text, word.start()) or fold_text(word[0]) in FUNCTION_WORDS:
            break
        start = word.end()
    return start


def _find_word_runs(
    text: str, records: Sequence[NamedRecord], list_words: Callable[[NamedRecord], list[str]]
) -> Iterator[Mention]:
    """Yield each longest run of words in text that all belong to one record's name."""
    records_by_word: dict[str, set[NamedRecord]] = defaultdict(set)
    for record in records:
        for name_word in list_words(record):
            records_by_word[name_word].add(record)

    words = list(WORD.finditer(fold_text(text)))
    end = 0
    for index, word in enumerate(words):
        if word.start() >= end and word[0] not in FUNCTION_WORDS and records_by_word[word[0]]:
            mention = _read_word_run(text, words[index:], records_by_word)
            end = mention.end
            yield _prefer_full_name(mention)


def _read_word_run(
    text: str, words: list[re.Match[str]], records_by_word: dict[str, set[NamedRecord]]
) -> Mention:
    start, end = words[0].span()
    records = remaining_records = records_by_word[words[0][0]]
    for previous_word, word in pairwise(words):
        remaining_records = remaining_records & records_by_word[word[0]]
        separator = text[previous_word.end() : word.start()]
        if not remaining_records or separator not in NAME_WORD_SEPARATORS:
            break
        if word[0] not in FUNCTION_WORDS:
            end, records = word.end(), remaining_records
    sorted_records = sorted(records, key=lambda record: (record.name, record.id))
    return Mention(start, end, text[start:end], sorted_records)


def _narrow_mention(mention: Mention, is_match: Callable[[NamedRecord], bool]) -> Mention:
    return replace(mention, records=list(filter(is_match, mention.records)) or mention.records)


def _prefer_full_name(mention: Mention) -> Mention:
    words = split_words(mention.text)
    return _narrow_mention(
        mention, lambda record: len(words) > 1 and split_words(record.name) == words
    )


def _select_best_covered(text: str, mention: Mention) -> Mention:
    """Let "the renewal with Alder" choose "Alder renewal" over "Alder pilot"."""
    text_words = set(split_words(text)) - FUNCTION_WORDS - set(split_words(mention.text))
    counts = {record: len(text_words & set(split_words(record.name))) for record in mention.records}
    max_count = max(counts.values())
    return _narrow_mention(mention, lambda record: counts[record] == max_count)


def _apply_affiliation(text: str, mention: Mention, vocabulary: Vocabulary) -> Mention:
    """Extend mention over the company in "Ana from Alder", and keep that company's contacts."""
    affiliation = vocabulary.affiliations.match(text, mention.end)
    if affiliation is None:
        return mention
    company_start = affiliation.end() + 1
    runs = _find_word_runs(
        text[company_start:], mention.records, lambda contact: split_words(contact.company_name)
    )
    company = next(runs, None)
    if company is None or company.start > 0:
        return mention
    return replace(mention, end=company_start + company.end, records=company.records)


def _is_contact_reference(text: str, mention: Mention, vocabulary: Vocabulary) -> bool:
    word, *other_words = split_words(mention.text)
    if other_words:
        return True
    # "Ana Lopes" and "Pedro Silva" are not the contact Ana Silva.
    if find_proper_name_end(text, mention.end) > mention.end:
        return False
    is_name = is_capitalized(text, mention.start)
    preceding_text = text[: mention.start]
    if any(split_words(contact.name)[0] == word for contact in mention.records):
        is_person = is_name or bool(vocabulary.person_markers.match_end(preceding_text))
        return is_person or word not in vocabulary.ambiguous_given_names
    previous_word = re.search(r"\b\w+ $", preceding_text)
    has_given_name = previous_word and is_capitalized(text, previous_word.start())
    return bool(vocabulary.honorifics.match_end(preceding_text)) or (is_name and not has_given_name)


def _is_record_reference(text: str, mention: Mention) -> bool:
    distinctive_words = list_distinctive_words(mention.text)
    words = split_words(mention.text)
    is_marked_as_name = len(words) > 1 or is_capitalized(text, mention.start)
    if not distinctive_words:
        return is_marked_as_name and split_words(mention.records[0].name) == words
    return is_marked_as_name or any(
        list_distinctive_words(name)[:1] == words
        for record in mention.records
        for name in (record.name, record.company_name)
    )
