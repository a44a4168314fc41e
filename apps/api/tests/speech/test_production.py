import os
import subprocess
import sys

import pytest

from dev.environment import API_DIRECTORY, DEFAULT_VARIABLES
from minuta.speech.production import MissingModelError, create_speech_engine
from tests.support.audio import decode_bytes
from tests.support.reviews import PROPOSAL_AAC

SPEECH_PACKAGES = {"av", "torch", "onnxruntime", "whisper", "scipy"}


def run_python(*statements):
    variables = {**os.environ, **DEFAULT_VARIABLES, "PUBLIC_URL": "http://127.0.0.1"}
    command = [sys.executable, "-c", "\n".join(statements)]
    return subprocess.check_output(command, cwd=API_DIRECTORY, env=variables, text=True).strip()


@pytest.mark.parametrize("entry_point", ["minuta.wsgi", "dev.wsgi"])
def test_api_and_task_modules_import_no_speech_package(entry_point):
    output = run_python(
        f"import sys, {entry_point}, minuta.jobs.meetings, minuta.jobs.voice", "print(*sys.modules)"
    )

    assert SPEECH_PACKAGES.intersection(output.split()) == set()


def test_loading_the_detector_keeps_the_thread_count_of_pytorch():
    output = run_python(
        "import torch, minuta.speech.production",
        "torch.set_num_threads(3)",
        "minuta.speech.production.load_silero_detector()",
        "print(torch.get_num_threads())",
    )

    assert output == "3"


def test_clip_needs_only_the_voice_model(whisper_checkpoint, tmp_path):
    engine = create_speech_engine(tmp_path, "small", str(whisper_checkpoint))

    assert engine.transcribe_clip(decode_bytes(PROPOSAL_AAC), vocabulary=[]) != ""


def test_missing_model_names_the_download_command(tmp_path):
    engine = create_speech_engine(tmp_path, "small", "base")

    with pytest.raises(MissingModelError, match=r"minuta\.download_models"):
        engine.load_voice_model()
