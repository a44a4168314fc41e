"""Serves a sandbox to the app's tests and benchmarks.

Prints the API's URL when it answers, and cleans up when standard input closes or on SIGTERM.
"""

import argparse
import os
import signal
import sys

from dev.sandbox import create_sandbox


def serve_sandbox(port: int | None) -> None:
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_sandbox(DEV_SPEECH=os.environ.get("DEV_SPEECH", "fixed")) as sandbox,
        sandbox.run_worker(),
        sandbox.run_api(port) as api,
    ):
        print(api.url, flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int)
    serve_sandbox(parser.parse_args().port)
