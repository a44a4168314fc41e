"""Holidays whose name identifies one day of the year."""

import datetime as dt
from dataclasses import dataclass

from dateutil.easter import easter
from dateutil.relativedelta import MO, TH, relativedelta


@dataclass(frozen=True)
class Holiday:
    # Added to Easter Sunday. An absolute month and day replace those of Easter.
    delta: relativedelta

    def get_date(self, year: int) -> dt.date:
        return easter(year) + self.delta


NEW_YEARS_DAY = Holiday(relativedelta(month=1, day=1))
EPIPHANY = Holiday(relativedelta(month=1, day=6))
VALENTINES_DAY = Holiday(relativedelta(month=2, day=14))
SAINT_PATRICKS_DAY = Holiday(relativedelta(month=3, day=17))
WORKERS_DAY = Holiday(relativedelta(month=5, day=1))
HALLOWEEN = Holiday(relativedelta(month=10, day=31))
CHRISTMAS_EVE = Holiday(relativedelta(month=12, day=24))
CHRISTMAS = Holiday(relativedelta(month=12, day=25))
NEW_YEARS_EVE = Holiday(relativedelta(month=12, day=31))

CARNIVAL = Holiday(relativedelta(days=-47))
GOOD_FRIDAY = Holiday(relativedelta(days=-2))
EASTER = Holiday(relativedelta())
EASTER_MONDAY = Holiday(relativedelta(days=1))

US_MARTIN_LUTHER_KING_DAY = Holiday(relativedelta(month=1, day=1, weekday=MO(3)))
US_MEMORIAL_DAY = Holiday(relativedelta(month=5, day=31, weekday=MO(-1)))
US_LABOR_DAY = Holiday(relativedelta(month=9, day=1, weekday=MO(1)))
US_THANKSGIVING = Holiday(relativedelta(month=11, day=1, weekday=TH(4)))
