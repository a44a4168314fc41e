"""Downloads the speech models into MODEL_DIRECTORY: python -m minuta.download_models."""

import socket
import sys

from minuta.config import Settings, load_settings
from minuta.speech import downloads
from minuta.speech.model_files import ModelFiles


def download_models(settings: Settings) -> None:
    files = ModelFiles(settings.model_directory)
    try:
        downloads.download_speaker_model(files)
        downloads.download_whisper_model(files, settings.voice_whisper_model)
        downloads.download_whisper_model(files, settings.whisper_model)
    # A wrong checksum is a ValueError in Pooch and a RuntimeError in Whisper.
    except (OSError, ValueError, RuntimeError) as error:
        sys.exit(f"The speech models were not downloaded to {files.directory}: {error}")


if __name__ == "__main__":
    # Whisper's download sets no timeout of its own.
    socket.setdefaulttimeout(downloads.NETWORK_TIMEOUT_SECONDS)
    download_models(load_settings())
