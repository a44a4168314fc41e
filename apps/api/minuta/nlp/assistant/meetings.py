"""Reads the fields of a meeting."""

import re
from datetime import datetime, timedelta

from minuta.nlp.assistant.names import is_capitalized, split_words
from minuta.nlp.assistant.phrases import blank_span, skip_separators
from minuta.nlp.assistant.references import find_mentions_by_type, set_reference, set_references
from minuta.nlp.assistant.request import QUOTATION, URL, Request, blank_dates
from minuta.nlp.assistant.titles import build_title
from minuta.nlp.assistant.types import Action, ActionType
from minuta.nlp.assistant.vocabulary.types import Vocabulary
from minuta.nlp.dates.durations import find_duration
from minuta.nlp.dates.parser import find_period_end
from minuta.nlp.dates.schedule import merge_matches, select_same_day_matches
from minuta.nlp.dates.times import apply_day_period
from minuta.nlp.dates.types import DateMatch

# A comma before a number continues an address: "Rua Augusta, 120".
CLAUSE_END = re.compile(r"[\n;!?]|,(?! \d)|(?<=\w{4})\.\s|$")


def parse_meeting(request: Request) -> Action:
    """Each step fills fields of the action and blanks their words. The rest is the title."""
    action = Action(ActionType.CREATE_MEETING)
    text = _extract_start(action, request)
    text = _extract_duration(action, request, text)
    text = _extract_call_url(action, text, request.vocabulary)
    text = request.vocabulary.meeting.containers.blank_phrases(text)

    mentions = find_mentions_by_type(request, text)
    set_reference(action, "project_id", mentions["project"])
    set_reference(action, "deal_id", mentions["deal"])
    set_references(action, "company_ids", mentions["company"])
    set_references(action, "contact_ids", mentions["contact"])

    text = _extract_location(action, request, text)
    action.fields["title"] = _build_meeting_title(text, request.vocabulary)
    return action


def _extract_start(action: Action, request: Request) -> str:
    now = request.context.reference_time
    schedule = merge_matches(_apply_meal_period(request), now)
    action.is_recurrence_ignored = schedule.is_recurring
    if schedule.date and schedule.time:
        starts_at = datetime.combine(schedule.date, schedule.time, now.tzinfo)
        action.fields["starts_at"] = starts_at
        if schedule.end_time:
            ends_at = datetime.combine(schedule.date, schedule.end_time, now.tzinfo)
            _set_duration(action, (ends_at - starts_at) % timedelta(days=1))
    else:
        action.requested_date = schedule.date
    return blank_dates(request.text, select_same_day_matches(request.dates, now.date()))


def _apply_meal_period(request: Request) -> list[DateMatch]:
    """Return the dates, with "dinner at 7" at 19:00. A "call about the dinner" is not a meal."""
    meeting = request.vocabulary.meeting
    noun = meeting.nouns.find(request.unquoted_text)
    for day_period, meals in meeting.meals.items():
        if noun and meals.match(request.unquoted_text, noun.start()):
            return [apply_day_period(match, day_period) for match in request.dates]
    return request.dates


def _extract_duration(action: Action, request: Request, text: str) -> str:
    match = find_duration(request.unquoted_text, request.context.language)
    if match is None:
        return text
    _set_duration(action, match.duration)
    return blank_span(text, match.start, match.end)


def _set_duration(action: Action, duration: timedelta) -> None:
    action.fields["duration_min"] = duration // timedelta(minutes=1)


def _extract_call_url(action: Action, text: str, vocabulary: Vocabulary) -> str:
    url = URL.search(text)
    if url is None:
        return text
    action.fields["call_url"] = url[0] if "://" in url[0] else f"https://{url[0]}"
    marker_start = len(vocabulary.meeting.link_markers.strip_end(text[: url.start()]))
    return blank_span(text, marker_start, url.end())


def _extract_location(action: Action, request: Request, text: str) -> str:
    """Read a labelled location, or a preposition before a proper name or a location noun."""
    vocabulary, meeting = request.vocabulary, request.vocabulary.meeting
    labels = list(meeting.location_markers.find_all(text))
    for marker in [*labels, *meeting.location_prepositions.find_all(text)]:
        start = skip_separators(text, marker.end())
        end = _find_location_end(text, start, vocabulary)
        location = text[start:end]
        is_location = meeting.location_nouns.find(location) or (
            is_capitalized(text, start) and _can_be_venue(request, text[:end], marker)
        )
        is_record = vocabulary.project_nouns.find(location) or vocabulary.deal.nouns.find(location)
        if location and (marker in labels or (is_location and not is_record)):
            action.fields["location"] = build_title(location, vocabulary)
            return blank_span(text, marker.start(), end)
    return text


def _can_be_venue(request: Request, text: str, preposition: re.Match[str]) -> bool:
    """Exclude the name that ends text in "in March", "Tom in Sales" and "about costs at Alder"."""
    context, vocabulary = request.context, request.vocabulary
    clause = re.split(r"[\n,]", text[: preposition.start()])[-1]
    return not (
        vocabulary.meeting.topic_markers.find(clause)
        or vocabulary.generic_words.issuperset(split_words(text[preposition.end() :]))
        or find_period_end(text[preposition.start() :], context.language, context.reference_time)
    )


def _find_location_end(text: str, start: int, vocabulary: Vocabulary) -> int:
    ends = [
        CLAUSE_END.search(text, start),
        vocabulary.meeting.location_terminators.find(text, start),
    ]
    return min(match.start() for match in ends if match)


def _build_meeting_title(text: str, vocabulary: Vocabulary) -> str:
    quotation = QUOTATION.search(text)
    if quotation and vocabulary.meeting.nouns.match_end(text[: quotation.start()]):
        return build_title(quotation[0], vocabulary)
    text = vocabulary.preambles.strip_start(text)
    if not vocabulary.meeting.noun_phrases.match(text) and (
        cue := vocabulary.meeting.cues.find(text)
    ):
        text = text[cue.start() :]
    text = vocabulary.creation_verbs.strip_start(text)
    marker = vocabulary.title_markers.find(text)
    # "Chamada" and "llamada" mean "called" after a noun, and "call" as the first word.
    if marker and split_words(text[: marker.start()]) and split_words(text[marker.end() :]):
        text = quotation[0] if quotation else text[marker.end() :]
    return build_title(text, vocabulary)
