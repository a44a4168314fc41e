from datetime import UTC, datetime, timedelta
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from tests.support.api_client import create_signed_in_client, get_error, get_field_errors


def format_minute(minute):
    return (datetime(2026, 1, 1, tzinfo=UTC) + timedelta(minutes=minute)).isoformat()


def patch_task(client, task, minute, **fields):
    body = {"updatedAt": format_minute(minute), **fields}
    return client.patch(f"/tasks/{task['id']}", json=body).json


def test_older_edit_of_the_same_field_is_ignored(client):
    task = client.create_task(updatedAt=format_minute(0))
    patch_task(client, task, minute=2, title="Later")

    assert patch_task(client, task, minute=1, title="Earlier")["title"] == "Later"


def test_older_edit_of_another_field_is_merged(client):
    task = client.create_task(updatedAt=format_minute(0))
    patch_task(client, task, minute=2, priority="high")

    merged_task = patch_task(client, task, minute=1, title="Offline title")

    assert (merged_task["title"], merged_task["priority"]) == ("Offline title", "high")


def test_incoming_edit_wins_a_tie(client):
    task = client.create_task()

    body = {"title": "Same instant", "updatedAt": task["updatedAt"]}

    assert client.patch(f"/tasks/{task['id']}", json=body).json["title"] == "Same instant"


def test_future_edit_time_does_not_block_later_edits(client):
    task = client.create_task(updatedAt="2999-01-01T00:00:00Z")

    assert client.patch(f"/tasks/{task['id']}", json={"title": "Now"}).json["title"] == "Now"


def test_replay_of_a_future_edit_does_not_overwrite_a_later_edit(client):
    path = f"/tasks/{client.create_task()['id']}"
    future_edit = {"title": "Earlier", "updatedAt": "2999-01-01T00:00:00Z"}
    client.patch(path, json=future_edit)
    client.patch(path, json={"title": "Later"})

    assert client.patch(path, json=future_edit).json["title"] == "Later"


@given(
    edits=st.lists(
        st.tuples(st.integers(1, 99), st.sampled_from(["title", "notes"]), st.sampled_from("abc")),
        unique_by=lambda edit: edit[0],
        max_size=6,
    )
)
def test_latest_edit_of_each_field_wins_in_any_arrival_order(app, edits):
    client = create_signed_in_client(app)
    task = client.create_task(title="a", notes="a", updatedAt=format_minute(0))

    for minute, field_name, value in edits:
        task = patch_task(client, task, minute, **{field_name: value})

    expected = {"title": "a", "notes": "a"} | {name: value for _, name, value in sorted(edits)}
    assert {"title": task["title"], "notes": task["notes"]} == expected


def test_create_with_the_id_of_another_user_returns_409(client, other_client):
    foreign_task = other_client.create_task()

    response = client.post("/tasks", json={"id": foreign_task["id"], "title": "Mine"})

    assert get_error(response) == (409, "id_unavailable")


def test_reference_to_an_unknown_record_returns_422(client):
    response = client.post("/tasks", json={"title": "Call", "projectId": str(uuid4())})

    assert get_field_errors(response) == {"projectId": ["not_found"]}


def test_record_whose_parent_was_deleted_is_stored_without_it(client):
    project = client.create_project()
    client.delete(f"/projects/{project['id']}")

    assert client.create_task(projectId=project["id"])["projectId"] is None
