"""Registration, password checks and the profile."""

from functools import cache
from http import HTTPStatus
from secrets import token_hex

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from minuta.errors import ApiError, UnauthorizedError
from minuta.extensions import db
from minuta.models.user import User
from minuta.services.records import Fields
from minuta.services.transactions import WriteTransaction


def register_user(fields: Fields) -> User:
    profile = {name: value for name, value in fields.items() if name != "password"}
    user = User(**profile, password_hash=generate_password_hash(fields["password"]))
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        raise ApiError(
            HTTPStatus.CONFLICT,
            "email_taken",
            "email: an account with this address exists",
            {"email": ["email_taken"]},
        ) from error
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def authenticate_user(email: str, password: str) -> User:
    user = find_user_by_email(email)
    # Hashing for an unknown address too keeps the response time from revealing accounts.
    password_hash = user.password_hash if user else _get_unusable_password_hash()
    if not check_password_hash(password_hash, password) or user is None:
        raise UnauthorizedError("invalid_credentials", "email or password is wrong")
    return user


def update_profile(transaction: WriteTransaction, fields: Fields) -> User:
    for name, value in fields.items():
        setattr(transaction.owner, name, value)
    return transaction.owner


@cache
def _get_unusable_password_hash() -> str:
    return generate_password_hash(token_hex())
