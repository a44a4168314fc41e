"""The hosted login and the password reset in Chromium, against real server processes."""

import pytest
import requests
from playwright.sync_api import expect

from dev.processes import wait_until
from minuta.bot.browser import launch_browser
from tests.support.accounts import (
    NEW_PASSWORD,
    REDIRECT_URI,
    build_authorization_path,
    exchange_code,
    get_reset_url,
    parse_query,
    post_login,
    run_smtp_server,
)
from tests.support.api_client import PASSWORD

pytestmark = pytest.mark.system


@pytest.fixture
def page(app):
    with launch_browser(app.config["SETTINGS"].chromium_path) as browser:
        yield browser.new_page(viewport={"width": 360, "height": 640}, locale="es-MX")


@pytest.fixture
def reset_url(sandbox, client):
    with run_smtp_server() as (port, messages):
        variables = {
            "SMTP_URL": f"smtp://127.0.0.1:{port}",
            # The shared queue holds the jobs that other tests left behind.
            "REDIS_KEY_PREFIX": f"{sandbox.variables['REDIS_KEY_PREFIX']}:reset",
        }
        with (
            sandbox.run_api(**variables) as api,
            sandbox.run_worker("mail", PUBLIC_URL=api.url, **variables),
        ):
            requests.post(f"{api.url}/auth/password-reset", json={"email": client.email})
            wait_until(lambda: messages)
            yield get_reset_url(messages[0])


def test_hosted_login_hands_the_app_a_valid_code(api_url, anonymous_client, client, page):
    page.goto(api_url + build_authorization_path())
    page.get_by_label("Correo electrónico").fill(client.email)
    page.get_by_label("Contraseña").fill(PASSWORD)

    with page.expect_request(lambda request: request.url.startswith(REDIRECT_URI)) as redirect:
        page.get_by_role("button", name="Iniciar sesión").click()

    code = parse_query(redirect.value.url)["code"]
    assert exchange_code(anonymous_client, code).status_code == 200


def test_mailed_link_resets_the_password(reset_url, anonymous_client, client, page):
    page.goto(reset_url)
    page.get_by_label("New password", exact=True).fill(NEW_PASSWORD)
    page.get_by_label("Repeat the new password").fill(NEW_PASSWORD)

    page.get_by_role("button", name="Save password").click()

    expect(page.get_by_role("heading")).to_have_text("Password changed")
    assert post_login(anonymous_client, client.email, NEW_PASSWORD).status_code == 200
