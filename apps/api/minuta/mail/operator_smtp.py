"""Sends the service's own mail through the operator's SMTP server."""

import smtplib
import ssl
from email.message import EmailMessage
from urllib.parse import SplitResult, unquote, urlsplit

TIMEOUT_SECONDS = 30
SUBMISSION_PORT = 587


def send_operator_email(message: EmailMessage, smtp_url: str, tls_context: ssl.SSLContext) -> None:
    """Send message. Credentials in smtp_url are sent only over verified TLS."""
    url = urlsplit(smtp_url)
    with _open_connection(url, tls_context) as connection:
        if url.username:
            if url.scheme == "smtp":
                connection.starttls(context=tls_context)
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(message)


def _open_connection(url: SplitResult, tls_context: ssl.SSLContext) -> smtplib.SMTP:
    if url.scheme not in {"smtp", "smtps"} or not url.hostname:
        raise ValueError("SMTP_URL must start with smtp:// or smtps:// and name a host")
    if url.scheme == "smtps":
        port = url.port or smtplib.SMTP_SSL_PORT
        return smtplib.SMTP_SSL(url.hostname, port, timeout=TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(url.hostname, url.port or SUBMISSION_PORT, timeout=TIMEOUT_SECONDS)
