"""The authorization server of the hosted login: authorization code grant with PKCE."""

from datetime import timedelta
from typing import Any

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, ClientMixin, OAuth2Request
from authlib.oauth2.rfc7636 import CodeChallenge

from minuta.config import get_settings
from minuta.extensions import db
from minuta.models.single_use_token import AuthorizationCode
from minuta.models.user import User
from minuta.services.logins import ACCESS_TOKEN_LIFETIME, start_login
from minuta.services.single_use_tokens import redeem_token, save_token

CLIENT_ID = "minuta-app"
CODE_LIFETIME = timedelta(minutes=2)


class AppClient(ClientMixin):
    """The only client. It is public, so PKCE and the redirect URI replace a client secret."""

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in get_settings().oauth_redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


class S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012


class CodeGrant(AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        authorization_code = AuthorizationCode(
            user_id=request.user.id,
            redirect_uri=request.payload.redirect_uri,
            code_challenge=request.payload.data["code_challenge"],
            code_challenge_method=request.payload.data["code_challenge_method"],
        )
        save_token(authorization_code, code, CODE_LIFETIME)

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        return redeem_token(AuthorizationCode, code)

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        """Do nothing: redeem_token deleted the row, in the transaction that started the login."""

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User | None:
        return db.session.get(User, authorization_code.user_id)


def create_authorization_server() -> AuthorizationServer[AppClient, User]:
    # Tokens are not stored: they derive from the Login row that _issue_tokens creates.
    server: AuthorizationServer[AppClient, User] = AuthorizationServer(
        query_client=_find_client, save_token=lambda _token, _request: None
    )
    # Only the operator registers redirect URIs, so an error can go there before the sign-in.
    server.defer_anonymous_errors = False
    server.register_grant(CodeGrant, [S256CodeChallenge()])
    server.register_token_generator("default", _issue_tokens)
    return server


def _find_client(client_id: str) -> AppClient | None:
    return AppClient() if client_id == CLIENT_ID else None


def _issue_tokens(user: User, **_grant_details: object) -> dict[str, Any]:
    credentials = start_login(user)
    return {
        "access_token": credentials.access_token,
        "refresh_token": credentials.refresh_token,
        "token_type": "Bearer",
        "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    }
