"""Runs each adapter in Chromium against its imitation in pages/, on loopback."""

import pytest

from dev.processes import wait_until
from minuta.bot.errors import BotFailure, BrowserError
from minuta.bot.page import ChromiumCallPage
from minuta.bot.platform import JoinTarget
from minuta.bot.platforms import GoogleMeet, Jitsi, Teams, Zoom
from minuta.bot.state_machine import PageSnapshot, PageState
from tests.support.bot import ALONE, ENDED, LOBBY, WITH_OTHERS

BOT_NAME = "Minuta recording for Marta Silva"
PLATFORMS = {"google_meet": GoogleMeet(), "teams": Teams(), "zoom": Zoom(), "jitsi": Jitsi([])}


@pytest.fixture
def open_client(page, pages_url, tmp_path):
    def open_platform_page(platform_name, screen_id=None, page_name=None):
        url = f"{pages_url}/{page_name or platform_name}.html"
        target = JoinTarget(PLATFORMS[platform_name], url, BOT_NAME)
        call_page = ChromiumCallPage(page, target, tmp_path / "call.webm")
        call_page.open_join_url()
        if screen_id:
            page.evaluate("(screenId) => showScreen(screenId)", screen_id)
        return call_page

    return open_platform_page


def enter_lobby(call_page):
    def poll_page():
        call_page.accept_prompts()
        call_page.submit_join_form()
        return call_page.read_snapshot() == LOBBY

    wait_until(poll_page)


@pytest.mark.parametrize("platform_name", PLATFORMS)
def test_bot_asks_to_join_under_its_name(open_client, page, platform_name):
    enter_lobby(open_client(platform_name))

    assert page.evaluate("submittedName") == BOT_NAME


def test_zoom_client_is_found_inside_its_iframe(open_client, page):
    enter_lobby(open_client("zoom", page_name="zoom_frame"))

    assert page.frames[1].evaluate("submittedName") == BOT_NAME


def test_bot_does_not_join_without_a_name_field(open_client, page):
    call_page = open_client("teams", "form")
    page.locator("input").evaluate("(input) => input.remove()")

    call_page.submit_join_form()

    assert call_page.read_snapshot().state is PageState.UNKNOWN


def test_zoom_audio_prompt_is_accepted_after_admission(open_client):
    call_page = open_client("zoom", "audio")

    call_page.accept_prompts()

    assert call_page.read_snapshot() == WITH_OTHERS


@pytest.mark.parametrize("platform_name", PLATFORMS)
@pytest.mark.parametrize(
    ("screen_id", "expected_snapshot"),
    [("alone", ALONE), ("call", WITH_OTHERS), ("removed", ENDED), ("ended", ENDED)],
)
def test_screen_is_recognized(open_client, platform_name, screen_id, expected_snapshot):
    assert open_client(platform_name, screen_id).read_snapshot() == expected_snapshot


@pytest.mark.parametrize(
    ("platform_name", "refusal"),
    [
        ("google_meet", BotFailure.DENIED),
        ("google_meet", BotFailure.NEVER_ADMITTED),
        ("google_meet", BotFailure.INVALID_LINK),
        ("google_meet", BotFailure.BLOCKED),
        ("teams", BotFailure.DENIED),
        ("teams", BotFailure.SIGN_IN_REQUIRED),
        ("teams", BotFailure.BLOCKED),
        ("zoom", BotFailure.BLOCKED),
        ("zoom", BotFailure.SIGN_IN_REQUIRED),
        ("zoom", BotFailure.INVALID_LINK),
        ("jitsi", BotFailure.DENIED),
    ],
)
def test_refusal_screen_gives_its_reason(open_client, platform_name, refusal):
    call_page = open_client(platform_name, screen_id=refusal.name.lower())

    assert call_page.read_snapshot() == PageSnapshot(PageState.ENDED, refusal=refusal)


@pytest.mark.parametrize("platform_name", PLATFORMS)
@pytest.mark.parametrize(
    ("screen_id", "expected_snapshot"), [("lobby", LOBBY), ("call", WITH_OTHERS)]
)
def test_chat_text_is_ignored(open_client, page, platform_name, screen_id, expected_snapshot):
    call_page = open_client(platform_name, screen_id)
    layout = PLATFORMS[platform_name].layout
    chat_text = " ".join([*layout.end_messages, *layout.refusal_messages])

    page.locator("aside").evaluate("(chat, text) => chat.append(text)", chat_text)

    assert call_page.read_snapshot() == expected_snapshot


def test_chat_preview_outside_the_chat_panel_does_not_end_a_call(open_client, page):
    call_page = open_client("teams", "call")

    page.evaluate("document.body.append('Ana: my other call ended')")

    assert call_page.read_snapshot() == WITH_OTHERS


def test_hidden_message_is_ignored(open_client, page):
    call_page = open_client("teams", "lobby")

    page.evaluate("document.body.insertAdjacentHTML('beforeend', '<p hidden>Meeting ended</p>')")

    assert call_page.read_snapshot() == LOBBY


def test_wait_raises_browser_error_when_the_page_is_closed(open_client, page):
    call_page = open_client("teams")

    page.close()

    with pytest.raises(BrowserError):
        call_page.wait_seconds(1)
