"""Runs the scheduler and every worker for development, until one of them exits."""

import signal
import subprocess
import sys
from contextlib import ExitStack, suppress
from math import inf

from dev.environment import DATA_DIRECTORY, load_dev_settings
from dev.processes import run_module, wait_until
from dev.speech.engine import describe_stand_ins, is_speech_fixed
from minuta.config import Settings

CELERY_COMMAND = ["celery", "--app=dev.wsgi:celery", "--quiet"]


def build_worker_command(queue_names: list[str], concurrency: int) -> list[str]:
    return [
        *CELERY_COMMAND,
        "worker",
        "--pool=threads",
        f"--queues={','.join(queue_names)}",
        f"--concurrency={concurrency}",
        f"--hostname={queue_names[0]}@%h",
    ]


def run_workers() -> int:
    """Return the exit status of the first process that ends."""
    settings = load_dev_settings()
    DATA_DIRECTORY.mkdir(exist_ok=True)
    general_commands = [
        [*CELERY_COMMAND, "beat", f"--schedule={DATA_DIRECTORY / 'schedule'}"],
        # A bot holds a thread for its whole call, so there are more threads than one user's bots.
        build_worker_command(["bots", "mail", "maintenance"], settings.max_bots_per_user + 4),
    ]
    speech_commands = [build_worker_command(["meetings"], 1), build_worker_command(["voice"], 1)]

    with ExitStack() as stack:
        processes = [stack.enter_context(run_module(command)) for command in general_commands]
        if not is_speech_fixed():
            _prepare_models(settings)
        processes += [stack.enter_context(run_module(command)) for command in speech_commands]
        return wait_until(lambda: _find_ended_process(processes), inf).returncode


def _prepare_models(settings: Settings) -> None:
    if describe_stand_ins(settings):
        with run_module(["minuta.download_models"]) as download:
            download.wait()
    if stand_ins := describe_stand_ins(settings):
        print(f"Speech models are missing: {'; '.join(stand_ins)}.", flush=True)


def _find_ended_process(processes: list[subprocess.Popen[bytes]]) -> subprocess.Popen[bytes] | None:
    return next((process for process in processes if process.poll() is not None), None)


if __name__ == "__main__":
    # SystemExit unwinds run_workers, which then stops its processes.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with suppress(KeyboardInterrupt):
        sys.exit(run_workers())
