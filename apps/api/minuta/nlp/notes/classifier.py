"""A logistic regression that tells steps from other actions. evaluation/train_steps.py fits it."""

import math
from functools import cache
from pathlib import Path

from minuta.nlp.notes.features import Features
from minuta.nlp.weight_files import INTERCEPT_FEATURE, read_weight_rows

WEIGHTS_PATH = Path(__file__).with_name("step_weights.tsv")
MIN_PROBABILITY = 0.35

Weights = dict[str, float]


def predict_probability(features: Features, weights: Weights) -> float:
    terms = (weights[feature] * value for feature, value in features.items())
    return 1 / (1 + math.exp(-weights[INTERCEPT_FEATURE] - sum(terms)))


@cache
def load_weights() -> Weights:
    return {feature: float(weight) for feature, weight in read_weight_rows(WEIGHTS_PATH)}
