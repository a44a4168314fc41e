"""Splits a vCard file (2.1 to 4.0) into cards and their decoded properties.

vobject.readComponents stops at the first faulty line and decodes every photo, so this module
uses the library's line parser instead.
"""

import io
import quopri
import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from vobject.base import ParseError, getLogicalLines, parseLine
from vobject.icalendar import stringToTextValues

from minuta.contact_files.decoding import decode_text

# Some iPhone exports end their lines with CR CR LF.
LINE_ENDING = re.compile(r"\r{0,2}\n|\r")
# Quoted-printable allows blanks after the "=" of a soft line break, and vobject does not.
SOFT_BREAK_PADDING = re.compile(r"(?<==)[ \t]+(?=\n(?![ \t]))")
# Android writes a custom label in a parameter syntax that no vCard version has.
ANDROID_CUSTOM_LABEL = re.compile(r"^([^:]{1,100});X-CUSTOM\((?:[\w-]+=[\w-]+,){0,2}([^:()]*)\)")
# Apple and Google also escape ":" and '"'.
ESCAPED_CHARACTERS = '\\;,Nn:"'
BINARY_PROPERTY_NAMES = {"PHOTO", "LOGO", "SOUND", "KEY", "X-MS-CARDPICTURE"}


@dataclass(frozen=True)
class Property:
    name: str
    escaped_text: str
    # Lower-case TYPE values, such as "work" and "pref".
    types: list[str] = field(default_factory=list)
    # Apple ties a custom label to a property by giving both the same group.
    group: str | None = None

    def get_text(self) -> str:
        return self._split_text(None)[0]

    def list_components(self) -> list[str]:
        return self._split_text(";")

    def _split_text(self, separator: str | None) -> list[str]:
        parts = stringToTextValues(self.escaped_text, separator, ESCAPED_CHARACTERS)
        return [part.strip() for part in parts]


@dataclass
class Card:
    number: int
    properties: list[Property] = field(default_factory=list)
    is_damaged: bool = False


def read_cards(text: str) -> Iterator[Card]:
    # A stack, because vCard 2.1 nests the card of an AGENT.
    open_cards: list[Card] = []
    card_count = 0
    for line in _unfold_lines(text):
        # Concatenated files have a byte order mark before each card.
        keyword = line.strip("\ufeff \t").upper()
        if keyword == "BEGIN:VCARD":
            card_count += 1
            open_cards.append(Card(card_count))
        elif keyword == "END:VCARD" and open_cards:
            yield open_cards.pop()
        elif keyword and open_cards:
            _add_line(open_cards[-1], line)
    for card in open_cards:
        card.is_damaged = True
        yield card


def _unfold_lines(text: str) -> Iterator[str]:
    normalized_text = SOFT_BREAK_PADDING.sub("", LINE_ENDING.sub("\n", text))
    return (line for line, _line_number in getLogicalLines(io.StringIO(normalized_text)))


def _add_line(card: Card, line: str) -> None:
    try:
        card.properties.append(_parse_property(line))
    except ParseError:
        # Some programs do not indent the further lines of a note or of base64 data.
        if not card.properties or card.properties[-1].name not in BINARY_PROPERTY_NAMES:
            card.properties.append(Property("NOTE", line))
    except (LookupError, UnicodeError):
        # CHARSET names no text encoding.
        card.is_damaged = True


def _parse_property(line: str) -> Property:
    name, parameter_lists, text, group = parseLine(
        ANDROID_CUSTOM_LABEL.sub(_convert_custom_label, line)
    )
    parameters = _index_parameters(parameter_lists)
    types = parameters.get("type", [])
    if "quoted-printable" in types + parameters.get("encoding", []):
        text = _decode_quoted_printable(text, parameters.get("charset", []))
    if parameters.get("pref") == ["1"]:
        types.append("pref")
    return Property(name.upper(), text, types, group and group.lower())


def _convert_custom_label(match: re.Match[str]) -> str:
    """Return the text of an ANDROID_CUSTOM_LABEL match with the label as a TYPE parameter."""
    label = _decode_quoted_printable(match[2], ["utf-8"]).replace('"', "")
    return f'{match[1]};TYPE="{label}"'


def _index_parameters(parameter_lists: list[list[str]]) -> dict[str, list[str]]:
    parameters: dict[str, list[str]] = {}
    for name, *values in parameter_lists:
        # vCard 2.1 writes "TEL;CELL" for "TEL;TYPE=CELL".
        key, text = (name.lower(), ",".join(values)) if values else ("type", name)
        parameters.setdefault(key, []).extend(text.lower().split(","))
    return parameters


def _decode_quoted_printable(text: str, charsets: list[str]) -> str:
    content = quopri.decodestring(text.encode())
    if charsets:
        # Android cuts long values in the middle of a character.
        content = content.decode(charsets[0], errors="replace").encode(errors="replace")
    return LINE_ENDING.sub("\n", decode_text(content))
