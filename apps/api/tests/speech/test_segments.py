from minuta.speech.segments import group_words
from minuta.speech.types import Span, Word

WORD_MS = 500
ONE_WINDOW = [Span(0, 60_000)]


def build_words(text, start_ms=0):
    return [
        Word(Span(0, WORD_MS).add_offset(start_ms + index * WORD_MS), f" {word}")
        for index, word in enumerate(text.split())
    ]


def list_lines(segments):
    return [(segment.speaker_number, segment.text) for segment in segments]


def test_speakers_are_numbered_in_order_of_appearance():
    words = build_words("Good morning. Hello there. Please sit.")

    segments = group_words(words, Span(0, 3000).split_evenly(3), [7, 2, 7])

    assert list_lines(segments) == [(1, "Good morning."), (2, "Hello there."), (1, "Please sit.")]


def test_speaker_change_moves_to_a_near_sentence_boundary():
    words = build_words("Who sends it? I will send it.")

    segments = group_words(words, [Span(0, 2000), Span(2000, 3500)], [0, 1])

    assert list_lines(segments) == [(1, "Who sends it?"), (2, "I will send it.")]


def test_long_pause_starts_a_segment():
    words = [*build_words("first point"), *build_words("second point", start_ms=5000)]

    segments = group_words(words, ONE_WINDOW, [0])

    assert list_lines(segments) == [(1, "first point"), (1, "second point")]


def test_long_turn_is_divided_between_sentences():
    words = build_words("This sentence has five words. " * 6)

    segments = group_words(words, ONE_WINDOW, [0])

    assert [segment.start_ms for segment in segments] == [0, 10_000]


def test_word_without_a_leading_space_joins_the_previous_one():
    words = [Word(Span(0, 300), " follow"), Word(Span(300, 500), "-up")]

    assert list_lines(group_words(words, ONE_WINDOW, [0])) == [(1, "follow-up")]
