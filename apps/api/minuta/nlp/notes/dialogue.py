"""Applies the replies to an action: acceptances, refusals and retractions."""

from dataclasses import replace

from minuta.nlp.notes.actions import Action
from minuta.nlp.notes.conversation import Conversation, get_due_date
from minuta.nlp.notes.titles import has_specific_object
from minuta.nlp.notes.vocabulary.base import ADDRESSEE_KINDS, SPEAKER_KINDS
from minuta.nlp.notes.wording import capitalize_sentence, list_content_words, strip_leading_markers

# The distance in sentences within which a reply refers to an action.
MAX_REPLY_DISTANCE = 3
# A date in a longer acceptance is likely to belong to something else.
MAX_DATED_ACCEPTANCE_WORDS = 7
MAX_QUESTION_CHARACTERS = 120


def apply_replies(actions: list[Action], conversation: Conversation) -> list[Action]:
    resolved: list[Action] = []
    for action in actions:
        if resolved and is_acceptance_of(action, resolved[-1], conversation):
            resolved[-1] = merge_acceptance(resolved[-1], action)
        else:
            resolved.append(apply_reply(attach_question(action, conversation), conversation))
    # A refused action is kept until here, because another speaker can still accept it.
    return [action for action in resolved if not action.is_refused]


def attach_question(action: Action, conversation: Conversation) -> Action:
    """Put the question that "I'll find out" replies to into the title."""
    inquiry = conversation.vocabulary.inquiry_titles.fullmatch(action.title)
    if not inquiry or action.kind not in SPEAKER_KINDS:
        return action
    index = action.sentence_index
    preceding = conversation.sentences[max(0, index - MAX_REPLY_DISTANCE) : index]
    questions = [
        capitalize_sentence(strip_leading_markers(sentence.text, conversation.vocabulary))
        for sentence in preceding
        if sentence.is_question
        and len(sentence.text) <= MAX_QUESTION_CHARACTERS
        and list_content_words(sentence.text, conversation.vocabulary)
    ]
    if not questions:
        return action
    return replace(action, title=f"{inquiry['verb']}: {questions[-1]}", is_accepted=True)


def is_acceptance_of(action: Action, previous: Action, conversation: Conversation) -> bool:
    """Tell whether action only takes on previous: "I'll do it", or "I'll call them"."""
    vocabulary = conversation.vocabulary
    distance = action.sentence_index - previous.sentence_index
    if action.kind not in SPEAKER_KINDS or distance > MAX_REPLY_DISTANCE:
        return False
    is_placeholder = bool(vocabulary.placeholder_titles.fullmatch(action.title))
    has_other_assignee = previous.assignee_speaker not in {None, action.assignee_speaker}
    if previous.kind in SPEAKER_KINDS or has_other_assignee:
        # In "I'll check the lease and reply on Friday", only the date is new.
        if distance == 0 and action.due_date and not previous.due_date:
            return not has_specific_object(action.title, vocabulary)
        # With a sentence in between, "it" more likely refers to that sentence.
        return is_placeholder and distance <= 1
    has_same_verb = action.title.split()[0] == previous.title.split()[0]
    return is_placeholder or (has_same_verb and not has_specific_object(action.title, vocabulary))


def merge_acceptance(action: Action, acceptance: Action) -> Action:
    return replace(
        action,
        assignee_speaker=acceptance.assignee_speaker,
        due_date=acceptance.due_date or action.due_date,
        is_accepted=True,
        is_refused=False,
    )


def apply_reply(action: Action, conversation: Conversation) -> Action:
    """Return action with the speaker who agreed to it, or marked as refused."""
    vocabulary = conversation.vocabulary
    index = action.sentence_index
    sentence, *following = conversation.sentences[index : index + MAX_REPLY_DISTANCE + 1]
    if following and vocabulary.retractions.search(following[0].text):
        return replace(action, is_refused=True)
    reply = next((other for other in following if other.speaker != sentence.speaker), None)
    if reply is None:
        return action
    if action.kind not in SPEAKER_KINDS and vocabulary.volunteer_replies.search(reply.text):
        return replace(action, assignee_speaker=reply.speaker, is_accepted=True)
    is_request = action.kind in ADDRESSEE_KINDS
    if (is_request or sentence.is_question) and vocabulary.refusals.search(reply.text):
        return replace(action, assignee_name=None, is_refused=True)
    if not is_request or not vocabulary.acceptances.search(reply.text):
        return action
    is_short = len(reply.words) <= MAX_DATED_ACCEPTANCE_WORDS
    deadlines = conversation.find_deadlines(reply.text) if is_short else []
    return replace(
        action,
        assignee_speaker=reply.speaker,
        due_date=get_due_date(deadlines) or action.due_date,
        is_acknowledged=True,
    )
