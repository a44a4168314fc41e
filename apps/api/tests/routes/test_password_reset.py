from dataclasses import replace

import pytest
import time_machine

from minuta.clock import get_current_time
from minuta.jobs.mail import send_password_reset
from minuta.services import password_resets
from tests.support.accounts import (
    NEW_PASSWORD,
    get_reset_url,
    post_login,
    post_password_change,
    run_smtp_server,
    select_element,
)
from tests.support.api_client import create_signed_in_client, generate_email, get_error


@pytest.fixture(autouse=True)
def messages(app, monkeypatch):
    """The mail that SMTP_URL receives. The job runs within the request that queues it."""

    def run_job(task_name, email):
        assert task_name == send_password_reset.name
        send_password_reset.run(email)

    monkeypatch.setattr(password_resets, "enqueue_job", run_job)
    with run_smtp_server() as (port, received_messages):
        settings = replace(app.config["SETTINGS"], smtp_url=f"smtp://127.0.0.1:{port}")
        monkeypatch.setitem(app.config, "SETTINGS", settings)
        yield received_messages


@pytest.fixture
def reset_url(anonymous_client, client, messages):
    request_reset(anonymous_client, client.email)
    return get_reset_url(messages[0])


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", json={"email": email}, **options)


def submit_reset_form(client, url, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    return client.post(url, data={"password": password, "confirmation": confirmation})


def test_response_is_the_same_with_and_without_an_account(anonymous_client, client):
    responses = [
        request_reset(anonymous_client, email) for email in (client.email, generate_email())
    ]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_unknown_address_gets_no_mail(anonymous_client, messages):
    request_reset(anonymous_client, generate_email())

    assert messages == []


def test_mail_is_in_the_language_of_the_account(app, anonymous_client, messages):
    client = create_signed_in_client(app, locale="pt")

    request_reset(anonymous_client, client.email)

    [message] = messages
    assert (message["To"], message["Subject"]) == (client.email, "Redefina sua senha do Minuta")


def test_link_ignores_the_host_header(app, anonymous_client, client, messages):
    request_reset(anonymous_client, client.email, headers={"Host": "other.example"})

    assert get_reset_url(messages[0]).startswith(app.config["SETTINGS"].public_url)


def test_requests_for_one_address_are_rate_limited(anonymous_client):
    email = generate_email()
    for _ in range(5):
        request_reset(anonymous_client, email)

    assert get_error(request_reset(anonymous_client, email)) == (429, "rate_limited")


def test_reset_sets_the_password(anonymous_client, client, reset_url):
    submit_reset_form(anonymous_client, reset_url)

    assert post_login(anonymous_client, client.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_all_logins(anonymous_client, client, reset_url):
    submit_reset_form(anonymous_client, reset_url)

    assert client.get("/account").status_code == 401


def test_link_sets_a_password_only_once(anonymous_client, reset_url):
    submit_reset_form(anonymous_client, reset_url)

    assert submit_reset_form(anonymous_client, reset_url).status_code == 410


def test_opening_the_link_keeps_it_valid(anonymous_client, reset_url):
    anonymous_client.get(reset_url)

    assert submit_reset_form(anonymous_client, reset_url).status_code == 200


def test_link_expires(anonymous_client, reset_url):
    with time_machine.travel(get_current_time() + password_resets.RESET_LINK_LIFETIME):
        response = anonymous_client.get(reset_url)

    assert select_element(response, "h1").text == "This link no longer works"


def test_password_change_revokes_the_link(anonymous_client, client, reset_url):
    post_password_change(client)

    assert anonymous_client.get(reset_url).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_error"),
    [
        ("short", "short", "This password is too short."),
        (NEW_PASSWORD, "something else", "The passwords don't match."),
    ],
)
def test_form_shows_its_error(anonymous_client, reset_url, password, confirmation, expected_error):
    response = submit_reset_form(anonymous_client, reset_url, password, confirmation)

    assert select_element(response, "[role=alert]").text == expected_error
