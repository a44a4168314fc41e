"""Starts and stops the child processes of the development and test servers."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from typing import IO, TypeVar

import psutil

from dev.environment import API_DIRECTORY

ResultT = TypeVar("ResultT")


@contextmanager
def run_module(
    arguments: Sequence[str],
    variables: Mapping[str, str] | None = None,
    output: IO[bytes] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run python -m with arguments, and kill it and its descendants when the block ends."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=API_DIRECTORY,
        env={**os.environ, **(variables or {})},
        stdin=subprocess.DEVNULL,
        stdout=output,
        stderr=output,
    )
    try:
        yield process
    finally:
        kill_process_tree(process)


def kill_process_tree(process: subprocess.Popen[bytes]) -> None:
    """Send SIGKILL to process and its descendants, and wait until they release their ports."""
    if process.poll() is not None:
        return
    root = psutil.Process(process.pid)
    # A suspended process starts no child after its descendants were listed.
    root.suspend()
    descendants = root.children(recursive=True)
    process.kill()
    for descendant in descendants:
        with suppress(psutil.NoSuchProcess):
            descendant.kill()
    process.wait()
    wait_until(lambda: all(map(_has_exited, descendants)))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(
    get_result: Callable[[], ResultT | None],
    timeout_seconds: float = 120,
    poll_interval_seconds: float = 0.05,
) -> ResultT:
    """Call get_result until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition was not met in timeout_seconds={timeout_seconds}")
        time.sleep(poll_interval_seconds)
    return result


def _has_exited(process: psutil.Process) -> bool:
    try:
        # In a container without an init process, an orphan remains a zombie.
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True
