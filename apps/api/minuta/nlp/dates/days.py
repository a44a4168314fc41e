"""Evaluates the rules that name a day. Each raises ValueError for a day that does not exist."""

import datetime as dt
from calendar import FRIDAY, SATURDAY, monthrange

from dateutil.relativedelta import relativedelta

from minuta.nlp.dates.expression import Expression
from minuta.nlp.dates.lengths import MONTHS_PER_UNIT
from minuta.nlp.dates.vocabulary import Unit

ONE_DAY = dt.timedelta(days=1)
ONE_WEEK = dt.timedelta(weeks=1)
# February 29 recurs within 8 years.
MAX_YEARS_AHEAD = 8
# A pair such as "Friday the 31st" recurs within 20 months.
MAX_MONTHS_AHEAD = 20
# By group name: "last week", "next week" and "the week after next".
UNIT_OFFSETS = {"past": -1, "next": 1, "after_next": 2}


def resolve_relative_day(expression: Expression) -> dt.date:
    day_count = expression.grammar.relative_days.get_value(expression.groups["relative_day"])
    return expression.today + day_count * ONE_DAY


def resolve_weekday(expression: Expression) -> dt.date:
    """Return the weekday 1 to 7 days ahead, or 1 to 7 days back for "last Friday"."""
    # The count of "two Fridays from now" or "two Fridays ago".
    weeks = int(expression.groups.get("count", 1)) * ONE_WEEK
    offset = -weeks if "past" in expression.groups else weeks - ONE_WEEK + ONE_DAY
    return find_weekday_from(expression.today + offset, expression.get_weekday())


def resolve_weekday_of_week(expression: Expression) -> dt.date:
    monday = get_unit_start(expression.today, Unit.WEEK, get_unit_offset(expression))
    return find_weekday_from(monday, expression.get_weekday())


def resolve_weekday_of_month(expression: Expression) -> dt.date:
    """Evaluate "the first Friday of July". Without a day group it is the last such weekday."""
    month_start = resolve_month_start(expression)
    if "day" in expression.groups:
        earliest_date = month_start.replace(day=1 + 7 * (int(expression.groups["day"]) - 1))
    else:
        earliest_date = month_start + relativedelta(months=1) - ONE_WEEK
    return find_weekday_from(earliest_date, expression.get_weekday())


def resolve_weekend(expression: Expression) -> dt.date:
    return find_weekday_from(expression.today, SATURDAY)


def resolve_start_of_unit(expression: Expression) -> dt.date:
    """Return the first day of a named month, or of the next week, month, quarter or year."""
    if "unit" not in expression.groups:
        return resolve_month_start(expression)
    unit = expression.grammar.units.get_value(expression.groups["unit"])
    return get_unit_start(expression.today, unit, get_unit_offset(expression) or 1)


def resolve_end_of_unit(expression: Expression) -> dt.date:
    """Return the last day of a month, quarter or year, or the Friday of a week."""
    if "unit" not in expression.groups:
        return resolve_month_start(expression) + relativedelta(months=1) - ONE_DAY
    unit = expression.grammar.units.get_value(expression.groups["unit"])
    unit_offset = get_unit_offset(expression)
    if unit is Unit.WEEK:
        friday = find_weekday_from(get_unit_start(expression.today, unit, unit_offset), FRIDAY)
        return max(friday, expression.today)
    return get_unit_start(expression.today, unit, unit_offset + 1) - ONE_DAY


def resolve_end_of_quarter(expression: Expression) -> dt.date:
    month = int(expression.groups["quarter"]) * MONTHS_PER_UNIT[Unit.QUARTER]
    return build_date(expression, month, monthrange(expression.today.year, month)[1])


def resolve_middle_of_month(expression: Expression) -> dt.date:
    return resolve_month_start(expression).replace(day=15)


def resolve_holiday(expression: Expression) -> dt.date:
    """Return the holiday in the expression's year, or its next occurrence if no year is named."""
    holiday = expression.grammar.holidays.get_value(expression.groups["holiday"])
    if named_year := expression.get_year():
        return holiday.get_date(named_year)
    date = holiday.get_date(expression.today.year)
    return date if date >= expression.today else holiday.get_date(date.year + 1)


def resolve_day_of_month(expression: Expression) -> dt.date:
    """Return the next date with the day number, and with the weekday if one is named."""
    day = int(expression.groups["day"])
    if "next" in expression.groups:
        return resolve_month_start(expression).replace(day=day)
    weekday = expression.get_weekday() if "weekday" in expression.groups else None
    for month_offset in range(MAX_MONTHS_AHEAD + 1):
        date = expression.today + relativedelta(months=month_offset, day=day)
        if date.day == day and date >= expression.today and weekday in (None, date.weekday()):
            return date
    raise ValueError(f"no upcoming date has day={day} and weekday={weekday}")


def resolve_calendar_date(expression: Expression) -> dt.date:
    return build_date(expression, expression.get_month(), int(expression.groups["day"]))


def resolve_numeric_date(expression: Expression) -> dt.date:
    """Read the numbers in the region's order, unless only the other order is a valid date."""
    numbers = int(expression.groups["first_number"]), int(expression.groups["second_number"])
    day, month = numbers if expression.context.is_day_first else numbers[::-1]
    if month > 12:
        day, month = month, day
    return build_date(expression, month, day)


def build_date(expression: Expression, month: int, day: int) -> dt.date:
    """Return the date in the expression's year, or its next occurrence if no year is named."""
    if named_year := expression.get_year():
        return dt.date(named_year, month, day)
    today = expression.today
    for year in range(today.year, today.year + MAX_YEARS_AHEAD + 1):
        if day <= monthrange(year, month)[1] and dt.date(year, month, day) >= today:
            return dt.date(year, month, day)
    raise ValueError(f"month={month} has no day={day}")


def resolve_month_start(expression: Expression) -> dt.date:
    today = expression.today
    if "month" not in expression.groups:
        return get_unit_start(today, Unit.MONTH, get_unit_offset(expression))
    month = expression.get_month()
    upcoming_year = today.year if month >= today.month else today.year + 1
    return dt.date(expression.get_year() or upcoming_year, month, 1)


def get_unit_offset(expression: Expression) -> int:
    return next((UNIT_OFFSETS[name] for name in expression.groups if name in UNIT_OFFSETS), 0)


def get_unit_start(date: dt.date, unit: Unit, unit_offset: int) -> dt.date:
    """Return the first day of the unit that is unit_offset units after the one containing date."""
    if unit is Unit.WEEK:
        return date - date.weekday() * ONE_DAY + unit_offset * ONE_WEEK
    month_count = MONTHS_PER_UNIT[unit]
    elapsed_months = (date.month - 1) % month_count
    return date + relativedelta(months=unit_offset * month_count - elapsed_months, day=1)


def find_weekday_from(earliest_date: dt.date, weekday: int) -> dt.date:
    return earliest_date + (weekday - earliest_date.weekday()) % 7 * ONE_DAY
