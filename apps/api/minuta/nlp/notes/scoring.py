"""Weighs the evidence that an action is work for after the meeting.

The evidence is grammatical or positional, so the same weights serve every language.
"""

from minuta.nlp.notes.actions import Action
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.titles import has_specific_object
from minuta.nlp.notes.vocabulary.base import ActionKind

MIN_STEP_SCORE = 5
KIND_SCORES = {
    ActionKind.COMMITMENT: 3,
    ActionKind.REQUEST: 3,
    ActionKind.ASSIGNMENT: 3,
    ActionKind.OFFER: 2,
    ActionKind.INSTRUCTION: 2,
    ActionKind.OBLIGATION: 2,
    ActionKind.PLAN: 2,
    ActionKind.SUGGESTION: 1,
}
# The opening and the closing phase each take this share. All of a short meeting is closing.
PHASE_FRACTION = 0.15
MAX_OPENING_SENTENCES = 50
MIN_CLOSING_SENTENCES = 40
OPENING_SCORE = -1
CLOSING_SCORE = 2
# The number of sentences for which a marker such as "next steps" stays in effect.
PLANNING_MARKER_RANGE = 8
# "Let's discuss the budget" announces a topic when at least this many sentences follow.
MIN_DISCUSSION_SENTENCES = 4
AGENDA_KINDS = {ActionKind.PLAN, ActionKind.SUGGESTION}


def score_action(action: Action, conversation: Conversation) -> int:
    vocabulary = conversation.vocabulary
    is_due_later = action.due_date not in {None, conversation.recorded_at.date()}
    evidence = [
        (3, action.is_accepted),
        (2, is_due_later),
        (2, vocabulary.is_task_phrase(action.title)),
        (2, follows_planning_marker(action, conversation)),
        (2, vocabulary.deliverables.search(action.title) is not None),
        (1, action.due_date is not None),
        (1, action.is_acknowledged),
        (1, action.assignee_name is not None),
        # pos=1 skips the capitalized verb, which would match as a name.
        (1, vocabulary.parties.search(action.title, pos=1) is not None),
        (-1, " " not in action.title),
        (-2, not has_specific_object(action.title, vocabulary)),
        (-5, not is_due_later and is_agenda_item(action, conversation)),
    ]
    position_score = score_position(action.sentence_index, len(conversation.sentences))
    return (
        KIND_SCORES[action.kind]
        + position_score
        + sum(weight for weight, is_present in evidence if is_present)
    )


def score_position(sentence_index: int, sentence_count: int) -> int:
    """A meeting opens by announcing its own program, and distributes work at its end."""
    phase_length = PHASE_FRACTION * sentence_count
    if sentence_index >= sentence_count - max(MIN_CLOSING_SENTENCES, phase_length):
        return CLOSING_SCORE
    return OPENING_SCORE if sentence_index < min(MAX_OPENING_SENTENCES, phase_length) else 0


def follows_planning_marker(action: Action, conversation: Conversation) -> bool:
    first_index = max(0, action.sentence_index - PLANNING_MARKER_RANGE)
    return any(
        conversation.vocabulary.planning_markers.search(sentence.text)
        for sentence in conversation.sentences[first_index : action.sentence_index + 1]
    )


def is_agenda_item(action: Action, conversation: Conversation) -> bool:
    following_count = len(conversation.sentences) - action.sentence_index - 1
    return (
        action.kind in AGENDA_KINDS
        and following_count >= MIN_DISCUSSION_SENTENCES
        and bool(conversation.vocabulary.agenda_phrases.match(action.title))
    )
