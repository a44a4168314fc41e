"""No route reads, changes or references another user's data.

The cases are enumerated from openapi.json. A new route with an id, or a new reference field,
fails here until the tables below describe it.
"""

import json
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.environment import API_DIRECTORY
from tests.support.api_client import PASSWORD, create_signed_in_client, get_field_errors
from tests.support.assistant import create_drafts
from tests.support.mail import connect_mailbox
from tests.support.reviews import create_ready_meeting, get_review

OPENAPI = json.loads((API_DIRECTORY / "openapi.json").read_text())
PRIVATE_WORD = "Zanzibar"
PUBLIC_RULES = {
    "/auth/login",
    "/auth/password-reset",
    "/auth/password-reset/<token>",
    "/auth/register",
    "/health",
    "/oauth/authorize",
    "/oauth/token",
    "/static/<path:filename>",
}
# The collection that each UUID field of a request refers to, or None for a client's own key.
COLLECTION_BY_FIELD = {
    "assigneeContactId": "/contacts",
    "companyId": "/companies",
    "contactId": "/contacts",
    "dealId": "/deals",
    "fromId": "/tasks",
    "linkedId": "/deals",
    "meetingId": "/meetings",
    "mergedIntoId": "/speakers",
    "projectId": "/projects",
    "replyToItemId": "/inbox",
    "sourceStepId": "/next-steps",
    "toId": "/deals",
    **dict.fromkeys(["id", "requestId", "transcriptId", "uploadId"]),
}


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def collection(self):
        return self.path.partition("/{id}")[0]

    @property
    def content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def body_schema(self):
        for media_type in self.content.values():
            return OPENAPI["components"]["schemas"][media_type["schema"]["$ref"].split("/")[-1]]
        return {}


OPERATIONS = [
    Operation(method, path, definition)
    for path, path_item in OPENAPI["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters" and definition.get("security") != []
]
RECORD_OPERATIONS = [operation for operation in OPERATIONS if "{id}" in operation.path]
ACCOUNT_OPERATIONS = [operation for operation in OPERATIONS if "{id}" not in operation.path]
REFERENCE_FIELDS = [
    (operation, field_name)
    for operation in OPERATIONS
    for field_name, schema in operation.body_schema.get("properties", {}).items()
    if schema.get("format") == "uuid" and COLLECTION_BY_FIELD[field_name]
]


def create_records(app, client, name):
    """Create one record of each type, and return their ids by collection path."""
    task, deal = client.create_task(title=name), client.create_deal(name=name)
    meeting = create_ready_meeting(app, client, [(1, f"We visited {name}.")], title=name)
    records = {
        "/tasks": task,
        "/deals": deal,
        "/meetings": meeting,
        "/projects": client.create_project(name=name),
        "/companies": client.create_company(name=name),
        "/contacts": client.create_contact(fullName=name, email="rui@alder.example"),
        "/links": client.create_link("task", task, "deal", deal),
        "/next-steps": client.create_next_step(meeting, title=name),
        "/speakers": client.list_synced_records("speaker")[0],
        "/inbox": client.create_record("/inbox", sender=name, subject=name),
        "/assistant/drafts": create_drafts(client, f"create a task to visit {name}")[0],
    }
    return {path: record["id"] for path, record in records.items()}


def send_request(client, operation, record_ids, **fields):
    """Send a valid request for operation about the records of record_ids."""
    valid_values = {
        **dict.fromkeys(["name", "fullName", "title", "sender"], "Changed"),
        **dict.fromkeys(["password", "currentPassword", "newPassword"], PASSWORD),
        "text": f"mark the {PRIVATE_WORD.lower()} deal as won",
        "startsAt": "2027-01-11T10:00:00Z",
        "meetingId": record_ids["/meetings"],
        "fromType": "task",
        "fromId": record_ids["/tasks"],
        "toType": "deal",
        "toId": record_ids["/deals"],
        "file": (BytesIO(b"Name,Email\nRui,rui@alder.example\n"), "contacts.csv"),
        "uploadId": str(uuid4()),
        "offset": 0,
        "payload": {},
        "totalBytes": 1,
        "chunk": (BytesIO(b"x"), "chunk"),
        "chunkSha256": sha256(b"x").hexdigest(),
    }
    required_names = valid_values.keys() & operation.body_schema.get("required", [])
    body = {name: valid_values[name] for name in required_names} | fields
    return client.open(
        operation.path.format(id=record_ids.get(operation.collection), index=0),
        method=operation.method,
        query_string={"q": PRIVATE_WORD.lower()},
        **{"json" if "application/json" in operation.content else "data": body},
    )


def read_body(response):
    if response.mimetype != "application/zip":
        return response.text
    with ZipFile(BytesIO(response.data)) as archive:
        return "".join(archive.read(name).decode() for name in archive.namelist())


class ForeignAccount:
    def __init__(self, app, mail_servers):
        self.client = create_signed_in_client(app)
        self.record_ids = create_records(app, self.client, PRIVATE_WORD)
        connect_mailbox(self.client, mail_servers)
        self.private_values = [PRIVATE_WORD, self.client.email, *self.record_ids.values()]

    def read_state(self):
        return [
            self.client.list_changes(),
            get_review(self.client, {"id": self.record_ids["/meetings"]}),
            self.client.get("/account").json,
            self.client.get("/mailbox").json,
        ]


@pytest.fixture(scope="module")
def foreign_account(app, mail_servers):
    return ForeignAccount(app, mail_servers)


@pytest.fixture
def own_ids(app, client):
    return create_records(app, client, "Lisbon")


def test_every_route_that_is_not_public_needs_a_token(app, anonymous_client):
    status_codes = {
        anonymous_client.open(rule.build({"id": uuid4(), "index": 0})[1], method=method).status_code
        for rule in app.url_map.iter_rules()
        if rule.rule not in PUBLIC_RULES
        for method in rule.methods - {"OPTIONS"}
    }

    assert status_codes == {401}


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
def test_foreign_record_is_not_found_and_unchanged(client, foreign_account, operation):
    expected_state = foreign_account.read_state()

    response = send_request(client, operation, foreign_account.record_ids)

    assert response.status_code == 404
    assert foreign_account.read_state() == expected_state


@pytest.mark.parametrize("operation", ACCOUNT_OPERATIONS, ids=str)
def test_foreign_account_is_not_revealed_or_changed(client, own_ids, foreign_account, operation):
    expected_state = foreign_account.read_state()

    body = read_body(send_request(client, operation, own_ids))

    assert [value for value in foreign_account.private_values if value in body] == []
    assert foreign_account.read_state() == expected_state


@pytest.mark.parametrize(("operation", "field_name"), REFERENCE_FIELDS, ids=str)
def test_reference_to_a_foreign_record_is_refused(
    client, own_ids, foreign_account, operation, field_name
):
    fields = {field_name: foreign_account.record_ids[COLLECTION_BY_FIELD[field_name]]}
    if field_name == "linkedId":
        fields["linkedType"] = "deal"

    response = send_request(client, operation, own_ids, **fields)

    assert get_field_errors(response) == {field_name: ["not_found"]}
