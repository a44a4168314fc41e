"""Runs the demo account's IMAP and SMTP servers, and prints the mail that SMTP_URL receives."""

import logging
from contextlib import suppress
from email.message import EmailMessage
from threading import Event

from dev.mail.demo import DEMO_MAILBOX_ADDRESS, DEMO_SERVERS, deliver_demo_mail
from dev.mail.operator_server import start_operator_server
from dev.mail.servers import run_mail_servers, run_server
from minuta.mail.bodies import read_body

OPERATOR_SMTP_PORT = 8025


def print_message(message: EmailMessage) -> None:
    print(f"Mail to {message['To']}: {message['Subject']}\n{read_body(message)}", flush=True)


def serve_mail() -> None:
    # aiosmtpd logs a deprecation warning about its own code at every login.
    logging.getLogger("mail.log").setLevel(logging.ERROR)
    with (
        run_server(start_operator_server(OPERATOR_SMTP_PORT, print_message)),
        run_mail_servers(
            DEMO_SERVERS.sent_directory, DEMO_SERVERS.imap_port, DEMO_SERVERS.smtp_port
        ) as servers,
    ):
        deliver_demo_mail(servers)
        print(f"Mail from {DEMO_MAILBOX_ADDRESS} is saved in {servers.sent_directory}", flush=True)
        Event().wait()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        serve_mail()
