from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minuta.languages import Language
from minuta.nlp.money import find_amounts


@pytest.mark.parametrize(
    ("language", "text", "expected_value"),
    [
        ("en", "50k", "50000"),
        ("en", "$1,234.56", "1234.56"),
        ("en", "1.234,56", "1234.56"),
        ("en", "fifty thousand dollars", "50000"),
        ("en", "one point five million", "1500000"),
        ("en", "half a million", "500000"),
        ("en", "two and a half million", "2500000"),
        ("pt", "R$ 1,5 mi", "1500000"),
        ("pt", "50.000", "50000"),
        ("pt", "50 000 €", "50000"),
        ("pt", "20 mil euros", "20000"),
        ("pt", "2 milhões e 500 mil", "2500000"),
        ("pt", "um milhao e meio", "1500000"),
        ("es", "veinte mil", "20000"),
        ("es", "3 millones de pesos", "3000000"),
        ("es", "2 mil millones", "2000000000"),
    ],
)
def test_value_is_read(language, text, expected_value):
    amounts = find_amounts(text, Language(language), None)

    assert [amount.value for amount in amounts] == [Decimal(expected_value)]


@pytest.mark.parametrize(
    ("text", "region", "expected_currency"),
    [
        ("R$ 10", "US", "BRL"),
        ("US$ 10", "MX", "USD"),
        ("10 EUR", None, "EUR"),
        ("2 millones de euros", None, "EUR"),
        ("$10", "BR", "USD"),
        ("$10", "MX", "MXN"),
        ("10 dólares", "MX", "USD"),
        ("10 pesos", "AR", "ARS"),
        ("10 pesos", "ES", None),
        ("50k", "US", None),
    ],
)
def test_currency_is_read_for_the_region(text, region, expected_currency):
    [amount] = find_amounts(text, Language.ES, region)

    assert amount.currency == expected_currency


@pytest.mark.parametrize(
    ("language", "text"), [("en", "$50.000"), ("pt", "1,234 mi"), ("en", "2 mil")]
)
def test_ambiguous_amount_has_no_value(language, text):
    [amount] = find_amounts(text, Language(language), None)

    assert amount.value is None


@pytest.mark.parametrize(
    ("text", "expected_has_unit"),
    [("50k", True), ("$50", True), ("fifty thousand", True), ("50", False)],
)
def test_has_unit_distinguishes_money_from_a_bare_number(text, expected_has_unit):
    [amount] = find_amounts(text, Language.EN, None)

    assert amount.has_unit is expected_has_unit


@pytest.mark.parametrize("text", ["on March 15, 2027 at 3pm", "up 20%", "Q3", "example.com/500"])
def test_other_numbers_are_not_amounts(text):
    assert find_amounts(text, Language.EN, None) == []


@pytest.mark.parametrize(
    ("language", "text", "expected_phrases"),
    [
        ("pt", "mudar de R$ 20 mil para trinta mil reais.", ["R$ 20 mil", "trinta mil reais"]),
        ("en", "close on Friday at 20 k", ["20 k"]),
    ],
)
def test_span_covers_number_scale_and_currency(language, text, expected_phrases):
    amounts = find_amounts(text, Language(language), None)

    assert [text[amount.start : amount.end] for amount in amounts] == expected_phrases


@given(st.text(alphabet="0123456789.,' -$€kmile"), st.sampled_from(Language))
def test_spans_are_inside_any_text(text, language):
    amounts = find_amounts(text, language, None)

    assert all(0 <= amount.start < amount.end <= len(text) for amount in amounts)
