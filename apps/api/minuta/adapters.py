"""The replaceable parts that an entry point hands to create_app."""

import ssl
from collections.abc import Sequence
from dataclasses import dataclass
from typing import cast

from flask import current_app

from minuta.bot.platform import CallPlatform
from minuta.speech.engine import SpeechEngine


@dataclass(frozen=True)
class Adapters:
    speech_engine: SpeechEngine
    call_platforms: Sequence[CallPlatform]
    # Verifies the certificates of IMAP and SMTP servers.
    mail_tls_context: ssl.SSLContext


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
