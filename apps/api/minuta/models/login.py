from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from minuta.clock import get_current_time
from minuta.models.base import Base, declare_parent


class Login(Base):
    """One signed-in client. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "logins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = declare_parent("users")
    # The number of refresh token rotations, and the time of the last one.
    generation: Mapped[int] = mapped_column(default=0)
    rotated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SocketConnection(Base):
    """An open socket, stored so that any API process can disconnect it when its login ends."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    login_id: Mapped[UUID] = declare_parent("logins")
