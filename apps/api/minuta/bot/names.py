"""The name under which the bot joins. It is the only recording notice that participants get."""

import re
import unicodedata

from minuta.languages import Language

# Teams has the strictest rules for a guest's name, in both length and characters.
MAX_BOT_NAME_LENGTH = 50
NAME_WORD_PATTERN = re.compile(r"[\w'.@-]+")

# The notice comes first, so that truncation never removes it.
RECORDING_NOTICES = {
    Language.EN: "Minuta recording for",
    Language.PT: "Minuta gravando para",
    Language.ES: "Minuta grabando para",
}


def build_bot_name(display_name: str, language: Language) -> str:
    words = NAME_WORD_PATTERN.findall(unicodedata.normalize("NFC", display_name))
    return " ".join([RECORDING_NOTICES[language], *words])[:MAX_BOT_NAME_LENGTH].rstrip()
