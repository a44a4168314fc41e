from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from dev.call_room.platform import ROOM_LINK
from minuta.bot.errors import BotFailure, BrowserError
from minuta.bot.state_machine import PageSnapshot, PageState
from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.services.bot_claims import claim_request
from minuta.services.meeting_audio import attach_audio
from minuta.services.transactions import begin_write
from tests.support.api_client import PASSWORD, create_signed_in_client
from tests.support.bot import (
    COMPLETE_CALL,
    ENDED,
    LOBBY,
    WITH_OTHERS,
    RequestedBot,
    format_time_from_now,
    intercept_queued_bots,
)

DENIAL = PageSnapshot(PageState.ENDED, refusal=BotFailure.DENIED)
# Ends a list of steps in which the bot must leave by itself.
UNEXPECTED_POLL = partial(pytest.fail, "the bot did not leave")


@pytest.fixture(autouse=True)
def queued_request_ids(monkeypatch):
    return intercept_queued_bots(monkeypatch)


@pytest.fixture
def bot(client):
    return RequestedBot(client)


@pytest.fixture
def owner_directory(app, client):
    return app.config["SETTINGS"].audio_directory / str(client.user_id)


def start_max_bots(app, client):
    for _ in range(app.config["SETTINGS"].max_bots_per_user):
        request_id = RequestedBot(client).request_id
        with app.app_context():
            claim_request(client.user_id, request_id)


def test_meeting_shows_the_lobby_wait_and_then_the_admission(bot):
    states = []

    def record_state():
        meeting = bot.get_meeting()
        states.append((meeting["status"], meeting["isBotInLobby"]))

    bot.run_job([record_state, LOBBY, record_state, WITH_OTHERS, record_state, ENDED])

    assert states == [("bot_requested", False), ("bot_requested", True), ("bot_joined", False)]


def test_recording_enters_the_pipeline(bot):
    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("processing", None)


def test_bot_name_is_in_the_users_language(app):
    bot = RequestedBot(create_signed_in_client(app, locale="pt"))

    bot.run_job([DENIAL])

    assert bot.opened_targets[0].bot_name == "Minuta gravando para Marta Silva"


@pytest.mark.parametrize(
    ("steps", "expected_reason"),
    [
        ([LOBBY, DENIAL], "bot_denied"),
        ([LOBBY, ENDED], "bot_never_admitted"),
        ([LOBBY, BrowserError()], "bot_error"),
        (COMPLETE_CALL, "bot_no_sound"),
    ],
)
def test_failure_reason_is_stored(bot, steps, expected_reason):
    bot.run_job(steps, has_sound=False)

    assert bot.get_result() == ("failed", expected_reason)


def test_silent_recording_is_deleted(bot, owner_directory):
    bot.run_job(COMPLETE_CALL, has_sound=False)

    assert list(owner_directory.iterdir()) == []


def test_user_can_record_after_a_failure(bot):
    bot.run_job(COMPLETE_CALL, has_sound=False)

    bot.update_meeting(status="recording")

    assert bot.get_result() == ("recording", None)


def test_user_can_send_another_bot_after_a_failure(bot):
    bot.run_job([DENIAL])
    bot.send_request()

    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("processing", None)


def test_unexpected_exception_keeps_the_recording(bot):
    bot.run_job([WITH_OTHERS, WITH_OTHERS, OSError("No space left on device")])

    assert bot.get_result() == ("processing", None)


def test_message_redelivered_during_the_call_sends_no_second_bot(bot):
    bot.run_job([LOBBY, partial(bot.run_job, COMPLETE_CALL), DENIAL])

    assert len(bot.opened_targets) == 1


def test_message_redelivered_after_the_call_sends_no_second_bot(bot):
    bot.run_job([DENIAL])

    bot.run_job([DENIAL])

    assert len(bot.opened_targets) == 1


@pytest.mark.parametrize(
    "change_meeting",
    [
        RequestedBot.stop_bot,
        RequestedBot.delete_meeting,
        partial(RequestedBot.update_meeting, startsAt=format_time_from_now(days=1)),
    ],
    ids=["cancelled", "deleted", "postponed"],
)
def test_queued_bot_does_not_join_a_changed_meeting(bot, change_meeting):
    change_meeting(bot)

    bot.run_job(COMPLETE_CALL)

    assert bot.opened_targets == []


def test_link_changed_to_an_unsupported_host_fails_the_meeting(bot):
    bot.update_meeting(callUrl="https://calls.example/room")

    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("failed", "bot_unsupported_platform")


@pytest.mark.parametrize("next_snapshot", [LOBBY, WITH_OTHERS, DENIAL])
def test_cancel_in_the_lobby_wins_over_the_next_snapshot(bot, next_snapshot):
    bot.run_job([LOBBY, bot.stop_bot, next_snapshot, UNEXPECTED_POLL])

    assert bot.get_result() == ("scheduled", None)


def test_cancelled_bot_leaves_although_another_was_sent(bot):
    bot.run_job([LOBBY, bot.stop_bot, bot.send_request, WITH_OTHERS, UNEXPECTED_POLL])

    assert bot.get_result() == ("bot_requested", None)


def test_bot_leaves_the_lobby_of_a_postponed_meeting(bot):
    postpone_meeting = partial(bot.update_meeting, startsAt=format_time_from_now(hours=1))

    bot.run_job([LOBBY, postpone_meeting, LOBBY, UNEXPECTED_POLL])

    meeting = bot.get_meeting()
    assert (meeting["status"], meeting["isBotInLobby"]) == ("bot_requested", False)


def test_bot_joins_again_when_the_link_changes_in_the_lobby(bot):
    change_link = partial(bot.update_meeting, callUrl=f"{ROOM_LINK}?changed")
    bot.run_job([LOBBY, change_link, LOBBY, UNEXPECTED_POLL])

    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("processing", None)


def test_edit_does_not_interrupt_a_recording(bot):
    postpone_meeting = partial(bot.update_meeting, startsAt=format_time_from_now(hours=1))
    steps = iter([WITH_OTHERS, postpone_meeting, WITH_OTHERS, WITH_OTHERS, ENDED])

    bot.run_job(steps)

    assert list(steps) == []


def test_removal_keeps_the_recording(bot):
    bot.run_job([WITH_OTHERS, bot.stop_bot, WITH_OTHERS, UNEXPECTED_POLL])

    assert bot.get_result() == ("processing", None)


def test_recording_of_a_deleted_meeting_gets_another_meeting(bot, client):
    bot.run_job([WITH_OTHERS, bot.delete_meeting, WITH_OTHERS, UNEXPECTED_POLL])

    meetings = client.list_synced_records("meeting")
    assert [meeting["status"] for meeting in meetings] == ["processing"]


def test_bot_ignores_another_users_meeting_that_reuses_the_deleted_id(bot, client, other_client):
    reuse_id = partial(other_client.create_meeting, id=str(bot.meeting_id))

    bot.run_job([LOBBY, bot.delete_meeting, reuse_id, LOBBY, UNEXPECTED_POLL])

    assert client.list_synced_records("meeting") == []


def test_bot_and_phone_recordings_both_survive(app, bot, client):
    def attach_phone_audio():
        with app.app_context(), begin_write(client.user_id) as transaction:
            audio_path = f"{client.user_id}/phone.aac"
            attach_audio(transaction, bot.meeting_id, audio_path, get_current_time())

    bot.run_job([WITH_OTHERS, attach_phone_audio, WITH_OTHERS, UNEXPECTED_POLL])

    meetings = client.list_synced_records("meeting")
    assert [meeting["status"] for meeting in meetings] == ["processing", "processing"]


def test_database_outage_does_not_interrupt_a_recording(bot):
    raise_outage_error = Mock(side_effect=OperationalError(None, None, ConnectionError()))
    with pytest.MonkeyPatch.context() as outage:
        start_outage = partial(outage.setattr, db.session, "scalar", raise_outage_error)
        steps = iter([WITH_OTHERS, start_outage, WITH_OTHERS, outage.undo, ENDED])

        bot.run_job(steps)

    assert list(steps) == []


def test_deleted_account_leaves_no_audio(bot, client, owner_directory):
    delete_account = partial(client.delete, "/account", json={"password": PASSWORD})

    bot.run_job([WITH_OTHERS, delete_account, WITH_OTHERS, UNEXPECTED_POLL])

    assert not owner_directory.exists()


def test_bot_beyond_the_users_limit_fails(app, client, bot):
    start_max_bots(app, client)

    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("failed", "bot_limit_reached")


def test_limit_ignores_the_bots_of_other_users(app, other_client, bot):
    start_max_bots(app, other_client)

    bot.run_job(COMPLETE_CALL)

    assert bot.get_result() == ("processing", None)
