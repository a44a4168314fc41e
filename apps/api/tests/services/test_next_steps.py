from tests.support.api_client import get_field_errors


def patch_state(client, step, state):
    return client.patch(f"/next-steps/{step['id']}", json={"state": state})


def test_step_can_be_dismissed(client):
    step = client.create_next_step(client.create_meeting())

    assert patch_state(client, step, "dismissed").json["state"] == "dismissed"


def test_dismissed_step_can_be_restored(client):
    step = client.create_next_step(client.create_meeting())
    patch_state(client, step, "dismissed")

    assert patch_state(client, step, "pending").json["state"] == "pending"


def test_converted_step_cannot_be_restored(client):
    step = client.create_next_step(client.create_meeting())
    client.create_task(sourceStepId=step["id"])

    assert patch_state(client, step, "pending").json["state"] == "converted"


def test_step_cannot_be_converted_without_a_task(client):
    step = client.create_next_step(client.create_meeting())

    assert get_field_errors(patch_state(client, step, "converted")) == {"state": ["invalid"]}
