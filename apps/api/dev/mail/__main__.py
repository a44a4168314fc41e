"""Runs the demo account's IMAP and SMTP servers, and prints the mail that SMTP_URL receives."""

import logging
from contextlib import suppress
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mail.demo import DEMO_MAILBOX_ADDRESS, DEMO_SERVERS, deliver_demo_mail
from dev.mail.servers import run_mail_servers
from minuta.mail.bodies import read_body

OPERATOR_SMTP_PORT = 8025


class PrintingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        print(f"Mail to {message['To']}: {message['Subject']}\n{read_body(message)}", flush=True)
        return "250 OK"


def serve_mail() -> None:
    # aiosmtpd logs a deprecation warning about its own code at every login.
    logging.getLogger("mail.log").setLevel(logging.ERROR)
    Controller(PrintingHandler(), hostname="127.0.0.1", port=OPERATOR_SMTP_PORT).start()
    with run_mail_servers(
        DEMO_SERVERS.sent_directory, DEMO_SERVERS.imap_port, DEMO_SERVERS.smtp_port
    ) as servers:
        deliver_demo_mail(servers)
        print(f"Mail from {DEMO_MAILBOX_ADDRESS} is saved in {servers.sent_directory}", flush=True)
        Event().wait()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        serve_mail()
