"""Evaluates the rules that name a time of day."""

import datetime as dt
from dataclasses import replace

from minuta.nlp.dates.expression import Expression
from minuta.nlp.dates.types import DateMatch, DayPeriod

MINUTES_PER_HALF_DAY = 12 * 60
END_OF_DAY = dt.time(23, 59)

# A 12-hour reading falls in the 12 hours that follow a start time: a bare "at 3" is 15:00.
WORKING_HOURS_START = dt.time(7)
MERIDIEM_STARTS = {"a": dt.time(0), "p": dt.time(12)}
DAY_PERIOD_STARTS = {
    DayPeriod.EARLY_MORNING: dt.time(0),
    DayPeriod.MORNING: dt.time(1),
    DayPeriod.AFTERNOON: dt.time(12),
    DayPeriod.EVENING: dt.time(16),
}
DAY_PERIOD_DEFAULTS = {
    DayPeriod.EARLY_MORNING: dt.time(5),
    DayPeriod.MORNING: dt.time(9),
    DayPeriod.AFTERNOON: dt.time(14),
    DayPeriod.EVENING: dt.time(19),
}


def resolve_clock_time(expression: Expression) -> DateMatch:
    time, is_hour_ambiguous = read_clock(expression, "")
    minutes_after = read_minutes(expression, "minutes_after")
    minutes_before = read_minutes(expression, "minutes_before")
    time = add_minutes(time, minutes_after - minutes_before)
    match = DateMatch(*expression.span, time=time, is_hour_ambiguous=is_hour_ambiguous)
    if "day_period" in expression.groups:
        return apply_day_period(match, read_day_period(expression))
    return match


def resolve_time_range(expression: Expression) -> DateMatch:
    time, is_start_ambiguous = read_clock(expression, "")
    end_time, is_end_ambiguous = read_clock(expression, "end_")
    if is_end_ambiguous:
        end_time = move_into_half_day(end_time, time)
    elif is_start_ambiguous:
        time = move_into_half_day(time, add_minutes(end_time, -MINUTES_PER_HALF_DAY))
    return DateMatch(
        *expression.span,
        time=time,
        end_time=end_time,
        is_hour_ambiguous=is_start_ambiguous and is_end_ambiguous,
    )


def resolve_day_period(expression: Expression) -> DateMatch:
    day_period = read_day_period(expression)
    return DateMatch(*expression.span, time=DAY_PERIOD_DEFAULTS[day_period], day_period=day_period)


def resolve_day_period_today(expression: Expression) -> DateMatch:
    return replace(resolve_day_period(expression), date=expression.today)


def resolve_end_of_day(expression: Expression) -> DateMatch:
    return DateMatch(*expression.span, time=END_OF_DAY)


def apply_day_period(match: DateMatch, day_period: DayPeriod) -> DateMatch:
    """Return match with an ambiguous hour moved into day_period."""
    if match.time is None or not match.is_hour_ambiguous:
        return match
    time = move_into_half_day(match.time, DAY_PERIOD_STARTS[day_period])
    end_time = match.end_time and move_into_half_day(match.end_time, time)
    # In "from 11 to 1 in the afternoon" the period describes only the end.
    if day_period is DayPeriod.AFTERNOON and end_time and end_time < time:
        return replace(match, is_hour_ambiguous=False)
    return replace(match, time=time, end_time=end_time, is_hour_ambiguous=False)


def inherit_half_day(match: DateMatch, retracted: DateMatch) -> DateMatch:
    """Read the "8" of "7pm, no, 8" within 6 hours of the explicit time that it replaces."""
    is_ambiguous_clock = match.is_hour_ambiguous and not match.end_time
    if not (match.time and retracted.time and is_ambiguous_clock) or retracted.is_hour_ambiguous:
        return match
    start = max(add_minutes(retracted.time, -MINUTES_PER_HALF_DAY // 2), WORKING_HOURS_START)
    return replace(match, time=move_into_half_day(match.time, start))


def read_clock(expression: Expression, group_prefix: str) -> tuple[dt.time, bool]:
    """Return the time, and whether the text leaves its half of the day open."""
    hour_text = expression.groups[f"{group_prefix}hour"]
    hour = expression.get_number(f"{group_prefix}hour", expression.grammar.named_hours)
    time = dt.time(hour % 24, read_minutes(expression, f"{group_prefix}minute"))
    if hour > 12 or not hour_text.isdigit():
        return time, False
    if meridiem := expression.groups.get(f"{group_prefix}meridiem"):
        return move_into_half_day(time, MERIDIEM_STARTS[meridiem]), False
    if hour_text.startswith("0"):
        return time, False
    return move_into_half_day(time, WORKING_HOURS_START), True


def read_minutes(expression: Expression, group_name: str) -> int:
    if group_name not in expression.groups:
        return 0
    return expression.get_number(group_name, expression.grammar.named_minutes)


def read_day_period(expression: Expression) -> DayPeriod:
    return expression.grammar.day_periods.get_value(expression.groups["day_period"])


def move_into_half_day(time: dt.time, start: dt.time) -> dt.time:
    """Return time or time plus 12 hours, whichever is within the 12 hours from start."""
    minutes_from_start = (time.hour - start.hour) * 60 + time.minute - start.minute
    return add_minutes(start, minutes_from_start % MINUTES_PER_HALF_DAY)


def add_minutes(time: dt.time, minutes: int) -> dt.time:
    hour, minute = divmod(time.hour * 60 + time.minute + minutes, 60)
    return dt.time(hour % 24, minute)
