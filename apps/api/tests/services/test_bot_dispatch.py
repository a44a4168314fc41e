from functools import partial

import pytest
import time_machine

from minuta.clock import get_current_time
from tests.support.bot import (
    ENDED,
    LOBBY,
    WITH_OTHERS,
    RequestedBot,
    format_time_from_now,
    intercept_queued_bots,
    run_dispatcher,
)


@pytest.fixture(autouse=True)
def queued_request_ids(monkeypatch):
    return intercept_queued_bots(monkeypatch)


@pytest.fixture
def future_bot(client):
    return RequestedBot(client, startsAt=format_time_from_now(minutes=60))


def run_until_worker_exits(bot, steps):
    with pytest.raises(SystemExit):
        bot.run_job([*steps, SystemExit()])


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 0), (60, 1)])
def test_bot_is_queued_at_the_start_time(
    app, future_bot, queued_request_ids, minutes, expected_count
):
    run_dispatcher(app, minutes_from_now=minutes)

    assert queued_request_ids.count(future_bot.request_id) == expected_count


def test_bot_follows_an_earlier_start_time(app, future_bot, queued_request_ids):
    future_bot.update_meeting(startsAt=format_time_from_now(minutes=-30))

    run_dispatcher(app)

    assert future_bot.request_id in queued_request_ids


def test_bot_of_a_deleted_meeting_is_not_queued(app, future_bot, queued_request_ids):
    future_bot.delete_meeting()

    run_dispatcher(app, minutes_from_now=60)

    assert future_bot.request_id not in queued_request_ids


def test_lost_message_is_queued_again(app, client, queued_request_ids):
    bot = RequestedBot(client, startsAt=format_time_from_now(hours=-2))
    queued_request_ids.clear()

    run_dispatcher(app, minutes_from_now=1)

    assert bot.request_id in queued_request_ids


def test_request_that_no_worker_claims_fails(app, future_bot):
    run_dispatcher(app, minutes_from_now=71)

    assert future_bot.get_result() == ("failed", "bot_limit_reached")


def test_audio_of_a_crashed_worker_is_processed(app, client):
    bot = RequestedBot(client)
    run_until_worker_exits(bot, [WITH_OTHERS, WITH_OTHERS])

    run_dispatcher(app, minutes_from_now=3)

    assert bot.get_result() == ("processing", None)


def test_crash_in_the_lobby_fails_the_meeting(app, client):
    bot = RequestedBot(client)
    run_until_worker_exits(bot, [LOBBY])

    run_dispatcher(app, minutes_from_now=3)

    assert bot.get_result() == ("failed", "bot_error")


def test_running_bot_renews_its_lease(app, client):
    bot = RequestedBot(client)
    with time_machine.travel(get_current_time()) as clock:
        one_minute_steps = [partial(clock.shift, 60), partial(run_dispatcher, app), LOBBY]

        bot.run_job(one_minute_steps * 5 + [ENDED])

    assert bot.get_result() == ("failed", "bot_never_admitted")
