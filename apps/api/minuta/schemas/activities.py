from marshmallow import fields

from minuta.models.activity import ActivityVerb
from minuta.models.link import LinkableType
from minuta.schemas.base import RecordSchema
from minuta.schemas.fields import Timestamp


class ActivitySchema(RecordSchema):
    entity_type = fields.Enum(LinkableType, by_value=True)
    entity_id = fields.UUID()
    verb = fields.Enum(ActivityVerb, by_value=True)
    title = fields.String()
    record_count = fields.Integer()
    at = Timestamp()
