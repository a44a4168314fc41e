import re

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from minuta.languages import Language
from minuta.models.base import MAX_TITLE_LENGTH
from minuta.nlp.notes.types import MeetingNotes
from tests.support.notes import create_notes

FRAGMENTS = [
    *["I'll", "can you", "send", "call", "the report", "it", "tomorrow", "and", "If", "um", "Sure"],
    *["vou", "enviá-la", "a proposta", "até sexta", "voy a", "llamar", "mañana", "¿puedes", "y"],
    *["Rui", ",", ".", "?", "...", "§", "İ", "'", "-", "\n", "x" * 300],
]
LINES = st.lists(st.lists(st.sampled_from(FRAGMENTS), max_size=12).map(" ".join), max_size=4)
LANGUAGES = st.sampled_from(Language)


def extract_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.lower()))


def test_empty_transcript_gives_empty_notes():
    assert create_notes() == MeetingNotes(summary_lines=[], steps=[])


@seed(1)
@settings(deadline=None)
@given(LINES, LANGUAGES)
def test_every_step_has_a_valid_title_and_segment(lines, language):
    for step in create_notes(*lines, language=language).steps:
        assert 0 < len(step.title) <= MAX_TITLE_LENGTH
        assert extract_words(step.quote) & extract_words(lines[step.segment_index])


@seed(1)
@settings(deadline=None)
@given(LINES, LANGUAGES)
def test_summary_contains_only_transcribed_words(lines, language):
    notes = create_notes(*lines, language=language)

    assert extract_words(notes.summary_text) <= extract_words(" ".join(lines))
