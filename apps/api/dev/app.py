"""Creates the application with development settings and stand-ins."""

from flask import Flask

from dev.call_room.platform import create_dev_call_platforms
from dev.environment import load_dev_settings
from dev.mail.tls import create_dev_tls_context
from dev.speech.engine import create_dev_speech_engine
from minuta.adapters import Adapters
from minuta.app import create_app


def create_dev_app() -> Flask:
    settings = load_dev_settings()
    adapters = Adapters(
        speech_engine=create_dev_speech_engine(settings),
        call_platforms=create_dev_call_platforms(settings),
        mail_tls_context=create_dev_tls_context(),
    )
    return create_app(settings, adapters)
