"""Builds meeting notes from lines of dialogue."""

from datetime import UTC, date, datetime

from minuta.languages import Language
from minuta.nlp.notes.generation import generate_notes
from minuta.nlp.notes.types import MeetingNotes, Segment

MONDAY_MORNING = datetime(2027, 1, 11, 10, tzinfo=UTC)
TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = (date(2027, 1, day) for day in range(12, 16))


def create_notes(
    *lines: str | tuple[str, str], language: str = "en", recorded_at: datetime = MONDAY_MORNING
) -> MeetingNotes:
    """Each line is one segment: a (speaker, text) pair, or text spoken by Ana."""
    segments = [Segment("Ana", line) if isinstance(line, str) else Segment(*line) for line in lines]
    return generate_notes(segments, Language(language), recorded_at, region=None)


def create_discussion(line_count: int) -> list[str]:
    """Return distinct statements of 15 words that contain no step."""
    return [
        f"Store {number} sold {number * 7} units, which was slightly below the average for its "
        "own region."
        for number in range(line_count)
    ]


def list_titles(notes: MeetingNotes) -> list[str]:
    return [step.title for step in notes.steps]
