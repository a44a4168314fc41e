"""Finds the names of projects and deals in the text of a message."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from uuid import UUID

from minuta.mail.linking import LinkCandidate, LinkReason
from minuta.nlp.text import fold_text

WORD = re.compile(r"\w+")
MAX_SEARCHED_LENGTH = 5000
PHRASE_CONFIDENCES = {LinkReason.NAME_IN_SUBJECT: 0.9, LinkReason.NAME_IN_BODY: 0.85}
# A name such as "Website" is also an ordinary word, so in the body it needs other evidence.
SINGLE_WORD_CONFIDENCES = {LinkReason.NAME_IN_SUBJECT: 0.7, LinkReason.NAME_IN_BODY: 0.5}

Words = tuple[str, ...]


class NameIndex:
    """Matches whole words, ignoring case, accents and punctuation. The longest name wins."""

    def __init__(self, name_by_record_id: Mapping[UUID, str]) -> None:
        self._record_ids_by_name: dict[Words, list[UUID]] = defaultdict(list)
        self._lengths_by_first_word: dict[str, set[int]] = defaultdict(set)
        for record_id, name in name_by_record_id.items():
            if words := _split_words(name):
                self._record_ids_by_name[words].append(record_id)
                self._lengths_by_first_word[words[0]].add(len(words))

    def list_candidates(self, subject: str, body: str) -> Iterator[LinkCandidate]:
        text_by_reason = {LinkReason.NAME_IN_SUBJECT: subject, LinkReason.NAME_IN_BODY: body}
        for reason, text in text_by_reason.items():
            for name in self._find_names(_split_words(text[:MAX_SEARCHED_LENGTH])):
                confidences = PHRASE_CONFIDENCES if len(name) > 1 else SINGLE_WORD_CONFIDENCES
                for record_id in self._record_ids_by_name[name]:
                    yield LinkCandidate(record_id, reason, confidences[reason])

    def _find_names(self, words: Words) -> Iterator[Words]:
        index = 0
        while index < len(words):
            lengths = self._lengths_by_first_word.get(words[index], set())
            phrases = {words[index : index + length] for length in lengths}
            name = max(phrases & self._record_ids_by_name.keys(), key=len, default=())
            if name:
                yield name
            index += len(name) or 1


def _split_words(text: str) -> Words:
    return tuple(WORD.findall(fold_text(text)))
