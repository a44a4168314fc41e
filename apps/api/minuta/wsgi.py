"""Production entry point of the API: gunicorn --worker-class gevent minuta.wsgi:app."""

import ssl

from minuta.adapters import Adapters
from minuta.app import create_app
from minuta.bot.platforms import create_call_platforms
from minuta.config import load_settings
from minuta.logs import configure_logging
from minuta.speech.production import create_speech_engine

configure_logging()
settings = load_settings()
adapters = Adapters(
    speech_engine=create_speech_engine(
        settings.model_directory, settings.whisper_model, settings.voice_whisper_model
    ),
    call_platforms=create_call_platforms(settings.jitsi_hosts),
    mail_tls_context=ssl.create_default_context(),
)
app = create_app(settings, adapters)
