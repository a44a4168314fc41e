from unittest.mock import patch

import pytest

from tests.support.api_client import get_error, get_field_errors


def test_request_without_a_token_returns_401(anonymous_client):
    assert get_error(anonymous_client.post("/tasks", json={})) == (401, "invalid_token")


def test_unknown_path_returns_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "body", ["{", "[" * 100_000, "9" * 5000], ids=["truncated", "deeply nested", "long integer"]
)
def test_malformed_json_returns_400(client, body):
    response = client.post("/tasks", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_edit_with_another_content_type_returns_415(client):
    path = f"/tasks/{client.create_task()['id']}"

    response = client.patch(path, data='{"title": "Call"}', content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_unexpected_exception_returns_the_error_shape(client):
    with patch("minuta.services.tasks.create_task", side_effect=RuntimeError):
        response = client.post("/tasks", json={"title": "Call"})

    assert get_error(response) == (500, "internal_server_error")


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("title", "x" * 201, "too_long"),
        ("title", "a\x00b", "invalid"),
        ("title", None, "required"),
        ("priority", "urgent", "invalid"),
        ("dueAt", "2027-01-11T10:00:00", "invalid"),
        ("dueDate", "9999-12-31", "out_of_range"),
        ("projectId", "12", "invalid"),
        ("deadline", "Friday", "unknown_field"),
    ],
)
def test_invalid_field_returns_its_error_code(client, field_name, value, expected_code):
    response = client.post("/tasks", json={"title": "Call", field_name: value})

    assert get_field_errors(response) == {field_name: [expected_code]}
