"""The declarative base and the columns that all synchronized records share."""

import enum
from datetime import datetime
from enum import StrEnum, auto
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

MAX_NAME_LENGTH = 120
MAX_TITLE_LENGTH = 200
MAX_EMAIL_LENGTH = 254
MAX_URL_LENGTH = 2000
MAX_NOTES_LENGTH = 100_000


class RecordType(StrEnum):
    PROJECT = auto()
    TASK = auto()
    DEAL = auto()
    COMPANY = auto()
    CONTACT = auto()
    LINK = auto()
    MEETING = auto()
    SUMMARY = auto()
    NEXT_STEP = auto()
    SPEAKER = auto()
    INBOX_ITEM = auto()
    ASSISTANT_DRAFT = auto()
    ACTIVITY = auto()


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=_list_enum_values),
    }


def declare_reference(table_name: str) -> MappedColumn[Any]:
    """Declare an optional foreign key that is cleared when its target is deleted."""
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="SET NULL"), index=True)


def declare_parent(table_name: str) -> MappedColumn[Any]:
    """Declare a foreign key whose row is deleted together with its target."""
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), index=True)


def require_text(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"btrim({column_name}) <> ''", name=f"{column_name}_not_blank")


class SyncedRecord(Base):
    """A record that the change feed carries. WriteTransaction sets version and updated_at."""

    __abstract__ = True
    record_type: ClassVar[RecordType]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    owner_id: Mapped[UUID] = declare_parent("users")
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]

    @property
    def activity_title(self) -> str | None:
        """The title stored in Activity rows, or None for a type that has no activity."""
        return None


class EditableRecord(SyncedRecord):
    """A record that clients edit offline, so that edits are merged field by field."""

    __abstract__ = True

    created_at: Mapped[datetime]
    # ISO 8601 times by field name. A field without an entry is unchanged since created_at.
    field_edit_times: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    # For the latest edits that were dated in the future: [client time, clamped time] in ISO 8601.
    clamped_edit_times: Mapped[list[list[str]]] = mapped_column(JSONB, default=list)
