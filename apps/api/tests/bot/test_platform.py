"""These tests only parse links. None is opened."""

import json
from contextlib import suppress
from urllib.parse import parse_qsl, urlsplit

import pytest
from hypothesis import given
from hypothesis import strategies as st

from minuta.bot.errors import BotFailure, CallLinkError
from minuta.bot.platform import resolve_join_target
from minuta.bot.platforms import create_call_platforms

BOT_NAME = "Minuta gravando para João"
MEET_URL = "https://meet.google.com/abc-defg-hij?hl=en"
ZOOM_URL = "https://app.zoom.us/wc/1234567890/join"
TEAMS_URL = "https://teams.microsoft.com/l/meetup-join/19%3Ameeting_Ab1%40thread.v2/0"


def resolve_link(call_url):
    return resolve_join_target(create_call_platforms(["jitsi.example"]), call_url, BOT_NAME)


def get_link_failure(call_url):
    with pytest.raises(CallLinkError) as raised:
        resolve_link(call_url)
    return raised.value.failure


@pytest.mark.parametrize(
    ("call_url", "expected_url"),
    [
        ("https://meet.google.com/abc-defg-hij?authuser=1&hl=pt", MEET_URL),
        ("HTTPS://Meet.Google.com/ABCDEFGHIJ/", MEET_URL),
        ("https://ana:secret@meet.google.com:8443/abc-defg-hij#top", MEET_URL),
        ("https://us02web.zoom.us/j/1234567890?pwd=aB.1&from=addon", f"{ZOOM_URL}?pwd=aB.1"),
        ("https://zoom.com/wc/join/1234567890", ZOOM_URL),
        (ZOOM_URL, ZOOM_URL),
        ("https://agency.zoomgov.com/j/123456789", "https://app.zoomgov.com/wc/123456789/join"),
        (f"{TEAMS_URL}?context=%7b%7d&anon=false", f"{TEAMS_URL}?context=%7B%7D"),
        ("https://teams.microsoft.com/l/meetup-join/19:meeting_Ab1@thread.v2/0", TEAMS_URL),
        ("https://teams.live.com/meet/931?p=aB1&x=1", "https://teams.live.com/meet/931?p=aB1"),
    ],
)
def test_join_url_holds_only_the_meeting_id_and_passcode(call_url, expected_url):
    assert resolve_link(call_url).url == expected_url


@pytest.mark.parametrize("path", ["/PricingCall", "/alder/pricing-call", "/reuni%C3%A3o"])
def test_jitsi_url_keeps_the_tenant_and_room(path):
    assert urlsplit(resolve_link(f"https://jitsi.example{path}").url).path == path


def test_jitsi_fragment_is_replaced():
    url = resolve_link("https://jitsi.example/room#config.startWithAudioMuted=false&a=1").url

    assert {name: json.loads(value) for name, value in parse_qsl(urlsplit(url).fragment)} == {
        "userInfo.displayName": BOT_NAME,
        "config.startWithAudioMuted": True,
        "config.startWithVideoMuted": True,
        "config.p2p.enabled": False,
    }


@pytest.mark.parametrize(
    "call_url",
    [
        "https://calls.example/room",
        "https://other.jitsi.example/room",
        "https://meet.google.com.calls.example/abc-defg-hij",
        "https://zoom.us@calls.example/j/1234567890",
    ],
)
def test_link_on_another_host_is_unsupported(call_url):
    assert get_link_failure(call_url) is BotFailure.UNSUPPORTED_PLATFORM


@pytest.mark.parametrize(
    "call_url",
    [
        "https://meet.google.com/new",
        "https://zoom.us/j/123",
        "https://teams.microsoft.com/l/chat/0/0",
        "https://jitsi.example/",
        "https://jitsi.example/%2E%2E/room",
        "https://jitsi.example/static/close.html",
        "https://[",
    ],
)
def test_link_without_a_meeting_id_is_invalid(call_url):
    assert get_link_failure(call_url) is BotFailure.INVALID_LINK


@given(
    call_url=st.sampled_from([MEET_URL, ZOOM_URL, TEAMS_URL, "https://jitsi.example/room"]),
    index=st.integers(min_value=0, max_value=80),
    insertion=st.text("/\\@:.?#%[]2a\t é", max_size=6),
)
def test_altered_link_is_refused_or_keeps_its_origin(call_url, index, insertion):
    with suppress(CallLinkError):
        target = resolve_link(call_url[:index] + insertion + call_url[index:])

        assert urlsplit(target.url)[:2] == urlsplit(call_url)[:2]


@pytest.mark.parametrize(
    ("url", "expected_failure"),
    [
        ("https://teams.microsoft.com/light-meetings/launch", None),
        ("https://teams.cloud.microsoft/v2/", None),
        ("https://login.microsoftonline.com/common", BotFailure.SIGN_IN_REQUIRED),
        ("http://teams.microsoft.com/", BotFailure.BLOCKED),
        ("https://teams.microsoft.com:8443/", BotFailure.BLOCKED),
        ("https://calls.example/", BotFailure.BLOCKED),
    ],
)
def test_navigation_is_allowed_only_to_the_platform_hosts(url, expected_failure):
    assert resolve_link(TEAMS_URL).check_navigation(url) is expected_failure
