"""Scores the assistant on utterances that its classifier was not fitted on."""

import argparse
from pathlib import Path

from evaluation.suite import Record
from evaluation.train_intents import fit_weights, read_utterances
from evaluation.utterances import compute_scores, evaluate_records, predict_actions
from minuta.languages import Language
from minuta.nlp.assistant.classifier import load_weights

FOLD_COUNT = 5
REMINDER_LANGUAGES = [Language.EN, Language.ES]


def cross_validate_records(records: list[Record], language: Language) -> dict[str, float]:
    """Score the whole assistant on each fold, with weights fitted on the other folds."""
    pairs = []
    for fold_index in range(FOLD_COUNT):
        training_records = [
            record for index, record in enumerate(records) if index % FOLD_COUNT != fold_index
        ]
        held_out_records = records[fold_index::FOLD_COUNT]
        weights = load_weights() | {language: fit_weights(training_records)}
        pairs += [(record, predict_actions(record, weights)) for record in held_out_records]
    return compute_scores(pairs)


def print_scores(heading: str, scores: dict[str, float]) -> None:
    for name, score in scores.items():
        print(f"{heading}, {name}: {score:.3f}")


def run_cross_validation() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    data_directory = parser.parse_args().data_directory

    for language in Language:
        records = read_utterances(data_directory, f"massive_{language}.jsonl")
        print_scores("MASSIVE, cross-validated", cross_validate_records(records, language))
    for language in REMINDER_LANGUAGES:
        records = read_utterances(data_directory, f"reminders_{language}.jsonl")
        print_scores("Reminders, never fitted", evaluate_records(records).scores)


if __name__ == "__main__":
    run_cross_validation()
