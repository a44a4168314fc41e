"""Turns a message into actions: language, requests, the action of each, and its fields."""

import unicodedata
from collections.abc import Mapping
from dataclasses import replace

from minuta.languages import Language
from minuta.nlp.assistant.classifier import Intent, Weights, load_weights, predict_intent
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


def understand_message(
    text: str,
    context: MessageContext,
    weights_by_language: Mapping[Language, Weights] | None = None,
) -> list[Action]:
    """Return one action per request in text, which can be in any of the three languages.

    weights_by_language replaces the classifier's committed weights, for cross-validation.
    """
    text = unicodedata.normalize("NFC", text)
    message = Request(text, replace(context, language=detect_language(text, context)))
    weights = (weights_by_language or load_weights())[message.context.language]
    return [
        PARSERS[action_type](request)
        for request in split_requests(message)
        if (action_type := _detect_action_type(request, weights))
    ]


def _detect_action_type(request: Request, weights: Weights) -> ActionType | None:
    if is_unsupported(request):
        return None
    return find_cued_action(request) or _predict_action_type(request, weights)


def _predict_action_type(request: Request, weights: Weights) -> ActionType | None:
    if is_doubtful(request):
        return None
    intent = predict_intent(request.text, weights)
    if intent is Intent.SCHEDULE:
        is_meeting = request.vocabulary.meeting.nouns.find(request.text)
        return ActionType.CREATE_MEETING if is_meeting else ActionType.CREATE_TASK
    return ActionType.SEND_EMAIL if intent is Intent.EMAIL else None
