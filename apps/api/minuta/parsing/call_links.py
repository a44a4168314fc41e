"""Links to online calls in free text."""

import re

URL = re.compile(r"""https://[^\s<>"'\[\]]+""", re.IGNORECASE)
CALL_URL = re.compile(
    r"""https://(?:[a-z0-9-]+\.)*(?:
        meet\.google\.com/(?:[a-z]{3}-|lookup/)
        | zoom(?:gov)?\.(?:us|com)/(?:j|my|w|wc)/
        | teams\.(?:microsoft\.com|microsoft\.us|live\.com|cloud\.microsoft)/(?:l/meetup-join|meet)/
        | webex\.com/(?:meet/|join/|[\w-]+/j\.php)
        | (?:meet\.jit\.si|8x8\.vc|whereby\.com|meet\.goto\.com|gotomeeting\.com/join)/
    ).""",
    re.IGNORECASE | re.VERBOSE,
)


def find_urls(text: str) -> list[str]:
    """Return the https URLs in text, without the punctuation that follows them."""
    return [url.rstrip(".,;:!?)") for url in URL.findall(text)]


def find_call_url(text: str) -> str | None:
    """Return the first URL in text that joins a call on a known platform."""
    return next((url for url in find_urls(text) if CALL_URL.match(url)), None)
