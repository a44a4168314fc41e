import pytest

from minuta.speech.types import Span
from minuta.speech.windows import pack_windows, restore_span


def test_window_holds_up_to_30_seconds_of_speech():
    spans = [Span(0, 20_000), Span(50_000, 60_000), Span(70_000, 71_000)]

    assert pack_windows(spans) == [spans[:2], spans[2:]]


@pytest.mark.parametrize(
    ("packed_span", "expected_span"),
    [
        (Span(100, 400), Span(5100, 5400)),
        (Span(1200, 1500), Span(9200, 9500)),
        (Span(900, 1500), Span(9000, 9500)),
        (Span(2500, 2600), Span(10_000, 10_000)),
    ],
)
def test_restored_span_lies_within_detected_speech(packed_span, expected_span):
    window = [Span(5000, 6000), Span(9000, 10_000)]

    assert restore_span(packed_span, window) == expected_span
