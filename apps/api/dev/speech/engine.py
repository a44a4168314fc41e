"""Chooses the SpeechEngine for development and tests."""

import os
from functools import partial

from dev.speech.fixed import FixedSpeechEngine
from dev.speech.stand_ins import PocketSphinxRecognizer, SingleSpeakerDiarizer
from minuta.config import Settings
from minuta.speech import production
from minuta.speech.engine import SpeechEngine
from minuta.speech.model_engine import Diarizer, ModelSpeechEngine, Recognizer
from minuta.speech.model_files import ModelFiles


def is_speech_fixed() -> bool:
    return os.environ.get("DEV_SPEECH") == "fixed"


def create_dev_speech_engine(settings: Settings) -> SpeechEngine:
    """Return the production engine with a stand-in for each missing model, or the fixed one."""
    if is_speech_fixed():
        return FixedSpeechEngine()
    files = ModelFiles(settings.model_directory)
    return ModelSpeechEngine(
        load_detector=production.load_silero_detector,
        load_meeting_recognizer=partial(_load_recognizer, files, settings.whisper_model),
        load_voice_recognizer=partial(_load_recognizer, files, settings.voice_whisper_model),
        load_diarizer=partial(_load_diarizer, files),
    )


def describe_stand_ins(settings: Settings) -> list[str]:
    """Return one phrase for each kind of model that create_dev_speech_engine would replace."""
    files = ModelFiles(settings.model_directory)
    whisper_models = [settings.whisper_model, settings.voice_whisper_model]
    descriptions = []
    if not all(map(files.has_whisper_model, whisper_models)):
        descriptions.append("PocketSphinx (English only, inaccurate) replaces Whisper")
    if not files.has_speaker_model():
        descriptions.append("all speech gets one speaker label")
    return descriptions


def _load_recognizer(files: ModelFiles, model_name: str) -> Recognizer:
    if files.has_whisper_model(model_name):
        return production.load_whisper_recognizer(files, model_name)
    return PocketSphinxRecognizer()


def _load_diarizer(files: ModelFiles) -> Diarizer:
    if files.has_speaker_model():
        return production.load_vbx_diarizer(files)
    return SingleSpeakerDiarizer()
