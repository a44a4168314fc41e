"""Finds the clauses of a sentence that have the grammar of an action: a cue, then a verb."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from minuta.nlp.notes.names import clean_name
from minuta.nlp.notes.vocabulary.base import ADDRESSEE_KINDS, ActionKind, Cue, VerbForm, Vocabulary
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
    # The clause shares the cue of the previous one.
    is_coordinated: bool = False
    # The length of the condition that starts the sentence and applies to this request.
    condition_end: int = 0


def find_clauses(text: str, vocabulary: Vocabulary) -> Iterator[Clause]:
    """Yield the clauses of text that are neither negated nor hypothetical, in order."""
    clauses = match_cues(text, vocabulary)
    previous: Clause | None = None
    for index, clause in enumerate(clauses):
        condition_end = find_condition_end(clause, text, vocabulary)
        prefix_start = max(previous.end if previous else 0, condition_end)
        if not vocabulary.is_asserted(text[prefix_start : clause.start]):
            continue
        if previous and is_list_item(clause, previous, text, vocabulary):
            clause = replace(
                clause, cue=previous.cue, subject_name=previous.subject_name, is_coordinated=True
            )
        end = clauses[index + 1].start if index + 1 < len(clauses) else len(text)
        clause = replace(clause, end=end, condition_end=condition_end)
        for part in split_coordination(clause, text, vocabulary):
            boundary = vocabulary.clause_boundaries.search(text, part.verb_end, part.end)
            previous = replace(part, end=boundary.start()) if boundary else part
            yield previous
            if boundary:
                break


def is_list_item(clause: Clause, previous: Clause, text: str, vocabulary: Vocabulary) -> bool:
    """Tell whether clause only looks like an imperative: "I'll pay the rent, then call Rui"."""
    verb = text[clause.verb_start : clause.verb_end].lower()
    return bool(
        clause.cue.verb_form is VerbForm.IMPERATIVE
        and clause.cue.kind is ActionKind.INSTRUCTION
        and vocabulary.verbs.find_infinitive(verb, previous.cue.verb_form)
        and vocabulary.coordinators.search(text, clause.start)
    )


def find_condition_end(clause: Clause, text: str, vocabulary: Vocabulary) -> int:
    """Return the end of the condition in "If it fits, sign it", or 0.

    A conditional request is still a request, while "If it fits, I'll sign it" is a hypothesis.
    """
    condition = vocabulary.leading_conditions.match(text, 0, clause.start)
    if condition is None or clause.cue.kind not in ADDRESSEE_KINDS:
        return 0
    # "If you can" is politeness.
    return 0 if vocabulary.is_asserted(condition[0]) else condition.end()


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
    infinitive = cue.implied_verb or find_action_verb(match, cue, vocabulary)
    subject = match.groupdict().get("name")
    name = clean_name(subject, vocabulary) if subject else None
    if infinitive is None or (subject and not name):
        return None
    verb_end = match.end() if cue.implied_verb else match.end("verb")
    return Clause(cue, infinitive, name, match.start(), match.end(), verb_end, len(match.string))


def find_action_verb(match: re.Match[str], cue: Cue, vocabulary: Vocabulary) -> str | None:
    """Return the infinitive of the word after the cue, if that word can name an action."""
    verbs = vocabulary.verbs
    infinitive = verbs.find_infinitive(match["verb"].lower(), cue.verb_form)
    if infinitive is None or infinitive in verbs.general:
        return infinitive
    # A task phrase can start with a stative verb: "have a look".
    if vocabulary.is_task_phrase(infinitive + match.string[match.end("verb") :]):
        return infinitive
    if cue.needs_listed_verb or infinitive in verbs.stative or infinitive in vocabulary.stop_words:
        return None
    return infinitive


def split_coordination(clause: Clause, text: str, vocabulary: Vocabulary) -> Iterator[Clause]:
    """Split "send the deck and call Rui", but not "write the report and send it"."""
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
                is_coordinated=True,
            )
    yield clause
