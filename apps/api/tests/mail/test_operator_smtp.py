import smtplib
import ssl

import pytest
from aiosmtpd.smtp import AuthResult

from dev.mail.messages import build_mail
from dev.mail.tls import create_dev_tls_context, create_server_tls_context, issue_certificate
from minuta.mail.operator_smtp import send_operator_email
from tests.support.accounts import run_smtp_server

CREDENTIALS = "mailer%40minuta.example:p%2Fss"


def authenticate_operator(_server, _session, _envelope, _mechanism, login):
    is_valid = (login.login, login.password) == (b"mailer@minuta.example", b"p/ss")
    return AuthResult(success=is_valid, handled=False)


def run_tls_server(scheme, certificate_host="127.0.0.1"):
    context = create_server_tls_context(issue_certificate(certificate_host))
    if scheme == "smtps":
        return run_smtp_server(context, authenticator=authenticate_operator, auth_require_tls=False)
    return run_smtp_server(
        tls_context=context, authenticator=authenticate_operator, auth_required=True
    )


def send_with_credentials(scheme, port):
    smtp_url = f"{scheme}://{CREDENTIALS}@127.0.0.1:{port}"
    message = build_mail()
    message["To"] = "marta@minuta.example"
    send_operator_email(message, smtp_url, create_dev_tls_context())


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_mail_is_sent_over_tls_with_decoded_credentials(scheme):
    with run_tls_server(scheme) as (port, messages):
        send_with_credentials(scheme, port)

    assert len(messages) == 1


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_certificate_of_another_host_is_refused(scheme):
    with run_tls_server(scheme, "other.example") as (port, _), pytest.raises(ssl.SSLError):
        send_with_credentials(scheme, port)


def test_credentials_are_not_sent_without_starttls():
    server = run_smtp_server(authenticator=authenticate_operator, auth_require_tls=False)

    with server as (port, _), pytest.raises(smtplib.SMTPNotSupportedError):
        send_with_credentials("smtp", port)
