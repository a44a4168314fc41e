"""Development defaults for the settings that production requires."""

import os
from pathlib import Path

from dotenv import load_dotenv

from minuta.config import Settings, load_settings

API_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = API_DIRECTORY / ".data"
ENV_FILE = API_DIRECTORY.parents[1] / ".env"

DEFAULT_VARIABLES = {
    "API_HOST": "127.0.0.1",
    "API_PORT": "8000",
    "DATABASE_URL": "postgresql:///minuta_dev",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "REDIS_KEY_PREFIX": "minuta_dev",
    "SECRET_KEY": "development-secret-key-not-for-production",
    "MAILBOX_ENCRYPTION_KEY": "development-mailbox-key-not-for-production",
    "AUDIO_DIRECTORY": str(DATA_DIRECTORY / "audio"),
    "ALLOWED_ORIGINS": "http://localhost:8082,http://127.0.0.1:8082",
    "OAUTH_REDIRECT_URIS": "minuta://oauth,http://localhost:8082/oauth",
    # A phone reaches the hosted login at a LAN address, where Authlib would require HTTPS.
    "AUTHLIB_INSECURE_TRANSPORT": "1",
    "ALLOWED_PRIVATE_MAIL_HOSTS": "localhost",
    "SMTP_URL": "smtp://127.0.0.1:8025",
    "MAIL_FROM": "Minuta <no-reply@minuta.example>",
}


def load_dev_settings() -> Settings:
    """Fill os.environ from .env and then from DEFAULT_VARIABLES, and read the settings."""
    load_dotenv(ENV_FILE)
    for name, value in DEFAULT_VARIABLES.items():
        os.environ.setdefault(name, value)
    os.environ.setdefault("PUBLIC_URL", f"http://{get_api_address()}")
    return load_settings()


def get_api_address() -> str:
    return f"{os.environ['API_HOST']}:{os.environ['API_PORT']}"
