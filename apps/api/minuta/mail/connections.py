"""Connects to mail servers that users name: public addresses only, with verified TLS."""

import re
import socket
import ssl
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum, auto
from imaplib import IMAP4
from ipaddress import IPv6Address, ip_address
from smtplib import SMTPResponseException
from typing import TypeVar, cast

from minuta.mail.errors import MailError, MailErrorCode

ClientT = TypeVar("ClientT")

CONNECT_TIMEOUT_SECONDS = 5
OAUTH_MECHANISMS = {"XOAUTH2", "OAUTHBEARER"}
# Microsoft's servers offer password login, and then refuse it with one of these phrases.
OAUTH_REQUIRED_REPLY = re.compile(r"basic ?auth\w*( is)? ?(disabled|blocked)|oauth", re.IGNORECASE)
TEMPORARY_FAILURE_REPLY = re.compile(r"\[(UNAVAILABLE|LIMIT|INUSE)]|too many", re.IGNORECASE)


class TlsMode(StrEnum):
    TLS = auto()
    STARTTLS = auto()


@dataclass(frozen=True)
class ServerLogin:
    host: str
    port: int
    tls_mode: TlsMode
    username: str = field(repr=False)
    password: str = field(repr=False)


@dataclass(frozen=True)
class ConnectionPolicy:
    tls_context: ssl.SSLContext
    allowed_private_hosts: list[str]
    read_timeout_seconds: float


@dataclass(frozen=True)
class _HostTlsContext:
    """Verifies the certificate against host, although the client was given an IP address."""

    context: ssl.SSLContext
    host: str

    def wrap_socket(self, connection: socket.socket, server_hostname: str) -> ssl.SSLSocket:
        return self.context.wrap_socket(connection, server_hostname=self.host)


def create_host_tls_context(login: ServerLogin, policy: ConnectionPolicy) -> ssl.SSLContext:
    # imapclient and smtplib call only wrap_socket, and have no parameter for the host name.
    return cast(ssl.SSLContext, _HostTlsContext(policy.tls_context, login.host))


def connect_to_host(
    login: ServerLogin, policy: ConnectionPolicy, connect: Callable[[str], ClientT]
) -> ClientT:
    """Call connect with each checked IP address of login.host until one answers.

    connect never gets the host name, because a second lookup could return a private address.
    """
    *first_addresses, last_address = _resolve_host(login, policy)
    for address in first_addresses:
        try:
            return connect(address)
        except ssl.SSLError:
            raise
        except OSError:
            continue
    return connect(last_address)


def build_login_error(server_reply: str) -> MailError:
    if OAUTH_REQUIRED_REPLY.search(server_reply):
        return MailError(MailErrorCode.OAUTH_REQUIRED)
    if TEMPORARY_FAILURE_REPLY.search(server_reply):
        return MailError(MailErrorCode.SERVER_ERROR)
    return MailError(MailErrorCode.PASSWORD_REFUSED)


@contextmanager
def translate_errors() -> Iterator[None]:
    """Raise a MailError in place of a network, TLS, IMAP or SMTP exception."""
    try:
        yield
    except ssl.SSLCertVerificationError:
        raise MailError(MailErrorCode.CERTIFICATE_INVALID) from None
    except ssl.SSLError:
        raise MailError(MailErrorCode.TLS_FAILED) from None
    except (IMAP4.error, SMTPResponseException, UnicodeError):
        raise MailError(MailErrorCode.SERVER_ERROR) from None
    except OSError:
        raise MailError(MailErrorCode.HOST_UNREACHABLE) from None


def _resolve_host(login: ServerLogin, policy: ConnectionPolicy) -> list[str]:
    results = socket.getaddrinfo(login.host, login.port, type=socket.SOCK_STREAM)
    addresses = [str(socket_address[0]) for *_, socket_address in results]
    is_exempt = login.host in map(str.lower, policy.allowed_private_hosts)
    if not is_exempt and not all(map(_is_public_address, addresses)):
        raise MailError(MailErrorCode.HOST_NOT_PUBLIC)
    return addresses


def _is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address) and (address.sixtofour or address.is_site_local):
        return False
    # The reserved IPv6 ranges include NAT64, which can embed a private IPv4 address.
    return address.is_global and not address.is_multicast and not address.is_reserved
