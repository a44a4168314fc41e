"""Turns the matches of one sentence into one schedule, and removes them from the sentence."""

import datetime as dt
import re
from collections.abc import Iterable
from dataclasses import replace
from functools import reduce
from typing import Protocol

from minuta.nlp.dates.times import apply_day_period
from minuta.nlp.dates.types import DateMatch, Schedule

# "Tonight at 1" and "today at midnight" are on the next calendar day.
NIGHT_END = dt.time(4)


class Span(Protocol):
    @property
    def start(self) -> int: ...

    @property
    def end(self) -> int: ...


def merge_matches(matches: list[DateMatch], reference_time: dt.datetime) -> Schedule:
    """Return the schedule that matches describe together, as in "tomorrow call Ana at 3".

    Among several dates, one that is not past wins, then a deadline, then one with its own time,
    then the first. A time or a recurrence without a date gets its next occurrence.
    """
    if not matches:
        return Schedule()
    today = reference_time.date()

    def get_rank(match: DateMatch) -> tuple[bool, bool, bool]:
        return (match.date or today) < today, not match.is_deadline, not match.has_clock_time

    merged = reduce(combine_matches, sorted(matches, key=get_rank))
    date = select_date(merged, reference_time)
    return Schedule(date, merged.time, merged.end_time, merged.is_recurring)


def select_date(match: DateMatch, reference_time: dt.datetime) -> dt.date:
    today = reference_time.date()
    if match.time is None or match.time >= dt.time(reference_time.hour, reference_time.minute):
        return match.date or today
    if match.date is None or (match.date == today and match.time < NIGHT_END):
        return today + dt.timedelta(days=1)
    return match.date


def combine_matches(first: DateMatch, second: DateMatch) -> DateMatch:
    """Return first, completed with the values that only second has."""
    timed = max(first, second, key=lambda match: (match.has_clock_time, match.time is not None))
    if day_period := first.day_period or second.day_period:
        timed = apply_day_period(timed, day_period)
    return replace(
        timed,
        start=min(first.start, second.start),
        end=max(first.end, second.end),
        date=first.date or second.date,
        is_recurring=first.is_recurring or second.is_recurring,
        is_deadline=first.is_deadline or second.is_deadline,
    )


def remove_spans(text: str, spans: Iterable[Span]) -> str:
    """Return text without spans, which may overlap, and without the separators left dangling."""
    characters = list(text)
    for span in spans:
        characters[span.start : span.end] = " " * (span.end - span.start)
    remainder = " ".join("".join(characters).split())
    return re.sub(r",? (?=[,.;:!?](?: |$))", "", remainder).strip(" ,;:")
