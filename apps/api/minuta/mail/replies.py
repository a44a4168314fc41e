"""Separates what a sender wrote from the messages that they quoted or forwarded."""

import re
from itertools import pairwise

from minuta.mail.signatures import remove_signature
from minuta.mail.text import normalize_paragraphs
from minuta.nlp.text import fold_text

MAX_LINE_COUNT = 1000
MAX_NESTING_DEPTH = 5
# Mail programs wrap a long attribution ("On Monday, Rui wrote:") over several lines.
MAX_ATTRIBUTION_LINE_COUNT = 3
MAX_ATTRIBUTION_LENGTH = 300
HEADER_BLOCK_LINE_COUNT = 8
MIN_HEADER_COUNT = 3

# The patterns match folded text: lower case, without accents.
REPLY_SUBJECT = re.compile(r"res?\s?:")
FORWARD_SUBJECT = re.compile(r"(fwd?|enc|rv)\s?:")
FORWARD_MARKER = re.compile(
    r"[-\s]*(begin |inicio del |inicio da )?"
    r"(forwarded message|mensaje reenviado|mensagem (re)?encaminhada)\s*(:$|--|$)"
)
REPLY_MARKER = re.compile(
    r"-{2,}\s*((original|reply) message|original appointment|(mensaje|mensagem) original)\s*--"
)
HEADER_LINE = re.compile(
    r"\*?(?P<name>from|de|sent|date|fecha|data|enviad[oa]s?( el| em)?|to|para|a|cc|bcc|cco"
    r"|subject|asunto|assunto|sujet|objet|reply-to|responder a|importance|importancia)\s?\*?:"
)
SUBJECT_HEADER_NAMES = {"subject", "asunto", "assunto", "sujet", "objet"}
SENDER_HEADER_NAMES = {"from", "de"}
ATTRIBUTION_START = re.compile(r"[-\s]*((on|em|el|no dia) |as? \d)")
ATTRIBUTION_END = re.compile(r"\b(wrote|writes|escreveu|escribio)(\s?:|\s?-{2,}| .*\d.*:)$")
ADDRESS = re.compile(r"\w@\w")
DATE_OR_TIME = re.compile(r"\b\d{4}\b|\d[:/]\d")
# Link targets and image placeholders that mail programs add to plain text.
INLINE_REFERENCE = re.compile(r" ?<(https?://|mailto:)[^\s<>]*>|\[(cid|image):[^][\n]*]")


def extract_new_text(body: str, subject: str = "") -> str:
    """Return body without quoted replies and signatures. A forward keeps the forwarded text."""
    lines = body_lines = body.strip().splitlines()[:MAX_LINE_COUNT]
    is_reply = bool(REPLY_SUBJECT.match(fold_text(subject)))
    is_forward = bool(FORWARD_SUBJECT.match(fold_text(subject)))
    new_lines: list[str] = []
    for _ in range(MAX_NESTING_DEPTH):
        own_lines, embedded_lines = _split_embedded_message(lines)
        new_lines += remove_signature(_remove_quotes(own_lines))
        has_forward_marker = embedded_lines and FORWARD_MARKER.match(_fold_line(embedded_lines[0]))
        is_complete = is_reply or _has_text(new_lines)
        if not embedded_lines or (is_complete and not is_forward and not has_forward_marker):
            break
        lines, is_forward = _remove_introduction(embedded_lines), False
    # Some programs forward a message by quoting it.
    if not is_reply and not _has_text(new_lines):
        new_lines = _remove_introduction(body_lines)
    return normalize_paragraphs(INLINE_REFERENCE.sub("", "\n".join(new_lines)))


def _split_embedded_message(lines: list[str]) -> tuple[list[str], list[str]]:
    """Split lines where another message starts that runs to their end."""
    for index, line in enumerate(lines):
        if FORWARD_MARKER.match(_fold_line(line)) and not _continues_quote(lines, index):
            return lines[:index], lines[index:]
        if not _is_quoted(line) and _starts_unquoted_reply(lines, index):
            return lines[:index], lines[index:]
    return lines, []


def _continues_quote(lines: list[str], index: int) -> bool:
    """Tell a forward inside a quoted reply from Apple Mail's own forward, which is quoted too."""
    return _is_quoted(lines[index]) and any(
        _is_quoted(line) or ATTRIBUTION_END.search(_fold_line(line)[-MAX_ATTRIBUTION_LENGTH:])
        for line in lines[max(index - MAX_ATTRIBUTION_LINE_COUNT, 0) : index]
    )


def _starts_unquoted_reply(lines: list[str], index: int) -> bool:
    if _is_reply_marker(lines, index) or _starts_header_block(lines, index):
        return True
    line_count = _count_attribution_lines(lines, index)
    return line_count > 0 and not _starts_quote(lines, index + line_count)


def _is_reply_marker(lines: list[str], index: int) -> bool:
    text = _fold_line(lines[index])
    # In any language, a title between dashes directly above headers is such a marker.
    is_title = text.startswith("---") and _starts_header_block(lines, index + 1)
    return is_title or bool(REPLY_MARKER.match(text))


def _starts_header_block(lines: list[str], index: int) -> bool:
    if index >= len(lines) or not HEADER_LINE.match(_fold_line(lines[index])):
        return False
    block = [_fold_line(line) for line in lines[index : index + HEADER_BLOCK_LINE_COUNT]]
    names = {match["name"] for line in block if (match := HEADER_LINE.match(line))}
    # An itinerary also has "From:", "To:" and "Date:", but no subject and no address.
    is_about_mail = names & SUBJECT_HEADER_NAMES or ADDRESS.search(block[0])
    return len(names) >= MIN_HEADER_COUNT and bool(names & SENDER_HEADER_NAMES and is_about_mail)


def _count_attribution_lines(lines: list[str], index: int) -> int:
    """Return the number of lines of the attribution that starts at index, or 0 for none."""
    first_line = _fold_line(lines[index])
    can_wrap = ATTRIBUTION_START.match(first_line) or "<" in first_line
    text = ""
    for line_count in range(1, MAX_ATTRIBUTION_LINE_COUNT + 1 if can_wrap else 2):
        end_index = index + line_count
        line = _fold_line(lines[end_index - 1]) if end_index <= len(lines) else ""
        text = f"{text} {line}".strip()
        starts_another = line_count > 1 and ATTRIBUTION_START.match(line)
        if not line or starts_another or len(text) > MAX_ATTRIBUTION_LENGTH:
            break
        if _is_attribution(text, precedes_quote=_starts_quote(lines, end_index)):
            return line_count
    return 0


def _is_attribution(text: str, precedes_quote: bool) -> bool:
    has_address, has_date = bool(ADDRESS.search(text)), bool(DATE_OR_TIME.search(text))
    if ATTRIBUTION_END.search(text):
        return precedes_quote or has_address or has_date
    # Attributions in other languages, and those without a verb.
    return precedes_quote and has_date and (text.endswith(":") or has_address)


def _remove_quotes(lines: list[str]) -> list[str]:
    """Drop quoted lines and their attributions, keeping answers between and below them."""
    kept_lines = []
    index = 0
    while index < len(lines):
        dropped_count = 1 if _is_quoted(lines[index]) else _count_attribution_lines(lines, index)
        if not dropped_count:
            kept_lines.append(lines[index])
        index += dropped_count or 1
    return kept_lines


def _remove_introduction(lines: list[str]) -> list[str]:
    """Return an embedded message's body, unquoted, without its marker, attribution or headers."""
    if not lines:
        return []
    is_marker = FORWARD_MARKER.match(_fold_line(lines[0])) or _is_reply_marker(lines, 0)
    index = 1 if is_marker else _count_attribution_lines(lines, 0)
    index = _skip_headers(lines, index)
    if _starts_quote(lines, index):
        return [line.lstrip().removeprefix(">").removeprefix(" ") for line in lines[index:]]
    return lines[index:]


def _skip_headers(lines: list[str], start_index: int) -> int:
    """Return the index of the first line from start_index on that is not blank or a header."""
    texts = [*map(_fold_line, lines[start_index:]), ""]
    is_header = False
    for offset, (text, next_text) in enumerate(pairwise(texts)):
        # A long subject or list of recipients continues on the next line.
        is_continuation = HEADER_LINE.match(next_text) or (is_header and ADDRESS.search(text))
        is_header = bool(text and (HEADER_LINE.match(text) or is_continuation))
        if text and not is_header:
            return start_index + offset
    return len(lines)


def _starts_quote(lines: list[str], index: int) -> bool:
    next_lines = lines[index : index + MAX_ATTRIBUTION_LINE_COUNT]
    return _is_quoted(next((line for line in next_lines if line.strip()), ""))


def _is_quoted(line: str) -> bool:
    return line.lstrip().startswith(">")


def _has_text(lines: list[str]) -> bool:
    return any(line.strip("-_ \t") for line in lines)


def _fold_line(line: str) -> str:
    return fold_text(line.lstrip("> \t").strip())
