def test_task_of_a_deleted_project_loses_only_the_reference(client):
    project = client.create_project()
    task = client.create_task(projectId=project["id"])
    cursor = client.get_cursor()

    client.delete(f"/projects/{project['id']}")

    [change] = [change for change in client.list_changes(cursor) if change["id"] == task["id"]]
    assert (change["record"]["title"], change["record"]["projectId"]) == (task["title"], None)


def test_deleted_contact_is_cleared_from_both_task_fields(client):
    contact = client.create_contact()
    client.create_task(contactId=contact["id"], assigneeContactId=contact["id"])

    client.delete(f"/contacts/{contact['id']}")

    [task] = client.list_synced_records("task")
    assert (task["contactId"], task["assigneeContactId"]) == (None, None)


def test_delete_removes_the_links_of_the_record(client):
    deal = client.create_deal()
    client.create_link("contact", client.create_contact(), "deal", deal)

    client.delete(f"/deals/{deal['id']}")

    assert client.get("/links").json["items"] == []


def test_feed_reports_the_next_steps_of_a_deleted_meeting_as_deleted(client):
    meeting = client.create_meeting()
    step = client.create_next_step(meeting)

    client.delete(f"/meetings/{meeting['id']}")

    deleted_ids = {change["id"] for change in client.list_changes() if change["record"] is None}
    assert deleted_ids == {meeting["id"], step["id"]}


def test_task_outlives_the_meeting_that_it_came_from(client):
    meeting = client.create_meeting()
    task = client.create_task(sourceStepId=client.create_next_step(meeting)["id"])

    client.delete(f"/meetings/{meeting['id']}")

    assert client.get(f"/tasks/{task['id']}").json["sourceStepId"] is None
