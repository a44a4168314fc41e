"""Turns the matches of one sentence into one schedule, and removes them from the sentence."""

import datetime as dt
import re
from collections.abc import Iterable
from dataclasses import replace
from functools import reduce
from typing import Protocol

from minuta.nlp.dates.times import apply_day_period
from minuta.nlp.dates.types import DateMatch, DayPeriod, Schedule

# "Tonight at 1" and "today at midnight" are on the next calendar day.
NIGHT_END = dt.time(4)


class Span(Protocol):
    @property
    def start(self) -> int: ...

    @property
    def end(self) -> int: ...


def merge_matches(matches: list[DateMatch], reference_time: dt.datetime) -> Schedule:
    """Return the schedule that matches describe together, as in "tomorrow call Ana at 3".

    A time or a recurrence without a date gets its next occurrence.
    """
    if not matches:
        return Schedule()
    merged = reduce(combine_matches, select_same_day_matches(matches, reference_time.date()))
    merged = localize_match(merged, reference_time)
    return Schedule(
        date=merged.date or reference_time.date(),
        time=merged.time,
        end_time=merged.end_time,
        is_recurring=any(match.is_recurring for match in matches),
    )


def select_same_day_matches(matches: list[DateMatch], today: dt.date) -> list[DateMatch]:
    """Return the matches that have the best date or none, best first.

    A date that is not past wins, then a deadline, then one with its own time, then the first.
    """

    def get_rank(match: DateMatch) -> tuple[bool, bool, bool]:
        return (match.date or today) < today, not match.is_deadline, not match.has_clock_time

    ranked_matches = sorted(matches, key=get_rank)
    date = next((match.date for match in ranked_matches if match.date), None)
    return [match for match in ranked_matches if match.date in (None, date)]


def localize_match(match: DateMatch, reference_time: dt.datetime) -> DateMatch:
    """Return the upcoming reading of match, in the time zone of reference_time."""
    if match.time_zone is None or match.time is None:
        return move_past_time_forward(match, reference_time)
    zoned_reference_time = reference_time.astimezone(match.time_zone)
    upcoming = move_past_time_forward(match, zoned_reference_time)
    date = upcoming.date or zoned_reference_time.date()

    def convert_time(time: dt.time) -> dt.datetime:
        return dt.datetime.combine(date, time, match.time_zone).astimezone(reference_time.tzinfo)

    start = convert_time(upcoming.time or match.time)
    end_time = upcoming.end_time and convert_time(upcoming.end_time).time()
    return replace(match, date=start.date(), time=start.time(), end_time=end_time, time_zone=None)


def move_past_time_forward(match: DateMatch, reference_time: dt.datetime) -> DateMatch:
    """Return the upcoming reading of a time that has passed today, if match allows one."""
    today = reference_time.date()
    current_time = dt.time(reference_time.hour, reference_time.minute)
    if match.date not in (None, today) or match.time is None or match.time >= current_time:
        return match
    if match.date is None or match.time < NIGHT_END:
        return replace(match, date=today + dt.timedelta(days=1))
    # "Today at 9", said after 09:00, is 21:00.
    return apply_day_period(match, DayPeriod.AFTERNOON)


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
        time_zone=first.time_zone or second.time_zone,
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
