"""Passes a hold-to-talk clip to a voice worker, and the worker's reply back.

Both travel in Redis keys that expire. The Celery message holds only ids, because it stays in its
queue for as long as no worker is running.
"""

import json
import time
from dataclasses import asdict, dataclass
from http import HTTPStatus
from typing import cast
from uuid import UUID, uuid4

from redis import RedisError

from minuta.config import get_settings
from minuta.errors import ApiError, FieldError
from minuta.extensions import db
from minuta.redis_client import get_redis_client
from minuta.services.job_queue import enqueue_job

TRANSCRIBE_CLIP_TASK = "voice.transcribe_clip"
MAX_CLIP_BYTES = 12 * 2**20
# Shorter than the app's request timeout of 15 s.
REPLY_TIMEOUT_SECONDS = 12.0
# Shorter than the Redis client's socket timeout.
BLOCKING_READ_SECONDS = 0.5
KEY_EXPIRY_SECONDS = 30


@dataclass(frozen=True)
class VoiceReply:
    """The text of a clip, or the reason for refusing it. With neither, the recognizer failed."""

    text: str | None = None
    error_code: str | None = None
    error_detail: str = ""


class TranscriptionUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "transcription_unavailable", message)


def request_transcription(owner_id: UUID, clip: bytes) -> str:
    # Returns the connection that authentication used to the pool before the wait.
    db.session.close()
    try:
        reply = _exchange_clip(owner_id, clip)
    except RedisError as error:
        raise TranscriptionUnavailableError("Redis is unavailable") from error
    if reply.error_code:
        raise FieldError("audio", reply.error_code, reply.error_detail)
    if reply.text is None:
        raise TranscriptionUnavailableError("the recognizer failed")
    return reply.text


def pop_clip(clip_id: str) -> bytes | None:
    """Remove and return a clip, or return None when its request has timed out."""
    return cast(bytes | None, get_redis_client().getdel(_build_key("clip", clip_id)))


def send_reply(clip_id: str, reply: VoiceReply) -> None:
    key = _build_key("reply", clip_id)
    with get_redis_client().pipeline() as pipeline:
        pipeline.rpush(key, json.dumps(asdict(reply)))
        pipeline.expire(key, KEY_EXPIRY_SECONDS)
        pipeline.execute()


def _exchange_clip(owner_id: UUID, clip: bytes) -> VoiceReply:
    clip_id = uuid4().hex
    clip_key = _build_key("clip", clip_id)
    get_redis_client().set(clip_key, clip, ex=KEY_EXPIRY_SECONDS)
    try:
        enqueue_job(TRANSCRIBE_CLIP_TASK, str(owner_id), clip_id)
        return _wait_for_reply(clip_id)
    finally:
        get_redis_client().delete(clip_key)


def _wait_for_reply(clip_id: str) -> VoiceReply:
    deadline = time.monotonic() + REPLY_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if item := get_redis_client().blpop([_build_key("reply", clip_id)], BLOCKING_READ_SECONDS):
            _, reply_json = item
            return VoiceReply(**json.loads(reply_json))
    raise TranscriptionUnavailableError(f"no voice worker replied in {REPLY_TIMEOUT_SECONDS:g} s")


def _build_key(kind: str, clip_id: str) -> str:
    return f"{get_settings().redis_key_prefix}:voice:{kind}:{clip_id}"
