from marshmallow import fields, validate

from minuta.nlp.notes.types import SummaryLineKind
from minuta.schemas.base import RecordSchema, ResponseSchema
from minuta.schemas.fields import Timestamp


class SummaryLineSchema(ResponseSchema):
    kind = fields.String(validate=validate.OneOf([kind.value for kind in SummaryLineKind]))
    text = fields.String()
    segment_index = fields.Integer()
    start_ms = fields.Integer()


class SummarySchema(RecordSchema):
    meeting_id = fields.UUID()
    text = fields.String()
    lines = fields.List(fields.Nested(SummaryLineSchema))
    generated_at = Timestamp()
