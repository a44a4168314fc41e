"""Realtime events. They reach the sockets of every API process through Redis."""

from collections.abc import Sequence
from uuid import UUID

from minuta.extensions import socketio
from minuta.models.base import SyncedRecord
from minuta.models.meeting import Meeting
from minuta.redis_client import suppress_redis_outage

# Any event makes a client pull the whole change feed, so a bulk write needs no more than a few.
MAX_EVENTS_PER_TRANSACTION = 10


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


@suppress_redis_outage("record.changed")
def emit_record_changes(owner_id: UUID, records: Sequence[SyncedRecord]) -> None:
    for record in records[-MAX_EVENTS_PER_TRANSACTION:]:
        event = {
            "type": record.record_type.value,
            "id": str(record.id),
            "updatedAt": record.updated_at.isoformat(),
        }
        socketio.emit("record.changed", event, to=get_user_room(owner_id))


@suppress_redis_outage("meeting.status")
def emit_meeting_status(meeting: Meeting) -> None:
    event = {"id": str(meeting.id), "status": meeting.status.value}
    socketio.emit("meeting.status", event, to=get_user_room(meeting.owner_id))
