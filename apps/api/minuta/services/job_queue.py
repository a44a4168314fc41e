"""Sends Celery tasks by name, because jobs import services and not the reverse."""

import logging
from typing import cast

from celery import Celery
from flask import current_app
from kombu.exceptions import OperationalError

from minuta.logs import get_request_id

logger = logging.getLogger(__name__)


def get_celery() -> Celery:
    return cast(Celery, current_app.extensions["celery"])


def enqueue_job(task_name: str, *arguments: object) -> None:
    """Queue the task task_name, or log a warning when Redis is unreachable.

    A queued message can always be lost. Callers first store the pending work in the database,
    where a periodic job finds it again.
    """
    try:
        get_celery().send_task(
            task_name, arguments, ignore_result=True, headers={"request_id": get_request_id()}
        )
    except OperationalError:
        logger.warning("Redis is unreachable; task_name=%s was not queued", task_name)
