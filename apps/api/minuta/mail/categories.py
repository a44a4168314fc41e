"""Tells mail that a person wrote from newsletters, bulk mail and automatic replies."""

import re
from email.message import EmailMessage
from enum import Enum, auto

from minuta.nlp.text import fold_text

AUTOMATIC_REPLY_HEADERS = ["X-Autoreply", "X-Autorespond", "X-Failed-Recipients"]
BULK_HEADERS = ["List-Id", "List-Unsubscribe", "X-Campaign", "X-CampaignID"]
SENDING_SERVICE_HEADERS = [
    "X-SES-Outgoing",
    "X-SG-EID",
    "X-Mailgun-Sid",
    "X-Mandrill-User",
    "X-PM-Message-Id",
]
BULK_PRECEDENCES = {"bulk", "list", "junk"}
LIST_ADDRESS = re.compile(r"mailto:(?P<address>[\w.+-]+@[\w.-]+)")
AUTOMATED_SENDER = re.compile(
    r"([^@]*[-_.+])?(no[-_.]?reply|do[-_.]?not[-_.]?reply|na?o[-_.]?respond(a|er)"
    r"|mailer-daemon|postmaster|bounces?|newsletters?|notifications?|notificac(ao|oes|iones))"
    r"([-_.+][^@]*)?(@|$)"
)
AUTOMATIC_REPLY_SUBJECT = re.compile(
    r"(auto(matic)?[- ]?(reply|response)|out of (the )?office( auto-?reply)?|undeliverable"
    r"|(resposta|respuesta) automatica|fora do escritorio|fuera de la oficina)( re)?\s?:"
)


class MailCategory(Enum):
    PERSONAL = auto()
    # From a discussion list or a sending service, which both people and programs use.
    UNCERTAIN = auto()
    AUTOMATED = auto()


def categorize_message(
    message: EmailMessage, sender_address: str, has_invitation: bool
) -> MailCategory:
    if AUTOMATED_SENDER.match(sender_address) or _is_automatic_reply(message):
        return MailCategory.AUTOMATED
    # Calendar services mark a person's invitation as auto-generated.
    if _get_header(message, "Auto-Submitted").startswith("auto-") and not has_invitation:
        return MailCategory.AUTOMATED
    if find_list_address(message):
        return MailCategory.UNCERTAIN
    is_reply = "In-Reply-To" in message
    has_bulk_header = any(name in message for name in BULK_HEADERS)
    if has_bulk_header or _get_header(message, "Precedence") in BULK_PRECEDENCES:
        # Sales and help desk tools add bulk headers to a person's reply.
        return MailCategory.UNCERTAIN if is_reply else MailCategory.AUTOMATED
    has_service_header = any(name in message for name in SENDING_SERVICE_HEADERS)
    if has_service_header and not has_invitation and not is_reply:
        return MailCategory.UNCERTAIN
    return MailCategory.PERSONAL


def find_list_address(message: EmailMessage) -> str | None:
    """Return the address of the discussion list or group alias that delivered message."""
    match = LIST_ADDRESS.search(_get_header(message, "List-Post"))
    return match["address"] if match else None


def _is_automatic_reply(message: EmailMessage) -> bool:
    return (
        message.get_content_type() == "multipart/report"
        or any(name in message for name in AUTOMATIC_REPLY_HEADERS)
        or _get_header(message, "Precedence") == "auto_reply"
        or _get_header(message, "Return-Path") == "<>"
        or bool(AUTOMATIC_REPLY_SUBJECT.match(_get_header(message, "Subject")))
    )


def _get_header(message: EmailMessage, name: str) -> str:
    return fold_text(message.get(name, "").strip())
