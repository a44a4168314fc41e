import datetime as dt
from zoneinfo import ZoneInfo

import pytest

from tests.support.dates import parse_schedule


@pytest.mark.parametrize(
    ("language", "text", "expected_time"),
    [
        ("en", "at 3", "15:00"),
        ("en", "at 9 with Ana", "09:00"),
        ("en", "06:30", "06:30"),
        ("en", "Friday 3 p.m.", "15:00"),
        ("en", "May 5 3 pm", "15:00"),
        ("en", "12am", "00:00"),
        ("en", "at noon", "12:00"),
        ("en", "half past two", "14:30"),
        ("en", "a quarter to five", "16:45"),
        ("en", "at two thirty", "14:30"),
        ("en", "tonight at 8", "20:00"),
        ("en", "tomorrow morning", "09:00"),
        ("en", "by end of day", "23:59"),
        ("pt", "14h30", "14:30"),
        ("pt", "sexta 14h", "14:00"),
        ("pt", "às 3 a Maria liga", "15:00"),
        ("pt", "as tres e meia", "15:30"),
        ("pt", "à uma da tarde", "13:00"),
        ("pt", "ao meio-dia e meia", "12:30"),
        ("pt", "às quinze para as oito", "07:45"),
        ("pt", "amanhã à tarde", "14:00"),
        ("es", "a las tres y cuarto", "15:15"),
        ("es", "a las nueve menos diez de la noche", "20:50"),
        ("es", "mañana a las 6 de la mañana", "06:00"),
        ("en", "thursday 6.30", "18:30"),
        ("en", "at half 3", "15:30"),
        ("en", "tomorrow at 1400", "14:00"),
        ("en", "monday at 7pm no wait at 8", "20:00"),
        ("pt", "amanhã 3h", "15:00"),
        ("pt", "às dez menos um quarto", "09:45"),
        ("es", "el martes 15.30", "15:30"),
    ],
)
def test_time_is_resolved(language, text, expected_time):
    assert parse_schedule(text, language).time == dt.time.fromisoformat(expected_time)


@pytest.mark.parametrize(
    ("language", "text", "expected_range"),
    [
        ("en", "from 2 to 4", "14:00-16:00"),
        ("en", "11-1pm", "11:00-13:00"),
        ("en", "9-10am", "09:00-10:00"),
        ("en", "tonight from 7 to 9", "19:00-21:00"),
        ("pt", "das 14h às 15h30", "14:00-15:30"),
        ("pt", "14:00–15:00", "14:00-15:00"),
        ("es", "de 11 a 1 de la tarde", "11:00-13:00"),
        ("es", "entre las 3 y las 5", "15:00-17:00"),
        ("en", "friday 3-4", "15:00-16:00"),
    ],
)
def test_time_range_is_resolved(language, text, expected_range):
    schedule = parse_schedule(text, language)

    assert f"{schedule.time:%H:%M}-{schedule.end_time:%H:%M}" == expected_range


@pytest.mark.parametrize(
    ("time_zone", "date", "text", "expected_moment"),
    [
        ("Europe/Lisbon", "2027-03-28", "daqui a 2 horas", "2027-03-28 03:00"),
        ("Europe/Lisbon", "2027-03-28", "daqui a 23 horas", "2027-03-29 00:00"),
        ("Europe/Madrid", "2027-10-31", "daqui a 25 horas", "2027-11-01 00:00"),
        ("Europe/Madrid", "2027-10-31", "daqui a 1 dia às 9h", "2027-11-01 09:00"),
    ],
)
def test_offset_counts_a_daylight_saving_change(time_zone, date, text, expected_moment):
    midnight = dt.datetime.fromisoformat(date).replace(tzinfo=ZoneInfo(time_zone))

    schedule = parse_schedule(text, "pt", midnight)

    assert f"{schedule.date} {schedule.time:%H:%M}" == expected_moment
