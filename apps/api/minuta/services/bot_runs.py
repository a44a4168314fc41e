"""Runs one bot in a worker, from the claim to the result."""

import logging
from collections.abc import Callable
from contextlib import AbstractContextManager, suppress
from pathlib import Path
from uuid import UUID

from minuta.bot.errors import BotFailure
from minuta.bot.platform import JoinTarget
from minuta.bot.state_machine import BotStateMachine, CallPage
from minuta.errors import NotFoundError
from minuta.services.bot_claims import BotClaim, claim_request

# Opens a target in a page that records to the given file.
PageOpener = Callable[[JoinTarget, Path], AbstractContextManager[CallPage]]

logger = logging.getLogger(__name__)


def run_bot(owner_id: UUID, request_id: UUID, open_page: PageOpener) -> None:
    """Attend the call of request_id, unless another worker has it or it is no longer due."""
    claim = None
    try:
        claim = claim_request(owner_id, request_id)
        if claim:
            failure = _attend_call(claim, open_page)
            logger.info("The bot of meeting_id=%s ended with failure=%s", claim.meeting_id, failure)
            claim.save_result(failure)
    except NotFoundError:
        # The account was deleted, possibly before this bot created its file.
        if claim:
            claim.audio_file.unlink(missing_ok=True)
            with suppress(OSError):
                claim.audio_file.parent.rmdir()


def _attend_call(claim: BotClaim, open_page: PageOpener) -> BotFailure | None:
    try:
        with open_page(claim.target, claim.audio_file) as page:
            return BotStateMachine(page, claim).attend_call()
    except NotFoundError:
        raise
    except Exception:
        # The user can still record the call another way, so they must not wait for the lease.
        logger.exception("The bot of meeting_id=%s raised an exception", claim.meeting_id)
        return BotFailure.ERROR
