import pytest

from minuta.nlp.notes.sentences import split_sentences
from minuta.nlp.notes.types import Segment
from minuta.nlp.notes.vocabulary.english.phrases import ENGLISH


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["Sales rose. Costs fell."], ["Sales rose.", "Costs fell."]),
        (["Mr. Okafor paid 1.5 million."], ["Mr. Okafor paid 1.5 million."]),
        (["We sent the revised", "proposal."], ["We sent the revised proposal."]),
        (["We sent it to", "Karen."], ["We sent it to Karen."]),
        (["sales rose", "costs fell"], ["sales rose", "costs fell"]),
        (["The, um, the price is, you know, high, uh."], ["the price is high."]),
        (["we can we can ship in twenty twenty eight"], ["we can ship in twenty twenty eight"]),
        (["", " ... "], []),
    ],
)
def test_segments_are_regrouped_into_fluent_sentences(texts, expected):
    sentences = split_sentences([Segment("Ana", text) for text in texts], ENGLISH)

    assert [sentence.text for sentence in sentences] == expected


def test_words_keep_their_segment_across_an_interruption():
    segments = [Segment("Ana", "We sent the"), Segment("Rui", "Yes."), Segment("Ana", "proposal.")]

    sentence, _ = split_sentences(segments, ENGLISH)

    assert sentence.get_segment_index(sentence.text.index("proposal")) == 2
