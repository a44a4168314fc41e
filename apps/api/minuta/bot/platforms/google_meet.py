import re
from urllib.parse import SplitResult

from minuta.bot.errors import BotFailure
from minuta.bot.platform import CallPlatform, PageLayout, build_https_url

HOST = "meet.google.com"
PATH_PATTERN = re.compile(r"/([a-z]{3})-?([a-z]{4})-?([a-z]{3})/?")


class GoogleMeet(CallPlatform):
    sign_in_hosts = ("accounts.google.com",)
    layout = PageLayout(
        name_input_selector='input[aria-label="Your name"], input[placeholder="Your name"]',
        join_buttons=["Ask to join", "Join now"],
        prompt_buttons=["Continue without microphone and camera"],
        # The "Leave call" button is no sign of admission, because the lobby has one too.
        in_call_expression="document.querySelector('[data-participant-id]')",
        participant_count_expression="""new Set(
            [...document.querySelectorAll('[data-participant-id]')]
                .map((tile) => tile.dataset.participantId)
        ).size""",
        chat_selector="[data-message-id]",
        lobby_messages=[
            "Asking to be let in",
            "Please wait until a meeting host brings you into the call",
        ],
        end_messages=[
            "You've been removed from the meeting",
            "Your host ended the meeting for everyone",
            "The call ended because everyone left",
        ],
        refusal_messages={
            "denied your request to join": BotFailure.DENIED,
            "No one responded to your request": BotFailure.NEVER_ADMITTED,
            "Check your meeting code": BotFailure.INVALID_LINK,
            "You can't join this video call": BotFailure.BLOCKED,
        },
    )

    def has_host(self, hostname: str) -> bool:
        return hostname == HOST

    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        match = PATH_PATTERN.fullmatch(link.path.lower())
        if match is None:
            return None
        meeting_code = "-".join(match.groups())
        return build_https_url(HOST, f"/{meeting_code}", "hl=en")
