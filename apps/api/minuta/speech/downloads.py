"""Downloads the models from their makers. Only a complete, verified model is kept."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pooch
import whisper

from minuta.speech.model_files import ModelFiles

VBX_URL = (
    "https://raw.githubusercontent.com/BUTSpeechFIT/VBx/"
    "57466e6e245d5cdfe2e88ee6503702ace3ffdd03/VBx/models/ResNet101_16kHz"
)
EMBEDDING_SHA256 = "f550bf3d7766478a0684b8f564184db81c3346a7c99a61051f033b42b8f08373"
TRANSFORM_SHA256 = "8603dfbc4f51eefab985db6a74e6983b42dcd9eaa4bb0d78f6faa24d4c9443c4"
NETWORK_TIMEOUT_SECONDS = 10


def download_speaker_model(files: ModelFiles) -> None:
    _download_file(f"{VBX_URL}/nnet/final.onnx", EMBEDDING_SHA256, files.speaker_embedding_file)
    _download_file(f"{VBX_URL}/transform.h5", TRANSFORM_SHA256, files.speaker_transform_file)


def download_whisper_model(files: ModelFiles, model_name: str) -> None:
    if files.has_whisper_model(model_name):
        return
    # Whisper leaves a partial file in download_root when it is interrupted.
    files.directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=files.directory) as temporary_directory:
        download_root = Path(temporary_directory, "whisper")
        whisper.load_model(model_name, device="cpu", download_root=str(download_root))
        download_root.rename(files.get_whisper_directory(model_name))


def _download_file(url: str, sha256: str, file: Path) -> None:
    downloader = pooch.HTTPDownloader(progressbar=True, timeout=NETWORK_TIMEOUT_SECONDS)
    pooch.retrieve(url, sha256, fname=file.name, path=file.parent, downloader=downloader)
