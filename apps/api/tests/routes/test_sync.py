from concurrent.futures import ThreadPoolExecutor

from tests.support.api_client import build_bearer_header


def test_feed_lists_only_changes_after_the_cursor(client):
    client.create_task()
    cursor = client.get_cursor()

    client.create_project()

    assert [change["type"] for change in client.list_changes(cursor)] == ["project", "activity"]


def test_feed_holds_only_the_latest_state_of_a_record(client):
    task = client.create_task()

    updated_task = client.patch(f"/tasks/{task['id']}", json={"title": "Sign"}).json

    assert client.list_synced_records("task") == [updated_task]


def test_feed_lists_a_deletion_with_a_null_record(client):
    task = client.create_task()
    cursor = client.get_cursor()

    client.delete(f"/tasks/{task['id']}")

    expected_change = {"type": "task", "id": task["id"], "version": cursor + 1, "record": None}
    assert client.list_changes(cursor)[0] == expected_change


def test_feed_delivers_a_transaction_that_is_larger_than_a_page(client):
    project = client.create_project()
    task_ids = {client.create_task(projectId=project["id"])["id"] for _ in range(5)}
    page = {"cursor": client.get_cursor(), "hasMore": True}
    client.delete(f"/projects/{project['id']}")

    received_ids = set()
    while page["hasMore"]:
        page = client.get("/sync", query_string={"cursor": page["cursor"], "limit": 2}).json
        received_ids |= {change["id"] for change in page["changes"] if change["type"] == "task"}

    assert received_ids == task_ids


def test_cursor_skips_no_change_during_concurrent_writes(app, client):
    def create_task():
        headers = build_bearer_header(client.access_token)
        return app.test_client().post("/tasks", json={"title": "Call"}, headers=headers).json["id"]

    changes = []
    with ThreadPoolExecutor(4) as executor:
        writes = [executor.submit(create_task) for _ in range(40)]
        is_complete = False
        while not is_complete:
            is_complete = all(write.done() for write in writes)
            changes += client.list_changes(changes[-1]["version"] if changes else 0)

    received_ids = {change["id"] for change in changes if change["type"] == "task"}
    assert received_ids == {write.result() for write in writes}
