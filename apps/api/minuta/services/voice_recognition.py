"""Transcribes the clips that services/voice_clips.py queues. Only speech workers import this."""

from io import BytesIO
from uuid import UUID

import numpy as np

from minuta.adapters import get_adapters
from minuta.extensions import db
from minuta.services.vocabulary import list_recent_names
from minuta.services.voice_clips import VoiceReply, pop_clip, send_reply
from minuta.speech.decoding import decode_audio
from minuta.speech.errors import SpeechError
from minuta.speech.types import SAMPLE_RATE

MAX_CLIP_SECONDS = 60
# The app's timer can stop the recorder late.
CLIP_TOLERANCE_SECONDS = 1
# A shorter clip is an accidental tap, for which Whisper would invent a word.
MIN_CLIP_SECONDS = 0.5


def reply_to_clip(owner_id: UUID, clip_id: str) -> None:
    clip = pop_clip(clip_id)
    if clip is None:
        return
    reply = VoiceReply()
    try:
        reply = VoiceReply(text=_transcribe_clip(owner_id, clip))
    except SpeechError as error:
        reply = VoiceReply(error_code=error.code, error_detail=str(error))
    finally:
        send_reply(clip_id, reply)


def _transcribe_clip(owner_id: UUID, clip: bytes) -> str:
    blocks = decode_audio(BytesIO(clip), MAX_CLIP_SECONDS, CLIP_TOLERANCE_SECONDS)
    samples = np.concatenate(list(blocks))
    if len(samples) < MIN_CLIP_SECONDS * SAMPLE_RATE:
        return ""
    vocabulary = list_recent_names(owner_id)
    db.session.close()
    return get_adapters().speech_engine.transcribe_clip(samples, vocabulary)
