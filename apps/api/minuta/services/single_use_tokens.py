"""Stores and redeems authorization codes and password reset tokens."""

from datetime import timedelta
from hashlib import sha256
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.single_use_token import AuthorizationCode, PasswordResetToken, SingleUseToken

TokenT = TypeVar("TokenT", bound=SingleUseToken)

TOKEN_MODELS = (AuthorizationCode, PasswordResetToken)


def save_token(token: SingleUseToken, secret: str, lifetime: timedelta) -> None:
    token.digest = _compute_digest(secret)
    token.expires_at = get_current_time() + lifetime
    db.session.add(token)
    db.session.commit()


def find_token(model: type[TokenT], secret: str) -> TokenT | None:
    return db.session.scalar(select(model).where(_match_unexpired_token(model, secret)))


def redeem_token(model: type[TokenT], secret: str) -> TokenT | None:
    """Delete and return the token of secret. The caller commits; a concurrent call gets None."""
    statement = delete(model).where(_match_unexpired_token(model, secret)).returning(model)
    return db.session.scalar(statement)


def revoke_user_tokens(user_id: UUID) -> None:
    for model in TOKEN_MODELS:
        db.session.execute(delete(model).filter_by(user_id=user_id))


def delete_expired_tokens() -> None:
    for model in TOKEN_MODELS:
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))
    db.session.commit()


def _match_unexpired_token(model: type[SingleUseToken], secret: str) -> ColumnElement[bool]:
    return (model.digest == _compute_digest(secret)) & (model.expires_at > get_current_time())


def _compute_digest(secret: str) -> str:
    return sha256(secret.encode()).hexdigest()
