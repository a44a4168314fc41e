"""Fits the assistant's intent classifier on DATA_DIRECTORY/utterances/massive_*.jsonl."""

import argparse
import json
from collections.abc import Sequence
from pathlib import Path

from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression

from evaluation.suite import Record
from evaluation.utterances import IGNORED_INTENTS
from minuta.languages import Language
from minuta.nlp.assistant.classifier import WEIGHTS_PATH, Intent, Weights, extract_features
from minuta.nlp.weight_files import INTERCEPT_FEATURE

INTENTS = {"calendar_set": Intent.SCHEDULE, "email_sendemail": Intent.EMAIL}
MIN_FEATURE_COUNT = 3
HEADER = f"""\
# Written by `python -m evaluation.train_intents`.
# Fitted on Amazon MASSIVE (FitzGerald et al., 2022), CC BY 4.0.
# Columns: language, feature, and the weights for {", ".join(Intent)}.
"""


def read_utterances(data_directory: Path, file_name: str) -> list[Record]:
    path = data_directory / "utterances" / file_name
    return [json.loads(line) for line in path.read_bytes().splitlines()]


def fit_weights(records: Sequence[Record]) -> Weights:
    records = [record for record in records if record["source_intent"] not in IGNORED_INTENTS]
    vectorizer = CountVectorizer(analyzer=extract_features, min_df=MIN_FEATURE_COUNT)
    features = vectorizer.fit_transform(record["text"] for record in records)
    labels = [INTENTS.get(record["source_intent"], Intent.OTHER).value for record in records]
    model = LogisticRegression(max_iter=1000).fit(features, labels)
    weights = dict(zip(vectorizer.get_feature_names_out(), model.coef_.T.tolist(), strict=True))
    return {INTERCEPT_FEATURE: model.intercept_.tolist(), **weights}


def run_training() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    data_directory = parser.parse_args().data_directory

    lines = []
    for language in Language:
        records = read_utterances(data_directory, f"massive_{language}.jsonl")
        for feature, weights in fit_weights(records).items():
            lines.append("\t".join([language, feature, *(f"{weight:.2f}" for weight in weights)]))
    WEIGHTS_PATH.write_text(HEADER + "\n".join(lines) + "\n", encoding="utf-8")


if __name__ == "__main__":
    run_training()
