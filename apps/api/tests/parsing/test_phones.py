import pytest

from minuta.parsing.errors import ParseError
from minuta.parsing.phones import parse_phone


@pytest.mark.parametrize(
    ("text", "region", "expected"),
    [
        ("+55 11 91234-5678", None, "+5511912345678"),
        ("(11) 91234-5678", "BR", "+5511912345678"),
        ("00351 912 345 678", "ES", "+351912345678"),
        ("415.555.0132", "US", "+14155550132"),
    ],
)
def test_parse_phone_returns_e164(text, region, expected):
    assert parse_phone(text, region) == expected


@pytest.mark.parametrize(("text", "region"), [("555-0132", "US"), ("912 345 678", None)])
def test_parse_phone_refuses_an_incomplete_number(text, region):
    with pytest.raises(ParseError):
        parse_phone(text, region)
