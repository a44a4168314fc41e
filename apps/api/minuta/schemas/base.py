"""Base schemas. A record type declares its fields once and combines them with these."""

from typing import Any

from marshmallow import Schema, fields

from minuta.casing import convert_to_camel_case
from minuta.schemas.fields import Timestamp, require_range

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500


class ApiSchema(Schema):
    """Uses camelCase keys, and error codes in place of marshmallow's English messages."""

    error_messages = {"unknown": "unknown_field", "type": "invalid"}  # noqa: RUF012

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_obj.data_key or field_name)
        _use_error_codes(field_obj)


class ResponseSchema(ApiSchema):
    """A response in which every field is present, so that generated types are not optional."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PartialSchema(ApiSchema):
    """A request in which every field is optional."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False


class RecordSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    version = fields.Integer()
    updated_at = Timestamp()

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # The default also tries mappings and dotted paths, which is a third of a feed page's time.
        return getattr(obj, attr)


class CreateSchema(ApiSchema):
    id = fields.UUID(metadata={"description": "A client id makes the request safe to repeat."})
    updated_at = Timestamp(metadata={"description": "When the user created the record."})


class UpdateSchema(PartialSchema):
    updated_at = Timestamp(metadata={"description": "When the user made the edit."})


class PageQuerySchema(ApiSchema):
    cursor = fields.UUID(load_default=None)
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=require_range(1, MAX_PAGE_SIZE))


class PageSchema(ResponseSchema):
    next_cursor = fields.UUID(allow_none=True)


def get_component_name(schema: Schema) -> str:
    """Return the name of schema in openapi.json."""
    return type(schema).__name__.removesuffix("Schema")


def _use_error_codes(field: fields.Field[Any]) -> None:
    field.error_messages = {
        key: "required" if key in {"required", "null"} else "invalid"
        for key in field.error_messages
    }
    if isinstance(field, fields.List):
        _use_error_codes(field.inner)
