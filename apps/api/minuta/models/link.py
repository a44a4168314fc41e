from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import RecordType, SyncedRecord


class LinkableType(StrEnum):
    PROJECT = auto()
    TASK = auto()
    DEAL = auto()
    COMPANY = auto()
    CONTACT = auto()
    MEETING = auto()


class Link(SyncedRecord):
    """An undirected relation: A to B and B to A are the same link."""

    __tablename__ = "links"
    __table_args__ = (
        CheckConstraint("from_id <> to_id", name="distinct_records"),
        Index(
            "uq_links_record_pair",
            text("LEAST(from_id, to_id)"),
            text("GREATEST(from_id, to_id)"),
            "owner_id",
            unique=True,
        ),
    )
    record_type = RecordType.LINK

    from_type: Mapped[LinkableType]
    from_id: Mapped[UUID] = mapped_column(index=True)
    to_type: Mapped[LinkableType]
    to_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime]
