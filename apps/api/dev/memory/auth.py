"""Accounts and logins. A login has one random token, for access and refresh, that never expires."""

from secrets import token_hex
from typing import Any
from uuid import uuid4

from flask import request
from flask_smorest import Blueprint
from flask_socketio import ConnectionRefusedError, join_room
from werkzeug.security import check_password_hash, generate_password_hash

from dev.memory.store import Account, socketio
from minuta.clock import get_current_time
from minuta.errors import UnauthorizedError
from minuta.models.user import User
from minuta.schemas.auth import (
    AccountDeletionSchema,
    CredentialsSchema,
    LoginSchema,
    RegistrationSchema,
)
from minuta.schemas.users import ProfileUpdateSchema, UserSchema
from minuta.services.accounts import EmailTakenError, update_profile, verify_password
from minuta.services.events import get_user_room
from minuta.services.logins import Credentials
from minuta.services.records import Fields

blueprint = Blueprint("auth", __name__)
accounts_by_email: dict[str, Account] = {}
accounts_by_token: dict[str, Account] = {}


def create_account(email: str, password: str, **profile: object) -> Account:
    if email in accounts_by_email:
        raise EmailTakenError
    user = User(
        **profile,
        id=uuid4(),
        email=email,
        password_hash=generate_password_hash(password),
        created_at=get_current_time(),
        sync_version=0,
    )
    accounts_by_email[email] = Account(user)
    return accounts_by_email[email]


def get_current_account() -> Account:
    account = accounts_by_token.get(_get_bearer_token())
    if account is None:
        raise UnauthorizedError("invalid_token", "the bearer token is missing or unknown")
    return account


@blueprint.post("/auth/register")
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, CredentialsSchema)
def register_user(fields: Fields) -> Credentials:
    return _save_login(create_account(**fields), token_hex())


@blueprint.post("/auth/login")
@blueprint.arguments(LoginSchema)
@blueprint.response(200, CredentialsSchema)
def start_login(fields: Fields) -> Credentials:
    account = accounts_by_email.get(fields["email"])
    if account is None or not check_password_hash(account.user.password_hash, fields["password"]):
        raise UnauthorizedError("invalid_credentials", "email or password is wrong")
    return _save_login(account, token_hex())


@blueprint.post("/auth/refresh")
@blueprint.response(200, CredentialsSchema)
def refresh_login() -> Credentials:
    return _save_login(get_current_account(), _get_bearer_token())


@blueprint.post("/auth/logout")
@blueprint.response(204)
def end_login() -> None:
    accounts_by_token.pop(_get_bearer_token(), None)


@blueprint.get("/account")
@blueprint.response(200, UserSchema)
def get_account() -> User:
    return get_current_account().user


@blueprint.patch("/account")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserSchema)
def update_account(fields: Fields) -> User:
    return update_profile(get_current_account().build_transaction(), fields)


@blueprint.delete("/account")
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(204)
def delete_account(fields: Fields) -> None:
    account = get_current_account()
    verify_password(account.user, fields["password"], "password")
    del accounts_by_email[account.user.email]
    for token in [token for token, owner in accounts_by_token.items() if owner is account]:
        del accounts_by_token[token]


@socketio.on("connect")
def connect_socket(auth: Any = None) -> None:
    account = accounts_by_token.get((auth or {}).get("token") or _get_bearer_token())
    if account is None:
        raise ConnectionRefusedError("invalid_token")
    join_room(get_user_room(account.user.id))


def _save_login(account: Account, token: str) -> Credentials:
    accounts_by_token[token] = account
    return Credentials(access_token=token, refresh_token=token, user=account.user)


def _get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")
