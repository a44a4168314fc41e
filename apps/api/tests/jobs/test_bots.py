"""The real bot, in a Celery worker, attends a WebRTC call in the local call room."""

import pytest
from sqlalchemy import delete

from dev.call_room.server import create_room_server
from dev.processes import kill_process_tree, wait_until
from minuta.bot.browser import launch_browser
from minuta.extensions import db
from minuta.models.bot_request import BotRequest
from tests.support.bot import RequestedBot, run_dispatcher, serve_in_thread
from tests.support.reviews import FIXTURE_DIRECTORY, list_segments

pytestmark = [pytest.mark.system, pytest.mark.usefixtures("empty_job_queue")]

SPOKEN_WORDS = "send the revised proposal on friday"


@pytest.fixture(scope="module", autouse=True)
def speech_worker(sandbox, tmp_path_factory):
    # PocketSphinx stands in for the models that the empty directory lacks.
    model_directory = str(tmp_path_factory.mktemp("models"))
    with sandbox.run_worker("meetings", DEV_SPEECH="models", MODEL_DIRECTORY=model_directory):
        yield


@pytest.fixture
def room_server():
    return create_room_server(port=0)


@pytest.fixture
def host_page(app, room_server):
    with (
        serve_in_thread(room_server) as room_url,
        launch_browser(app.config["SETTINGS"].chromium_path) as browser,
    ):
        page = browser.new_page()
        page.goto(room_url)
        yield page


@pytest.fixture
def bot_worker(sandbox, room_server):
    # The bots that other tests left in the queue must not join this room.
    with sandbox.app.app_context():
        db.session.execute(delete(BotRequest))
        db.session.commit()
    with sandbox.run_worker("bots", DEV_CALL_ROOM_PORT=str(room_server.port)) as process:
        yield process


@pytest.fixture
def bot_in_lobby(client, host_page, bot_worker):
    bot = RequestedBot(client)
    wait_until(lambda: bot.get_meeting()["isBotInLobby"])
    return bot


@pytest.fixture
def audio_file(app, bot_in_lobby):
    with app.app_context():
        request = db.session.get_one(BotRequest, bot_in_lobby.request_id)
        return app.config["SETTINGS"].audio_directory / request.audio_path


def admit_bot(host_page, audio_file):
    host_page.get_by_role("button", name="Admit").click()
    host_page.get_by_text("Connected", exact=True).wait_for()
    wait_until(audio_file.exists)


def play_speech(host_page, audio_file):
    host_page.get_by_label("Play an audio file").set_input_files(FIXTURE_DIRECTORY / "proposal.wav")
    host_page.get_by_text("Finished playing").wait_for()
    # The first write can precede the last word, which is still in the jitter buffer.
    wait_for_next_write(audio_file)
    wait_for_next_write(audio_file)


def wait_for_next_write(audio_file):
    previous_size = audio_file.stat().st_size
    wait_until(lambda: audio_file.stat().st_size > previous_size)


def wait_for_result(bot):
    wait_until(lambda: bot.get_meeting()["status"] in {"ready", "failed"})
    return bot.get_result()


def get_transcript_text(client, bot):
    segments = list_segments(client, bot.get_meeting())
    return " ".join(segment["text"] for segment in segments).lower()


def test_admitted_bot_produces_a_ready_meeting_with_the_spoken_words(
    client, host_page, bot_in_lobby, audio_file
):
    admit_bot(host_page, audio_file)
    play_speech(host_page, audio_file)

    host_page.get_by_role("button", name="End call").click()

    assert wait_for_result(bot_in_lobby) == ("ready", None)
    assert SPOKEN_WORDS in get_transcript_text(client, bot_in_lobby)


def test_recording_of_a_killed_worker_is_transcribed(
    app, client, host_page, bot_worker, bot_in_lobby, audio_file
):
    admit_bot(host_page, audio_file)
    play_speech(host_page, audio_file)
    kill_process_tree(bot_worker)

    run_dispatcher(app, minutes_from_now=3)

    assert wait_for_result(bot_in_lobby) == ("ready", None)
    assert SPOKEN_WORDS in get_transcript_text(client, bot_in_lobby)


def test_bot_removed_from_a_silent_call_fails_with_no_sound(host_page, bot_in_lobby, audio_file):
    admit_bot(host_page, audio_file)

    host_page.get_by_role("button", name="Remove").click()

    assert wait_for_result(bot_in_lobby) == ("failed", "bot_no_sound")


def test_denied_bot_fails_with_the_reason(host_page, bot_in_lobby):
    host_page.get_by_role("button", name="Deny").click()

    assert wait_for_result(bot_in_lobby) == ("failed", "bot_denied")


def test_cancelled_bot_leaves_the_lobby(host_page, bot_in_lobby):
    guest_name = host_page.get_by_text("Minuta recording for Marta Silva")
    guest_name.wait_for()

    bot_in_lobby.stop_bot()

    assert wait_until(guest_name.is_hidden)
