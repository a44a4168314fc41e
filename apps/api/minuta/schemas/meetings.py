from marshmallow import fields

from minuta.languages import Language
from minuta.models.base import MAX_TITLE_LENGTH, MAX_URL_LENGTH
from minuta.models.meeting import (
    MAX_DURATION_MIN,
    MAX_LOCATION_LENGTH,
    MIN_DURATION_MIN,
    FailureReason,
    MeetingStatus,
)
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import Notes, Text, Timestamp, require_range


class MeetingFields(ApiSchema):
    title = Text(MAX_TITLE_LENGTH, required=True)
    starts_at = Timestamp(required=True)
    duration_min = fields.Integer(
        strict=True, validate=require_range(MIN_DURATION_MIN, MAX_DURATION_MIN)
    )
    call_url = Text(MAX_URL_LENGTH, allow_none=True)
    location = Text(MAX_LOCATION_LENGTH, allow_none=True)
    project_id = fields.UUID(allow_none=True)
    deal_id = fields.UUID(allow_none=True)
    notes = Notes()
    language = fields.Enum(Language, by_value=True, allow_none=True)
    calendar_event_key = Text(MAX_URL_LENGTH, allow_none=True)
    status = fields.Enum(
        MeetingStatus,
        by_value=True,
        metadata={"description": "A client can only start or discard a recording with this."},
    )


class MeetingCreateSchema(MeetingFields, CreateSchema):
    pass


class MeetingUpdateSchema(MeetingFields, UpdateSchema):
    pass


class MeetingSchema(MeetingFields, RecordSchema):
    created_at = Timestamp()
    failure_reason = fields.Enum(FailureReason, by_value=True, allow_none=True)
    is_bot_in_lobby = fields.Boolean()
    processing_percent = fields.Integer(allow_none=True)
    audio_path = fields.String(allow_none=True)
    audio_duration_ms = fields.Integer(allow_none=True)
    transcript_revision = fields.Integer()


class MeetingPageSchema(PageSchema):
    items = fields.List(fields.Nested(MeetingSchema))
