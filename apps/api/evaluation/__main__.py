"""Runs one suite over DATA_DIRECTORY/SUITE/*.jsonl and prints its scores."""

import argparse
import json
import os
from importlib import import_module
from pathlib import Path

from evaluation.suite import SuiteResult, read_records

SUITE_NAMES = ["dates", "meetings", "task_sentences", "utterances"]


def resolve_user_path(path: str) -> Path:
    # npm runs this module in apps/api, and keeps the user's working directory in INIT_CWD.
    return Path(os.environ.get("INIT_CWD", "."), path)


def run_evaluation() -> None:
    parser = argparse.ArgumentParser(prog="npm run evaluate --", description=__doc__)
    parser.add_argument("suite", choices=SUITE_NAMES)
    parser.add_argument("--data-directory", type=resolve_user_path, required=True)
    parser.add_argument("--predictions-file", type=resolve_user_path)
    arguments = parser.parse_args()

    suite_directory = arguments.data_directory / arguments.suite
    records = read_records(suite_directory)
    if not records:
        parser.error(f"{suite_directory} holds no .jsonl records")
    result: SuiteResult = import_module(f"evaluation.{arguments.suite}").evaluate_records(records)

    for name, score in result.scores.items():
        print(f"{name}: {score:.3f}")
    if arguments.predictions_file:
        lines = [f"{json.dumps(prediction)}\n" for prediction in result.predictions]
        arguments.predictions_file.write_text("".join(lines))


if __name__ == "__main__":
    run_evaluation()
