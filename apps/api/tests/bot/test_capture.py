import pytest

from dev.processes import wait_until
from minuta.bot.capture import TabAudioCapture
from minuta.bot.errors import BrowserError

WEBM_SIGNATURE = b"\x1a\x45\xdf\xa3"
PLAY_TONE_SCRIPT = """() => {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context);
    // The gain is low because the tone also reaches the developer's speakers.
    oscillator.connect(new GainNode(context, { gain: 0.01 })).connect(context.destination);
    oscillator.start();
}"""


@pytest.fixture
def audio_file(tmp_path):
    return tmp_path / "owner" / "call.webm"


@pytest.fixture
def capture(page, pages_url, audio_file):
    page.goto(f"{pages_url}/teams.html")
    started_capture = TabAudioCapture(page, audio_file)
    started_capture.start_recording()
    return started_capture


def test_web_audio_output_is_written_while_the_call_runs(capture, page, audio_file):
    page.evaluate(PLAY_TONE_SCRIPT)

    wait_until(lambda: capture.save_audio() and audio_file.stat().st_size > len(WEBM_SIGNATURE))

    assert audio_file.read_bytes().startswith(WEBM_SIGNATURE)


def test_silent_tab_has_no_sound(capture, audio_file):
    sound_flags = []

    def save_first_chunk():
        sound_flags.append(capture.save_audio())
        return audio_file.stat().st_size

    wait_until(save_first_chunk)

    assert not any(sound_flags)


def test_save_audio_raises_browser_error_after_a_navigation(capture, page):
    page.reload()

    with pytest.raises(BrowserError):
        capture.save_audio()
