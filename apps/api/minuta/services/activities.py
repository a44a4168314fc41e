"""Retention of Activity rows."""

from datetime import timedelta

from sqlalchemy import delete

from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.activity import Activity
from minuta.models.base import RecordType
from minuta.models.change import Change

ACTIVITY_RETENTION = timedelta(days=90)


def delete_expired_activities() -> None:
    """Delete activities older than ACTIVITY_RETENTION.

    They leave no tombstones, which would make every first sync grow without bound. Clients
    drop their own copies at the same age.
    """
    is_expired = Activity.at < get_current_time() - ACTIVITY_RETENTION
    db.session.execute(
        delete(Change).where(
            Change.owner_id == Activity.owner_id,
            Change.record_type == RecordType.ACTIVITY,
            Change.record_id == Activity.id,
            is_expired,
        )
    )
    db.session.execute(delete(Activity).where(is_expired))
    db.session.commit()
