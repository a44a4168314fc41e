"""The text that the server itself shows to users: pages, mail, alerts and labels."""

import tomllib
from collections.abc import Mapping
from functools import cache
from importlib.resources import files

from minuta.languages import Language


@cache
def load_translations(language: Language) -> Mapping[str, Mapping[str, str]]:
    """Return the texts of language, by section and key."""
    return tomllib.loads(files(__name__).joinpath(f"{language}.toml").read_text("utf-8"))
