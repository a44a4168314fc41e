"""Finds the speakers in unit-length embeddings by spectral clustering.

The eigengap of the nearest-neighbour graph gives the number of clusters. It can split one voice
into several, so similar clusters are merged afterwards.
"""

from math import ceil, sqrt

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import fcluster, linkage
from scipy.linalg import eigh

from minuta.speech.types import Embeddings

MAX_SPEAKER_COUNT = 12
MIN_WINDOWS_PER_SPEAKER = 3
# The affinity matrix is quadratic in this count, so a longer meeting is sampled evenly.
MAX_CLUSTERED_WINDOWS = 1500
MIN_NEIGHBOUR_COUNT = 4
# Times the square root of the window count.
NEIGHBOUR_COUNT_FACTOR = 0.8
# The cosine similarity from which two centroids are the same voice.
SAME_SPEAKER_SIMILARITY = 0.6
REFINEMENT_ROUND_COUNT = 3
EPSILON = 1e-9

Labels = NDArray[np.intp]


def cluster_speakers(embeddings: Embeddings) -> list[int]:
    """Return one label per row of embeddings. Rows of the same speaker share a label."""
    if len(embeddings) < 2 * MIN_WINDOWS_PER_SPEAKER:
        return [0] * len(embeddings)
    sample = embeddings[:: ceil(len(embeddings) / MAX_CLUSTERED_WINDOWS)]
    sample_labels = _merge_clusters(sample, _partition_graph(_build_affinity_matrix(sample)))
    labels = _find_nearest_centroids(embeddings, _compute_centroids(sample, sample_labels))
    return [int(label) for label in labels]


def normalize_rows(matrix: Embeddings) -> Embeddings:
    return np.asarray(matrix / (np.linalg.norm(matrix, axis=1, keepdims=True) + EPSILON))


def _build_affinity_matrix(embeddings: Embeddings) -> NDArray[np.float32]:
    """Return the symmetric, degree-normalized graph of each row's most similar rows."""
    similarities = np.maximum(embeddings @ embeddings.T, 0)
    np.fill_diagonal(similarities, 0)
    neighbour_count = max(MIN_NEIGHBOUR_COUNT, int(NEIGHBOUR_COUNT_FACTOR * sqrt(len(embeddings))))
    thresholds = np.sort(similarities)[:, [-neighbour_count]]
    similarities[similarities < thresholds] = 0
    affinities = similarities + similarities.T
    scales = (affinities.sum(axis=1) + EPSILON) ** -0.5
    return np.asarray(affinities * np.outer(scales, scales))


def _partition_graph(affinities: NDArray[np.float32]) -> Labels:
    window_count = len(affinities)
    max_count = min(MAX_SPEAKER_COUNT, window_count // MIN_WINDOWS_PER_SPEAKER)
    largest_indexes = (window_count - max_count - 1, window_count - 1)
    eigenvalues, eigenvectors = eigh(affinities, subset_by_index=largest_indexes)
    # The eigenvalues ascend, and each one above the widest gap stands for a cluster.
    cluster_count = max_count - int(np.diff(eigenvalues).argmax())
    points = normalize_rows(eigenvectors[:, -cluster_count:])
    return np.asarray(fcluster(linkage(points, "ward"), cluster_count, "maxclust"))


def _merge_clusters(embeddings: Embeddings, labels: Labels) -> Labels:
    labels = _refine_labels(embeddings, labels)
    while pair := _find_pair_to_merge(embeddings, labels):
        source_label, target_label = pair
        labels = _refine_labels(embeddings, np.where(labels == source_label, target_label, labels))
    return labels


def _find_pair_to_merge(embeddings: Embeddings, labels: Labels) -> tuple[int, int] | None:
    """Return two clusters of one voice, or else a cluster that is too small and its nearest."""
    cluster_labels, sizes = np.unique(labels, return_counts=True)
    if len(cluster_labels) == 1:
        return None
    centroids = _compute_centroids(embeddings, labels)
    similarities = centroids @ centroids.T
    np.fill_diagonal(similarities, -np.inf)
    if similarities.max() >= SAME_SPEAKER_SIMILARITY:
        source_index = similarities.max(axis=1).argmax()
    elif sizes.min() < MIN_WINDOWS_PER_SPEAKER:
        source_index = sizes.argmin()
    else:
        return None
    return cluster_labels[source_index], cluster_labels[similarities[source_index].argmax()]


def _refine_labels(embeddings: Embeddings, labels: Labels) -> Labels:
    for _ in range(REFINEMENT_ROUND_COUNT):
        labels = _find_nearest_centroids(embeddings, _compute_centroids(embeddings, labels))
    return labels


def _compute_centroids(embeddings: Embeddings, labels: Labels) -> Embeddings:
    means = [embeddings[labels == label].mean(axis=0) for label in np.unique(labels)]
    return normalize_rows(np.array(means))


def _find_nearest_centroids(embeddings: Embeddings, centroids: Embeddings) -> Labels:
    return np.asarray((embeddings @ centroids.T).argmax(axis=1))
