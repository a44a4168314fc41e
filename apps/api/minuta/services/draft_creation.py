"""Creates drafts. Nothing here writes any other record or sends anything."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from minuta.casing import convert_to_camel_case
from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.assistant_draft import AssistantDraft, DraftState
from minuta.models.inbox_item import InboxItem
from minuta.models.user import User
from minuta.nlp.assistant.types import Action, ActionType, MessageContext
from minuta.nlp.assistant.understanding import understand_message
from minuta.services.draft_payloads import save_payload
from minuta.services.record_names import load_mentioned_records
from minuta.services.records import Fields
from minuta.services.references import get_referenced_record
from minuta.services.transactions import WriteTransaction, begin_write


def create_drafts(owner: User, text: str, request_id: UUID) -> Sequence[AssistantDraft]:
    """Create one draft per request in text, or return those that request_id already has."""
    local_time = get_current_time().astimezone(ZoneInfo(owner.time_zone))
    records = load_mentioned_records(owner.id, text)
    actions = understand_message(
        text, MessageContext(owner.locale, local_time, owner.region, records)
    )
    with begin_write(owner.id) as transaction:
        return _list_request_drafts(owner.id, request_id) or [
            _create_draft(
                transaction, action, input_text=text, request_id=request_id, request_index=index
            )
            for index, action in enumerate(actions)
        ]


def create_email_draft(transaction: WriteTransaction, fields: Fields) -> AssistantDraft:
    """Create an e-mail draft from fields. A reply defaults to its item's sender and subject."""
    payload = {name: value for name, value in fields.items() if name != "id"}
    if item_id := fields.get("reply_to_item_id"):
        item = get_referenced_record(transaction.owner.id, InboxItem, item_id, "reply_to_item_id")
        payload = _build_reply_fields(item) | payload
    return _create_draft(
        transaction,
        Action(ActionType.SEND_EMAIL, payload),
        id=fields.get("id"),
        input_text="",
        request_id=uuid4(),
        request_index=0,
    )


def _build_reply_fields(item: InboxItem) -> dict[str, object]:
    is_reply = item.subject.lower().startswith("re:")
    return {
        "to": [item.sender_address] if item.sender_address else [],
        "subject": item.subject if is_reply else f"Re: {item.subject}",
    }


def _list_request_drafts(owner_id: UUID, request_id: UUID) -> Sequence[AssistantDraft]:
    query = select(AssistantDraft).filter_by(owner_id=owner_id, request_id=request_id)
    return db.session.scalars(query.order_by(AssistantDraft.request_index)).all()


def _create_draft(
    transaction: WriteTransaction, action: Action, **columns: object
) -> AssistantDraft:
    draft = AssistantDraft(
        **columns,
        created_at=transaction.now,
        state=DraftState.DRAFT,
        action_type=action.action_type,
        payload={},
        candidates={
            convert_to_camel_case(field_name): list(map(asdict, candidates))
            for field_name, candidates in action.candidates.items()
        },
        is_recurrence_ignored=action.is_recurrence_ignored,
        requested_date=action.requested_date,
    )
    save_payload(transaction, draft, action.fields)
    return draft
