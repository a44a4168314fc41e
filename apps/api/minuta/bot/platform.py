"""The interface of a call platform, and the resolution of a user's link to a join URL."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import ClassVar
from urllib.parse import SplitResult, parse_qsl, quote, urlencode, urlsplit, urlunsplit

from minuta.bot.errors import BotFailure, CallLinkError


@dataclass(frozen=True, kw_only=True)
class PageLayout:
    """Describes a platform's English web client. Buttons are listed by accessible name."""

    name_input_selector: str
    join_buttons: Sequence[str]
    # Clicked whenever they are visible, before and after admission.
    prompt_buttons: Sequence[str] = ()
    # The iframe that holds the client, on pages that have one.
    frame_selector: str | None = None

    # JavaScript expressions. The participant count includes the bot.
    in_call_expression: str
    participant_count_expression: str

    # Text inside these elements, or inside role="log", is never matched against the messages.
    chat_selector: str
    lobby_messages: Sequence[str]
    end_messages: Sequence[str]
    # For a client that shows an end message on top of the call. No other text is read in a call.
    end_dialog_selector: str | None = None
    refusal_messages: Mapping[str, BotFailure]


class CallPlatform(ABC):
    layout: ClassVar[PageLayout]
    # A navigation to one of these hosts means that the call admits no guests.
    sign_in_hosts: ClassVar[Sequence[str]] = ()

    @abstractmethod
    def has_host(self, hostname: str) -> bool:
        """Return whether hostname, in lower case, belongs to this platform."""

    @abstractmethod
    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        """Build the URL from the meeting id in link, or return None when link has no valid id.

        has_host has accepted link.hostname.
        """


@dataclass(frozen=True)
class JoinTarget:
    platform: CallPlatform
    url: str
    bot_name: str

    def check_navigation(self, url: str) -> BotFailure | None:
        """Return None when the tab may navigate to url, or else the failure that ends the bot."""
        destination, start = urlsplit(url), urlsplit(self.url)
        if (destination.scheme, destination.netloc) == (start.scheme, start.netloc):
            return None
        hostname = destination.hostname or ""
        is_default_https = destination.scheme == "https" and destination.port is None
        if is_default_https and self.platform.has_host(hostname):
            return None
        if hostname in self.platform.sign_in_hosts:
            return BotFailure.SIGN_IN_REQUIRED
        return BotFailure.BLOCKED


def parse_https_link(call_url: str) -> SplitResult | None:
    """Return the parts of call_url, or None unless it is an https URL with a host."""
    try:
        link = urlsplit(call_url)
    except ValueError:
        return None
    return link if link.scheme == "https" and link.hostname else None


def resolve_join_target(
    platforms: Sequence[CallPlatform], call_url: str, bot_name: str
) -> JoinTarget:
    """Return what the browser opens for call_url, or raise CallLinkError."""
    link = parse_https_link(call_url)
    if link is None:
        raise CallLinkError(BotFailure.INVALID_LINK)
    for platform in platforms:
        if platform.has_host(link.hostname or ""):
            url = platform.build_join_url(link, bot_name)
            if url is None:
                raise CallLinkError(BotFailure.INVALID_LINK)
            return JoinTarget(platform, url, bot_name)
    raise CallLinkError(BotFailure.UNSUPPORTED_PLATFORM)


def is_in_domain(hostname: str, domain: str) -> bool:
    return hostname == domain or hostname.endswith(f".{domain}")


def filter_query(query: str, parameter_name: str) -> str:
    """Return query, encoded again, without any parameter other than parameter_name."""
    parameters = {name: value for name, value in parse_qsl(query) if name == parameter_name}
    return urlencode(parameters, quote_via=quote)


def build_https_url(hostname: str, path: str, query: str = "", fragment: str = "") -> str:
    return urlunsplit(("https", hostname, path, query, fragment))
