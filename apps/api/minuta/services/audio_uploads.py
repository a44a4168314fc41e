"""Chunked, resumable uploads.

The client keeps its file until a reply says is_complete, and continues from the received_bytes
of each reply. The server can therefore discard an incomplete upload at any time.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus
from secrets import token_hex
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from minuta.clock import get_current_time
from minuta.errors import ApiError, FieldError, RecordDeletedError
from minuta.extensions import db
from minuta.models.audio_upload import MAX_CHUNK_BYTES, AudioUpload
from minuta.models.meeting import Meeting
from minuta.models.user import User
from minuta.services.audio_files import (
    delete_path,
    detect_media_type,
    resolve_audio_path,
    write_bytes_durably,
)
from minuta.services.lookup import get_record_for_write
from minuta.services.meeting_audio import attach_audio
from minuta.services.transactions import begin_write

INCOMPLETE_UPLOAD_RETENTION = timedelta(days=7)


@dataclass(frozen=True)
class AudioChunk:
    upload_id: UUID
    offset: int
    total_bytes: int
    chunk_sha256: str
    content: bytes
    recorded_at: datetime | None = None


@dataclass(frozen=True)
class UploadProgress:
    meeting_id: UUID
    received_bytes: int = 0
    is_complete: bool = False


def append_audio_chunk(owner: User, meeting_id: UUID, chunk: AudioChunk) -> UploadProgress:
    """Store chunk if it is the next one of its upload, and start processing after the last."""
    with suppress(RecordDeletedError):
        get_record_for_write(owner.id, Meeting, meeting_id)
    validate_chunk(chunk)
    if chunk.offset == 0:
        _register_upload(owner, meeting_id, chunk)

    # Only the upload's row is locked during the write, so the owner's other requests proceed.
    upload = _lock_upload(owner.id, chunk.upload_id)
    if upload is None:
        return UploadProgress(meeting_id)
    _store_chunk(upload, chunk)
    db.session.commit()

    if upload.received_bytes < upload.total_bytes:
        return UploadProgress(meeting_id, upload.received_bytes)
    return _complete_upload(owner.id, meeting_id, chunk.upload_id)


def delete_abandoned_uploads() -> None:
    """Delete incomplete uploads that received no chunk for INCOMPLETE_UPLOAD_RETENTION."""
    is_abandoned = AudioUpload.updated_at < get_current_time() - INCOMPLETE_UPLOAD_RETENTION
    statement = delete(AudioUpload).filter_by(is_complete=False).where(is_abandoned)
    for audio_path in db.session.scalars(statement.returning(AudioUpload.audio_path)):
        delete_path(resolve_audio_path(audio_path))
    db.session.commit()


def validate_chunk(chunk: AudioChunk) -> None:
    if len(chunk.content) > MAX_CHUNK_BYTES:
        message = f"chunk exceeds the limit of {MAX_CHUNK_BYTES // 2**20} MiB"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "payload_too_large", message)
    if sha256(chunk.content).hexdigest() != chunk.chunk_sha256.lower():
        raise FieldError("chunkSha256", "checksum_mismatch", "does not match the bytes of chunk")


def _register_upload(owner: User, meeting_id: UUID, chunk: AudioChunk) -> None:
    """Commit the row of a new upload before its file exists, so that no file is untracked."""
    # The random part keeps a restarted upload apart from a file whose deletion is pending.
    file_name = f"{chunk.upload_id}-{token_hex(4)}.{detect_media_type(chunk.content).extension}"
    statement = insert(AudioUpload).values(
        owner_id=owner.id,
        id=chunk.upload_id,
        meeting_id=meeting_id,
        audio_path=f"{owner.id}/{file_name}",
        recorded_at=get_current_time().astimezone(ZoneInfo(owner.time_zone)).isoformat(),
        total_bytes=chunk.total_bytes,
    )
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def _lock_upload(owner_id: UUID, upload_id: UUID) -> AudioUpload | None:
    return db.session.get(AudioUpload, (owner_id, upload_id), with_for_update=True)


def _store_chunk(upload: AudioUpload, chunk: AudioChunk) -> None:
    if chunk.total_bytes != upload.total_bytes:
        detail = f"the upload began with total_bytes={upload.total_bytes}"
        raise FieldError("totalBytes", "size_mismatch", detail)
    if upload.is_complete:
        return

    # A restored backup can hold a shorter file than its database describes.
    file = resolve_audio_path(upload.audio_path)
    upload.received_bytes = min(upload.received_bytes, file.stat().st_size if file.exists() else 0)
    if chunk.offset != upload.received_bytes:
        return
    if chunk.offset + len(chunk.content) > upload.total_bytes:
        raise FieldError("chunk", "size_mismatch", f"ends after total_bytes={upload.total_bytes}")

    write_bytes_durably(file, chunk.offset, chunk.content)
    upload.received_bytes += len(chunk.content)
    if chunk.recorded_at:
        upload.recorded_at = chunk.recorded_at.isoformat()


def _complete_upload(owner_id: UUID, meeting_id: UUID, upload_id: UUID) -> UploadProgress:
    with begin_write(owner_id) as transaction:
        upload = _lock_upload(owner_id, upload_id)
        # Deleting the meeting can discard the upload before the owner's lock is acquired.
        if upload is None or upload.received_bytes < upload.total_bytes:
            return UploadProgress(meeting_id)
        if not upload.is_complete:
            recorded_at = datetime.fromisoformat(upload.recorded_at)
            meeting = attach_audio(transaction, meeting_id, upload.audio_path, recorded_at)
            upload.meeting_id = meeting.id
            upload.is_complete = True
        return UploadProgress(upload.meeting_id, upload.received_bytes, is_complete=True)
