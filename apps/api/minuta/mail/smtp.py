"""Sends mail through a user's own SMTP server."""

import re
from base64 import b64encode
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import EmailPolicy
from email.utils import formatdate, make_msgid
from functools import partial
from smtplib import SMTP, SMTP_SSL, SMTPDataError

import idna

from minuta.mail.connections import (
    CONNECT_TIMEOUT_SECONDS,
    OAUTH_MECHANISMS,
    ConnectionPolicy,
    ServerLogin,
    TlsMode,
    build_login_error,
    connect_to_host,
    create_host_tls_context,
    translate_errors,
)
from minuta.mail.errors import MailError, MailErrorCode
from minuta.mail.text import normalize_line

# smtplib's default is this machine's name, which recipients would see in the Received header.
EHLO_NAME = "[127.0.0.1]"
# Refolding would encode a long Message-ID in References, and so break the thread.
MESSAGE_POLICY = EmailPolicy(linesep="\r\n", cte_type="7bit", refold_source="none")
ENCODED_WORD_START = re.compile(r"=(?=\?[^?]*\?[bq]\?)", re.IGNORECASE)
AUTH_SUCCEEDED = 235
AUTH_CONTINUE = 334
MIN_ERROR_STATUS = 400
MIN_PERMANENT_ERROR_STATUS = 500


def build_message(
    sender_name: str,
    sender_address: str,
    to: Sequence[str],
    subject: str,
    body: str,
    thread_message_ids: Sequence[str] = (),
) -> EmailMessage:
    """Build a plain-text message. It replies to the last of thread_message_ids, if any."""
    sender = _build_address(sender_address, _sanitize_header_text(sender_name))
    message = EmailMessage(MESSAGE_POLICY)
    if str(sender).isascii():
        # Folding would drop the quotes of a long name, whose commas then separate addresses.
        message.set_raw("From", str(sender))
    else:
        message["From"] = sender
    message["To"] = [_build_address(address) for address in to]
    message["Subject"] = _sanitize_header_text(subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    if thread_message_ids:
        message.set_raw("In-Reply-To", thread_message_ids[-1])
        message.set_raw("References", "\n ".join(thread_message_ids))
    message.set_content(body)
    return message


def check_smtp_login(login: ServerLogin, policy: ConnectionPolicy) -> None:
    with _open_session(login, policy):
        pass


def send_message(login: ServerLogin, policy: ConnectionPolicy, message: EmailMessage) -> None:
    """Send message to all of its recipients or to none, raising MailError on failure."""
    sender = message["From"].addresses[0].addr_spec
    recipients = [address.addr_spec for address in message["To"].addresses]
    needs_utf8 = not "".join([sender, *recipients]).isascii()
    content = message.as_bytes(policy=MESSAGE_POLICY.clone(utf8=needs_utf8))
    with _open_session(login, policy) as client:
        if needs_utf8 and not client.has_extn("smtputf8"):
            raise MailError(MailErrorCode.RECIPIENT_REFUSED)
        if client.mail(sender, ["SMTPUTF8"] if needs_utf8 else [])[0] >= MIN_ERROR_STATUS:
            raise MailError(MailErrorCode.MESSAGE_REFUSED)
        if any(client.rcpt(recipient)[0] >= MIN_ERROR_STATUS for recipient in recipients):
            raise MailError(MailErrorCode.RECIPIENT_REFUSED)
        _send_content(client, content)


def _sanitize_header_text(text: str) -> str:
    """Remove line breaks, and break up encoded words, which the email package decodes into them."""
    return ENCODED_WORD_START.sub("= ", normalize_line(text))


def _build_address(address: str, display_name: str = "") -> Address:
    username, _, domain = address.rpartition("@")
    return Address(display_name, username, idna.encode(domain).decode())


def _send_content(client: SMTP, content: bytes) -> None:
    try:
        status, _ = client.data(content)
    except SMTPDataError:
        raise MailError(MailErrorCode.MESSAGE_REFUSED) from None
    except OSError:
        # The server may have accepted the message before the connection was lost.
        raise MailError(MailErrorCode.DELIVERY_UNKNOWN) from None
    if status >= MIN_ERROR_STATUS:
        raise MailError(MailErrorCode.MESSAGE_REFUSED)


@contextmanager
def _open_session(login: ServerLogin, policy: ConnectionPolicy) -> Iterator[SMTP]:
    with (
        translate_errors(),
        closing(connect_to_host(login, policy, partial(_connect_client, login, policy))) as client,
    ):
        client.ehlo()
        if login.tls_mode is TlsMode.STARTTLS:
            if not client.has_extn("starttls"):
                raise MailError(MailErrorCode.TLS_FAILED)
            client.starttls(context=create_host_tls_context(login, policy))
            client.ehlo()
        _authenticate_client(client, login)
        yield client
        # The message is already accepted, so a failed QUIT must not report a failed delivery.
        with suppress(OSError):
            client.quit()


def _connect_client(login: ServerLogin, policy: ConnectionPolicy, address: str) -> SMTP:
    if login.tls_mode is TlsMode.STARTTLS:
        client = SMTP(address, login.port, EHLO_NAME, timeout=CONNECT_TIMEOUT_SECONDS)
    else:
        context = create_host_tls_context(login, policy)
        client = SMTP_SSL(
            address, login.port, EHLO_NAME, timeout=CONNECT_TIMEOUT_SECONDS, context=context
        )
    if client.sock:
        client.sock.settimeout(policy.read_timeout_seconds)
    return client


def _authenticate_client(client: SMTP, login: ServerLogin) -> None:
    """Log in once. SMTP.login repeats a wrong password per mechanism and accepts only ASCII."""
    mechanisms = set(client.esmtp_features.get("auth", "").upper().split())
    if "PLAIN" in mechanisms:
        mechanism, responses = "PLAIN", [f"\0{login.username}\0{login.password}"]
    elif "LOGIN" in mechanisms:
        mechanism, responses = "LOGIN", [login.username, login.password]
    elif mechanisms & OAUTH_MECHANISMS:
        raise MailError(MailErrorCode.OAUTH_REQUIRED)
    else:
        raise MailError(MailErrorCode.SERVER_ERROR)

    status, reply = client.docmd("AUTH", mechanism)
    for response in responses:
        if status == AUTH_CONTINUE:
            status, reply = client.docmd(b64encode(response.encode()).decode())
    if status >= MIN_PERMANENT_ERROR_STATUS:
        raise build_login_error(reply.decode(errors="replace"))
    if status != AUTH_SUCCEEDED:
        raise MailError(MailErrorCode.SERVER_ERROR)
