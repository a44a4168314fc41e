import datetime as dt

import pytest

from tests.support.dates import parse_schedule


@pytest.mark.parametrize(
    ("language", "text", "expected_hour"),
    [
        ("en", "3pm EST on Friday", 17),
        ("en", "3pm on Friday EST", 17),
        ("en", "July 9 at 3pm EST", 16),
        ("en", "at 3 pacific", 20),
        ("en", "tomorrow at 3pm London time", 12),
        ("en", "tomorrow at 3pm (UTC+2)", 10),
        ("pt", "amanhã às 10h horário de Nova Iorque", 12),
        ("es", "mañana a las 9 hora de México", 12),
    ],
)
def test_stated_zone_is_converted_to_the_zone_of_the_user(language, text, expected_hour):
    assert parse_schedule(text, language).time == dt.time(expected_hour)


def test_conversion_can_change_the_day():
    assert parse_schedule("Friday 9am JST", "en").date == dt.date(2027, 1, 7)


def test_end_of_a_range_is_converted():
    assert parse_schedule("tomorrow 2-3pm ET", "en").end_time == dt.time(17)


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "tomorrow 3pm Central Park"), ("pt", "voo amanhã às 15h de Lisboa para Paris")],
)
def test_location_is_not_a_time_zone(language, text):
    assert parse_schedule(text, language).time == dt.time(15)
