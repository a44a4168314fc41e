from marshmallow import fields

from minuta.models.link import LinkableType
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema
from minuta.schemas.fields import Timestamp


class LinkFields(ApiSchema):
    from_type = fields.Enum(LinkableType, by_value=True, required=True)
    from_id = fields.UUID(required=True)
    to_type = fields.Enum(LinkableType, by_value=True, required=True)
    to_id = fields.UUID(required=True)


class LinkCreateSchema(LinkFields, CreateSchema):
    pass


class LinkSchema(LinkFields, RecordSchema):
    created_at = Timestamp()


class LinkPageSchema(PageSchema):
    items = fields.List(fields.Nested(LinkSchema))
