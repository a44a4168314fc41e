import re

from marshmallow import fields

from minuta.mail.connections import TlsMode
from minuta.mail.errors import MailErrorCode
from minuta.models.base import MAX_EMAIL_LENGTH
from minuta.models.mailbox import MAX_HOST_LENGTH
from minuta.parsing.errors import ParseError
from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import (
    EmailAddress,
    ExactText,
    Text,
    Timestamp,
    require_min_length,
    require_range,
)

MAX_PASSWORD_LENGTH = 256
MAX_PORT = 65535
# A host name, an IPv4 address or an IPv6 address.
HOST = re.compile(r"([a-z0-9_-]{1,63}\.)*[a-z0-9_-]{1,63}|[0-9a-f:]{2,39}")


def _parse_host(text: str) -> str:
    host = text.lower().removesuffix(".")
    if not HOST.fullmatch(host):
        raise ParseError("invalid_host", "not a host name or IP address")
    return host


class MailboxFields(ApiSchema):
    email = EmailAddress(required=True)
    imap_host = Text(MAX_HOST_LENGTH, _parse_host, required=True)
    imap_port = fields.Integer(strict=True, required=True, validate=require_range(1, MAX_PORT))
    imap_security = fields.Enum(TlsMode, by_value=True, required=True)
    smtp_host = Text(MAX_HOST_LENGTH, _parse_host, required=True)
    smtp_port = fields.Integer(strict=True, required=True, validate=require_range(1, MAX_PORT))
    smtp_security = fields.Enum(TlsMode, by_value=True, required=True)


class MailboxConnectSchema(MailboxFields):
    # Defaults to email.
    username = Text(MAX_EMAIL_LENGTH, allow_none=True)
    password = ExactText(MAX_PASSWORD_LENGTH, required=True, validate=require_min_length(1))


class MailboxSchema(MailboxFields, ResponseSchema):
    username = fields.String()
    is_syncing = fields.Boolean()
    last_synced_at = Timestamp(allow_none=True)
    error_code = fields.Enum(
        MailErrorCode,
        by_value=True,
        allow_none=True,
        metadata={"description": "Why the last sync failed."},
    )
