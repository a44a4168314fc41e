"""The names by which people state a time zone: abbreviations, cities and countries."""

import datetime as dt
import re
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location

from minuta.languages import Language
from minuta.nlp.text import fold_text

# People say "EST" in summer too, so an abbreviation stands for a region and not for an offset.
ALIASES_BY_ZONE_KEY = {
    "UTC": ["utc", "gmt"],
    "America/New_York": ["et", "est", "edt", "eastern", "ny", "nyc", "boston", "miami"],
    "America/Chicago": ["ct", "cst", "cdt", "central"],
    "America/Denver": ["mt", "mst", "mdt", "mountain"],
    "America/Los_Angeles": ["pt", "pst", "pdt", "pacific", "california", "san francisco"],
    "America/Mexico_City": ["cdmx"],
    "America/Sao_Paulo": ["brt", "brasilia"],
    "Europe/London": ["bst", "uk"],
    "Europe/Paris": ["cet", "cest"],
    "Asia/Kolkata": ["ist"],
    "Asia/Tokyo": ["jst"],
    "Australia/Sydney": ["aest", "aedt"],
}
# Countries with several zones, whose name alone means the zone of the capital.
PRIMARY_ZONE_KEYS = {
    "AR": "America/Argentina/Buenos_Aires",
    "BR": "America/Sao_Paulo",
    "CL": "America/Santiago",
    "CN": "Asia/Shanghai",
    "DE": "Europe/Berlin",
    "ES": "Europe/Madrid",
    "MX": "America/Mexico_City",
    "PT": "Europe/Lisbon",
}
# Regional spellings: "Nova Iorque" for "Nova York".
EXTRA_LOCALES = {Language.PT: ["pt_PT"]}


@cache
def get_zone_keys(language: Language) -> dict[str, str]:
    """Return the IANA zone keys by folded name."""
    zone_keys: dict[str, str] = {}
    for identifier in [language.value, *EXTRA_LOCALES.get(language, [])]:
        zone_keys |= load_location_zone_keys(Locale.parse(identifier))
    zone_keys |= {alias: key for key, aliases in ALIASES_BY_ZONE_KEY.items() for alias in aliases}
    return {fold_text(name): key for name, key in zone_keys.items()}


def load_location_zone_keys(locale: Locale) -> dict[str, str]:
    """Return the IANA zone keys by the names that locale has for cities and countries."""
    available_keys = available_timezones()
    zone_keys = {}
    for territory, territory_keys in get_global("territory_zones").items():
        keys = [key for key in territory_keys if key in available_keys]
        for key in keys:
            zone_keys[get_timezone_location(key, locale, return_city=True)] = key
        if len(keys) == 1 or territory in PRIMARY_ZONE_KEYS:
            zone_keys[locale.territories[territory]] = PRIMARY_ZONE_KEYS.get(territory, keys[0])
    return zone_keys


def resolve_time_zone(match: re.Match[str], language: Language) -> dt.tzinfo:
    """Return the zone of a match of Grammar.time_zone."""
    if match["zone_name"]:
        return ZoneInfo(get_zone_keys(language)[match["zone_name"]])
    offset = dt.timedelta(hours=int(match["hours"]), minutes=int(match["minutes"] or 0))
    return dt.timezone(-offset if match["sign"] == "-" else offset)
