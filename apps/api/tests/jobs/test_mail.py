from unittest.mock import patch

import pytest
import requests

from dev.mail.demo import DEMO_MAILBOX_ADDRESS, deliver_demo_mail
from dev.processes import wait_until
from minuta.services.mail_sync import schedule_syncs
from tests.support.api_client import build_bearer_header


def list_scheduled_owner_ids(app):
    with app.app_context(), patch("minuta.services.mailboxes.enqueue_sync") as enqueue_sync:
        schedule_syncs()
    return [call.args[0] for call in enqueue_sync.call_args_list]


def test_connected_mailbox_is_scheduled(app, client, mailbox):
    assert client.user_id in list_scheduled_owner_ids(app)


def test_mailbox_with_a_login_failure_is_not_retried_at_once(app, client, mailbox):
    mailbox.set_columns(encrypted_password=b"from another key")
    mailbox.sync_items()

    assert client.user_id not in list_scheduled_owner_ids(app)


@pytest.mark.system
def test_connecting_through_gunicorn_syncs_in_a_worker(sandbox, api_url, client, mail_servers):
    deliver_demo_mail(mail_servers)
    settings = mail_servers.build_settings(DEMO_MAILBOX_ADDRESS)
    headers = build_bearer_header(client.access_token)

    with sandbox.run_worker("mail"):
        requests.put(f"{api_url}/mailbox", json=settings, headers=headers).raise_for_status()
        items = wait_until(lambda: client.get("/inbox").json["items"])

    assert {item["sender"] for item in items} == {"Rui Costa", "Lucía Prado", "Tiago Nunes"}
