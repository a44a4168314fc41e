"""The entry point that the meeting pipeline calls."""

from collections.abc import Sequence
from datetime import datetime

from minuta.languages import Language
from minuta.nlp.notes.conversation import Conversation
from minuta.nlp.notes.sentences import split_sentences
from minuta.nlp.notes.steps import extract_steps
from minuta.nlp.notes.summary import summarize_sentences
from minuta.nlp.notes.types import MeetingNotes, Segment
from minuta.nlp.notes.vocabulary import VOCABULARIES


def generate_notes(
    segments: Sequence[Segment], language: Language, recorded_at: datetime, region: str | None
) -> MeetingNotes:
    """Return the summary and next steps. Due dates resolve against recorded_at, in its offset."""
    vocabulary = VOCABULARIES[language]
    sentences = split_sentences(segments, vocabulary)
    steps = extract_steps(Conversation(sentences, language, recorded_at, region))
    step_quotes = {step.quote for step in steps}
    return MeetingNotes(summarize_sentences(sentences, step_quotes, vocabulary), steps)
