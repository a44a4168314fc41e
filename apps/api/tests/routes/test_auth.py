from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from minuta.clock import get_current_time
from tests.support.accounts import post_login
from tests.support.api_client import (
    PASSWORD,
    build_bearer_header,
    generate_email,
    get_error,
    get_field_errors,
)


def post_registration(client, **fields):
    defaults = {
        "email": generate_email(),
        "password": PASSWORD,
        "displayName": "Marta",
        "locale": "pt",
        "timeZone": "America/Sao_Paulo",
    }
    return client.post("/auth/register", json={**defaults, **fields})


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", headers=build_bearer_header(refresh_token))


def test_register_signs_in_to_an_empty_account(anonymous_client):
    access_token = post_registration(anonymous_client).json["accessToken"]

    response = anonymous_client.get("/sync", headers=build_bearer_header(access_token))

    assert response.json == {"changes": [], "cursor": 0, "hasMore": False}


def test_register_refuses_an_existing_email_in_another_case(client):
    response = post_registration(client, email=client.email.upper())

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("email", "marta", "invalid_email"),
        ("email", "=?utf-8?q?rui?=@alder.example", "invalid_email"),
        ("password", "short", "too_short"),
        ("displayName", "  ", "required"),
        ("locale", "fr", "invalid"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("region", "Brazil", "invalid"),
    ],
)
def test_register_names_the_invalid_field(anonymous_client, field_name, value, expected_code):
    response = post_registration(anonymous_client, **{field_name: value})

    assert get_field_errors(response) == {field_name: [expected_code]}


def test_login_ignores_case_and_whitespace_in_the_email(client):
    response = post_login(client, f" {client.email.upper()} ")

    assert response.json["user"]["id"] == str(client.user_id)


def test_login_refuses_a_wrong_password(client):
    assert get_error(post_login(client, client.email, "wrong")) == (401, "invalid_credentials")


def test_login_does_not_reveal_that_an_email_is_unknown(client):
    assert get_error(post_login(client, generate_email())) == (401, "invalid_credentials")


def test_login_is_rate_limited_after_ten_failures(client):
    for _ in range(10):
        post_login(client, client.email, "wrong")

    assert get_error(post_login(client, client.email)) == (429, "rate_limited")


def test_login_failures_do_not_limit_another_account(client, other_client):
    for _ in range(10):
        post_login(client, client.email, "wrong")

    assert post_login(client, other_client.email).status_code == 200


def test_successful_logins_are_not_rate_limited(client):
    status_codes = {post_login(client, client.email).status_code for _ in range(12)}

    assert status_codes == {200}


def test_attempts_past_login_attempt_rate_limit_get_429(app, client, monkeypatch):
    settings = replace(app.config["SETTINGS"], login_attempt_rate_limit="2 per minute")
    monkeypatch.setitem(app.config, "SETTINGS", settings)

    status_codes = [post_login(client, client.email).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


def test_logins_during_a_database_outage_are_not_rate_limited(client):
    outage_error = OperationalError(None, None, ConnectionError())
    with patch("minuta.services.accounts.find_user_by_email", side_effect=outage_error):
        for _ in range(10):
            post_login(client, client.email)

    assert post_login(client, client.email).status_code == 200


def test_repeated_refresh_returns_the_same_successor(client):
    first_response = post_refresh(client, client.refresh_token)

    second_response = post_refresh(client, client.refresh_token)

    assert second_response.json["refreshToken"] == first_response.json["refreshToken"]


def test_refresh_token_is_refused_once_its_successor_is_used(client):
    successor = post_refresh(client, client.refresh_token).json["refreshToken"]
    post_refresh(client, successor)

    assert get_error(post_refresh(client, client.refresh_token)) == (401, "invalid_token")


def test_refresh_refuses_an_access_token(client):
    assert get_error(post_refresh(client, client.access_token)) == (401, "invalid_token")


def test_access_token_expires(client):
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        response = client.get("/account")

    assert get_error(response) == (401, "token_expired")


def test_logout_invalidates_the_access_token(client):
    client.post("/auth/logout", headers=build_bearer_header(client.refresh_token))

    assert get_error(client.get("/account")) == (401, "invalid_token")


def test_logout_keeps_the_other_logins(client):
    other_refresh_token = post_login(client, client.email).json["refreshToken"]

    client.post("/auth/logout", headers=build_bearer_header(other_refresh_token))

    assert client.get("/account").status_code == 200


def test_end_logins_command_signs_every_client_out(app, client):
    app.test_cli_runner().invoke(args=["auth", "end-logins"])

    assert post_refresh(client, client.refresh_token).status_code == 401
