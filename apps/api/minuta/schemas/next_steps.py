from marshmallow import fields, validate

from minuta.models.base import MAX_TITLE_LENGTH
from minuta.models.next_step import NextStepState
from minuta.schemas.base import ApiSchema, CreateSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import CalendarDate, Text, Timestamp


class NextStepFields(ApiSchema):
    title = Text(MAX_TITLE_LENGTH, required=True)
    suggested_due = CalendarDate(allow_none=True)
    assignee_contact_id = fields.UUID(allow_none=True)


class NextStepCreateSchema(NextStepFields, CreateSchema):
    meeting_id = fields.UUID(required=True)


class NextStepUpdateSchema(NextStepFields, UpdateSchema):
    state = fields.Enum(
        NextStepState,
        by_value=True,
        validate=validate.NoneOf(
            [NextStepState.CONVERTED], error="invalid: POST /tasks with sourceStepId converts"
        ),
    )


class NextStepSchema(NextStepFields, RecordSchema):
    created_at = Timestamp()
    meeting_id = fields.UUID()
    state = fields.Enum(NextStepState, by_value=True)
    segment_index = fields.Integer(allow_none=True)
    start_ms = fields.Integer(allow_none=True)
    quote = fields.String(allow_none=True)
