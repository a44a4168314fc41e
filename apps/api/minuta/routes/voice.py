from minuta.config import get_settings
from minuta.extensions import limiter
from minuta.routes.authentication import create_private_blueprint, get_current_user_id
from minuta.routes.limits import get_user_key, limit_body_size
from minuta.routes.multipart import parse_multipart
from minuta.schemas.audio import VoiceClipSchema, VoiceTextSchema
from minuta.services.records import Fields
from minuta.services.voice_clips import MAX_CLIP_BYTES, request_transcription

blueprint = create_private_blueprint("voice", "/assistant")


@blueprint.post("/transcribe")
@limiter.limit(lambda: get_settings().assistant_rate_limit, key_func=get_user_key)
@limit_body_size(MAX_CLIP_BYTES)
@parse_multipart(blueprint, VoiceClipSchema)
@blueprint.response(200, VoiceTextSchema)
def transcribe_clip(fields: Fields) -> dict[str, str]:
    """Transcribe a clip of at most 60 s.

    422 on audio: invalid_audio, audio_too_long. 503: transcription_unavailable.
    """
    return {"text": request_transcription(get_current_user_id(), fields["audio"])}
