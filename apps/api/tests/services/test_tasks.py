from tests.support.api_client import create_signed_in_client, get_error


def test_due_date_sets_due_at_to_the_end_of_the_local_day(app):
    client = create_signed_in_client(app, time_zone="America/Sao_Paulo")

    assert client.create_task(dueDate="2027-01-15")["dueAt"] == "2027-01-16T02:59:00.000Z"


def test_due_at_replaces_the_due_date(client):
    task = client.create_task(dueDate="2027-01-15")

    response = client.patch(f"/tasks/{task['id']}", json={"dueAt": "2027-01-18T09:00:00Z"})

    assert response.json["dueDate"] is None


def test_null_due_date_clears_due_at(client):
    task = client.create_task(dueDate="2027-01-15")

    assert client.patch(f"/tasks/{task['id']}", json={"dueDate": None}).json["dueAt"] is None


def test_completion_stores_the_edit_time(client):
    task = client.create_task(updatedAt="2026-01-01T09:00:00Z")

    body = {"status": "done", "updatedAt": "2026-01-01T10:00:00.000Z"}

    assert client.patch(f"/tasks/{task['id']}", json=body).json["completedAt"] == body["updatedAt"]


def test_reopening_clears_completed_at(client):
    task = client.create_task(status="done")

    assert client.patch(f"/tasks/{task['id']}", json={"status": "open"}).json["completedAt"] is None


def test_task_with_a_source_step_converts_the_step(client):
    step = client.create_next_step(client.create_meeting())

    client.create_task(sourceStepId=step["id"])

    assert client.list_synced_records("next_step")[0]["state"] == "converted"


def test_second_task_for_a_step_returns_409(client):
    step = client.create_next_step(client.create_meeting())
    client.create_task(sourceStepId=step["id"])

    response = client.post("/tasks", json={"title": "Again", "sourceStepId": step["id"]})

    assert get_error(response) == (409, "step_already_converted")


def test_replayed_conversion_returns_the_same_task(client):
    step = client.create_next_step(client.create_meeting())
    task = client.create_task(sourceStepId=step["id"])

    body = {"id": task["id"], "title": task["title"], "sourceStepId": step["id"]}

    assert client.post("/tasks", json=body).json == task


def test_converted_task_inherits_from_its_meeting_and_step(client):
    project, deal, contact = client.create_project(), client.create_deal(), client.create_contact()
    meeting = client.create_meeting(projectId=project["id"], dealId=deal["id"])
    step = client.create_next_step(
        meeting, assigneeContactId=contact["id"], suggestedDue="2027-01-15"
    )

    task = client.create_task(sourceStepId=step["id"])

    expected_fields = {
        "projectId": project["id"],
        "dealId": deal["id"],
        "contactId": contact["id"],
        "assigneeContactId": contact["id"],
        "dueDate": "2027-01-15",
    }
    assert {name: task[name] for name in expected_fields} == expected_fields


def test_converted_task_inherits_the_links_of_its_meeting(client):
    meeting, company = client.create_meeting(), client.create_company()
    client.create_link("company", company, "meeting", meeting)

    task = client.create_task(sourceStepId=client.create_next_step(meeting)["id"])

    linked_pairs = [(link["fromId"], link["toId"]) for link in client.list_synced_records("link")]
    assert (task["id"], company["id"]) in linked_pairs


def test_queued_conversion_of_a_deleted_step_keeps_the_task(client):
    meeting = client.create_meeting()
    step = client.create_next_step(meeting)
    client.delete(f"/meetings/{meeting['id']}")

    assert client.create_task(sourceStepId=step["id"])["sourceStepId"] is None
