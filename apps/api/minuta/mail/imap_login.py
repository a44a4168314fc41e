"""Opens an authenticated IMAP connection."""

from contextlib import suppress

from imapclient import IMAPClient, SocketTimeout
from imapclient.exceptions import LoginError

from minuta.mail.connections import (
    CONNECT_TIMEOUT_SECONDS,
    OAUTH_MECHANISMS,
    ConnectionPolicy,
    ServerLogin,
    TlsMode,
    build_login_error,
    connect_to_host,
    create_host_tls_context,
)
from minuta.mail.errors import MailError, MailErrorCode


def open_client(login: ServerLogin, policy: ConnectionPolicy) -> IMAPClient:
    context = create_host_tls_context(login, policy)
    timeout = SocketTimeout(CONNECT_TIMEOUT_SECONDS, policy.read_timeout_seconds)
    is_implicit_tls = login.tls_mode is TlsMode.TLS
    client = connect_to_host(
        login,
        policy,
        lambda address: IMAPClient(
            address, login.port, ssl=is_implicit_tls, ssl_context=context, timeout=timeout
        ),
    )
    # Otherwise times are converted to this machine's zone and lose their offset.
    client.normalise_times = False
    try:
        if not is_implicit_tls:
            if not client.has_capability("STARTTLS"):
                raise MailError(MailErrorCode.TLS_FAILED)
            client.starttls(context)
        _authenticate_client(client, login)
    except BaseException:
        close_client(client)
        raise
    return client


def close_client(client: IMAPClient) -> None:
    """Close the socket. LOGOUT would wait for a server that may have stopped answering."""
    with suppress(OSError):
        client.shutdown()


def _authenticate_client(client: IMAPClient, login: ServerLogin) -> None:
    try:
        # PLAIN comes first because the LOGIN command cannot carry a non-ASCII password.
        if client.has_capability("AUTH=PLAIN"):
            client.plain_login(login.username, login.password)
        elif not client.has_capability("LOGINDISABLED"):
            client.login(login.username, login.password)
        else:
            raise LoginError("LOGINDISABLED")
    except ValueError:
        # imapclient sends no LOGIN command with a line break or a non-ASCII character.
        raise MailError(MailErrorCode.PASSWORD_REFUSED) from None
    except LoginError as error:
        has_oauth = any(client.has_capability(f"AUTH={name}") for name in OAUTH_MECHANISMS)
        if has_oauth and not client.has_capability("AUTH=PLAIN"):
            raise MailError(MailErrorCode.OAUTH_REQUIRED) from None
        raise build_login_error(str(error)) from None
