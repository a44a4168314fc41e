"""The values that the date parser returns."""

import datetime as dt
from dataclasses import dataclass
from enum import Enum, auto


class DayPeriod(Enum):
    EARLY_MORNING = auto()
    MORNING = auto()
    AFTERNOON = auto()
    EVENING = auto()


@dataclass(frozen=True)
class DateMatch:
    """One expression. start and end delimit it in the text, with its preposition."""

    start: int
    end: int
    date: dt.date | None = None
    time: dt.time | None = None
    end_time: dt.time | None = None
    is_recurring: bool = False
    # "by Friday", as opposed to "of Friday".
    is_deadline: bool = False
    # "at 7": a day period elsewhere in the sentence can move time by 12 hours.
    is_hour_ambiguous: bool = False
    # Set when the expression names a part of the day but no hour; time is then a default.
    day_period: DayPeriod | None = None
    # "3pm EST". merge_matches converts the date and the times to the zone of the user.
    time_zone: dt.tzinfo | None = None

    @property
    def has_clock_time(self) -> bool:
        return self.time is not None and self.day_period is None


@dataclass(frozen=True)
class Schedule:
    """Local wall-clock values. An end_time that is not after time is on the following day."""

    date: dt.date | None = None
    time: dt.time | None = None
    end_time: dt.time | None = None
    is_recurring: bool = False


@dataclass(frozen=True)
class DurationMatch:
    start: int
    end: int
    duration: dt.timedelta
