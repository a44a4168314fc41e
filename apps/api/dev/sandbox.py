"""A disposable deployment for tests and benchmarks.

It has its own database, Redis key prefix and audio directory on the developer's servers.
"""

import os
import subprocess
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory
from unittest.mock import patch

import requests
from flask import Flask
from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.databases import (
    create_database,
    drop_database,
    exit_unless_servers_answer,
    replace_database_name,
)
from dev.environment import API_DIRECTORY, load_dev_settings
from dev.processes import find_free_port, run_module, wait_until
from minuta.jobs.celery import QUEUE_NAMES
from minuta.redis_client import create_redis_client

# Every client of a sandbox has the loopback address.
HIGH_RATE_LIMIT = "100000 per minute"


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]


@dataclass(frozen=True)
class Sandbox:
    app: Flask
    variables: Mapping[str, str]
    # The output of every process that this sandbox runs.
    log_file: Path

    @contextmanager
    def run_api(self, port: int | None = None, **variables: str) -> Iterator[ApiProcess]:
        """Run gunicorn on loopback, and wait until it answers."""
        port = port or find_free_port()
        url = f"http://127.0.0.1:{port}"
        address = {"API_HOST": "127.0.0.1", "API_PORT": str(port), "PUBLIC_URL": url}
        with self._run_module(["dev.api"], address | variables) as process:
            wait_until(lambda: process.poll() is not None or is_api_healthy(url))
            if process.returncode is not None:
                raise RuntimeError(f"the API exited at startup:\n{self.log_file.read_text()}")
            yield ApiProcess(url, process)

    @contextmanager
    def run_worker(
        self, *queue_names: str, concurrency: int = 4, **variables: str
    ) -> Iterator[subprocess.Popen[bytes]]:
        """Run a Celery worker on queue_names, or on every queue when none is given."""
        command = ["celery", "--app=dev.wsgi:celery", "worker", "--pool=threads"]
        options = [
            f"--queues={','.join(queue_names or QUEUE_NAMES)}",
            f"--concurrency={concurrency}",
            f"--hostname={token_hex(4)}",
            "--without-mingle",
            "--without-gossip",
        ]
        with self._run_module([*command, *options], variables) as process:
            yield process

    @contextmanager
    def _run_module(
        self, arguments: list[str], variables: Mapping[str, str]
    ) -> Iterator[subprocess.Popen[bytes]]:
        with (
            self.log_file.open("ab") as output,
            run_module(arguments, {**self.variables, **variables}, output) as process,
        ):
            yield process


@contextmanager
def create_sandbox(**overrides: str) -> Iterator[Sandbox]:
    """Create a migrated sandbox. overrides are environment variables for all of its processes."""
    with patch.dict(os.environ, overrides):
        settings = load_dev_settings()
    exit_unless_servers_answer(settings)
    name = f"minuta_test_{token_hex(6)}"
    database_url = replace_database_name(settings.database_url, name)
    create_database(database_url)
    try:
        with TemporaryDirectory(prefix=name) as directory:
            variables = {
                "AUDIO_DIRECTORY": f"{directory}/audio",
                "DEV_SPEECH": "fixed",
                "REGISTER_RATE_LIMIT": HIGH_RATE_LIMIT,
                "LOGIN_ADDRESS_RATE_LIMIT": HIGH_RATE_LIMIT,
                **overrides,
                "DATABASE_URL": database_url,
                "REDIS_KEY_PREFIX": name,
            }
            yield Sandbox(_create_migrated_app(variables), variables, Path(directory, "output.log"))
    finally:
        drop_database(database_url)
        _delete_redis_keys(settings.redis_url, name)


def is_api_healthy(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/health", timeout=5).ok
    except requests.RequestException:
        return False


def _create_migrated_app(variables: Mapping[str, str]) -> Flask:
    with patch.dict(os.environ, variables):
        app = create_dev_app()
    with app.app_context():
        upgrade(str(API_DIRECTORY / "migrations"))
    return app


def _delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with create_redis_client(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=1000):
            redis.delete(key)
