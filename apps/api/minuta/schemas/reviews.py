from marshmallow import fields

from minuta.languages import Language
from minuta.models.transcript import MAX_SEGMENT_LENGTH
from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import Text, Timestamp
from minuta.schemas.next_steps import NextStepSchema
from minuta.schemas.summaries import SummarySchema


class TranscriptSegmentSchema(ResponseSchema):
    index = fields.Integer()
    speaker = fields.String(metadata={"description": 'A name, or a label such as "Speaker 2".'})
    speaker_id = fields.UUID(metadata={"description": "The speaker after all merges."})
    start_ms = fields.Integer()
    end_ms = fields.Integer()
    text = fields.String()


class TranscriptSchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer(metadata={"description": "The meeting's transcriptRevision."})
    language = fields.Enum(Language, by_value=True)
    segments = fields.List(fields.Nested(TranscriptSegmentSchema))


class ReviewSchema(ResponseSchema):
    transcript = fields.Nested(TranscriptSchema, allow_none=True)
    summary = fields.Nested(SummarySchema, allow_none=True)
    next_steps = fields.List(fields.Nested(NextStepSchema))


class SegmentUpdateSchema(ApiSchema):
    text = Text(MAX_SEGMENT_LENGTH, required=True)
    updated_at = Timestamp(metadata={"description": "When the user made the edit."})
    transcript_id = fields.UUID(
        metadata={"description": "The transcript that the user saw. A replaced one gives 409."}
    )


class RetrySchema(ApiSchema):
    language = fields.Enum(
        Language,
        by_value=True,
        allow_none=True,
        metadata={"description": "Null detects the language. Omit it to keep the meeting's."},
    )
    discard_corrections = fields.Boolean(load_default=False)
