"""The files under AUDIO_DIRECTORY.

All files of a user are in the directory <owner_id>. The name of each file or directory that
processing derives from a meeting's audio starts with <meeting_id>.
"""

import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from uuid import uuid4

import filetype

from minuta.config import get_settings
from minuta.models.meeting import Meeting
from minuta.services.transactions import WriteTransaction


@dataclass(frozen=True)
class MediaType:
    content_type: str
    extension: str


def resolve_audio_path(audio_path: str) -> Path:
    return get_settings().audio_directory.absolute() / audio_path


def get_audio_path(file: Path) -> str:
    """Return the audio_path that resolves to file."""
    return file.relative_to(resolve_audio_path(".")).as_posix()


def get_playback_file(meeting: Meeting) -> Path:
    return resolve_audio_path(f"{meeting.owner_id}/{meeting.id}.playback.m4a")


def detect_media_type(source: Path | bytes) -> MediaType:
    """Return the type that the first bytes of source indicate. Only audio and video are known."""
    match = filetype.audio_match(source) or filetype.video_match(source)
    if match is None:
        return MediaType("application/octet-stream", "bin")
    return MediaType(match.mime, match.extension)


@contextmanager
def create_parts_directory(meeting: Meeting) -> Iterator[Path]:
    """Create a directory that no other attempt writes into, and delete it if the block raises."""
    directory = resolve_audio_path(f"{meeting.owner_id}/{meeting.id}.parts.{uuid4()}")
    directory.mkdir()
    try:
        yield directory
    except Exception:
        delete_path(directory)
        raise


def list_parts_directories(meeting: Meeting) -> list[Path]:
    return list(resolve_audio_path(str(meeting.owner_id)).glob(f"{meeting.id}.parts.*"))


def write_bytes_durably(file: Path, offset: int, content: bytes) -> None:
    """Replace the bytes of file from offset with content, and return when they are on disk."""
    file.parent.mkdir(parents=True, exist_ok=True)
    with file.open("ab") as output:
        output.truncate(offset)
        output.write(content)
        output.flush()
        os.fsync(output.fileno())
    if offset == 0:
        # A new file survives a power failure only if the directory entries that lead to it do.
        _sync_directory(file.parent)
        _sync_directory(file.parent.parent)


def delete_paths_after_commit(transaction: WriteTransaction, paths: Iterable[Path]) -> None:
    for path in paths:
        transaction.run_after_commit(partial(delete_path, path))


def delete_path(path: Path) -> None:
    if path.is_dir():
        # A worker can still be writing into the directory, and then deletes it itself.
        shutil.rmtree(path, ignore_errors=True)
    else:
        path.unlink(missing_ok=True)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
