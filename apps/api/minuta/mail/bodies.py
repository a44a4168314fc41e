"""Reads the text and the calendar files in a MIME message."""

from email.message import MIMEPart

import webencodings

from minuta.mail.html_text import convert_html_to_text
from minuta.mail.text import normalize_paragraphs

CALENDAR_TYPES = {"text/calendar", "application/ics"}


def read_body(part: MIMEPart) -> str:
    """Return the plain text that a mail program would show for part."""
    content_type = part.get_content_type()
    if part.is_multipart():
        return _read_multipart_body(part)
    if part.is_attachment():
        return ""
    if content_type == "text/html":
        return normalize_paragraphs(convert_html_to_text(_decode_part(part)))
    # A multipart whose boundary is missing has one text payload.
    if content_type == "text/plain" or part.get_content_maintype() == "multipart":
        return normalize_paragraphs(_decode_part(part))
    return ""


def find_calendar_text(message: MIMEPart) -> str | None:
    for part in message.walk():
        has_calendar_name = part.get_filename("").lower().endswith(".ics")
        if part.get_content_type() in CALENDAR_TYPES or has_calendar_name:
            return _decode_part(part)
    return None


def _read_multipart_body(part: MIMEPart) -> str:
    children = [child for child in part.get_payload() if isinstance(child, MIMEPart)]
    if part.get_content_type() == "multipart/alternative":
        children.sort(key=lambda child: child.get_content_type() != "text/plain")
        return _read_first_body(children)
    attached_messages = [child for child in children if _is_attached_message(child)]
    texts = [read_body(child) for child in children if not _is_attached_message(child)]
    return "\n\n".join(filter(None, texts)) or _read_first_body(attached_messages)


def _read_first_body(parts: list[MIMEPart]) -> str:
    return next(filter(None, map(read_body, parts)), "")


def _is_attached_message(part: MIMEPart) -> bool:
    return part.get_content_maintype() == "message"


def _decode_part(part: MIMEPart) -> str:
    content = part.get_payload(decode=True)
    if not isinstance(content, bytes):
        return ""
    encoding = webencodings.lookup(part.get_content_charset("utf-8")) or webencodings.UTF8
    return webencodings.decode(content, encoding)[0]
