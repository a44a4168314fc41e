import pytest

from tests.support.accounts import NEW_PASSWORD, get_account, post_login, post_password_change
from tests.support.api_client import PASSWORD, get_error, get_field_errors


def test_update_changes_only_the_given_profile_fields(client):
    original_user = client.get("/account").json

    client.patch("/account", json={"timeZone": "Europe/Madrid"})

    assert client.get("/account").json == {**original_user, "timeZone": "Europe/Madrid"}


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_password_change_replaces_the_password(client, password, expected_status):
    post_password_change(client)

    assert post_login(client, client.email, password).status_code == expected_status


def test_password_change_ends_only_the_other_logins(client):
    other_token = post_login(client, client.email).json["accessToken"]

    post_password_change(client)

    assert get_account(client, other_token).status_code == 401
    assert get_account(client, client.access_token).status_code == 200


@pytest.mark.parametrize(
    ("passwords", "expected_errors"),
    [
        ({"current_password": "wrong"}, {"currentPassword": ["wrong_password"]}),
        ({"new_password": "short"}, {"newPassword": ["too_short"]}),
    ],
)
def test_refused_password_change_is_a_field_error(client, passwords, expected_errors):
    assert get_field_errors(post_password_change(client, **passwords)) == expected_errors


def test_wrong_current_passwords_are_rate_limited(client):
    for _ in range(10):
        post_password_change(client, current_password="wrong")

    assert get_error(post_password_change(client)) == (429, "rate_limited")
