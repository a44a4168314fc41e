"""Settings, read from environment variables. docs/configuration.md describes each one."""

from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from typing import cast

from environs import Env, ValidationError, validate
from flask import current_app
from limits import parse_many

MIN_SECRET_LENGTH = 32


@dataclass(frozen=True, kw_only=True)
class Settings:
    database_url: str = field(repr=False)
    redis_url: str = field(repr=False)
    redis_key_prefix: str
    secret_key: str = field(repr=False)
    audio_directory: Path
    public_url: str
    allowed_origins: list[str]
    trusted_proxy_count: int

    login_rate_limit: str
    login_attempt_rate_limit: str
    login_address_rate_limit: str
    register_rate_limit: str
    password_reset_rate_limit: str
    assistant_rate_limit: str
    mailbox_rate_limit: str

    oauth_redirect_uris: list[str]
    smtp_url: str = field(repr=False)
    mail_from: str

    mailbox_encryption_key: str = field(repr=False)
    allowed_private_mail_hosts: list[str]

    model_directory: Path | None
    whisper_model: str
    voice_whisper_model: str

    chromium_path: str | None
    jitsi_hosts: list[str]
    max_bots_per_user: int


def load_settings() -> Settings:
    """Read the environment, raising one EnvValidationError that names every invalid variable."""
    env = Env(eager=False)
    secret_length = validate.Length(min=MIN_SECRET_LENGTH)
    smtp_url_format = validate.URL(schemes={"smtp", "smtps"}, require_tld=False)
    read_rate_limit = partial(env.str, validate=_validate_rate_limit)
    settings = Settings(
        database_url=env.str("DATABASE_URL"),
        redis_url=env.str("REDIS_URL"),
        redis_key_prefix=env.str("REDIS_KEY_PREFIX", "minuta"),
        secret_key=env.str("SECRET_KEY", validate=secret_length),
        audio_directory=env.path("AUDIO_DIRECTORY"),
        public_url=env.str("PUBLIC_URL", validate=validate.URL(require_tld=False)),
        allowed_origins=env.list("ALLOWED_ORIGINS", []),
        trusted_proxy_count=env.int("TRUSTED_PROXY_COUNT", 0),
        login_rate_limit=read_rate_limit("LOGIN_RATE_LIMIT", "10 per 15 minutes"),
        login_attempt_rate_limit=read_rate_limit("LOGIN_ATTEMPT_RATE_LIMIT", "30 per minute"),
        login_address_rate_limit=read_rate_limit("LOGIN_ADDRESS_RATE_LIMIT", "100 per 15 minutes"),
        register_rate_limit=read_rate_limit("REGISTER_RATE_LIMIT", "30 per hour"),
        password_reset_rate_limit=read_rate_limit("PASSWORD_RESET_RATE_LIMIT", "5 per hour"),
        assistant_rate_limit=read_rate_limit("ASSISTANT_RATE_LIMIT", "120 per minute"),
        mailbox_rate_limit=read_rate_limit("MAILBOX_RATE_LIMIT", "20 per minute"),
        oauth_redirect_uris=env.list("OAUTH_REDIRECT_URIS", ["minuta://oauth"]),
        smtp_url=env.str("SMTP_URL", validate=smtp_url_format),
        mail_from=env.str("MAIL_FROM"),
        mailbox_encryption_key=env.str("MAILBOX_ENCRYPTION_KEY", validate=secret_length),
        allowed_private_mail_hosts=env.list("ALLOWED_PRIVATE_MAIL_HOSTS", []),
        model_directory=env.path("MODEL_DIRECTORY", None),
        whisper_model=env.str("WHISPER_MODEL", "small"),
        voice_whisper_model=env.str("VOICE_WHISPER_MODEL", "base"),
        chromium_path=env.str("CHROMIUM_PATH", None),
        jitsi_hosts=env.list("JITSI_HOSTS", ["meet.jit.si"]),
        max_bots_per_user=env.int("MAX_BOTS_PER_USER", 3),
    )
    env.seal()
    return settings


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def _validate_rate_limit(text: str) -> None:
    # Flask-Limiter only logs a limit that it cannot parse, and then applies none.
    try:
        parse_many(text)
    except ValueError as error:
        raise ValidationError('Not a rate limit such as "10 per 15 minutes".') from error
