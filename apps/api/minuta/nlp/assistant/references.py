"""Fills an action's reference fields from the records that a request mentions."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from minuta.nlp.assistant.names import Mention, find_contact_mentions, find_record_mentions
from minuta.nlp.assistant.phrases import Phrases, blank_matches
from minuta.nlp.assistant.request import ADDRESS, URL, Request
from minuta.nlp.assistant.types import Action, Candidate, NamedRecord

MAX_CANDIDATE_COUNT = 10


def find_mentions_by_type(request: Request, text: str) -> dict[str, list[Mention]]:
    """Return the mentions in text, keyed by "project", "deal", "company" and "contact".

    A name inside a longer one is dropped: "the Alder project" does not mention the Alder deal.
    """
    records, vocabulary = request.context.records, request.vocabulary
    text = blank_matches(text, ADDRESS, URL)
    mentions_by_type = {
        "project": _find_typed_mentions(text, records.projects, vocabulary.project_nouns),
        "deal": _find_typed_mentions(text, records.deals, vocabulary.deal.nouns),
        "company": find_record_mentions(text, records.companies),
        "contact": find_contact_mentions(text, records.contacts, vocabulary),
    }
    spans = {(item.start, item.end) for items in mentions_by_type.values() for item in items}
    return {
        record_type: [mention for mention in mentions if not _is_nested(mention, spans)]
        for record_type, mentions in mentions_by_type.items()
    }


def set_reference(action: Action, field_name: str, mentions: list[Mention]) -> None:
    """Set field_name to the record of the first mention, or offer its candidates."""
    for mention in mentions[:1]:
        action.fields[field_name] = resolve_mention(action, field_name, mention)


def set_references(action: Action, field_name: str, mentions: list[Mention]) -> None:
    values = [resolve_mention(action, field_name, mention) for mention in mentions]
    action.fields[field_name] = list(dict.fromkeys(filter(None, values)))


def resolve_mention(
    action: Action,
    field_name: str,
    mention: Mention,
    get_value: Callable[[NamedRecord], str] = lambda record: str(record.id),
) -> str | None:
    """Return the value for mention. If it is ambiguous, add its candidates and return None."""
    if len(mention.records) == 1:
        return get_value(mention.records[0])
    candidates = action.candidates.setdefault(field_name, [])
    for record in mention.records[:MAX_CANDIDATE_COUNT]:
        detail = record.email or record.company_name
        candidate = Candidate(mention.text, get_value(record), record.name, detail)
        if candidate not in candidates:
            candidates.append(candidate)
    return None


def _find_typed_mentions(
    text: str, records: Sequence[NamedRecord], type_nouns: Phrases
) -> list[Mention]:
    """Return the mentions with an adjacent type noun in their span. Open records are preferred."""
    mentions = []
    for mention in find_record_mentions(text, records):
        leading_noun = type_nouns.match_end(text[: mention.start])
        open_records = [record for record in mention.records if not record.is_closed]
        mentions.append(
            replace(
                mention,
                start=leading_noun.start() if leading_noun else mention.start,
                end=type_nouns.skip_phrases(text, mention.end),
                records=open_records or mention.records,
            )
        )
    return mentions


def _is_nested(mention: Mention, spans: set[tuple[int, int]]) -> bool:
    other_spans = spans - {(mention.start, mention.end)}
    return any(start <= mention.start and mention.end <= end for start, end in other_spans)
