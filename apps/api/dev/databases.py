"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import sys

import psycopg
from psycopg.sql import SQL, Identifier
from redis import RedisError
from sqlalchemy import make_url

from minuta.config import Settings
from minuta.redis_client import create_redis_client


def exit_unless_servers_answer(settings: Settings) -> None:
    """Exit with one line that names the variable of an unreachable server."""
    try:
        _connect_to_server(settings.database_url).close()
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot reach PostgreSQL. Start it or set DATABASE_URL: {_get_first_line(error)}")
    try:
        create_redis_client(settings.redis_url).ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis. Start it or set REDIS_URL: {_get_first_line(error)}")


def create_database(database_url: str) -> None:
    """Create the database of database_url unless it exists."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


def _get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]
