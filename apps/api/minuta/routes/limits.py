"""Request size limits and rate limits."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from hashlib import sha256
from http import HTTPStatus
from typing import ParamSpec, TypeVar

from flask import Response, g, request

from minuta.config import get_settings
from minuta.extensions import limiter
from minuta.routes.authentication import get_current_user_id

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def limit_body_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Replace the 1 MiB default. Apply it above the decorators that parse the request."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate_view


@contextmanager
def limit_password_attempts(email: str) -> Iterator[None]:
    """Raise 429 after too many refused passwords for email, or from the client's address."""
    settings = get_settings()
    # The limiter shares key_func between concurrent requests, so it must not capture email.
    g.email_key = build_email_key(email)
    with (
        limiter.shared_limit(
            settings.login_rate_limit,
            scope="password_by_email",
            key_func=lambda: g.email_key,
            deduct_when=_is_password_refusal,
        ),
        limiter.shared_limit(
            settings.login_address_rate_limit,
            scope="password_by_address",
            deduct_when=_is_password_refusal,
        ),
        # Refusals count only after their response, so this limit bounds simultaneous attempts.
        limiter.shared_limit(
            settings.login_attempt_rate_limit,
            scope="attempts_by_email",
            key_func=lambda: g.email_key,
        ),
    ):
        yield


def get_user_key() -> str:
    return str(get_current_user_id())


def build_email_key(email: str) -> str:
    """Return a digest of email, so that Redis and the limiter's log hold no address."""
    return sha256(email.encode()).hexdigest()


def _is_password_refusal(response: Response) -> bool:
    return response.status_code in {HTTPStatus.UNAUTHORIZED, HTTPStatus.UNPROCESSABLE_ENTITY}
