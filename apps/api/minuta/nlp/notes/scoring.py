"""Weighs the evidence that an action is work for after the meeting.

The weights are set by hand and are the same for every language.
"""

from minuta.nlp.notes.actions import Action, Conversation
from minuta.nlp.notes.titles import has_specific_object
from minuta.nlp.notes.vocabulary.base import ActionKind

MIN_STEP_SCORE = 5
KIND_SCORES = {
    ActionKind.COMMITMENT: 3,
    ActionKind.REQUEST: 3,
    ActionKind.ASSIGNMENT: 3,
    ActionKind.OFFER: 2,
    ActionKind.INSTRUCTION: 2,
    ActionKind.PLAN: 2,
    ActionKind.SUGGESTION: 1,
}
# Work is mostly distributed at the end of a meeting. A short meeting is all end.
CLOSING_FRACTION = 0.15
MIN_CLOSING_SENTENCES = 40
# The number of sentences for which a marker such as "next steps" stays in effect.
PLANNING_MARKER_RANGE = 8


def score_action(action: Action, conversation: Conversation) -> int:
    vocabulary = conversation.vocabulary
    evidence = [
        (3, action.due_date is not None),
        (3, action.is_accepted),
        (2, vocabulary.is_task_phrase(action.title)),
        (2, is_in_planning_phase(action.sentence_index, conversation)),
        (1, vocabulary.deliverables.search(action.title) is not None),
        (1, action.assignee_name is not None),
        (-1, action.is_hedged),
        (-2, not has_specific_object(action.title, vocabulary)),
    ]
    return KIND_SCORES[action.kind] + sum(weight for weight, is_present in evidence if is_present)


def is_in_planning_phase(sentence_index: int, conversation: Conversation) -> bool:
    sentences = conversation.sentences
    closing_length = max(MIN_CLOSING_SENTENCES, CLOSING_FRACTION * len(sentences))
    recent = sentences[max(0, sentence_index - PLANNING_MARKER_RANGE) : sentence_index + 1]
    return len(sentences) - sentence_index <= closing_length or any(
        conversation.vocabulary.planning_markers.search(sentence.text) for sentence in recent
    )
