"""Phone numbers in national or international notation."""

import phonenumbers

from minuta.parsing.errors import ParseError

MAX_E164_LENGTH = len("+") + 15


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
