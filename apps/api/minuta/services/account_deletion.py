"""Deletes an account with its rows and its audio files."""

import shutil
from contextlib import suppress
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID

from minuta.clock import get_current_time
from minuta.config import get_settings
from minuta.extensions import db
from minuta.models.user import User
from minuta.services.accounts import verify_password
from minuta.services.logins import end_user_logins
from minuta.services.transactions import begin_write

# Longer than any upload or bot call that was running when the account was deleted.
MARKER_LIFETIME = timedelta(days=1)


def delete_account(user: User, password: str) -> None:
    verify_password(user, password, "password")
    _create_marker(user.id)
    with begin_write(user.id) as transaction:
        end_user_logins(transaction)
        # Every other row follows through ON DELETE CASCADE.
        db.session.delete(transaction.owner)
        transaction.run_after_commit(partial(_delete_audio_directory, user.id))


def delete_orphaned_audio() -> None:
    """Delete the audio that a crash or a running upload left behind after an account deletion.

    Only marked accounts are considered. Deleting every directory without a user would destroy
    all audio when the server is started on the wrong database.
    """
    expiry_timestamp = (get_current_time() - MARKER_LIFETIME).timestamp()
    for marker in _get_marker_directory().glob("*.deleted"):
        user_id = UUID(marker.stem)
        if db.session.get(User, user_id) is None:
            _delete_audio_directory(user_id)
        if marker.stat().st_mtime < expiry_timestamp:
            marker.unlink()


def _create_marker(user_id: UUID) -> None:
    marker_directory = _get_marker_directory()
    marker_directory.mkdir(parents=True, exist_ok=True)
    (marker_directory / f"{user_id}.deleted").touch()


def _get_marker_directory() -> Path:
    return get_settings().audio_directory / ".deleted-accounts"


def _delete_audio_directory(user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_settings().audio_directory / str(user_id))
