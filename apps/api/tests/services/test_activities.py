from minuta.services.activities import delete_expired_activities


def list_verbs(client):
    return [activity["verb"] for activity in client.list_synced_records("activity")]


def test_each_write_to_a_task_has_its_own_verb(client):
    task = client.create_task()
    client.patch(f"/tasks/{task['id']}", json={"priority": "high"})
    client.patch(f"/tasks/{task['id']}", json={"status": "done"})
    client.delete(f"/tasks/{task['id']}")

    assert list_verbs(client) == ["created", "updated", "completed", "deleted"]


def test_edit_that_changes_nothing_adds_no_activity(client):
    task = client.create_task()

    client.patch(f"/tasks/{task['id']}", json={"title": task["title"]})

    assert list_verbs(client) == ["created"]


def test_deletion_keeps_the_title_of_the_record(client):
    client.delete(f"/deals/{client.create_deal(name='Fleet pilot')['id']}")

    assert client.list_synced_records("activity")[-1]["title"] == "Fleet pilot"


def test_only_activities_older_than_the_retention_are_deleted(app, client):
    client.create_task(title="Old", updatedAt="2020-01-01T00:00:00Z")
    client.create_task(title="Recent")

    with app.app_context():
        delete_expired_activities()

    assert [activity["title"] for activity in client.list_synced_records("activity")] == ["Recent"]
