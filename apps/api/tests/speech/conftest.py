import pytest

from tests.support.whisper_checkpoint import write_random_checkpoint


@pytest.fixture(scope="session")
def whisper_checkpoint(tmp_path_factory):
    return write_random_checkpoint(tmp_path_factory.mktemp("whisper"))
