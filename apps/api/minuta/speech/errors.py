from typing import Literal

SpeechErrorCode = Literal["no_speech", "invalid_audio", "audio_too_long", "unsupported_language"]


class SpeechError(Exception):
    """Audio that cannot be transcribed, for a reason that the user is told."""

    def __init__(self, code: SpeechErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
