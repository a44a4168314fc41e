"""Runs the API on the same server as production. Arguments are passed on to gunicorn."""

import os
import sys

from dev.environment import get_api_address, load_dev_settings


def run_api(gunicorn_arguments: list[str]) -> None:
    load_dev_settings()
    command = [sys.executable, "-m", "gunicorn", "--worker-class=gevent", "--graceful-timeout=1"]
    options = [
        f"--bind={get_api_address()}",
        "--no-control-socket",
        # Longer than clients keep an idle connection, so that none reuses a closed one.
        "--keep-alive=600",
        "--worker-connections=10000",
        *gunicorn_arguments,
    ]
    os.execv(sys.executable, [*command, *options, "dev.wsgi:app"])


if __name__ == "__main__":
    run_api(sys.argv[1:])
