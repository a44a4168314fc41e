from http import HTTPStatus

from flask import Flask, Response, request
from flask_cors import CORS

from dev.memory import assistant, auth, meetings, records, search
from dev.memory.store import socketio
from minuta.config import Settings
from minuta.errors import ApiError
from minuta.logs import register_request_logging
from minuta.routes.error_handlers import register_error_handlers
from minuta.routes.json_body import register_json_loader


def create_memory_app(settings: Settings) -> Flask:
    app = Flask(__name__)
    register_request_logging(app)
    register_json_loader()
    register_error_handlers(app)
    CORS(app, origins=settings.allowed_origins, expose_headers=["Date"])
    app.before_request(_refuse_unknown_route)
    app.add_url_rule("/health", "health", lambda: {"status": "ok"})
    for module in (auth, records, meetings, search, assistant):
        app.register_blueprint(module.blueprint)
    # gevent switches between requests only on network I/O, so the store needs no lock.
    # A socket needs an access token, whatever its origin is.
    socketio.init_app(app, async_mode="gevent", cors_allowed_origins="*")
    return app


def _refuse_unknown_route() -> Response | None:
    # A refused CORS preflight would hide the 501 from a browser.
    if request.method == "OPTIONS":
        return Response()
    if request.url_rule is None:
        message = f"the in-memory API does not implement {request.method} {request.path}"
        raise ApiError(HTTPStatus.NOT_IMPLEMENTED, "not_implemented", message)
    return None
