from pathlib import Path

import pytest
from flask import Flask, redirect, request
from werkzeug.serving import make_server

from minuta.bot.browser import launch_browser
from tests.support.bot import serve_in_thread


@pytest.fixture(scope="module")
def chromium_path(app):
    return app.config["SETTINGS"].chromium_path


@pytest.fixture(scope="module")
def browser_context(chromium_path):
    with launch_browser(chromium_path) as browser:
        yield browser.new_context()


@pytest.fixture
def page(browser_context):
    with browser_context.new_page() as new_page:
        yield new_page


@pytest.fixture(scope="module")
def requested_urls():
    return []


@pytest.fixture(scope="module")
def pages_url(requested_urls):
    """The URL of a loopback server for pages/ and for /redirect?url=."""
    app = Flask(__name__, static_folder=Path(__file__).parent / "pages", static_url_path="")
    app.before_request(lambda: requested_urls.append(request.url))
    app.add_url_rule("/redirect", "redirect", lambda: redirect(request.args["url"]))
    with serve_in_thread(make_server("127.0.0.1", 0, app, threaded=True)) as url:
        yield url
