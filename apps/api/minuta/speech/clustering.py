import numpy as np

from minuta.speech.types import Embeddings


def cluster_speakers(embeddings: Embeddings) -> list[int]:
    return [0] * len(embeddings)


def normalize_rows(matrix: Embeddings) -> Embeddings:
    return np.asarray(matrix / np.linalg.norm(matrix, axis=1, keepdims=True))
