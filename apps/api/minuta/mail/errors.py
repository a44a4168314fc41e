"""Failures of IMAP and SMTP, as codes that clients translate."""

from enum import StrEnum, auto


class MailErrorCode(StrEnum):
    HOST_UNREACHABLE = auto()
    HOST_NOT_PUBLIC = auto()
    TLS_FAILED = auto()
    CERTIFICATE_INVALID = auto()
    PASSWORD_REFUSED = auto()
    OAUTH_REQUIRED = auto()
    SERVER_ERROR = auto()
    # The operator changed MAILBOX_ENCRYPTION_KEY, so the user must enter the password again.
    PASSWORD_UNREADABLE = auto()
    MAILBOX_NOT_CONNECTED = auto()
    RECIPIENT_REFUSED = auto()
    MESSAGE_REFUSED = auto()
    DELIVERY_UNKNOWN = auto()


class MailError(Exception):
    """Holds only a code, because a mail server's reply can quote credentials or users' text."""

    def __init__(self, code: MailErrorCode) -> None:
        super().__init__(code)
        self.code = code
