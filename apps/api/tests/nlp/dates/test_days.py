import datetime as dt

import pytest

from tests.support.dates import REFERENCE_TIME, parse_schedule


@pytest.mark.parametrize(
    ("language", "text", "expected_date"),
    [
        ("es", "mañana por la mañana", "2027-01-07"),
        ("es", "esta mañana", "2027-01-06"),
        ("es", "PASADO MANANA", "2027-01-08"),
        ("pt", "depois de amanhã", "2027-01-08"),
        ("en", "the day after tomorrow", "2027-01-08"),
        ("en", "on Friday", "2027-01-08"),
        ("en", "last Friday", "2027-01-01"),
        ("en", "Friday next week", "2027-01-15"),
        ("pt", "na segunda", "2027-01-11"),
        ("pt", "terca feira que vem", "2027-01-12"),
        ("pt", "6ª feira", "2027-01-08"),
        ("pt", "sexta da semana que vem", "2027-01-15"),
        ("es", "el jueves de la próxima semana", "2027-01-14"),
        ("en", "in two weeks", "2027-01-20"),
        ("en", "Tuesday in two weeks", "2027-01-19"),
        ("en", "a week from Monday", "2027-01-18"),
        ("en", "two days before March 10", "2027-03-08"),
        ("pt", "daqui a uma semana", "2027-01-13"),
        ("pt", "em três dias úteis", "2027-01-11"),
        ("es", "dentro de un mes", "2027-02-06"),
        ("en", "next week", "2027-01-11"),
        ("pt", "para a semana", "2027-01-11"),
        ("es", "el mes que viene", "2027-02-01"),
        ("en", "by the end of the week", "2027-01-08"),
        ("en", "end of next quarter", "2027-06-30"),
        ("pt", "até o fim do mês", "2027-01-31"),
        ("pt", "no fim de semana", "2027-01-09"),
        ("es", "a finales de febrero", "2027-02-28"),
        ("en", "the first Friday of March", "2027-03-05"),
        ("es", "el último lunes de febrero", "2027-02-22"),
        ("es", "el segundo lunes de marzo", "2027-03-08"),
        ("en", "by eow", "2027-01-08"),
        ("en", "a week on Friday", "2027-01-15"),
        ("en", "two Mondays from now", "2027-01-18"),
        ("en", "the week after next", "2027-01-18"),
        ("en", "Tuesday last week", "2026-12-29"),
        ("en", "end of Q2", "2027-06-30"),
        ("en", "by March", "2027-03-31"),
        ("en", "remind me in March to renew", "2027-03-01"),
        ("es", "a mediados de febrero", "2027-02-15"),
        ("es", "el lunes, perdón, el martes", "2027-01-12"),
        ("pt", "na segunda reunião com o Rui às 10", "2027-01-11"),
    ],
)
def test_relative_date_is_resolved(language, text, expected_date):
    assert str(parse_schedule(text, language).date) == expected_date


@pytest.mark.parametrize(
    ("language", "text", "expected_date"),
    [
        ("en", "March twenty-first", "2027-03-21"),
        ("en", "Oct. 2, 2028", "2028-10-02"),
        ("en", "January 2", "2028-01-02"),
        ("en", "February 29", "2028-02-29"),
        ("en", "on the 5th", "2027-02-05"),
        ("en", "2027-04-03T09:30", "2027-04-03"),
        ("pt", "dia vinte e cinco", "2027-01-25"),
        ("pt", "1º de março", "2027-03-01"),
        ("pt", "5 de dez", "2027-12-05"),
        ("pt", "dez de maio", "2027-05-10"),
        ("pt", "dia 20 do mês que vem", "2027-02-20"),
        ("pt", "até 5/3", "2027-03-05"),
        ("es", "el veintidos de febrero", "2027-02-22"),
        ("es", "el 3-7-28", "2028-07-03"),
    ],
)
def test_absolute_date_is_resolved(language, text, expected_date):
    assert str(parse_schedule(text, language).date) == expected_date


@pytest.mark.parametrize(
    ("language", "region", "text", "expected_date"),
    [
        ("en", "US", "03/04", "2027-03-04"),
        ("en", "GB", "03/04", "2027-04-03"),
        ("en", "BR", "03/04", "2027-04-03"),
        ("en", "US", "23/04", "2027-04-23"),
        ("en", None, "03/04", "2027-03-04"),
        ("pt", None, "03/04", "2027-04-03"),
        ("pt", "XX", "03/04", "2027-04-03"),
        ("es", "MX", "03/04", "2027-04-03"),
    ],
)
def test_numeric_date_follows_the_order_of_the_region(language, region, text, expected_date):
    assert str(parse_schedule(text, language, region=region).date) == expected_date


@pytest.mark.parametrize(
    ("language", "text", "expected_date"),
    [
        ("en", "by Christmas", "2027-12-25"),
        ("en", "on Christmas Eve", "2027-12-24"),
        ("en", "New Year's Day", "2028-01-01"),
        ("en", "two weeks before Thanksgiving", "2027-11-11"),
        ("en", "Easter 2028", "2028-04-16"),
        ("pt", "antes do Natal", "2027-12-25"),
        ("pt", "na sexta-feira santa", "2027-03-26"),
        ("es", "en Nochevieja", "2027-12-31"),
    ],
)
def test_holiday_is_resolved(language, text, expected_date):
    assert str(parse_schedule(text, language).date) == expected_date


def test_current_weekday_means_next_week():
    assert parse_schedule("Wednesday", "en").date == dt.date(2027, 1, 13)


def test_tomorrow_is_the_next_local_date_when_utc_is_already_on_it():
    late_evening = REFERENCE_TIME.replace(hour=22, minute=30)

    assert parse_schedule("tomorrow", "en", late_evening).date == dt.date(2027, 1, 7)
