"""Turns the clauses of a transcript into candidate steps with a title, date and assignee."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date

from minuta.nlp.dates.types import DateMatch
from minuta.nlp.notes.clauses import Clause, find_clauses
from minuta.nlp.notes.names import find_addressee
from minuta.nlp.notes.sentences import Sentence
from minuta.nlp.notes.titles import build_title
from minuta.nlp.notes.vocabulary.base import ActionKind, Vocabulary
from minuta.nlp.notes.vocabulary.patterns import DATE_MASK

SPEAKER_KINDS = {ActionKind.COMMITMENT, ActionKind.OFFER}
ADDRESSEE_KINDS = {ActionKind.REQUEST, ActionKind.INSTRUCTION}


@dataclass(frozen=True)
class Action:
    kind: ActionKind
    title: str
    due_date: date | None
    assignee_speaker: str | None
    assignee_name: str | None
    sentence_index: int
    segment_index: int
    is_hedged: bool
    is_accepted: bool = False


@dataclass(frozen=True)
class Conversation:
    sentences: list[Sentence]
    vocabulary: Vocabulary
    meeting_date: date
    find_dates: Callable[[str], list[DateMatch]]


def find_actions(conversation: Conversation, sentence_index: int) -> Iterator[Action]:
    vocabulary = conversation.vocabulary
    text = conversation.sentences[sentence_index].text
    dates = conversation.find_dates(text)
    previous_end = 0
    for clause in find_clauses(mask_dates(text, dates), vocabulary):
        scope = text[previous_end : clause.end]
        clause_dates = [match for match in dates if previous_end <= match.start < clause.end]
        previous_end = clause.end
        if vocabulary.non_task_contexts.search(text, clause.start, clause.end) and not clause_dates:
            continue
        action = build_action(conversation, sentence_index, clause, clause_dates, scope)
        if action and not vocabulary.non_task_phrases.search(action.title):
            yield action


def mask_dates(text: str, dates: list[DateMatch]) -> str:
    for match in dates:
        text = text[: match.start] + DATE_MASK * (match.end - match.start) + text[match.end :]
    return text


def build_action(
    conversation: Conversation,
    sentence_index: int,
    clause: Clause,
    dates: list[DateMatch],
    scope: str,
) -> Action | None:
    vocabulary = conversation.vocabulary
    sentence = conversation.sentences[sentence_index]
    text, kind = sentence.text, clause.cue.kind
    deadlines = select_deadlines(text, dates, conversation)
    if clause.cue.needs_future_date and not any(
        vocabulary.future_markers.search(text, match.start, match.end) for match in deadlines
    ):
        return None
    complement = mask_dates(text, deadlines)[clause.verb_end : clause.end].replace(DATE_MASK, "")
    previous_sentences = conversation.sentences[max(0, sentence_index - 2) : sentence_index]
    context = " ".join([*(previous.text for previous in previous_sentences), text[: clause.start]])
    addressee = find_addressee(text, clause.start, vocabulary) if kind in ADDRESSEE_KINDS else None
    return Action(
        kind=kind,
        title=build_title(clause.infinitive, complement, context, vocabulary),
        due_date=get_due_date(deadlines),
        assignee_speaker=sentence.speaker if kind in SPEAKER_KINDS else None,
        assignee_name=clause.subject_name or addressee,
        sentence_index=sentence_index,
        segment_index=sentence.get_segment_index(clause.verb_start),
        is_hedged=bool(vocabulary.hedges.search(scope)),
    )


def select_deadlines(
    text: str, dates: list[DateMatch], conversation: Conversation
) -> list[DateMatch]:
    """Leave out the dates that are past, recurring or part of a noun phrase ("Monday's notes")."""
    return [
        match
        for match in dates
        if not match.is_recurring
        and (match.date is None or match.date >= conversation.meeting_date)
        and not text.startswith("'s", match.end)
        and not is_date_attribute(text, match, conversation.vocabulary)
    ]


def is_date_attribute(text: str, match: DateMatch, vocabulary: Vocabulary) -> bool:
    # The date parser includes some prepositions in the span, and leaves others before it.
    words = [*text[: match.start].split()[-1:], text[match.start :].split()[0]]
    return match.date is not None and any(map(vocabulary.date_attributes.fullmatch, words))


def get_due_date(deadlines: list[DateMatch]) -> date | None:
    return next((match.date for match in reversed(deadlines) if match.date), None)
