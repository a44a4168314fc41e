from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from minuta.languages import Language
from minuta.parsing.amounts import parse_amount
from minuta.parsing.errors import ParseError


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("1.234,56", Language.EN, "1234.56"),
        ("1,234.56", Language.PT, "1234.56"),
        ("1 234,5", Language.ES, "1234.50"),
        ("50.000", Language.PT, "50000"),
        ("50,000", Language.EN, "50000"),
        ("1.500.000", Language.EN, "1500000"),
    ],
)
def test_parse_amount_accepts_either_separator(text, language, expected):
    assert parse_amount(text, language) == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "language", "expected_code"),
    [
        ("50.000", Language.EN, "ambiguous_amount"),
        ("1,234", Language.PT, "ambiguous_amount"),
        ("1.234.56", Language.PT, "invalid_amount"),
        ("1e3", Language.EN, "invalid_amount"),
    ],
)
def test_parse_amount_names_the_cause_of_a_refusal(text, language, expected_code):
    with pytest.raises(ParseError) as error:
        parse_amount(text, language)

    assert error.value.code == expected_code


@given(
    value=st.decimals(0, 10**11, places=2),
    format_locale=st.sampled_from(["en_US", "pt_BR", "pt_PT", "es_ES", "es_MX"]),
    language=st.sampled_from(Language),
)
def test_amount_with_cents_round_trips_from_any_locale(value, format_locale, language):
    text = format_decimal(value, "#,##0.00", locale=format_locale)

    assert parse_amount(text, language) == value
