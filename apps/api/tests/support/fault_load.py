"""Accounts that write continuously, and repeat each request until the API acknowledges it."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

from urllib3 import Retry

from dev.processes import wait_until
from tests.support.assistant import confirm_draft, create_drafts
from tests.support.audio import Upload
from tests.support.remote_client import create_remote_client

# Only a connection error or a 503 is repeated, so a 500 fails the test.
RETRY_POLICY = Retry(
    total=1000,
    allowed_methods=None,
    status_forcelist=[503],
    backoff_factor=0.1,
    backoff_max=0.2,
    respect_retry_after_header=False,
)
FIRST_CHUNK_BYTES = 4096


def create_task(client):
    return _create_record(client, "/tasks", title="Call Rui")["id"]


def confirm_task_draft(client):
    [draft] = create_drafts(client, "create a task to call Rui", requestId=str(uuid4()))
    return _read_response(confirm_draft(client, draft))["resultId"]


def send_email(client):
    """Return the subject, which is unique."""
    fields = {"to": ["rui@cedar.example"], "subject": uuid4().hex, "body": "It is ready."}
    draft = _create_record(client, "/assistant/drafts/email", **fields)
    return _read_response(confirm_draft(client, draft))["payload"]["subject"]


def upload_recording(client):
    meeting = _create_record(client, "/meetings", title="Call", startsAt="2027-01-11T10:00:00Z")
    upload = Upload(client, meeting)
    _read_response(upload.send_chunk(end=FIRST_CHUNK_BYTES))
    progress = _read_response(upload.send_chunk(start=FIRST_CHUNK_BYTES))
    assert progress["isComplete"], progress
    return progress["meetingId"]


INTERVAL_SECONDS_BY_OPERATION = {
    create_task: 0.2,
    confirm_task_draft: 0.5,
    send_email: 0.5,
    upload_recording: 3,
}


class Writer:
    """Repeats one operation for one account, and collects its acknowledged results."""

    def __init__(self, client, operation):
        self.client = client
        self.operation = operation
        self.results = []

    def repeat_operation(self, stop_event):
        while not stop_event.is_set():
            self.results.append(self.operation(self.client))
            stop_event.wait(INTERVAL_SECONDS_BY_OPERATION[self.operation])


class Load:
    def __init__(self, api_url, clients):
        self._futures = []
        self._writers = [
            Writer(create_remote_client(client, api_url, RETRY_POLICY), operation)
            for client in clients
            for operation in INTERVAL_SECONDS_BY_OPERATION
        ]

    @contextmanager
    def run_writers(self):
        stop_event = Event()
        with ThreadPoolExecutor(len(self._writers)) as executor:
            self._futures = [
                executor.submit(writer.repeat_operation, stop_event) for writer in self._writers
            ]
            try:
                yield
            finally:
                stop_event.set()
        self._raise_writer_error()

    def wait_for_progress(self):
        """Wait until every writer has one more acknowledged result."""
        previous_counts = {writer: len(writer.results) for writer in self._writers}

        def has_progressed():
            self._raise_writer_error()
            return all(len(writer.results) > count for writer, count in previous_counts.items())

        wait_until(has_progressed)

    def list_results(self, *operations):
        writers = [writer for writer in self._writers if writer.operation in operations]
        return [result for writer in writers for result in writer.results]

    def _raise_writer_error(self):
        for future in self._futures:
            if future.done():
                future.result()


def _create_record(client, path, **fields):
    return _read_response(client.post(path, json={"id": str(uuid4()), **fields}))


def _read_response(response):
    assert response.status_code in {200, 201}, response.text
    return response.json
