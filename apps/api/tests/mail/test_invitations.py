from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from minuta.mail.invitations import parse_invitation

NOW = datetime(2027, 1, 11, tzinfo=UTC)
START = "DTSTART:20270115T100000Z"
PAST_TUESDAY_START = "DTSTART;TZID=Europe/Madrid:20260707T100000"


def parse_event(*event_lines, calendar_lines=()):
    event = ["BEGIN:VEVENT", *event_lines, "END:VEVENT"]
    text = "\r\n".join(["BEGIN:VCALENDAR", *calendar_lines, *event, "END:VCALENDAR"])
    return parse_invitation(text, ZoneInfo("America/Sao_Paulo"), NOW)


def parse_event_in_custom_zone(offset, *period_lines):
    period = ["DTSTART:16010101T000000", f"TZOFFSETFROM:{offset}", f"TZOFFSETTO:{offset}"]
    zone = ["TZID:Customized Time Zone", "BEGIN:STANDARD", *period, *period_lines, "END:STANDARD"]
    return parse_event(
        "DTSTART;TZID=Customized Time Zone:20270115T100000",
        calendar_lines=["BEGIN:VTIMEZONE", *zone, "END:VTIMEZONE"],
    )


@pytest.mark.parametrize(
    ("lines", "expected_start"),
    [
        (["DTSTART;TZID=Europe/Madrid:20270115T100000"], "2027-01-15T09:00Z"),
        (["DTSTART;TZID=Pacific Standard Time:20270115T100000"], "2027-01-15T18:00Z"),
        (["DTSTART:20270115T100000"], "2027-01-15T13:00Z"),
        (["DTSTART;VALUE=DATE:20270115"], "2027-01-15T03:00Z"),
        ([PAST_TUESDAY_START, "RRULE:FREQ=WEEKLY"], "2027-01-12T09:00Z"),
        ([PAST_TUESDAY_START, "RRULE:FREQ=WEEKLY", "EXDATE:20270112T090000Z"], "2027-01-19T09:00Z"),
        ([PAST_TUESDAY_START, "RRULE:FREQ=WEEKLY;UNTIL=20260801"], "2026-07-07T08:00Z"),
        ([PAST_TUESDAY_START, "RRULE:FREQ=SECONDLY"], "2026-07-07T08:00Z"),
        ([PAST_TUESDAY_START, "RRULE:FREQ=DAILY;INTERVAL=0;BYDAY=MO"], "2026-07-07T08:00Z"),
    ],
)
def test_start_is_read(lines, expected_start):
    assert parse_event(*lines).starts_at == datetime.fromisoformat(expected_start)


def test_custom_zone_of_one_invitation_does_not_affect_the_next():
    parse_event_in_custom_zone("+0700")

    assert parse_event_in_custom_zone("-0500").starts_at.hour == 15


def test_zone_that_changes_every_second_is_refused():
    with pytest.raises(ValueError, match="not yearly"):
        parse_event_in_custom_zone("+0100", "RRULE:FREQ=SECONDLY")


@pytest.mark.parametrize(
    ("lines", "expected_duration_min"),
    [(["DTEND:20270115T104500Z"], 45), (["DURATION:PT1H30M"], 90), ([], None)],
)
def test_duration_is_read(lines, expected_duration_min):
    assert parse_event(START, *lines).duration_min == expected_duration_min


@pytest.mark.parametrize("name", ["X-GOOGLE-CONFERENCE", "LOCATION", "DESCRIPTION"])
def test_call_url_is_read(name):
    url = "https://meet.google.com/abc-defg-hij"

    assert parse_event(START, f"{name}:{url}").call_url == url


def test_location_is_unescaped():
    assert parse_event(START, r"LOCATION:Rua Azul\, 12").location == "Rua Azul, 12"


@pytest.mark.parametrize("method", ["CANCEL", "REPLY"])
def test_cancellation_or_answer_is_not_an_invitation(method):
    assert parse_event(START, calendar_lines=[f"METHOD:{method}"]) is None


def test_footer_after_the_calendar_is_ignored():
    text = f"BEGIN:VCALENDAR\nBEGIN:VEVENT\n{START}\nEND:VEVENT\nEND:VCALENDAR\nScanned for viruses"

    assert parse_invitation(text, UTC, NOW).starts_at.day == 15
