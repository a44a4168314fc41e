"""Dates and times relative to the moment of seeding."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta


@dataclass(frozen=True)
class DemoClock:
    # In the demo user's time zone.
    now: datetime

    def get_date(self, day_offset: int) -> date:
        return self.now.date() + timedelta(days=day_offset)

    def get_time(self, day_offset: int, hour: int = 9, minute: int = 0) -> datetime:
        return datetime.combine(self.get_date(day_offset), time(hour, minute), self.now.tzinfo)

    def get_upcoming_half_hour(self) -> datetime:
        """Return the full or half hour that is 20 to 50 minutes from now."""
        latest = self.now + timedelta(minutes=50)
        return latest.replace(minute=latest.minute // 30 * 30, second=0, microsecond=0)
