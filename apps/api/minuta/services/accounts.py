"""Registration, passwords and the profile."""

from functools import cache
from http import HTTPStatus
from secrets import token_hex
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from minuta.errors import ApiError, FieldError, UnauthorizedError
from minuta.extensions import db
from minuta.models.user import User
from minuta.services.logins import end_user_logins
from minuta.services.records import Fields
from minuta.services.single_use_tokens import revoke_user_tokens
from minuta.services.transactions import WriteTransaction, begin_write


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        message = "email: an account with this address exists"
        super().__init__(HTTPStatus.CONFLICT, "email_taken", message, {"email": ["email_taken"]})


def register_user(fields: Fields) -> User:
    profile = {name: value for name, value in fields.items() if name != "password"}
    user = User(**profile, password_hash=generate_password_hash(fields["password"]))
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        raise EmailTakenError from error
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def authenticate_user(email: str, password: str) -> User:
    user = find_user_by_email(email)
    # Hashing for an unknown address too keeps the response time from revealing accounts.
    password_hash = user.password_hash if user else _get_unusable_password_hash()
    if check_password_hash(password_hash, password) and user and _lock_password(user):
        return user
    raise UnauthorizedError("invalid_credentials", "email or password is wrong")


def verify_password(user: User, password: str, field_name: str) -> None:
    """Raise a FieldError for a wrong password. Clients would take a 401 for an expired token."""
    if not check_password_hash(user.password_hash, password):
        raise FieldError(field_name, "wrong_password", "does not match the account's password")


def change_password(user: User, login_id: UUID, current_password: str, new_password: str) -> None:
    with begin_write(user.id) as transaction:
        verify_password(transaction.owner, current_password, "currentPassword")
        replace_password(transaction, new_password, kept_login_id=login_id)


def replace_password(
    transaction: WriteTransaction, password: str, kept_login_id: UUID | None = None
) -> None:
    """Set the owner's password, and revoke every credential except the login kept_login_id."""
    transaction.owner.password_hash = generate_password_hash(password)
    revoke_user_tokens(transaction.owner.id)
    end_user_logins(transaction, kept_login_id)


def update_profile(transaction: WriteTransaction, fields: Fields) -> User:
    for name, value in fields.items():
        setattr(transaction.owner, name, value)
    return transaction.owner


def _lock_password(user: User) -> bool:
    """Block password changes until the next commit. Return False if one has just committed.

    Otherwise a login with the old password could start after the change ended all logins.
    """
    query = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    return db.session.scalar(query.with_for_update(read=True)) is not None


@cache
def _get_unusable_password_hash() -> str:
    return generate_password_hash(token_hex())
