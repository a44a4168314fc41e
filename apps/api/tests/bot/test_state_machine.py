import math

import pytest

from minuta.bot.errors import BotFailure, BrowserError
from minuta.bot.state_machine import BotStateMachine, PageSnapshot, PageState
from tests.support.bot import ALONE, ENDED, JOIN_FORM, LOBBY, WITH_OTHERS, FakeCallPage

MINUTE = 60


class FakeController:
    def __init__(self, max_poll_count=math.inf, allows_recording=True):
        self.events = []
        self._remaining_poll_count = max_poll_count
        self._allows_recording = allows_recording

    def should_continue(self):
        self._remaining_poll_count -= 1
        return self._remaining_poll_count >= 0

    def report_lobby(self):
        self.events.append("lobby")

    def report_admission(self):
        self.events.append("admission")
        return self._allows_recording


def run_machine(page, controller=None):
    return BotStateMachine(
        page, controller or FakeController(), lambda: page.elapsed_seconds
    ).attend_call()


def test_submits_the_join_form():
    page = FakeCallPage([JOIN_FORM, ENDED])

    run_machine(page)

    assert page.is_form_submitted


def test_reports_the_lobby_once_and_then_the_admission():
    controller = FakeController()

    run_machine(FakeCallPage([JOIN_FORM, LOBBY, LOBBY, WITH_OTHERS, ENDED]), controller)

    assert controller.events == ["lobby", "admission"]


@pytest.mark.parametrize(
    ("steps", "has_sound", "expected_failure", "expected_minutes"),
    [
        pytest.param([JOIN_FORM], False, BotFailure.ERROR, 2, id="unrecognized page"),
        pytest.param([LOBBY], False, BotFailure.NEVER_ADMITTED, 15, id="never admitted"),
        pytest.param([ALONE], False, BotFailure.EMPTY_ROOM, 15, id="nobody comes"),
        pytest.param([WITH_OTHERS, WITH_OTHERS, ALONE], True, None, 1, id="everyone leaves"),
        pytest.param([WITH_OTHERS], True, None, 240, id="call never ends"),
    ],
)
def test_leaves_at_the_timeout(steps, has_sound, expected_failure, expected_minutes):
    page = FakeCallPage(steps, has_sound)

    failure = run_machine(page)

    assert (failure, page.elapsed_seconds // MINUTE) == (expected_failure, expected_minutes)


def test_returning_participant_restarts_the_alone_timeout():
    page = FakeCallPage([WITH_OTHERS] * 2 + [ALONE] * 58 + [WITH_OTHERS, ALONE])

    run_machine(page)

    assert page.elapsed_seconds == 2 * MINUTE


def test_recording_continues_after_a_reconnection_screen():
    page = FakeCallPage([WITH_OTHERS] * 30 + [JOIN_FORM] * 30 + [WITH_OTHERS] * 60 + [ENDED])

    run_machine(page)

    assert page.elapsed_seconds == 2 * MINUTE


def test_sound_keeps_the_bot_in_a_call_without_a_participant_count():
    page = FakeCallPage([ALONE] * 30 * MINUTE + [ENDED])

    assert (run_machine(page), page.elapsed_seconds) == (None, 30 * MINUTE)


def test_notification_sound_in_an_empty_room_is_not_a_recording():
    def stop_sound():
        page.has_sound = False

    page = FakeCallPage([ALONE, ALONE, stop_sound, ALONE])

    assert run_machine(page) is BotFailure.EMPTY_ROOM


def test_silent_call_fails_with_no_sound():
    page = FakeCallPage([WITH_OTHERS, WITH_OTHERS, ENDED], has_sound=False)

    assert run_machine(page) is BotFailure.NO_SOUND


def test_refusal_is_returned_as_the_failure():
    denial = PageSnapshot(PageState.ENDED, refusal=BotFailure.DENIED)

    assert run_machine(FakeCallPage([LOBBY, denial])) is BotFailure.DENIED


def test_call_that_ends_during_the_lobby_wait_fails_with_never_admitted():
    assert run_machine(FakeCallPage([LOBBY, ENDED])) is BotFailure.NEVER_ADMITTED


@pytest.mark.parametrize("snapshot", [LOBBY, WITH_OTHERS])
def test_controller_stops_the_bot_without_a_failure(snapshot):
    page = FakeCallPage([snapshot])

    failure = run_machine(page, FakeController(max_poll_count=5))

    assert (failure, page.elapsed_seconds // MINUTE) == (None, 0)


def test_nothing_is_recorded_when_the_controller_rejects_the_admission():
    page = FakeCallPage([WITH_OTHERS])

    run_machine(page, FakeController(allows_recording=False))

    assert not page.is_recording


def test_browser_error_during_the_call_keeps_the_recording():
    assert run_machine(FakeCallPage([WITH_OTHERS, WITH_OTHERS, BrowserError()])) is None
