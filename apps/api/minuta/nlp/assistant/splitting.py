"""Splits a message into its requests."""

import re
from dataclasses import dataclass

from minuta.nlp.assistant.deals import is_deal_update
from minuta.nlp.assistant.emails import find_body_start
from minuta.nlp.assistant.intents import find_cued_action, is_unsupported, match_opening_cue
from minuta.nlp.assistant.names import find_record_mentions
from minuta.nlp.assistant.phrases import skip_separators
from minuta.nlp.assistant.request import QUOTATION, Request, blank_dates
from minuta.nlp.assistant.types import ActionType

PUNCTUATION = re.compile(r"(?<=[.!?])\s|[,;]\s|\n")
CLOSING_QUOTES = ('"', "”", "»")
# Bounds the work for one message. Later clauses stay in the last request.
MAX_BOUNDARY_COUNT = 40


@dataclass(frozen=True)
class Boundary:
    start: int
    end: int
    has_conjunction: bool


def split_requests(message: Request) -> list[Request]:
    """Split message at each conjunction or punctuation mark between two complete requests."""
    requests: list[Request] = []
    start = 0
    boundaries = _find_boundaries(message)
    clause_ends = [boundary.start for boundary in boundaries[1:]] + [len(message.text)]
    for boundary, clause_end in zip(boundaries, clause_ends, strict=False):
        current = _expand_repetition(message.extract_span(start, boundary.start), requests)
        if _is_new_request(current, boundary, message.extract_span(boundary.end, clause_end)):
            requests.append(current)
            start = boundary.end
    return [*requests, _expand_repetition(message.extract_span(start, len(message.text)), requests)]


def _match_repetition(request: Request) -> re.Match[str] | None:
    return request.vocabulary.repetitions.match(request.undated_text) if request.dates else None


def _expand_repetition(request: Request, previous_requests: list[Request]) -> Request:
    """Replace the "another" of "another on Tuesday" with the words of the previous request."""
    if not previous_requests or not (repetition := _match_repetition(request)):
        return request
    previous = previous_requests[-1]
    text = blank_dates(previous.text, previous.dates)
    # "Another with Rui" repeats neither the attendees nor what follows them.
    attendee_markers = request.vocabulary.meeting.attendee_markers
    if attendee_markers.find(request.undated_text) and (marker := attendee_markers.find(text)):
        text = text[: marker.start()]
    # "Another at 4" is on the same day.
    previous_date = next((match.date for match in previous.dates if match.date), None)
    if previous_date and not any(match.date for match in request.dates):
        text += f" {previous_date.isoformat()}"
    return Request(text + request.text[repetition.end() :], request.context)


def _find_boundaries(message: Request) -> list[Boundary]:
    conjunctions = message.vocabulary.conjunctions
    # unquoted_text blanks with line breaks, which would count as punctuation here.
    text = QUOTATION.sub(lambda match: "_" * len(match[0]), message.text)
    starts = [
        match.start() for match in [*PUNCTUATION.finditer(text), *conjunctions.find_all(text)]
    ]
    boundaries: list[Boundary] = []
    for start in sorted(starts):
        if not boundaries or start >= boundaries[-1].end:
            end = conjunctions.skip_phrases(text, start)
            boundaries.append(Boundary(start, skip_separators(text, end), end > start))
    return boundaries[:MAX_BOUNDARY_COUNT]


def _is_new_request(current: Request, boundary: Boundary, clause: Request) -> bool:
    vocabulary = current.vocabulary
    if not vocabulary.closings.strip_end(clause.text):
        return False
    if is_unsupported(current):
        # "How do I create a task and schedule a meeting?" is one question.
        is_question = vocabulary.questions.match(current.command)
        is_complete = not is_question or current.text.endswith(("?", "."))
        return is_complete and _has_explicit_cue(clause)

    action_type = find_cued_action(current)
    has_body = find_body_start(current.unquoted_text, vocabulary.email) is not None
    is_body_closed = current.text.rstrip(".").endswith(CLOSING_QUOTES)
    if action_type is ActionType.SEND_EMAIL and has_body and not is_body_closed:
        return _is_end_of_body(current, boundary, clause)
    return action_type is not None and (
        _has_explicit_cue(clause)
        or _is_negated_request(clause)
        or _match_repetition(clause) is not None
        or _is_elliptical_request(current, action_type, clause)
    )


def _has_explicit_cue(clause: Request) -> bool:
    vocabulary, text = clause.vocabulary, clause.command
    if match_opening_cue(text, vocabulary) or vocabulary.task.indirect_cues.match(text):
        return True
    return bool(vocabulary.deal.verbs.match(text)) and _is_named_deal_update(clause)


def _is_named_deal_update(clause: Request) -> bool:
    """Without a deal of its own, "and set the value to 50k" continues the previous request."""
    has_name = find_record_mentions(clause.text, clause.context.records.deals)
    return bool(has_name) and is_deal_update(clause)


def _is_end_of_body(email: Request, boundary: Boundary, clause: Request) -> bool:
    """A body can ask its recipient for things, so "please schedule a call" stays part of it."""
    vocabulary, text = clause.vocabulary, clause.undated_text
    if vocabulary.preambles.match(text) or vocabulary.task.indirect_cues.match(text):
        return False
    is_task = match_opening_cue(text, vocabulary) is ActionType.CREATE_TASK
    is_verbatim = ": " in email.unquoted_text
    return is_task or (boundary.has_conjunction and not is_verbatim and _has_explicit_cue(clause))


def _is_negated_request(clause: Request) -> bool:
    """Keep "but don't e-mail Ana" out of the previous title."""
    vocabulary, text = clause.vocabulary, clause.undated_text
    negation = vocabulary.negations.match(text)
    return bool(negation and match_opening_cue(text[negation.end() :], vocabulary))


def _is_elliptical_request(current: Request, action_type: ActionType, clause: Request) -> bool:
    """Recognize a second request that leaves out the cue: "and lunch with Rui on Friday"."""
    if action_type is ActionType.UPDATE_DEAL and _is_named_deal_update(clause):
        return True
    vocabulary = clause.vocabulary
    text = vocabulary.task.title_connectors.strip_start(clause.undated_text)
    has_own_date = clause.dates and (current.dates or action_type is ActionType.UPDATE_DEAL)
    has_opening = vocabulary.task.verbs.match(text) or vocabulary.meeting.verbless_cues.match(text)
    return bool(has_own_date and has_opening)
