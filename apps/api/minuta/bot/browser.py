"""Starts one isolated Chromium per bot."""

import os
import shutil
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from playwright.sync_api import Browser, sync_playwright

from minuta.bot.errors import BrowserError
from minuta.bot.page import ChromiumCallPage
from minuta.bot.platform import JoinTarget
from minuta.bot.state_machine import CallPage

CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"]
CHROMIUM_FLAGS = [
    "--auto-accept-this-tab-capture",
    "--autoplay-policy=no-user-gesture-required",
    # Without microphone or camera access, the bot is muted whatever a client's buttons say.
    "--deny-permission-prompts",
    # WebRTC uses the default route only, and sends no mDNS announcement to the local network.
    "--webrtc-ip-handling-policy=default_public_and_private_interfaces",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-domain-reliability",
    "--disable-sync",
    "--no-pings",
    # Chromium sends these two requests despite the flags above, so they get no destination.
    "--component-updater=url-source=about:blank",
    '--gaia-config-contents={"urls":{"list_accounts_url":{"url":"about:blank"}}}',
]


def find_chromium(chromium_path: str | None) -> str:
    """Return the executable at chromium_path, or the first one on PATH when that is None."""
    commands = [chromium_path] if chromium_path else CHROMIUM_COMMANDS
    for command in commands:
        if executable := shutil.which(command):
            return executable
    raise BrowserError(f"none of commands={commands} is an executable; set CHROMIUM_PATH")


@contextmanager
def launch_browser(chromium_path: str | None) -> Iterator[Browser]:
    """Start Chromium with a temporary profile and none of this process's variables."""
    executable = find_chromium(chromium_path)
    with (
        TemporaryDirectory(prefix="minuta-bot-", ignore_cleanup_errors=True) as home_directory,
        sync_playwright() as playwright,
    ):
        browser = playwright.chromium.launch(
            executable_path=executable,
            args=CHROMIUM_FLAGS,
            # A muted tab is captured as silence.
            ignore_default_args=["--mute-audio"],
            # Chromium refuses to start its sandbox as root.
            chromium_sandbox=os.geteuid() != 0,
            env={"HOME": home_directory, "PATH": os.defpath},
        )
        with closing(browser):
            yield browser


@contextmanager
def open_call_page(
    chromium_path: str | None, target: JoinTarget, audio_file: Path
) -> Iterator[CallPage]:
    """Open target in a new browser. Closing the browser at the end of the block leaves the call."""
    with launch_browser(chromium_path) as browser:
        # The adapters know the English labels.
        page = browser.new_page(locale="en-US", accept_downloads=False)
        page.on("popup", lambda popup: popup.close())
        call_page = ChromiumCallPage(page, target, audio_file)
        call_page.open_join_url()
        yield call_page
        # Closing the tab first runs the client's unload handlers, which announce the departure.
        page.close()
