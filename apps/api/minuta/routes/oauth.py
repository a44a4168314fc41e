from http import HTTPStatus

from authlib.oauth2 import OAuth2Error
from flask import Response, request
from flask_smorest import Blueprint
from flask_wtf.csrf import generate_csrf, validate_csrf
from werkzeug.exceptions import TooManyRequests
from wtforms import ValidationError

from minuta.errors import ApiError
from minuta.models.user import User
from minuta.routes.limits import limit_password_attempts
from minuta.routes.pages import PAGE_OPERATION, load_form, render_notice, render_page
from minuta.schemas.auth import LoginSchema, OAuthTokenSchema
from minuta.services import accounts
from minuta.services.oauth import create_authorization_server

blueprint = Blueprint("oauth", __name__, url_prefix="/oauth")
server = create_authorization_server()


@blueprint.get("/authorize")
@blueprint.doc(**PAGE_OPERATION)
def show_sign_in_page() -> Response:
    """Start a hosted login (RFC 6749 section 4.1.1, with an S256 challenge of RFC 7636)."""
    server.get_consent_grant()
    return _render_sign_in_page()


@blueprint.post("/authorize")
@blueprint.doc(**PAGE_OPERATION)
def submit_sign_in_page() -> Response:
    """Check the form, and redirect to the client with an authorization code."""
    grant = server.get_consent_grant()
    try:
        user = _authenticate_form()
    except ApiError as error:
        return _render_sign_in_page(error)
    return server.create_authorization_response(grant=grant, grant_user=user)


@blueprint.post("/token")
@blueprint.doc(security=[], responses={"4XX": {"description": "An error of RFC 6749 section 5.2"}})
@blueprint.response(200, OAuthTokenSchema)
def exchange_code() -> Response:
    """Exchange an authorization code for the tokens of a new login (RFC 6749 section 4.1.3)."""
    return server.create_token_response()


@blueprint.errorhandler(OAuth2Error)
def _handle_authorization_error(error: OAuth2Error) -> Response:
    # Authlib sets redirect_uri only after it has matched a registered one.
    if error.redirect_uri:
        return server.handle_error_response(None, error)
    return render_notice("invalid_request", HTTPStatus.BAD_REQUEST)


@blueprint.errorhandler(TooManyRequests)
def _handle_rate_limit(error: TooManyRequests) -> Response:
    return _render_sign_in_page(ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", str(error)))


def _authenticate_form() -> User:
    try:
        validate_csrf(request.form.get("csrf_token"))
    except ValidationError as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "form_expired", str(error)) from error
    form = load_form(LoginSchema())
    with limit_password_attempts(form["email"]):
        return accounts.authenticate_user(form["email"], form["password"])


def _render_sign_in_page(error: ApiError | None = None) -> Response:
    return render_page(
        "sign_in.html",
        error.status if error else HTTPStatus.OK,
        error=error,
        email=request.form.get("email", ""),
        csrf_token=generate_csrf(),
    )
