import re
from urllib.parse import SplitResult, quote, unquote

from minuta.bot.errors import BotFailure
from minuta.bot.platform import CallPlatform, PageLayout, build_https_url, filter_query

HOSTS = {
    "teams.microsoft.com",
    "teams.live.com",
    "teams.cloud.microsoft",
    "gov.teams.microsoft.us",
    "dod.teams.microsoft.us",
}
THREAD_PATH_PATTERN = re.compile(r"/l/meetup-join/(19:[\w=-]+@thread\.\w+)/(\d+)/?", re.ASCII)
SHORT_PATH_PATTERN = re.compile(r"/meet/(\d+)/?", re.ASCII)


class Teams(CallPlatform):
    sign_in_hosts = ("login.microsoftonline.com", "login.microsoftonline.us", "login.live.com")
    layout = PageLayout(
        name_input_selector='input[placeholder="Type your name"]',
        join_buttons=["Join now"],
        prompt_buttons=["Continue on this browser", "Continue without audio or video"],
        in_call_expression="document.querySelector('#hangup-button')",
        participant_count_expression=(
            r"document.querySelector('#roster-button')?.textContent.match(/\d+/)?.[0]"
        ),
        chat_selector='[data-tid*="chat"], [data-tid*="message-pane"]',
        lobby_messages=["Someone will let you in"],
        end_messages=["You've been removed from this meeting", "Meeting ended", "Call ended"],
        refusal_messages={
            "denied access to the meeting": BotFailure.DENIED,
            "Your request to join was declined": BotFailure.DENIED,
            "We need to verify your info": BotFailure.SIGN_IN_REQUIRED,
            "Verify you're a real person": BotFailure.BLOCKED,
        },
    )

    def has_host(self, hostname: str) -> bool:
        return hostname in HOSTS

    def build_join_url(self, link: SplitResult, bot_name: str) -> str | None:
        hostname = link.hostname or ""
        if match := THREAD_PATH_PATTERN.fullmatch(unquote(link.path)):
            thread_id, message_id = match.groups()
            path = f"/l/meetup-join/{quote(thread_id)}/{message_id}"
            return build_https_url(hostname, path, filter_query(link.query, "context"))
        if match := SHORT_PATH_PATTERN.fullmatch(link.path):
            return build_https_url(hostname, f"/meet/{match[1]}", filter_query(link.query, "p"))
        return None
