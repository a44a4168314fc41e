from uuid import uuid4

import pytest

from tests.support.api_client import get_error, get_field_errors

pytestmark = pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/projects", {"name": "Depot rollout"}),
        ("/tasks", {"title": "Review the contract"}),
        ("/deals", {"name": "Alder renewal"}),
        ("/companies", {"name": "Alder Foods"}),
        ("/contacts", {"fullName": "Rui Costa"}),
        ("/meetings", {"title": "Pricing call", "startsAt": "2027-01-11T10:00:00-03:00"}),
    ],
)


def test_get_returns_the_created_record(client, path, fields):
    record = client.create_record(path, **fields)

    assert client.get(f"{path}/{record['id']}").json == record


def test_repeated_create_returns_the_first_record_with_200(client, path, fields):
    record = client.create_record(path, id=str(uuid4()), **fields)

    response = client.post(path, json={"id": record["id"], **fields})

    assert (response.status_code, response.json) == (200, record)


def test_create_without_required_fields_names_them(client, path, fields):
    response = client.post(path, json={})

    assert get_field_errors(response) == {name: ["required"] for name in fields}


def test_update_keeps_notes_exactly_as_typed(client, path, fields):
    record = client.create_record(path, **fields)

    response = client.patch(f"{path}/{record['id']}", json={"notes": "  <b>Olá</b>\n"})

    assert response.json["notes"] == "  <b>Olá</b>\n"


def test_repeated_delete_returns_204(client, path, fields):
    record = client.create_record(path, **fields)
    client.delete(f"{path}/{record['id']}")

    assert client.delete(f"{path}/{record['id']}").status_code == 204


def test_replayed_create_of_a_deleted_record_returns_410(client, path, fields):
    record = client.create_record(path, **fields)
    client.delete(f"{path}/{record['id']}")

    response = client.post(path, json={"id": record["id"], **fields})

    assert get_error(response) == (410, "record_deleted")


def test_update_of_a_deleted_record_returns_410(client, path, fields):
    record = client.create_record(path, **fields)
    client.delete(f"{path}/{record['id']}")

    response = client.patch(f"{path}/{record['id']}", json={"notes": "Late edit"})

    assert get_error(response) == (410, "record_deleted")


def test_list_pages_hold_each_record_once(client, path, fields):
    expected_ids = sorted(client.create_record(path, **fields)["id"] for _ in range(3))

    first_page = client.get(path, query_string={"limit": 2}).json
    second_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids


def test_list_omits_deleted_records(client, path, fields):
    record = client.create_record(path, **fields)
    client.delete(f"{path}/{record['id']}")

    assert client.get(path).json == {"items": [], "nextCursor": None}
