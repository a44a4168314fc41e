"""Scores step detection on single sentences, each processed as a meeting of one segment."""

from sklearn.metrics import precision_recall_fscore_support

from evaluation.meetings import generate_english_notes
from evaluation.suite import Record, SuiteResult
from minuta.nlp.notes.types import Segment


def evaluate_records(records: list[Record]) -> SuiteResult:
    expected = [record["is_action"] for record in records]
    predicted = [has_step(record["text"]) for record in records]
    precision, recall, f1, _ = precision_recall_fscore_support(
        expected, predicted, average="binary", zero_division=0
    )
    return SuiteResult(
        predictions=[{"is_action": is_action} for is_action in predicted],
        scores={"precision": precision, "recall": recall, "f1": f1},
    )


def has_step(text: str) -> bool:
    return bool(generate_english_notes([Segment("1", text)]).steps)
