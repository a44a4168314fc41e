"""Checks a draft's payload with the schema and the rules of the record that it would write."""

from uuid import UUID

from marshmallow import EXCLUDE

from minuta.errors import FieldError
from minuta.models.assistant_draft import AssistantDraft
from minuta.models.base import SyncedRecord
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import Deal
from minuta.models.inbox_item import InboxItem
from minuta.models.project import Project
from minuta.models.user import User
from minuta.nlp.assistant.types import ActionType
from minuta.schemas.base import ApiSchema
from minuta.schemas.deals import DealUpdateSchema
from minuta.schemas.draft_payloads import OutgoingEmailSchema
from minuta.schemas.errors import build_validation_error
from minuta.schemas.meetings import MeetingCreateSchema
from minuta.schemas.tasks import TaskCreateSchema
from minuta.services.deals import parse_deal_value
from minuta.services.lookup import find_record, has_tombstone
from minuta.services.records import Fields

FieldErrors = dict[str, list[str]]

# EXCLUDE skips the payload fields that are not columns of the target, such as contactIds.
TARGET_SCHEMAS: dict[ActionType, ApiSchema] = {
    ActionType.CREATE_TASK: TaskCreateSchema(),
    ActionType.CREATE_MEETING: MeetingCreateSchema(unknown=EXCLUDE),
    ActionType.SEND_EMAIL: OutgoingEmailSchema(),
    ActionType.UPDATE_DEAL: DealUpdateSchema(unknown=EXCLUDE),
}

REFERENCED_MODELS: dict[str, type[SyncedRecord]] = {
    "projectId": Project,
    "dealId": Deal,
    "contactId": Contact,
    "assigneeContactId": Contact,
    "contactIds": Contact,
    "companyIds": Company,
    "replyToItemId": InboxItem,
}

# These links are inferred from the words of a title, so their candidates do not block Confirm.
INFERRED_FIELDS = {"projectId", "dealId", "companyIds"}


def find_field_errors(owner: User, draft: AssistantDraft) -> FieldErrors:
    """Return the error codes by payload field. A draft can be confirmed when there are none."""
    errors = find_schema_errors(draft)
    errors |= _find_reference_errors(owner.id, draft.payload)
    errors |= {name: ["ambiguous"] for name in draft.candidates.keys() - INFERRED_FIELDS}
    if draft.action_type is ActionType.UPDATE_DEAL:
        errors |= _find_deal_errors(owner, draft)
    return errors


def find_schema_errors(draft: AssistantDraft) -> FieldErrors:
    messages = TARGET_SCHEMAS[draft.action_type].validate(draft.payload)
    return dict(build_validation_error(messages).fields or {})


def load_target_fields(draft: AssistantDraft) -> Fields:
    """Return the payload of a valid draft as the target record's service takes it."""
    fields: Fields = TARGET_SCHEMAS[draft.action_type].load(draft.payload)
    return fields


def find_target_deal(owner_id: UUID, draft: AssistantDraft) -> Deal | None:
    deal_id = draft.payload["dealId"] if draft.action_type is ActionType.UPDATE_DEAL else None
    return find_record(owner_id, Deal, UUID(deal_id)) if deal_id else None


def _find_reference_errors(owner_id: UUID, payload: Fields) -> FieldErrors:
    errors = {}
    for field_name, model in REFERENCED_MODELS.items():
        value = payload.get(field_name) or []
        for record_id in map(UUID, value if isinstance(value, list) else [value]):
            # As in every other write, a reference to a deleted record is dropped and not refused.
            is_owned = find_record(owner_id, model, record_id) is not None
            if not is_owned and not has_tombstone(owner_id, model, record_id):
                errors[field_name] = ["not_found"]
    return errors


def _find_deal_errors(owner: User, draft: AssistantDraft) -> FieldErrors:
    errors = {}
    if find_target_deal(owner.id, draft) is None:
        missing_code = "ambiguous" if "dealId" in draft.candidates else "required"
        errors["dealId"] = ["not_found" if draft.payload["dealId"] else missing_code]
    if draft.payload.keys() == {"dealId"}:
        errors["stage"] = ["required"]
    if draft.payload.get("value"):
        try:
            parse_deal_value(draft.payload["value"], owner.locale)
        except FieldError as error:
            errors |= error.fields or {}
    return errors
