"""A deployment whose API, worker, Redis and PostgreSQL can each be killed and restarted."""

import signal
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from unittest.mock import patch

import time_machine
from flask import Flask
from sqlalchemy import select

from dev.processes import find_free_port, wait_until
from dev.sandbox import HIGH_RATE_LIMIT, create_sandbox
from minuta.clock import get_current_time
from minuta.extensions import db, limiter, socketio
from minuta.models.assistant_draft import AssistantDraft, DraftState
from minuta.models.processing import ProcessingJob, ProcessingState
from minuta.services.drafts import SENDING_TIMEOUT, expire_drafts
from minuta.services.processing_jobs import requeue_jobs
from tests.support.private_servers import create_private_servers


class Component:
    """run_process returns a context manager that sends SIGKILL when it exits."""

    def __init__(self, run_process):
        self._run_process = run_process
        self._stack = ExitStack()

    def __enter__(self):
        self._start_process()
        return self

    def __exit__(self, *_exception):
        self._stack.close()

    def restart_process(self):
        """Send SIGKILL, and start a new process."""
        self._stack.close()
        self._start_process()

    @contextmanager
    def kill_process(self):
        """Send SIGKILL, and start a new process when the block ends."""
        self._stack.close()
        try:
            yield
        finally:
            self._start_process()

    @contextmanager
    def suspend_process(self):
        """Make the process accept connections without answering, until the block ends."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)

    def stop_gracefully(self):
        self.process.send_signal(signal.SIGINT)
        self.process.wait()

    def _start_process(self):
        self.process = self._stack.enter_context(self._run_process())


@dataclass(frozen=True)
class Deployment:
    app: Flask
    api_url: str
    api: Component
    worker: Component
    redis: Component
    postgresql: Component

    def list_running_job_ids(self):
        return self._list_ids(ProcessingJob, state=ProcessingState.RUNNING)

    def list_sending_draft_ids(self):
        return self._list_ids(AssistantDraft, state=DraftState.SENDING)

    def expire_interrupted_work(self):
        """Run the scheduler's recovery tasks as if every lease and send had timed out."""
        with time_machine.travel(get_current_time() + SENDING_TIMEOUT), self.app.app_context():
            requeue_jobs()
            expire_drafts()

    def wait_for_all_jobs(self):
        """Replace lost messages, as the scheduler does, until no job remains."""

        def is_queue_empty():
            assert self.worker.process.poll() is None, "the worker exited"
            with self.app.app_context():
                requeue_jobs()
            return not self._list_ids(ProcessingJob)

        wait_until(is_queue_empty, poll_interval_seconds=1)

    def _list_ids(self, model, **conditions):
        with self.app.app_context():
            return set(db.session.scalars(select(model.id).filter_by(**conditions)))


@contextmanager
def run_deployment():
    api_port = find_free_port()
    with (
        # Creating an application rebinds these extensions, which other tests' application uses.
        patch.dict(vars(socketio)),
        patch.dict(vars(limiter)),
        create_private_servers() as (private_postgresql, private_redis),
        Component(private_postgresql.run_server) as postgresql,
        Component(private_redis.run_server) as redis,
    ):
        with (
            create_sandbox(
                DATABASE_URL=private_postgresql.url,
                REDIS_URL=private_redis.url,
                ASSISTANT_RATE_LIMIT=HIGH_RATE_LIMIT,
            ) as sandbox,
            Component(partial(sandbox.run_worker, "meetings", concurrency=2)) as worker,
            Component(partial(sandbox.run_api, api_port)) as api,
        ):
            api_url = f"http://127.0.0.1:{api_port}"
            yield Deployment(sandbox.app, api_url, api, worker, redis, postgresql)
        # After a final SIGKILL, its System V shared memory segment would remain.
        postgresql.stop_gracefully()
