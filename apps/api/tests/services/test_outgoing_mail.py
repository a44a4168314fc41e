from uuid import UUID

import pytest

from dev.mail.messages import build_mail
from dev.mail.smtp_server import DISCONNECTING_RECIPIENT, REFUSED_RECIPIENT
from minuta.mail.errors import MailError
from minuta.services.outgoing_mail import send_email


def send_as_user(client, to=("rui@alder.example",), subject="Preço", reply_to_item_id=None):
    with client.application.app_context():
        send_email(client.user_id, list(to), subject, "Olá, Rui.", reply_to_item_id)


def test_message_is_sent_from_the_users_mailbox(client, mailbox):
    send_as_user(client)

    [message] = mailbox.list_sent_messages()
    assert message["From"] == f"Marta Silva <{client.email}>"
    assert (message["Subject"], message.get_content().strip()) == ("Preço", "Olá, Rui.")


@pytest.mark.parametrize(
    "display_name",
    [
        "Marta Silva, Head of Regional Sales and Partnerships, Alder Foods International",
        "João Muñoz, Diretor Comercial e de Operações, Alder Foods Importação e Exportação",
    ],
)
def test_display_name_with_a_comma_stays_one_sender(client, mailbox, display_name):
    client.patch("/account", json={"displayName": display_name})

    send_as_user(client)

    [message] = mailbox.list_sent_messages()
    assert [sender.addr_spec for sender in message["From"].addresses] == [client.email]


def test_reply_continues_the_thread(client, mailbox):
    message_id = f"<{'a' * 90}@alder.example>"
    item = mailbox.receive_item(f"Message-ID: {message_id}\r\n".encode() + bytes(build_mail()))

    send_as_user(client, reply_to_item_id=UUID(item["id"]))

    [message] = mailbox.list_sent_messages()
    assert dict(message.raw_items())["In-Reply-To"] == message_id


@pytest.mark.parametrize(
    "subject", ["Hi\r\nBcc: ana@rio.example", "=?utf-8?q?Hi=0D=0ABcc:_ana@rio.example?="]
)
def test_line_break_in_the_subject_injects_no_header(client, mailbox, subject):
    send_as_user(client, subject=subject)

    assert "Bcc" not in mailbox.list_sent_messages()[0]


def test_one_refused_recipient_sends_nothing(client, mailbox):
    with pytest.raises(MailError, match="recipient_refused"):
        send_as_user(client, to=["rui@alder.example", REFUSED_RECIPIENT])

    assert mailbox.list_sent_messages() == []


def test_lost_reply_to_the_content_is_delivery_unknown(client, mailbox):
    with pytest.raises(MailError, match="delivery_unknown"):
        send_as_user(client, to=[DISCONNECTING_RECIPIENT])


def test_sending_needs_a_mailbox(client):
    with pytest.raises(MailError, match="mailbox_not_connected"):
        send_as_user(client)
