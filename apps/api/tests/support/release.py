"""Installs the wheel outside the checkout, and runs the commands of compose.yaml from it."""

import os
import shlex
import shutil
import subprocess
import sys
import sysconfig
import venv
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import psycopg
import yaml

from dev.environment import API_DIRECTORY
from dev.processes import kill_process_tree, wait_until

SERVICES = yaml.safe_load((API_DIRECTORY.parents[1] / "compose.yaml").read_text())["services"]


@dataclass(frozen=True)
class Installation:
    directory: Path

    @property
    def python(self):
        return self.directory / "venv/bin/python"

    def run_python(self, arguments, variables):
        return subprocess.run(
            [self.python, *arguments],
            cwd=self.directory,
            env=_build_environment(variables),
            capture_output=True,
            text=True,
            timeout=120,
        )

    @contextmanager
    def run_service(self, service_name, variables):
        with (self.directory / f"{service_name}.log").open("wb") as output:
            process = subprocess.Popen(
                [self.python, *get_service_arguments(service_name)],
                cwd=self.directory,
                env=_build_environment(variables),
                stdout=output,
                stderr=output,
            )
        try:
            yield process
        finally:
            kill_process_tree(process)

    def read_logs(self):
        return "".join(file.read_text() for file in self.directory.glob("*.log"))


@dataclass(frozen=True)
class Deployment:
    installation: Installation
    variables: dict
    sent_messages: list

    @property
    def api_url(self):
        return self.variables["PUBLIC_URL"]

    def wait_for_log_line(self, *fragments):
        def find_line():
            lines = self.installation.read_logs().splitlines()
            return next((line for line in lines if all(text in line for text in fragments)), None)

        return wait_until(find_line)

    @contextmanager
    def reject_writes(self, table_name):
        """Make each write to table_name raise an error in which PostgreSQL quotes the row."""
        with psycopg.connect(self.variables["DATABASE_URL"], autocommit=True) as connection:
            alter_table = f"ALTER TABLE {table_name}"
            connection.execute(f"{alter_table} ADD CONSTRAINT no_rows CHECK (false) NOT VALID")
            try:
                yield
            finally:
                connection.execute(f"{alter_table} DROP CONSTRAINT no_rows")


def install_wheel(directory):
    """Create in directory what the Dockerfile creates, with this environment's dependencies."""
    installation = Installation(directory)
    build_command = ["poetry", "build", "--format=wheel", f"--output={directory}"]
    subprocess.run(build_command, cwd=API_DIRECTORY, check=True)
    [wheel] = directory.glob("*.whl")
    venv.create(directory / "venv", symlinks=True)
    pip_command = [sys.executable, "-m", "pip", f"--python={installation.python}"]
    subprocess.run([*pip_command, "install", "--no-deps", "--no-index", wheel], check=True)
    # Python ignores the .pth files inside this path, one of which points to the checkout.
    [site_packages] = directory.glob("venv/lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    shutil.copytree(API_DIRECTORY / "migrations", directory / "migrations")
    return installation


def get_service_arguments(service_name):
    """Return the command of a compose service as arguments for Python."""
    return ["-m", *shlex.split(SERVICES[service_name]["command"].removeprefix("python -m "))]


def _build_environment(variables):
    # os.environ holds the development settings, so only libpq's variables are passed on.
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return {**libpq_variables, "OMP_NUM_THREADS": "1", "PYTHONUNBUFFERED": "1", **variables}
