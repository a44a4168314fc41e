"""Mailboxes on real IMAP and SMTP servers on loopback."""

from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import MIMEPart

import pytest
from sqlalchemy import update

from dev.mail.messages import build_mail
from dev.mail.servers import MailServers, run_mail_servers
from minuta.extensions import db
from minuta.mail.imap import MAX_CONTENT_BYTES
from minuta.models.mailbox import Mailbox
from minuta.services.mail_sync import sync_mailbox
from tests.support.api_client import ApiClient


@dataclass(frozen=True)
class ConnectedMailbox:
    client: ApiClient
    servers: MailServers

    def open_imap_client(self):
        return self.servers.open_imap_client(self.client.email)

    def deliver_mail(self, *messages, flags=(), received_at=None):
        with self.open_imap_client() as imap:
            for message in messages:
                imap.append("INBOX", bytes(message), flags, received_at)

    def sync_items(self):
        """Run the sync job, and return all inbox items in the order of their last change."""
        with self.client.application.app_context():
            sync_mailbox(self.client.user_id)
        return self.client.list_synced_records("inbox_item")

    def sync_subjects(self):
        return [item["subject"] for item in self.sync_items()]

    def count_unread_messages(self):
        with self.open_imap_client() as imap:
            return imap.folder_status("INBOX", ["UNSEEN"])[b"UNSEEN"]

    def receive_item(self, message):
        self.deliver_mail(message)
        return self.sync_items()[-1]

    def set_columns(self, **values):
        """Change the stored mailbox without the checks of PUT /mailbox."""
        with self.client.application.app_context():
            db.session.execute(update(Mailbox).filter_by(owner_id=self.client.user_id), values)
            db.session.commit()

    def list_sent_messages(self):
        files = sorted((self.servers.sent_directory / self.client.email).glob("*.eml"))
        return [message_from_bytes(file.read_bytes(), policy=policy.default) for file in files]


def build_mail_after_large_attachment(body):
    message = build_mail(body="")
    message.add_attachment(bytes(2 * MAX_CONTENT_BYTES), "application", "pdf", filename="scan.pdf")
    text_part = MIMEPart()
    text_part.set_content(body)
    text_part.add_alternative(f"<p>{body}</p>", subtype="html")
    message.attach(text_part)
    return message


def put_mailbox(client, servers, **settings):
    return client.put("/mailbox", json={**servers.build_settings(client.email), **settings})


def connect_mailbox(client, servers, **settings):
    response = put_mailbox(client, servers, **settings)
    assert response.status_code == 200, response.json
    return ConnectedMailbox(client, servers)


@pytest.fixture(scope="session")
def mail_servers(tmp_path_factory):
    with run_mail_servers(tmp_path_factory.mktemp("sent")) as servers:
        yield servers


@pytest.fixture
def mailbox(client, mail_servers):
    return connect_mailbox(client, mail_servers)
