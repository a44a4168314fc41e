"""Scores the summary and the next steps of whole meetings."""

from datetime import UTC, datetime
from statistics import mean

from rouge_score.rouge_scorer import RougeScorer

from evaluation.suite import Record, SuiteResult
from minuta.languages import Language
from minuta.nlp.notes.generation import generate_notes
from minuta.nlp.notes.types import MeetingNotes, Segment

# The records have no date, and no score depends on one.
RECORDED_AT = datetime(2027, 1, 11, 10, tzinfo=UTC)
REGION = "US"
MAX_SUMMARY_WORDS = 300
MAX_STEP_COUNT = 10
MAX_HIT_DISTANCE = 2


def evaluate_records(records: list[Record]) -> SuiteResult:
    predictions = [predict_notes(record) for record in records]
    summaries = [prediction["summary"] for prediction in predictions]
    step_indices = [prediction["step_segment_indices"] for prediction in predictions]
    rouge_score = score_summaries(records, summaries)
    return SuiteResult(
        predictions, {"summary_rouge_1": rouge_score, **score_steps(records, step_indices)}
    )


def build_segments(record: Record) -> list[Segment]:
    return [Segment(segment["speaker"], segment["text"]) for segment in record["segments"]]


def generate_english_notes(segments: list[Segment]) -> MeetingNotes:
    return generate_notes(segments, Language.EN, RECORDED_AT, REGION)


def predict_notes(record: Record) -> Record:
    notes = generate_english_notes(build_segments(record))
    return {
        "summary": notes.summary_text,
        "step_segment_indices": [step.segment_index for step in notes.steps],
    }


def score_summaries(records: list[Record], summaries: list[str]) -> float:
    scorer = RougeScorer(["rouge1"], use_stemmer=True)
    scores: list[float] = []
    for record, summary in zip(records, summaries, strict=True):
        excerpt = " ".join(summary.split()[:MAX_SUMMARY_WORDS])
        scores.append(scorer.score(record["reference_summary"], excerpt)["rouge1"].fmeasure)
    return mean(scores)


def score_steps(records: list[Record], step_indices: list[list[int]]) -> dict[str, float]:
    """Return recall and precision, pooled over the meetings that have linked reference actions."""
    action_hits: list[bool] = []
    step_hits: list[bool] = []
    for record, all_indices in zip(records, step_indices, strict=True):
        actions = list_linked_actions(record)
        if not actions:
            continue
        indices = all_indices[:MAX_STEP_COUNT]
        action_hits += [any(is_hit(index, action) for index in indices) for action in actions]
        step_hits += [any(is_hit(index, action) for action in actions) for index in indices]
    return {
        "step_recall": sum(action_hits) / max(len(action_hits), 1),
        "step_precision": sum(step_hits) / max(len(step_hits), 1),
    }


def list_linked_actions(record: Record) -> list[Record]:
    return [action for action in record["reference_actions"] if action["segment_indices"]]


def is_hit(segment_index: int, action: Record) -> bool:
    return any(
        abs(segment_index - index) <= MAX_HIT_DISTANCE for index in action["segment_indices"]
    )
