"""The paths of the downloaded models."""

from pathlib import Path

from platformdirs import user_cache_path


class ModelFiles:
    def __init__(self, model_directory: Path | None) -> None:
        self.directory = model_directory or user_cache_path("minuta") / "models"
        self.speaker_embedding_file = self.directory / "speaker_embedding.onnx"
        self.speaker_transform_file = self.directory / "speaker_transform.h5"

    def get_whisper_directory(self, model_name: str) -> Path:
        """Return the download_root of model_name. It exists only after a complete download."""
        return self.directory / f"whisper-{model_name}"

    def has_whisper_model(self, model_name: str) -> bool:
        """model_name is one of Whisper's own names, or the path of a checkpoint."""
        return self.get_whisper_directory(model_name).is_dir() or Path(model_name).is_file()

    def has_speaker_model(self) -> bool:
        return self.speaker_embedding_file.is_file() and self.speaker_transform_file.is_file()
