"""Maps each rule to the function that evaluates it."""

import datetime as dt
from collections.abc import Callable
from dataclasses import replace

from minuta.nlp.dates import days, times
from minuta.nlp.dates.expression import Expression
from minuta.nlp.dates.lengths import parse_length, shift_datetime
from minuta.nlp.dates.types import DateMatch
from minuta.nlp.dates.vocabulary import Rule


def resolve_offset(expression: Expression) -> DateMatch:
    is_past = "past" in expression.groups
    length = parse_length(expression.groups["length"], expression.grammar, is_negative=is_past)
    moment = shift_datetime(expression.context.reference_time, length)
    time = dt.time(moment.hour, moment.minute) if length.elapsed_time else None
    date = moment.date()
    # "Tuesday in two weeks" is the Tuesday of the week that the offset reaches.
    if "weekday" in expression.groups:
        date += dt.timedelta(days=expression.get_weekday() - date.weekday())
    return DateMatch(*expression.span, date=date, time=time)


def resolve_now(expression: Expression) -> DateMatch:
    now = expression.context.reference_time
    return DateMatch(*expression.span, date=now.date(), time=dt.time(now.hour, now.minute))


def resolve_recurrence(expression: Expression) -> DateMatch:
    """Return the first occurrence. "every day" names none, so the rest of the sentence decides."""
    if "day_period" in expression.groups:
        return replace(times.resolve_day_period(expression), is_recurring=True)
    match = DateMatch(*expression.span, is_recurring=True)
    if "weekday" in expression.groups:
        return replace(match, date=days.resolve_weekday(expression))
    if "day" in expression.groups:
        return replace(match, date=days.resolve_day_of_month(expression))
    return match


DATE_RESOLVERS: dict[Rule, Callable[[Expression], dt.date]] = {
    Rule.RELATIVE_DAY: days.resolve_relative_day,
    Rule.WEEKDAY: days.resolve_weekday,
    Rule.WEEKDAY_OF_WEEK: days.resolve_weekday_of_week,
    Rule.WEEKDAY_OF_MONTH: days.resolve_weekday_of_month,
    Rule.WEEKEND: days.resolve_weekend,
    Rule.START_OF_UNIT: days.resolve_start_of_unit,
    Rule.END_OF_UNIT: days.resolve_end_of_unit,
    Rule.END_OF_QUARTER: days.resolve_end_of_quarter,
    Rule.MIDDLE_OF_MONTH: days.resolve_middle_of_month,
    Rule.HOLIDAY: days.resolve_holiday,
    Rule.DAY_OF_MONTH: days.resolve_day_of_month,
    Rule.CALENDAR_DATE: days.resolve_calendar_date,
    Rule.NUMERIC_DATE: days.resolve_numeric_date,
}

MATCH_RESOLVERS: dict[Rule, Callable[[Expression], DateMatch]] = {
    Rule.OFFSET: resolve_offset,
    Rule.NOW: resolve_now,
    Rule.CLOCK_TIME: times.resolve_clock_time,
    Rule.TIME_RANGE: times.resolve_time_range,
    Rule.DAY_PERIOD: times.resolve_day_period,
    Rule.DAY_PERIOD_TODAY: times.resolve_day_period_today,
    Rule.END_OF_DAY: times.resolve_end_of_day,
    Rule.RECURRENCE: resolve_recurrence,
}


def resolve_expression(rule: Rule, expression: Expression) -> DateMatch:
    """Return the value of expression. Raise ValueError if it names a day that does not exist."""
    if rule in DATE_RESOLVERS:
        return DateMatch(*expression.span, date=DATE_RESOLVERS[rule](expression))
    return MATCH_RESOLVERS[rule](expression)
