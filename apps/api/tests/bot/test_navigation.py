"""The platform is at 127.0.0.1. "localhost" is another host name of the same test server."""

import pytest

from dev.processes import wait_until
from minuta.bot.errors import BotFailure
from minuta.bot.page import ChromiumCallPage
from minuta.bot.platform import JoinTarget
from minuta.bot.platforms import Teams


class TeamsWithLocalSignIn(Teams):
    sign_in_hosts = ("localhost",)


@pytest.fixture
def foreign_url(pages_url):
    return f"{pages_url.replace('127.0.0.1', 'localhost')}/teams.html"


@pytest.fixture
def open_url(page, tmp_path):
    def open_call_page(url, platform_class=Teams):
        target = JoinTarget(platform_class(), url, "Minuta")
        call_page = ChromiumCallPage(page, target, tmp_path / "call.webm")
        call_page.open_join_url()
        return call_page

    return open_call_page


def test_redirect_within_the_platform_is_followed(open_url, page, pages_url):
    open_url(f"{pages_url}/redirect?url=/teams.html")

    assert page.url == f"{pages_url}/teams.html"


def test_redirect_to_another_host_sends_no_request(
    open_url, pages_url, foreign_url, requested_urls
):
    open_url(f"{pages_url}/redirect?url={foreign_url}")

    assert foreign_url not in requested_urls


def test_redirect_to_a_sign_in_host_is_reported(open_url, pages_url, foreign_url):
    call_page = open_url(f"{pages_url}/redirect?url={foreign_url}", TeamsWithLocalSignIn)

    assert call_page.read_snapshot().refusal is BotFailure.SIGN_IN_REQUIRED


def test_script_navigation_to_another_host_ends_the_attempt(open_url, page, pages_url, foreign_url):
    call_page = open_url(f"{pages_url}/teams.html")

    page.evaluate("(url) => location.assign(url)", foreign_url)

    assert wait_until(lambda: call_page.read_snapshot().refusal) is BotFailure.BLOCKED
