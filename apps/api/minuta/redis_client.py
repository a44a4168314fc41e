"""The application's Redis connection."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast

from flask import current_app
from redis import Redis, RedisError

# A request never waits longer than this for an unreachable Redis.
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

logger = logging.getLogger(__name__)


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, **REDIS_TIMEOUTS)


def get_redis_client() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


@contextmanager
def suppress_redis_outage(message_name: str) -> Iterator[None]:
    """Log a warning and leave the block when Redis does not accept the message message_name."""
    try:
        yield
    except RedisError:
        logger.warning("Redis is unreachable; message_name=%s was not published", message_name)
