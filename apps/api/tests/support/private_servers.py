"""PostgreSQL and Redis instances that a test starts on loopback, and can therefore kill."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import find_free_port, kill_process_tree, wait_until

# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else None


class PrivatePostgresql:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        self._port = find_free_port()
        self._process_options = {"user": POSTGRESQL_USER, "cwd": data_directory}
        self.url = f"postgresql://minuta@127.0.0.1:{self._port}/postgres"

    def initialize_data(self):
        if POSTGRESQL_USER:
            shutil.chown(self._data_directory, POSTGRESQL_USER)
        options = ["--username=minuta", "--auth=trust", "--locale=C", "--no-sync"]
        command = [_find_postgresql_program("initdb"), *options, self._data_directory]
        subprocess.run(command, check=True, stdout=subprocess.DEVNULL, **self._process_options)

    def run_server(self):
        command = [
            _find_postgresql_program("postgres"),
            f"-D{self._data_directory}",
            f"--port={self._port}",
            "--listen_addresses=127.0.0.1",
            "--unix_socket_directories=",
            # SIGKILL would leave the default kind of segment in /dev/shm.
            "--dynamic_shared_memory_type=mmap",
            # SIGKILL loses nothing that was written to the operating system's cache.
            "--fsync=off",
        ]
        probe_command = [_find_postgresql_program("pg_isready"), f"--dbname={self.url}"]
        return _run_server(command, probe_command, **self._process_options)


class PrivateRedis:
    """Persists nothing, so a restart loses every queued message."""

    def __init__(self, working_directory):
        self._working_directory = working_directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    def run_server(self):
        options = ["--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        probe_command = ["redis-cli", "-u", self.url, "ping"]
        return _run_server(["redis-server", *options], probe_command, cwd=self._working_directory)


@contextmanager
def create_private_servers():
    """Yield a PrivatePostgresql and a PrivateRedis, neither of which is running yet."""
    with TemporaryDirectory() as postgresql_directory, TemporaryDirectory() as redis_directory:
        postgresql = PrivatePostgresql(postgresql_directory)
        postgresql.initialize_data()
        yield postgresql, PrivateRedis(redis_directory)


@contextmanager
def _run_server(command, probe_command, **process_options):
    process = subprocess.Popen(command, stdin=subprocess.DEVNULL, **process_options)

    def is_ready():
        assert process.poll() is None, f"{command[0]} exited with status={process.returncode}"
        return subprocess.run(probe_command, capture_output=True).returncode == 0

    try:
        wait_until(is_ready)
        yield process
    finally:
        kill_process_tree(process)


def _find_postgresql_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)
