"""Reads the changes to a deal."""

from dataclasses import replace
from typing import Any

from minuta.nlp.assistant.names import WORD, Mention, find_record_mentions
from minuta.nlp.assistant.phrases import SEPARATORS, blank_span
from minuta.nlp.assistant.references import set_reference
from minuta.nlp.assistant.request import Request
from minuta.nlp.assistant.types import Action, ActionType
from minuta.nlp.currencies import CURRENCY_NAMES, resolve_currency
from minuta.nlp.dates.parser import find_period_end, is_correction
from minuta.nlp.dates.schedule import merge_matches
from minuta.nlp.dates.types import DateMatch
from minuta.nlp.money import AmountMatch, find_amounts
from minuta.nlp.text import fold_text

# A stage or an amount counts also inside quotes.
QUOTES_TO_SPACES = str.maketrans(dict.fromkeys('"“”«»', " "))


def parse_deal_update(request: Request) -> Action:
    mentions = _find_deal_mentions(request)
    action = Action(ActionType.UPDATE_DEAL, _read_changes(request, mentions))
    set_reference(action, "deal_id", mentions)
    return action


def is_deal_update(request: Request) -> bool:
    """Return whether request names a deal and a change, or orders a change of either."""
    text, vocabulary = request.command, request.vocabulary
    has_verb = vocabulary.deal.verbs.match(text)
    mentions = _find_deal_mentions(request)
    has_noun = vocabulary.deal.nouns.find(text)
    if not (has_verb or has_noun or mentions):
        return False
    changes = _read_changes(request, mentions)
    if has_verb:
        # "Mark Alder as closed" does not say whether it was won, so its stage is marked as missing.
        has_change = changes or vocabulary.deal.close_markers.match_end(text)
        return bool(has_noun or "stage" in changes or (mentions and has_change))
    is_uncertain = (
        "?" in text or vocabulary.negations.find(text) or vocabulary.deal.doubts.find(text)
    )
    return bool(changes) and not is_uncertain


def _find_deal_mentions(request: Request) -> list[Mention]:
    """Return the mentions of deals, the most specific first."""
    mentions = find_record_mentions(request.text, request.context.records.deals)
    return sorted(mentions, key=lambda mention: -len(mention.text.split()))


def _read_changes(request: Request, mentions: list[Mention]) -> dict[str, Any]:
    text = request.vocabulary.closings.strip_end(request.text)
    # A deal's name can hold a stage, a number or a month: "Lead scoring 2027".
    for mention in mentions[:1]:
        text = blank_span(text, mention.start, mention.end)
    changes = Request(text.translate(QUOTES_TO_SPACES), request.context)
    return _read_stage(changes) | _read_value(changes) | _read_expected_close(changes)


def _read_stage(request: Request) -> dict[str, Any]:
    text, deal = request.text, request.vocabulary.deal
    for stage, phrases in {**deal.outcomes, **deal.stages}.items():
        for match in phrases.find_all(text):
            preceding_text = text[: match.start()]
            if deal.target_markers.match_end(preceding_text) or preceding_text.endswith(": "):
                return {"stage": stage}
    for stage, phrases in deal.outcomes.items():
        outcome = phrases.find(text)
        if outcome and not _has_other_object(request, outcome.end()):
            return {"stage": stage}
    return {}


def _has_other_object(request: Request, verb_end: int) -> bool:
    """Recognize "Alder lost their CFO", where the deal's blanked name is the subject."""
    is_deal_subject = "\n" in request.text[:verb_end]
    other_object = request.vocabulary.deal.other_objects.match(request.undated_text, verb_end)
    return is_deal_subject and other_object is not None and other_object.start() == verb_end + 1


def _read_value(request: Request) -> dict[str, Any]:
    """The value is None, and so marked as missing, for an ambiguous or a relative amount."""
    text, deal, context = request.text, request.vocabulary.deal, request.context
    amounts = [
        amount
        for amount in find_amounts(text, context.language, context.region)
        if amount.has_unit or _is_marked_as_value(request, amount)
    ]
    if not amounts:
        return _read_currency(request)
    targets = [item for item in amounts if deal.target_markers.match_end(text[: item.start])]
    amount = (targets or amounts)[0]
    is_relative = deal.relative_changes.match_end(text[: amount.start].replace("\n", " "))
    for later_amount in amounts:
        if is_correction(text[amount.end : later_amount.start], context.language):
            amount = replace(later_amount, currency=later_amount.currency or amount.currency)
    value = None if amount.value is None or is_relative else f"{amount.value:.2f}"
    return {"value": value, "currency": amount.currency} if amount.currency else {"value": value}


def _is_marked_as_value(request: Request, amount: AmountMatch) -> bool:
    """Accept the bare number in "set it to 900", but not the count in "for 3 sites"."""
    vocabulary, preceding_text = request.vocabulary, request.text[: amount.start]
    next_word = WORD.match(request.undated_text, amount.end + 1)
    if next_word and fold_text(next_word[0]) not in vocabulary.function_words:
        return False
    deal = vocabulary.deal
    return bool(
        deal.value_markers.find(preceding_text) or deal.target_markers.match_end(preceding_text)
    )


def _read_currency(request: Request) -> dict[str, Any]:
    """Read a currency without an amount: "change the deal to euros"."""
    preceding_text, _, word = fold_text(request.text).rstrip(SEPARATORS).rpartition(" ")
    if word in CURRENCY_NAMES and request.vocabulary.deal.target_markers.match_end(preceding_text):
        currency = resolve_currency(word, request.context.region)
        return {"currency": currency or ""}
    return {}


def _read_expected_close(request: Request) -> dict[str, Any]:
    deal, context = request.vocabulary.deal, request.context
    marker = deal.close_markers.find(request.text)
    has_verb = deal.verbs.match(request.command)
    dates = [
        match
        for match in request.dates
        if match.date
        if (marker and marker.start() < match.start)
        or (has_verb and _is_target_date(request, match))
    ]
    # The last date is the new one in "from March 3 to March 10".
    date = merge_matches(dates[-1:], context.reference_time).date
    # "We closed it in March" reports an outcome, whose month is past.
    if marker and not date and _read_stage(request).get("stage") not in {"won", "lost"}:
        following_text = request.text[marker.end() :]
        date = find_period_end(following_text, context.language, context.reference_time)
    return {"expected_close": date} if date else {}


def _is_target_date(request: Request, match: DateMatch) -> bool:
    markers = request.vocabulary.deal.date_markers
    preceding_text = request.text[: match.start]
    return bool(markers.match_end(preceding_text) or markers.match(request.text, match.start))
