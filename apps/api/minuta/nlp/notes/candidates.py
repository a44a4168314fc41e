"""Finds the actions that can be steps, and marks those that are steps wherever they occur."""

from dataclasses import dataclass

from minuta.nlp.notes.actions import Action, find_actions
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.dialogue import apply_replies
from minuta.nlp.notes.features import Features, extract_features, list_neighbors
from minuta.nlp.notes.titles import has_specific_object
from minuta.nlp.notes.vocabulary.base import ASSIGNING_KINDS, SPEAKER_KINDS, ActionKind
from minuta.nlp.notes.wording import extract_stems

# These kinds say who does the work.
FIRM_KINDS = {ActionKind.COMMITMENT, ActionKind.REQUEST, *ASSIGNING_KINDS}
TENTATIVE_KINDS = {ActionKind.PROPOSAL, ActionKind.SUGGESTION, ActionKind.WISH}
AGENDA_KINDS = {ActionKind.PLAN, *TENTATIVE_KINDS}
# "Let's discuss the budget" announces a topic when at least this many sentences follow.
MIN_DISCUSSION_SENTENCES = 4
# The distance in sentences within which an allocation continues a list of assignments.
MAX_LIST_ITEM_DISTANCE = 4
# A meeting of this length has little discussion that could be mistaken for a step.
MAX_SHORT_MEETING_SENTENCES = 40


@dataclass(frozen=True)
class Candidate:
    action: Action
    stems: frozenset[str]
    features: Features
    # The training data labels few of the commitments that are made in mid-meeting, so the
    # classifier only ranks an explicit action and cannot reject it.
    is_explicit: bool


def find_candidates(conversation: Conversation) -> list[Candidate]:
    """Return the candidates in spoken order."""
    all_actions = [
        action
        for sentence_index in range(len(conversation.sentences))
        for action in find_actions(conversation, sentence_index)
    ]
    actions = [
        action
        for action in apply_replies(all_actions, conversation)
        if names_work(action, conversation)
        and not is_agenda_item(action, conversation)
        and not is_description(action, all_actions, conversation)
    ]
    return [
        Candidate(
            action,
            extract_stems(action.title, conversation.vocabulary),
            extract_features(action, actions, conversation),
            is_explicit(action, conversation),
        )
        for action in actions
    ]


def names_work(action: Action, conversation: Conversation) -> bool:
    """Reject titles that mean nothing in a task list: "Do it", "Use" and "Put it there"."""
    vocabulary, title = conversation.vocabulary, action.title
    if vocabulary.placeholder_titles.fullmatch(title):
        return False
    if action.is_accepted or action.due_date or has_specific_object(title, vocabulary):
        return True
    is_request = action.kind is ActionKind.REQUEST
    has_task_verb = vocabulary.is_task_phrase(title)
    if " " not in title:
        return is_request and has_task_verb
    return is_request or has_task_verb or bool(vocabulary.deliverables.search(title))


def is_agenda_item(action: Action, conversation: Conversation) -> bool:
    vocabulary = conversation.vocabulary
    # "Let's review the budget" announces a topic, while "I'll review the budget" is work.
    can_announce_topic = action.kind in AGENDA_KINDS or (
        action.kind in SPEAKER_KINDS and not vocabulary.has_document_verb(action.title)
    )
    return (
        can_announce_topic
        and bool(vocabulary.agenda_phrases.match(action.title))
        and not conversation.is_later_date(action.due_date)
        and conversation.count_following(action.sentence_index) >= MIN_DISCUSSION_SENTENCES
    )


def is_description(action: Action, actions: list[Action], conversation: Conversation) -> bool:
    """Tell whether an allocation only reports the present, as "Rui is testing the app" can."""
    if action.kind is not ActionKind.ALLOCATION:
        return False
    neighbors = list_neighbors(action, actions, MAX_LIST_ITEM_DISTANCE)
    return not (
        conversation.is_later_date(action.due_date)
        or conversation.follows_planning_marker(action.sentence_index)
        or any(other.kind in {ActionKind.ASSIGNMENT, ActionKind.DELEGATION} for other in neighbors)
    )


def is_explicit(action: Action, conversation: Conversation) -> bool:
    vocabulary, title = conversation.vocabulary, action.title
    if action.is_accepted or conversation.is_later_date(action.due_date):
        return True
    if action.kind in TENTATIVE_KINDS or not has_specific_object(title, vocabulary):
        return False
    has_task_verb = vocabulary.is_task_phrase(title)
    has_other_evidence = bool(
        action.assignee_name
        or vocabulary.deliverables.search(title)
        or len(conversation.sentences) <= MAX_SHORT_MEETING_SENTENCES
    )
    if action.kind in FIRM_KINDS:
        return has_task_verb or has_other_evidence
    # pos=1 skips the capitalized verb, which would match as a name.
    has_party = bool(vocabulary.parties.search(title, pos=1))
    return has_task_verb and (has_other_evidence or has_party)
