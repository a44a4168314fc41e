"""A logistic regression for requests that have no cue. evaluation/train_intents.py fits it."""

import math
from enum import StrEnum, auto
from functools import cache
from itertools import pairwise
from pathlib import Path

from minuta.languages import Language
from minuta.nlp.assistant.names import split_words
from minuta.nlp.weight_files import INTERCEPT_FEATURE, read_weight_rows

WEIGHTS_PATH = Path(__file__).with_name("intent_weights.tsv")
PREFIX_LENGTH = 5
MIN_PROBABILITY = 0.55


class Intent(StrEnum):
    """In the order of the weight columns."""

    EMAIL = auto()
    OTHER = auto()
    SCHEDULE = auto()


# One weight per Intent, by feature.
Weights = dict[str, list[float]]


def extract_features(text: str) -> set[str]:
    """Return the word prefixes and their pairs. A prefix stands in for a stem."""
    prefixes = [word[:PREFIX_LENGTH] for word in split_words(text)]
    pairs = [" ".join(pair) for pair in pairwise(["^", *prefixes])]
    return {*prefixes, *pairs}


def predict_intent(text: str, weights: Weights) -> Intent:
    """Return the intent whose probability reaches MIN_PROBABILITY, or OTHER."""
    features = (extract_features(text) | {INTERCEPT_FEATURE}) & weights.keys()
    scores = [math.fsum(column) for column in zip(*map(weights.__getitem__, features), strict=True)]
    best_score = max(scores)
    probability = 1 / sum(math.exp(score - best_score) for score in scores)
    best_intent = list(Intent)[scores.index(best_score)]
    return best_intent if probability >= MIN_PROBABILITY else Intent.OTHER


@cache
def load_weights() -> dict[Language, Weights]:
    weights: dict[Language, Weights] = {language: {} for language in Language}
    for language, feature, *values in read_weight_rows(WEIGHTS_PATH):
        weights[Language(language)][feature] = list(map(float, values))
    return weights
