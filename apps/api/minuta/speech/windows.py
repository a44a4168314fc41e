"""Packs detected speech into windows for the recognizer.

Whisper invents text on silence, and each call costs a whole window however short its input is.
"""

from collections.abc import Sequence

import numpy as np

from minuta.speech.types import Samples, Span, slice_samples

MAX_WINDOW_MS = 30_000


def pack_windows(spans: Sequence[Span]) -> list[list[Span]]:
    """Group consecutive spans so that each group lasts at most MAX_WINDOW_MS."""
    windows: list[list[Span]] = []
    free_ms = 0
    for span in spans:
        if not windows or span.duration_ms > free_ms:
            windows.append([])
            free_ms = MAX_WINDOW_MS
        windows[-1].append(span)
        free_ms -= span.duration_ms
    return windows


def join_spans(samples: Samples, spans: Sequence[Span]) -> Samples:
    return np.concatenate([slice_samples(samples, span) for span in spans])


def restore_span(packed_span: Span, window: Sequence[Span]) -> Span:
    """Map a span of join_spans(samples, window) back to samples.

    The result lies inside the one span of window that holds its midpoint, so that no word
    extends over a removed silence.
    """
    midpoint_ms = (packed_span.start_ms + packed_span.end_ms) // 2
    packed_end_ms = 0
    for span in window:
        packed_end_ms += span.duration_ms
        if midpoint_ms < packed_end_ms:
            break
    restored_span = packed_span.add_offset(span.end_ms - packed_end_ms)
    return Span(*np.clip(restored_span, span.start_ms, span.end_ms).tolist())
