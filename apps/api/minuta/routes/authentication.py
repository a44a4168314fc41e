"""Bearer token authentication. Routes are private unless their blueprint is a plain Blueprint."""

from collections.abc import Mapping
from typing import Any, cast
from uuid import UUID

import flask_jwt_extended
from flask_smorest import Blueprint

from minuta.extensions import jwt
from minuta.models.user import User
from minuta.services.logins import find_login_user


def create_private_blueprint(name: str, url_prefix: str) -> Blueprint:
    """Return a blueprint whose routes check the access token before they read the request."""
    blueprint = Blueprint(name, __name__, url_prefix=url_prefix)
    blueprint.before_request(_require_access_token)
    return blueprint


def get_current_user() -> User:
    return cast(User, flask_jwt_extended.get_current_user())


def get_current_user_id() -> UUID:
    return UUID(flask_jwt_extended.get_jwt_identity())


def get_current_login_id() -> UUID:
    return UUID(flask_jwt_extended.get_jwt()["sid"])


def _require_access_token() -> None:
    flask_jwt_extended.verify_jwt_in_request()


@jwt.user_lookup_loader
def _load_user(_header: Mapping[str, Any], claims: Mapping[str, Any]) -> User | None:
    # Looking the user up through the login makes a sign-out take effect at once.
    return find_login_user(UUID(claims["sid"]))
