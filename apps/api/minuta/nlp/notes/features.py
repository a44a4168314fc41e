"""Describes an action to the step classifier.

No feature is a word. They are grammatical or positional, so the same weights serve every language
and cannot learn the topics of the training data.
"""

import math
from bisect import bisect_left, bisect_right
from operator import attrgetter

from minuta.nlp.notes.actions import Action
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.titles import has_specific_object
from minuta.nlp.notes.vocabulary.base import ASSIGNING_KINDS, ActionKind

Features = dict[str, float]

# In a long discussion, these mostly bring up an idea or steer the meeting itself.
ASKING_KINDS = {
    ActionKind.REQUEST,
    ActionKind.INSTRUCTION,
    ActionKind.PROPOSAL,
    ActionKind.SUGGESTION,
    ActionKind.WISH,
}
# The closing phase takes this share of the sentences. All of a short meeting is closing.
CLOSING_FRACTION = 0.15
MIN_CLOSING_SENTENCES = 40
# The number of sentences on each side of an action that form its context.
CONTEXT_RANGE = 4


def extract_features(action: Action, actions: list[Action], conversation: Conversation) -> Features:
    """Return the features of action, which is one of actions."""
    return {
        **{f"is_{kind.name.lower()}": action.kind is kind for kind in ActionKind},
        **extract_wording_features(action, conversation),
        **extract_position_features(action, conversation),
        **extract_context_features(action, actions, conversation),
    }


def extract_wording_features(action: Action, conversation: Conversation) -> Features:
    vocabulary = conversation.vocabulary
    return {
        "has_task_verb": vocabulary.is_task_phrase(action.title),
        "has_general_verb": action.title.split()[0].lower() in vocabulary.verbs.general,
        "has_implied_verb": action.cue.implied_verb is not None,
        "has_specific_object": has_specific_object(action.title, vocabulary),
        "has_deliverable": bool(vocabulary.deliverables.search(action.title)),
        "has_condition": bool(vocabulary.cue_blockers.search(action.title)),
        "is_due_later": conversation.is_later_date(action.due_date),
    }


def extract_position_features(action: Action, conversation: Conversation) -> Features:
    sentence_count = len(conversation.sentences)
    following_count = conversation.count_following(action.sentence_index)
    closing_length = max(MIN_CLOSING_SENTENCES, CLOSING_FRACTION * sentence_count)
    relative_distance = following_count / closing_length
    log_length = math.log10(sentence_count)
    return {
        "is_in_closing_phase": relative_distance < 1,
        "distance_to_end": math.log1p(relative_distance),
        "meeting_length": log_length,
        "meeting_length_if_assigning": log_length * (action.kind in ASSIGNING_KINDS),
        "meeting_length_if_asking": log_length * (action.kind in ASKING_KINDS),
    }


def extract_context_features(
    action: Action, actions: list[Action], conversation: Conversation
) -> Features:
    """Work is typically distributed in one passage, by one speaker who announces it."""
    neighbors = list_neighbors(action, actions, CONTEXT_RANGE)
    return {
        "follows_planning_marker": conversation.follows_planning_marker(action.sentence_index),
        "nearby_assignments": math.log1p(sum(other.kind in ASSIGNING_KINDS for other in neighbors)),
        "speaker_share": compute_speaker_share(action.sentence_index, conversation),
    }


def list_neighbors(action: Action, actions: list[Action], max_distance: int) -> list[Action]:
    """Return the other actions within max_distance sentences. actions is in spoken order."""
    key = attrgetter("sentence_index")
    start = bisect_left(actions, action.sentence_index - max_distance, key=key)
    end = bisect_right(actions, action.sentence_index + max_distance, key=key)
    return [other for other in actions[start:end] if other is not action]


def compute_speaker_share(index: int, conversation: Conversation) -> float:
    """Return the share of the words around the sentence at index that its speaker said."""
    speaker = conversation.sentences[index].speaker
    context = conversation.sentences[max(0, index - CONTEXT_RANGE) : index + CONTEXT_RANGE + 1]
    own_count = sum(len(sentence.words) for sentence in context if sentence.speaker == speaker)
    return own_count / sum(len(sentence.words) for sentence in context)
