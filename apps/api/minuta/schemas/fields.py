"""Field types and validators that several schemas share.

A validation message is "code" or "code: detail". Clients translate the code, and the detail
goes into the error's message.
"""

import re
from collections.abc import Callable, Mapping
from datetime import UTC, date, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate

from minuta.models.base import MAX_EMAIL_LENGTH, MAX_NOTES_LENGTH
from minuta.parsing.addresses import parse_email
from minuta.parsing.errors import ParseError

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
MIN_YEAR = 1900
MAX_YEAR = 2999


def require_range(minimum: int, maximum: int) -> validate.Range:
    return validate.Range(minimum, maximum, error="out_of_range: must be from {min} to {max}")


def require_min_length(min_length: int) -> validate.Length:
    return validate.Length(min=min_length, error="too_short: needs at least {min} characters")


def _validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"out_of_range: the year must be from {MIN_YEAR} to {MAX_YEAR}")


class ExactText(fields.String):
    """Text of at most max_length characters, kept exactly as it was sent."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(metadata={"maxLength": max_length}, **kwargs)
        self.max_length = max_length

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> Any:
        text = super()._deserialize(value, attr, data, **kwargs)
        if len(text) > self.max_length:
            raise ValidationError(f"too_long: the limit is {self.max_length} characters")
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("invalid: contains NUL or an unpaired surrogate")
        return self.normalize_text(text)

    def normalize_text(self, text: str) -> str | None:
        return text


class Text(ExactText):
    """Trimmed text, passed through parse. Blank is None with allow_none, and otherwise an error."""

    def __init__(self, max_length: int, parse: Callable[[str], str] = str, **kwargs: Any) -> None:
        super().__init__(max_length, **kwargs)
        self.parse = parse

    def normalize_text(self, text: str) -> str | None:
        trimmed_text = text.strip()
        if not trimmed_text:
            if self.allow_none:
                return None
            raise ValidationError("required")
        try:
            return self.parse(trimmed_text)
        except ParseError as error:
            raise ValidationError(f"{error.code}: {error.detail}") from error


class Notes(ExactText):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_NOTES_LENGTH, **kwargs)


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, parse_email, **kwargs)


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_validate_year, **kwargs)


class Timestamp(fields.AwareDateTime):
    """Loads ISO 8601 with any offset. Dumps UTC in one fixed width, which sorts as text."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_validate_year, **kwargs)

    def _serialize(
        self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> str | None:
        if value is None:
            return None
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
