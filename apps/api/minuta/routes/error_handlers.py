"""Turns every exception into the one error shape: {"error": {"code", "message", "fields"?}}."""

import logging
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import (
    HTTPException,
    InternalServerError,
    RequestEntityTooLarge,
    TooManyRequests,
    UnprocessableEntity,
)

from minuta.errors import ApiError, UnauthorizedError
from minuta.extensions import jwt
from minuta.schemas.errors import build_validation_error

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _build_response)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_large_body)
    app.register_error_handler(TooManyRequests, _handle_rate_limit)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)
    jwt.expired_token_loader(_handle_expired_token)
    jwt.unauthorized_loader(_handle_invalid_token)
    jwt.invalid_token_loader(_handle_invalid_token)
    jwt.user_lookup_error_loader(_handle_invalid_token)


def _build_response(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(error=body)
    response.status_code = error.status
    return response


def _handle_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = _build_response(ApiError(status, status.name.lower(), error.description or ""))
    response.headers.extend(
        (name, value) for name, value in error.get_headers() if name != "Content-Type"
    )
    return response


def _handle_validation_error(error: Any) -> Response:
    # webargs groups marshmallow's messages by location: "json", "query", "form" or "files".
    [messages] = error.data["messages"].values()
    return _build_response(build_validation_error(messages))


def _handle_large_body(_error: RequestEntityTooLarge) -> Response:
    max_bytes = request.max_content_length or 0
    message = f"the request body exceeds the limit of {max_bytes // 2**20} MiB"
    return _build_response(
        ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "payload_too_large", message)
    )


def _handle_rate_limit(error: TooManyRequests) -> Response:
    message = f"the rate limit is {error.description}"
    return _build_response(ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message))


def _handle_database_outage(error: OperationalError) -> Response:
    logger.error("PostgreSQL failed with %s", type(error.orig).__name__)
    return _build_response(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "PostgreSQL is unavailable")
    )


def _handle_unexpected_error(error: Exception) -> Response:
    # Flask's own log line has the path, which can hold a reset token.
    logger.error("%s %s raised an exception", request.method, request.url_rule, exc_info=error)
    return _handle_http_error(InternalServerError())


def _handle_expired_token(*_token: object) -> Response:
    return _build_response(UnauthorizedError("token_expired", "the bearer token has expired"))


def _handle_invalid_token(*_details: object) -> Response:
    return _build_response(
        UnauthorizedError("invalid_token", "the bearer token is missing, invalid or revoked")
    )
