"""Reads a mailbox's INBOX without changing it."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from secrets import token_hex
from typing import Any

from imapclient import SEEN
from imapclient.exceptions import IMAPClientError

from minuta.mail.connections import ConnectionPolicy, ServerLogin, translate_errors
from minuta.mail.errors import MailError, MailErrorCode
from minuta.mail.imap_login import close_client, open_client

logger = logging.getLogger(__name__)

# The most that is downloaded of a message, or of each text part of a larger message.
MAX_CONTENT_BYTES = 256 * 1024
MAX_TEXT_PART_COUNT = 4
TEXT_PART_TYPES = {b"text/plain", b"text/html", b"text/calendar", b"application/ics"}


@dataclass(frozen=True)
class FetchedMessage:
    uid: int
    received_at: datetime
    is_read: bool
    content: bytes


class InboxReader:
    def __init__(self, login: ServerLogin, policy: ConnectionPolicy) -> None:
        self._login = login
        self._policy = policy
        self.uid_validity = self._connect_client()

    def close(self) -> None:
        close_client(self._client)

    def list_uids(self, after_uid: int, since: date) -> list[int]:
        """Return the UIDs above after_uid of the messages received from since on, ascending."""
        uids = self._client.search(["UID", f"{after_uid + 1}:*", "SINCE", since, "UNDELETED"])
        # The range "n:*" includes the last message even when its UID is below n.
        return sorted(uid for uid in uids if uid > after_uid)

    def fetch_messages(self, uids: Sequence[int]) -> list[FetchedMessage]:
        """Return the messages with uids in UID order, except those that the server cannot read."""
        try:
            return self._fetch_batch(uids)
        except IMAPClientError:
            # Some servers close the connection when they meet a damaged message.
            self._reconnect_client()
        if len(uids) == 1:
            logger.warning("The IMAP server did not return uid=%d", uids[0])
            return []
        return [message for uid in uids for message in self.fetch_messages([uid])]

    def _connect_client(self) -> int:
        """Open INBOX read-only and return its UIDVALIDITY."""
        self._client = open_client(self._login, self._policy)
        try:
            response = self._client.select_folder("INBOX", readonly=True)
            if b"UIDVALIDITY" not in response:
                raise MailError(MailErrorCode.SERVER_ERROR)
            return int(response[b"UIDVALIDITY"])
        except BaseException:
            self.close()
            raise

    def _reconnect_client(self) -> None:
        self.close()
        if self._connect_client() != self.uid_validity:
            raise MailError(MailErrorCode.SERVER_ERROR)

    def _fetch_batch(self, uids: Sequence[int]) -> list[FetchedMessage]:
        selectors = ["FLAGS", "INTERNALDATE", f"BODY.PEEK[]<0.{MAX_CONTENT_BYTES}>"]
        messages = []
        for uid, response in sorted(self._client.fetch(uids, selectors).items()):
            content, received_at = response.get(b"BODY[]<0>"), response.get(b"INTERNALDATE")
            # Another client can delete a message between the search and the fetch.
            if not content or not received_at:
                continue
            if len(content) >= MAX_CONTENT_BYTES:
                content = self._fetch_without_attachments(uid) or content
            messages.append(FetchedMessage(uid, received_at, SEEN in response[b"FLAGS"], content))
        return messages

    def _fetch_without_attachments(self, uid: int) -> bytes | None:
        """Return the message uid rebuilt from its text parts, or None if it is not multipart."""
        structure = self._client.fetch([uid], ["BODYSTRUCTURE"]).get(uid, {}).get(b"BODYSTRUCTURE")
        if not structure or not structure.is_multipart:
            return None
        sections = list(_find_text_sections(structure))[:MAX_TEXT_PART_COUNT]
        selectors = ["BODY.PEEK[HEADER]"]
        for section in sections:
            selectors.append(f"BODY.PEEK[{section}.MIME]")
            selectors.append(f"BODY.PEEK[{section}]<0.{MAX_CONTENT_BYTES}>")
        response = self._client.fetch([uid], selectors).get(uid)
        return _join_sections(response, sections) if response else None


@contextmanager
def open_inbox(login: ServerLogin, policy: ConnectionPolicy) -> Iterator[InboxReader]:
    """Yield a reader of INBOX. Network and protocol errors in the block become MailError."""
    with translate_errors(), closing(InboxReader(login, policy)) as reader:
        yield reader


def check_imap_login(login: ServerLogin, policy: ConnectionPolicy) -> None:
    with open_inbox(login, policy):
        pass


def _find_text_sections(structure: Any, prefix: str = "") -> dict[str, bytes]:
    """Return the types of a multipart BODYSTRUCTURE's text parts by section number ("1.2")."""
    parts, subtype = structure[:2]
    types: dict[str, bytes] = {}
    for number, part in enumerate(parts, start=1):
        if part.is_multipart:
            types |= _find_text_sections(part, f"{prefix}{number}.")
        elif (content_type := b"/".join(part[:2]).lower()) in TEXT_PART_TYPES:
            types[f"{prefix}{number}"] = content_type
    if subtype.lower() == b"alternative" and b"text/plain" in types.values():
        return {section: value for section, value in types.items() if value != b"text/html"}
    return types


def _join_sections(response: dict[bytes, bytes | None], sections: list[str]) -> bytes:
    def get_value(key: str) -> bytes:
        return response.get(key.encode()) or b""

    boundary = token_hex(16).encode()
    # The parser uses the first Content-Type, so this one overrides the message's own.
    chunks = [b"Content-Type: multipart/mixed; boundary=%s\r\n" % boundary]
    chunks.append(get_value("BODY[HEADER]"))
    for section in sections:
        chunks.append(b"\r\n--%s\r\n" % boundary)
        chunks += [get_value(f"BODY[{section}.MIME]"), get_value(f"BODY[{section}]<0>")]
    return b"".join([*chunks, b"\r\n--%s--\r\n" % boundary])
