"""The structure of one language's date vocabulary.

Every string is a regular expression over normalized text (see minuta.nlp.numbers): lower case,
no accents, single spaces, and digits for number words, so "uma hora" reads "1 hora".
A {name} in a template is a placeholder, defined in words or in grammar.py.
"""

from dataclasses import dataclass
from enum import Enum, auto

from minuta.nlp.dates.holidays import Holiday
from minuta.nlp.dates.types import DayPeriod


class Rule(Enum):
    """A kind of expression. resolution.py maps each one to the function that evaluates it."""

    RELATIVE_DAY = auto()
    WEEKDAY = auto()
    WEEKDAY_OF_WEEK = auto()
    WEEKDAY_OF_MONTH = auto()
    WEEKEND = auto()
    START_OF_UNIT = auto()
    END_OF_UNIT = auto()
    END_OF_QUARTER = auto()
    MIDDLE_OF_MONTH = auto()
    HOLIDAY = auto()
    DAY_OF_MONTH = auto()
    CALENDAR_DATE = auto()
    NUMERIC_DATE = auto()
    OFFSET = auto()
    NOW = auto()
    CLOCK_TIME = auto()
    TIME_RANGE = auto()
    DAY_PERIOD = auto()
    DAY_PERIOD_TODAY = auto()
    END_OF_DAY = auto()
    RECURRENCE = auto()


class Unit(Enum):
    MINUTE = auto()
    HOUR = auto()
    DAY = auto()
    BUSINESS_DAY = auto()
    WEEK = auto()
    FORTNIGHT = auto()
    MONTH = auto()
    QUARTER = auto()
    YEAR = auto()


@dataclass(frozen=True)
class Vocabulary:
    # Words by their value. Month and weekday names come from Babel.
    relative_days: dict[str, int]
    day_periods: dict[str, DayPeriod]
    units: dict[str, Unit]
    quantities: dict[str, float]
    named_hours: dict[str, int]
    named_minutes: dict[str, int]
    holidays: dict[str, Holiday]
    extra_months: dict[str, int]
    extra_weekdays: dict[str, int]
    # Placeholders of this language, for its own templates and for the shared ones in grammar.py.
    words: dict[str, str]
    templates: dict[Rule, list[str]]
    # These count only beside another expression, before punctuation or before {function_word}:
    # "at 3 with Ana" is a time, "look at 3 options" is not.
    weak_templates: dict[Rule, list[str]]
    # Phrases that contain a date word and are not dates.
    non_dates: list[str]
