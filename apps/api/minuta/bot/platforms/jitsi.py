import json
import re
from collections.abc import Sequence
from urllib.parse import SplitResult, quote, unquote, urlencode

from minuta.bot.errors import BotFailure
from minuta.bot.platform import CallPlatform, PageLayout, build_https_url

# An optional tenant and the room. A room with a dot would be served as a static file.
PATH_PATTERN = re.compile(r"((?:/\w[\w.-]*)?/[\w ()+,!-]+)/?")
CONFIG_OVERRIDES = {
    "config.startWithAudioMuted": True,
    "config.startWithVideoMuted": True,
    "config.p2p.enabled": False,
}


class Jitsi(CallPlatform):
    layout = PageLayout(
        name_input_selector='input[placeholder^="Enter your name"]',
        join_buttons=["Join meeting", "Ask to Join"],
        in_call_expression="window.APP?.conference?.isJoined?.()",
        participant_count_expression="window.APP.conference.membersCount",
        chat_selector="#chatconversation, .chatmessage",
        lobby_messages=["Asking to join meeting", "Waiting for a moderator"],
        end_messages=[
            "kicked you out of the meeting",
            "You were kicked out of the meeting",
            "The meeting has been terminated",
        ],
        refusal_messages={"Your join request was rejected by a moderator": BotFailure.DENIED},
    )

    def __init__(self, hostnames: Sequence[str]) -> None:
        self._hostnames = {hostname.strip().lower() for hostname in hostnames}

    def has_host(self, hostname: str) -> bool:
        return hostname in self._hostnames

    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        match = PATH_PATTERN.fullmatch(unquote(link.path))
        if match is None:
            return None
        # A fragment overrides the deployment's configuration, so the link's own is dropped.
        overrides = {"userInfo.displayName": bot_name, **CONFIG_OVERRIDES}
        fragment = urlencode(
            {name: json.dumps(value) for name, value in overrides.items()}, quote_via=quote
        )
        return build_https_url(link.hostname or "", quote(match[1]), "lang=en", fragment)
