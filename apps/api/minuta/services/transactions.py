"""Write transactions: record versions, the change feed, activity and realtime events."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from minuta.clock import get_current_time
from minuta.errors import NotFoundError
from minuta.extensions import db
from minuta.models.activity import Activity, ActivityVerb
from minuta.models.base import SyncedRecord
from minuta.models.change import Change
from minuta.models.user import User
from minuta.services.events import emit_record_changes

logger = logging.getLogger(__name__)


class WriteTransaction:
    """The changes to one owner's records, collected while the owner's row is locked."""

    def __init__(self, owner: User) -> None:
        self.owner = owner
        self.now = get_current_time()
        self._is_deleted_by_record: dict[SyncedRecord, bool] = {}
        self._activities: list[Activity] = []
        self._commit_callbacks: list[Callable[[], object]] = []

    def record_change(
        self,
        record: SyncedRecord,
        verb: ActivityVerb | None = None,
        edited_at: datetime | None = None,
    ) -> None:
        """Save record with the next version, or delete it when verb is DELETED.

        With a verb, a record that has an activity_title also gets an Activity row.
        """
        edited_at = edited_at or self.now
        self.owner.sync_version += 1
        record.id = record.id or uuid4()
        record.owner_id = self.owner.id
        record.version = self.owner.sync_version
        record.updated_at = max(record.updated_at or edited_at, edited_at)

        is_deleted = verb is ActivityVerb.DELETED
        self._is_deleted_by_record[record] = is_deleted
        if is_deleted:
            db.session.delete(record)
        else:
            db.session.add(record)

        if verb and record.activity_title:
            self._activities.append(
                Activity(
                    entity_type=record.record_type,
                    entity_id=record.id,
                    verb=verb,
                    title=record.activity_title,
                    at=edited_at,
                )
            )

    def replace_activities(self, activity: Activity) -> None:
        """Describe all changes so far with activity alone, as a bulk write does."""
        self._activities = [activity]

    def run_after_commit(self, callback: Callable[[], object]) -> None:
        """Defer callback, so that no network or file operation runs under the owner's lock."""
        self._commit_callbacks.append(callback)

    def commit(self) -> None:
        changed_records = list(self._is_deleted_by_record)
        for activity in self._activities:
            self.record_change(activity)
        self._write_change_feed()
        db.session.commit()

        self.run_after_commit(partial(emit_record_changes, self.owner.id, changed_records))
        for callback in self._commit_callbacks:
            # The write is durable, so an outage here must not be reported as its failure.
            try:
                callback()
            except Exception:
                logger.exception("A commit callback failed for owner_id=%s", self.owner.id)

    def _write_change_feed(self) -> None:
        rows = [
            {
                "owner_id": self.owner.id,
                "record_type": record.record_type,
                "record_id": record.id,
                "version": record.version,
                "is_deleted": is_deleted,
            }
            for record, is_deleted in self._is_deleted_by_record.items()
        ]
        if not rows:
            return
        statement = insert(Change)
        upsert = statement.on_conflict_do_update(
            constraint="pk_changes",
            set_={
                "version": statement.excluded.version,
                "is_deleted": statement.excluded.is_deleted,
            },
        )
        db.session.execute(upsert, rows)


@contextmanager
def begin_write(owner_id: UUID) -> Iterator[WriteTransaction]:
    """Lock the user owner_id, and commit when the block ends or roll back when it raises.

    The lock serializes one owner's writes, so versions are committed in ascending order and a
    client's cursor never skips a change. Raises NotFoundError when the account was deleted.
    """
    try:
        # Objects that were loaded before the lock may be stale.
        db.session.expire_all()
        owner = db.session.get(User, owner_id, with_for_update={"key_share": True})
        if owner is None:
            raise NotFoundError("user", owner_id)
        transaction = WriteTransaction(owner)
        yield transaction
        transaction.commit()
    except BaseException:
        db.session.rollback()
        raise
