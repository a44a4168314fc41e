"""Log format and request ids. Logs hold ids and codes, never secrets or users' text."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger("minuta.requests")


def get_request_id() -> str:
    return str(g.get("request_id", "-")) if has_app_context() else "-"


def configure_logging() -> None:
    """Write every log record of this process to standard error with the current request id."""
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT, handlers=[handler])


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = get_request_id()
    return True


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    # The route's pattern is logged because a URL can hold a search query or a reset token.
    logger.info(
        "%s %s status=%d duration_ms=%.1f",
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.request_started_at) * 1000,
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
