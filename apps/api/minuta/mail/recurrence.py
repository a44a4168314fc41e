"""Finds the next occurrence of a recurring calendar event."""

from datetime import date, datetime, time, tzinfo
from itertools import islice

from dateutil.rrule import rrulestr
from icalendar import Event, vRecur

MAX_OCCURRENCE_COUNT = 5000
COMMON_RULE_PARTS = {"FREQ", "INTERVAL", "UNTIL", "COUNT", "WKST", "BYDAY"}
# Anyone can send a rule, and other combinations can take hours to expand.
RULE_PARTS_BY_FREQUENCY = {
    "DAILY": COMMON_RULE_PARTS,
    "WEEKLY": COMMON_RULE_PARTS,
    "MONTHLY": COMMON_RULE_PARTS | {"BYMONTHDAY", "BYSETPOS"},
    "YEARLY": COMMON_RULE_PARTS | {"BYMONTHDAY", "BYSETPOS", "BYMONTH"},
}


def convert_to_datetime(value: date, time_zone: tzinfo | None, at: time = time.min) -> datetime:
    """Return value as an aware time. A date gets the time at, and a naive time gets time_zone."""
    if not isinstance(value, datetime):
        return datetime.combine(value, at, time_zone)
    return value if value.tzinfo else value.replace(tzinfo=time_zone)


def find_next_occurrence(
    event: Event, first_start: datetime, after: datetime, excluded_times: list[date]
) -> datetime | None:
    """Return event's first start from after on, or None if its rule has ended or is unsupported."""
    if not event.rrules or not _is_supported(event.rrules[0]):
        return None
    time_zone = first_start.tzinfo
    rule = vRecur(event.rrules[0])
    # dateutil refuses an UNTIL that is not in UTC, and many calendar programs write one.
    [until] = rule.pop("UNTIL", [date.max])
    last_start = convert_to_datetime(until, time_zone, time.max)
    excluded_dates = {
        convert_to_datetime(value, time_zone).astimezone(time_zone).date()
        for value in excluded_times
    }
    rule_text = rule.to_ical().decode()  # type: ignore[no-untyped-call]
    for start in islice(rrulestr(rule_text, dtstart=first_start), MAX_OCCURRENCE_COUNT):
        if start >= after and start.date() not in excluded_dates:
            return start if start <= last_start else None
    return None


def is_yearly_rule(rule: vRecur) -> bool:
    return rule.get("FREQ") == ["YEARLY"] and _is_supported(rule)


def _is_supported(rule: vRecur) -> bool:
    [frequency] = rule.get("FREQ", [""])
    [interval] = rule.get("INTERVAL", [1])
    return (
        frequency in RULE_PARTS_BY_FREQUENCY
        and set(rule) <= RULE_PARTS_BY_FREQUENCY[frequency]
        and interval > 0
        and len(rule.get("BYSETPOS", [])) <= 1
    )
