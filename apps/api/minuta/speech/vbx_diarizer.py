"""Speaker embeddings from the ResNet101 model of VBx (Landini, Profant, Diez and Burget)."""

from collections.abc import Sequence
from pathlib import Path

import h5py
import kaldi_native_fbank
import numpy as np
import onnxruntime
from numpy.typing import NDArray
from scipy.ndimage import uniform_filter1d

from minuta.speech.clustering import cluster_speakers, normalize_rows
from minuta.speech.types import SAMPLE_RATE, Embeddings, Samples, Span, slice_samples

# Windows do not overlap, because the model's cost is proportional to its input.
WINDOW_MS = 1440
MEAN_NORMALIZATION_FRAMES = 300
ONNX_LOG_LEVEL_ERROR = 3

Features = NDArray[np.float32]


class VbxDiarizer:
    def __init__(self, embedding_file: Path, transform_file: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.log_severity_level = ONNX_LOG_LEVEL_ERROR
        # Parallelism comes from running several workers.
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(embedding_file, options)
        with h5py.File(transform_file) as transform:
            self._input_mean = np.array(transform["mean1"], np.float32)
            self._projection = np.array(transform["lda"], np.float32)
            self._output_mean = np.array(transform["mean2"], np.float32)

    def embed_speech(
        self, samples: Samples, spans: Sequence[Span]
    ) -> tuple[list[Span], Embeddings]:
        windows: list[Span] = []
        vectors: list[Embeddings] = []
        for span in spans:
            window_count = max(1, round(span.duration_ms / WINDOW_MS))
            features = _compute_features(slice_samples(samples, span))
            windows += span.split_evenly(window_count)
            vectors += map(self._run_model, np.array_split(features, window_count))
        matrix = np.array(vectors, np.float32).reshape(len(windows), len(self._input_mean))
        projected_matrix = normalize_rows(matrix - self._input_mean) @ self._projection
        return windows, normalize_rows(projected_matrix - self._output_mean)

    def label_speakers(self, embeddings: Embeddings) -> list[int]:
        return cluster_speakers(embeddings)

    def _run_model(self, features: Features) -> Embeddings:
        [vector] = self._session.run(None, {"x": features.T[np.newaxis]})
        return np.asarray(vector)


def _compute_features(samples: Samples) -> Features:
    """Return the log mel filterbank frames that the model was trained on, one per row."""
    options = kaldi_native_fbank.FbankOptions()
    options.frame_opts.dither = 0
    options.frame_opts.snip_edges = False
    options.mel_opts.num_bins = 64
    options.mel_opts.low_freq = 20
    options.mel_opts.high_freq = 7600
    # The library's own dither has no seed, so the same audio could get different speakers.
    dither = np.random.default_rng(0).uniform(-8, 8, len(samples))

    filterbank = kaldi_native_fbank.OnlineFbank(options)
    filterbank.accept_waveform(SAMPLE_RATE, (samples + dither).tolist())
    filterbank.input_finished()
    frames = np.stack([filterbank.get_frame(index) for index in range(filterbank.num_frames_ready)])
    moving_mean: Features = uniform_filter1d(frames, MEAN_NORMALIZATION_FRAMES, axis=0)
    return np.asarray(frames - moving_mean, np.float32)
