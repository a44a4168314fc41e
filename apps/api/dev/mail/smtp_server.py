"""An SMTP server that requires STARTTLS and a password, and saves mail instead of relaying it."""

import logging
import time
from asyncio import Server, get_running_loop
from pathlib import Path
from ssl import SSLContext
from urllib.parse import quote

from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from dev.mail.tls import MAIL_HOST

# Mail to these addresses fails, so that the error handling can be tried.
REFUSED_RECIPIENT = "refused@failure.example"
DISCONNECTING_RECIPIENT = "disconnect@failure.example"


class DirectoryHandler:
    """Writes each message to <sent_directory>/<sender address>/<time>.eml."""

    def __init__(self, sent_directory: Path) -> None:
        self.sent_directory = sent_directory

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address == REFUSED_RECIPIENT:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        sender_directory = self.sent_directory / quote(str(envelope.mail_from), safe="@+")
        sender_directory.mkdir(parents=True, exist_ok=True)
        # Other processes read sender_directory, so the file appears there only when complete.
        partial_file = self.sent_directory / f"{time.time_ns()}.partial"
        partial_file.write_bytes(envelope.original_content or b"")
        partial_file.rename(sender_directory / f"{partial_file.stem}.eml")
        if DISCONNECTING_RECIPIENT in envelope.rcpt_tos and server.transport:
            server.transport.close()
        return "250 OK"


async def start_smtp_server(
    port: int, tls_context: SSLContext, password: str, sent_directory: Path
) -> Server:
    def check_password(
        server: SMTP, session: Session, envelope: Envelope, mechanism: str, login: LoginPassword
    ) -> AuthResult:
        return AuthResult(success=login.password == password.encode(), handled=False)

    def create_protocol() -> SMTP:
        return SMTP(
            DirectoryHandler(sent_directory),
            hostname=MAIL_HOST,
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=check_password,
        )

    # aiosmtpd warns about its own use of Session.login_data at every login.
    logging.getLogger("mail.log").setLevel(logging.ERROR)
    return await get_running_loop().create_server(create_protocol, "127.0.0.1", port)
