from http import HTTPStatus

from flask import Response, g
from flask_smorest import Blueprint

from minuta.config import get_settings
from minuta.errors import ApiError
from minuta.extensions import limiter
from minuta.routes.limits import build_email_key
from minuta.routes.pages import PAGE_OPERATION, load_form, render_notice, render_page
from minuta.schemas.auth import (
    MIN_PASSWORD_LENGTH,
    PasswordResetFormSchema,
    PasswordResetRequestSchema,
)
from minuta.services import password_resets
from minuta.services.password_resets import InvalidResetTokenError
from minuta.services.records import Fields

blueprint = Blueprint("password_reset", __name__, url_prefix="/auth/password-reset")


@blueprint.post("")
@limiter.limit(lambda: get_settings().login_address_rate_limit)
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(204)
def request_reset(fields: Fields) -> None:
    """Send a reset link. The response is the same whether or not email has an account."""
    g.email_key = build_email_key(fields["email"])
    with limiter.limit(get_settings().password_reset_rate_limit, key_func=lambda: g.email_key):
        password_resets.request_reset(fields["email"])


@blueprint.get("/<token>")
@blueprint.doc(**PAGE_OPERATION)
def show_reset_page(token: str) -> Response:
    return _render_reset_page(token)


@blueprint.post("/<token>")
@blueprint.doc(**PAGE_OPERATION)
def submit_reset_page(token: str) -> Response:
    """Set the password and end all logins. The secret token also protects against CSRF."""
    try:
        form = load_form(PasswordResetFormSchema())
    except ApiError as error:
        return _render_reset_page(token, error)
    password_resets.reset_password(token, form["password"])
    return render_notice("reset_done")


@blueprint.errorhandler(InvalidResetTokenError)
def _handle_invalid_token(_error: InvalidResetTokenError) -> Response:
    return render_notice("reset_expired", HTTPStatus.GONE)


def _render_reset_page(token: str, error: ApiError | None = None) -> Response:
    return render_page(
        "password_reset.html",
        error.status if error else HTTPStatus.OK,
        error=error,
        email=password_resets.get_reset_user(token).email,
        min_length=MIN_PASSWORD_LENGTH,
    )
