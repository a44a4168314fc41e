"""Selects the next steps of a meeting and merges those that repeat each other."""

from dataclasses import dataclass, replace

from minuta.nlp.notes.actions import Action
from minuta.nlp.notes.candidates import Candidate, find_candidates
from minuta.nlp.notes.classifier import MIN_PROBABILITY, Weights, load_weights, predict_probability
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.types import ExtractedStep


@dataclass
class RankedAction:
    action: Action
    stems: frozenset[str]
    probability: float


def extract_steps(conversation: Conversation) -> list[ExtractedStep]:
    actions = select_actions(find_candidates(conversation), load_weights())
    return [build_step(action, conversation) for action in actions]


def select_actions(candidates: list[Candidate], weights: Weights) -> list[Action]:
    """Return the distinct actions that are explicit or probable.

    Those with a due date come first. Each group is in descending order of probability.
    """
    selected = []
    for candidate in candidates:
        probability = predict_probability(candidate.features, weights)
        if candidate.is_explicit or probability >= MIN_PROBABILITY:
            selected.append(RankedAction(candidate.action, candidate.stems, probability))
    ranking = sorted(
        merge_repetitions(selected),
        key=lambda ranked: (ranked.action.due_date is None, -ranked.probability),
    )
    return [ranked.action for ranked in ranking]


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
        original.probability = max(original.probability, candidate.probability)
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
