from apispec import APISpec
from marshmallow import fields

from minuta.mail.errors import MailErrorCode
from minuta.models.assistant_draft import MAX_INPUT_LENGTH, DraftState
from minuta.models.deal import DealStage
from minuta.nlp.assistant.types import ActionType
from minuta.schemas.base import (
    ApiSchema,
    PageSchema,
    RecordSchema,
    ResponseSchema,
    get_component_name,
)
from minuta.schemas.draft_payloads import (
    PAYLOAD_SCHEMAS,
    PAYLOAD_UPDATE_SCHEMAS,
    EmailPayloadFields,
    require_member,
)
from minuta.schemas.fields import CalendarDate, Text, Timestamp


class DraftCandidateSchema(ResponseSchema):
    mention = fields.String(metadata={"description": "The name as the user wrote it."})
    value = fields.String(metadata={"description": "Set the field to this, or add it to a list."})
    label = fields.String()
    detail = fields.String(allow_none=True)


class PreviousDealValuesSchema(ResponseSchema):
    """Describes values that DealSchema has already serialized."""

    name = fields.String()
    stage = fields.String(validate=require_member(DealStage))
    value = fields.String()
    currency = fields.String()
    expected_close = fields.String(attribute="expectedClose", allow_none=True)


class AssistantDraftSchema(RecordSchema):
    input_text = fields.String()
    request_id = fields.UUID()
    request_index = fields.Integer()
    created_at = Timestamp()
    expires_at = Timestamp()
    action_type = fields.Enum(ActionType, by_value=True)
    payload = fields.Raw()
    field_errors = fields.Dict(
        fields.String(),
        fields.List(fields.String()),
        metadata={"description": "Error codes by payload field. Confirm needs this to be empty."},
    )
    candidates = fields.Dict(
        fields.String(),
        fields.List(fields.Nested(DraftCandidateSchema)),
        metadata={"description": "The choices for each payload field that is ambiguous."},
    )
    previous_values = fields.Nested(PreviousDealValuesSchema, allow_none=True)
    is_recurrence_ignored = fields.Boolean(
        metadata={"description": "The user asked for a repetition, and the action happens once."}
    )
    requested_date = CalendarDate(
        allow_none=True,
        metadata={"description": "The day of a meeting whose time of day was not stated."},
    )
    state = fields.Enum(DraftState, by_value=True)
    failure_code = fields.Enum(MailErrorCode, by_value=True, allow_none=True)
    result_id = fields.UUID(allow_none=True)


class AssistantDraftPageSchema(PageSchema):
    items = fields.List(fields.Nested(AssistantDraftSchema))


class AssistantRequestSchema(ApiSchema):
    text = Text(MAX_INPUT_LENGTH, required=True)
    request_id = fields.UUID(
        metadata={"description": "A client id makes the request safe to repeat."}
    )


class AssistantReplySchema(ResponseSchema):
    drafts = fields.List(fields.Nested(AssistantDraftSchema))


class EmailDraftCreateSchema(EmailPayloadFields):
    id = fields.UUID(metadata={"description": "A client id makes the request safe to repeat."})


class DraftUpdateSchema(ApiSchema):
    payload = fields.Raw(
        required=True,
        metadata={"anyOf": list(map(get_component_name, PAYLOAD_UPDATE_SCHEMAS.values()))},
    )


class DraftConfirmationSchema(ApiSchema):
    version = fields.Integer(
        strict=True, metadata={"description": "The version of the draft that the user saw."}
    )


def document_draft_payloads(spec: APISpec) -> None:
    """Make the AssistantDraft component a union whose actionType decides the type of payload."""
    for schema in [*PAYLOAD_SCHEMAS.values(), *PAYLOAD_UPDATE_SCHEMAS.values()]:
        spec.components.schema(get_component_name(schema), schema=schema)
    spec.components.schemas["AssistantDraft"]["oneOf"] = [
        {
            "type": "object",
            "required": ["actionType", "payload"],
            "properties": {
                "actionType": {"const": action_type.value},
                "payload": spec.components.get_ref("schema", get_component_name(schema)),
            },
        }
        for action_type, schema in PAYLOAD_SCHEMAS.items()
    ]
