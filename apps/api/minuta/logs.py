"""Log format and request ids. Logs hold ids and codes, never secrets or users' text."""

import logging
import time
import traceback
from typing import Any
from uuid import uuid4

from celery import current_task
from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger("minuta.requests")


def get_request_id() -> str:
    """Return the id of the current request. A job has that of the request that queued it."""
    if has_request_context():
        return str(g.get("request_id", "-"))
    if current_task:
        return str(current_task.request.get("request_id") or current_task.request.id)
    return "-"


def configure_logging() -> None:
    """Write every log record of this process to standard error with the current request id."""
    # Unlike a formatter, a factory also covers the handlers of gunicorn, Celery and Socket.IO.
    logging.setLogRecordFactory(_create_log_record)
    logging.getLogger("celery.app.trace").addFilter(_redact_job_failure)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def format_redacted_traceback(error: BaseException) -> str:
    """Return the types and stack frames of error and its causes, outermost first.

    Messages are left out because they quote values: PostgreSQL's quotes the whole failing row.
    """
    errors = [error]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return "\nCaused by ".join(map(_format_error, errors))


def _format_error(error: BaseException) -> str:
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, OSError) and isinstance(error.errno, int):
        heading += f" errno={error.errno}"
    return "".join([heading, "\n", *traceback.format_tb(error.__traceback__)]).rstrip()


def _create_log_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    record.request_id = get_request_id()
    if record.exc_info and (error := record.exc_info[1]):
        # A formatter prints exc_text in place of its own traceback.
        record.exc_text = format_redacted_traceback(error)
    return record


def _redact_job_failure(record: logging.LogRecord) -> bool:
    """Replace the repr of the exception in Celery's failure message with its type."""
    if isinstance(record.args, dict) and "exc" in record.args:
        record.args = {**record.args, "exc": str(record.args["exc"]).partition("(")[0]}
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
