"""Serves the in-memory API on API_HOST and API_PORT."""

import os
from contextlib import suppress

from dev.demo.seed import DEMO_EMAIL, DEMO_PASSWORD
from dev.environment import get_api_address, load_dev_settings
from dev.memory.app import create_memory_app
from dev.memory.auth import create_account
from dev.memory.store import socketio
from minuta.languages import Language
from minuta.logs import configure_logging


def run_memory_api() -> None:
    configure_logging()
    app = create_memory_app(load_dev_settings())
    create_account(
        DEMO_EMAIL, DEMO_PASSWORD, display_name="Demo", locale=Language.EN, time_zone="UTC"
    )
    print(f"In-memory API: http://{get_api_address()}")
    print(f"Empty demo account: {DEMO_EMAIL}, password {DEMO_PASSWORD}", flush=True)
    socketio.run(app, os.environ["API_HOST"], int(os.environ["API_PORT"]))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_memory_api()
