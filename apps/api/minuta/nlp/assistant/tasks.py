"""Reads the fields of a task."""

import re
from datetime import date, datetime, timedelta

from minuta.nlp.assistant.names import Mention, split_words
from minuta.nlp.assistant.phrases import blank_span
from minuta.nlp.assistant.references import find_mentions_by_type, set_reference
from minuta.nlp.assistant.request import Request, blank_dates
from minuta.nlp.assistant.titles import build_title
from minuta.nlp.assistant.types import Action, ActionType
from minuta.nlp.assistant.vocabulary.types import Vocabulary
from minuta.nlp.dates.schedule import merge_matches, select_same_day_matches
from minuta.nlp.dates.types import DateMatch

POSSESSIVE_SUFFIX = re.compile(r"['’]s\b", re.IGNORECASE)


def parse_task(request: Request) -> Action:
    """Each step fills fields of the action and blanks their words. The rest is the title."""
    action = Action(ActionType.CREATE_TASK)
    # The priority is first, because the date parser also reads "asap".
    text = _extract_priority(action, request)
    text = _extract_due_date(action, Request(text, request.context))
    mentions = find_mentions_by_type(request, text)
    text = _blank_instruction(text, request.vocabulary)
    text = _extract_contacts(action, text, mentions["contact"], request.vocabulary)
    set_reference(action, "project_id", mentions["project"])
    set_reference(action, "deal_id", mentions["deal"])
    for mention in [*mentions["project"][:1], *mentions["deal"][:1]]:
        text = _blank_filing_phrase(text, mention, request.vocabulary)
    action.fields["title"] = _build_task_title(text, request.vocabulary)
    return action


def find_delegation(
    text: str, contacts: list[Mention], vocabulary: Vocabulary
) -> re.Match[str] | None:
    """Return the opening "have Ana" or "Ana needs to", if it names the first of contacts."""
    delegation = vocabulary.task.delegations.match(text)
    if not (delegation and contacts) or POSSESSIVE_SUFFIX.search(delegation[0]):
        return None
    return delegation if delegation.start() < contacts[0].end <= delegation.end() else None


def _extract_due_date(action: Action, request: Request) -> str:
    now = request.context.reference_time
    dates = [match for match in request.dates if _can_be_due(match, now.date())]
    # In "remind me on Monday to confirm Thursday at 3", the later day belongs to the title.
    day_count = len({match.date for match in dates if match.date})
    if day_count > 1 and dates[0].date and _is_before_title(request, dates[0]):
        dates = dates[:1]
    schedule = merge_matches(dates or _find_event_dates(request), now)
    action.is_recurrence_ignored = schedule.is_recurring
    if schedule.date and schedule.time:
        action.fields["due_at"] = datetime.combine(schedule.date, schedule.time, now.tzinfo)
    else:
        action.fields["due_date"] = schedule.date
    return blank_dates(request.text, select_same_day_matches(dates, now.date()))


def _can_be_due(match: DateMatch, today: date) -> bool:
    """Exclude the day of "file the receipts from yesterday" and the range of "sort from 1 to 7"."""
    if match.date:
        return match.is_deadline or match.date >= today
    return not (match.end_time and match.is_hour_ambiguous)


def _is_before_title(request: Request, match: DateMatch) -> bool:
    preceding_text = _blank_instruction(request.text[: match.start], request.vocabulary)
    return not _build_task_title(preceding_text, request.vocabulary)


def _find_event_dates(request: Request) -> list[DateMatch]:
    """Find "for tomorrow's demo" and "before Friday's demo". "Friday's notes" can be past."""
    tomorrow = request.context.reference_time.date() + timedelta(days=1)
    dates = Request(POSSESSIVE_SUFFIX.sub("", request.text), request.context).dates
    return [match for match in dates if match.is_deadline or match.date == tomorrow]


def _extract_priority(action: Action, request: Request) -> str:
    for priority, phrases in request.vocabulary.task.priorities.items():
        if match := phrases.find(request.unquoted_text):
            action.fields["priority"] = priority
            return blank_span(request.text, *match.span())
    action.fields["priority"] = "normal"
    return request.text


def _blank_instruction(text: str, vocabulary: Vocabulary) -> str:
    """Blank the words that ask for a task, such as "please remind me"."""
    task = vocabulary.task
    cues = [cue for cue in (task.cues.find(text), task.indirect_cues.find(text)) if cue]
    cue = min(cues, key=lambda match: match.start(), default=None)
    if cue and split_words(vocabulary.closings.strip_end(text[cue.end() :])):
        return blank_span(text, 0, cue.end())
    if cue:
        text = blank_span(text, *cue.span())
    title_start = vocabulary.preambles.skip_phrases(text)
    if task.containers.find(text):
        text = task.containers.blank_phrases(text)
        title_start = vocabulary.creation_verbs.skip_phrases(text, title_start)
    return blank_span(text, 0, title_start)


def _extract_contacts(
    action: Action, text: str, mentions: list[Mention], vocabulary: Vocabulary
) -> str:
    if delegation := find_delegation(text, mentions, vocabulary):
        set_reference(action, "assignee_contact_id", mentions)
        set_reference(action, "contact_id", mentions[1:])
        return blank_span(text, *delegation.span())
    markers = vocabulary.task.assignments
    if verb := vocabulary.task.assignment_verbs.match(text):
        text = blank_span(text, *verb.span())
        markers = vocabulary.email.recipient_markers
    for mention in mentions:
        assignment = markers.match_end(text[: mention.start])
        if assignment and not text.startswith(("'", "’"), mention.end):
            set_reference(action, "assignee_contact_id", [mention])
            set_reference(action, "contact_id", [item for item in mentions if item is not mention])
            return blank_span(text, assignment.start(), mention.end)
    set_reference(action, "contact_id", mentions)
    return text


def _blank_filing_phrase(text: str, mention: Mention, vocabulary: Vocabulary) -> str:
    """Blank "in the Depot project" before the title, or after a title of several words."""
    has_type_noun = mention.end - mention.start > len(mention.text)
    preceding_words = set(split_words(text[: mention.start])) - vocabulary.function_words
    is_last = not split_words(text[mention.end :])
    if has_type_noun and not preceding_words and not is_last:
        return blank_span(text, 0, mention.end)
    preposition = vocabulary.filing_prepositions.match_end(text[: mention.start])
    if has_type_noun and preposition and is_last and len(preceding_words) > 1:
        return blank_span(text, preposition.start(), mention.end)
    return text


def _build_task_title(text: str, vocabulary: Vocabulary) -> str:
    text = vocabulary.title_markers.strip_start(text)
    return build_title(vocabulary.task.title_connectors.strip_start(text), vocabulary)
