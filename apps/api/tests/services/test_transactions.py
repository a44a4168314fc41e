from contextlib import suppress

from minuta.services.tasks import create_task
from minuta.services.transactions import begin_write


def raise_connection_error():
    raise ConnectionError


def test_exception_rolls_back_the_write(app, client):
    with app.app_context(), suppress(ConnectionError), begin_write(client.user_id) as transaction:
        create_task(transaction, {"title": "Call"})
        raise_connection_error()

    assert client.list_changes() == []


def test_failing_commit_callback_does_not_fail_the_write(app, client):
    with app.app_context(), begin_write(client.user_id) as transaction:
        create_task(transaction, {"title": "Call"})
        transaction.run_after_commit(raise_connection_error)

    assert len(client.list_synced_records("task")) == 1
