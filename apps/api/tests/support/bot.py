"""A scripted CallPage with its own clock, and helpers that run a bot without a browser."""

from contextlib import contextmanager, nullcontext
from datetime import timedelta
from threading import Thread
from uuid import UUID

import time_machine
from sqlalchemy import select

from dev.call_room.platform import ROOM_LINK
from minuta.bot.state_machine import PageSnapshot, PageState
from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from minuta.services.bot_dispatch import dispatch_bots
from minuta.services.bot_runs import run_bot

JOIN_FORM = PageSnapshot(PageState.UNKNOWN)
LOBBY = PageSnapshot(PageState.LOBBY)
ALONE = PageSnapshot(PageState.IN_CALL)
WITH_OTHERS = PageSnapshot(PageState.IN_CALL, has_other_participants=True)
ENDED = PageSnapshot(PageState.ENDED)
COMPLETE_CALL = [LOBBY, WITH_OTHERS, WITH_OTHERS, ENDED]


class FakeCallPage:
    """Shows one of steps per poll, and repeats the last snapshot.

    A step is a snapshot, an exception to raise, or a function to call before the next step.
    """

    def __init__(self, steps, has_sound=True, audio_file=None):
        self.elapsed_seconds = 0
        self.is_form_submitted = False
        self.is_recording = False
        self.has_sound = has_sound
        self._steps = iter(steps)
        self._snapshot = None
        self._audio_file = audio_file

    def read_snapshot(self):
        step = next(self._steps, self._snapshot)
        if isinstance(step, BaseException):
            raise step
        if callable(step):
            step()
            return self.read_snapshot()
        self._snapshot = step
        return step

    def accept_prompts(self):
        pass

    def submit_join_form(self):
        self.is_form_submitted = True

    def start_recording(self):
        self.is_recording = True

    def save_audio(self):
        if self._audio_file:
            self._audio_file.parent.mkdir(parents=True, exist_ok=True)
            self._audio_file.write_bytes(b"audio")
        return self.has_sound

    def wait_seconds(self, seconds):
        self.elapsed_seconds += seconds


@contextmanager
def serve_in_thread(server):
    """Run a Werkzeug server until the block ends, and yield its URL."""
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()
    try:
        yield f"http://{server.host}:{server.port}"
    finally:
        server.shutdown()


def intercept_queued_bots(monkeypatch):
    """Keep bot jobs out of Redis, and return the list that receives their request ids."""
    request_ids = []
    monkeypatch.setattr(
        "minuta.services.bot_requests.enqueue_job",
        lambda _task_name, _owner_id, request_id: request_ids.append(UUID(request_id)),
    )
    return request_ids


def run_dispatcher(app, minutes_from_now=0):
    dispatch_time = get_current_time() + timedelta(minutes=minutes_from_now)
    with time_machine.travel(dispatch_time), app.app_context():
        dispatch_bots()


def format_time_from_now(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def create_call(client, **fields):
    """Create a meeting in the local call room that started a minute ago."""
    defaults = {"callUrl": ROOM_LINK, "startsAt": format_time_from_now(minutes=-1)}
    return client.create_meeting(**{**defaults, **fields})


class RequestedBot:
    """A new meeting to which client has sent a bot."""

    def __init__(self, client, **meeting_fields):
        self._client = client
        self._app = client.application
        self.meeting_id = UUID(create_call(client, **meeting_fields)["id"])
        self.meeting_path = f"/meetings/{self.meeting_id}"
        self.opened_targets = []
        self.send_request()

    def send_request(self):
        self._client.post(f"{self.meeting_path}/bot")
        with self._app.app_context():
            query = select(BotRequest.id).filter_by(meeting_id=self.meeting_id)
            self.request_id = db.session.scalar(query)

    def stop_bot(self):
        self._client.delete(f"{self.meeting_path}/bot")

    def get_meeting(self):
        return self._client.get(self.meeting_path).json

    def update_meeting(self, **fields):
        self._client.patch(self.meeting_path, json=fields)

    def delete_meeting(self):
        self._client.delete(self.meeting_path)

    def get_result(self):
        meeting = self.get_meeting()
        return meeting["status"], meeting["failureReason"]

    def run_job(self, steps, has_sound=True):
        """Do what a worker does with the request, on a FakeCallPage with steps."""

        def open_page(target, audio_file):
            self.opened_targets.append(target)
            return nullcontext(FakeCallPage(steps, has_sound, audio_file))

        with self._app.app_context():
            run_bot(self._client.user_id, self.request_id, open_page)
