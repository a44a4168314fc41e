"""The application's Redis connection."""

from typing import cast

from flask import current_app
from redis import Redis

# A request never waits longer than this for an unreachable Redis.
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, **REDIS_TIMEOUTS)


def get_redis_client() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
