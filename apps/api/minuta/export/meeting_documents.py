"""Formats a meeting as a Markdown document."""

import re
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.models.user import User
from minuta.nlp.text import fold_text
from minuta.services.reviews import Review, ReviewSegment
from minuta.translations import load_translations

MAX_SLUG_LENGTH = 60
# These would turn users' text into HTML, links, images, code or emphasis.
INLINE_MARKUP = re.compile(r"[\\`*<\[\]]|(?<![^\W_])_")


def build_file_name(meeting: Meeting, owner: User) -> str:
    """Return a unique name of ASCII letters, digits and hyphens, which any file system accepts."""
    slug = "-".join(re.findall("[a-z0-9]+", fold_text(meeting.title)[:MAX_SLUG_LENGTH]))
    parts = [_get_local_start(meeting, owner).date().isoformat(), slug, str(meeting.id)]
    return "-".join(filter(None, parts)) + ".md"


def build_document(meeting: Meeting, review: Review, owner: User) -> str:
    headings = load_translations(owner.locale)["meeting_document"]
    steps = [step for step in review.next_steps if step.state is not NextStepState.DISMISSED]
    segments = review.transcript.segments if review.transcript else []
    sections = {
        "notes": _escape_markup(meeting.notes),
        "summary": _escape_markup(review.summary.text) if review.summary else "",
        "next_steps": "\n".join(map(_format_step, steps)),
        "transcript": "\n\n".join(map(_format_segment, segments)),
    }
    blocks = [
        f"# {_escape_markup(' '.join(meeting.title.split()))}",
        f"{_get_local_start(meeting, owner):%Y-%m-%d %H:%M} ({owner.time_zone})",
        *(f"## {headings[key]}\n\n{text}" for key, text in sections.items() if text),
    ]
    return "\n\n".join(blocks) + "\n"


def _get_local_start(meeting: Meeting, owner: User) -> datetime:
    return meeting.starts_at.astimezone(ZoneInfo(owner.time_zone))


def _format_step(step: NextStep) -> str:
    due_date = f" ({step.suggested_due})" if step.suggested_due else ""
    return f"- {_escape_markup(step.title)}{due_date}"


def _format_segment(segment: ReviewSegment) -> str:
    offset = timedelta(seconds=segment.start_ms // 1000)
    return f"**{_escape_markup(segment.speaker)}** ({offset}): {_escape_markup(segment.text)}"


def _escape_markup(text: str) -> str:
    return INLINE_MARKUP.sub(r"\\\g<0>", text)
