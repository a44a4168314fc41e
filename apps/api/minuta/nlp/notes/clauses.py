"""Finds the clauses of a sentence that have the grammar of an action: a cue, then a verb."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from minuta.nlp.notes.names import clean_name
from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm, Vocabulary
from minuta.nlp.notes.vocabulary.patterns import WORD
from minuta.nlp.notes.wording import list_content_words

NEXT_VERB = re.compile(rf" (?P<verb>{WORD})")
NO_CONDITION = (0, 0)
CONDITIONAL_KINDS = {ActionKind.REQUEST, ActionKind.INSTRUCTION}


@dataclass(frozen=True)
class Clause:
    cue: Cue
    infinitive: str
    subject_name: str | None
    # "The form" in "The form needs to be signed", and otherwise empty.
    passive_subject: str
    # Offsets into the sentence.
    start: int
    verb_start: int
    verb_end: int
    end: int
    # The clause shares the cue of the previous one.
    is_coordinated: bool = False
    # The offsets of the condition that precedes this request and applies to it.
    condition_span: tuple[int, int] = NO_CONDITION


def find_clauses(text: str, vocabulary: Vocabulary) -> Iterator[Clause]:
    """Yield the clauses of text that are neither negated nor hypothetical, in order."""
    matches = match_cues(text, vocabulary)
    clauses = [clause for clause in matches if not is_embedded(clause, text, vocabulary)]
    previous: Clause | None = None
    for index, clause in enumerate(clauses):
        condition_span = find_condition_span(clause, text, vocabulary)
        prefix_start = max(previous.end if previous else 0, condition_span[1])
        if not vocabulary.is_asserted(text[prefix_start : clause.start]):
            continue
        if previous and is_list_item(clause, previous, text, vocabulary):
            clause = replace(
                clause, cue=previous.cue, subject_name=previous.subject_name, is_coordinated=True
            )
        end = clauses[index + 1].start if index + 1 < len(clauses) else len(text)
        clause = replace(clause, end=end, condition_span=condition_span)
        for part in split_coordination(clause, text, vocabulary):
            boundary = vocabulary.clause_boundaries.search(text, part.verb_end, part.end)
            previous = replace(part, end=boundary.start()) if boundary else part
            yield previous
            if boundary:
                break


def is_embedded(clause: Clause, text: str, vocabulary: Vocabulary) -> bool:
    """Tell whether clause belongs to the words before it: "ask whether we need to sign"."""
    previous_word = text[: clause.start].rstrip().rpartition(" ")[2]
    return previous_word.isalpha() and not vocabulary.is_asserted(previous_word)


def is_list_item(clause: Clause, previous: Clause, text: str, vocabulary: Vocabulary) -> bool:
    """Tell whether clause only looks like an imperative: "I'll pay the rent, then call Rui"."""
    verb = text[clause.verb_start : clause.verb_end].lower()
    return bool(
        clause.cue.verb_form is VerbForm.IMPERATIVE
        and clause.cue.kind is ActionKind.INSTRUCTION
        and vocabulary.verbs.find_infinitive(verb, previous.cue.verb_form)
        and vocabulary.coordinators.search(text, clause.start)
    )


def find_condition_span(clause: Clause, text: str, vocabulary: Vocabulary) -> tuple[int, int]:
    """Return the offsets of the condition in "If it fits, sign it", or NO_CONDITION.

    A conditional request is still a request, while "If it fits, I'll sign it" is a hypothesis.
    """
    condition = vocabulary.leading_conditions.search(text)
    if not condition or condition.end() > clause.start or clause.cue.kind not in CONDITIONAL_KINDS:
        return NO_CONDITION
    # "If you can" is politeness.
    return NO_CONDITION if vocabulary.is_asserted(condition[0]) else condition.span()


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
    return Clause(
        cue=cue,
        infinitive=infinitive,
        subject_name=name,
        passive_subject=match.groupdict().get("object", ""),
        start=match.start(),
        verb_start=match.end(),
        verb_end=verb_end,
        end=len(match.string),
    )


def find_action_verb(match: re.Match[str], cue: Cue, vocabulary: Vocabulary) -> str | None:
    """Return the infinitive of the word after the cue, if that word can name an action."""
    verbs = vocabulary.verbs
    infinitive = verbs.find_infinitive(match["verb"].lower(), cue.verb_form)
    # A task phrase can start with a stative verb: "have a look".
    complement = match.string[match.end("verb") :]
    if infinitive is None or vocabulary.is_task_phrase(infinitive + complement):
        return infinitive
    if cue.needs_task_verb:
        return None
    if infinitive in verbs.general:
        return infinitive
    if cue.needs_listed_verb or infinitive in verbs.stative or infinitive in vocabulary.stop_words:
        return None
    # An unlisted word with a capital is a name: "I'm going to Lisbon".
    return None if match["verb"].istitle() else infinitive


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
        phrase = f"{infinitive} {clause.passive_subject}".strip() + objects[1]
        if (
            vocabulary.is_task_phrase(phrase)
            and not vocabulary.match_missing_object(phrase)
            and all(
                list_content_words(clause.passive_subject + words, vocabulary) for words in objects
            )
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
