"""Runs JavaScript in a call's tab."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from playwright.sync_api import Error as PlaywrightError
from playwright.sync_api import FrameLocator, Page

from minuta.bot.errors import BrowserError

SCRIPT_DIRECTORY = Path(__file__).parent / "scripts"


def load_script(file_name: str) -> str:
    return (SCRIPT_DIRECTORY / file_name).read_text()


def evaluate_script(frame: Page | FrameLocator, script: str, argument: object = None) -> Any:
    """Call the function script with the frame's root element and argument."""
    # Page.evaluate has no timeout, so a frozen page would block the worker forever.
    return frame.locator(":root").evaluate(script, argument)


@contextmanager
def convert_playwright_errors(operation: str) -> Iterator[None]:
    """Raise BrowserError without Playwright's message, which can quote a URL with a passcode."""
    try:
        yield
    except PlaywrightError as error:
        raise BrowserError(f"operation={operation} raised {type(error).__name__}") from None
