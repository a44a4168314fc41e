"""Finds the clauses of a sentence that have the grammar of an action: a cue, then a verb."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from minuta.nlp.notes.names import clean_name
from minuta.nlp.notes.vocabulary.base import Cue, Vocabulary
from minuta.nlp.notes.vocabulary.patterns import WORD
from minuta.nlp.notes.wording import list_content_words

NEXT_VERB = re.compile(rf" (?P<verb>{WORD})")


@dataclass(frozen=True)
class Clause:
    cue: Cue
    infinitive: str
    subject_name: str | None
    # Offsets into the sentence.
    start: int
    verb_start: int
    verb_end: int
    end: int


def find_clauses(text: str, vocabulary: Vocabulary) -> Iterator[Clause]:
    """Yield the clauses of text that are neither negated nor conditional, in order."""
    clauses = match_cues(text, vocabulary)
    previous_end = 0
    for index, clause in enumerate(clauses):
        if vocabulary.cue_blockers.search(text[previous_end : clause.start].strip()):
            continue
        end = clauses[index + 1].start if index + 1 < len(clauses) else len(text)
        for part in split_coordination(replace(clause, end=end), text, vocabulary):
            boundary = vocabulary.clause_boundaries.search(text, part.verb_end, part.end)
            previous_end = boundary.start() if boundary else part.end
            yield replace(part, end=previous_end)
            if boundary:
                break


def match_cues(text: str, vocabulary: Vocabulary) -> list[Clause]:
    clauses_by_verb_start: dict[int, Clause] = {}
    for cue in vocabulary.cues:
        for match in cue.pattern.finditer(text):
            if clause := parse_cue_match(match, cue, vocabulary):
                clauses_by_verb_start.setdefault(clause.verb_start, clause)
    clauses = [clause for _, clause in sorted(clauses_by_verb_start.items())]
    # A verb that is part of a later cue is an auxiliary: "I'll ask you to sign".
    return [
        clause
        for clause, following in zip(clauses, [*clauses[1:], None], strict=False)
        if following is None or following.start >= clause.verb_end
    ]


def parse_cue_match(match: re.Match[str], cue: Cue, vocabulary: Vocabulary) -> Clause | None:
    verbs = vocabulary.verbs
    infinitive = verbs.find_infinitive(match["verb"].lower(), cue.verb_form)
    if infinitive is None:
        return None
    # A task phrase can start with a stative verb: "have a look".
    phrase = infinitive + match.string[match.end("verb") :]
    is_listed = verbs.is_listed(infinitive) or vocabulary.task_phrases.match(phrase)
    if not is_listed and (
        cue.needs_listed_verb or infinitive in verbs.stative or infinitive in vocabulary.stop_words
    ):
        return None
    subject = match.groupdict().get("name")
    name = clean_name(subject, vocabulary) if subject else None
    if subject and not name:
        return None
    return Clause(cue, infinitive, name, match.start(), *match.span("verb"), len(match.string))


def split_coordination(clause: Clause, text: str, vocabulary: Vocabulary) -> Iterator[Clause]:
    """Split "send the deck and call Rui", but not "review and sign it" or "write it and send it"."""
    for coordinator in vocabulary.coordinators.finditer(text, clause.verb_end, clause.end):
        match = NEXT_VERB.match(text, coordinator.end(), clause.end)
        if match is None:
            continue
        infinitive = vocabulary.verbs.find_infinitive(match["verb"].lower(), clause.cue.verb_form)
        if infinitive is None:
            continue
        objects = text[clause.verb_end : coordinator.start()], text[match.end("verb") : clause.end]
        phrase = infinitive + objects[1]
        if (
            vocabulary.is_task_phrase(phrase)
            and not vocabulary.match_missing_object(phrase)
            and all(list_content_words(words, vocabulary) for words in objects)
        ):
            yield replace(clause, end=coordinator.start())
            clause = replace(
                clause,
                infinitive=infinitive,
                start=coordinator.start(),
                verb_start=match.start("verb"),
                verb_end=match.end("verb"),
            )
    yield clause
