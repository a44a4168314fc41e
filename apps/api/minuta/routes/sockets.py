"""Socket.IO connections. Each authenticated socket joins the room of its user."""

from collections.abc import Mapping
from functools import partial
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import ConnectionRefusedError, join_room
from jwt import PyJWTError
from sqlalchemy.exc import OperationalError

from minuta.config import Settings
from minuta.extensions import socketio
from minuta.services import logins
from minuta.services.events import get_user_room
from minuta.socket_manager import SocketManager


def register_sockets(app: Flask, settings: Settings) -> None:
    def is_origin_allowed(origin: str | None, environ: Mapping[str, str]) -> bool:
        # React Native sends the API's own address as the origin of a WebSocket.
        is_same_origin = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_same_origin or origin in settings.allowed_origins

    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=SocketManager(
            app.extensions["redis"],
            channel=f"{settings.redis_key_prefix}:events",
            on_resume=partial(_resume_sockets, app),
        ),
        cors_allowed_origins=is_origin_allowed,
    )


@socketio.on("connect")
def connect_socket(auth: Any = None) -> None:
    login_id = _decode_login_id(_get_access_token(auth))
    try:
        _join_user_room(login_id)
    except OperationalError as error:
        # After any other exception, the client gets no reply and never tries again.
        raise ConnectionRefusedError("service_unavailable") from error


@socketio.on("disconnect")
def disconnect_socket(_reason: str) -> None:
    logins.remove_socket(_get_socket_id())


def _join_user_room(login_id: UUID) -> None:
    user = logins.find_login_user(login_id)
    if user is None:
        raise ConnectionRefusedError("invalid_token")
    logins.add_socket(login_id, _get_socket_id())
    join_room(get_user_room(user.id))


def _resume_sockets(app: Flask) -> None:
    """Replace the sign-outs and events that this process's sockets missed in a Redis outage."""
    participants = socketio.server.manager.get_participants("/", room=None)
    with app.app_context():
        revoked_ids = logins.find_revoked_sockets({socket_id for socket_id, _ in participants})
    for socket_id in revoked_ids:
        socketio.server.disconnect(socket_id, ignore_queue=True)
    socketio.server.emit("events.resumed", ignore_queue=True)


def _get_access_token(auth: Any) -> str:
    """Read the bearer header, or auth.token from a browser, whose WebSocket has no headers."""
    if request.authorization and request.authorization.token:
        return request.authorization.token
    return str(auth.get("token", "")) if isinstance(auth, dict) else ""


def _decode_login_id(access_token: str) -> UUID:
    try:
        claims = decode_token(access_token)
    except (PyJWTError, JWTExtendedException) as error:
        raise ConnectionRefusedError("invalid_token") from error
    if claims["type"] != "access":
        raise ConnectionRefusedError("invalid_token")
    return UUID(claims["sid"])


def _get_socket_id() -> str:
    # Flask-SocketIO adds sid to the request.
    return str(request.sid)  # type: ignore[attr-defined]
