"""Streams a tab's audio to a WebM file, any prefix of which can be decoded."""

import os
from base64 import b64decode
from pathlib import Path

from playwright.sync_api import JSHandle, Page

from minuta.bot.javascript import convert_playwright_errors, evaluate_script, load_script

START_CAPTURE_SCRIPT = load_script("start_capture.js")


class TabAudioCapture:
    def __init__(self, page: Page, audio_file: Path) -> None:
        self._page = page
        self._audio_file = audio_file
        self._recorder: JSHandle | None = None

    def start_recording(self) -> None:
        self._audio_file.parent.mkdir(parents=True, exist_ok=True)
        with convert_playwright_errors("start_recording"):
            self._recorder = self._page.evaluate_handle(START_CAPTURE_SCRIPT)

    def save_audio(self) -> bool:
        """Append the audio since the previous call, and return whether it has sound."""
        with convert_playwright_errors("save_audio"):
            audio = evaluate_script(
                self._page, "(_root, recorder) => recorder.readAudio()", self._recorder
            )
        with self._audio_file.open("ab") as file:
            file.write(b64decode(audio["base64"]))
            file.flush()
            os.fsync(file.fileno())
        return bool(audio["hasSound"])
