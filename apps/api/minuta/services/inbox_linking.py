"""Ranks the projects and deals that each message of a batch could be linked to."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from minuta.extensions import db
from minuta.mail.linking import (
    MIN_AUTOMATIC_CONFIDENCE,
    LinkCandidate,
    LinkReason,
    rank_candidates,
)
from minuta.mail.messages import ParsedMessage
from minuta.mail.names import NameIndex
from minuta.models.deal import Deal
from minuta.models.inbox_item import InboxItem
from minuta.models.mailbox import Mailbox
from minuta.models.project import Project
from minuta.services.sender_links import SenderIndex

MAX_CANDIDATE_COUNT = 3
# The user's choice for a thread outweighs all other evidence together.
CONFIRMED_THREAD_CONFIDENCE = 0.999
# A guess about an earlier message does not outweigh a name in this one.
AUTOMATIC_THREAD_CONFIDENCE = 0.83


class MessageLinker:
    def __init__(self, mailbox: Mailbox, messages: Sequence[ParsedMessage]) -> None:
        owner_id = mailbox.owner_id
        addresses = {message.sender_address for message in messages if message.sender_address}
        self._senders = SenderIndex(owner_id, mailbox.email, addresses)
        self._project_names = _load_names(owner_id, Project)
        self._names = NameIndex(self._project_names | _load_names(owner_id, Deal))
        self._candidates_by_message_id: dict[str, set[LinkCandidate]] = defaultdict(set)
        self._load_threads(owner_id, messages)

    def link_item(self, item: InboxItem, message: ParsedMessage) -> None:
        """Set the link of item, which holds message. Later messages of its thread follow it."""
        ranking = self._rank_candidates(message)
        item.link_candidate_ids = [entry.record_id for entry in ranking[:MAX_CANDIDATE_COUNT]]
        item.link_confidence = ranking[0].confidence if ranking else 0.0
        if item.link_confidence < MIN_AUTOMATIC_CONFIDENCE:
            return
        record_id, item.link_reason = ranking[0].record_id, ranking[0].reason
        if record_id in self._project_names:
            item.project_id = record_id
        else:
            item.deal_id = record_id
        self._add_thread_link(message.thread_message_ids, record_id, is_confirmed=False)

    def _rank_candidates(self, message: ParsedMessage) -> list[LinkCandidate]:
        thread_candidates = [
            candidate
            for message_id in message.thread_message_ids
            for candidate in self._candidates_by_message_id[message_id]
        ]
        return rank_candidates(
            thread_candidates,
            self._names.list_candidates(message.subject, message.new_text),
            self._senders.list_candidates(message.sender_address) if message.sender_address else [],
        )

    def _load_threads(self, owner_id: UUID, messages: Sequence[ParsedMessage]) -> None:
        message_ids = [value for message in messages for value in message.thread_message_ids]
        linked_id = func.coalesce(InboxItem.project_id, InboxItem.deal_id)
        query = select(InboxItem.thread_message_ids, linked_id, InboxItem.is_link_confirmed).where(
            InboxItem.owner_id == owner_id, InboxItem.thread_message_ids.overlap(message_ids)
        )
        for thread_message_ids, record_id, is_confirmed in db.session.execute(query):
            if record_id:
                self._add_thread_link(thread_message_ids, record_id, is_confirmed)

    def _add_thread_link(self, message_ids: list[str], record_id: UUID, is_confirmed: bool) -> None:
        confidence = CONFIRMED_THREAD_CONFIDENCE if is_confirmed else AUTOMATIC_THREAD_CONFIDENCE
        candidate = LinkCandidate(record_id, LinkReason.THREAD, confidence)
        for message_id in message_ids:
            self._candidates_by_message_id[message_id].add(candidate)


def _load_names(owner_id: UUID, model: type[Project | Deal]) -> dict[UUID, str]:
    rows = db.session.execute(select(model.id, model.name).filter_by(owner_id=owner_id))
    return {row.id: row.name for row in rows}
