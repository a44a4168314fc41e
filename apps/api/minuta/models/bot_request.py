from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import Base, declare_parent


class BotRequest(Base):
    """A bot that is scheduled or running. The row is deleted when the bot ends or is cancelled."""

    __tablename__ = "bot_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = declare_parent("users")
    # Not a foreign key: the row outlives a deleted meeting until its recording is attached.
    meeting_id: Mapped[UUID] = mapped_column(unique=True)
    # None until a worker claims the request.
    lease_expires_at: Mapped[datetime | None]
    joined_at: Mapped[datetime | None]
    is_removal_requested: Mapped[bool] = mapped_column(default=False)

    @property
    def audio_path(self) -> str:
        """The path of the recording, relative to AUDIO_DIRECTORY."""
        return f"{self.owner_id}/bot-{self.id}.webm"
