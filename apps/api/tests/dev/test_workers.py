from contextlib import nullcontext
from unittest.mock import Mock, patch

import pytest

from dev import workers


@pytest.fixture
def started_commands(tmp_path, monkeypatch):
    """Replace each process with one that has already exited, so nothing is downloaded."""
    commands = []

    def record_command(command):
        commands.append(" ".join(command))
        return nullcontext(Mock())

    monkeypatch.setattr(workers, "run_module", record_command)
    monkeypatch.setattr(workers, "DATA_DIRECTORY", tmp_path)
    with patch.dict("os.environ", MODEL_DIRECTORY=str(tmp_path), DEV_SPEECH=""):
        yield commands


def test_only_the_speech_workers_wait_for_the_download(started_commands):
    expected_arguments = [
        "beat",
        "--queues=bots,mail,maintenance",
        "minuta.download_models",
        "--queues=meetings",
        "--queues=voice",
    ]

    workers.run_workers()

    for argument, command in zip(expected_arguments, started_commands, strict=True):
        assert argument in command


@pytest.mark.usefixtures("started_commands")
def test_missing_models_are_reported_in_one_line(capsys):
    workers.run_workers()

    [line] = capsys.readouterr().out.splitlines()
    assert line.startswith("Speech models are missing: PocketSphinx")


def test_fixed_speech_downloads_nothing(started_commands):
    with patch.dict("os.environ", DEV_SPEECH="fixed"):
        workers.run_workers()

    assert "minuta.download_models" not in started_commands
