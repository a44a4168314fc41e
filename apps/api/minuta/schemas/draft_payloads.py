"""The payload of each action.

The payload schemas check types only, so that a draft can hold a blank title or a negative value.
services/draft_validation.py applies the rules of the target record.
"""

from enum import StrEnum

from marshmallow import fields, validate

from minuta.models.assistant_draft import MAX_INPUT_LENGTH
from minuta.models.base import MAX_NOTES_LENGTH
from minuta.models.deal import DealStage
from minuta.models.meeting import DEFAULT_DURATION_MIN
from minuta.models.task import TaskPriority
from minuta.nlp.assistant.types import ActionType
from minuta.schemas.base import ApiSchema, PartialSchema, ResponseSchema
from minuta.schemas.deals import Money
from minuta.schemas.fields import CalendarDate, EmailAddress, ExactText, Notes, Text, Timestamp

MAX_LIST_LENGTH = 100
MAX_SUBJECT_LENGTH = 998

limit_list_length = validate.Length(max=MAX_LIST_LENGTH, error="too_long: the limit is {max} items")


def require_member(enum_class: type[StrEnum]) -> validate.OneOf:
    return validate.OneOf([member.value for member in enum_class], error="invalid")


class TaskPayloadFields(ApiSchema):
    title = ExactText(MAX_INPUT_LENGTH)
    priority = fields.String(validate=require_member(TaskPriority))
    due_date = CalendarDate(allow_none=True, dump_default=None)
    due_at = Timestamp(allow_none=True, dump_default=None)
    project_id = fields.UUID(allow_none=True, dump_default=None)
    deal_id = fields.UUID(allow_none=True, dump_default=None)
    contact_id = fields.UUID(allow_none=True, dump_default=None)
    assignee_contact_id = fields.UUID(allow_none=True, dump_default=None)
    notes = Notes(dump_default="")


class MeetingPayloadFields(ApiSchema):
    title = ExactText(MAX_INPUT_LENGTH)
    starts_at = Timestamp(allow_none=True, dump_default=None)
    duration_min = fields.Integer(strict=True, dump_default=DEFAULT_DURATION_MIN)
    call_url = ExactText(MAX_INPUT_LENGTH, allow_none=True, dump_default=None)
    location = ExactText(MAX_INPUT_LENGTH, allow_none=True, dump_default=None)
    project_id = fields.UUID(allow_none=True, dump_default=None)
    deal_id = fields.UUID(allow_none=True, dump_default=None)
    notes = Notes(dump_default="")
    # The confirmation links the meeting to these records.
    contact_ids = fields.List(fields.UUID(), validate=limit_list_length, dump_default=list)
    company_ids = fields.List(fields.UUID(), validate=limit_list_length, dump_default=list)


class EmailPayloadFields(ApiSchema):
    to = fields.List(ExactText(MAX_INPUT_LENGTH), validate=limit_list_length, dump_default=list)
    subject = ExactText(MAX_INPUT_LENGTH, dump_default="")
    body = Notes(dump_default="")
    reply_to_item_id = fields.UUID(allow_none=True, dump_default=None)


class DealPayloadSchema(ApiSchema):
    """Beside deal_id, only the fields that change are present."""

    deal_id = fields.UUID(required=True, allow_none=True, dump_default=None)
    stage = fields.String(validate=require_member(DealStage))
    value = Money(allow_none=True)
    currency = ExactText(MAX_INPUT_LENGTH)
    expected_close = CalendarDate(allow_none=True)


class TaskPayloadSchema(TaskPayloadFields, ResponseSchema):
    pass


class MeetingPayloadSchema(MeetingPayloadFields, ResponseSchema):
    pass


class EmailPayloadSchema(EmailPayloadFields, ResponseSchema):
    pass


class TaskPayloadUpdateSchema(TaskPayloadFields, PartialSchema):
    pass


class MeetingPayloadUpdateSchema(MeetingPayloadFields, PartialSchema):
    pass


class EmailPayloadUpdateSchema(EmailPayloadFields, PartialSchema):
    pass


class DealPayloadUpdateSchema(DealPayloadSchema, PartialSchema):
    pass


class OutgoingEmailSchema(ApiSchema):
    """The rules for an e-mail that can be sent."""

    to = fields.List(
        EmailAddress(), validate=[validate.Length(min=1, error="required"), limit_list_length]
    )
    subject = Text(MAX_SUBJECT_LENGTH)
    body = Text(MAX_NOTES_LENGTH)
    reply_to_item_id = fields.UUID(allow_none=True)


PAYLOAD_SCHEMAS: dict[ActionType, ApiSchema] = {
    ActionType.CREATE_TASK: TaskPayloadSchema(),
    ActionType.CREATE_MEETING: MeetingPayloadSchema(),
    ActionType.SEND_EMAIL: EmailPayloadSchema(),
    ActionType.UPDATE_DEAL: DealPayloadSchema(),
}

PAYLOAD_UPDATE_SCHEMAS: dict[ActionType, ApiSchema] = {
    ActionType.CREATE_TASK: TaskPayloadUpdateSchema(),
    ActionType.CREATE_MEETING: MeetingPayloadUpdateSchema(),
    ActionType.SEND_EMAIL: EmailPayloadUpdateSchema(),
    ActionType.UPDATE_DEAL: DealPayloadUpdateSchema(),
}
