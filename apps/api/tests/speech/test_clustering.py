import numpy as np
import pytest

from minuta.speech.clustering import cluster_speakers, normalize_rows

DIMENSION_COUNT = 128
# Gives two windows of one voice a cosine similarity of about 0.4, as the real model does.
NOISE_SCALE = 1.2


def generate_embeddings(speakers):
    generator = np.random.default_rng(0)
    voices = generator.normal(size=(max(speakers) + 1, DIMENSION_COUNT))
    noise = generator.normal(scale=NOISE_SCALE, size=(len(speakers), DIMENSION_COUNT))
    return normalize_rows((voices[speakers] + noise).astype(np.float32))


@pytest.mark.parametrize(
    "window_counts",
    [[1], [6], [300], [5, 5], [200, 20], [40] * 5, [30] * 10, [6000, 3000, 700, 300]],
)
def test_each_voice_gets_its_own_label(window_counts):
    speakers = np.repeat(range(len(window_counts)), window_counts)

    labels = cluster_speakers(generate_embeddings(speakers))

    speaker_label_pairs = set(zip(speakers, labels, strict=True))
    assert len(speaker_label_pairs) == len(set(labels)) == len(window_counts)


def test_identical_windows_are_one_speaker():
    embeddings = np.repeat(generate_embeddings([0]), 50, axis=0)

    assert len(set(cluster_speakers(embeddings))) == 1
