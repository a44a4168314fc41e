"""Steps of the hosted login and the password reset."""

import re
from contextlib import contextmanager
from urllib.parse import parse_qsl, urlencode, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from bs4 import BeautifulSoup

from dev.mail.operator_server import start_operator_server
from dev.mail.servers import run_server
from tests.support.api_client import PASSWORD, build_bearer_header

NEW_PASSWORD = "staple lantern river"
REDIRECT_URI = "minuta://oauth"
CODE_VERIFIER = "v" * 43


@contextmanager
def run_smtp_server(implicit_tls_context=None, **smtp_options):
    """Yield the port of an SMTP server on loopback and the list of the messages it receives."""
    messages = []
    startup = start_operator_server(0, messages.append, implicit_tls_context, **smtp_options)
    with run_server(startup) as port:
        yield port, messages


def get_reset_url(message):
    return re.search(r"http\S+", message.get_content())[0]


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_password_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    fields = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/account/password", json=fields)


def get_account(client, access_token):
    return client.get("/account", headers=build_bearer_header(access_token))


def build_authorization_path(**overrides):
    parameters = {
        "response_type": "code",
        "client_id": "minuta-app",
        "redirect_uri": REDIRECT_URI,
        "state": "client-state",
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
        **overrides,
    }
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return f"/oauth/authorize?{query}"


def submit_sign_in_form(client, email, **overrides):
    path = build_authorization_path()
    csrf_token = select_element(client.get(path), "[name=csrf_token]")["value"]
    form = {"csrf_token": csrf_token, "email": email, "password": PASSWORD, **overrides}
    return client.post(path, data=form)


def exchange_code(client, code, **overrides):
    form = {
        "grant_type": "authorization_code",
        "client_id": "minuta-app",
        "redirect_uri": REDIRECT_URI,
        "code": code,
        "code_verifier": CODE_VERIFIER,
        **overrides,
    }
    return client.post("/oauth/token", data=form)


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def select_element(response, selector):
    return BeautifulSoup(response.text, "html.parser").select_one(selector)
