"""Alerts in the inbox. Each cause creates one item, even if the user deletes that item."""

from contextlib import suppress
from zoneinfo import ZoneInfo

from babel.dates import format_date
from sqlalchemy import func, select

from minuta.clock import get_current_time
from minuta.errors import NotFoundError
from minuta.extensions import db
from minuta.mail.linking import LinkReason
from minuta.models.deal import IS_OPEN_DEAL, Deal
from minuta.models.inbox_item import AlertType, InboxItem, InboxItemKind
from minuta.models.mailbox import Mailbox
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.services.inbox import add_derived_item, derive_item_id, list_used_item_ids
from minuta.services.transactions import WriteTransaction, begin_write
from minuta.translations import load_translations

ALERT_SENDER = "Minuta"


def create_notes_ready_alert(transaction: WriteTransaction, meeting: Meeting) -> None:
    steps = select(func.count(NextStep.id)).filter_by(
        meeting_id=meeting.id, state=NextStepState.PENDING
    )
    step_count = db.session.execute(steps).scalar_one()
    key = {0: "no_steps", 1: "one_step"}.get(step_count, "several_steps")
    alert = _build_meeting_alert(meeting, _format_snippet(transaction, key, step_count=step_count))
    _add_alert(transaction, AlertType.NOTES_READY, meeting.title, alert)


def create_meeting_failed_alert(transaction: WriteTransaction, meeting: Meeting) -> None:
    key = "processing_failed" if meeting.audio_path else "bot_failed"
    alert = _build_meeting_alert(meeting, _format_snippet(transaction, key))
    _add_alert(transaction, AlertType.MEETING_FAILED, meeting.title, alert)


def create_mailbox_alert(transaction: WriteTransaction, mailbox: Mailbox) -> None:
    """Alert once per period of failure, which mailbox.failing_since identifies."""
    alert = InboxItem(
        id=derive_item_id(mailbox.owner_id, f"mailbox:{mailbox.id}:{mailbox.failing_since}"),
        snippet=_format_snippet(transaction, "mailbox_attention"),
    )
    _add_alert(transaction, AlertType.MAILBOX_ATTENTION, mailbox.email, alert)


def create_deal_alerts() -> None:
    """Alert about every open deal whose expected close has passed in its owner's time zone."""
    # No time zone is a whole day ahead of UTC.
    may_be_overdue = Deal.expected_close <= get_current_time().date()
    query = select(Deal.owner_id).where(IS_OPEN_DEAL, may_be_overdue).distinct()
    for owner_id in db.session.scalars(query).all():
        # The account can be deleted before its lock is taken.
        with suppress(NotFoundError), begin_write(owner_id) as transaction:
            _create_owner_deal_alerts(transaction)


def _create_owner_deal_alerts(transaction: WriteTransaction) -> None:
    owner = transaction.owner
    today = transaction.now.astimezone(ZoneInfo(owner.time_zone)).date()
    query = select(Deal).where(Deal.owner_id == owner.id, IS_OPEN_DEAL, Deal.expected_close < today)
    deal_by_alert_id = {
        derive_item_id(owner.id, f"deal:{deal.id}:{deal.expected_close}"): deal
        for deal in db.session.scalars(query)
    }
    for alert_id in deal_by_alert_id.keys() - list_used_item_ids(owner.id, deal_by_alert_id.keys()):
        deal = deal_by_alert_id[alert_id]
        close_date = format_date(deal.expected_close, "long", owner.locale.value)
        snippet = _format_snippet(transaction, "deal_overdue", date=close_date)
        alert = InboxItem(id=alert_id, snippet=snippet, deal_id=deal.id)
        _add_alert(transaction, AlertType.DEAL_OVERDUE, deal.name, alert)


def _format_snippet(transaction: WriteTransaction, key: str, **values: object) -> str:
    return load_translations(transaction.owner.locale)["alert_snippets"][key].format(**values)


def _build_meeting_alert(meeting: Meeting, snippet: str) -> InboxItem:
    source_key = f"meeting:{meeting.id}:{meeting.status}:{meeting.failure_reason}"
    return InboxItem(
        id=derive_item_id(meeting.owner_id, source_key),
        snippet=snippet,
        meeting_id=meeting.id,
        deal_id=meeting.deal_id,
        project_id=None if meeting.deal_id else meeting.project_id,
    )


def _add_alert(
    transaction: WriteTransaction, alert_type: AlertType, source_name: str, alert: InboxItem
) -> None:
    """Complete alert, which has its id, snippet and references, and save it unless it is known."""
    owner = transaction.owner
    if list_used_item_ids(owner.id, [alert.id]):
        return
    subjects = load_translations(owner.locale)["alert_subjects"]
    alert.kind = InboxItemKind.ALERT
    alert.alert_type = alert_type
    alert.sender = ALERT_SENDER
    alert.subject = subjects[alert_type].format(name=source_name)
    alert.received_at = transaction.now
    if alert.linked_id:
        alert.link_confidence = 1.0
        alert.link_reason = LinkReason.ALERT_SOURCE
        alert.is_link_confirmed = True
    add_derived_item(transaction, alert)
