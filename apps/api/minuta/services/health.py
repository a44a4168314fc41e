"""Checks the services that the API depends on."""

from http import HTTPStatus

from redis import RedisError
from sqlalchemy import select

from minuta.errors import ApiError
from minuta.extensions import db
from minuta.redis_client import get_redis_client


def check_dependencies() -> None:
    """Raise unless both PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    try:
        get_redis_client().ping()
    except RedisError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "Redis is unreachable"
        ) from error
