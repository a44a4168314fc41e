import re

import pytest

from minuta.languages import Language
from minuta.translations import load_translations


def list_placeholders_by_key(language):
    return {
        (section, key): re.findall(r"{\w+}", text)
        for section, texts in load_translations(language).items()
        for key, text in texts.items()
    }


@pytest.mark.parametrize("language", [Language.PT, Language.ES])
def test_language_has_the_keys_and_placeholders_of_english(language):
    assert list_placeholders_by_key(language) == list_placeholders_by_key(Language.EN)
