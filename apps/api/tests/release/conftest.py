from contextlib import ExitStack
from secrets import token_hex

import pytest

from dev.databases import create_database, drop_database, replace_database_name
from dev.processes import find_free_port, wait_until
from dev.sandbox import is_api_healthy
from tests.support.accounts import run_smtp_server
from tests.support.http_client import HttpClient
from tests.support.release import SERVICES, Deployment, get_service_arguments, install_wheel
from tests.support.whisper_checkpoint import write_random_checkpoint

WORKER_NAMES = [name for name in SERVICES if name.endswith("-worker")]


@pytest.fixture(scope="module")
def installation(tmp_path_factory):
    return install_wheel(tmp_path_factory.mktemp("release"))


@pytest.fixture(scope="module")
def variables(app, installation):
    """Production settings for an empty database, without SMTP_URL."""
    settings = app.config["SETTINGS"]
    database_url = replace_database_name(settings.database_url, f"minuta_test_{token_hex(6)}")
    address = f"127.0.0.1:{find_free_port()}"
    checkpoint = str(write_random_checkpoint(installation.directory))
    create_database(database_url)
    yield {
        "DATABASE_URL": database_url,
        "REDIS_URL": settings.redis_url,
        # The sandbox deletes every key under its own prefix.
        "REDIS_KEY_PREFIX": f"{settings.redis_key_prefix}:release",
        "SECRET_KEY": token_hex(),
        "MAILBOX_ENCRYPTION_KEY": token_hex(),
        "AUDIO_DIRECTORY": str(installation.directory / "audio"),
        "MODEL_DIRECTORY": str(installation.directory / "models"),
        "PUBLIC_URL": f"http://{address}",
        "GUNICORN_CMD_ARGS": f"--bind {address}",
        "MAIL_FROM": "no-reply@minuta.example",
        "WHISPER_MODEL": checkpoint,
        "VOICE_WHISPER_MODEL": checkpoint,
    }
    drop_database(database_url)


@pytest.fixture(scope="module")
def deployment(installation, variables):
    """Every service of compose.yaml except the model download, PostgreSQL and Redis."""
    with run_smtp_server() as (smtp_port, sent_messages), ExitStack() as stack:
        variables = {**variables, "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}"}
        migration = installation.run_python(get_service_arguments("migrate"), variables)
        assert migration.returncode == 0, migration.stderr
        for service_name in ["api", "scheduler", *WORKER_NAMES]:
            stack.enter_context(installation.run_service(service_name, variables))
        wait_until(lambda: installation.read_logs().count(" ready.") == len(WORKER_NAMES))
        wait_until(lambda: is_api_healthy(variables["PUBLIC_URL"]))
        yield Deployment(installation, variables, sent_messages)


@pytest.fixture
def client(deployment):
    with HttpClient(deployment.api_url) as http_client:
        yield http_client
