import pytest

from tests.support.api_client import create_signed_in_client, get_field_errors


def test_value_is_parsed_in_the_language_of_the_user(app):
    client = create_signed_in_client(app, locale="pt")

    assert client.create_deal(value="50.000")["value"] == "50000.00"


def test_currency_defaults_to_that_of_the_region(app):
    client = create_signed_in_client(app, region="BR")

    assert client.create_deal()["currency"] == "BRL"


def test_currency_is_stored_in_upper_case(client):
    assert client.create_deal(currency="eur")["currency"] == "EUR"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("value", "-1", "negative_amount"),
        ("value", "1000000000000", "out_of_range"),
        ("value", "NaN", "invalid_amount"),
        ("currency", "ABC", "invalid_currency"),
    ],
)
def test_invalid_money_is_refused(client, field_name, value, expected_code):
    response = client.post("/deals", json={"name": "Renewal", field_name: value})

    assert get_field_errors(response) == {field_name: [expected_code]}
