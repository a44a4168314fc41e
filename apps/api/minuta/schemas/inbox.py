from marshmallow import fields

from minuta.mail.linking import LinkReason
from minuta.models.inbox_item import (
    MAX_SENDER_LENGTH,
    MAX_SNIPPET_LENGTH,
    MAX_SUBJECT_LENGTH,
    AlertType,
    InboxItemKind,
    LinkedType,
)
from minuta.schemas.base import (
    ApiSchema,
    CreateSchema,
    PageSchema,
    RecordSchema,
    ResponseSchema,
    UpdateSchema,
)
from minuta.schemas.fields import EmailAddress, ExactText, Notes, Text, Timestamp, require_range


class InvitationSchema(ResponseSchema):
    title = fields.String()
    starts_at = Timestamp()
    duration_min = fields.Integer()
    is_all_day = fields.Boolean(
        metadata={"description": "When true, startsAt is midnight in the user's time zone."}
    )
    call_url = fields.String(allow_none=True)
    location = fields.String(allow_none=True)


class InboxContentFields(ApiSchema):
    kind = fields.Enum(InboxItemKind, by_value=True)
    sender = Text(MAX_SENDER_LENGTH, required=True)
    sender_name = Text(MAX_SENDER_LENGTH, allow_none=True)
    sender_address = EmailAddress(allow_none=True)
    subject = ExactText(MAX_SUBJECT_LENGTH)
    snippet = ExactText(MAX_SNIPPET_LENGTH)
    received_at = Timestamp()


class InboxEditableFields(ApiSchema):
    linked_type = fields.Enum(LinkedType, by_value=True, allow_none=True)
    linked_id = fields.UUID(
        allow_none=True,
        metadata={"description": "Send it with linkedType to accept or change the link."},
    )
    link_confidence = fields.Float(validate=require_range(0, 1))
    is_link_confirmed = fields.Boolean(
        metadata={"description": "The user accepted, chose or removed the link."}
    )
    read = fields.Boolean()
    archived = fields.Boolean()


class InboxItemCreateSchema(InboxContentFields, InboxEditableFields, CreateSchema):
    body = Notes()


class InboxItemUpdateSchema(InboxEditableFields, UpdateSchema):
    pass


class InboxItemSchema(InboxContentFields, InboxEditableFields, RecordSchema):
    created_at = Timestamp()
    link_reason = fields.Enum(LinkReason, by_value=True, allow_none=True)
    link_candidate_ids = fields.List(
        fields.UUID(),
        metadata={"description": "Likely projects and deals, best first. Some may be deleted."},
    )
    alert_type = fields.Enum(AlertType, by_value=True, allow_none=True)
    meeting_id = fields.UUID(allow_none=True)
    invitation = fields.Nested(InvitationSchema, allow_none=True)


class InboxItemDetailSchema(InboxItemSchema):
    body = fields.String()


class InboxItemPageSchema(PageSchema):
    items = fields.List(fields.Nested(InboxItemSchema))
