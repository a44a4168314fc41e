"""Stores a draft's payload together with the columns that are derived from it."""

from contextlib import suppress

from marshmallow import ValidationError

from minuta.casing import convert_to_camel_case
from minuta.errors import FieldError
from minuta.models.assistant_draft import AssistantDraft
from minuta.nlp.assistant.types import ActionType
from minuta.schemas.deals import DealSchema
from minuta.schemas.draft_payloads import PAYLOAD_SCHEMAS, PAYLOAD_UPDATE_SCHEMAS
from minuta.schemas.errors import build_validation_error
from minuta.services.deals import parse_deal_value
from minuta.services.draft_validation import find_field_errors, find_target_deal
from minuta.services.records import Fields
from minuta.services.tasks import add_derived_fields
from minuta.services.transactions import WriteTransaction

PREVIOUS_VALUES_SCHEMA = DealSchema(only=["name", "stage", "value", "currency", "expected_close"])


def load_payload_changes(draft: AssistantDraft, changes: Fields) -> Fields:
    """Load the JSON object changes for draft's action. A value of the wrong type is a 422."""
    try:
        fields: Fields = PAYLOAD_UPDATE_SCHEMAS[draft.action_type].load(changes)
    except ValidationError as error:
        raise build_validation_error(error.messages_dict) from error
    return fields


def save_payload(transaction: WriteTransaction, draft: AssistantDraft, fields: Fields) -> None:
    """Merge fields into the payload, validate it and save draft. Invalid values are kept."""
    merge_payload(transaction, draft, fields)
    draft.field_errors = find_field_errors(transaction.owner, draft)
    deal = find_target_deal(transaction.owner.id, draft)
    draft.previous_values = PREVIOUS_VALUES_SCHEMA.dump(deal) if deal else None
    transaction.record_change(draft)


def merge_payload(transaction: WriteTransaction, draft: AssistantDraft, fields: Fields) -> None:
    fields = _normalize_fields(transaction, draft.action_type, fields)
    # The schema fills every field that is absent from fields with its default.
    values = PAYLOAD_SCHEMAS[draft.action_type].dump(fields)
    changes = {name: values[name] for name in map(convert_to_camel_case, fields)}
    draft.payload = values | draft.payload | changes


def _normalize_fields(
    transaction: WriteTransaction, action_type: ActionType, fields: Fields
) -> Fields:
    """Apply the target service's conversions, so that the card shows what will be written."""
    if action_type is ActionType.CREATE_TASK:
        return add_derived_fields(transaction, fields)
    if fields.get("value"):
        with suppress(FieldError):
            value = parse_deal_value(fields["value"], transaction.owner.locale)
            return {**fields, "value": f"{value:.2f}"}
    return fields
