"""Checks the model's input with a mock session. evaluation/diarization.py runs the real model."""

from unittest.mock import patch

import h5py
import numpy as np
import pytest

from minuta.speech.types import Span
from minuta.speech.vbx_diarizer import VbxDiarizer
from tests.support.audio import generate_noise


@pytest.fixture
def session():
    with patch("onnxruntime.InferenceSession") as session_class:
        session_class.return_value.run.return_value = [np.ones((1, 256), np.float32)]
        yield session_class.return_value


@pytest.fixture
def diarizer(session, tmp_path):
    with h5py.File(tmp_path / "transform.h5", "w") as transform:
        transform.update(mean1=np.zeros(256), lda=np.eye(256, 128), mean2=np.zeros(128))
    return VbxDiarizer(tmp_path / "embedding.onnx", tmp_path / "transform.h5")


def test_windows_cover_the_speech_without_overlap(diarizer):
    windows, _ = diarizer.embed_speech(generate_noise(5), [Span(0, 3000), Span(4000, 4400)])

    assert windows == [Span(0, 1500), Span(1500, 3000), Span(4000, 4400)]


def test_model_receives_64_bins_for_each_10_ms(diarizer, session):
    diarizer.embed_speech(generate_noise(2), [Span(0, 1500)])

    _output_names, inputs = session.run.call_args.args
    assert inputs["x"].shape == (1, 64, 150)


def test_part_without_speech_has_no_embeddings(diarizer):
    _, embeddings = diarizer.embed_speech(generate_noise(1), [])

    assert embeddings.shape == (0, 128)
