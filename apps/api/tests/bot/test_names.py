import pytest

from minuta.bot.names import build_bot_name
from minuta.languages import Language


@pytest.mark.parametrize(
    ("language", "expected_name"),
    [
        (Language.EN, "Minuta recording for João Muñoz"),
        (Language.PT, "Minuta gravando para João Muñoz"),
        (Language.ES, "Minuta grabando para João Muñoz"),
    ],
)
def test_name_has_the_recording_notice_and_the_sender(language, expected_name):
    assert build_bot_name("João Muñoz", language) == expected_name


def test_characters_that_platforms_reject_are_dropped():
    assert build_bot_name("Ana\n<Sales> 🎉", Language.EN) == "Minuta recording for Ana Sales"


def test_truncation_keeps_the_recording_notice():
    assert build_bot_name("a" * 120, Language.EN) == "Minuta recording for " + "a" * 29
