"""Edits, discards and expires drafts."""

from contextlib import suppress
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import and_, or_, select

from minuta.clock import get_current_time
from minuta.errors import ConflictError, NotFoundError
from minuta.extensions import db
from minuta.mail.errors import MailErrorCode
from minuta.models.assistant_draft import DRAFT_LIFETIME, AssistantDraft, DraftState
from minuta.services.draft_payloads import load_payload_changes, save_payload
from minuta.services.lookup import get_record
from minuta.services.records import Fields
from minuta.services.transactions import WriteTransaction, begin_write

# Far longer than the SMTP timeouts, so only a crashed process leaves a draft in "sending".
SENDING_TIMEOUT = timedelta(minutes=10)


def update_draft(
    transaction: WriteTransaction, draft: AssistantDraft, fields: Fields
) -> AssistantDraft:
    """Merge fields["payload"] into the payload."""
    require_open_draft(transaction, draft)
    changes = fields["payload"]
    payload_fields = load_payload_changes(draft, changes)
    draft.candidates = {
        field_name: unresolved
        for field_name, candidates in draft.candidates.items()
        if (unresolved := _list_unresolved_candidates(candidates, field_name, changes))
    }
    save_payload(transaction, draft, payload_fields)
    return draft


def discard_draft(owner_id: UUID, draft_id: UUID) -> AssistantDraft:
    with begin_write(owner_id) as transaction:
        draft = get_record(owner_id, AssistantDraft, draft_id)
        _require_unconfirmed_draft(draft)
        if draft.state is not DraftState.DISCARDED:
            change_state(transaction, draft, DraftState.DISCARDED)
    return draft


def expire_drafts() -> None:
    """Discard drafts older than DRAFT_LIFETIME, and fail those sending for over SENDING_TIMEOUT."""
    now = get_current_time()
    is_overdue = or_(
        and_(
            AssistantDraft.state == DraftState.DRAFT,
            AssistantDraft.created_at <= now - DRAFT_LIFETIME,
        ),
        and_(
            AssistantDraft.state == DraftState.SENDING,
            AssistantDraft.updated_at <= now - SENDING_TIMEOUT,
        ),
    )
    owner_ids = db.session.scalars(select(AssistantDraft.owner_id).where(is_overdue).distinct())
    for owner_id in owner_ids.all():
        # NotFoundError: the account was deleted after the query above.
        with suppress(NotFoundError), begin_write(owner_id) as transaction:
            query = select(AssistantDraft).filter_by(owner_id=owner_id).where(is_overdue)
            for draft in db.session.scalars(query).all():
                _expire_draft(transaction, draft)


def require_open_draft(transaction: WriteTransaction, draft: AssistantDraft) -> None:
    """Raise a ConflictError unless draft can still be edited and confirmed."""
    _require_unconfirmed_draft(draft)
    if draft.state is DraftState.DISCARDED:
        raise ConflictError("draft_discarded", f"draft id={draft.id} was discarded")
    if draft.state is DraftState.DRAFT and draft.expires_at <= transaction.now:
        raise ConflictError("draft_expired", f"draft id={draft.id} expired at {draft.expires_at}")


def change_state(
    transaction: WriteTransaction,
    draft: AssistantDraft,
    state: DraftState,
    failure_code: MailErrorCode | None = None,
) -> None:
    draft.state = state
    draft.failure_code = failure_code
    transaction.record_change(draft)


def _require_unconfirmed_draft(draft: AssistantDraft) -> None:
    if draft.state in {DraftState.SENDING, DraftState.CONFIRMED}:
        raise ConflictError("draft_confirmed", f"draft id={draft.id} was already confirmed")


def _expire_draft(transaction: WriteTransaction, draft: AssistantDraft) -> None:
    if draft.state is DraftState.SENDING:
        change_state(transaction, draft, DraftState.FAILED, MailErrorCode.DELIVERY_UNKNOWN)
    else:
        change_state(transaction, draft, DraftState.DISCARDED)


def _list_unresolved_candidates(
    candidates: list[dict[str, Any]], field_name: str, changes: Fields
) -> list[dict[str, Any]]:
    """Any edit resolves a field, except that choosing for one name of a list keeps the others."""
    if field_name not in changes:
        return candidates
    values = changes[field_name] if isinstance(changes[field_name], list) else []
    resolved_names = {item["mention"] for item in candidates if item["value"] in values}
    if not resolved_names:
        return []
    return [item for item in candidates if item["mention"] not in resolved_names]
