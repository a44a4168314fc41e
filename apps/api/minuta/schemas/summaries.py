from marshmallow import fields

from minuta.schemas.base import RecordSchema
from minuta.schemas.fields import Timestamp


class SummarySchema(RecordSchema):
    meeting_id = fields.UUID()
    text = fields.String()
    generated_at = Timestamp()
