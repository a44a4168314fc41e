import asyncio
import logging
import socket
from unittest.mock import Mock

import pytest
import trustme

from dev.mail.messages import build_mail
from dev.mail.servers import MAILBOX_PASSWORD, run_mail_servers, run_server
from dev.mail.tls import MAIL_HOST, create_server_tls_context, issue_certificate
from minuta.mail import connections
from minuta.services import mailboxes
from tests.support.api_client import get_error, get_field_errors
from tests.support.mail import put_mailbox

MINIMAL_IMAP_REPLY = "* CAPABILITY IMAP4rev1\r\n{tag} OK Done"


def run_scripted_server(greeting, reply, uses_tls=True):
    """Run a server that answers every command with reply, where {tag} is its first word."""

    async def answer_commands(reader, writer):
        writer.write(f"{greeting}\r\n".encode())
        while command := await reader.readline():
            writer.write(f"{reply}\r\n".format(tag=command.split()[0].decode()).encode())
        writer.close()

    context = create_server_tls_context(issue_certificate()) if uses_tls else None
    return run_server(asyncio.start_server(answer_commands, "127.0.0.1", 0, ssl=context))


def build_protocol_errors(code):
    return {"imap": [code], "smtp": [code]}


def test_connected_mailbox_is_returned_without_its_password(client, mailbox):
    response = client.get("/mailbox")

    assert response.json["username"] == client.email
    assert "password" not in response.text.lower()


def test_password_is_encrypted_at_rest(app, client, mailbox):
    with app.app_context():
        stored_password = mailboxes.get_mailbox(client.user_id).encrypted_password

    assert MAILBOX_PASSWORD.encode() not in stored_password


def test_password_is_not_logged(client, mail_servers, caplog):
    caplog.set_level(logging.INFO)

    put_mailbox(client, mail_servers)

    assert MAILBOX_PASSWORD not in caplog.text


def test_wrong_password_names_both_protocols(client, mail_servers):
    response = put_mailbox(client, mail_servers, password="não é esta")

    assert get_field_errors(response) == build_protocol_errors("password_refused")


def test_failed_check_keeps_the_connected_mailbox(client, mailbox):
    put_mailbox(client, mailbox.servers, smtpSecurity="tls")

    assert client.get("/mailbox").json["smtpSecurity"] == "starttls"


@pytest.mark.parametrize("protocol", ["imap", "smtp"])
def test_closed_port_is_unreachable(client, mail_servers, protocol):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        settings = {f"{protocol}Port": unused_socket.getsockname()[1]}

        response = put_mailbox(client, mail_servers, **settings)

    assert get_field_errors(response) == {protocol: ["host_unreachable"]}


def test_server_that_never_answers_is_unreachable(client, mail_servers, monkeypatch):
    monkeypatch.setattr(mailboxes, "CHECK_TIMEOUT_SECONDS", 0.2)

    with socket.create_server(("127.0.0.1", 0)) as server:
        response = put_mailbox(client, mail_servers, imapPort=server.getsockname()[1])

    assert get_field_errors(response)["imap"] == ["host_unreachable"]


@pytest.mark.parametrize(
    "create_certificate",
    [lambda: trustme.CA().issue_cert(MAIL_HOST), lambda: issue_certificate("other.example")],
    ids=["unknown authority", "other host"],
)
def test_invalid_certificate_is_refused(client, tmp_path, create_certificate):
    with run_mail_servers(tmp_path, certificate=create_certificate()) as servers:
        response = put_mailbox(client, servers)

    assert get_field_errors(response) == build_protocol_errors("certificate_invalid")


@pytest.mark.parametrize(
    ("protocol", "greeting", "reply"),
    [
        ("imap", "* OK", "* CAPABILITY IMAP4rev1 AUTH=PLAIN\r\n{tag} OK Done"),
        ("smtp", "220 Ready", "250-localhost\r\n250 AUTH PLAIN"),
    ],
)
def test_server_without_starttls_is_refused(client, mail_servers, protocol, greeting, reply):
    with run_scripted_server(greeting, reply, uses_tls=False) as port:
        settings = {f"{protocol}Port": port, f"{protocol}Security": "starttls"}
        response = put_mailbox(client, mail_servers, **settings)

    assert get_field_errors(response) == {protocol: ["tls_failed"]}


@pytest.mark.parametrize(
    ("protocol", "greeting", "reply"),
    [
        ("imap", "* OK", "* CAPABILITY IMAP4rev1 LOGINDISABLED AUTH=XOAUTH2\r\n{tag} OK Done"),
        ("smtp", "220 Ready", "250-localhost\r\n250 AUTH XOAUTH2"),
    ],
)
def test_server_that_accepts_only_oauth_is_named(client, mail_servers, protocol, greeting, reply):
    with run_scripted_server(greeting, reply) as port:
        settings = {f"{protocol}Port": port, f"{protocol}Security": "tls"}
        response = put_mailbox(client, mail_servers, **settings)

    assert get_field_errors(response) == {protocol: ["oauth_required"]}


@pytest.mark.parametrize(
    "address",
    ["127.0.0.1", "10.0.0.5", "169.254.0.5", "100.64.0.5", "::ffff:10.0.0.5", "64:ff9b::a00:5"],
)
def test_host_with_a_non_public_address_is_refused(client, mail_servers, monkeypatch, address):
    resolver = Mock(getaddrinfo=Mock(return_value=[(0, 0, 0, "", (address, 993))]))
    monkeypatch.setattr(connections, "socket", resolver)
    monkeypatch.setattr(socket, "create_connection", Mock(side_effect=AssertionError))

    response = put_mailbox(client, mail_servers, imapHost="mail.example", smtpHost="mail.example")

    assert get_field_errors(response) == build_protocol_errors("host_not_public")


def test_host_is_resolved_once_per_protocol(client, mail_servers, monkeypatch):
    resolver = Mock(wraps=socket.getaddrinfo)
    monkeypatch.setattr(socket, "getaddrinfo", resolver)

    put_mailbox(client, mail_servers)

    lookups = [call.args[:2] for call in resolver.call_args_list]
    assert lookups.count((MAIL_HOST, mail_servers.imap_port)) == 1
    assert lookups.count((MAIL_HOST, mail_servers.smtp_port)) == 1


def test_url_as_a_host_is_a_field_error(client, mail_servers):
    response = put_mailbox(client, mail_servers, imapHost="imaps://localhost/")

    assert get_field_errors(response) == {"imapHost": ["invalid_host"]}


def test_username_that_would_add_an_imap_command_is_refused(client, mail_servers):
    with run_scripted_server("* OK", MINIMAL_IMAP_REPLY) as port:
        response = put_mailbox(client, mail_servers, imapPort=port, username="marta\r\nA1 NOOP")

    assert get_field_errors(response) == {"imap": ["password_refused"]}


def test_inbox_without_uid_validity_is_a_server_error(client, mail_servers):
    with run_scripted_server("* OK", MINIMAL_IMAP_REPLY) as port:
        response = put_mailbox(client, mail_servers, imapPort=port)

    assert get_field_errors(response) == {"imap": ["server_error"]}


def test_disconnect_removes_the_mailbox(client, mailbox):
    client.delete("/mailbox")

    assert get_error(client.get("/mailbox")) == (404, "mailbox_not_connected")


def test_disconnect_keeps_the_items(client, mailbox):
    item = mailbox.receive_item(build_mail())

    client.delete("/mailbox")

    assert client.get("/inbox").json["items"] == [item]


def test_another_user_cannot_sync_the_mailbox(other_client, mailbox):
    assert get_error(other_client.post("/mailbox/sync")) == (404, "mailbox_not_connected")


def test_sync_requests_are_rate_limited(client, mailbox):
    statuses = {client.post("/mailbox/sync").status_code for _ in range(21)}

    assert statuses == {202, 429}
