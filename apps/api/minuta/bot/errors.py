"""The reasons for which a bot ends without a recording."""

from enum import StrEnum


class BotFailure(StrEnum):
    """Each value is also a value of Meeting.failure_reason."""

    DENIED = "bot_denied"
    BLOCKED = "bot_blocked"
    SIGN_IN_REQUIRED = "bot_sign_in_required"
    NEVER_ADMITTED = "bot_never_admitted"
    EMPTY_ROOM = "bot_empty_room"
    NO_SOUND = "bot_no_sound"
    UNSUPPORTED_PLATFORM = "bot_unsupported_platform"
    INVALID_LINK = "bot_invalid_link"
    LIMIT_REACHED = "bot_limit_reached"
    ERROR = "bot_error"


class CallLinkError(Exception):
    """A link that no platform can join. The message omits it, because it can hold a passcode."""

    def __init__(self, failure: BotFailure) -> None:
        super().__init__(f"call_url cannot be joined: failure={failure}")
        self.failure = failure


class BrowserError(Exception):
    """Chromium did not start, or the page crashed, timed out or was replaced."""
