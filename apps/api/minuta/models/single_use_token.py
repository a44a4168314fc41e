from datetime import datetime
from uuid import UUID

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import Base, declare_parent


class SingleUseToken(Base):
    """A short-lived secret. Only its digest is stored, and using it deletes the row."""

    __abstract__ = True

    digest: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[UUID] = declare_parent("users")
    expires_at: Mapped[datetime]


class PasswordResetToken(SingleUseToken):
    __tablename__ = "password_reset_tokens"


class AuthorizationCode(SingleUseToken, AuthorizationCodeMixin):
    """The code of a hosted login, with the attributes and methods that Authlib reads."""

    __tablename__ = "authorization_codes"

    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    code_challenge_method: Mapped[str]

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""
