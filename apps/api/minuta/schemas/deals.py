from collections.abc import Mapping
from typing import Any

from babel.numbers import is_currency
from marshmallow import ValidationError, fields

from minuta.models.base import MAX_NAME_LENGTH
from minuta.models.deal import DealStage
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import CalendarDate, Notes, Text, Timestamp

MAX_AMOUNT_LENGTH = 30


class Money(Text):
    """A decimal string, or a whole JSON number. The service parses it in the user's language."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_AMOUNT_LENGTH, **kwargs)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> Any:
        text = str(value) if isinstance(value, int) else value
        return super()._deserialize(text, attr, data, **kwargs)


def _validate_currency(currency: str) -> None:
    if not is_currency(currency):
        raise ValidationError("invalid_currency: not an ISO 4217 code")


class DealFields(ApiSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    stage = fields.Enum(DealStage, by_value=True)
    value = Money()
    currency = Text(3, str.upper, validate=_validate_currency)
    company_id = fields.UUID(allow_none=True)
    expected_close = CalendarDate(allow_none=True)
    notes = Notes()


class DealCreateSchema(DealFields, CreateSchema):
    pass


class DealUpdateSchema(DealFields, UpdateSchema):
    pass


class DealSchema(DealFields, RecordSchema):
    created_at = Timestamp()


class DealPageSchema(PageSchema):
    items = fields.List(fields.Nested(DealSchema))
