"""Turns the clauses of a sentence into candidate steps with a title, date and assignee."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from minuta.nlp.dates.types import DateMatch
from minuta.nlp.notes.clauses import Clause, find_clauses
from minuta.nlp.notes.conversation import Conversation, get_due_date
from minuta.nlp.notes.names import find_addressee
from minuta.nlp.notes.titles import build_title, cut_afterthought
from minuta.nlp.notes.vocabulary.base import ADDRESSEE_KINDS, SPEAKER_KINDS, ActionKind, Cue
from minuta.nlp.notes.vocabulary.patterns import DATE_MASK
from minuta.nlp.notes.wording import list_content_words, lowercase_initial

# The number of preceding sentences in which a pronoun's antecedent is searched.
ANTECEDENT_RANGE = 2


@dataclass(frozen=True)
class Action:
    cue: Cue
    title: str
    due_date: date | None
    assignee_speaker: str | None
    assignee_name: str | None
    sentence_index: int
    segment_index: int
    # Someone answered "sure".
    is_acknowledged: bool = False
    # Someone answered "I'll do it".
    is_accepted: bool = False
    is_refused: bool = False

    @property
    def kind(self) -> ActionKind:
        return self.cue.kind


def find_actions(conversation: Conversation, sentence_index: int) -> Iterator[Action]:
    vocabulary = conversation.vocabulary
    text = conversation.sentences[sentence_index].text
    for clause, deadlines in find_dated_clauses(text, conversation):
        has_future_date = any(
            vocabulary.future_markers.search(text, match.start, match.end) for match in deadlines
        )
        cue_text = text[clause.start : clause.verb_start]
        verb_phrase = cut_afterthought(text[clause.verb_start : clause.end])
        if not has_future_date and (
            clause.cue.needs_future_date
            or vocabulary.non_task_contexts.search(cue_text + verb_phrase)
        ):
            continue
        action = build_action(conversation, sentence_index, clause, deadlines)
        if not vocabulary.non_task_phrases.search(action.title):
            yield action


def find_dated_clauses(
    text: str, conversation: Conversation
) -> Iterator[tuple[Clause, list[DateMatch]]]:
    """Pair each clause with the deadlines between the previous clause and its own end."""
    all_deadlines = conversation.find_deadlines(text)
    # In "Tomorrow I'll call Rui and book the room", the date applies to both clauses.
    leading_deadlines: list[DateMatch] = []
    previous_end = 0
    for clause in find_clauses(mask_dates(text, all_deadlines), conversation.vocabulary):
        deadlines = [
            match
            for match in all_deadlines
            if previous_end <= match.start < clause.end
            # Other words between a date and the cue mean that the date belongs to them.
            and not list_content_words(text[match.end : clause.start], conversation.vocabulary)
            and not conversation.vocabulary.clause_boundaries.search(
                text, match.end, clause.verb_start
            )
        ]
        if not clause.is_coordinated:
            leading_deadlines = [match for match in deadlines if match.start < clause.verb_start]
        yield clause, deadlines or leading_deadlines
        previous_end = clause.end


def mask_dates(text: str, dates: list[DateMatch]) -> str:
    for match in dates:
        text = text[: match.start] + DATE_MASK * (match.end - match.start) + text[match.end :]
    return text


def build_action(
    conversation: Conversation, sentence_index: int, clause: Clause, deadlines: list[DateMatch]
) -> Action:
    vocabulary = conversation.vocabulary
    first_index = max(0, sentence_index - ANTECEDENT_RANGE)
    *previous_sentences, sentence = conversation.sentences[first_index : sentence_index + 1]
    text, kind = sentence.text, clause.cue.kind
    masked_text = mask_dates(text, deadlines)
    predicate = masked_text[clause.verb_end : clause.end].replace(DATE_MASK, "")
    complement = f"{lowercase_initial(clause.passive_subject)} {predicate}"
    context = " ".join([*(previous.text for previous in previous_sentences), text[: clause.start]])
    condition = text[slice(*clause.condition_span)]
    addressee = find_addressee(masked_text, clause.start, vocabulary)
    return Action(
        cue=clause.cue,
        title=build_title(clause.infinitive, complement, condition, context, vocabulary),
        due_date=get_due_date(deadlines),
        assignee_speaker=sentence.speaker if kind in SPEAKER_KINDS else None,
        assignee_name=clause.subject_name or (addressee if kind in ADDRESSEE_KINDS else None),
        sentence_index=sentence_index,
        segment_index=sentence.get_segment_index(clause.verb_start),
    )
