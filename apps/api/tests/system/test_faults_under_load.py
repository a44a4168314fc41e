"""Kills the API, the worker, Redis and PostgreSQL in turn while several accounts write."""

from collections import Counter

import pytest

from dev.processes import wait_until
from tests.support.api_client import create_signed_in_client
from tests.support.fault_deployment import run_deployment
from tests.support.fault_load import (
    Load,
    confirm_task_draft,
    create_task,
    send_email,
    upload_recording,
)
from tests.support.mail import connect_mailbox

pytestmark = [pytest.mark.system, pytest.mark.usefixtures("load")]

ACCOUNT_COUNT = 3
STEPS_PER_RECORDING = 3


def wait_for_new_id(list_ids):
    previous_ids = list_ids()
    wait_until(lambda: list_ids() - previous_ids)


def list_records(clients, record_type):
    return [record for client in clients for record in client.list_synced_records(record_type)]


def count_sent_subjects(mailboxes):
    return Counter(
        message["Subject"] for mailbox in mailboxes for message in mailbox.list_sent_messages()
    )


@pytest.fixture(scope="module")
def deployment():
    with run_deployment() as running_deployment:
        yield running_deployment


@pytest.fixture(scope="module")
def clients(deployment):
    return [create_signed_in_client(deployment.app) for _ in range(ACCOUNT_COUNT)]


@pytest.fixture(scope="module")
def mailboxes(clients, mail_servers):
    return [connect_mailbox(client, mail_servers) for client in clients]


@pytest.fixture(scope="module")
def load(deployment, mailboxes):
    """A load that ran through every kill, after the deployment has recovered."""
    load = Load(deployment.api_url, [mailbox.client for mailbox in mailboxes])
    # Each component is killed just after a send or a job has begun.
    faults = [
        (deployment.api, deployment.list_sending_draft_ids),
        (deployment.worker, deployment.list_running_job_ids),
        (deployment.redis, deployment.list_running_job_ids),
        (deployment.postgresql, deployment.list_sending_draft_ids),
    ]
    with load.run_writers():
        load.wait_for_progress()
        for component, list_active_ids in faults:
            wait_for_new_id(list_active_ids)
            component.restart_process()
            load.wait_for_progress()
    deployment.expire_interrupted_work()
    deployment.wait_for_all_jobs()
    return load


@pytest.fixture(scope="module")
def meetings(deployment, clients, load):
    """The meetings after one Retry of each that failed."""
    for client in clients:
        for meeting in client.list_synced_records("meeting"):
            if meeting["status"] == "failed":
                client.post(f"/meetings/{meeting['id']}/retry", json={})
    deployment.wait_for_all_jobs()
    return list_records(clients, "meeting")


def test_every_accepted_recording_is_ready_after_at_most_one_retry(load, meetings):
    statuses = {meeting["id"]: meeting["status"] for meeting in meetings}

    assert statuses == dict.fromkeys(load.list_results(upload_recording), "ready")


def test_no_next_step_is_doubled(clients, meetings):
    step_counts = Counter(step["meetingId"] for step in list_records(clients, "next_step"))

    assert step_counts == {meeting["id"]: STEPS_PER_RECORDING for meeting in meetings}


def test_stored_tasks_are_exactly_the_acknowledged_ones(clients, load):
    task_ids = [task["id"] for task in list_records(clients, "task")]

    assert sorted(task_ids) == sorted(load.list_results(create_task, confirm_task_draft))


def test_no_email_is_doubled(mailboxes):
    assert set(count_sent_subjects(mailboxes).values()) == {1}


def test_every_unsent_email_is_reported_as_failed(clients, mailboxes, load):
    drafts = list_records(clients, "assistant_draft")
    failed_drafts = [draft for draft in drafts if draft["state"] == "failed"]

    unsent_subjects = set(load.list_results(send_email)) - set(count_sent_subjects(mailboxes))

    assert unsent_subjects <= {draft["payload"]["subject"] for draft in failed_drafts}
