from collections.abc import Iterator, Mapping
from http import HTTPStatus
from typing import Any

from marshmallow import fields

from minuta.errors import ApiError
from minuta.schemas.base import ApiSchema, ResponseSchema


class ErrorDetailSchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(
        fields.String(),
        fields.List(fields.String()),
        data_key="fields",
        metadata={"description": "Error codes by field name."},
    )


class ErrorResponseSchema(ResponseSchema):
    error = fields.Nested(ErrorDetailSchema)


def build_validation_error(messages_by_field: Mapping[str, Any]) -> ApiError:
    """Return the 422 for marshmallow's messages, each of which is "code" or "code: detail"."""
    codes_by_field: dict[str, list[str]] = {}
    descriptions: list[str] = []
    for field_name, messages in messages_by_field.items():
        codes = codes_by_field[field_name] = []
        for message in _flatten_messages(messages):
            code, _, detail = message.partition(": ")
            if code not in codes:
                codes.append(code)
                descriptions.append(f"{field_name}: {detail or code}")
    return ApiError(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        "validation_failed",
        "; ".join(descriptions),
        codes_by_field,
    )


def _flatten_messages(messages: Mapping[Any, Any] | list[str]) -> Iterator[str]:
    if isinstance(messages, Mapping):
        for nested_messages in messages.values():
            yield from _flatten_messages(nested_messages)
    else:
        yield from messages
