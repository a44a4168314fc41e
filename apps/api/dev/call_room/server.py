"""The room's lobby and WebRTC signalling. Each guest has one connection, to the host."""

import time
from dataclasses import dataclass, field
from enum import StrEnum, auto
from uuid import uuid4

from flask import Blueprint, Flask, Response, abort, current_app, jsonify, request
from werkzeug.serving import BaseWSGIServer, make_server

from dev.call_room.platform import ROOM_HOST

# The host's page polls several times per second, and once per second in a background tab.
HOST_TIMEOUT_SECONDS = 10


class GuestState(StrEnum):
    WAITING = auto()
    ADMITTED = auto()
    DENIED = auto()
    REMOVED = auto()
    ENDED = auto()
    LEFT = auto()


@dataclass
class Guest:
    name: str
    # Session descriptions with all their ICE candidates.
    offer: str
    answer: str | None = None
    state: GuestState = GuestState.WAITING
    id: str = field(default_factory=lambda: uuid4().hex)


@dataclass
class Room:
    guests: dict[str, Guest] = field(default_factory=dict)
    host_expiry_time: float = 0

    def count_participants(self) -> int:
        guest_count = sum(guest.state is GuestState.ADMITTED for guest in self.list_guests())
        has_host = time.monotonic() < self.host_expiry_time
        return guest_count + 1 if has_host else guest_count

    def list_guests(self) -> list[Guest]:
        return list(self.guests.values())


blueprint = Blueprint("call_room", __name__)


def create_room_server(port: int) -> BaseWSGIServer:
    """Bind an empty room to port on loopback. Port 0 selects a free one."""
    app = Flask(__name__)
    app.extensions["room"] = Room()
    app.register_blueprint(blueprint)
    return make_server(ROOM_HOST, port, app, threaded=True)


@blueprint.get("/")
def get_host_page() -> Response:
    return current_app.send_static_file("host.html")


@blueprint.get("/guest")
def get_guest_page() -> Response:
    return current_app.send_static_file("guest.html")


@blueprint.get("/guests")
def list_guests() -> Response:
    """Only the host's page calls this, so it also marks the host as present."""
    room = _get_room()
    room.host_expiry_time = time.monotonic() + HOST_TIMEOUT_SECONDS
    return jsonify(room.list_guests())


@blueprint.post("/guests")
def create_guest() -> Response:
    body = request.get_json()
    guest = Guest(name=body["name"], offer=body["offer"])
    _get_room().guests[guest.id] = guest
    return jsonify(guest)


@blueprint.get("/guests/<guest_id>")
def get_guest(guest_id: str) -> Response:
    return jsonify(guest=_get_guest(guest_id), participantCount=_get_room().count_participants())


@blueprint.patch("/guests/<guest_id>")
def update_guest(guest_id: str) -> Response:
    guest, body = _get_guest(guest_id), request.get_json()
    guest.answer = body.get("answer")
    guest.state = GuestState(body["state"])
    return jsonify(guest)


def _get_room() -> Room:
    room: Room = current_app.extensions["room"]
    return room


def _get_guest(guest_id: str) -> Guest:
    return _get_room().guests.get(guest_id) or abort(404)
