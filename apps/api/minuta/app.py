"""The application factory."""

import gc
from typing import Any

from flask import Flask, Response
from flask_cors import CORS
from flask_smorest import Api
from sqlalchemy import URL, make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from minuta.adapters import Adapters
from minuta.config import Settings
from minuta.extensions import db, jwt, limiter, migrate
from minuta.jobs.celery import create_celery
from minuta.logs import register_request_logging
from minuta.redis_client import REDIS_TIMEOUTS, create_redis_client
from minuta.routes import BLUEPRINTS
from minuta.routes.error_handlers import register_error_handlers
from minuta.routes.json_body import register_json_loader
from minuta.routes.sockets import register_sockets
from minuta.schemas.base import get_component_name
from minuta.schemas.drafts import document_draft_payloads
from minuta.schemas.errors import ErrorResponseSchema
from minuta.schemas.sync import RECORD_SCHEMAS

MAX_JSON_BYTES = 1024 * 1024
# At the default of 700, garbage collection takes a third of the time of a full feed page.
GC_ALLOCATION_THRESHOLD = 50_000


class MinutaApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorResponseSchema


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = Flask("minuta")
    app.config.from_mapping(_build_flask_config(settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    register_request_logging(app)
    app.after_request(_forbid_caching)

    db.init_app(app)
    migrate.init_app(app, db, render_as_batch=False)
    jwt.init_app(app)
    limiter.init_app(app)
    CORS(app, origins=settings.allowed_origins, expose_headers=["Date", "Retry-After"], max_age=600)
    app.extensions["adapters"] = adapters
    app.extensions["redis"] = create_redis_client(settings.redis_url)
    app.extensions["celery"] = create_celery(app, settings)

    app.extensions["api"] = _create_api(app)
    register_json_loader()
    register_error_handlers(app)
    register_sockets(app, settings)
    return app


def build_database_url(database_url: str) -> URL:
    """Return database_url with the psycopg driver, whichever PostgreSQL scheme it has."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _forbid_caching(response: Response) -> Response:
    # Otherwise iOS's URLCache writes tokens and records to disk unencrypted.
    response.cache_control.no_store = True
    return response


def _create_api(app: Flask) -> MinutaApi:
    api = MinutaApi(app)
    # Some record types appear only in the change feed, so no route would document them.
    for schema in RECORD_SCHEMAS.values():
        api.spec.components.schema(get_component_name(schema), schema=schema)
    document_draft_payloads(api.spec)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    return api


def _build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key,
        # The only cookie holds the CSRF token of the hosted pages.
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SESSION_COOKIE_SECURE": settings.public_url.startswith("https://"),
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": build_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": 10,
            # Bound parameters are users' text, and database errors are logged.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            **REDIS_TIMEOUTS,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_HEADERS_ENABLED": True,
        # Tokens travel in headers. The random CSRF claim is for cookies, and would make each
        # encoding of a refresh token different.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "API_TITLE": "Minuta API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "API_SPEC_OPTIONS": {
            "security": [{"bearer": []}],
            "components": {"securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}}},
        },
    }
