from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.clock import get_current_time
from minuta.languages import Language
from minuta.models.base import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, Base


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lowercase"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    locale: Mapped[Language]
    time_zone: Mapped[str]
    region: Mapped[str | None] = mapped_column(String(2))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The version of this user's most recently changed record.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
