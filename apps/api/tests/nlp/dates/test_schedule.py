import pytest

from minuta.nlp.dates.schedule import remove_spans
from minuta.nlp.dates.types import Schedule
from tests.support.dates import REFERENCE_TIME, find_matches, parse_schedule


@pytest.mark.parametrize(
    ("language", "text", "expected_moment"),
    [
        ("en", "tomorrow call Ana at 3", "2027-01-07 15:00"),
        ("pt", "amanhã à noite jantar com o Rui às 8", "2027-01-07 20:00"),
        ("es", "a las 10 llamar a Eva el viernes", "2027-01-08 10:00"),
    ],
)
def test_date_and_time_apart_are_merged(language, text, expected_moment):
    schedule = parse_schedule(text, language)

    assert f"{schedule.date} {schedule.time:%H:%M}" == expected_moment


@pytest.mark.parametrize(
    ("text", "expected_moment"),
    [
        ("at 9", "2027-01-07 09:00"),
        ("today at 9", "2027-01-06 21:00"),
        ("tonight at 1", "2027-01-07 01:00"),
    ],
)
def test_time_that_has_passed_moves_to_its_next_occurrence(text, expected_moment):
    schedule = parse_schedule(text, "en")

    assert f"{schedule.date} {schedule.time:%H:%M}" == expected_moment


def test_time_before_local_midnight_is_today():
    late_evening = REFERENCE_TIME.replace(hour=22, minute=30)

    assert parse_schedule("às 23:30", "pt", late_evening).date == late_evening.date()


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("pt", "enviar a ata de hoje até sexta"),
        ("en", "send the notes from yesterday at 3pm to Ana on Friday"),
        ("en", "send today's notes on Friday"),
    ],
)
def test_due_date_wins_over_a_descriptive_date(language, text):
    assert parse_schedule(text, language) == Schedule(REFERENCE_TIME.date().replace(day=8))


@pytest.mark.parametrize(
    ("language", "text", "expected_date"),
    [
        ("en", "every Monday", "2027-01-11"),
        ("en", "every day at 9am", "2027-01-07"),
        ("pt", "todas as terças-feiras", "2027-01-12"),
        ("pt", "todo dia 5", "2027-02-05"),
        ("es", "los viernes", "2027-01-08"),
    ],
)
def test_recurrence_gives_its_first_occurrence(language, text, expected_date):
    schedule = parse_schedule(text, language)

    assert (str(schedule.date), schedule.is_recurring) == (expected_date, True)


def test_text_without_dates_gives_an_empty_schedule():
    assert parse_schedule("call Ana", "en") == Schedule()


@pytest.mark.parametrize(
    ("language", "text", "expected_text"),
    [
        ("en", "Tomorrow, call Ana at half past two.", "call Ana."),
        ("en", "send the deck by the end of the week", "send the deck"),
        ("en", "check in tomorrow", "check in"),
        ("en", "fix this tomorrow", "fix this"),
        ("pt", "Ligar ao João  na próxima sexta-feira às três", "Ligar ao João"),
        ("es", "llamar el veintidós de marzo a Muñoz", "llamar a Muñoz"),
    ],
)
def test_remove_spans_removes_dates_with_their_prepositions(language, text, expected_text):
    assert remove_spans(text, find_matches(text, language)) == expected_text
