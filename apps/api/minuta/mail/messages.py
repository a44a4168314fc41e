"""Parses a received message into what the inbox stores."""

import logging
import re
from dataclasses import dataclass
from datetime import datetime, tzinfo
from email import message_from_bytes, policy
from email.headerregistry import BaseHeader, HeaderRegistry
from email.message import EmailMessage
from email.utils import parseaddr, unquote
from functools import lru_cache
from hashlib import sha256

from minuta.mail.bodies import find_calendar_text, read_body
from minuta.mail.categories import MailCategory, categorize_message, find_list_address
from minuta.mail.invitations import Invitation, parse_invitation
from minuta.mail.replies import extract_new_text
from minuta.mail.text import normalize_line
from minuta.parsing.addresses import parse_email
from minuta.parsing.errors import ParseError

logger = logging.getLogger(__name__)

MAX_HEADER_LENGTH = 4000
MAX_THREAD_ID_COUNT = 20
MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,250}>")
NAME_AND_ADDRESS = re.compile(r"(?P<name>.*?)<(?P<address>[^<>]*)>[^<>\"]*(,|$)", re.DOTALL)
HEADER_REGISTRY = HeaderRegistry()


@dataclass(frozen=True)
class ParsedMessage:
    # The same for every copy of the message, whichever UID it has.
    fingerprint: str
    category: MailCategory
    sender_name: str | None
    sender_address: str | None
    list_address: str | None
    subject: str
    body: str
    new_text: str
    # The Message-IDs that the message refers to, followed by its own.
    thread_message_ids: list[str]
    invitation: Invitation | None


def parse_message(content: bytes, time_zone: tzinfo, now: datetime) -> ParsedMessage:
    """Parse an RFC 5322 message. time_zone and now are for its invitation, if it has one."""
    message = message_from_bytes(content, policy=policy.default.clone(header_factory=_parse_header))
    # The parsers of address, date and id headers raise on malformed values, so these stay raw.
    raw_headers = {name.lower(): value for name, value in reversed(list(message.raw_items()))}
    sender_name, sender_address = _split_sender(raw_headers.get("from", ""))
    subject = normalize_line(message.get("Subject", ""))
    body = read_body(message)
    invitation = _find_invitation(message, time_zone, now)
    valid_address = _normalize_address(sender_address)
    return ParsedMessage(
        fingerprint=_compute_fingerprint(raw_headers, body),
        category=categorize_message(message, sender_address, has_invitation=bool(invitation)),
        sender_name=sender_name or (None if valid_address else sender_address) or None,
        sender_address=valid_address,
        list_address=find_list_address(message),
        subject=subject,
        body=body,
        new_text=extract_new_text(body, subject),
        thread_message_ids=_list_thread_message_ids(raw_headers),
        invitation=invitation,
    )


# The email package parses a header again on every access, which is most of a message's cost.
@lru_cache(maxsize=64)
def _parse_header(name: str, value: str) -> BaseHeader:
    value = value[:MAX_HEADER_LENGTH]
    try:
        return HEADER_REGISTRY(name, value)
    except (IndexError, ValueError):
        # The email package raises on some malformed parameters and encoded words.
        return HEADER_REGISTRY(name, value.partition(";")[0].replace("=?", ""))


def _decode_header_text(raw_text: str) -> str:
    return normalize_line(_parse_header("Comments", raw_text))


def _split_sender(raw_header: str) -> tuple[str, str]:
    """Return the name and address in a From header, even if the name has an unquoted comma."""
    header = " ".join(raw_header[:MAX_HEADER_LENGTH].split())
    if match := NAME_AND_ADDRESS.match(header):
        name, address = unquote(match["name"].strip()), match["address"]
    else:
        name, address = parseaddr(header)
    return _decode_header_text(name), _decode_header_text(address).lower()


def _normalize_address(address: str) -> str | None:
    try:
        return parse_email(address)
    except ParseError:
        return None


def _list_thread_message_ids(raw_headers: dict[str, str]) -> list[str]:
    values = [raw_headers.get(name, "") for name in ["references", "in-reply-to", "message-id"]]
    return list(dict.fromkeys(MESSAGE_ID.findall(" ".join(values))))[-MAX_THREAD_ID_COUNT:]


def _compute_fingerprint(raw_headers: dict[str, str], body: str) -> str:
    # Some programs reuse one Message-ID for all of their mail, and some write none.
    values = [raw_headers.get(name, "") for name in ["message-id", "from", "date", "subject"]]
    if not raw_headers.get("message-id"):
        values.append(body)
    return sha256("\n".join(map(normalize_line, values)).encode()).hexdigest()


def _find_invitation(message: EmailMessage, time_zone: tzinfo, now: datetime) -> Invitation | None:
    text = find_calendar_text(message)
    try:
        return parse_invitation(text, time_zone, now) if text else None
    except Exception as error:
        # icalendar and dateutil raise many types on malformed files. The mail must still arrive.
        logger.warning("An invitation could not be read: %s", type(error).__name__)
        return None
