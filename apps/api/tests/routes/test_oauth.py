from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
import time_machine

from minuta.clock import get_current_time
from minuta.services.oauth import CODE_LIFETIME
from tests.support.accounts import (
    build_authorization_path,
    exchange_code,
    get_account,
    parse_query,
    post_login,
    post_password_change,
    select_element,
    submit_sign_in_form,
)
from tests.support.api_client import build_bearer_header


@pytest.fixture
def code(anonymous_client, client):
    return parse_query(submit_sign_in_form(anonymous_client, client.email).location)["code"]


def test_sign_in_redirects_to_the_app_with_the_state(anonymous_client, client):
    response = submit_sign_in_form(anonymous_client, client.email.upper())

    assert response.location.startswith("minuta://oauth?code=")
    assert parse_query(response.location)["state"] == "client-state"


def test_dev_server_shows_the_page_over_plain_http_beyond_loopback(api_url):
    response = requests.get(
        api_url + build_authorization_path(), headers={"Host": "laptop.example"}
    )

    assert response.status_code == 200


def test_exchange_returns_an_access_token_for_the_user(anonymous_client, client, code):
    tokens = exchange_code(anonymous_client, code).json

    assert (tokens["token_type"], tokens["expires_in"]) == ("Bearer", 900)
    assert get_account(anonymous_client, tokens["access_token"]).json["email"] == client.email


def test_exchange_returns_a_refresh_token_for_the_refresh_route(anonymous_client, code):
    headers = build_bearer_header(exchange_code(anonymous_client, code).json["refresh_token"])

    assert anonymous_client.post("/auth/refresh", headers=headers).status_code == 200


def test_code_is_exchanged_once_by_concurrent_requests(app, code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: exchange_code(app.test_client(), code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_refused(anonymous_client, code):
    with time_machine.travel(get_current_time() + CODE_LIFETIME):
        response = exchange_code(anonymous_client, code)

    assert response.json["error"] == "invalid_grant"


def test_password_change_revokes_the_code(anonymous_client, client, code):
    post_password_change(client)

    assert exchange_code(anonymous_client, code).json["error"] == "invalid_grant"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code_verifier": "w" * 43}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"redirect_uri": "minuta://other"}, "invalid_grant"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
)
def test_invalid_exchange_is_refused(anonymous_client, code, overrides, expected_error):
    assert exchange_code(anonymous_client, code, **overrides).json["error"] == expected_error


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "minuta://oauth/other"},
        {"redirect_uri": "minuta://oauth?next=1"},
        {"redirect_uri": None},
        {"client_id": "other-app"},
    ],
)
def test_unregistered_client_or_uri_gets_no_redirect(anonymous_client, overrides):
    response = anonymous_client.get(build_authorization_path(**overrides))

    assert (response.status_code, response.location) == (400, None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge_method": None},
        {"code_challenge_method": "plain"},
    ],
)
def test_authorization_requires_an_s256_challenge(anonymous_client, overrides):
    response = anonymous_client.get(build_authorization_path(**overrides))

    assert parse_query(response.location)["error"] == "invalid_request"


def test_form_without_the_csrf_token_is_refused(anonymous_client, client):
    response = submit_sign_in_form(anonymous_client, client.email, csrf_token="")

    assert (response.status_code, response.location) == (400, None)


def test_invalid_email_is_shown_again_as_text(anonymous_client):
    response = submit_sign_in_form(anonymous_client, '"><b>marta')

    assert select_element(response, "#email")["value"] == '"><b>marta'
    assert select_element(response, "[role=alert]").text == "Enter a valid e-mail address."


def test_page_and_login_route_share_the_attempt_limit(anonymous_client, client):
    for _ in range(5):
        post_login(anonymous_client, client.email, "wrong")
        submit_sign_in_form(anonymous_client, client.email, password="wrong")

    response = submit_sign_in_form(anonymous_client, client.email)

    assert response.status_code == 429
    assert select_element(response, "[role=alert]").text.startswith("Too many attempts")


def test_page_cannot_be_framed(anonymous_client):
    response = anonymous_client.get(build_authorization_path())

    assert response.content_security_policy.frame_ancestors == "'none'"


@pytest.mark.parametrize(
    ("ui_locales", "accept_language", "expected_title"),
    [
        ("fr pt-BR", "es", "Entrar"),
        (None, "de, en;q=0.5, es-MX;q=0.8", "Iniciar sesión"),
        ("fr", "de", "Sign in"),
    ],
)
def test_page_is_in_the_first_supported_language(
    anonymous_client, ui_locales, accept_language, expected_title
):
    path = build_authorization_path(ui_locales=ui_locales)

    response = anonymous_client.get(path, headers={"Accept-Language": accept_language})

    assert select_element(response, "h1").text == expected_title
