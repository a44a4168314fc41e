"""The CallPage that operates any platform's web client through its PageLayout."""

from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path

from playwright.sync_api import Error as PlaywrightError
from playwright.sync_api import FrameLocator, Page

from minuta.bot.capture import TabAudioCapture
from minuta.bot.errors import BrowserError
from minuta.bot.javascript import convert_playwright_errors, evaluate_script, load_script
from minuta.bot.navigation import NavigationGuard
from minuta.bot.platform import JoinTarget
from minuta.bot.state_machine import PageSnapshot, PageState

INPUT_TIMEOUT_MS = 3000
READ_TEXT_SCRIPT = load_script("read_text.js")


class ChromiumCallPage:
    def __init__(self, page: Page, target: JoinTarget, audio_file: Path) -> None:
        self._page = page
        self._target = target
        self._layout = target.platform.layout
        self._guard = NavigationGuard(page, target)
        self._capture = TabAudioCapture(page, audio_file)

    def open_join_url(self) -> None:
        try:
            with convert_playwright_errors("open_join_url"):
                self._page.goto(self._target.url, wait_until="domcontentloaded")
        except BrowserError:
            # read_snapshot reports a redirect that the guard aborted.
            if not self._guard.failure:
                raise

    def read_snapshot(self) -> PageSnapshot:
        if self._guard.failure:
            return PageSnapshot(PageState.ENDED, refusal=self._guard.failure)
        try:
            if self._evaluate_condition(self._layout.in_call_expression):
                return self._read_call_screen()
            return self._read_message_screen()
        except PlaywrightError:
            # A navigation interrupts scripts. After a crash, the next wait raises BrowserError.
            return PageSnapshot(PageState.UNKNOWN)

    def accept_prompts(self) -> None:
        self._click_buttons(self._layout.prompt_buttons)

    def submit_join_form(self) -> None:
        # The form can be covered or replaced at any moment. The next poll tries again.
        with suppress(PlaywrightError):
            name_input = self._find_frame().locator(self._layout.name_input_selector).first
            # The name is the recording notice, so the bot never asks to join without it.
            if name_input.is_visible():
                name_input.fill(self._target.bot_name, timeout=INPUT_TIMEOUT_MS)
                self._click_buttons(self._layout.join_buttons)

    def start_recording(self) -> None:
        self._capture.start_recording()

    def save_audio(self) -> bool:
        return self._capture.save_audio()

    def wait_seconds(self, seconds: float) -> None:
        # Unlike time.sleep, this lets Playwright deliver events to the navigation guard.
        with convert_playwright_errors("wait"):
            self._page.wait_for_timeout(seconds * 1000)

    def _read_call_screen(self) -> PageSnapshot:
        # Participants control chat, captions and names, so the page's text is not read in a call.
        dialog_selector = self._layout.end_dialog_selector
        dialog_text = self._read_text(dialog_selector) if dialog_selector else ""
        if _find_message(dialog_text, self._layout.end_messages):
            return PageSnapshot(PageState.ENDED)
        count_expression = self._layout.participant_count_expression
        has_other_participants = self._evaluate_condition(f"Number({count_expression}) > 1")
        return PageSnapshot(PageState.IN_CALL, has_other_participants)

    def _read_message_screen(self) -> PageSnapshot:
        text = self._read_text("body")
        if message := _find_message(text, self._layout.refusal_messages):
            return PageSnapshot(PageState.ENDED, refusal=self._layout.refusal_messages[message])
        if _find_message(text, self._layout.end_messages):
            return PageSnapshot(PageState.ENDED)
        if _find_message(text, self._layout.lobby_messages):
            return PageSnapshot(PageState.LOBBY)
        return PageSnapshot(PageState.UNKNOWN)

    def _read_text(self, selector: str) -> str:
        selectors = {
            "includedSelector": selector,
            "excludedSelector": f"[role=log], {self._layout.chat_selector}",
        }
        return str(evaluate_script(self._find_frame(), READ_TEXT_SCRIPT, selectors))

    def _evaluate_condition(self, expression: str) -> bool:
        return bool(evaluate_script(self._find_frame(), f"() => Boolean({expression})"))

    def _click_buttons(self, names: Iterable[str]) -> None:
        for name in names:
            # A covered or disabled button times out. The next poll tries again.
            with suppress(PlaywrightError):
                button = self._find_frame().get_by_role("button", name=name, exact=True).first
                if button.is_visible():
                    button.click(timeout=INPUT_TIMEOUT_MS)

    def _find_frame(self) -> Page | FrameLocator:
        selector = self._layout.frame_selector
        if selector and self._page.locator(selector).count():
            return self._page.frame_locator(selector)
        return self._page


def _find_message(text: str, messages: Iterable[str]) -> str | None:
    normalized_text = " ".join(text.replace("’", "'").casefold().split())
    return next((message for message in messages if message.casefold() in normalized_text), None)
