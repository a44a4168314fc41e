import pytest

from minuta.parsing.call_links import find_call_url


@pytest.mark.parametrize(
    "url",
    [
        "https://meet.google.com/abc-defg-hij",
        "https://us02web.zoom.us/j/12345678901?pwd=abc.1",
        "https://teams.microsoft.com/l/meetup-join/19%3ameeting_abc/0?context=%7b%7d",
        "https://alder.webex.com/alder/j.php?MTID=m123",
        "https://meet.jit.si/AlderRenewal",
    ],
)
def test_call_url_is_found_among_other_links(url):
    assert find_call_url(f"Agenda: https://alder.example/agenda (join at {url}).") == url


@pytest.mark.parametrize(
    "text",
    [
        "https://zoom.us/download",
        "https://notzoom.us/j/123",
        "https://meet.google.com.alder.example/abc-defg-hij",
        "http://meet.jit.si/AlderRenewal",
    ],
)
def test_other_links_are_not_call_urls(text):
    assert find_call_url(text) is None
