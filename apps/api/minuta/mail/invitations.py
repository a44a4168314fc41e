"""Reads the meeting that an iCalendar file proposes."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta, tzinfo
from typing import Any
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from minuta.mail.recurrence import convert_to_datetime, find_next_occurrence, is_yearly_rule
from minuta.mail.text import normalize_line
from minuta.parsing.call_links import find_call_url, find_urls

MAX_EVENT_COUNT = 20
# The other methods answer or cancel an invitation.
INVITING_METHODS = {"REQUEST", "PUBLISH", "ADD"}
CONFERENCE_PROPERTIES = [
    "CONFERENCE",
    "X-GOOGLE-CONFERENCE",
    "X-MICROSOFT-SKYPETEAMSMEETINGURL",
    "X-MICROSOFT-ONLINEMEETINGEXTERNALLINK",
    "X-OPENPAAS-VIDEOCONFERENCE",
]


@dataclass(frozen=True)
class Invitation:
    title: str
    starts_at: datetime
    # None when the event has no end or lasts all day.
    duration_min: int | None
    is_all_day: bool
    call_url: str | None
    location: str | None


def parse_invitation(text: str, time_zone: tzinfo, now: datetime) -> Invitation | None:
    """Return the next event in the iCalendar text, or its first event when all are past.

    Dates and times without a zone are read in time_zone. Raises ValueError for malformed text.
    """
    # Mail gateways append footers to text parts, calendar files included.
    calendar_text, end_line, _ = text.partition("END:VCALENDAR")
    calendar = Calendar.from_ical(calendar_text + end_line)
    if str(calendar.get("METHOD", "PUBLISH")).upper() not in INVITING_METHODS:
        return None
    invitations = [
        _read_event(event, calendar, time_zone, now)
        for event in calendar.events[:MAX_EVENT_COUNT]
        if "DTSTART" in event and _get_text(event, "STATUS").upper() != "CANCELLED"
    ]
    upcoming_invitations = [invitation for invitation in invitations if invitation.starts_at >= now]
    if upcoming_invitations:
        return min(upcoming_invitations, key=lambda invitation: invitation.starts_at)
    return invitations[0] if invitations else None


def _read_event(event: Event, calendar: Calendar, time_zone: tzinfo, now: datetime) -> Invitation:
    start = _read_time(event["DTSTART"], calendar, time_zone)
    end = start + (event.DURATION or timedelta())
    if "DTEND" in event:
        end = _read_time(event["DTEND"], calendar, start.tzinfo)
    duration_min = (end.astimezone(UTC) - start.astimezone(UTC)) // timedelta(minutes=1)
    is_all_day = not isinstance(event.DTSTART, datetime)
    rescheduled_times = [
        other.RECURRENCE_ID
        for other in calendar.events
        if other.RECURRENCE_ID and other.uid == event.uid
    ]
    next_start = find_next_occurrence(event, start, now, [*event.exdates, *rescheduled_times])
    call_url = _find_event_call_url(event)
    location = _get_text(event, "LOCATION")
    return Invitation(
        title=_get_text(event, "SUMMARY"),
        starts_at=(next_start or start).astimezone(UTC),
        duration_min=duration_min if duration_min > 0 and not is_all_day else None,
        is_all_day=is_all_day,
        call_url=call_url,
        location=location if location and location != call_url else None,
    )


def _read_time(time_property: Any, calendar: Calendar, default_zone: tzinfo | None) -> datetime:
    """Return time_property's value. A TZID that is not well known has calendar's own definition.

    icalendar keeps the first definition of a TZID for the whole process, but Outlook gives
    different zones the same one ("Customized Time Zone").
    """
    value = convert_to_datetime(time_property.dt, default_zone)
    zone_id = time_property.params.get("TZID")
    definition = next((zone for zone in calendar.timezones if zone.get("TZID") == zone_id), None)
    if definition is None or isinstance(value.tzinfo, ZoneInfo):
        return value
    periods = definition.standard + definition.daylight
    if not all(is_yearly_rule(rule) for period in periods for rule in period.rrules):
        raise ValueError("VTIMEZONE has an RRULE that is not yearly")
    return value.replace(tzinfo=definition.to_tz(lookup_tzid=False))


def _find_event_call_url(event: Event) -> str | None:
    conference_urls = find_urls(_get_text(event, *CONFERENCE_PROPERTIES))
    if conference_urls:
        return conference_urls[0]
    return find_call_url(_get_text(event, "LOCATION", "URL", "DESCRIPTION"))


def _get_text(event: Event, *property_names: str) -> str:
    values = []
    for name in property_names:
        value = event.get(name, [])
        values += value if isinstance(value, list) else [value]
    return normalize_line(" ".join(map(str, values)))
