"""The entry point that the meeting pipeline calls."""

from collections.abc import Sequence
from datetime import datetime

from minuta.languages import Language
from minuta.nlp.notes.conversation import build_conversation
from minuta.nlp.notes.steps import extract_steps
from minuta.nlp.notes.summary import summarize_sentences
from minuta.nlp.notes.types import MeetingNotes, Segment


def generate_notes(
    segments: Sequence[Segment], language: Language, recorded_at: datetime, region: str | None
) -> MeetingNotes:
    """Return the summary and next steps. Due dates resolve against recorded_at, in its offset."""
    conversation = build_conversation(segments, language, recorded_at, region)
    steps = extract_steps(conversation)
    step_quotes = {step.quote for step in steps}
    lines = summarize_sentences(conversation.sentences, step_quotes, conversation.vocabulary)
    return MeetingNotes(lines, steps)
