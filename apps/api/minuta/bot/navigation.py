"""Keeps the bot's tab on its platform's hosts."""

from contextlib import suppress
from typing import Any

from playwright.sync_api import Error as PlaywrightError
from playwright.sync_api import Page

from minuta.bot.errors import BotFailure
from minuta.bot.platform import JoinTarget


class NavigationGuard:
    """Aborts a top-level navigation that target does not allow, before its request is sent."""

    def __init__(self, page: Page, target: JoinTarget) -> None:
        # Set when a navigation was aborted.
        self.failure: BotFailure | None = None
        self._target = target
        # Page.route does not see redirects, so this uses the DevTools protocol directly.
        self._session = page.context.new_cdp_session(page)
        self._main_frame_id = self._session.send("Page.getFrameTree")["frameTree"]["frame"]["id"]
        self._session.on("Fetch.requestPaused", self._handle_request)
        self._session.send("Fetch.enable", {"patterns": [{"resourceType": "Document"}]})

    def _handle_request(self, event: dict[str, Any]) -> None:
        is_top_level = event["frameId"] == self._main_frame_id
        failure = self._target.check_navigation(event["request"]["url"]) if is_top_level else None
        parameters = {"requestId": event["requestId"]}
        # The page can cancel a paused request or close, which invalidates requestId.
        with suppress(PlaywrightError):
            if failure:
                self.failure = failure
                self._session.send("Fetch.failRequest", {**parameters, "errorReason": "Aborted"})
            else:
                self._session.send("Fetch.continueRequest", parameters)
