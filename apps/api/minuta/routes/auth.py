from flask_jwt_extended import get_jwt, jwt_required
from flask_smorest import Blueprint

from minuta.config import get_settings
from minuta.extensions import limiter
from minuta.routes.authentication import get_current_login_id, get_current_user
from minuta.routes.limits import limit_password_attempts
from minuta.schemas.auth import CredentialsSchema, LoginSchema, RegistrationSchema
from minuta.services import accounts, logins
from minuta.services.logins import Credentials
from minuta.services.records import Fields

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/register")
@limiter.limit(lambda: get_settings().register_rate_limit)
@blueprint.doc(security=[])
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, CredentialsSchema)
def register_user(fields: Fields) -> Credentials:
    return logins.start_login(accounts.register_user(fields))


@blueprint.post("/login")
@blueprint.doc(security=[])
@blueprint.arguments(LoginSchema)
@blueprint.response(200, CredentialsSchema)
def start_login(fields: Fields) -> Credentials:
    with limit_password_attempts(fields["email"]):
        user = accounts.authenticate_user(fields["email"], fields["password"])
    return logins.start_login(user)


@blueprint.post("/refresh")
@jwt_required(refresh=True)
@blueprint.response(200, CredentialsSchema)
def refresh_login() -> Credentials:
    """Exchange the refresh token, sent as the bearer token, for new tokens."""
    generation = get_jwt()["generation"]
    return logins.refresh_login(get_current_user(), get_current_login_id(), generation)


@blueprint.post("/logout")
@jwt_required(refresh=True)
@blueprint.response(204)
def end_login() -> None:
    """End the login of the refresh token, sent as the bearer token."""
    logins.end_login(get_current_login_id())


@blueprint.cli.command("end-logins")
def end_all_logins() -> None:
    """Sign every client out. Run this after restoring a backup."""
    logins.end_all_logins()
