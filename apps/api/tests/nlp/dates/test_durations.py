import datetime as dt

import pytest

from minuta.languages import Language
from minuta.nlp.dates.durations import find_duration


@pytest.mark.parametrize(
    ("language", "text", "expected_minutes"),
    [
        ("en", "at 3 for 45 minutes", 45),
        ("en", "a 30-minute call", 30),
        ("en", "a 15m sync", 15),
        ("en", "a half hour call", 30),
        ("en", "for an hour and a half", 90),
        ("en", "two and a half hours", 150),
        ("en", "1 hour and 15 minutes", 75),
        ("pt", "reunião de meia hora", 30),
        ("pt", "1h30", 90),
        ("pt", "às 14h por 1,5 horas", 90),
        ("pt", "workshop por 8h", 480),
        ("es", "una hora y media", 90),
        ("es", "un cuarto de hora", 15),
        ("es", "de hora y media", 90),
    ],
)
def test_duration_is_resolved(language, text, expected_minutes):
    match = find_duration(text, Language(language))

    assert match.duration == dt.timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "in 2 hours"), ("en", "for 3 days"), ("pt", "às 2 horas"), ("pt", "amanhã 14h30")],
)
def test_offset_clock_time_or_day_count_is_not_a_duration(language, text):
    assert find_duration(text, Language(language)) is None


def test_span_includes_the_preposition():
    text = "call Ana for forty-five minutes today"

    match = find_duration(text, Language.EN)

    assert text[match.start : match.end] == "for forty-five minutes"


@pytest.mark.parametrize("text", ["raising 10M", "raising $10m", "the 10m round"])
def test_millions_are_not_a_duration(text):
    assert find_duration(text, Language.EN) is None
