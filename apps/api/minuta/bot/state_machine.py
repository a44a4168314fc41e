"""The bot's behaviour on every platform: ask to join, wait in the lobby, record, leave."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol

from minuta.bot.errors import BotFailure, BrowserError

POLL_INTERVAL_SECONDS = 1
JOIN_FORM_TIMEOUT_SECONDS = 2 * 60
LOBBY_TIMEOUT_SECONDS = 15 * 60
EMPTY_ROOM_TIMEOUT_SECONDS = 15 * 60
ALONE_TIMEOUT_SECONDS = 60
MAX_RECORDING_SECONDS = 4 * 60 * 60
# A client plays notification sounds in an empty room too. More sound than this is a conversation.
MAX_NOTIFICATION_POLL_COUNT = 5

logger = logging.getLogger(__name__)


class PageState(Enum):
    # The join form, a loading screen or anything else without a known message.
    UNKNOWN = auto()
    LOBBY = auto()
    IN_CALL = auto()
    ENDED = auto()


@dataclass(frozen=True)
class PageSnapshot:
    state: PageState
    has_other_participants: bool = False
    # The reason that an ENDED page gives for refusing the bot.
    refusal: BotFailure | None = None


class CallPage(Protocol):
    """A tab that shows a call. Every method can raise BrowserError."""

    def read_snapshot(self) -> PageSnapshot: ...

    def accept_prompts(self) -> None: ...

    def submit_join_form(self) -> None:
        """Enter the bot's name and ask to join, if the page shows the form."""

    def start_recording(self) -> None: ...

    def save_audio(self) -> bool:
        """Write the audio since the previous call to disk, and return whether it has sound."""

    def wait_seconds(self, seconds: float) -> None: ...


class BotController(Protocol):
    """Receives the bot's progress and decides whether it continues."""

    def should_continue(self) -> bool:
        """Called once per poll."""

    def report_lobby(self) -> None: ...

    def report_admission(self) -> bool:
        """Return whether the bot may record."""


@dataclass
class CallActivity:
    """The participants and sound observed since admission."""

    last_active_time: float
    has_seen_participants: bool = False
    sound_poll_count: int = 0

    def record_poll(self, now: float, has_other_participants: bool, has_sound: bool) -> None:
        self.has_seen_participants = self.has_seen_participants or has_other_participants
        if has_sound:
            self.sound_poll_count += 1
        # Sound counts until a participant is seen, so that an outdated participant selector does
        # not cut a call short.
        if has_other_participants or (has_sound and not self.has_seen_participants):
            self.last_active_time = now

    def is_timed_out(self, now: float) -> bool:
        inactive_seconds = now - self.last_active_time
        if self.has_seen_participants:
            return inactive_seconds >= ALONE_TIMEOUT_SECONDS
        return inactive_seconds >= EMPTY_ROOM_TIMEOUT_SECONDS

    def get_failure(self) -> BotFailure | None:
        if self.has_seen_participants:
            return None if self.sound_poll_count else BotFailure.NO_SOUND
        has_conversation = self.sound_poll_count > MAX_NOTIFICATION_POLL_COUNT
        return None if has_conversation else BotFailure.EMPTY_ROOM


class BotStateMachine:
    def __init__(
        self,
        page: CallPage,
        controller: BotController,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._page = page
        self._controller = controller
        self._get_time = get_time

    def attend_call(self) -> BotFailure | None:
        """Join and record the call.

        Returns None when there is a recording to keep, or when the controller stopped the bot
        before it recorded. Raises BrowserError only before the recording has started.
        """
        deadline = self._get_time() + JOIN_FORM_TIMEOUT_SECONDS
        has_entered_lobby = False
        while self._controller.should_continue():
            snapshot = self._page.read_snapshot()
            if snapshot.state is PageState.IN_CALL:
                return self._record_call() if self._controller.report_admission() else None
            if snapshot.state is PageState.ENDED:
                return snapshot.refusal or BotFailure.NEVER_ADMITTED
            if snapshot.state is PageState.LOBBY and not has_entered_lobby:
                has_entered_lobby = True
                deadline = self._get_time() + LOBBY_TIMEOUT_SECONDS
                self._controller.report_lobby()
            if self._get_time() >= deadline:
                return BotFailure.NEVER_ADMITTED if has_entered_lobby else BotFailure.ERROR
            if snapshot.state is PageState.UNKNOWN:
                self._page.accept_prompts()
                self._page.submit_join_form()
            self._page.wait_seconds(POLL_INTERVAL_SECONDS)
        return None

    def _record_call(self) -> BotFailure | None:
        self._page.start_recording()
        activity = CallActivity(last_active_time=self._get_time())
        try:
            self._poll_until_call_ends(activity)
        except BrowserError as error:
            # Some clients navigate away when the call ends. The audio on disk stays valid.
            logger.info("The recording ended with its page: %s", error)
        return activity.get_failure()

    def _poll_until_call_ends(self, activity: CallActivity) -> None:
        deadline = self._get_time() + MAX_RECORDING_SECONDS
        while self._controller.should_continue():
            self._page.accept_prompts()
            self._page.wait_seconds(POLL_INTERVAL_SECONDS)
            snapshot = self._page.read_snapshot()
            now = self._get_time()
            activity.record_poll(now, snapshot.has_other_participants, self._page.save_audio())
            if snapshot.state is PageState.ENDED or activity.is_timed_out(now) or now >= deadline:
                return
