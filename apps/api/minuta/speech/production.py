"""The production SpeechEngine: Silero VAD, Whisper and the VBx speaker model.

Each load function imports its adapter when it is called. The API process calls none of them, and
so needs neither PyTorch nor its memory.
"""

from functools import partial
from pathlib import Path

from minuta.speech.engine import SpeechEngine
from minuta.speech.model_engine import Diarizer, ModelSpeechEngine, Recognizer, SpeechDetector
from minuta.speech.model_files import ModelFiles


class MissingModelError(Exception):
    def __init__(self, model_name: str, files: ModelFiles) -> None:
        super().__init__(
            f"{model_name} is not in {files.directory}; run python -m minuta.download_models"
        )


def create_speech_engine(
    model_directory: Path | None, whisper_model: str, voice_whisper_model: str
) -> SpeechEngine:
    files = ModelFiles(model_directory)
    return ModelSpeechEngine(
        load_detector=load_silero_detector,
        load_meeting_recognizer=partial(load_whisper_recognizer, files, whisper_model),
        load_voice_recognizer=partial(load_whisper_recognizer, files, voice_whisper_model),
        load_diarizer=partial(load_vbx_diarizer, files),
    )


def load_silero_detector() -> SpeechDetector:
    from minuta.speech.silero_detector import SileroDetector

    return SileroDetector()


def load_whisper_recognizer(files: ModelFiles, model_name: str) -> Recognizer:
    if not files.has_whisper_model(model_name):
        raise MissingModelError(f"Whisper {model_name}", files)
    from minuta.speech.whisper_recognizer import WhisperRecognizer

    return WhisperRecognizer(model_name, files.get_whisper_directory(model_name))


def load_vbx_diarizer(files: ModelFiles) -> Diarizer:
    if not files.has_speaker_model():
        raise MissingModelError("The speaker model", files)
    from minuta.speech.vbx_diarizer import VbxDiarizer

    return VbxDiarizer(files.speaker_embedding_file, files.speaker_transform_file)
