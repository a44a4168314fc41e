"""Fits the step classifier on DATA_DIRECTORY/meetings and DATA_DIRECTORY/task_sentences.

Prints cross-validated scores, then writes the weights that are fitted on all records.
"""

import argparse
from dataclasses import dataclass
from pathlib import Path

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from evaluation import meetings, task_sentences
from evaluation.suite import Record, read_records
from minuta.languages import Language
from minuta.nlp.notes.candidates import Candidate, find_candidates
from minuta.nlp.notes.classifier import WEIGHTS_PATH, Weights
from minuta.nlp.notes.conversation import build_conversation
from minuta.nlp.notes.steps import select_actions
from minuta.nlp.notes.types import Segment
from minuta.nlp.weight_files import INTERCEPT_FEATURE

FOLD_COUNT = 10
# A meeting's reference lists only its main actions, so many unlabelled candidates are steps too.
MEETING_POSITIVE_WEIGHT = 2.5
HEADER = """\
# Written by `python -m evaluation.train_steps`.
# Fitted on the AMI Meeting Corpus (Carletta et al., 2005), CC BY 4.0,
# and on e-mail sentences labelled by Parakweet Labs, Apache-2.0.
# Columns: feature and weight.
"""


@dataclass(frozen=True)
class Example:
    record: Record
    # The examples of one group stay in the same fold.
    group: str
    candidates: list[Candidate]
    # One label per candidate.
    labels: list[bool]
    positive_weight: float = 1


def find_english_candidates(segments: list[Segment]) -> list[Candidate]:
    conversation = build_conversation(segments, Language.EN, meetings.RECORDED_AT, meetings.REGION)
    return find_candidates(conversation)


def label_meeting(record: Record) -> Example:
    candidates = find_english_candidates(meetings.build_segments(record))
    references = record["reference_actions"]
    labels = [
        any(meetings.is_hit(candidate.action.segment_index, action) for action in references)
        for candidate in candidates
    ]
    # The meetings of a series share their speakers, and their ids differ in the last letter.
    series = record["meeting_id"][:-1]
    return Example(record, series, candidates, labels, MEETING_POSITIVE_WEIGHT)


def label_sentence(record: Record) -> Example:
    candidates = find_english_candidates(task_sentences.build_segments(record))
    return Example(record, record["text"], candidates, [record["is_action"]] * len(candidates))


def fit_weights(examples: list[Example]) -> Weights:
    rows = [
        (candidate.features, label, example.positive_weight if label else 1)
        for example in examples
        for candidate, label in zip(example.candidates, example.labels, strict=True)
    ]
    features, labels, sample_weights = zip(*rows, strict=True)
    vectorizer = DictVectorizer(sort=False, sparse=False)
    model = LogisticRegression(max_iter=1000)
    model.fit(vectorizer.fit_transform(features), labels, sample_weights)
    weights = dict(zip(vectorizer.feature_names_, model.coef_[0], strict=True))
    return {INTERCEPT_FEATURE: model.intercept_[0], **weights}


def predict_held_out(examples: list[Example]) -> list[list[int]]:
    """Return each example's step segment indices, from weights fitted without its group."""
    groups = dict.fromkeys(example.group for example in examples)
    folds = {group: index % FOLD_COUNT for index, group in enumerate(groups)}
    weights = [
        fit_weights([example for example in examples if folds[example.group] != fold])
        for fold in range(FOLD_COUNT)
    ]
    selections = (
        select_actions(example.candidates, weights[folds[example.group]]) for example in examples
    )
    return [[action.segment_index for action in actions] for actions in selections]


def cross_validate(
    meeting_examples: list[Example], sentence_examples: list[Example]
) -> dict[str, dict[str, float]]:
    predictions = predict_held_out(meeting_examples + sentence_examples)
    meeting_count = len(meeting_examples)
    return {
        "meetings": meetings.score_steps(
            [example.record for example in meeting_examples], predictions[:meeting_count]
        ),
        "task_sentences": task_sentences.score_predictions(
            [example.record for example in sentence_examples],
            [bool(indices) for indices in predictions[meeting_count:]],
        ),
    }


def run_training() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    data_directory = parser.parse_args().data_directory

    meeting_records = read_records(data_directory / "meetings")
    meeting_examples = [
        label_meeting(record) for record in meeting_records if meetings.list_linked_actions(record)
    ]
    sentence_examples = list(map(label_sentence, read_records(data_directory / "task_sentences")))
    for suite_name, scores in cross_validate(meeting_examples, sentence_examples).items():
        for name, score in scores.items():
            print(f"{suite_name}, cross-validated {name}: {score:.3f}")

    weights = fit_weights(meeting_examples + sentence_examples)
    lines = [f"{feature}\t{weight:.2f}\n" for feature, weight in weights.items()]
    WEIGHTS_PATH.write_text(HEADER + "".join(lines), encoding="utf-8")


if __name__ == "__main__":
    run_training()
