import pytest

from tests.support.api_client import create_signed_in_client, get_field_errors


def test_phone_is_stored_in_e164_for_the_region_of_the_user(app):
    client = create_signed_in_client(app, region="BR")

    assert client.create_contact(phone="(11) 91234-5678")["phone"] == "+5511912345678"


@pytest.mark.parametrize("field_name", ["email", "phone"])
def test_blank_optional_field_is_stored_as_null(client, field_name):
    assert client.create_contact(**{field_name: " "})[field_name] is None


@pytest.mark.parametrize(
    ("field_name", "expected_code"), [("email", "invalid_email"), ("phone", "invalid_phone")]
)
def test_malformed_field_is_refused(client, field_name, expected_code):
    response = client.post("/contacts", json={"fullName": "Rui", field_name: "123"})

    assert get_field_errors(response) == {field_name: [expected_code]}
