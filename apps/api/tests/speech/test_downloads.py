"""Runs the download command against a loopback server that stands in for the models' makers."""

from dataclasses import replace
from functools import partial
from hashlib import sha256
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from dev.processes import find_free_port
from minuta.download_models import download_models
from minuta.speech import downloads
from minuta.speech.model_files import ModelFiles

SPEAKER_MODEL = b"speaker model"


@pytest.fixture
def server_url(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path / "served")
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture(autouse=True)
def served_files(server_url, whisper_checkpoint, tmp_path, monkeypatch):
    checkpoint = whisper_checkpoint.read_bytes()
    # Whisper reads the expected checksum from the URL.
    checkpoint_path = f"{sha256(checkpoint).hexdigest()}/tiny.pt"
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    monkeypatch.setattr("whisper._MODELS", {"tiny": f"{server_url}/{checkpoint_path}"})
    monkeypatch.setattr("whisper._ALIGNMENT_HEADS", {"tiny": None})
    monkeypatch.setattr(downloads, "VBX_URL", server_url)
    monkeypatch.setattr(downloads, "EMBEDDING_SHA256", sha256(SPEAKER_MODEL).hexdigest())
    monkeypatch.setattr(downloads, "TRANSFORM_SHA256", sha256(SPEAKER_MODEL).hexdigest())
    return {
        "embedding": write_file(tmp_path / "served/nnet/final.onnx", SPEAKER_MODEL),
        "transform": write_file(tmp_path / "served/transform.h5", SPEAKER_MODEL),
        "whisper": write_file(tmp_path / "served" / checkpoint_path, checkpoint),
    }


@pytest.fixture
def settings(app, tmp_path):
    return replace(
        app.config["SETTINGS"],
        model_directory=tmp_path / "models",
        whisper_model="tiny",
        voice_whisper_model="tiny",
    )


def write_file(file, content):
    file.parent.mkdir(parents=True, exist_ok=True)
    file.write_bytes(content)
    return file


def has_all_models(settings):
    files = ModelFiles(settings.model_directory)
    return files.has_speaker_model() and files.has_whisper_model("tiny")


def test_all_models_are_downloaded(settings):
    download_models(settings)

    assert has_all_models(settings)


def test_second_run_downloads_nothing(settings, served_files):
    download_models(settings)
    for file in served_files.values():
        file.unlink()

    download_models(settings)

    assert has_all_models(settings)


@pytest.mark.parametrize("model_name", ["transform", "whisper"])
def test_model_with_a_wrong_checksum_is_not_kept(settings, served_files, model_name):
    served_files[model_name].write_bytes(b"damaged")

    with pytest.raises(SystemExit, match="SHA256"):
        download_models(settings)

    assert not has_all_models(settings)


def test_unreachable_server_gives_a_one_line_error(settings, monkeypatch):
    monkeypatch.setattr(downloads, "VBX_URL", f"http://127.0.0.1:{find_free_port()}")

    with pytest.raises(SystemExit, match=r"^The speech models were not downloaded[^\n]*$"):
        download_models(settings)
