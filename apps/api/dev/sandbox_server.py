"""Serves a sandbox, with a worker and mail servers, to the app's tests and benchmarks.

Prints their addresses as one JSON line, and cleans up when standard input closes or on SIGTERM.
"""

import argparse
import json
import os
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.mail.demo import DEMO_MAILBOX_ADDRESS, deliver_demo_mail
from dev.mail.servers import run_mail_servers
from dev.sandbox import create_sandbox


def serve_sandbox(port: int | None) -> None:
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        TemporaryDirectory() as sent_mail_directory,
        run_mail_servers(Path(sent_mail_directory)) as mail_servers,
        create_sandbox(DEV_SPEECH=os.environ.get("DEV_SPEECH", "fixed")) as sandbox,
        # No bots queue: a test that sends a bot must not contact the platform of its link.
        sandbox.run_worker("meetings", "voice", "mail", "maintenance"),
        sandbox.run_api(port) as api,
    ):
        deliver_demo_mail(mail_servers)
        addresses = {
            "apiUrl": api.url,
            "mailboxSettings": mail_servers.build_settings(DEMO_MAILBOX_ADDRESS),
            "sentMailDirectory": sent_mail_directory,
        }
        print(json.dumps(addresses), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int)
    serve_sandbox(parser.parse_args().port)
