"""Scores the date parser: the share exactly right and the share with a wrong date, per language."""

import datetime as dt
from statistics import mean

from evaluation.suite import Record, SuiteResult
from minuta.languages import Language
from minuta.nlp.dates.parser import find_dates
from minuta.nlp.dates.schedule import merge_matches

REGIONS = {Language.EN: "US", Language.PT: "BR", Language.ES: "ES"}


def evaluate_records(records: list[Record]) -> SuiteResult:
    predictions = [predict_schedule(record) for record in records]
    pairs = list(zip(records, predictions, strict=True))
    scores: dict[str, float] = {}
    for locale in sorted({record["locale"] for record in records}):
        locale_pairs = [pair for pair in pairs if pair[0]["locale"] == locale]
        scores[f"{locale} exactly right"] = mean(is_exact(*pair) for pair in locale_pairs)
        scores[f"{locale} wrong date"] = mean(has_wrong_date(*pair) for pair in locale_pairs)
    return SuiteResult(predictions, scores)


def predict_schedule(record: Record) -> Record:
    language = Language(record["locale"])
    reference_time = dt.datetime.fromisoformat(record["reference_time"]).replace(tzinfo=dt.UTC)
    matches = find_dates(record["text"], language, reference_time, REGIONS[language])
    schedule = merge_matches(matches, reference_time)
    return {
        "date": schedule.date.isoformat() if schedule.date else None,
        "time": schedule.time.isoformat("minutes") if schedule.time else None,
    }


def is_exact(record: Record, prediction: Record) -> bool:
    accepted_times = {
        record["expected_time"],
        record["alternative_time"] or record["expected_time"],
    }
    return prediction["date"] == record["expected_date"] and prediction["time"] in accepted_times


def has_wrong_date(record: Record, prediction: Record) -> bool:
    return prediction["date"] not in (None, record["expected_date"])
