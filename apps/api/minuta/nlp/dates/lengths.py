"""Lengths of time, such as "2 weeks", "1h30" or "an hour and a half"."""

import datetime as dt
from dataclasses import dataclass

from dateutil.relativedelta import relativedelta

from minuta.nlp.dates.grammar import Grammar
from minuta.nlp.dates.vocabulary import Unit

MINUTES_PER_UNIT = {Unit.MINUTE: 1, Unit.HOUR: 60}
DAYS_PER_UNIT = {Unit.DAY: 1, Unit.WEEK: 7, Unit.FORTNIGHT: 14}
MONTHS_PER_UNIT = {Unit.MONTH: 1, Unit.QUARTER: 3, Unit.YEAR: 12}
DAYS_PER_MONTH = 30
BUSINESS_DAYS_PER_WEEK = 5


@dataclass(frozen=True)
class Length:
    calendar_delta: relativedelta
    business_day_count: int
    elapsed_time: dt.timedelta


def parse_length(text: str, grammar: Grammar, is_negative: bool = False) -> Length:
    """Return the value of text, which matched the {length} placeholder."""
    counts = dict.fromkeys(Unit, 0.0)
    for term in grammar.length_term.finditer(text):
        if term["number"]:
            count = float(term["number"].replace(",", "."))
        else:
            count = grammar.quantities.get_value(term["quantity"]) if term["quantity"] else 1
        if term["leading_half"] or term["trailing_half"]:
            count += 0.5
        counts[grammar.units.get_value(term["unit"])] += count
        counts[Unit.MINUTE] += int(term["minutes"] or 0)

    def sum_counts(factors: dict[Unit, int]) -> float:
        total = sum(counts[unit] * factor for unit, factor in factors.items())
        return -total if is_negative else total

    months = sum_counts(MONTHS_PER_UNIT)
    days = sum_counts(DAYS_PER_UNIT) + (months - int(months)) * DAYS_PER_MONTH
    return Length(
        calendar_delta=relativedelta(months=int(months), days=int(days)),
        business_day_count=int(sum_counts({Unit.BUSINESS_DAY: 1})),
        elapsed_time=dt.timedelta(minutes=round(sum_counts(MINUTES_PER_UNIT))),
    )


def shift_date(date: dt.date, length: Length) -> dt.date:
    date += length.calendar_delta
    step = dt.timedelta(days=1 if length.business_day_count > 0 else -1)
    for _ in range(abs(length.business_day_count)):
        date += step
        while date.weekday() >= BUSINESS_DAYS_PER_WEEK:
            date += step
    return date


def shift_datetime(moment: dt.datetime, length: Length) -> dt.datetime:
    """Add days on the wall clock and hours in UTC, so that a daylight-saving change is counted."""
    shifted = dt.datetime.combine(shift_date(moment.date(), length), moment.timetz())
    return (shifted.astimezone(dt.UTC) + length.elapsed_time).astimezone(moment.tzinfo)
