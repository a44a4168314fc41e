"""Scores step detection on single sentences, each processed as a meeting of one segment."""

from sklearn.metrics import precision_recall_fscore_support

from evaluation.meetings import generate_english_notes
from evaluation.suite import Record, SuiteResult
from minuta.nlp.notes.types import Segment


def evaluate_records(records: list[Record]) -> SuiteResult:
    predicted = [bool(generate_english_notes(build_segments(record)).steps) for record in records]
    predictions = [{"is_action": is_action} for is_action in predicted]
    return SuiteResult(predictions, score_predictions(records, predicted))


def build_segments(record: Record) -> list[Segment]:
    return [Segment("1", record["text"])]


def score_predictions(records: list[Record], predicted: list[bool]) -> dict[str, float]:
    expected = [record["is_action"] for record in records]
    precision, recall, f1, _ = precision_recall_fscore_support(
        expected, predicted, average="binary", zero_division=0
    )
    return {"precision": precision, "recall": recall, "f1": f1}
