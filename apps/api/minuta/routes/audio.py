from uuid import UUID

from flask import Response, send_file

from minuta.models.audio_upload import MAX_CHUNK_BYTES
from minuta.routes.authentication import (
    create_private_blueprint,
    get_current_user,
    get_current_user_id,
)
from minuta.routes.limits import limit_body_size
from minuta.routes.multipart import parse_multipart
from minuta.schemas.audio import AudioChunkSchema, AudioQuerySchema, UploadProgressSchema
from minuta.schemas.files import BINARY_SCHEMA
from minuta.services.audio_files import detect_media_type
from minuta.services.audio_uploads import AudioChunk, UploadProgress, append_audio_chunk
from minuta.services.meeting_audio import get_audio_file
from minuta.services.records import Fields

MAX_FORM_OVERHEAD_BYTES = 64 * 1024

blueprint = create_private_blueprint("audio", "/meetings")


@blueprint.post("/<uuid:id>/audio")
@limit_body_size(MAX_CHUNK_BYTES + MAX_FORM_OVERHEAD_BYTES)
@parse_multipart(blueprint, AudioChunkSchema)
@blueprint.response(200, UploadProgressSchema)
def upload_audio_chunk(fields: Fields, id: UUID) -> UploadProgress:
    """Upload one chunk of an audio or video file. A chunk at the wrong offset is ignored."""
    return append_audio_chunk(get_current_user(), id, AudioChunk(**fields))


@blueprint.get("/<uuid:id>/audio")
@blueprint.arguments(AudioQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type="audio/*")
@blueprint.alt_response(206, schema=BINARY_SCHEMA, content_type="audio/*", success=True)
def get_audio(query: Fields, id: UUID) -> Response:
    """Return the meeting's audio. Supports Range."""
    file = get_audio_file(get_current_user_id(), id, is_for_playback=query["playback"])
    response = send_file(file, detect_media_type(file).content_type)
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
