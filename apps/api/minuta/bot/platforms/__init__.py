"""One adapter per call platform. None is verified against its live service: see docs/bot.md."""

from collections.abc import Sequence

from minuta.bot.platform import CallPlatform
from minuta.bot.platforms.google_meet import GoogleMeet
from minuta.bot.platforms.jitsi import Jitsi
from minuta.bot.platforms.teams import Teams
from minuta.bot.platforms.zoom import Zoom


def create_call_platforms(jitsi_hosts: Sequence[str]) -> list[CallPlatform]:
    return [GoogleMeet(), Teams(), Zoom(), Jitsi(jitsi_hosts)]
