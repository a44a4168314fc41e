"""Turns the cards of a vCard file into contact entries."""

import re
from collections.abc import Iterator, Mapping

from minuta.contact_files.types import ContactEntry, LabeledValue
from minuta.contact_files.vcard_properties import BINARY_PROPERTY_NAMES, Card, Property, read_cards
from minuta.languages import Language
from minuta.translations import load_translations

# Properties that only programs read, or that repeat the name.
INTERNAL_PROPERTY_NAME = re.compile(
    r"""
    VERSION|PRODID|REV|UID|CLASS|PROFILE|NAME|SOURCE|MAILER|SORT-STRING|CLIENTPIDMAP|XML|KIND
    |X-AB(?:LABEL|ADR|SHOWAS)|X-MS-OL-.*|X-IMAGE.*|X-ADDRESSING-GRAMMAR|X-SHARED-PHOTO.*|VND-.*
    |X-(?:.*-)?(?:ID|\w*UID|ETAG|FILE-AS|KIND|HTML|FC-TAGS)
    """,
    re.VERBOSE,
)
INTERNAL_TYPES = {"", "pref", "internet", "voice", "quoted-printable", "8bit"}
COMPACT_DATE = re.compile(r"^(\d{4})(\d{2})(\d{2})$")
VENDOR_PREFIX = re.compile(r"^X-(?:MS-|EVOLUTION-)?")
# A longer extension name is an encoded identifier.
MAX_READABLE_NAME_LENGTH = 30

# Keys of the "vcard_labels" translations.
LABEL_KEYS = {
    "EMAIL": "email",
    "TEL": "phone",
    "X-MS-TEL": "phone",
    "ADR": "address",
    "LABEL": "address",
    "ORG": "company",
    "TITLE": "job_title",
    "ROLE": "job_title",
    "NICKNAME": "nickname",
    "URL": "website",
    "BDAY": "birthday",
    "X-ABDATE": "date",
    "RELATED": "related",
    "X-ABRELATEDNAMES": "related",
    "IMPP": "messaging",
    "X-MS-IMADDRESS": "messaging",
    "CATEGORIES": "groups",
}


def read_vcard_entries(text: str, language: Language) -> Iterator[ContactEntry]:
    """Yield an entry for each card except mailing groups. Details are labelled in language."""
    labels = load_translations(language)["vcard_labels"]
    return (_build_entry(card, labels) for card in read_cards(text) if not _is_group(card))


def _is_group(card: Card) -> bool:
    kinds = (item.get_text().lower() for item in card.properties if item.name.endswith("KIND"))
    return "group" in kinds


def _build_entry(card: Card, labels: Mapping[str, str]) -> ContactEntry:
    entry = ContactEntry(card.number, name=_build_name(card), is_damaged=card.is_damaged)
    # Apple wraps its built-in labels: "_$!<HomePage>!$_".
    custom_labels = {
        item.group: item.get_text().strip("_$!<>")
        for item in card.properties
        if item.name == "X-ABLABEL" and item.group
    }
    for item in filter(_holds_user_data, card.properties):
        label = _build_label(item, custom_labels.get(item.group or ""), labels)
        if item.name == "ORG" and not entry.company_name:
            entry.company_name, *units = item.list_components()
            entry.details += [LabeledValue(labels["department"], unit) for unit in units if unit]
        elif text := _format_text(item):
            _add_value(entry, item.name, LabeledValue(label, text, "pref" in item.types))
    return entry


def _holds_user_data(item: Property) -> bool:
    return not (
        item.name in {"FN", "N"}
        or item.name in BINARY_PROPERTY_NAMES
        or INTERNAL_PROPERTY_NAME.fullmatch(item.name)
    )


def _add_value(entry: ContactEntry, property_name: str, value: LabeledValue) -> None:
    match property_name:
        case "EMAIL":
            entry.emails.append(value)
        case "TEL":
            entry.phones.append(value)
        case "NOTE":
            entry.notes.append(value.value)
        case _:
            entry.details.append(value)


def _build_name(card: Card) -> str:
    formatted_names = [item.get_text() for item in card.properties if item.name == "FN"]
    structured_names = [_join_name(item) for item in card.properties if item.name == "N"]
    return next(filter(None, formatted_names + structured_names), "")


def _join_name(item: Property) -> str:
    last, first, middle, prefix, suffix, *_ = item.list_components() + [""] * 4
    return " ".join(filter(None, [prefix, first, middle, last, suffix]))


def _format_text(item: Property) -> str:
    if item.name in {"ADR", "ORG", "X-ANDROID-CUSTOM"}:
        return ", ".join(part.rstrip(",") for part in item.list_components() if part)
    if item.name.endswith(("BDAY", "ANNIVERSARY")):
        return COMPACT_DATE.sub(r"\1-\2-\3", item.get_text())
    return item.get_text().removeprefix("tel:")


def _build_label(item: Property, custom_label: str | None, labels: Mapping[str, str]) -> str:
    if item.name in LABEL_KEYS:
        title = labels[LABEL_KEYS[item.name]]
    elif len(item.name) > MAX_READABLE_NAME_LENGTH:
        title = labels["other"]
    else:
        title = VENDOR_PREFIX.sub("", item.name).replace("-", " ").capitalize()
    qualifier = custom_label or ", ".join(name for name in item.types if name not in INTERNAL_TYPES)
    return f"{title} ({qualifier})" if qualifier else title
