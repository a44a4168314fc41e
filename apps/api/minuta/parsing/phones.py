"""Phone numbers in national or international notation."""

import re

import phonenumbers

from minuta.parsing.errors import ParseError

MAX_E164_LENGTH = len("+") + 15
# A spreadsheet that reads a phone as a number drops its "+" and can append a decimal zero.
NUMERIC_CELL = re.compile(r"(?P<digits>\d{7,15})(?:[.,]0{1,2})?")
# With fewer digits, a mistyped national number is too often valid in another country.
MIN_INTERNATIONAL_DIGIT_COUNT = 11


def parse_phone(text: str, region: str | None) -> str:
    """Return text in E.164. region (ISO 3166) supplies the country code when text has none."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException as error:
        raise ParseError("invalid_phone", f"not a phone number in region={region}") from error

    e164 = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    # is_possible_number also accepts numbers without an area code, which have no E.164 form.
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE or len(e164) > MAX_E164_LENGTH:
        raise ParseError(
            "invalid_phone", f"wrong digit count for country_code={number.country_code}"
        )
    return e164


def restore_numeric_phone(text: str, region: str | None) -> str:
    """Return the phone that a spreadsheet stored as the number text. Other text is unchanged."""
    match = NUMERIC_CELL.fullmatch(text)
    if match is None:
        return text
    digits = match["digits"]
    is_international = (
        len(digits) >= MIN_INTERNATIONAL_DIGIT_COUNT
        and not _is_valid_phone(digits, region)
        and _is_valid_phone(f"+{digits}", region)
    )
    return f"+{digits}" if is_international else digits


def _is_valid_phone(text: str, region: str | None) -> bool:
    try:
        return phonenumbers.is_valid_number(phonenumbers.parse(text, region))
    except phonenumbers.NumberParseException:
        return False
