from marshmallow import fields, validate

from minuta.models.audio_upload import MAX_RECORDING_BYTES
from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import Timestamp, require_range
from minuta.schemas.files import FileContent

limit_recording_size = validate.Range(
    1,
    MAX_RECORDING_BYTES,
    error=f"out_of_range: must be from 1 byte to {MAX_RECORDING_BYTES // 2**30} GiB",
)


class AudioChunkSchema(ApiSchema):
    upload_id = fields.UUID(required=True)
    offset = fields.Integer(required=True, validate=require_range(0, MAX_RECORDING_BYTES))
    total_bytes = fields.Integer(required=True, validate=limit_recording_size)
    chunk_sha256 = fields.String(
        required=True,
        validate=validate.Regexp("^[0-9a-fA-F]{64}$", error="invalid: needs 64 hexadecimal digits"),
    )
    recorded_at = Timestamp(
        metadata={"description": "When the recording began, with the local offset."}
    )
    content = FileContent(required=True, data_key="chunk")


class UploadProgressSchema(ResponseSchema):
    meeting_id = fields.UUID(
        metadata={"description": "Once complete, the meeting that has the audio. It can be new."}
    )
    received_bytes = fields.Integer(metadata={"description": "The offset of the next chunk."})
    is_complete = fields.Boolean(metadata={"description": "The client may delete its file."})


class AudioQuerySchema(ApiSchema):
    playback = fields.Boolean(
        load_default=False,
        metadata={"description": "Return the M4A copy, in which every player can seek exactly."},
    )


class VoiceClipSchema(ApiSchema):
    audio = FileContent(required=True)


class VoiceTextSchema(ResponseSchema):
    text = fields.String(metadata={"description": "Empty when the clip has no speech."})
