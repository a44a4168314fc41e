"""Decides from the vocabulary's cues which action a request asks for."""

import re

from minuta.nlp.assistant.deals import is_deal_update
from minuta.nlp.assistant.names import find_contact_mentions, split_words
from minuta.nlp.assistant.phrases import SEPARATORS
from minuta.nlp.assistant.references import find_mentions_by_type
from minuta.nlp.assistant.request import Request
from minuta.nlp.assistant.tasks import find_delegation
from minuta.nlp.assistant.types import ActionType
from minuta.nlp.assistant.vocabulary.types import Vocabulary

CLAUSE_SEPARATOR = re.compile(r"[,.;!] ")


def is_unsupported(request: Request) -> bool:
    """Return whether request is a question, is negated, or asks for something else."""
    vocabulary = request.vocabulary
    if _is_indirect_task(request):
        return False
    openings = [
        vocabulary.questions,
        vocabulary.negations,
        vocabulary.cancellations,
        vocabulary.other_requests,
    ]
    return any(phrases.match(request.command) for phrases in openings)


def is_doubtful(request: Request) -> bool:
    """Return whether a request without an explicit cue could be a question, refusal or report."""
    text, vocabulary = request.undated_text, request.vocabulary
    is_question = "?" in text and not vocabulary.preambles.match(text)
    return is_question or _has_refusal(text, vocabulary) or bool(vocabulary.reports.find(text))


def find_cued_action(request: Request) -> ActionType | None:
    """Return the action of the most explicit cue in request. Check is_unsupported first."""
    command, vocabulary = request.command, request.vocabulary
    if _is_indirect_task(request):
        return ActionType.CREATE_TASK
    if vocabulary.creation_verbs.match(command) and vocabulary.task.containers.find(command):
        return ActionType.CREATE_TASK
    return (
        match_opening_cue(command, vocabulary)
        or _find_inner_cue(command, vocabulary)
        or _find_implicit_action(request)
    )


def match_opening_cue(text: str, vocabulary: Vocabulary) -> ActionType | None:
    """Return the action whose cue starts text."""
    cues = {
        ActionType.CREATE_TASK: vocabulary.task.cues,
        ActionType.SEND_EMAIL: vocabulary.email.cues,
        ActionType.CREATE_MEETING: vocabulary.meeting.cues,
    }
    text = text.lstrip(SEPARATORS)
    return next((action for action, phrases in cues.items() if phrases.match(text)), None)


def _is_indirect_task(request: Request) -> bool:
    """Recognize the tasks that can open like a refusal or a question.

    Examples: "don't forget", "have Ana check it" and "check if Alder paid on Friday".
    """
    command, vocabulary = request.command, request.vocabulary
    if vocabulary.task.indirect_cues.match(command):
        return True
    if vocabulary.task.inquiries.match(command):
        return bool(request.dates) and _has_mention(request, command)
    contacts = find_contact_mentions(command, request.context.records.contacts, vocabulary)
    is_delegation = find_delegation(command, contacts, vocabulary) is not None
    return is_delegation and "?" not in command and not match_opening_cue(command, vocabulary)


def _has_mention(request: Request, text: str) -> bool:
    return any(find_mentions_by_type(request, text).values())


def _find_inner_cue(command: str, vocabulary: Vocabulary) -> ActionType | None:
    """Find a cue after an introduction: "the contract is late, please schedule a call"."""
    cue = vocabulary.task.cues.find(command)
    if cue and not _has_refusal(CLAUSE_SEPARATOR.split(command[: cue.start()])[-1], vocabulary):
        return ActionType.CREATE_TASK
    for marker in [*CLAUSE_SEPARATOR.finditer(command), *vocabulary.preambles.find_all(command)]:
        if action_type := match_opening_cue(command[marker.end() :], vocabulary):
            introduction = CLAUSE_SEPARATOR.split(command[: marker.end()])[-1]
            return None if _has_refusal(introduction, vocabulary) else action_type
    return None


def _find_implicit_action(request: Request) -> ActionType | None:
    command, vocabulary = request.command, request.vocabulary
    if vocabulary.email.verbs.match(command) and vocabulary.email.channels.find(command):
        return ActionType.SEND_EMAIL
    if _is_implicit_meeting(request):
        return ActionType.CREATE_MEETING
    # "Send the Alder deal's 50k quote" is a task, and "update the Alder deal to 50k" is not.
    has_task_verb = vocabulary.task.verbs.match(command) and not vocabulary.deal.verbs.match(
        command
    )
    if not has_task_verb and is_deal_update(request):
        return ActionType.UPDATE_DEAL
    return ActionType.CREATE_TASK if _is_implicit_task(request) else None


def _is_implicit_meeting(request: Request) -> bool:
    """Recognize "put the dentist on my calendar", "lunch with Rui" and "team sync at 9"."""
    command, meeting = request.command, request.vocabulary.meeting
    if request.vocabulary.creation_verbs.match(command) and meeting.containers.find(command):
        return True
    if is_doubtful(request):
        return False
    is_dated_noun = request.dates and meeting.noun_phrases.match(command)
    has_task_verb = request.vocabulary.task.verbs.match(command)
    is_event = (is_dated_noun or _has_time_and_attendee(request)) and not has_task_verb
    return bool(meeting.verbless_cues.match(command) or is_event)


def _has_time_and_attendee(request: Request) -> bool:
    """Recognize a meeting of any name: "pricing walkthrough with Rui at 3"."""
    marker = request.vocabulary.meeting.attendee_markers.find(request.command)
    if marker is None or not any(match.has_clock_time for match in request.dates):
        return False
    return _has_mention(request, request.command[marker.start() :]) and not is_deal_update(request)


def _is_implicit_task(request: Request) -> bool:
    """Recognize "call Ana", "pay the rent tomorrow" and "I have to pay the rent"."""
    task = request.vocabulary.task
    if task.assignment_verbs.match(request.command):
        return True
    has_obligation = task.obligations.match(request.undated_text)
    if not task.verbs.match(request.command):
        is_due = bool(has_obligation and request.dates) or _has_due_day(request)
        return is_due and not is_doubtful(request)
    has_mention = _has_mention(request, request.text)
    has_priority = any(phrases.find(request.text) for phrases in task.priorities.values())
    return bool(has_obligation or request.dates or has_mention or has_priority)


def _has_due_day(request: Request) -> bool:
    """Recognize "tax return due Friday" and "run payroll on Friday"."""
    command, vocabulary = request.command, request.vocabulary
    if len(split_words(command)) < 2 or vocabulary.states.find(command):
        return False
    today = request.context.reference_time.date()
    has_verb = vocabulary.task.general_verbs.match(command)
    return any(
        match.is_deadline or (has_verb and match.date > today)
        for match in request.dates
        if match.date
    )


def _has_refusal(text: str, vocabulary: Vocabulary) -> bool:
    # "Don't forget" has the words of a refusal and the opposite meaning.
    text = vocabulary.task.indirect_cues.blank_phrases(text)
    return bool(vocabulary.negations.find(text) or vocabulary.cancellations.find(text))
