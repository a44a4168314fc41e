"""Turns a message into actions: language, requests, the action of each, and its fields."""

import unicodedata
from dataclasses import replace

from minuta.nlp.assistant.classifier import Intent, predict_intent
from minuta.nlp.assistant.deals import parse_deal_update
from minuta.nlp.assistant.emails import parse_email
from minuta.nlp.assistant.intents import find_cued_action, is_doubtful, is_unsupported
from minuta.nlp.assistant.language_detection import detect_language
from minuta.nlp.assistant.meetings import parse_meeting
from minuta.nlp.assistant.request import Request
from minuta.nlp.assistant.splitting import split_requests
from minuta.nlp.assistant.tasks import parse_task
from minuta.nlp.assistant.types import Action, ActionType, MessageContext

PARSERS = {
    ActionType.CREATE_TASK: parse_task,
    ActionType.CREATE_MEETING: parse_meeting,
    ActionType.SEND_EMAIL: parse_email,
    ActionType.UPDATE_DEAL: parse_deal_update,
}


def understand_message(text: str, context: MessageContext) -> list[Action]:
    """Return one action per request in text, which can be in any of the three languages."""
    text = unicodedata.normalize("NFC", text)
    message = Request(text, replace(context, language=detect_language(text, context)))
    return [
        PARSERS[action_type](request)
        for request in split_requests(message)
        if (action_type := _detect_action_type(request))
    ]


def _detect_action_type(request: Request) -> ActionType | None:
    if is_unsupported(request):
        return None
    return find_cued_action(request) or _predict_action_type(request)


def _predict_action_type(request: Request) -> ActionType | None:
    if is_doubtful(request):
        return None
    intent = predict_intent(request.text, request.context.language)
    if intent is Intent.SCHEDULE:
        is_meeting = request.vocabulary.meeting.nouns.find(request.text)
        return ActionType.CREATE_MEETING if is_meeting else ActionType.CREATE_TASK
    return ActionType.SEND_EMAIL if intent is Intent.EMAIL else None
