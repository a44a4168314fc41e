"""Runs the date parser against a fixed reference time."""

import datetime as dt
from zoneinfo import ZoneInfo

from minuta.languages import Language
from minuta.nlp.dates.parser import find_dates
from minuta.nlp.dates.schedule import merge_matches

# A Wednesday.
REFERENCE_TIME = dt.datetime(2027, 1, 6, 10, 0, tzinfo=ZoneInfo("America/Sao_Paulo"))


def find_matches(text, language):
    return find_dates(text, Language(language), REFERENCE_TIME, None)


def parse_schedule(text, language, reference_time=REFERENCE_TIME, region=None):
    matches = find_dates(text, Language(language), reference_time, region)
    return merge_matches(matches, reference_time)
