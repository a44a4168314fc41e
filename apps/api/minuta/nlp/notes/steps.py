"""Selects the next steps of a meeting and merges those that repeat each other."""

from dataclasses import dataclass, replace

from minuta.nlp.notes.actions import Action, find_actions
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.dialogue import apply_replies
from minuta.nlp.notes.scoring import MIN_STEP_SCORE, score_action
from minuta.nlp.notes.types import ExtractedStep
from minuta.nlp.notes.wording import extract_stems


@dataclass
class RankedAction:
    action: Action
    stems: frozenset[str]
    score: int


def extract_steps(conversation: Conversation) -> list[ExtractedStep]:
    """Return the steps in descending order of score, and in spoken order within a score."""
    vocabulary = conversation.vocabulary
    actions = [
        action
        for sentence_index in range(len(conversation.sentences))
        for action in find_actions(conversation, sentence_index)
    ]
    candidates = [
        RankedAction(action, extract_stems(action.title, vocabulary), score)
        for action in apply_replies(actions, conversation)
        if not vocabulary.placeholder_titles.fullmatch(action.title)
        and (score := score_action(action, conversation)) >= MIN_STEP_SCORE
    ]
    ranking = sorted(merge_repetitions(candidates), key=lambda candidate: -candidate.score)
    return [build_step(candidate.action, conversation) for candidate in ranking]


def merge_repetitions(candidates: list[RankedAction]) -> list[RankedAction]:
    distinct: list[RankedAction] = []
    for candidate in candidates:
        original = next(
            (other for other in reversed(distinct) if is_repetition(other, candidate)), None
        )
        if original is None:
            distinct.append(candidate)
            continue
        earlier, later = original.action, candidate.action
        # The title and the quote come from one action, so that the audio confirms the title.
        source = later if candidate.stems > original.stems else earlier
        original.action = replace(
            source,
            due_date=later.due_date or earlier.due_date,
            assignee_speaker=later.assignee_speaker or earlier.assignee_speaker,
            assignee_name=later.assignee_name or earlier.assignee_name,
        )
        original.stems |= candidate.stems
        original.score = max(original.score, candidate.score)
    return distinct


def is_repetition(first: RankedAction, second: RankedAction) -> bool:
    """Tell whether one title contains the other and the assignees do not differ."""
    smaller, larger = sorted([first.stems, second.stems], key=len)
    # A single stem is only a verb, which many different steps share.
    if not (first.action.title == second.action.title or (len(smaller) > 1 and smaller <= larger)):
        return False
    speakers = {first.action.assignee_speaker, second.action.assignee_speaker} - {None}
    names = {first.action.assignee_name, second.action.assignee_name} - {None}
    return len(speakers) <= 1 and len(names) <= 1


def build_step(action: Action, conversation: Conversation) -> ExtractedStep:
    return ExtractedStep(
        title=action.title,
        due_date=action.due_date,
        segment_index=action.segment_index,
        quote=conversation.sentences[action.sentence_index].quote,
        assignee_speaker=action.assignee_speaker,
        assignee_name=action.assignee_name,
    )
