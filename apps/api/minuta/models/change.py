from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import Base, RecordType


class Change(Base):
    """The latest change to one record. This table is the change feed and the tombstone store."""

    __tablename__ = "changes"
    __table_args__ = (UniqueConstraint("owner_id", "version"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
