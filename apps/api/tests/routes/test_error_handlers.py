import pytest

from tests.support.api_client import get_error, get_field_errors


def test_request_without_a_token_returns_401(anonymous_client):
    assert get_error(anonymous_client.post("/tasks", json={})) == (401, "invalid_token")


def test_unknown_path_returns_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_malformed_json_returns_400(client):
    response = client.post("/tasks", data="{", content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_json_over_the_size_limit_names_the_limit(client):
    response = client.post("/tasks", json={"title": "x" * 2**20})

    assert response.status_code == 413
    assert "1 MiB" in response.json["error"]["message"]


def test_notes_over_the_length_limit_name_the_limit(client):
    response = client.post("/tasks", json={"title": "Call", "notes": "x" * 100_001})

    assert response.json["error"]["message"] == "notes: the limit is 100000 characters"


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
