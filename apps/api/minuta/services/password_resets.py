"""Password reset by a single-use link."""

import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import make_msgid
from secrets import token_urlsafe
from urllib.parse import urlsplit

from minuta.adapters import get_adapters
from minuta.clock import get_current_time
from minuta.config import get_settings
from minuta.extensions import db
from minuta.mail.operator_smtp import send_operator_email
from minuta.models.single_use_token import PasswordResetToken
from minuta.models.user import User
from minuta.services.accounts import find_user_by_email, replace_password
from minuta.services.job_queue import enqueue_job
from minuta.services.single_use_tokens import find_token, redeem_token, save_token
from minuta.services.transactions import begin_write
from minuta.translations import load_translations

RESET_LINK_LIFETIME = timedelta(minutes=30)

logger = logging.getLogger(__name__)


class InvalidResetTokenError(Exception):
    """The token is unknown, expired or used."""


def request_reset(email: str) -> None:
    # Only the job looks the address up, so the response time cannot reveal an account.
    enqueue_job("mail.send_password_reset", email)


def send_reset_link(email: str) -> None:
    user = find_user_by_email(email)
    if user is None:
        return
    secret = token_urlsafe()
    save_token(PasswordResetToken(user_id=user.id), secret, RESET_LINK_LIFETIME)
    message = _build_message(user, secret)
    try:
        send_operator_email(message, get_settings().smtp_url, get_adapters().mail_tls_context)
    except OSError as error:
        # The text of an SMTP error can hold the recipient's address.
        logger.error("SMTP_URL failed with %s for user_id=%s", type(error).__name__, user.id)


def get_reset_user(secret: str) -> User:
    """Return the user of the token without using it up, because mail scanners open links."""
    token = find_token(PasswordResetToken, secret)
    if token is None:
        raise InvalidResetTokenError
    return db.session.get_one(User, token.user_id)


def reset_password(secret: str, password: str) -> None:
    with begin_write(get_reset_user(secret).id) as transaction:
        # A concurrent request may have used the token while this one waited for the lock.
        if redeem_token(PasswordResetToken, secret) is None:
            raise InvalidResetTokenError
        replace_password(transaction, password)


def _build_message(user: User, secret: str) -> EmailMessage:
    settings = get_settings()
    texts = load_translations(user.locale)["reset_email"]
    url = f"{settings.public_url.rstrip('/')}/auth/password-reset/{secret}?ui_locales={user.locale}"
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = user.email
    message["Subject"] = texts["subject"]
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    lifetime_minutes = RESET_LINK_LIFETIME // timedelta(minutes=1)
    message.set_content(texts["body"].format(url=url, minutes=lifetime_minutes))
    return message
