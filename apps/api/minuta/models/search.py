"""The columns that search reads, and their indexes.

Folding text at query time is too slow, so each searchable table stores it in generated columns,
which PostgreSQL keeps current. They are added to the tables and not to the mapped classes, so
loading or saving a record never transfers them. Migration 0000 defines fold_text.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Column, ColumnElement, Computed, Index, Text, func, null
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from minuta.models.base import SyncedRecord
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import Deal
from minuta.models.inbox_item import InboxItem
from minuta.models.meeting import Meeting
from minuta.models.project import Project
from minuta.models.summary import Summary
from minuta.models.task import Task
from minuta.models.transcript import TranscriptSegment

TextAttribute = InstrumentedAttribute[str] | InstrumentedAttribute[str | None]


@dataclass(frozen=True)
class SearchColumns:
    # In lower case without accents. text includes the title.
    title: Column[str]
    text: Column[str]
    # As the user wrote them.
    display_title: InstrumentedAttribute[str]
    display_details: ColumnElement[str]


def split_characters(text: ColumnElement[str]) -> ColumnElement[Sequence[str]]:
    return func.string_to_array(text, null(), type_=ARRAY(Text))


def _add_folded_column(name: str, *sources: TextAttribute) -> Column[str]:
    joined_sources = " || ' ' || ".join(f"COALESCE({source.key}, '')" for source in sources)
    column = Column(name, Text, Computed(f"fold_text({joined_sources})", persisted=True))
    sources[0].class_.__table__.append_column(column)
    return column


def _add_search_columns(
    title: InstrumentedAttribute[str], *details: TextAttribute
) -> SearchColumns:
    return SearchColumns(
        title=_add_folded_column("search_title", title),
        text=_add_folded_column("search_text", title, *details),
        display_title=title,
        display_details=func.concat_ws(" · ", *(func.nullif(detail, "") for detail in details)),
    )


def _add_trigram_index(column: Column[str]) -> None:
    Index(
        f"ix_{column.table.name}_{column.name}",
        column.table.c.owner_id,
        column,
        postgresql_using="gin",
        postgresql_ops={column.name: "gin_trgm_ops"},
    )


# In the order of the groups in a search result.
SEARCH_COLUMNS: dict[type[SyncedRecord], SearchColumns] = {
    Task: _add_search_columns(Task.title, Task.notes),
    Meeting: _add_search_columns(Meeting.title, Meeting.location, Meeting.notes),
    Project: _add_search_columns(Project.name, Project.notes),
    Deal: _add_search_columns(Deal.name, Deal.notes),
    Company: _add_search_columns(Company.name, Company.domain, Company.notes),
    Contact: _add_search_columns(Contact.full_name, Contact.email, Contact.phone, Contact.notes),
    InboxItem: _add_search_columns(
        InboxItem.subject, InboxItem.sender, InboxItem.body, InboxItem.sender_address
    ),
}
SUMMARY_SEARCH_TEXT = _add_folded_column("search_text", Summary.text)
SEGMENT_SEARCH_TEXT = _add_folded_column("search_text", TranscriptSegment.text)

# The other tables hold little enough text per owner to be scanned, which keeps their writes fast.
_add_trigram_index(SEGMENT_SEARCH_TEXT)
_add_trigram_index(SEARCH_COLUMNS[InboxItem].text)
# For queries that have no trigram, such as "Q3" or "R&D".
Index(
    "ix_transcript_segments_search_characters",
    TranscriptSegment.owner_id,
    split_characters(SEGMENT_SEARCH_TEXT),
    postgresql_using="gin",
)
