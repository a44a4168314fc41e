"""Applies the replies to an action: acceptances, refusals and retractions."""

from dataclasses import replace

from minuta.nlp.notes.actions import (
    ADDRESSEE_KINDS,
    SPEAKER_KINDS,
    Action,
    Conversation,
    get_due_date,
    select_deadlines,
)
from minuta.nlp.notes.titles import has_specific_object

# The distance in sentences within which a reply refers to an action.
MAX_REPLY_DISTANCE = 3
# A date in a longer acceptance is likely to belong to something else.
MAX_DATED_ACCEPTANCE_WORDS = 7


def apply_replies(actions: list[Action], conversation: Conversation) -> list[Action]:
    resolved: list[Action] = []
    for action in actions:
        if resolved and is_acceptance_of(action, resolved[-1], conversation):
            resolved[-1] = merge_acceptance(resolved[-1], action)
        elif answered_action := apply_reply(action, conversation):
            resolved.append(answered_action)
    return resolved


def is_acceptance_of(action: Action, previous: Action, conversation: Conversation) -> bool:
    """Tell whether action only takes on previous: "I'll do it", or "I'll call them"."""
    vocabulary = conversation.vocabulary
    if action.kind not in SPEAKER_KINDS:
        return False
    if action.sentence_index - previous.sentence_index > MAX_REPLY_DISTANCE:
        return False
    has_same_verb = action.title.split()[0] == previous.title.split()[0]
    return bool(vocabulary.placeholder_titles.fullmatch(action.title)) or (
        has_same_verb and not has_specific_object(action.title, vocabulary)
    )


def merge_acceptance(action: Action, acceptance: Action) -> Action:
    return replace(
        action,
        assignee_speaker=acceptance.assignee_speaker,
        due_date=acceptance.due_date or action.due_date,
        is_accepted=True,
    )


def apply_reply(action: Action, conversation: Conversation) -> Action | None:
    """Return action with the speaker who agreed to it, or None if it was refused or retracted."""
    vocabulary = conversation.vocabulary
    index = action.sentence_index
    sentence, *following = conversation.sentences[index : index + MAX_REPLY_DISTANCE + 1]
    if following and vocabulary.retractions.search(following[0].text):
        return None
    reply = next((other for other in following if other.speaker != sentence.speaker), None)
    if reply is None or action.kind not in ADDRESSEE_KINDS:
        return action
    if vocabulary.refusals.search(reply.text):
        return None
    if not vocabulary.acceptances.search(reply.text):
        return action
    is_short = len(reply.words) <= MAX_DATED_ACCEPTANCE_WORDS
    dates = conversation.find_dates(reply.text) if is_short else []
    due_date = action.due_date or get_due_date(select_deadlines(reply.text, dates, conversation))
    return replace(action, assignee_speaker=reply.speaker, due_date=due_date)
