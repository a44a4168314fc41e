from functools import partial
from uuid import UUID

from celery import shared_task

from minuta.config import get_settings
from minuta.services import bot_dispatch, bot_runs


@shared_task(name="maintenance.dispatch_bots")
def dispatch_bots() -> None:
    bot_dispatch.dispatch_bots()


@shared_task(name="bots.run_bot")
def run_bot(owner_id: str, request_id: str) -> None:
    # Every worker imports this module, but only the bot worker has Playwright installed.
    from minuta.bot.browser import open_call_page

    open_page = partial(open_call_page, get_settings().chromium_path)
    bot_runs.run_bot(UUID(owner_id), UUID(request_id), open_page)
