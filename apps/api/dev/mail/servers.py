"""Local IMAP and SMTP servers on which every address has a mailbox with MAILBOX_PASSWORD."""

import asyncio
from collections.abc import Coroutine, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread
from typing import Any

import trustme
from imapclient import IMAPClient

from dev.mail.imap_server import start_imap_server
from dev.mail.smtp_server import start_smtp_server
from dev.mail.tls import (
    MAIL_HOST,
    create_dev_tls_context,
    create_server_tls_context,
    issue_certificate,
)

MAILBOX_PASSWORD = "local-mailbox-password"


@dataclass(frozen=True)
class MailServers:
    imap_port: int
    smtp_port: int
    # Sent mail is in <sent_directory>/<sender address>/*.eml, in the order of the file names.
    sent_directory: Path

    def build_settings(self, email: str) -> dict[str, Any]:
        """Return the body of the PUT /mailbox request that connects the mailbox of email."""
        return {
            "email": email,
            "password": MAILBOX_PASSWORD,
            "imapHost": MAIL_HOST,
            "imapPort": self.imap_port,
            "imapSecurity": "tls",
            "smtpHost": MAIL_HOST,
            "smtpPort": self.smtp_port,
            "smtpSecurity": "starttls",
        }

    def open_imap_client(self, email: str) -> IMAPClient:
        client = IMAPClient(MAIL_HOST, self.imap_port, ssl_context=create_dev_tls_context())
        client.login(email, MAILBOX_PASSWORD)
        return client


@contextmanager
def run_mail_servers(
    sent_directory: Path,
    imap_port: int = 0,
    smtp_port: int = 0,
    certificate: trustme.LeafCert | None = None,
) -> Iterator[MailServers]:
    """Run both servers on loopback. A port of 0 is replaced by a free one."""
    context = create_server_tls_context(certificate or issue_certificate())
    with (
        run_server(start_imap_server(imap_port, context, MAILBOX_PASSWORD)) as imap_port,
        run_server(
            start_smtp_server(smtp_port, context, MAILBOX_PASSWORD, sent_directory)
        ) as smtp_port,
    ):
        yield MailServers(imap_port, smtp_port, sent_directory)


@contextmanager
def run_server(startup: Coroutine[Any, Any, asyncio.Server]) -> Iterator[int]:
    """Run the asyncio server that startup returns in a thread, and yield its port."""
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        server = runner.run(startup)
        loop = runner.get_loop()
        thread = Thread(target=loop.run_forever, daemon=True)
        thread.start()
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            server.close()
