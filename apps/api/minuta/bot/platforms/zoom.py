import re
from urllib.parse import SplitResult

from minuta.bot.errors import BotFailure
from minuta.bot.platform import (
    CallPlatform,
    PageLayout,
    build_https_url,
    filter_query,
    is_in_domain,
)

GOVERNMENT_DOMAIN = "zoomgov.com"
DOMAINS = ["zoom.us", "zoom.com", GOVERNMENT_DOMAIN]
PATH_PATTERN = re.compile(r"/(?:j|wc|wc/join)/(\d{9,11})(?:/join)?/?", re.ASCII)


class Zoom(CallPlatform):
    layout = PageLayout(
        name_input_selector="#input-for-name",
        join_buttons=["Join"],
        prompt_buttons=["Continue without microphone and camera", "Join Audio by Computer"],
        frame_selector="iframe#webclient",
        # The toolbar hides itself, so the button's visibility means nothing.
        in_call_expression="document.querySelector('button[aria-label=Leave]')",
        participant_count_expression=(
            "document.querySelector('.footer-button__number-counter')?.textContent"
        ),
        chat_selector='[class*="chat-"]',
        lobby_messages=[
            "host will let you in soon",
            "Waiting for the host to start",
            "Host has joined",
        ],
        end_messages=["You have been removed", "This meeting has been ended by host"],
        end_dialog_selector=".zm-modal-body-title",
        refusal_messages={
            "Automated bots aren't allowed": BotFailure.BLOCKED,
            "Sign in to join": BotFailure.SIGN_IN_REQUIRED,
            "This meeting link is invalid": BotFailure.INVALID_LINK,
        },
    )

    def has_host(self, hostname: str) -> bool:
        return any(is_in_domain(hostname, domain) for domain in DOMAINS)

    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        match = PATH_PATTERN.fullmatch(link.path)
        if match is None:
            return None
        is_government = is_in_domain(link.hostname or "", GOVERNMENT_DOMAIN)
        hostname = "app.zoomgov.com" if is_government else "app.zoom.us"
        return build_https_url(hostname, f"/wc/{match[1]}/join", filter_query(link.query, "pwd"))
