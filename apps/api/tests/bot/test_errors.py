from minuta.bot.errors import BotFailure
from minuta.models.meeting import FailureReason


def test_every_bot_failure_is_a_failure_reason():
    assert set(BotFailure) <= set(FailureReason)
