"""Drafts from the real message parser. An e-mail draft cannot be sent, as there is no mailbox."""

from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from flask_smorest import Blueprint

from dev.memory import writes
from dev.memory.auth import get_current_account
from dev.memory.store import Account
from dev.speech.fixed import VOICE_TEXT
from minuta.clock import get_current_time
from minuta.errors import ConflictError
from minuta.mail.errors import MailErrorCode
from minuta.models.assistant_draft import AssistantDraft, DraftState
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import Deal
from minuta.models.meeting import Meeting
from minuta.models.project import Project
from minuta.models.task import Task
from minuta.nlp.assistant.types import ActionType, KnownRecords, MessageContext, NamedRecord
from minuta.nlp.assistant.understanding import understand_message
from minuta.schemas.drafts import (
    AssistantDraftSchema,
    AssistantReplySchema,
    AssistantRequestSchema,
    DraftUpdateSchema,
)
from minuta.schemas.errors import build_validation_error
from minuta.services.draft_payloads import load_payload_changes, merge_payload
from minuta.services.draft_validation import find_schema_errors, load_target_fields
from minuta.services.drafts import require_open_draft
from minuta.services.records import Fields

blueprint = Blueprint("assistant", __name__, url_prefix="/assistant")


@blueprint.post("/transcribe")
def transcribe_clip() -> dict[str, str]:
    get_current_account()
    return {"text": VOICE_TEXT}


@blueprint.post("/drafts")
@blueprint.arguments(AssistantRequestSchema)
@blueprint.response(200, AssistantReplySchema)
def create_drafts(fields: Fields) -> Fields:
    account = get_current_account()
    request_id = fields.get("request_id") or uuid4()
    drafts = []
    for index, action in enumerate(understand_message(fields["text"], _build_context(account))):
        columns = {
            "input_text": fields["text"],
            "request_id": request_id,
            "request_index": index,
            "state": DraftState.DRAFT,
            "action_type": action.action_type,
            "payload": {},
            "candidates": {},
            "is_recurrence_ignored": action.is_recurrence_ignored,
            "requested_date": action.requested_date,
        }
        draft = account.create_record(AssistantDraft, columns)
        drafts.append(_save_payload(account, draft, action.fields))
    return {"drafts": drafts}


@blueprint.patch("/drafts/<uuid:id>")
@blueprint.arguments(DraftUpdateSchema)
@blueprint.response(200, AssistantDraftSchema)
def update_draft(fields: Fields, id: UUID) -> AssistantDraft:
    account = get_current_account()
    draft = account.get_record(AssistantDraft, id)
    require_open_draft(account.build_transaction(), draft)
    return _save_payload(account, draft, load_payload_changes(draft, fields["payload"]))


@blueprint.post("/drafts/<uuid:id>/confirm")
@blueprint.response(200, AssistantDraftSchema)
def confirm_draft(id: UUID) -> AssistantDraft:
    account = get_current_account()
    draft = account.get_record(AssistantDraft, id)
    if draft.state is DraftState.CONFIRMED:
        return draft
    require_open_draft(account.build_transaction(), draft)
    if draft.field_errors:
        raise build_validation_error(draft.field_errors)
    record = _write_record(account, draft)
    return account.update_record(draft, {"state": DraftState.CONFIRMED, "result_id": record.id})


@blueprint.post("/drafts/<uuid:id>/discard")
@blueprint.response(200, AssistantDraftSchema)
def discard_draft(id: UUID) -> AssistantDraft:
    account = get_current_account()
    draft = account.get_record(AssistantDraft, id)
    require_open_draft(account.build_transaction(), draft)
    return account.update_record(draft, {"state": DraftState.DISCARDED})


def _build_context(account: Account) -> MessageContext:
    records = KnownRecords(
        [NamedRecord(project.id, project.name) for project in account.list_records(Project)],
        [NamedRecord(deal.id, deal.name) for deal in account.list_records(Deal)],
        [NamedRecord(company.id, company.name) for company in account.list_records(Company)],
        [
            NamedRecord(contact.id, contact.full_name, email=contact.email)
            for contact in account.list_records(Contact)
        ],
    )
    local_time = get_current_time().astimezone(ZoneInfo(account.user.time_zone))
    return MessageContext(account.user.locale, local_time, account.user.region, records)


def _save_payload(account: Account, draft: AssistantDraft, fields: Fields) -> AssistantDraft:
    merge_payload(account.build_transaction(), draft, fields)
    field_errors = find_schema_errors(draft)
    if draft.action_type is ActionType.UPDATE_DEAL and draft.payload["dealId"] is None:
        field_errors["dealId"] = ["required"]
    return account.update_record(draft, {"field_errors": field_errors})


def _write_record(account: Account, draft: AssistantDraft) -> Task | Meeting | Deal:
    fields = load_target_fields(draft)
    match draft.action_type:
        case ActionType.CREATE_TASK:
            return writes.create_record(account, Task, fields)
        case ActionType.CREATE_MEETING:
            return writes.create_record(account, Meeting, fields)
        case ActionType.UPDATE_DEAL:
            deal = account.get_record(Deal, UUID(draft.payload["dealId"]))
            return writes.update_record(account, deal, fields)
        case ActionType.SEND_EMAIL:
            message = "the in-memory API has no mailbox"
            raise ConflictError(MailErrorCode.MAILBOX_NOT_CONNECTED, message)
