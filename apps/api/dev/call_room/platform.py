"""The CallPlatform of the local call room."""

import os
from urllib.parse import SplitResult

from minuta.bot.errors import BotFailure
from minuta.bot.platform import CallPlatform, PageLayout
from minuta.bot.platforms import create_call_platforms
from minuta.config import Settings

# The API accepts only https links. This one is never opened: the adapter maps it to ROOM_HOST.
LINK_HOST = "call-room.localhost"
ROOM_LINK = f"https://{LINK_HOST}/guest"
ROOM_HOST = "127.0.0.1"
DEFAULT_ROOM_PORT = 8090


class LocalCallRoom(CallPlatform):
    layout = PageLayout(
        name_input_selector="#name",
        join_buttons=["Ask to join"],
        in_call_expression="document.body.dataset.state === 'admitted'",
        participant_count_expression="document.querySelector('#participant-count').value",
        chat_selector="[role=log]",
        lobby_messages=["Waiting for the host"],
        end_messages=["The host removed you", "The host ended the call"],
        refusal_messages={"The host denied your request": BotFailure.DENIED},
    )

    def __init__(self, port: int) -> None:
        self._port = port

    def has_host(self, hostname: str) -> bool:
        return hostname == LINK_HOST

    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        return f"http://{ROOM_HOST}:{self._port}/guest" if link.path == "/guest" else None


def get_room_port() -> int:
    return int(os.environ.get("DEV_CALL_ROOM_PORT", DEFAULT_ROOM_PORT))


def create_dev_call_platforms(settings: Settings) -> list[CallPlatform]:
    return [*create_call_platforms(settings.jitsi_hosts), LocalCallRoom(get_room_port())]
