from datetime import UTC, datetime, timedelta
from unittest.mock import patch

from imapclient import SEEN, IMAPClient

from dev.mail.messages import attach_invitation, build_mail
from minuta.clock import get_current_time
from minuta.mail.imap import InboxReader
from minuta.services import mail_sync, mailboxes
from tests.support.mail import build_mail_after_large_attachment, connect_mailbox


def run_during_fetch(callback):
    fetch_messages = InboxReader.fetch_messages

    def fetch_after_callback(reader, uids):
        callback()
        return fetch_messages(reader, uids)

    return patch.object(InboxReader, "fetch_messages", fetch_after_callback)


def test_message_becomes_an_item(mailbox):
    item = mailbox.receive_item(build_mail(body="Agreed.\n\nAna wrote:\n> Old text"))

    expected_fields = {
        "kind": "email",
        "sender": "Rui Costa",
        "senderAddress": "rui@alder.example",
        "subject": "Terms",
        "snippet": "Agreed.",
        "read": False,
        "invitation": None,
    }
    assert {name: item[name] for name in expected_fields} == expected_fields


def test_invitation_is_fitted_to_a_meeting(mailbox):
    starts_at = datetime(2027, 1, 15, 10, tzinfo=UTC)
    message = attach_invitation(build_mail(), "Kickoff", starts_at, 600, "https://call.example/a")

    assert mailbox.receive_item(message)["invitation"] == {
        "title": "Kickoff",
        "startsAt": "2027-01-15T10:00:00.000Z",
        "durationMin": 480,
        "isAllDay": False,
        "callUrl": "https://call.example/a",
        "location": None,
    }


def test_sync_marks_nothing_as_read(mailbox):
    mailbox.receive_item(build_mail())

    assert mailbox.count_unread_messages() == 1


def test_read_mail_arrives_as_read(mailbox):
    mailbox.deliver_mail(build_mail(), flags=[SEEN])

    assert mailbox.sync_items()[0]["read"] is True


def test_first_sync_covers_30_days(mailbox):
    for day_count in [32, 29]:
        received_at = get_current_time() - timedelta(days=day_count)
        mailbox.deliver_mail(build_mail(subject=f"{day_count} days"), received_at=received_at)

    assert mailbox.sync_subjects() == ["29 days"]


def test_all_batches_arrive(mailbox, monkeypatch):
    monkeypatch.setattr(mail_sync, "BATCH_SIZE", 2)
    mailbox.deliver_mail(*[build_mail() for _ in range(5)])

    assert len(mailbox.sync_items()) == 5


def test_sync_without_new_mail_fetches_nothing(mailbox):
    mailbox.receive_item(build_mail())

    with patch.object(IMAPClient, "fetch") as fetch:
        mailbox.sync_items()

    fetch.assert_not_called()


def test_new_uid_validity_brings_new_mail_and_doubles_nothing(mailbox):
    old_message = build_mail(subject="Old")
    mailbox.receive_item(old_message)
    with mailbox.open_imap_client() as imap:
        imap.rename_folder("INBOX", "Previous")
    mailbox.deliver_mail(build_mail(subject="New"), old_message)

    assert mailbox.sync_subjects() == ["Old", "New"]


def test_deleted_item_does_not_return_after_reconnecting(client, mailbox):
    client.delete(f"/inbox/{mailbox.receive_item(build_mail())['id']}")

    assert connect_mailbox(client, mailbox.servers).sync_items() == []


def test_unknown_charset_blocks_no_message(mailbox):
    message = build_mail(subject="Two")
    message.set_param("charset", "x-unknown")
    mailbox.deliver_mail(build_mail(subject="One"), message, build_mail(subject="Three"))

    assert mailbox.sync_subjects() == ["One", "Two", "Three"]


def test_parser_failure_blocks_no_other_message(mailbox):
    mailbox.deliver_mail(build_mail(subject="One"), build_mail(subject="Two"))

    with patch("minuta.mail.messages.read_body", side_effect=[RecursionError, "Text"]):
        assert mailbox.sync_subjects() == ["Two"]


def test_text_after_a_large_attachment_arrives(mailbox):
    assert mailbox.receive_item(build_mail_after_large_attachment("Signed"))["snippet"] == "Signed"


def test_text_past_the_limits_is_truncated(mailbox):
    item = mailbox.receive_item(build_mail(subject="word " * 200, body="word\n" * 60_000))

    assert (item["subject"][-1], item["snippet"][-1]) == ("…", "…")


def test_leased_mailbox_is_not_synced_twice(mailbox):
    mailbox.deliver_mail(build_mail())
    mailbox.set_columns(lease_expires_at=get_current_time() + mail_sync.LEASE_DURATION)

    assert mailbox.sync_items() == []


def test_expired_lease_is_taken_over(mailbox):
    mailbox.deliver_mail(build_mail())
    mailbox.set_columns(lease_expires_at=get_current_time())

    assert len(mailbox.sync_items()) == 1


def test_disconnect_during_a_sync_stops_the_import(client, mailbox):
    mailbox.deliver_mail(build_mail())

    with run_during_fetch(lambda: mailboxes.disconnect_mailbox(client.user_id)):
        assert mailbox.sync_items() == []


def test_finished_sync_is_reported(client, mailbox):
    mailbox.sync_items()

    status = client.get("/mailbox").json
    assert (status["isSyncing"], bool(status["lastSyncedAt"])) == (False, True)


def test_failed_sync_is_reported(client, mailbox):
    mailbox.set_columns(encrypted_password=b"from another key")

    mailbox.sync_items()

    assert client.get("/mailbox").json["errorCode"] == "password_unreadable"
