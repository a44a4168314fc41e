from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from minuta.schemas.base import ApiSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import Timestamp


class SpeakerFields(ApiSchema):
    contact_id = fields.UUID(allow_none=True)
    is_owner = fields.Boolean()
    merged_into_id = fields.UUID(
        allow_none=True,
        metadata={"description": "Another speaker of the meeting, who can be merged in turn."},
    )


class SpeakerUpdateSchema(SpeakerFields, UpdateSchema):
    @validates_schema
    def validate_identity(self, values: dict[str, Any], **_options: Any) -> None:
        if values.get("is_owner") and values.get("contact_id"):
            raise ValidationError("invalid: must be null when isOwner is true", "contactId")


class SpeakerSchema(SpeakerFields, RecordSchema):
    created_at = Timestamp()
    meeting_id = fields.UUID()
    number = fields.Integer()
