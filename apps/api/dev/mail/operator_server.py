"""A stand-in for the operator's SMTP server, which SMTP_URL names."""

from asyncio import Server, get_running_loop
from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage
from ssl import SSLContext
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mail.tls import MAIL_HOST

MessageCallback = Callable[[EmailMessage], None]


class CallbackHandler:
    def __init__(self, on_message: MessageCallback) -> None:
        self._on_message = on_message

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self._on_message(message_from_bytes(content, policy=policy.default))
        return "250 OK"


async def start_operator_server(
    port: int,
    on_message: MessageCallback,
    implicit_tls_context: SSLContext | None = None,
    **smtp_options: Any,
) -> Server:
    """Listen on loopback. smtp_options are those of aiosmtpd.smtp.SMTP."""

    def create_protocol() -> SMTP:
        return SMTP(CallbackHandler(on_message), hostname=MAIL_HOST, **smtp_options)

    loop = get_running_loop()
    return await loop.create_server(create_protocol, "127.0.0.1", port, ssl=implicit_tls_context)
