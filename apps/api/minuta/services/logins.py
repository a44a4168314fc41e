"""Logins and their access and refresh tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import ColumnElement, delete, select, true

from minuta.clock import get_current_time
from minuta.errors import UnauthorizedError
from minuta.extensions import db, socketio
from minuta.models.login import Login, SocketConnection
from minuta.models.user import User
from minuta.redis_client import suppress_redis_outage
from minuta.services.transactions import WriteTransaction

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class Credentials:
    access_token: str
    refresh_token: str
    user: User


def start_login(user: User) -> Credentials:
    login = Login(user_id=user.id)
    db.session.add(login)
    db.session.commit()
    return _issue_credentials(user, login)


def refresh_login(user: User, login_id: UUID, generation: int) -> Credentials:
    """Exchange the refresh token of generation for its successor.

    The previous token returns the same successor until that is used, so a lost reply does not
    end the login.
    """
    login = db.session.get(Login, login_id, with_for_update=True)
    if login is None or generation < login.generation - 1:
        raise UnauthorizedError(
            "invalid_token", f"the refresh token of generation={generation} was superseded"
        )
    if generation == login.generation:
        login.generation += 1
        login.rotated_at = get_current_time()
    db.session.commit()
    return _issue_credentials(user, login)


def find_login_user(login_id: UUID) -> User | None:
    return db.session.scalar(select(User).join(Login).where(Login.id == login_id))


def add_socket(login_id: UUID, socket_id: str) -> None:
    db.session.add(SocketConnection(socket_id=socket_id, login_id=login_id))
    db.session.commit()


def remove_socket(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=socket_id))
    db.session.commit()


def find_revoked_sockets(socket_ids: set[str]) -> set[str]:
    """Return those of socket_ids whose login has ended."""
    query = select(SocketConnection.socket_id).where(SocketConnection.socket_id.in_(socket_ids))
    return socket_ids.difference(db.session.scalars(query))


def end_login(login_id: UUID) -> None:
    _end_logins(Login.id == login_id)


def end_user_logins(transaction: WriteTransaction, kept_login_id: UUID | None = None) -> None:
    """End the owner's logins, except kept_login_id, when transaction commits."""
    is_owned = Login.user_id == transaction.owner.id
    socket_ids = _delete_logins(is_owned & Login.id.is_distinct_from(kept_login_id))
    transaction.run_after_commit(partial(_disconnect_sockets, socket_ids))


def end_expired_logins() -> None:
    _end_logins(Login.rotated_at < get_current_time() - REFRESH_TOKEN_LIFETIME)


def end_all_logins() -> None:
    _end_logins(true())


def _end_logins(condition: ColumnElement[bool]) -> None:
    socket_ids = _delete_logins(condition)
    db.session.commit()
    _disconnect_sockets(socket_ids)


def _delete_logins(condition: ColumnElement[bool]) -> Sequence[str]:
    """Delete the logins that match condition, and return the ids of their sockets."""
    query = select(SocketConnection.socket_id).join(Login).where(condition)
    socket_ids = db.session.scalars(query).all()
    db.session.execute(delete(Login).where(condition))
    return socket_ids


def _disconnect_sockets(socket_ids: Sequence[str]) -> None:
    for socket_id in socket_ids:
        with suppress_redis_outage("disconnect"):
            socketio.server.disconnect(socket_id)


def _issue_credentials(user: User, login: Login) -> Credentials:
    access_token = create_access_token(
        str(user.id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims={"sid": str(login.id)}
    )
    # Every claim derives from the row, so one generation always encodes to the same token.
    refresh_claims = {
        "sid": str(login.id),
        "generation": login.generation,
        "jti": f"{login.id}:{login.generation}",
        "iat": login.rotated_at,
        "nbf": login.rotated_at,
        "exp": login.rotated_at + REFRESH_TOKEN_LIFETIME,
    }
    refresh_token = create_refresh_token(str(user.id), additional_claims=refresh_claims)
    return Credentials(access_token, refresh_token, user)
