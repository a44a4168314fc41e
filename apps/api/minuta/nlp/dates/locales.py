"""Month names, weekday names and date order, from Babel's CLDR data."""

import re
from functools import lru_cache

from babel import Locale, UnknownLocaleError

from minuta.languages import Language
from minuta.nlp.text import fold_text

NAME_WIDTHS = ["wide", "abbreviated"]


def get_month_patterns(language: Language) -> dict[str, int]:
    names = Locale(language).months["format"]
    return {
        build_name_pattern(name): month
        for width in NAME_WIDTHS
        for month, name in names[width].items()
    }


def get_weekday_patterns(language: Language) -> dict[str, int]:
    """Return the weekday indices by name pattern. Monday is 0."""
    names = Locale(language).days["format"]
    return {
        build_name_pattern(name): weekday
        for width in NAME_WIDTHS
        for weekday, name in names[width].items()
    }


def build_name_pattern(name: str) -> str:
    return re.escape(fold_text(name).removesuffix("."))


@lru_cache(maxsize=256)
def is_day_first(language: Language, region: str | None) -> bool:
    """Return whether region writes the day before the month. language decides without a region."""
    try:
        locale = Locale.parse(f"und_{region}" if region else language.value)
    except (UnknownLocaleError, ValueError):
        locale = Locale(language)
    date_pattern: str = locale.date_formats["short"].pattern
    return date_pattern.index("d") < date_pattern.index("M")
